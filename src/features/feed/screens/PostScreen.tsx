import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  QueryBoundary,
  Skeleton,
  SkeletonGroup,
  SkeletonList,
  StateMessage,
} from '@/components/common';
import { ScrollScreen } from '@/components/layout';
import { api } from '@/services/api/client';
import { hasErrorCode } from '@/services/api/errors';

import { PostThread } from '../components/PostThread';

function PostSkeleton(): ReactElement {
  return (
    <>
      <SkeletonList count={1} />
      <SkeletonGroup>
        <Skeleton height={16} />
        <Skeleton height={16} />
        <Skeleton height={16} width="60%" />
      </SkeletonGroup>
    </>
  );
}

type PostParams = { postId: string; commentId?: string };

export function PostScreen({ route }: StaticScreenProps<PostParams>): ReactElement {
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
  if (postQuery.data) {
    return <PostThread post={postQuery.data} targetCommentId={route.params.commentId} />;
  }
  return (
    <ScrollScreen>
      <QueryBoundary
        query={postQuery}
        skeleton={<PostSkeleton />}
        errorTitle={t('feed.postLoadFailed')}
      >
        {() => null}
      </QueryBoundary>
    </ScrollScreen>
  );
}
