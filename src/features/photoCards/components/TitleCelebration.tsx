import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import maxBy from 'lodash/maxBy';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';

import { Button, IconDisc, Text } from '@/components/common';
import { colors, spacing } from '@/constants';
import { DogAvatar } from '@/features/dogs/components/DogAvatar';
import type { Dog } from '@/features/dogs/queries';
import { joinMetadata } from '@/utils/joinMetadata';

import { formatVisitCount, titleAppearances, type Title } from '../titles';

const CONFETTI = [
  { transform: 'translate(24 40) rotate(30)', fill: colors.star },
  { transform: 'translate(52 88) rotate(-40)', fill: colors.primaryFill },
  { transform: 'translate(62 14) rotate(70)', fill: colors.dangerFill },
  { transform: 'translate(14 100) rotate(10)', fill: colors.dangerFill },
  { transform: 'translate(196 16) rotate(-25)', fill: colors.primaryFill },
  { transform: 'translate(238 44) rotate(50)', fill: colors.dangerFill },
  { transform: 'translate(208 70) rotate(-60)', fill: colors.star },
  { transform: 'translate(242 100) rotate(15)', fill: colors.primary },
];

export type EarnedTitle = { dog: Dog; title: Title; visitCount: number };

type TitleCelebrationProps = {
  /** Not empty. The dog with the most visits is featured. */
  earnedTitles: EarnedTitle[];
  onOpenCard: (dog: Dog) => void;
};

export function TitleCelebration({
  earnedTitles,
  onOpenCard,
}: TitleCelebrationProps): ReactElement {
  const { t } = useTranslation();
  const featured = maxBy(earnedTitles, 'visitCount')!;
  useEffect(() => void notificationAsync(NotificationFeedbackType.Success), []);

  return (
    <>
      <Animated.View entering={ZoomIn} style={styles.illustration}>
        <Svg width={260} height={120} aria-hidden style={StyleSheet.absoluteFill}>
          {CONFETTI.map((piece) => (
            <Rect key={piece.transform} width={7} height={14} rx={3.5} {...piece} />
          ))}
        </Svg>
        <View>
          <DogAvatar dog={featured.dog} size={104} />
          <View style={styles.medal}>
            <IconDisc {...titleAppearances[featured.title]} size={40} />
          </View>
        </View>
      </Animated.View>
      <View accessible aria-live="polite">
        <Text variant="title" align="center">
          {t(`photoCards.titles.${featured.title}`)}
        </Text>
        <Text color="textSecondary" align="center">
          {joinMetadata(featured.dog.name, formatVisitCount(featured.visitCount))}
        </Text>
      </View>
      {earnedTitles.map(({ dog }) => (
        <Button
          key={dog.id}
          label={t('photoCards.celebration.openCard', { name: dog.name })}
          icon="images-outline"
          variant={dog === featured.dog ? 'primary' : 'secondary'}
          onPress={() => onOpenCard(dog)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  illustration: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 260,
    height: 120,
  },
  medal: { position: 'absolute', right: -spacing.sm, bottom: -spacing.xs },
});
