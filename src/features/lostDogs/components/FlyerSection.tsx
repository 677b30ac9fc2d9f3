import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button, StateMessage } from '@/components/common';
import { showToast } from '@/components/modal';
import { colors, radii, spacing } from '@/constants';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useDeviceServices } from '@/providers/DeviceServicesProvider';
import { apiBaseUrl } from '@/services/api/baseUrl';

import type { LostReport } from '../queries';

const A4_ASPECT_RATIO = 210 / 297;

function FlyerImage({ uri, label }: { uri: string; label: string }): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  if (status === 'failed') {
    return (
      <StateMessage
        isCompact
        kind="error"
        title={t('lostDogs.flyer.loadFailed')}
        action={{ label: t('common.retry'), onPress: () => setStatus('loading') }}
      />
    );
  }
  return (
    <View style={styles.page}>
      {status === 'loading' && <ActivityIndicator color={colors.primary} />}
      <Image
        accessible
        accessibilityLabel={label}
        source={{ uri }}
        // The flyer changes with the report, and is withdrawn when the report ends.
        cachePolicy="none"
        contentFit="contain"
        onLoad={() => setStatus('loaded')}
        onError={() => setStatus('failed')}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

export function FlyerSection({ report }: { report: LostReport }): ReactElement | null {
  const { t } = useTranslation();
  const { sharing } = useDeviceServices();
  const isOnline = useIsOnline();
  const { dog, contact, landmark, description } = report;
  const uri = `${apiBaseUrl}${report.flyerUrl}`;
  const heading = t('lostDogs.headings.open', { name: dog.name });

  function showShareError(): void {
    showToast(t(isOnline ? 'lostDogs.flyer.shareFailed' : 'common.offline'), { isError: true });
  }
  const flyerSharing = useMutation({
    mutationFn: () => sharing.shareFile({ uri, mimeType: 'image/jpeg', title: heading }),
    onError: showShareError,
  });

  if (!report.flyerUrl) return null;
  return (
    <>
      <FlyerImage
        key={JSON.stringify([dog, contact, landmark, description])}
        uri={uri}
        label={t('lostDogs.flyer.label', { name: dog.name })}
      />
      <View style={styles.buttons}>
        <Button
          label={t('lostDogs.flyer.share')}
          icon="share-outline"
          variant="secondary"
          size="medium"
          isBusy={flyerSharing.isPending}
          onPress={flyerSharing.mutate}
          style={styles.button}
        />
        <Button
          label={t('lostDogs.flyer.shareLink')}
          icon="link"
          variant="secondary"
          size="medium"
          onPress={() =>
            void sharing.shareText(`${heading}\n${report.pageUrl}`).catch(showShareError)
          }
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  page: {
    justifyContent: 'center',
    width: '100%',
    aspectRatio: A4_ASPECT_RATIO,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1, paddingHorizontal: spacing.sm },
});
