import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, Text } from '@/components/common';
import { spacing } from '@/constants';
import type { Instant } from '@/utils/seoulTime';

import { formatObservationTime } from '../formatting';

type ReportFactsProps = { lastSeenAt: Instant; area: string; description: string; contact: string };

/** The public text of a report. An empty fact is left out. */
export function ReportFacts({
  lastSeenAt,
  area,
  description,
  contact,
}: ReportFactsProps): ReactElement {
  const { t } = useTranslation();
  const facts = [
    { key: 'when', icon: 'time-outline', value: formatObservationTime(lastSeenAt) },
    { key: 'where', icon: 'location-outline', value: area },
    { key: 'contact', icon: 'call-outline', value: contact },
    { key: 'description', icon: 'paw-outline', value: description },
  ] as const;
  return (
    <Card style={styles.card}>
      {facts
        .filter(({ value }) => value)
        .map(({ key, icon, value }) => (
          <View key={key} style={styles.fact}>
            <Icon name={icon} size={18} color="textSecondary" />
            <View style={styles.texts}>
              <Text variant="label" color="textSecondary">
                {t(`lostDogs.facts.${key}`)}
              </Text>
              <Text selectable>{value}</Text>
            </View>
          </View>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  fact: { flexDirection: 'row', gap: spacing.sm },
  texts: { flex: 1 },
});
