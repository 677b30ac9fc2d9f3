import { EditLostReportScreen } from '@/features/lostDogs/screens/EditLostReportScreen';
import { LostReportScreen } from '@/features/lostDogs/screens/LostReportScreen';
import { ReportLostDogScreen } from '@/features/lostDogs/screens/ReportLostDogScreen';
import { ReportSightingScreen } from '@/features/lostDogs/screens/ReportSightingScreen';

export const lostDogRoutes = {
  ReportLostDog: { screen: ReportLostDogScreen, linking: 'report-lost-dog' },
  LostReport: { screen: LostReportScreen, linking: 'lost-reports/:reportId' },
  EditLostReport: EditLostReportScreen,
  ReportSighting: ReportSightingScreen,
};
