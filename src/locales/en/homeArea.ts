import type { homeArea as source } from '../ko/homeArea';
import type { Translation } from '../translation';

export const homeArea: Translation<typeof source> = {
  title: 'My neighbourhood',
  heading: 'Where do you walk?',
  description: 'Get local posts, and alerts for lost dogs within 3 km.',
  privacy: "We keep only the neighbourhood's name and a point rounded to about 500 m.",
  searchLabel: 'Find a neighbourhood',
  searchPlaceholder: 'e.g. Seongsu, 성수동',
  noResults: 'No neighbourhood found',
  searchTip: 'Try the name of a dong, eup or myeon.',
  useLocation: 'Use current location',
  locationDenied: 'Location is off. You can search by name instead.',
  locationUnavailable: "Couldn't find your location. Search by name instead",
  notSet: 'Not set',
  clear: 'Clear',
  apiErrors: { outside_korea: 'Only locations in Korea are supported' },
};
