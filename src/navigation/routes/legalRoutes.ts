import { PrivacyScreen } from '@/features/legal/screens/PrivacyScreen';
import { TermsScreen } from '@/features/legal/screens/TermsScreen';

export const legalRoutes = {
  Terms: { screen: TermsScreen, linking: 'terms' },
  Privacy: { screen: PrivacyScreen, linking: 'privacy' },
};
