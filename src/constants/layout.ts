import type { ViewStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 18 } as const;

export const radii = { input: 12, button: 18, card: 20, sheet: 24, full: 999 } as const;

export const sizes = {
  touchTarget: 44,
  header: 48,
  chip: 34,
  field: 54,
  buttonLarge: 56,
  buttonMedium: 48,
  floatingButton: 56,
} as const;

export const opacities = { pressed: 0.6, disabled: 0.4 } as const;

export const shadows = {
  floating: { boxShadow: '0 2px 8px rgba(26, 26, 26, 0.16)' },
  sheet: { boxShadow: '0 -4px 16px rgba(26, 26, 26, 0.12)' },
} satisfies Record<string, ViewStyle>;
