import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NicknameForm } from '../components/NicknameForm';
import type { OnboardingStepProps } from './onboardingStep';

export function NicknameStep({ progress, onComplete }: OnboardingStepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <NicknameForm
      title={progress}
      hasBackButton={false}
      submitLabel={t('common.next')}
      onSaved={onComplete}
    />
  );
}
