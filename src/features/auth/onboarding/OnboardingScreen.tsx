import { useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/constants';
import { FirstDogStep } from '@/features/dogs/components/FirstDogStep';
import { HomeAreaStep } from '@/features/homeArea/components/HomeAreaStep';

import { NicknameStep } from './NicknameStep';
import type { OnboardingStepProps } from './onboardingStep';
import { RecoveryCodeStep } from './RecoveryCodeStep';

const STEPS: ComponentType<OnboardingStepProps>[] = [
  NicknameStep,
  RecoveryCodeStep,
  HomeAreaStep,
  FirstDogStep,
];

type OnboardingScreenProps = Omit<OnboardingStepProps, 'progress'>;

/** Each step saves its own result, so the sequence only moves forward. */
export function OnboardingScreen({
  pendingUrl,
  onComplete,
}: OnboardingScreenProps): ReactElement | null {
  const { t } = useTranslation();
  const [stepIndex, setStepIndex] = useState(0);
  const Step = STEPS[stepIndex];

  function completeStep(): void {
    if (stepIndex === STEPS.length - 1) onComplete();
    else setStepIndex(stepIndex + 1);
  }

  const progress = (
    <View
      accessible
      role="progressbar"
      aria-label={t('auth.onboardingProgress', { step: stepIndex + 1, total: STEPS.length })}
      style={styles.progress}
    >
      {STEPS.map((_step, index) => (
        <View key={index} style={[styles.segment, index <= stepIndex && styles.reachedSegment]} />
      ))}
    </View>
  );
  return Step ? (
    <Step progress={progress} pendingUrl={pendingUrl} onComplete={completeStep} />
  ) : null;
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', gap: spacing.xs },
  segment: {
    width: 32,
    height: 6,
    borderRadius: radii.full,
    backgroundColor: colors.controlBorder,
  },
  reachedSegment: { backgroundColor: colors.primary },
});
