import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, Text } from '@/components/common';
import { spacing } from '@/constants';
import { Photo } from '@/features/media/components/Photo';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { joinMetadata } from '@/utils/joinMetadata';

import { formatContentAge, getAreaName, getAuthorName } from '../byline';
import { splitPostText } from '../postText';
import type { Post } from '../queries';
import { PostLabels } from './PostLabels';

export function PostCard({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentTime = useCurrentTime();
  const { title, body } = splitPostText(post.text);
  const [firstPhotoUrl] = post.photoUrls;
  return (
    <Card onPress={() => navigation.navigate('Post', { postId: post.id })}>
      <PostLabels post={post} />
      <View style={styles.body}>
        <View style={styles.texts}>
          <Text weight="bold" numberOfLines={2}>
            {title}
          </Text>
          {body !== '' && (
            <Text variant="bodySmall" color="textSecondary" numberOfLines={1}>
              {body.replace(/\n+/g, ' ')}
            </Text>
          )}
        </View>
        {firstPhotoUrl ? <Photo url={firstPhotoUrl} style={styles.photo} /> : null}
      </View>
      <View style={styles.footer}>
        <Text variant="caption" color="textSecondary" style={styles.texts}>
          {joinMetadata(
            getAuthorName(post),
            getAreaName(post),
            formatContentAge(post, currentTime),
          )}
        </Text>
        <Icon name="chatbubble-outline" size={14} color="textSecondary" />
        <Text
          aria-label={t('feed.commentCount', { count: post.commentCount })}
          variant="caption"
          color="textSecondary"
        >
          {post.commentCount}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1 },
  photo: { width: 64, height: 64 },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
