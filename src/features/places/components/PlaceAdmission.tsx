import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Card, Icon, Text } from '@/components/common';
import { spacing, tones } from '@/constants';
import { joinMetadata } from '@/utils/joinMetadata';

import { formatConditions } from '../conditions';
import type { PlaceSummary } from '../types';

const verdictStyles = {
  allowed: { tone: 'success', icon: 'checkmark-circle' },
  refused: { tone: 'danger', icon: 'close-circle' },
  unknown: { tone: 'cream', icon: 'help-circle' },
} as const;

type AdmissionSummary = { verdict: keyof typeof verdictStyles; title: string; reason: string };

function useAdmissionSummary(place: PlaceSummary): AdmissionSummary {
  const { t } = useTranslation();
  const reason = formatConditions(place);
  if (place.status === 'active')
    return { verdict: 'allowed', title: t('places.admission.admitsDogs'), reason };
  if (place.status === 'closed')
    return { verdict: 'refused', title: t('places.admission.closed'), reason };
  return { verdict: 'unknown', title: t('places.admission.unconfirmed'), reason };
}

/** Whether a dog can go in, with the reason and the free-text restrictions. */
export function PlaceAdmissionCard({
  place,
  policyLineLimit,
}: {
  place: PlaceSummary;
  policyLineLimit?: number;
}): ReactElement {
  const { verdict, title, reason } = useAdmissionSummary(place);
  const { tone, icon } = verdictStyles[verdict];
  return (
    <Card tone={tone} style={styles.card}>
      <Avatar size={40} />
      <View style={styles.texts}>
        <Text variant="button" color={tones[tone].foreground}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {reason}
        </Text>
        {place.petPolicy ? (
          <Text variant="caption" numberOfLines={policyLineLimit}>
            {place.petPolicy}
          </Text>
        ) : null}
      </View>
      <Icon name={icon} size={24} color={tones[tone].foreground} />
    </Card>
  );
}

/** The same answer in one line, for a list row. */
export function PlaceAdmissionLine({ place }: { place: PlaceSummary }): ReactElement {
  const { verdict, title, reason } = useAdmissionSummary(place);
  const { tone, icon } = verdictStyles[verdict];
  return (
    <View style={styles.line}>
      <Icon name={icon} size={16} color={tones[tone].foreground} />
      <Text variant="caption" color="textSecondary" numberOfLines={2} style={styles.texts}>
        {joinMetadata(title, reason, place.petPolicy)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  texts: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', gap: spacing.xs, marginTop: spacing.xs },
});
