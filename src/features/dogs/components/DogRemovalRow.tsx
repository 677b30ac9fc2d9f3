import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common';
import { showErrorToast, useConfirmDialog } from '@/components/modal';
import { useProfile } from '@/providers/ProfileProvider';
import { httpClient } from '@/services/api/client';

import { removeCachedDog, type Dog } from '../queries';

/** The owner deletes the dog. A carer leaves its team. */
export function DogRemovalRow({ dog }: { dog: Dog }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile();
  const requestConfirmation = useConfirmDialog();
  const removal = dog.role === 'owner' ? 'delete' : 'leave';

  async function removeDog(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`dogs.${removal}.title`, { name: dog.name }),
      message: t(`dogs.${removal}.message`),
      confirmLabel: t(`dogs.${removal}.confirm`),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await (removal === 'delete'
        ? httpClient.DELETE('/dogs/{dog_id}', { params: { path: { dog_id: dog.id } } })
        : httpClient.DELETE('/dogs/{dog_id}/members/{member_id}', {
            params: { path: { dog_id: dog.id, member_id: profile.id } },
          }));
      navigation.goBack();
      removeCachedDog(dog.id);
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <ListRow
      icon={removal === 'delete' ? 'trash' : 'exit'}
      tone="danger"
      title={t(`dogs.${removal}.action`)}
      onPress={removeDog}
    />
  );
}
