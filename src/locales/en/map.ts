import type { map as source } from '../ko/map';
import type { Translation } from '../translation';

export const map: Translation<typeof source> = {
  myLocation: 'My location',
  locationUnavailable: "Couldn't find your location",
  locationDenied: 'Allow location to see places near you.',
  loadFailed: "Couldn't load places in this area",
  noPlaces: 'No places in this area yet',
  noMatches: 'Nothing here matches your filters',
  zoomOut: 'Zoom out',
  clearFilters: 'Clear filters',
  list: 'List',
  listButton: 'List {{total}}',
  listTitle: 'In this area',
  backToMap: 'Back to the map',
  sortNearby: 'Nearby',
  sortCenter: 'Map centre',
  cluster: '{{count}} places',
  sameSpot: '{{count}} places at this spot',
  viewDetail: 'Details',
  filters: {
    openNow: 'Open now',
    size: 'Size',
    sizeTitle: 'What size is your dog?',
    anySize: 'Any size',
    indoor: 'Indoor',
    sizeOptions: {
      small: 'Small · under 10 kg',
      medium: 'Medium · under 25 kg',
      large: 'Large · 25 kg and over',
    },
  },
  picker: {
    hint: 'Move the map to position the pin',
    confirm: 'Use this location',
    choose: 'Choose on the map',
    change: 'Change location',
  },
};
