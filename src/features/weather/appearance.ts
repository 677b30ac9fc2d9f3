import type { IconName } from '@/components/common';
import type { ColorName, Tone } from '@/constants';
import type { Schemas } from '@/services/api/client';

export const situationIcons: Record<Schemas['Situation'], { name: IconName; color: ColorName }> = {
  thunderstorm: { name: 'thunderstorm', color: 'lodging' },
  heat_wave: { name: 'sun-thermometer', color: 'sun' },
  cold_wave: { name: 'snowflake-thermometer', color: 'primary' },
  strong_wind: { name: 'weather-windy', color: 'pharmacy' },
  heavy_rain: { name: 'weather-pouring', color: 'primary' },
  heavy_snow: { name: 'weather-snowy-heavy', color: 'primary' },
  fine_dust: { name: 'face-mask', color: 'cafe' },
  snow: { name: 'snow', color: 'primary' },
  rain: { name: 'umbrella', color: 'primary' },
  icy_road: { name: 'snowflake-alert', color: 'pharmacy' },
  hot: { name: 'sunny', color: 'sun' },
  cold: { name: 'thermometer-low', color: 'primary' },
  fog: { name: 'weather-fog', color: 'textSecondary' },
  fair: { name: 'paw', color: 'success' },
};

export const ratingTones: Record<Schemas['WalkRating'], Tone> = {
  good: 'success',
  caution: 'cream',
  blocked: 'danger',
};

export const sourceColors: Record<Schemas['ForecastSource'], ColorName> = {
  kma: 'primary',
  ecmwf: 'success',
  gfs: 'danger',
  icon: 'sun',
  jma: 'lodging',
};
