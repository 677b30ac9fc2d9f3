import type { ViewStyle } from 'react-native';

import { spacing } from '@/constants';

export const scrollContentStyle: ViewStyle = {
  flexGrow: 1,
  gap: spacing.lg,
  paddingHorizontal: spacing.gutter,
  paddingTop: spacing.sm,
  paddingBottom: spacing.xl,
};
