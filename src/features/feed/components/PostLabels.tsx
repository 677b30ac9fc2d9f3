import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Text } from '@/components/common';
import { spacing } from '@/constants';
import { formatKrw } from '@/utils/money';

import { categoryTones } from '../categories';
import type { Post } from '../queries';

/** A post's category and, for a trade, its sold state and price. */
export function PostLabels({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Badge label={t(`feed.categories.${post.category}`)} tone={categoryTones[post.category]} />
      {post.isSold && <Badge label={t('feed.sold')} icon="checkmark-circle" />}
      {post.priceKrw !== null && (
        <Text
          variant="cardTitle"
          color={post.isSold ? 'textSecondary' : 'text'}
          style={[styles.price, post.isSold && styles.soldPrice]}
        >
          {post.priceKrw === 0 ? t('feed.giveaway') : formatKrw(post.priceKrw)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  price: { marginLeft: 'auto' },
  soldPrice: { textDecorationLine: 'line-through' },
});
