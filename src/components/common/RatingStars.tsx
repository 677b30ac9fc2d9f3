import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';

const starValues = [1, 2, 3, 4, 5];

type RatingStarsProps = {
  rating: number;
  size?: number;
  /** Makes each star a button. */
  onChange?: (rating: number) => void;
};

export function RatingStars({ rating, size, onChange }: RatingStarsProps): ReactElement {
  const { t } = useTranslation();
  const getStarIcon = (value: number) => (value <= Math.round(rating) ? 'star' : 'star-outline');

  if (onChange) {
    return (
      <View style={styles.row}>
        {starValues.map((value) => (
          <IconButton
            key={value}
            icon={getStarIcon(value)}
            label={t('components.rating', { rating: value })}
            color={value <= rating ? 'star' : 'placeholder'}
            size={size ?? 32}
            isSelected={value === rating}
            onPress={() => onChange(value)}
          />
        ))}
      </View>
    );
  }
  return (
    <View accessible role="img" aria-label={t('components.rating', { rating })} style={styles.row}>
      {starValues.map((value) => (
        <Icon key={value} name={getStarIcon(value)} size={size ?? 14} color="star" />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
});
