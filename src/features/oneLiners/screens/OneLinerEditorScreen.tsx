import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Banner } from '@/components/common';
import { FormCard, FormTextField, useFormSubmission } from '@/components/form';
import { FormLayout } from '@/components/layout';
import { PlaceLine } from '@/features/places/components/PlaceLine';
import { createTextSchema } from '@/utils/textSchema';

import { createOneLiner } from '../queries';

const MAX_TEXT_LENGTH = 60;
const oneLinerSchema = z.object({ text: createTextSchema(1, MAX_TEXT_LENGTH) });

export function OneLinerEditorScreen({
  route,
}: StaticScreenProps<{ placeId: string }>): ReactElement {
  const { t } = useTranslation();
  const { placeId } = route.params;
  const navigation = useNavigation();
  const form = useForm({ resolver: zodResolver(oneLinerSchema), defaultValues: { text: '' } });
  const submission = useFormSubmission(form, {
    save: ({ text }, id) => createOneLiner({ id, placeId, text }),
    successMessage: t('oneLiners.posted'),
    onSaved: () => navigation.goBack(),
  });
  return (
    <FormLayout title={t('oneLiners.title')} submitLabel={t('oneLiners.post')} {...submission}>
      <PlaceLine placeId={placeId} />
      <FormCard>
        <FormTextField
          control={form.control}
          name="text"
          label={t('oneLiners.label')}
          placeholder={t('oneLiners.placeholder')}
          characterLimit={MAX_TEXT_LENGTH}
          autoFocus
          multiline
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
        />
      </FormCard>
      <Banner tone="primary" icon="eye-off" message={t('oneLiners.anonymityNotice')} />
    </FormLayout>
  );
}
