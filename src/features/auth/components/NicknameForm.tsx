import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormTextField, useUnsavedChangesGuard } from '@/components/form';
import { FormScreen } from '@/components/layout';
import type { HeaderProps } from '@/components/layout/Header';
import { useProfile } from '@/providers/ProfileProvider';
import { getResponseData, httpClient } from '@/services/api/client';
import { getErrorMessage, hasErrorCode } from '@/services/api/errors';
import { setFieldErrors } from '@/services/api/fieldErrors';
import { createTextSchema } from '@/utils/textSchema';

import { cacheProfile } from '../queries';
import { StepIntroduction } from './StepIntroduction';

const MAX_NICKNAME_LENGTH = 12;
const nicknameSchema = z.object({ nickname: createTextSchema(2, MAX_NICKNAME_LENGTH) });

type NicknameFormProps = HeaderProps & { submitLabel: string; onSaved: () => void };

export function NicknameForm({ onSaved, ...screenProps }: NicknameFormProps): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const [submitError, setSubmitError] = useState<string>();
  const form = useForm({
    resolver: zodResolver(nicknameSchema),
    defaultValues: { nickname: profile.nickname ?? '' },
    mode: 'onTouched',
  });
  const { disableGuard } = useUnsavedChangesGuard(form.formState.isDirty);

  const submitNickname = form.handleSubmit(async (body) => {
    setSubmitError(undefined);
    try {
      cacheProfile(await getResponseData(httpClient.POST('/me/nickname', { body })));
      disableGuard();
      onSaved();
    } catch (error) {
      if (hasErrorCode(error, 'nickname_taken')) {
        form.setError('nickname', { message: getErrorMessage(error) });
      } else if (!setFieldErrors(error, form)) {
        setSubmitError(getErrorMessage(error));
      }
    }
  });

  return (
    <FormScreen
      {...screenProps}
      onSubmit={submitNickname}
      isSubmitting={form.formState.isSubmitting}
      submitError={submitError}
    >
      <StepIntroduction
        icon="paw"
        title={t('auth.nickname.title')}
        description={t('auth.nickname.description')}
      />
      <FormTextField
        control={form.control}
        name="nickname"
        label={t('auth.nickname.label')}
        placeholder={t('auth.nickname.placeholder')}
        hint={t('auth.nickname.hint')}
        characterLimit={MAX_NICKNAME_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={submitNickname}
      />
    </FormScreen>
  );
}
