import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, Icon, ListRow, QueryBoundary, SkeletonList, Text } from '@/components/common';
import { ScrollScreen } from '@/components/layout';
import { spacing } from '@/constants';
import { useCurrentTime } from '@/hooks/useCurrentTime';

import { DogAvatar } from '../components/DogAvatar';
import { NoDogsMessage } from '../components/NoDogsMessage';
import { describeDog } from '../dogFormat';
import { useDogsQuery, type Dog } from '../queries';

export function DogsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dogsQuery = useDogsQuery();
  return (
    <ScrollScreen title={t('dogs.title')} onRefresh={dogsQuery.refetch}>
      <QueryBoundary
        query={dogsQuery}
        skeleton={<SkeletonList shape="card" count={2} />}
        errorTitle={t('dogs.loadFailed')}
      >
        {(dogs) =>
          dogs.length === 0 ? (
            <NoDogsMessage />
          ) : (
            <>
              {dogs.map((dog) => (
                <DogCard key={dog.id} dog={dog} />
              ))}
              <View>
                <ListRow
                  icon="add"
                  title={t('dogs.add')}
                  onPress={() => navigation.navigate('DogEditor', {})}
                />
                <ListRow
                  icon="key"
                  tone="cream"
                  title={t('dogs.join.open')}
                  description={t('dogs.join.rowDescription')}
                  onPress={() => navigation.navigate('JoinCareTeam', {})}
                />
              </View>
            </>
          )
        }
      </QueryBoundary>
    </ScrollScreen>
  );
}

function DogCard({ dog }: { dog: Dog }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentTime = useCurrentTime();
  return (
    <Card onPress={() => navigation.navigate('DogDetail', { dogId: dog.id })} style={styles.card}>
      <DogAvatar dog={dog} size={56} />
      <View style={styles.texts}>
        <Text variant="cardTitle">{dog.name}</Text>
        <Text variant="bodySmall" color="textSecondary">
          {describeDog(dog, currentTime)}
        </Text>
        <View style={styles.team}>
          <Badge
            tone={dog.role === 'owner' ? 'cream' : 'primary'}
            label={t(`dogs.roles.${dog.role}`)}
          />
          {dog.memberCount > 1 && (
            <Text variant="caption" color="textSecondary">
              {t('dogs.team.memberCount', { count: dog.memberCount })}
            </Text>
          )}
        </View>
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  team: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
