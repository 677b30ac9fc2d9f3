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

import { createComment, updateComment, type Comment, type Post } from '../queries';
import { CommentComposer } from './CommentComposer';
import { CommentRow } from './CommentRow';
import { PostBody } from './PostBody';
import { PostMenu } from './PostMenu';

/** A loaded post with its comments and the comment box. */
export function PostThread({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const [nextCommentId, setNextCommentId] = useState(randomUUID);
  const [sentCommentId, setSentCommentId] = useState<string>();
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

  async function addComment(text: string): Promise<void> {
    await createComment({ id: nextCommentId, postId: post.id, text });
    setSentCommentId(nextCommentId);
    setNextCommentId(randomUUID());
  }

  async function saveEditedComment(comment: Comment, text: string): Promise<void> {
    await updateComment(comment.id, text);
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
        <CommentComposer key={nextCommentId} label={t('feed.writeComment')} save={addComment} />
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
        scrollTargetId={sentCommentId}
        header={<PostBody post={post} />}
        skeleton={<SkeletonList count={2} />}
        errorTitle={t('feed.commentsLoadFailed')}
        emptyState={<StateMessage title={t('feed.noComments')} isCompact />}
        renderItem={(comment) => (
          <CommentRow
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
