import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components/common';
import { spacing, tones } from '@/constants';
import { joinMetadata } from '@/utils/joinMetadata';

import { formatIndoorAndLeash } from '../conditions';
import type { PlaceSummary } from '../types';
import { useAdmission } from '../useAdmission';

/** The compact form of `PlaceAdmissionCard`, for a list row. */
export function PlaceAdmissionLine({ place }: { place: PlaceSummary }): ReactElement {
  const { tone, icon, title, reason } = useAdmission(place);
  const color = tones[tone].foreground;
  const details = joinMetadata(reason, formatIndoorAndLeash(place));
  return (
    <View style={styles.line}>
      <View style={styles.titleRow}>
        <Icon name={icon} size={16} color={color} />
        <Text variant="label" color={color} style={styles.title}>
          {title}
        </Text>
      </View>
      {details ? (
        <Text variant="caption" color="textSecondary">
          {details}
        </Text>
      ) : null}
      {place.petPolicy ? (
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {place.petPolicy}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { gap: 2, marginTop: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flex: 1 },
});
