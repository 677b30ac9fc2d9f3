import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary, StateMessage } from '@/components/common';
import { ScrollScreen } from '@/components/layout';
import { api } from '@/services/api/client';
import { hasErrorCode } from '@/services/api/errors';

import { PostThread } from '../components/PostThread';

export function PostScreen({ route }: StaticScreenProps<{ postId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const postQuery = api.useQuery('get', '/posts/{post_id}', {
    params: { path: { post_id: route.params.postId } },
  });

  if (hasErrorCode(postQuery.error, 'not_found')) {
    return (
      <ScrollScreen>
        <StateMessage
          title={t('feed.postRemoved')}
          action={{ label: t('feed.leavePost'), onPress: navigation.goBack }}
        />
      </ScrollScreen>
    );
  }
  if (postQuery.data) return <PostThread post={postQuery.data} />;
  return (
    <ScrollScreen>
      <QueryBoundary query={postQuery} errorTitle={t('feed.loadFailed')}>
        {() => null}
      </QueryBoundary>
    </ScrollScreen>
  );
}
