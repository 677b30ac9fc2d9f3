import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollScreen } from '@/components/layout';
import { NoDogsMessage } from '@/features/dogs/components/NoDogsMessage';
import { useDogSelection } from '@/features/dogs/hooks/useDogSelection';

import { MedicationBoundary } from '../components/MedicationBoundary';
import { MedicationForm } from '../components/MedicationForm';

type EditorProps = StaticScreenProps<{ medicationId?: string; dogId?: string }>;

export function MedicationEditorScreen({ route }: EditorProps): ReactElement {
  const { t } = useTranslation();
  const { selectedDog } = useDogSelection();
  const { medicationId, dogId = selectedDog?.id } = route.params;
  if (medicationId) {
    return (
      <MedicationBoundary medicationId={medicationId}>
        {(medication) => <MedicationForm dogId={medication.dogId} medication={medication} />}
      </MedicationBoundary>
    );
  }
  if (dogId) return <MedicationForm dogId={dogId} />;
  return (
    <ScrollScreen title={t('medications.add')}>
      <NoDogsMessage />
    </ScrollScreen>
  );
}
