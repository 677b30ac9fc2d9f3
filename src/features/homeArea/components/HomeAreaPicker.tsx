import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';

import { Banner, Button, Card, ListRow, Text } from '@/components/common';
import { showErrorToast, showToast } from '@/components/modal';
import { spacing } from '@/constants';
import { cacheProfile } from '@/features/auth/queries';
import { useUserLocation } from '@/features/map/hooks/useUserLocation';
import { useNotificationPermission } from '@/features/notifications/hooks/useNotificationPermission';
import { useProfile } from '@/providers/ProfileProvider';
import { getResponseData, httpClient } from '@/services/api/client';
import { queryClient } from '@/services/api/queryClient';
import type { Coordinate } from '@/utils/mercator';

import { formatRegionName, formatRegionParents } from '../regionNames';
import { RegionSearch } from './RegionSearch';

/** Sets the user's home area by name or by the current location, or clears it. */
export function HomeAreaPicker({ onSaved }: { onSaved: () => void }): ReactElement {
  const { t } = useTranslation();
  const { homeArea, homeRegion } = useProfile();
  const { isDenied, requestCoordinate } = useUserLocation();
  const { requestPermission } = useNotificationPermission();

  const saveMutation = useMutation({
    mutationFn: (area: Coordinate | null) =>
      getResponseData(httpClient.PATCH('/me', { body: { homeArea: area } })),
    onSuccess(profile) {
      cacheProfile(profile);
      // The feed, nearby lost dogs and the forecast all depend on the home area.
      void queryClient.invalidateQueries({ queryKey: ['get'] });
    },
    onError: showErrorToast,
    // Requests run in the order of the taps.
    scope: { id: 'homeArea' },
  });

  function saveArea({ lat, lon }: Coordinate): void {
    // A callback passed to `mutate` runs only for the last call, so two taps complete once.
    saveMutation.mutate(
      { lat, lon },
      {
        onSuccess() {
          void requestPermission();
          onSaved();
        },
      },
    );
  }

  const locateMutation = useMutation({
    async mutationFn() {
      const coordinate = await requestCoordinate();
      if (!coordinate) return showToast(t('homeArea.locationUnavailable'), { isError: true });
      // Rejects a position outside Korea, which would give a home area with no neighbourhood.
      await httpClient.GET('/regions/reverse', { params: { query: coordinate } });
      saveArea(coordinate);
    },
    onError: showErrorToast,
  });

  return (
    <RegionSearch onSelect={saveArea}>
      {isDenied ? (
        <Banner
          icon="lock-closed"
          message={t('homeArea.locationDenied')}
          action={{ label: t('common.openSettings'), onPress: () => void Linking.openSettings() }}
        />
      ) : (
        <Button
          label={t('homeArea.useLocation')}
          icon="locate"
          variant="secondary"
          size="medium"
          isBusy={locateMutation.isPending || saveMutation.isPending}
          onPress={() => locateMutation.mutate()}
        />
      )}
      {homeArea && (
        <Card tone="cream" style={styles.currentArea}>
          <ListRow
            icon="home"
            title={homeRegion ? formatRegionName(homeRegion) : t('homeArea.title')}
            description={homeRegion ? formatRegionParents(homeRegion) : undefined}
            trailing={
              <Button
                label={t('homeArea.clear')}
                variant="text"
                size="small"
                onPress={() => saveMutation.mutate(null)}
              />
            }
          />
        </Card>
      )}
      <Text variant="caption" color="textSecondary">
        {t('homeArea.privacy')}
      </Text>
    </RegionSearch>
  );
}

const styles = StyleSheet.create({
  currentArea: { paddingVertical: spacing.sm, paddingRight: spacing.sm },
});
