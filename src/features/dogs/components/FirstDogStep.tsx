import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common';
import { useAndroidBack } from '@/components/modal';
import { StepIntroduction } from '@/features/auth/components/StepIntroduction';
import type { OnboardingStepProps } from '@/features/auth/onboarding/onboardingStep';

import { DogForm } from './DogForm';
import { JoinCareTeamForm } from './JoinCareTeamForm';

export function FirstDogStep({ progress, onComplete }: OnboardingStepProps): ReactElement {
  const { t } = useTranslation();
  const [isJoining, setIsJoining] = useState(false);
  useAndroidBack(isJoining, () => setIsJoining(false));

  const screenProps = {
    title: progress,
    hasBackButton: false,
    secondaryAction: (
      <View style={styles.actions}>
        <Button
          label={t(isJoining ? 'dogs.add' : 'dogs.join.open')}
          variant="text"
          size="medium"
          onPress={() => setIsJoining(!isJoining)}
          style={styles.action}
        />
        <Button
          label={t('common.skip')}
          variant="text"
          size="medium"
          onPress={onComplete}
          style={styles.action}
        />
      </View>
    ),
  };
  if (isJoining) return <JoinCareTeamForm {...screenProps} onJoined={onComplete} />;
  return (
    <DogForm
      {...screenProps}
      onSaved={onComplete}
      introduction={
        <StepIntroduction
          icon="dog"
          title={t('dogs.onboarding.heading')}
          description={t('dogs.empty.description')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  action: { flex: 1 },
});
