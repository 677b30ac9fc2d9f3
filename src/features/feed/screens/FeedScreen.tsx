import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Chip,
  ChipList,
  FloatingButton,
  PagedList,
  SkeletonList,
  StateMessage,
} from '@/components/common';
import { Screen } from '@/components/layout';
import { showToast } from '@/components/modal';
import { spacing } from '@/constants';
import { formatRegionName } from '@/features/homeArea/regionNames';
import { NearbyLostDogs } from '@/features/lostDogs/components/NearbyLostDogs';
import { ReportLostDogButton } from '@/features/lostDogs/components/ReportLostDogButton';
import { HomeAreaBanner } from '@/features/notifications/components/HomeAreaBanner';
import { InboxBell } from '@/features/notifications/components/InboxBell';
import { NotificationPermissionBanner } from '@/features/notifications/components/NotificationPermissionBanner';
import { useNotificationPermission } from '@/features/notifications/hooks/useNotificationPermission';
import { useProfile } from '@/providers/ProfileProvider';
import { api, cursorPagination } from '@/services/api/client';
import { invalidateRoutes } from '@/services/api/queryClient';

import { POST_CATEGORIES, type PostCategory } from '../categories';
import { FeedAreaSwitcher, type FeedArea } from '../components/FeedAreaSwitcher';
import { PostCard } from '../components/PostCard';

export function FeedScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { homeArea, homeRegion } = useProfile();
  const { permission } = useNotificationPermission();
  const [area, setArea] = useState<FeedArea>({ visitedRegion: null, scope: 'nearby' });
  const [category, setCategory] = useState<PostCategory>();
  const region = area.visitedRegion ?? homeRegion;
  const postsQuery = api.useInfiniteQuery(
    'get',
    '/posts',
    { params: { query: { regionCode: region?.code, scope: area.scope, category } } },
    { ...cursorPagination, meta: { persistLimit: 4 } },
  );

  function refreshFeed(): Promise<void> {
    return invalidateRoutes('/posts', '/lost-reports', '/notifications/unread-count');
  }

  function writePost(): void {
    if (!region) {
      showToast(t('feed.homeAreaRequired'), { isError: true });
      return navigation.navigate('HomeArea');
    }
    const regionName = formatRegionName(region);
    navigation.navigate('WritePost', { regionCode: region.code, regionName, category });
  }

  const header = (
    <View style={styles.header}>
      <NearbyLostDogs />
      <HomeAreaBanner />
      {/* Setting a home area asks for the permission, so one banner covers both. */}
      {(homeArea !== null || permission === 'denied') && <NotificationPermissionBanner />}
      <View style={styles.categories}>
        <ChipList>
          {[undefined, ...POST_CATEGORIES].map((option) => (
            <Chip
              key={option ?? 'all'}
              role="radio"
              label={t(`feed.categories.${option ?? 'all'}`)}
              isSelected={option === category}
              onPress={() => setCategory(option)}
            />
          ))}
        </ChipList>
      </View>
    </View>
  );

  return (
    <Screen
      isTabRoot
      title={<FeedAreaSwitcher area={area} onChange={setArea} />}
      headerRight={
        <>
          <ReportLostDogButton />
          <InboxBell />
        </>
      }
    >
      <PagedList
        query={{ ...postsQuery, refetch: refreshFeed }}
        header={header}
        skeleton={<SkeletonList shape="card" count={4} />}
        errorTitle={t('feed.loadFailed')}
        renderItem={(post) => <PostCard post={post} />}
        emptyState={
          <StateMessage
            title={t('feed.empty')}
            description={t('feed.emptyHint')}
            action={{ label: t('feed.writeFirst'), onPress: writePost }}
          />
        }
      />
      <FloatingButton label={t('feed.write')} onPress={writePost} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
  categories: { marginHorizontal: -spacing.gutter },
});
