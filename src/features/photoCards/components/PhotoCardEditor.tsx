import { useMutation } from '@tanstack/react-query';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, Button, IconButton } from '@/components/common';
import { ScrollScreen } from '@/components/layout';
import { radii, spacing } from '@/constants';
import { usePhotoPicker } from '@/features/media/hooks/usePhotoPicker';
import { usePhotoSource } from '@/features/media/hooks/usePhotoSource';
import { useDeviceServices } from '@/providers/DeviceServicesProvider';
import { joinMetadata } from '@/utils/joinMetadata';

import { captureCard, getCaptureWidth } from '../captureCard';
import { formatVisitCount, type PhotoCard } from '../titles';
import { usePreviewWidth } from '../usePreviewWidth';
import { CardArtwork } from './CardArtwork';
import { TitleProgress } from './TitleProgress';

/** Previews a card, lets the user pick its photo, and shares it. The photo is never uploaded. */
export function PhotoCardEditor({ card }: { card: PhotoCard }): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useDeviceServices();
  const { pickPhotos, sourceSheet } = usePhotoPicker();
  const captureViewRef = useRef<View>(null);
  const [pickedUri, setPickedUri] = useState<string>();
  const [loadedUri, setLoadedUri] = useState<string>();
  const photoUri = usePhotoSource(pickedUri ?? card.dogPhotoUrl, 'full')?.uri;
  const previewWidth = usePreviewWidth();
  const description = joinMetadata(
    card.placeName,
    card.dogName,
    formatVisitCount(card.visitCount),
    t(`photoCards.titles.${card.title}`),
  );

  const shareMutation = useMutation({
    async mutationFn() {
      const uri = await captureCard(captureViewRef);
      await sharing.shareFile({ uri, mimeType: 'image/png', title: card.placeName });
    },
  });

  async function pickPhoto(): Promise<void> {
    const [uri] = await pickPhotos();
    if (uri) setPickedUri(uri);
  }

  return (
    <ScrollScreen
      title={t('photoCards.title')}
      headerRight={
        pickedUri && (
          <IconButton
            icon="refresh"
            label={t('photoCards.resetPhoto')}
            onPress={() => setPickedUri(undefined)}
          />
        )
      }
      footer={
        <>
          {shareMutation.isError && <Banner tone="danger" message={t('photoCards.shareFailed')} />}
          <View style={styles.actions}>
            <Button
              label={t('photoCards.photo')}
              icon="image-outline"
              variant="secondary"
              onPress={pickPhoto}
            />
            <Button
              label={t('photoCards.share')}
              icon="share-outline"
              isBusy={shareMutation.isPending || (photoUri !== undefined && loadedUri !== photoUri)}
              onPress={shareMutation.mutate}
              style={styles.shareButton}
            />
          </View>
        </>
      }
    >
      <View style={[styles.column, { width: previewWidth }]}>
        <View accessible role="img" aria-label={description} style={styles.preview}>
          <CardArtwork card={card} width={previewWidth} photoUri={photoUri} />
        </View>
        <TitleProgress card={card} />
      </View>
      <View aria-hidden style={[styles.offscreen, { left: -2 * getCaptureWidth() }]}>
        <View ref={captureViewRef} collapsable={false}>
          <CardArtwork
            card={card}
            width={getCaptureWidth()}
            photoUri={photoUri}
            onPhotoLoadEnd={() => setLoadedUri(photoUri)}
          />
        </View>
      </View>
      {sourceSheet}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  // The progress label needs more width than the smallest preview.
  column: { alignSelf: 'center', minWidth: 280, gap: spacing.lg },
  preview: { alignSelf: 'center', overflow: 'hidden', borderRadius: radii.card },
  offscreen: { position: 'absolute', bottom: 0 },
  actions: { flexDirection: 'row', gap: spacing.sm },
  shareButton: { flex: 1 },
});
