import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Divider, ListRow, SectionHeading, Text } from '@/components/common';
import { spacing } from '@/constants';
import { PhotoStrip } from '@/features/media/components/PhotoStrip';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { joinMetadata } from '@/utils/joinMetadata';

import { formatContentAge, getAreaName, getAuthorName } from '../byline';
import { splitPostText } from '../postText';
import type { Post } from '../queries';
import { PostLabels } from './PostLabels';

// A longer first line is a paragraph, which would be hard to read in bold.
const MAX_TITLE_LENGTH = 80;

export function PostBody({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const currentTime = useCurrentTime();
  const { title, body } = splitPostText(post.text);
  return (
    <View style={styles.body}>
      <ListRow
        leading={<Avatar />}
        title={getAuthorName(post)}
        description={joinMetadata(getAreaName(post), formatContentAge(post, currentTime))}
      />
      <PostLabels post={post} />
      <View style={styles.texts}>
        <Text variant={title.length > MAX_TITLE_LENGTH ? 'body' : 'cardTitle'} selectable>
          {title}
        </Text>
        {body !== '' && <Text selectable>{body}</Text>}
      </View>
      <PhotoStrip urls={post.photoUrls} thumbnailSize={160} />
      <Divider />
      <SectionHeading title={t('feed.commentCount', { count: post.commentCount })} />
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md },
  texts: { gap: spacing.xs },
});
