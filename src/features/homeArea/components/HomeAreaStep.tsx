import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button } from '@/components/common';
import { ScrollScreen } from '@/components/layout';
import { StepIntroduction } from '@/features/auth/components/StepIntroduction';
import type { OnboardingStepProps } from '@/features/auth/onboarding/onboardingStep';

import { HomeAreaPicker } from './HomeAreaPicker';

export function HomeAreaStep({ progress, onComplete }: OnboardingStepProps): ReactElement {
  const { t } = useTranslation();
  // On a small phone, the introduction would push the search results behind the keyboard.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return (
    <ScrollScreen
      title={progress}
      hasBackButton={false}
      footer={<Button label={t('common.skip')} variant="text" size="medium" onPress={onComplete} />}
    >
      {!isKeyboardVisible && (
        <StepIntroduction
          icon="home"
          title={t('homeArea.heading')}
          description={t('homeArea.description')}
        />
      )}
      <HomeAreaPicker onSaved={onComplete} />
    </ScrollScreen>
  );
}
