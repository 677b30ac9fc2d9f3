import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Touchable } from '@/components/common';
import { spacing } from '@/constants';

import { Photo } from './Photo';
import { PhotoPager } from './PhotoPager';

type PhotoStripProps = { urls: readonly string[]; thumbnailSize?: number };

/** A row of thumbnails, each of which opens the viewer. */
export function PhotoStrip({ urls, thumbnailSize = 88 }: PhotoStripProps): ReactElement | null {
  const { t } = useTranslation();
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  if (urls.length === 0) return null;
  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroll}
        contentContainerStyle={styles.row}
      >
        {urls.map((url, index) => (
          <Touchable
            key={url}
            aria-label={t('media.viewPhoto', { number: index + 1 })}
            onPress={() => setViewedIndex(index)}
          >
            <Photo url={url} style={{ width: thumbnailSize, height: thumbnailSize }} />
          </Touchable>
        ))}
      </ScrollView>
      {viewedIndex !== null && (
        <PhotoPager urls={urls} initialIndex={viewedIndex} onClose={() => setViewedIndex(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Extends over the screen's gutters, so that thumbnails scroll to the screen's edge.
  scroll: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  row: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
