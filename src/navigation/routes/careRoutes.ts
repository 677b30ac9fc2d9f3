import { LogEntryEditorScreen } from '@/features/careLog/screens/LogEntryEditorScreen';
import { MedicationDetailScreen } from '@/features/medications/screens/MedicationDetailScreen';
import { MedicationEditorScreen } from '@/features/medications/screens/MedicationEditorScreen';
import { MedicationsScreen } from '@/features/medications/screens/MedicationsScreen';

export const careRoutes = {
  LogEntryEditor: LogEntryEditorScreen,
  Medications: { screen: MedicationsScreen, linking: 'medications' },
  MedicationDetail: { screen: MedicationDetailScreen, linking: 'medications/:medicationId' },
  MedicationEditor: MedicationEditorScreen,
};
