import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary, SkeletonList, StateMessage } from '@/components/common';
import { ScrollScreen } from '@/components/layout';
import { useDogSelection } from '@/features/dogs/hooks/useDogSelection';
import { useDogsQuery } from '@/features/dogs/queries';

import { LostReportForm } from '../components/LostReportForm';

export function ReportLostDogScreen({
  route,
}: StaticScreenProps<{ dogId?: string } | undefined>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dogsQuery = useDogsQuery();
  const { dogs, selectedDog } = useDogSelection();
  const initialDog = dogs.find(({ id }) => id === route.params?.dogId) ?? selectedDog;
  if (initialDog) return <LostReportForm dogs={dogs} initialDog={initialDog} />;
  return (
    <ScrollScreen title={t('lostDogs.reportAction')}>
      <QueryBoundary query={dogsQuery} skeleton={<SkeletonList shape="card" count={3} />}>
        {() => (
          <StateMessage
            title={t('lostDogs.form.noDogTitle')}
            description={t('lostDogs.form.noDogDescription')}
            action={{
              label: t('lostDogs.form.addDog'),
              onPress: () => navigation.navigate('DogEditor', {}),
            }}
          />
        )}
      </QueryBoundary>
    </ScrollScreen>
  );
}
