import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common';
import { FormLayout, type HeaderProps } from '@/components/layout';
import { api } from '@/services/api/client';
import { getErrorMessage } from '@/services/api/errors';

import { RecoveryCodeCard } from './RecoveryCodeCard';
import { StepIntroduction } from './StepIntroduction';

type RecoveryCodeFormProps = HeaderProps & {
  heading: string;
  /** False for a new account, which has no earlier code to invalidate. */
  replacesCode?: boolean;
  /** Shown until the code is issued. */
  skipAction?: ReactNode;
  confirmLabel: string;
  onConfirm: () => void;
  isConfirming?: boolean;
  confirmError?: unknown;
};

/** Issues a recovery code on request, shows it, and then asks the user to confirm. */
export function RecoveryCodeForm({
  heading,
  replacesCode = true,
  skipAction,
  confirmLabel,
  onConfirm,
  isConfirming,
  confirmError,
  ...headerProps
}: RecoveryCodeFormProps): ReactElement {
  const { t } = useTranslation();
  const issueCode = api.useMutation('post', '/me/recovery-code');

  if (!issueCode.data) {
    return (
      <FormLayout
        {...headerProps}
        submitLabel={t('auth.recoveryCode.issue')}
        onSubmit={() => issueCode.mutate({})}
        isSubmitting={issueCode.isPending}
        submitError={issueCode.isError ? getErrorMessage(issueCode.error) : undefined}
        secondaryAction={skipAction}
      >
        <StepIntroduction
          icon="key"
          title={heading}
          description={t('auth.recoveryCode.description')}
        />
        {replacesCode && <Banner message={t('auth.recoveryCode.replacementNotice')} />}
      </FormLayout>
    );
  }
  return (
    <FormLayout
      {...headerProps}
      submitLabel={confirmLabel}
      onSubmit={onConfirm}
      isSubmitting={isConfirming}
      submitError={confirmError ? getErrorMessage(confirmError) : undefined}
    >
      <StepIntroduction
        icon="key"
        title={t('auth.recoveryCode.issuedTitle')}
        description={t('auth.recoveryCode.issuedDescription')}
      />
      <RecoveryCodeCard recoveryCode={issueCode.data.recoveryCode} />
    </FormLayout>
  );
}
