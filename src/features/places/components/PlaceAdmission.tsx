import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Icon, Text } from '@/components/common';
import { spacing, tones } from '@/constants';
import { DogSwitcherButton } from '@/features/dogs/components/DogSwitcherButton';
import { useDogSelection } from '@/features/dogs/hooks/useDogSelection';
import { useDogsQuery } from '@/features/dogs/queries';
import { joinMetadata } from '@/utils/joinMetadata';

import { summarizeAdmission } from '../admission';
import type { PlaceSummary } from '../types';

const statusStyles = {
  allowed: { tone: 'success', icon: 'checkmark-circle' },
  not_allowed: { tone: 'danger', icon: 'close-circle' },
  unknown: { tone: 'cream', icon: 'help-circle' },
} as const;

type PlaceAdmissionCardProps = { place: PlaceSummary; policyLineLimit?: number };

/** Whether the selected dog can go in, with the reason and the free-text restrictions. */
export function PlaceAdmissionCard({
  place,
  policyLineLimit,
}: PlaceAdmissionCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasNoDogs = useDogsQuery().data?.length === 0;
  const { selectedDog } = useDogSelection();
  const { status, title, reason, needsWeight } = summarizeAdmission(place, selectedDog);
  const { tone, icon } = statusStyles[status];
  return (
    <Card tone={tone} style={styles.card}>
      <DogSwitcherButton size={40} />
      <View style={styles.texts}>
        <Text variant="button" color={tones[tone].foreground}>
          {title}
        </Text>
        {reason ? (
          <Text variant="caption" color="textSecondary">
            {reason}
          </Text>
        ) : null}
        {place.petPolicy ? (
          <Text variant="caption" numberOfLines={policyLineLimit}>
            {place.petPolicy}
          </Text>
        ) : null}
        {(needsWeight || (hasNoDogs && place.status === 'active')) && (
          <Button
            label={t(needsWeight ? 'places.admission.addWeight' : 'places.admission.addDog')}
            variant="text"
            size="small"
            onPress={() => navigation.navigate('DogEditor', { dogId: selectedDog?.id })}
            style={styles.action}
          />
        )}
      </View>
      <Icon name={icon} size={24} color={tones[tone].foreground} />
    </Card>
  );
}

/** The same answer in one line, for a list row. */
export function PlaceAdmissionLine({ place }: { place: PlaceSummary }): ReactElement {
  const { selectedDog } = useDogSelection();
  const { status, title, reason } = summarizeAdmission(place, selectedDog);
  const { tone, icon } = statusStyles[status];
  return (
    <View style={styles.line}>
      <Icon name={icon} size={16} color={tones[tone].foreground} />
      <Text variant="caption" color="textSecondary" numberOfLines={3} style={styles.texts}>
        {joinMetadata(title, reason, place.petPolicy)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  texts: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', marginLeft: -spacing.sm, marginVertical: -spacing.sm },
  line: { flexDirection: 'row', gap: spacing.xs, marginTop: spacing.xs },
});
