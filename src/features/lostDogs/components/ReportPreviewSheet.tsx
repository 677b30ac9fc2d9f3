import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button } from '@/components/common';
import { Sheet } from '@/components/modal';
import type { Dog } from '@/features/dogs/queries';
import { formatRegionName } from '@/features/homeArea/regionNames';
import { getPhotoUrls } from '@/features/media/formPhotos';
import { api } from '@/services/api/client';
import { joinMetadata } from '@/utils/joinMetadata';

import type { ReportDraft } from '../formSchemas';
import { LostDogHeading } from './LostDogHeading';
import { ReportFacts } from './ReportFacts';

type ReportPreviewSheetProps = {
  dog: Dog;
  draft: ReportDraft;
  isSubmitting: boolean;
  onSubmit: () => void;
  onClose: () => void;
};

/** Shows what becomes public. It is open while it is mounted. */
export function ReportPreviewSheet({
  dog,
  draft,
  isSubmitting,
  onSubmit,
  onClose,
}: ReportPreviewSheetProps): ReactElement {
  const { t } = useTranslation();
  const { data: region } = api.useQuery(
    'get',
    '/regions/reverse',
    { params: { query: draft.lastSeen } },
    { meta: { persistLimit: 0 } },
  );
  const photoUrl = getPhotoUrls(draft.photos)[0] ?? dog.photoUrl;
  return (
    <Sheet isVisible title={t('lostDogs.preview.title')} onClose={onClose}>
      <LostDogHeading dog={{ ...dog, photoUrl }} />
      <ReportFacts
        {...draft}
        area={joinMetadata(region && formatRegionName(region), draft.landmark)}
      />
      <Banner message={t('lostDogs.preview.notice')} />
      <Button
        label={t('lostDogs.preview.submit')}
        icon="megaphone"
        variant="danger"
        isBusy={isSubmitting}
        onPress={onSubmit}
      />
    </Sheet>
  );
}
