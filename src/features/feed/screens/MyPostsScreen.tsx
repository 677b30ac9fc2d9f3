import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList, SkeletonList, StateMessage } from '@/components/common';
import { Screen } from '@/components/layout';
import { api, cursorPagination } from '@/services/api/client';

import { PostCard } from '../components/PostCard';

export function MyPostsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const postsQuery = api.useInfiniteQuery('get', '/me/posts', {}, cursorPagination);
  return (
    <Screen title={t('feed.myPosts')}>
      <PagedList
        query={postsQuery}
        skeleton={<SkeletonList shape="card" count={4} />}
        errorTitle={t('feed.loadFailed')}
        renderItem={(post) => <PostCard post={post} />}
        emptyState={
          <StateMessage
            title={t('feed.noOwnPosts')}
            action={{
              label: t('feed.openFeed'),
              onPress: () => navigation.navigate('Tabs', { screen: 'Feed' }, { pop: true }),
            }}
          />
        }
      />
    </Screen>
  );
}
