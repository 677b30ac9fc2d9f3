import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormTextField } from '@/components/form';
import { FormLayout } from '@/components/layout';
import { useDeviceServices } from '@/providers/DeviceServicesProvider';
import type { Schemas } from '@/services/api/client';
import { getErrorMessage } from '@/services/api/errors';
import { setFieldErrors } from '@/services/api/fieldErrors';
import { createTextSchema } from '@/utils/textSchema';

import { recoverAccount, signInWithToken } from '../authentication';
import { RecoveryCodeCard } from '../components/RecoveryCodeCard';
import { StepIntroduction } from '../components/StepIntroduction';

const recoverySchema = z.object({ recoveryCode: createTextSchema(1, 100) });

export function AccountRecoveryScreen(): ReactElement {
  const { t } = useTranslation();
  const { secureStorage } = useDeviceServices();
  const form = useForm({
    resolver: zodResolver(recoverySchema),
    defaultValues: { recoveryCode: '' },
  });
  const recovery = useMutation({
    mutationFn: (recoveryCode: string) => recoverAccount(secureStorage, recoveryCode),
    onError: (error) => {
      if (!setFieldErrors(error, form)) form.setError('root', { message: getErrorMessage(error) });
    },
  });
  const submitCode = form.handleSubmit(({ recoveryCode }) => recovery.mutate(recoveryCode));

  if (recovery.data) return <RecoveredAccount {...recovery.data} />;
  return (
    <FormLayout
      title={t('auth.recovery.title')}
      submitLabel={t('auth.recovery.submit')}
      onSubmit={submitCode}
      isSubmitting={recovery.isPending}
      submitError={form.formState.errors.root?.message}
    >
      <StepIntroduction
        icon="key"
        title={t('auth.recovery.heading')}
        description={t('auth.recovery.description')}
      />
      <FormTextField
        control={form.control}
        name="recoveryCode"
        label={t('auth.recoveryCode.title')}
        placeholder="XXXX-XXXX-XXXX-…"
        hint={t('auth.recovery.hint')}
        autoCapitalize="characters"
        autoCorrect={false}
        keyboardType="ascii-capable"
        returnKeyType="done"
        onSubmitEditing={submitCode}
      />
    </FormLayout>
  );
}

function RecoveredAccount({ token, recoveryCode }: Schemas['RecoveryResponse']): ReactElement {
  const { t } = useTranslation();
  const signInMutation = useMutation({ mutationFn: () => signInWithToken(token) });
  // The new code is shown only once, so the back button and gesture must not discard it.
  usePreventRemove(true, () => {});
  return (
    <FormLayout
      title={t('auth.recovery.title')}
      hasBackButton={false}
      submitLabel={t('auth.recoveryCode.confirm')}
      onSubmit={signInMutation.mutate}
      isSubmitting={signInMutation.isPending}
      submitError={signInMutation.error ? getErrorMessage(signInMutation.error) : undefined}
    >
      <StepIntroduction
        icon="checkmark"
        title={t('auth.recovery.successTitle')}
        description={t('auth.recovery.successDescription')}
      />
      <RecoveryCodeCard recoveryCode={recoveryCode} />
    </FormLayout>
  );
}
