import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, IconButton, Text, Touchable } from '@/components/common';
import { showToast } from '@/components/modal';
import { colors, radii, shadows, spacing } from '@/constants';
import type { Coordinate } from '@/utils/mercator';

import { useUserLocation } from '../hooks/useUserLocation';

type MapControlsProps = {
  placeCount: number | undefined;
  onOpenList: () => void;
  onLocate: (coordinate: Coordinate) => void;
  /** More floating buttons, stacked above the location button. */
  children?: ReactNode;
};

export function MapControls({
  placeCount,
  onOpenList,
  onLocate,
  children,
}: MapControlsProps): ReactElement {
  const { t } = useTranslation();
  const { isDenied, requestCoordinate } = useUserLocation();

  async function locateUser(): Promise<void> {
    const coordinate = await requestCoordinate();
    if (coordinate) onLocate(coordinate);
    else showToast(t('map.locationUnavailable'), { isError: true });
  }

  const listLabel =
    placeCount === undefined
      ? t('map.list')
      : t('map.listButton', { total: placeCount.toLocaleString('en-US') });
  return (
    <View style={styles.controls}>
      <Touchable aria-label={listLabel} onPress={() => onOpenList()} style={styles.listButton}>
        <Icon name="list" size={18} />
        <Text variant="button">{listLabel}</Text>
      </Touchable>
      <View style={styles.buttons}>
        {children}
        {!isDenied && (
          <IconButton
            isFloating
            icon="locate"
            color="primary"
            label={t('map.myLocation')}
            onPress={() => void locateUser()}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The bottom padding leaves the map provider's logo and legal link uncovered.
  controls: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xxl,
    pointerEvents: 'box-none',
  },
  listButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.page,
    ...shadows.floating,
  },
  buttons: { gap: spacing.sm, pointerEvents: 'box-none' },
});
