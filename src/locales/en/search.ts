import type { search as source } from '../ko/search';
import type { Translation } from '../translation';

export const search: Translation<typeof source> = {
  placeholder: 'Place, area, station',
  label: 'Search places',
  clear: 'Clear search',
  nearest: 'Find the nearest',
  recent: 'Recent searches',
  clearRecent: 'Clear all',
  removeRecent: 'Remove {{text}}',
  introTitle: 'Where are you two headed?',
  introDescription: 'Try “성수 café”, “Seoul park” or a station name.',
  empty: 'No places found. Register one?',
  failed: "Couldn't search",
  tooLong: 'Search for at most {{count}} characters',
};
