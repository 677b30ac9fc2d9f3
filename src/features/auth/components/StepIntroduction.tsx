import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconDisc, Text, type IconName } from '@/components/common';
import { spacing } from '@/constants';
import { useIsWindowShort } from '@/hooks/useIsWindowShort';

type StepIntroductionProps = { icon: IconName; title: string; description: string };

/** The heading of a screen that asks one question. */
export function StepIntroduction({
  icon,
  title,
  description,
}: StepIntroductionProps): ReactElement {
  const isWindowShort = useIsWindowShort();
  return (
    <View style={styles.container}>
      {!isWindowShort && <IconDisc icon={icon} tone="cream" size={56} />}
      <Text role="heading" variant="title" style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary">{description}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'flex-start', gap: spacing.sm, marginBottom: spacing.sm },
  title: { marginTop: spacing.sm },
});
