import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { spacing } from '@/constants';
import { MapPreview } from '@/features/map/components/MapPreview';
import type { MapMarker } from '@/services/device/map/mapView';
import { formatTime } from '@/utils/seoulTime';

import { fitCamera } from '../fitCamera';
import type { LostReport, Sighting } from '../queries';

const MAP_HEIGHT = 220;
// Room at each edge for a marker and its caption.
const MARKER_MARGIN = 40;
const CAPTIONED_SIGHTING_COUNT = 3;

type ReportMapProps = { report: LostReport; sightings?: readonly Sighting[] };

export function ReportMap({ report, sightings = [] }: ReportMapProps): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const lastSeenLabel = t('lostDogs.facts.where');
  const markers: MapMarker[] = [
    { ...report.lastSeen, id: report.id, image: 'lost_dog', accessibilityLabel: lastSeenLabel },
    ...sightings.map(({ id, lat, lon, seenAt }, index): MapMarker => ({
      id,
      lat,
      lon,
      image: 'sighting',
      accessibilityLabel: formatTime(seenAt),
      caption: index < CAPTIONED_SIGHTING_COUNT ? formatTime(seenAt) : undefined,
    })),
  ];
  const camera = fitCamera(markers, {
    width: width - 2 * (spacing.gutter + MARKER_MARGIN),
    height: MAP_HEIGHT - 2 * MARKER_MARGIN,
  });
  return (
    <MapPreview
      center={camera}
      zoom={camera.zoom}
      height={MAP_HEIGHT}
      markers={markers}
      accessibilityLabel={sightings.length > 0 ? t('lostDogs.sightings.map') : lastSeenLabel}
    />
  );
}
