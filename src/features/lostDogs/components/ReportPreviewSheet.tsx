import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Text } from '@/components/common';
import { Sheet } from '@/components/modal';
import type { Dog } from '@/features/dogs/queries';
import { formatRegionName } from '@/features/homeArea/regionNames';
import { getPhotoUrls } from '@/features/media/formPhotos';
import { api } from '@/services/api/client';
import { joinMetadata } from '@/utils/joinMetadata';

import type { ReportDraft, ReportFormValues } from '../formSchemas';
import { LostDogHeading } from './LostDogHeading';
import { ReportFacts } from './ReportFacts';

type ReportPreviewSheetProps = {
  dog: Dog;
  /** The control of a valid form. */
  control: Control<ReportFormValues, unknown, ReportDraft>;
  isSubmitting: boolean;
  onSubmit: () => void;
  onClose: () => void;
};

/** Shows what becomes public. It is open while it is mounted. */
export function ReportPreviewSheet({
  dog,
  control,
  isSubmitting,
  onSubmit,
  onClose,
}: ReportPreviewSheetProps): ReactElement {
  const { t } = useTranslation();
  // Watched, since the device's position can arrive after the sheet has opened.
  const draft = useWatch({ control }) as ReportDraft;
  const { data: region } = api.useQuery(
    'get',
    '/regions/reverse',
    { params: { query: draft.lastSeen } },
    { meta: { persistLimit: 0 } },
  );
  const photoUrl = getPhotoUrls(draft.photos)[0] ?? dog.photoUrl;
  return (
    <Sheet
      isVisible
      title={t('lostDogs.preview.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('lostDogs.preview.submit')}
          icon="megaphone"
          variant="danger"
          isBusy={isSubmitting}
          onPress={onSubmit}
        />
      }
    >
      <Text variant="caption" color="textSecondary">
        {t('lostDogs.preview.notice')}
      </Text>
      <LostDogHeading dog={{ ...dog, photoUrl }} />
      <ReportFacts
        {...draft}
        area={joinMetadata(region && formatRegionName(region), draft.landmark.trim())}
      />
    </Sheet>
  );
}
