import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Badge, Text } from '@/components/common';
import { spacing } from '@/constants';
import { ContentMenu } from '@/features/moderation/components/ContentMenu';
import { useCurrentTime } from '@/hooks/useCurrentTime';

import { formatContentAge, getAuthorName } from '../byline';
import { useDeleteAction } from '../hooks/useDeleteAction';
import { removeComment, type Comment } from '../queries';

type CommentRowProps = { comment: Comment; isByPostAuthor: boolean; onEdit: () => void };

export function CommentRow({ comment, isByPostAuthor, onEdit }: CommentRowProps): ReactElement {
  const { t } = useTranslation();
  const currentTime = useCurrentTime();
  const deleteAction = useDeleteAction(t('feed.deleteComment'), () => removeComment(comment.id));
  return (
    <View style={styles.row}>
      <Avatar size={32} coat={isByPostAuthor ? 'tan' : 'gray'} />
      <View style={styles.texts}>
        <View style={styles.byline}>
          <Text variant="label">{getAuthorName(comment)}</Text>
          {isByPostAuthor && <Badge label={t('feed.postAuthor')} tone="primary" />}
          <Text variant="caption" color="textSecondary">
            {formatContentAge(comment, currentTime)}
          </Text>
        </View>
        <Text variant="bodySmall" selectable>
          {comment.text}
        </Text>
      </View>
      <View style={styles.menu}>
        <ContentMenu
          contentType="comment"
          content={comment}
          authorActions={[
            { label: t('common.edit'), icon: 'create-outline', onPress: onEdit },
            deleteAction,
          ]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md, paddingTop: spacing.sm },
  texts: { flex: 1, gap: 2 },
  byline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  menu: { marginTop: -spacing.md, marginHorizontal: -spacing.md },
});
