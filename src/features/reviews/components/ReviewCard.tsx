import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Badge, Banner, Card, RatingStars, Text } from '@/components/common';
import type { SheetAction } from '@/components/modal';
import { useConfirmedDeletion } from '@/components/modal/useConfirmedDeletion';
import { colors, radii, spacing } from '@/constants';
import { PhotoStrip } from '@/features/media/components/PhotoStrip';
import { ContentMenu } from '@/features/moderation/components/ContentMenu';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { joinMetadata } from '@/utils/joinMetadata';
import { formatRelativeTime } from '@/utils/seoulTime';

import { deleteReview, type Review } from '../queries';

type ReviewCardProps = {
  review: Review;
  /** Controls below the review, such as the owner's reply button. */
  footer?: ReactNode;
};

function useAuthorActions(review: Review): SheetAction[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmDeletion = useConfirmedDeletion();
  return [
    {
      label: t('common.edit'),
      icon: 'create-outline',
      onPress: () =>
        navigation.navigate('ReviewEditor', { placeId: review.placeId, reviewId: review.id }),
    },
    {
      label: t('common.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () =>
        confirmDeletion({
          title: t('reviews.deleteTitle'),
          message: t('reviews.deleteMessage'),
          deleteItem: () => deleteReview(review.id),
        }),
    },
  ];
}

export function ReviewCard({ review, footer }: ReviewCardProps): ReactElement {
  const { t } = useTranslation();
  const currentTime = useCurrentTime();
  const authorActions = useAuthorActions(review);
  return (
    <View testID="review" style={styles.review}>
      <View style={styles.header}>
        <Avatar size={36} coat={review.isAuthor ? 'tan' : 'gray'} />
        <View style={styles.author}>
          <View style={styles.nameRow}>
            <Text variant="button" color={review.authorId ? 'text' : 'textSecondary'}>
              {review.authorNickname ?? t('common.deletedUser')}
            </Text>
            <RatingStars rating={review.rating} />
            <Text variant="caption" color="textSecondary">
              {joinMetadata(
                formatRelativeTime(review.createdAt, currentTime),
                review.editedAt && t('reviews.edited'),
              )}
            </Text>
            {review.hasVisited && (
              <Badge label={t('visits.reviewMark')} tone="primary" icon="paw" />
            )}
          </View>
          <Text variant="caption" color="textSecondary">
            {joinMetadata(
              t(`reviews.dogSizes.${review.dogSize}`),
              t(`reviews.spaces.${review.space}`),
              t(review.leashRequired ? 'places.conditions.leashYes' : 'places.conditions.leashNo'),
            )}
          </Text>
        </View>
        <ContentMenu contentType="review" content={review} authorActions={authorActions} />
      </View>
      {review.isHidden && <Banner icon="eye-off" message={t('reviews.hidden')} />}
      <Text>{review.text}</Text>
      <PhotoStrip urls={review.photoUrls} />
      {review.ownerReply ? (
        <Card tone="cream" style={styles.reply}>
          <Text variant="label" color="onCream">
            {joinMetadata(
              t('reviews.ownerReply'),
              review.ownerRepliedAt && formatRelativeTime(review.ownerRepliedAt, currentTime),
            )}
          </Text>
          <Text variant="bodySmall">{review.ownerReply}</Text>
        </Card>
      ) : null}
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  review: {
    gap: spacing.sm,
    paddingBottom: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.cardBorder,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    marginRight: -spacing.sm,
  },
  author: { flex: 1 },
  nameRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  reply: { gap: 2, padding: spacing.md, borderRadius: radii.input },
});
