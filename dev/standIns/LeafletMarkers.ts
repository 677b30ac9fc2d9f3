import * as Leaflet from 'leaflet';
import { useEffect, useEffectEvent } from 'react';

import { colors, fontFamilies } from '@/constants';
import { captionSize, type MapMarker } from '@/services/device/map/mapView';
import { markerImages, type MarkerImageName } from '@/services/device/map/markerImages';
import type { Coordinate } from '@/utils/mercator';

function createMarkerElement(
  imageName: MarkerImageName,
  label: string,
  caption?: string,
): HTMLElement {
  const { source, size } = markerImages[imageName];
  const element = document.createElement('div');
  const image = Leaflet.DomUtil.create('img', '', element);
  // In a browser bundle an image module is an object, and its 3x file sits beside the 1x file.
  image.src = (source as unknown as { uri: string }).uri.replace('.png', '@3x.png');
  image.alt = label;
  image.role = 'button';
  image.style.cssText = `position: absolute; width: ${size}px; height: ${size}px; translate: -50% -50%`;
  if (caption) {
    const text = Leaflet.DomUtil.create('div', '', element);
    text.textContent = caption;
    text.ariaHidden = 'true';
    text.style.cssText = `position: absolute; top: ${size / 2}px; width: ${captionSize.width}px;
      translate: -50% 0; font: 12px/${captionSize.height}px ${fontFamilies.bold};
      color: ${colors.text}; text-shadow: 0 0 2px white, 0 0 2px white, 0 0 3px white;
      text-align: center; white-space: nowrap; overflow: hidden; text-overflow: ellipsis`;
  }
  return element;
}

type LeafletMarkerProps = MapMarker & { map: Leaflet.Map; onPress?: (markerId: string) => void };

export function LeafletMarker({
  map,
  id,
  lat,
  lon,
  image,
  accessibilityLabel,
  caption,
  isSelected,
  onPress,
}: LeafletMarkerProps): null {
  const emitPress = useEffectEvent(() => onPress?.(id));
  useEffect(() => {
    const html = createMarkerElement(image, accessibilityLabel, caption);
    const marker = Leaflet.marker([lat, lon], {
      icon: Leaflet.divIcon({ html, className: '', iconSize: [0, 0] }),
      zIndexOffset: isSelected ? 1000 : 0,
      keyboard: false,
      // As on iOS, a tap on a marker also reaches the map.
      bubblingMouseEvents: true,
    });
    marker.on('click', () => emitPress()).addTo(map);
    return () => void marker.remove();
  }, [map, lat, lon, image, accessibilityLabel, caption, isSelected]);
  return null;
}

export function LeafletUserLocation({ map, lat, lon }: Coordinate & { map: Leaflet.Map }): null {
  useEffect(() => {
    const style = { fillColor: colors.primary, interactive: false };
    const layer = Leaflet.layerGroup([
      Leaflet.circleMarker([lat, lon], { ...style, radius: 19, stroke: false, fillOpacity: 0.2 }),
      Leaflet.circleMarker([lat, lon], { ...style, radius: 8, color: 'white', fillOpacity: 1 }),
    ]).addTo(map);
    return () => void layer.remove();
  }, [map, lat, lon]);
  return null;
}
