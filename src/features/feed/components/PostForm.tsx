import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common';
import { FormCard, FormChoiceField, FormTextField, useFormSubmission } from '@/components/form';
import { FormLayout } from '@/components/layout';
import { FormPhotoField } from '@/features/media/components/FormPhotoField';
import type { Schemas } from '@/services/api/client';

import { POST_CATEGORIES } from '../categories';
import { MAX_POST_LENGTH, postFormSchema, type PostFormValues } from '../postFormSchema';

type PostFormProps<Result> = {
  title: string;
  submitLabel: string;
  areaName: string;
  defaultValues: PostFormValues;
  save: (content: Schemas['PostContent'], creationId: string) => Promise<Result>;
  onSaved: (result: Result) => void;
};

export function PostForm<Result>({
  areaName,
  defaultValues,
  save,
  onSaved,
  ...screenProps
}: PostFormProps<Result>): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(postFormSchema), defaultValues, mode: 'onTouched' });
  const submission = useFormSubmission(form, { save, onSaved });
  const category = useWatch({ control: form.control, name: 'category' });
  return (
    <FormLayout {...screenProps} {...submission}>
      <FormCard title={areaName} description={t('feed.editor.audience')}>
        <FormChoiceField
          control={form.control}
          name="category"
          label={t('feed.editor.category')}
          options={POST_CATEGORIES.map((value) => ({
            value,
            label: t(`feed.categories.${value}`),
          }))}
        />
        {category === 'trade' && (
          <>
            <Banner message={t('feed.editor.prohibitedTrades')} />
            <FormTextField
              control={form.control}
              name="priceKrw"
              label={t('feed.editor.price')}
              hint={t('feed.editor.priceHint')}
              suffix={t('feed.editor.priceUnit')}
              inputMode="numeric"
            />
          </>
        )}
        <FormTextField
          control={form.control}
          name="text"
          label={t('feed.editor.text')}
          placeholder={t(`feed.editor.placeholders.${category}`)}
          hint={t('feed.editor.textHint')}
          characterLimit={MAX_POST_LENGTH}
          multiline
        />
      </FormCard>
      <FormCard>
        <FormPhotoField
          control={form.control}
          name="photoUrls"
          label={t('feed.editor.photos')}
          isOptional
        />
      </FormCard>
    </FormLayout>
  );
}
