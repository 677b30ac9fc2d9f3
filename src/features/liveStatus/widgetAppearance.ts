import { colors } from '@/constants/colors';
import type { Schemas } from '@/services/api/client';
import type { Palette, WidgetIcon } from '@/services/device/liveStatus/snapshot';

type IconAppearance = Omit<WidgetIcon, 'label'>;

export const palette: Palette = {
  text: colors.text,
  secondary: colors.textSecondary,
  primary: colors.primary,
  background: colors.page,
};

export const counterBackgrounds = {
  poop: colors.cream,
  pee: colors.primaryTint,
  meal: colors.successTint,
};

export const ratingBackgrounds = {
  good: colors.successTint,
  caution: colors.cream,
  blocked: colors.dangerTint,
};

// Each colour is visible on white and on the black Dynamic Island.
export const conditionIcons: Record<Schemas['WeatherCondition'], IconAppearance> = {
  clear: { symbol: 'sun.max.fill', glyph: 'sunny', color: colors.sun },
  clear_night: { symbol: 'moon.fill', glyph: 'moon', color: colors.primaryFill },
  partly_cloudy: { symbol: 'cloud.sun.fill', glyph: 'partly-sunny', color: colors.sun },
  partly_cloudy_night: {
    symbol: 'cloud.moon.fill',
    glyph: 'cloudy-night',
    color: colors.primaryFill,
  },
  overcast: { symbol: 'cloud.fill', glyph: 'cloudy', color: colors.primaryFill },
  fog: { symbol: 'cloud.fog.fill', glyph: 'reorder-four', color: colors.primaryFill },
  rain: { symbol: 'cloud.rain.fill', glyph: 'rainy', color: colors.primary },
  snow: { symbol: 'snowflake', glyph: 'snow', color: colors.primary },
  thunderstorm: { symbol: 'cloud.bolt.rain.fill', glyph: 'thunderstorm', color: colors.lodging },
};

export const doseIcons = {
  given: { symbol: 'checkmark.circle.fill', glyph: 'checkmark-circle', color: colors.success },
  upcoming: { symbol: 'circle', glyph: 'ellipse-outline', color: colors.textSecondary },
  overdue: { symbol: 'exclamationmark.circle.fill', glyph: 'alert-circle', color: colors.onCream },
  duplicate: { symbol: 'exclamationmark.triangle.fill', glyph: 'warning', color: colors.danger },
} satisfies Record<string, IconAppearance>;
