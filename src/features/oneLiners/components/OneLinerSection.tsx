import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, QueryBoundary, SectionHeading, Text } from '@/components/common';
import { spacing } from '@/constants';
import { isListedPlace, type PlaceDetail } from '@/features/places/types';

import { useOneLinersQuery } from '../queries';
import { OneLinerBubble } from './OneLinerBubble';

export function OneLinerSection({ place }: { place: PlaceDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const oneLinersQuery = useOneLinersQuery(place.id);
  const writeAction = {
    label: t('oneLiners.write'),
    onPress: () => navigation.navigate('OneLinerEditor', { placeId: place.id }),
  };
  return (
    <View style={styles.section}>
      <SectionHeading
        title={t('oneLiners.title')}
        action={isListedPlace(place) ? writeAction : undefined}
      />
      <QueryBoundary query={oneLinersQuery} errorTitle={t('oneLiners.loadFailed')} isCompact>
        {({ pages }) =>
          pages[0]?.items.length ? (
            pages
              .flatMap((page) => page.items)
              .map((oneLiner) => <OneLinerBubble key={oneLiner.id} oneLiner={oneLiner} />)
          ) : (
            <Text variant="bodySmall" color="textSecondary">
              {t('oneLiners.empty')}
            </Text>
          )
        }
      </QueryBoundary>
      {oneLinersQuery.hasNextPage && (
        <Button
          label={t(oneLinersQuery.isFetchNextPageError ? 'common.retry' : 'oneLiners.showMore')}
          variant="text"
          size="small"
          isBusy={oneLinersQuery.isFetchingNextPage}
          onPress={oneLinersQuery.fetchNextPage}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
