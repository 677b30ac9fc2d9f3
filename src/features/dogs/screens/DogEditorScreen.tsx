import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DogBoundary } from '../components/DogBoundary';
import { DogForm } from '../components/DogForm';

export function DogEditorScreen({ route }: StaticScreenProps<{ dogId?: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dogId } = route.params;
  if (!dogId) return <DogForm title={t('dogs.add')} onSaved={navigation.goBack} />;
  return (
    <DogBoundary dogId={dogId}>
      {(dog) => <DogForm title={t('dogs.edit')} dog={dog} onSaved={navigation.goBack} />}
    </DogBoundary>
  );
}
