import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/common';
import { sizes, spacing } from '@/constants';

type InformationRowProps = { icon: IconName; children: ReactNode; trailing?: ReactNode };

export function InformationRow({ icon, children, trailing }: InformationRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={18} color="textSecondary" />
      <View style={styles.content}>{children}</View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  content: { flex: 1, paddingVertical: 6 },
});
