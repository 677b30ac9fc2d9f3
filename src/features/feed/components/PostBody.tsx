import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Divider, ListRow, SectionHeading, Text } from '@/components/common';
import { spacing } from '@/constants';
import { PhotoStrip } from '@/features/media/components/PhotoStrip';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { joinMetadata } from '@/utils/joinMetadata';

import { formatContentAge, getAuthorName } from '../byline';
import type { Post } from '../queries';
import { PostLabels } from './PostLabels';

export function PostBody({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const currentTime = useCurrentTime();
  return (
    <View style={styles.body}>
      <ListRow
        leading={<Avatar />}
        title={getAuthorName(post)}
        description={joinMetadata(post.area, formatContentAge(post, currentTime))}
      />
      <PostLabels post={post} />
      <Text selectable>{post.text}</Text>
      <PhotoStrip urls={post.photoUrls} thumbnailSize={160} />
      <Divider />
      <SectionHeading title={t('feed.commentCount', { count: post.commentCount })} />
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md },
});
