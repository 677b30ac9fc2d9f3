import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Badge, Button, Text } from '@/components/common';
import { spacing } from '@/constants';
import { usePhotoSource } from '@/features/media/hooks/usePhotoSource';
import { useIsWindowShort } from '@/hooks/useIsWindowShort';

import type { LostReport } from '../queries';

type ReportOutcomeProps = { dog: LostReport['dog']; status: 'found' | 'closed' };

export function ReportOutcome({ dog, status }: ReportOutcomeProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.outcome}>
      <Avatar
        source={usePhotoSource(dog.photoUrl)}
        size={useIsWindowShort() ? 96 : 144}
        coat="gray"
      />
      <Badge
        label={t(`lostDogs.statuses.${status}`)}
        tone={status === 'found' ? 'success' : 'neutral'}
        icon={status === 'found' ? 'heart' : undefined}
      />
      <Text role="heading" variant="title" align="center">
        {t(`lostDogs.headings.${status}`, { name: dog.name })}
      </Text>
      <Text color="textSecondary" align="center">
        {t(`lostDogs.outcomes.${status}`)}
      </Text>
      <Button label={t('lostDogs.detail.leave')} size="medium" onPress={navigation.goBack} />
    </View>
  );
}

const styles = StyleSheet.create({
  outcome: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingBottom: spacing.xxl,
  },
});
