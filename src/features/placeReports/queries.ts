import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { showErrorToast, showToast } from '@/components/modal';
import { invalidatePlaces } from '@/features/places/queries';
import { i18n } from '@/locales/i18n';
import { getResponseData, httpClient, type Schemas } from '@/services/api/client';

/** Resolves to the id of the new place. */
export async function registerPlace(body: Schemas['PlaceRegistration']): Promise<string> {
  const place = await getResponseData(httpClient.POST('/places', { body }));
  void invalidatePlaces();
  return place.id;
}

export function useConfirmPlaceMutation(
  placeId: string,
): UseMutationResult<unknown, unknown, void> {
  return useMutation({
    mutationFn: () =>
      httpClient.POST('/places/{place_id}/confirm', { params: { path: { place_id: placeId } } }),
    onSuccess: () => {
      showToast(i18n.t('placeReports.confirmation.thanks'));
      return invalidatePlaces();
    },
    onError: showErrorToast,
  });
}
