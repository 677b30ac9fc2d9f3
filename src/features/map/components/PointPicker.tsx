import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner, Button, IconButton, Text } from '@/components/common';
import { Header } from '@/components/layout';
import { colors, spacing } from '@/constants';
import { useDeviceServices } from '@/providers/DeviceServicesProvider';
import { defaultCamera, type MapViewHandle } from '@/services/device/map/mapView';
import { markerImages } from '@/services/device/map/markerImages';
import type { Camera, Coordinate } from '@/utils/mercator';

import { useUserLocation } from '../hooks/useUserLocation';

const PICKER_ZOOM = 16;

type PointPickerProps = {
  title: string;
  /** Defaults to the device's last position, then to Seoul. */
  initialCoordinate?: Coordinate | null;
  onConfirm: (coordinate: Coordinate) => void;
  onCancel: () => void;
};

/** A full-screen map that moves under a fixed pin. It is open while it is mounted. */
export function PointPicker({
  title,
  initialCoordinate,
  onConfirm,
  onCancel,
}: PointPickerProps): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useDeviceServices();
  const insets = useSafeAreaInsets();
  const userLocation = useUserLocation();
  const mapRef = useRef<MapViewHandle>(null);
  const [hasLocationFailed, setHasLocationFailed] = useState(false);
  const [camera, setCamera] = useState<Camera>(() => ({
    ...(initialCoordinate ?? userLocation.coordinate ?? defaultCamera),
    zoom: PICKER_ZOOM,
  }));

  function moveTo(coordinate: Coordinate): void {
    const nextCamera = { ...coordinate, zoom: camera.zoom };
    setCamera(nextCamera);
    mapRef.current?.moveCamera(nextCamera);
  }

  async function moveToUser(): Promise<void> {
    const coordinate = await userLocation.requestCoordinate();
    setHasLocationFailed(!coordinate);
    if (coordinate) moveTo(coordinate);
  }

  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={onCancel}>
      <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <Header
          title={title}
          hasBackButton={false}
          headerRight={<IconButton icon="close" label={t('common.close')} onPress={onCancel} />}
        />
        <View style={styles.map}>
          <MapView
            ref={mapRef}
            initialCamera={camera}
            userLocation={userLocation.coordinate}
            onCameraChange={setCamera}
            onPress={moveTo}
          />
          <View pointerEvents="none" style={styles.pinLayer}>
            <Image source={markerImages.point.source} style={styles.pin} />
          </View>
          {!userLocation.isDenied && (
            <IconButton
              isFloating
              icon="locate"
              color="primary"
              label={t('map.myLocation')}
              onPress={() => void moveToUser()}
              style={styles.locateButton}
            />
          )}
        </View>
        <View style={styles.footer}>
          {hasLocationFailed && <Banner message={t('map.locationUnavailable')} />}
          <Text variant="bodySmall" color="textSecondary" align="center">
            {t('map.picker.hint')}
          </Text>
          <Button
            label={t('map.picker.confirm')}
            onPress={() => onConfirm({ lat: camera.lat, lon: camera.lon })}
          />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  map: { flex: 1 },
  pinLayer: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  pin: { width: markerImages.point.size, height: markerImages.point.size },
  locateButton: { position: 'absolute', right: spacing.gutter, bottom: spacing.xl },
  footer: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});
