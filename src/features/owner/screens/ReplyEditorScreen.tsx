import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormCard, FormTextField, useFormSubmission } from '@/components/form';
import { FormLayout } from '@/components/layout';
import { ReviewCard } from '@/features/reviews/components/ReviewCard';
import type { Review } from '@/features/reviews/queries';
import { createTextSchema } from '@/utils/textSchema';

import { saveReply } from '../queries';

const MAX_REPLY_LENGTH = 500;
const replySchema = z.object({ text: createTextSchema(1, MAX_REPLY_LENGTH) });

export function ReplyEditorScreen({ route }: StaticScreenProps<{ review: Review }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { review } = route.params;
  const form = useForm({
    resolver: zodResolver(replySchema),
    defaultValues: { text: review.ownerReply ?? '' },
  });
  const submission = useFormSubmission(form, {
    save: ({ text }) => saveReply(review.id, text),
    successMessage: t('owner.reply.posted'),
    onSaved: () => navigation.goBack(),
  });
  return (
    <FormLayout
      title={t(review.ownerReply === null ? 'owner.reply.write' : 'owner.reply.edit')}
      submitLabel={t('owner.reply.post')}
      {...submission}
    >
      <ReviewCard review={{ ...review, ownerReply: null }} />
      <FormCard>
        <FormTextField
          control={form.control}
          name="text"
          label={t('owner.reply.label')}
          placeholder={t('owner.reply.placeholder')}
          hint={t('owner.reply.hint')}
          characterLimit={MAX_REPLY_LENGTH}
          autoFocus
          multiline
        />
      </FormCard>
    </FormLayout>
  );
}
