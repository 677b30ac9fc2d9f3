import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button, StateMessage } from '@/components/common';
import { colors, radii, spacing } from '@/constants';

import { useReportSharing } from '../hooks/useReportSharing';
import { getFlyerUri, type LostReport } from '../queries';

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
  const { shareFlyer, shareLink, isSharingFlyer } = useReportSharing(report);
  const { dog, contact, landmark, description } = report;
  if (!report.flyerUrl) return null;
  const buttonProps = { variant: 'secondary', size: 'medium', style: styles.button } as const;
  return (
    <>
      <FlyerImage
        key={JSON.stringify([dog, contact, landmark, description])}
        uri={getFlyerUri(report)}
        label={t('lostDogs.flyer.label', { name: dog.name })}
      />
      <View style={styles.buttons}>
        {/* The care team has this button in the footer. */}
        {!report.isCareTeam && (
          <Button
            {...buttonProps}
            label={t('lostDogs.flyer.share')}
            icon="share-outline"
            isBusy={isSharingFlyer}
            onPress={shareFlyer}
          />
        )}
        <Button
          {...buttonProps}
          label={t('lostDogs.flyer.shareLink')}
          icon="link"
          onPress={shareLink}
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
