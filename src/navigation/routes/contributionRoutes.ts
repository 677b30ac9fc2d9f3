import { MedicinePriceEditorScreen } from '@/features/medicinePrices/screens/MedicinePriceEditorScreen';
import { MedicinePricesScreen } from '@/features/medicinePrices/screens/MedicinePricesScreen';
import { OneLinerEditorScreen } from '@/features/oneLiners/screens/OneLinerEditorScreen';
import { ErrorReportScreen } from '@/features/placeReports/screens/ErrorReportScreen';
import { RegisterPlaceScreen } from '@/features/placeReports/screens/RegisterPlaceScreen';
import { ReviewEditorScreen } from '@/features/reviews/screens/ReviewEditorScreen';
import { ReviewsScreen } from '@/features/reviews/screens/ReviewsScreen';

export const contributionRoutes = {
  ErrorReport: ErrorReportScreen,
  MedicinePriceEditor: MedicinePriceEditorScreen,
  MedicinePrices: MedicinePricesScreen,
  OneLinerEditor: OneLinerEditorScreen,
  RegisterPlace: RegisterPlaceScreen,
  ReviewEditor: ReviewEditorScreen,
  Reviews: { screen: ReviewsScreen, linking: 'places/:placeId/reviews' },
};
