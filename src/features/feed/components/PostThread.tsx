import { CommonActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, PagedList, SkeletonList, StateMessage } from '@/components/common';
import { Screen } from '@/components/layout';
import { useAndroidBack } from '@/components/modal';
import { spacing } from '@/constants';
import { api, cursorPagination } from '@/services/api/client';
import { invalidateRoutes } from '@/services/api/queryClient';

import { createComment, saveCommentText, type Comment, type Post } from '../queries';
import { CommentComposer } from './CommentComposer';
import { CommentRow } from './CommentRow';
import { PostBody } from './PostBody';
import { PostMenu } from './PostMenu';

type PostThreadProps = {
  post: Post;
  /** The comment to scroll to: the subject of a notification, or the one just sent. */
  targetCommentId?: string;
};

/** A loaded post with its comments and the comment box. */
export function PostThread({ post, targetCommentId }: PostThreadProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [nextCommentId, setNextCommentId] = useState(randomUUID);
  const [editedComment, setEditedComment] = useState<Comment | null>(null);
  useAndroidBack(editedComment !== null, () => setEditedComment(null));
  const commentsQuery = api.useInfiniteQuery(
    'get',
    '/posts/{post_id}/comments',
    { params: { path: { post_id: post.id } } },
    cursorPagination,
  );

  function refreshThread(): Promise<void> {
    return invalidateRoutes('/posts/{post_id}', '/posts/{post_id}/comments');
  }

  async function sendComment(text: string): Promise<void> {
    await createComment({ id: nextCommentId, postId: post.id, text });
    navigation.dispatch(CommonActions.setParams({ commentId: nextCommentId }));
    setNextCommentId(randomUUID());
  }

  async function saveEditedComment(comment: Comment, text: string): Promise<void> {
    await saveCommentText(comment.id, text);
    setEditedComment(null);
  }

  const footer = (
    <>
      {editedComment && (
        <>
          <Banner
            tone="primary"
            icon="create-outline"
            message={t('feed.editingComment')}
            action={{ label: t('common.cancel'), onPress: () => setEditedComment(null) }}
          />
          <CommentComposer
            key={editedComment.id}
            label={t('feed.editComment')}
            initialText={editedComment.text}
            save={(text) => saveEditedComment(editedComment, text)}
          />
        </>
      )}
      {/* Hidden and not unmounted during an edit, so that it keeps its draft. */}
      <View style={[styles.composer, editedComment && styles.hidden]}>
        <CommentComposer key={nextCommentId} label={t('feed.writeComment')} save={sendComment} />
      </View>
    </>
  );

  return (
    <Screen
      title={t(`feed.categories.${post.category}`)}
      headerRight={<PostMenu post={post} />}
      footer={footer}
    >
      <PagedList
        query={{ ...commentsQuery, refetch: refreshThread }}
        scrollTargetId={targetCommentId}
        header={<PostBody post={post} />}
        skeleton={<SkeletonList count={2} />}
        errorTitle={t('feed.commentsLoadFailed')}
        emptyState={<StateMessage title={t('feed.noComments')} isCompact />}
        renderItem={(comment) => (
          // The key resets a recycled row's open menu.
          <CommentRow
            key={comment.id}
            comment={comment}
            isByPostAuthor={comment.authorId !== null && comment.authorId === post.authorId}
            onEdit={() => setEditedComment(comment)}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  composer: { gap: spacing.sm },
  hidden: { display: 'none' },
});
