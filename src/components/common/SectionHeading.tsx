import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants';

import { Button } from './Button';
import type { LabeledAction } from './LabeledAction';
import { Text } from './Text';

type SectionHeadingProps = { title: string; action?: LabeledAction; trailing?: ReactNode };

export function SectionHeading({ title, action, trailing }: SectionHeadingProps): ReactElement {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="cardTitle" style={styles.title}>
        {title}
      </Text>
      {trailing}
      {action && <Button {...action} variant="text" size="small" />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  title: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.xs },
});
