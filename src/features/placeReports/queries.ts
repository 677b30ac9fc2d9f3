import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { showToast } from '@/components/modal';
import { invalidatePlaces } from '@/features/places/queries';
import { i18n } from '@/locales/i18n';
import { httpClient, type Schemas } from '@/services/api/client';
import { getErrorMessage } from '@/services/api/errors';

export async function registerPlace(body: Schemas['PlaceRegistration']): Promise<void> {
  await httpClient.POST('/places', { body });
  void invalidatePlaces();
}

export function useConfirmPlaceMutation(placeId: string): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () =>
      httpClient.POST('/places/{place_id}/confirm', { params: { path: { place_id: placeId } } }),
    onSuccess: () => {
      showToast(i18n.t('placeReports.confirmation.thanks'));
      return invalidatePlaces();
    },
    onError: (error) => showToast(getErrorMessage(error), { isError: true }),
  });
}
