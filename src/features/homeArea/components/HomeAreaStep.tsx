import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common';
import { ScrollScreen } from '@/components/layout';
import { StepIntroduction } from '@/features/auth/components/StepIntroduction';
import type { OnboardingStepProps } from '@/features/auth/onboarding/onboardingStep';

import { HomeAreaPicker } from './HomeAreaPicker';

export function HomeAreaStep({ progress, onComplete }: OnboardingStepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen
      title={progress}
      hasBackButton={false}
      footer={<Button label={t('common.skip')} variant="text" size="medium" onPress={onComplete} />}
    >
      <StepIntroduction
        icon="home"
        title={t('homeArea.heading')}
        description={t('homeArea.description')}
      />
      <HomeAreaPicker onSaved={onComplete} />
    </ScrollScreen>
  );
}
