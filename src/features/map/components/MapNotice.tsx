import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner, OfflineBanner } from '@/components/common';
import { shadows, spacing } from '@/constants';
import { useIsOnline } from '@/hooks/useIsOnline';

type MapNoticeProps = {
  isError: boolean;
  isEmpty: boolean;
  isFiltered: boolean;
  onRetry: () => void;
  onClearFilters: () => void;
  onZoomOut: () => void;
};

/** The map's offline, error or empty state, whichever applies first. */
export function MapNotice({
  isError,
  isEmpty,
  isFiltered,
  onRetry,
  onClearFilters,
  onZoomOut,
}: MapNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline) return <OfflineBanner style={styles.notice} />;
  if (isError)
    return (
      <Banner
        tone="danger"
        message={t('map.loadFailed')}
        action={{ label: t('common.retry'), onPress: onRetry }}
        style={styles.notice}
      />
    );
  if (!isEmpty) return null;
  return isFiltered ? (
    <Banner
      message={t('map.noMatches')}
      action={{ label: t('map.clearFilters'), onPress: onClearFilters }}
      style={styles.notice}
    />
  ) : (
    <Banner
      message={t('map.noPlaces')}
      action={{ label: t('map.zoomOut'), onPress: onZoomOut }}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.gutter, marginTop: spacing.xs, ...shadows.floating },
});
