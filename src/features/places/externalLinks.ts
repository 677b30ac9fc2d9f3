import { Linking, Platform } from 'react-native';

import { showToast } from '@/components/modal';
import { i18n } from '@/locales/i18n';

import type { PlaceSummary } from './types';

type Destination = Pick<
  PlaceSummary,
  'name' | 'lat' | 'lon' | 'locationPrecision' | 'address' | 'regionLabel'
>;

/** A map app cannot geocode the floor or unit, as in "사당로 304(1층 사당동)". */
function getBuildingAddress({ address, regionLabel }: Destination): string {
  return address.replace(/\s*[(,].*/, '') || regionLabel;
}

/** Apple Maps on iOS. On Android, a `geo:` URI lets the user choose among their map apps. */
function getDirectionsUrl(place: Destination): string {
  const isExact = place.locationPrecision === 'exact';
  const destination = isExact
    ? `${place.lat},${place.lon}`
    : encodeURIComponent(getBuildingAddress(place));
  if (Platform.OS === 'ios') return `maps://?daddr=${destination}`;
  // Parentheses delimit the label of a geo: URI.
  const label = encodeURIComponent(place.name.replace(/[()]/g, ' '));
  return `geo:0,0?q=${destination}${isExact ? `(${label})` : ''}`;
}

function openExternalUrl(url: string): void {
  Linking.openURL(url).catch(() => showToast(i18n.t('places.actions.noApp'), { isError: true }));
}

export function openDirections(place: Destination): void {
  openExternalUrl(getDirectionsUrl(place));
}

export function dialPhoneNumber(phoneNumber: string): void {
  openExternalUrl(`tel:${phoneNumber.replace(/[^\d+]/g, '')}`);
}
