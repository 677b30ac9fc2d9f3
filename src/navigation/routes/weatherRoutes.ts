import { ForecastComparisonScreen } from '@/features/weather/screens/ForecastComparisonScreen';

export const weatherRoutes = {
  ForecastComparison: { screen: ForecastComparisonScreen, linking: 'forecast' },
};
