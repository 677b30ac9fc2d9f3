import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary, StateMessage } from '@/components/common';
import { ScrollScreen } from '@/components/layout';

import { useDogsQuery, type Dog } from '../queries';

type DogBoundaryProps = { dogId: string; children: (dog: Dog) => ReactElement };

/** Renders a dog's screen, or a whole screen that says why the dog is unavailable. */
export function DogBoundary({ dogId, children }: DogBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dogsQuery = useDogsQuery();
  const dog = dogsQuery.data?.find(({ id }) => id === dogId);
  if (dog) return children(dog);
  return (
    <ScrollScreen>
      <QueryBoundary query={dogsQuery} errorTitle={t('dogs.loadFailed')}>
        {() => (
          <StateMessage
            title={t('dogs.apiErrors.dog_not_found')}
            action={{ label: t('common.goBack'), onPress: navigation.goBack }}
          />
        )}
      </QueryBoundary>
    </ScrollScreen>
  );
}
