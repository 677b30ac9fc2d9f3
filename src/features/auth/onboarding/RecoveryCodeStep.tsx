import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common';

import { RecoveryCodeForm } from '../components/RecoveryCodeForm';
import type { OnboardingStepProps } from './onboardingStep';

export function RecoveryCodeStep({ progress, onComplete }: OnboardingStepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <RecoveryCodeForm
      title={progress}
      hasBackButton={false}
      heading={t('auth.recoveryCode.heading')}
      replacesCode={false}
      skipAction={
        <Button label={t('common.skip')} variant="text" size="medium" onPress={onComplete} />
      }
      confirmLabel={t('auth.recoveryCode.confirm')}
      onConfirm={onComplete}
    />
  );
}
