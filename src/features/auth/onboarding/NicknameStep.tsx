import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { parseReferralCode } from '@/features/referrals/referralCodes';

import { NicknameForm } from '../components/NicknameForm';
import type { OnboardingStepProps } from './onboardingStep';

export function NicknameStep({
  progress,
  pendingUrl,
  onComplete,
}: OnboardingStepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <NicknameForm
      title={progress}
      hasBackButton={false}
      submitLabel={t('common.next')}
      referral={{ linkedCode: parseReferralCode(pendingUrl ?? '') }}
      onSaved={onComplete}
    />
  );
}
