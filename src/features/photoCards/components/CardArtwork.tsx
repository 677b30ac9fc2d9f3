import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View, type TextStyle } from 'react-native';

import { Icon, Mascot, Text } from '@/components/common';
import { colors, radii, type ColorName } from '@/constants';
import { countGraphemes } from '@/utils/graphemes';
import { joinMetadata } from '@/utils/joinMetadata';
import { formatInSeoul } from '@/utils/seoulTime';

import { CARD_ASPECT_RATIO } from '../captureCard';
import { formatVisitCount, titleAppearances, type PhotoCard, type Title } from '../titles';
import { CardBackground } from './CardBackground';

// Every length below is in units of a card that is this wide.
const DESIGN_WIDTH = 360;
const PHOTO_SIZE = 268;

type CardTheme = { color: string; patternColor: string; textColor: ColorName };

const THEMES: Record<Title, CardTheme> = {
  first_sniff: { color: '#BFE8D2', patternColor: '#DDF4E7', textColor: 'text' },
  regular: { color: colors.primaryFill, patternColor: '#ADC3FF', textColor: 'text' },
  local_legend: { color: '#232F6B', patternColor: '#35458F', textColor: 'onPrimary' },
};

/** Shrinks a long name so that it fits in three lines. */
function getNameFontSize(placeName: string): number {
  const length = countGraphemes(placeName);
  if (length <= 10) return 26;
  return length <= 24 ? 20 : 15;
}

type CardArtworkProps = {
  card: PhotoCard;
  width: number;
  /** Without a photo, the card shows the mascot. */
  photoUri?: string;
  onPhotoLoadEnd?: () => void;
};

/** The card as a picture: it scales with `width` and ignores the phone's text size. */
export function CardArtwork({
  card,
  width,
  photoUri,
  onPhotoLoadEnd,
}: CardArtworkProps): ReactElement {
  const { t } = useTranslation();
  const unit = width / DESIGN_WIDTH;
  const { color, patternColor, textColor } = THEMES[card.title];
  const captionFontSize = countGraphemes(card.dogName) <= 10 ? 15 : 12;
  const photoSize = PHOTO_SIZE * unit;
  const getTextProps = (fontSize: number): { allowFontScaling: boolean; style: TextStyle } => ({
    allowFontScaling: false,
    style: { fontSize: fontSize * unit, lineHeight: fontSize * 1.4 * unit, textAlign: 'center' },
  });

  return (
    <View style={[styles.card, { width, height: width / CARD_ASPECT_RATIO, gap: 26 * unit }]}>
      <CardBackground width={width} color={color} patternColor={patternColor} />
      <View style={[styles.frame, { padding: 14 * unit, borderRadius: 18 * unit }]}>
        <View
          style={[styles.photo, { width: photoSize, height: photoSize, borderRadius: 12 * unit }]}
        >
          <Mascot size={photoSize} />
          {/* Not expo-image, whose fade-in a capture would record. */}
          {photoUri ? (
            <Image
              key={photoUri}
              testID="card-photo"
              source={{ uri: photoUri }}
              fadeDuration={0}
              onLoadEnd={onPhotoLoadEnd}
              style={StyleSheet.absoluteFill}
            />
          ) : null}
        </View>
        <View style={{ width: photoSize, paddingTop: 14 * unit, paddingBottom: 4 * unit }}>
          <Text weight="bold" numberOfLines={3} {...getTextProps(getNameFontSize(card.placeName))}>
            {card.placeName}
          </Text>
          <Text
            weight="medium"
            color="textSecondary"
            numberOfLines={2}
            {...getTextProps(captionFontSize)}
          >
            {joinMetadata(card.dogName, formatVisitCount(card.visitCount))}
          </Text>
        </View>
      </View>
      <View
        style={[styles.title, { height: 56 * unit, paddingHorizontal: 24 * unit, gap: 8 * unit }]}
      >
        <Icon name={titleAppearances[card.title].icon} size={26 * unit} color="onCream" />
        <Text weight="bold" color="onCream" {...getTextProps(24)}>
          {t(`photoCards.titles.${card.title}`)}
        </Text>
      </View>
      <View>
        <Text weight="bold" color={textColor} {...getTextProps(18)}>
          {t('common.appName')}
        </Text>
        <Text weight="medium" color={textColor} {...getTextProps(13)}>
          {formatInSeoul(card.lastVisitedAt, 'yyyy.MM.dd')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', justifyContent: 'center' },
  frame: { backgroundColor: colors.page, transform: [{ rotate: '-3deg' }] },
  photo: { overflow: 'hidden', backgroundColor: colors.deepCream },
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.cream,
  },
});
