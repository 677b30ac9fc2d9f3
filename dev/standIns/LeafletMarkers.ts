import * as Leaflet from 'leaflet';
import { useEffect, useEffectEvent } from 'react';

import { colors, fontFamilies, markerSizes } from '@/constants';
import {
  captionSize,
  clusterHalo,
  getMarkerEmphasis,
  type ClusterMarker,
  type ImageMarker,
  type MapMarker,
} from '@/services/device/map/mapView';
import { markerImages } from '@/services/device/map/markerImages';
import type { Coordinate } from '@/utils/mercator';

function createClusterElement({ countText, accessibilityLabel }: ClusterMarker): HTMLElement {
  const element = document.createElement('div');
  element.textContent = countText;
  element.role = 'button';
  element.ariaLabel = accessibilityLabel;
  element.style.cssText = `position: absolute; translate: -50% -50%; box-sizing: border-box;
    width: ${markerSizes.cluster}px; height: ${markerSizes.cluster}px; display: grid; place-items: center;
    border: ${clusterHalo.width}px solid ${clusterHalo.color}; border-radius: 50%;
    background: ${colors.primary} padding-box; color: ${colors.page}; font: 12px ${fontFamilies.bold}`;
  return element;
}

function createImageElement(marker: ImageMarker): HTMLElement {
  const { accessibilityLabel, caption } = marker;
  const { source, size } = markerImages[marker.image];
  const element = document.createElement('div');
  const image = Leaflet.DomUtil.create('img', '', element);
  // In a browser bundle an image module is an object, and its 3x file sits beside the 1x file.
  image.src = (source as unknown as { uri: string }).uri.replace('.png', '@3x.png');
  image.alt = accessibilityLabel;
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

type LeafletMarkerProps = {
  map: Leaflet.Map;
  marker: MapMarker;
  onPress?: (markerId: string) => void;
};

export function LeafletMarker({ map, marker, onPress }: LeafletMarkerProps): null {
  const emitPress = useEffectEvent(() => onPress?.(marker.id));
  const isCluster = 'countText' in marker;
  const addLayer = useEffectEvent(() => {
    const html = isCluster ? createClusterElement(marker) : createImageElement(marker);
    const { zIndex, opacity } = getMarkerEmphasis(isCluster ? {} : marker);
    return Leaflet.marker([marker.lat, marker.lon], {
      icon: Leaflet.divIcon({ html, className: '', iconSize: [0, 0] }),
      zIndexOffset: zIndex * 1000,
      opacity,
      keyboard: false,
      // As on iOS, a tap on a marker also reaches the map.
      bubblingMouseEvents: true,
    }).addTo(map);
  });
  const appearance = isCluster
    ? marker.countText
    : `${marker.image}:${marker.caption}:${marker.isDimmed}`;
  useEffect(() => {
    const layer = addLayer().on('click', () => emitPress());
    return () => void layer.remove();
  }, [map, marker.lat, marker.lon, marker.accessibilityLabel, appearance]);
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
