import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common';
import { FormCard, FormTextField } from '@/components/form';
import { FormPhotoField } from '@/features/media/components/FormPhotoField';
import { MAX_FREE_TEXT_LENGTH } from '@/features/placeForm/placeFormValues';

import type { ClaimFormValues } from '../claimForm';

/** The document and the note of the claim form in the enclosing `FormProvider`. */
export function ClaimFields(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<ClaimFormValues>();
  return (
    <FormCard title={t('owner.claim.cardTitle')} description={t('owner.claim.cardDescription')}>
      <FormPhotoField
        control={control}
        name="documentUrl"
        label={t('owner.claim.document')}
        maxCount={1}
        purpose="claim_document"
      />
      <Banner tone="primary" icon="lock-closed" message={t('owner.claim.privacy')} />
      <FormTextField
        control={control}
        name="note"
        label={t('owner.claim.note')}
        placeholder={t('owner.claim.notePlaceholder')}
        characterLimit={MAX_FREE_TEXT_LENGTH}
        multiline
        isOptional
      />
    </FormCard>
  );
}
