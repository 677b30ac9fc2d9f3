import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormTextField, useFormSubmission } from '@/components/form';
import { FormLayout, type HeaderProps } from '@/components/layout';
import { parseReferralCode } from '@/features/referrals/referralCodes';
import { i18n } from '@/locales/i18n';
import { useProfile } from '@/providers/ProfileProvider';
import { getResponseData, httpClient, type Schemas } from '@/services/api/client';
import { ApiError, hasErrorCode } from '@/services/api/errors';
import { createTextSchema } from '@/utils/textSchema';

import { cacheProfile } from '../queries';
import { StepIntroduction } from './StepIntroduction';

const NICKNAME_CHARACTER_LIMIT = 12;
const nicknameSchema = z.object({
  nickname: createTextSchema(2, NICKNAME_CHARACTER_LIMIT),
  referralCode: z
    .string()
    .trim()
    .refine((text) => text === '' || parseReferralCode(text) !== null, {
      error: () => i18n.t('referrals.field.malformed'),
    })
    .transform((text) => parseReferralCode(text) ?? undefined),
});

async function saveNickname(body: Schemas['NicknameRequest']): Promise<void> {
  try {
    cacheProfile(await getResponseData(httpClient.POST('/me/nickname', { body })));
  } catch (error) {
    if (!hasErrorCode(error, 'nickname_taken')) throw error;
    // The 409 response names no field, so an issue is added to show the message on the field.
    throw new ApiError('nickname_taken', 409, [
      { type: 'nickname_taken', loc: ['body', 'nickname'] },
    ]);
  }
}

type NicknameFormProps = HeaderProps & {
  submitLabel: string;
  onSaved: () => void;
  /** Shows the referral field, and fills it with the code from a link. */
  referral?: { linkedCode: string | null };
};

export function NicknameForm({
  onSaved,
  referral,
  ...screenProps
}: NicknameFormProps): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const form = useForm({
    resolver: zodResolver(nicknameSchema),
    defaultValues: { nickname: profile.nickname ?? '', referralCode: '' },
    mode: 'onTouched',
  });
  const submission = useFormSubmission(form, { save: saveNickname, onSaved: () => onSaved() });
  const linkedCode = referral?.linkedCode;

  useEffect(() => {
    if (linkedCode) form.setValue('referralCode', linkedCode);
  }, [form, linkedCode]);

  return (
    <FormLayout {...screenProps} {...submission}>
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
        characterLimit={NICKNAME_CHARACTER_LIMIT}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={submission.onSubmit}
      />
      {referral && (
        <FormTextField
          control={form.control}
          name="referralCode"
          label={t('referrals.field.label')}
          placeholder={t('referrals.field.placeholder')}
          hint={t('referrals.field.hint')}
          isOptional
          keyboardType="ascii-capable"
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="done"
          onSubmitEditing={submission.onSubmit}
        />
      )}
    </FormLayout>
  );
}
