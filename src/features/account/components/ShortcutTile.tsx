import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, IconDisc, Text, type IconName } from '@/components/common';
import { spacing, type Tone } from '@/constants';

type ShortcutTileProps = { icon: IconName; tone: Tone; label: string; onPress: () => void };

export function ShortcutTile({ icon, tone, label, onPress }: ShortcutTileProps): ReactElement {
  return (
    <Card onPress={onPress} style={styles.tile}>
      <IconDisc icon={icon} tone={tone} size={44} />
      <Text variant="label" align="center">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', paddingHorizontal: spacing.xs },
});
