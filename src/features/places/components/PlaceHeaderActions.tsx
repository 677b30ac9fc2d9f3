import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common';
import { showErrorToast, showToast } from '@/components/modal';
import { useDeviceServices } from '@/providers/DeviceServicesProvider';

import { useSavePlaceMutation } from '../queries';
import type { PlaceDetail } from '../types';

export function PlaceHeaderActions({ place }: { place: PlaceDetail }): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useDeviceServices();
  const saveMutation = useSavePlaceMutation(place.id);
  const isSaved = saveMutation.isPending ? saveMutation.variables : place.isSaved;

  function toggleSaved(): void {
    if (saveMutation.isPending) return;
    saveMutation.mutate(!isSaved, {
      onSuccess: () => showToast(t(isSaved ? 'places.actions.unsaved' : 'places.actions.saved')),
      onError: showErrorToast,
    });
  }

  function sharePlace(): void {
    const lines = [place.name, place.address || place.regionLabel, `sallang://places/${place.id}`];
    sharing.shareText(lines.join('\n')).catch(showErrorToast);
  }

  return (
    <>
      <IconButton
        icon={isSaved ? 'bookmark' : 'bookmark-outline'}
        color={isSaved ? 'primary' : 'text'}
        label={t(isSaved ? 'places.actions.unsave' : 'places.actions.save')}
        onPress={toggleSaved}
      />
      <IconButton icon="share-outline" label={t('common.share')} onPress={sharePlace} />
    </>
  );
}
