import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Divider, ListRow, SectionHeading, Text } from '@/components/common';
import { ScrollScreen } from '@/components/layout';
import { spacing } from '@/constants';
import { ReportLostDogRow } from '@/features/lostDogs/components/ReportLostDogRow';
import { useCurrentTime } from '@/hooks/useCurrentTime';

import { DogAvatar } from '../components/DogAvatar';
import { DogBoundary } from '../components/DogBoundary';
import { DogRemovalRow } from '../components/DogRemovalRow';
import { InviteSection } from '../components/InviteSection';
import { MemberList } from '../components/MemberList';
import { describeDog } from '../dogFormat';
import { invalidateDogs } from '../queries';

export function DogDetailScreen({ route }: StaticScreenProps<{ dogId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentTime = useCurrentTime();
  const { dogId } = route.params;
  return (
    <DogBoundary dogId={dogId}>
      {(dog) => (
        <ScrollScreen
          onRefresh={invalidateDogs}
          headerRight={
            <Button
              label={t('common.edit')}
              variant="text"
              size="medium"
              onPress={() => navigation.navigate('DogEditor', { dogId })}
            />
          }
        >
          <View style={styles.profile}>
            <DogAvatar dog={dog} size={112} />
            <Text role="heading" variant="title" align="center" style={styles.name}>
              {dog.name}
            </Text>
            <Text color="textSecondary" align="center">
              {describeDog(dog, currentTime)}
            </Text>
          </View>
          <View>
            <ListRow
              icon="pill"
              title={t('medications.title')}
              onPress={() => navigation.navigate('Medications', { dogId })}
            />
            <ReportLostDogRow dogId={dogId} />
          </View>
          <View>
            <SectionHeading title={t('dogs.team.title')} />
            <Text variant="bodySmall" color="textSecondary">
              {t(`dogs.team.description.${dog.role}`)}
            </Text>
          </View>
          <MemberList dog={dog} />
          {dog.role === 'owner' && <InviteSection dog={dog} />}
          <Divider />
          <DogRemovalRow dog={dog} />
        </ScrollScreen>
      )}
    </DogBoundary>
  );
}

const styles = StyleSheet.create({
  profile: { alignItems: 'center' },
  name: { marginTop: spacing.md },
});
