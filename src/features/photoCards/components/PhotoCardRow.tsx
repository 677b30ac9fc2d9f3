import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, Icon, Text } from '@/components/common';
import { spacing } from '@/constants';
import { DogAvatar } from '@/features/dogs/components/DogAvatar';
import { joinMetadata } from '@/utils/joinMetadata';

import { titleAppearances, type PhotoCard } from '../titles';
import { TitleProgress } from './TitleProgress';

export function PhotoCardRow({ card }: { card: PhotoCard }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dogId, placeId } = card;
  return (
    <Card onPress={() => navigation.navigate('PhotoCard', { dogId, placeId })}>
      <View style={styles.row}>
        <DogAvatar dog={{ id: dogId, photoUrl: card.dogPhotoUrl }} size={64} />
        <View style={styles.texts}>
          <Badge label={t(`photoCards.titles.${card.title}`)} {...titleAppearances[card.title]} />
          <Text variant="cardTitle" numberOfLines={2}>
            {card.placeName}
          </Text>
          <Text variant="caption" color="textSecondary">
            {joinMetadata(card.dogName, t('visits.count', { count: card.visitCount }))}
          </Text>
          {card.regionLabel ? (
            <Text variant="caption" color="textSecondary">
              {card.regionLabel}
            </Text>
          ) : null}
        </View>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </View>
      <TitleProgress card={card} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
