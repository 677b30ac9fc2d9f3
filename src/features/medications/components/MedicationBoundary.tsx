import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary, StateMessage } from '@/components/common';
import { ScrollScreen } from '@/components/layout';

import { getMedicationsQueryOptions, type Medication } from '../queries';

type MedicationBoundaryProps = {
  medicationId: string;
  children: (medication: Medication) => ReactElement;
};

/** Renders a medication's screen, or a whole screen that says why it is unavailable. */
export function MedicationBoundary({
  medicationId,
  children,
}: MedicationBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const medicationsQuery = useQuery(getMedicationsQueryOptions());
  const medication = medicationsQuery.data?.items.find(({ id }) => id === medicationId);
  if (medication) return children(medication);
  return (
    <ScrollScreen>
      <QueryBoundary query={medicationsQuery} errorTitle={t('medications.loadFailed')}>
        {() => (
          <StateMessage
            title={t('medications.apiErrors.medication_not_found')}
            action={{ label: t('common.goBack'), onPress: navigation.goBack }}
          />
        )}
      </QueryBoundary>
    </ScrollScreen>
  );
}
