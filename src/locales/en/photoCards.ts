import type { photoCards as source } from '../ko/photoCards';
import type { Translation } from '../translation';

export const photoCards: Translation<typeof source> = {
  title: 'Photo card',
  listTitle: 'Photo cards',
  titles: { first_sniff: 'First Sniff', regular: 'Regular', local_legend: 'Local Legend' },
  firstVisit: '1 visit',
  visitNumber: '{{count}} visits',
  remainingVisits: '{{count}} more to {{title}}',
  highestTitle: 'Top title reached',
  photo: 'Photo',
  resetPhoto: 'Restore the original photo',
  share: 'Share',
  shareFailed: "Couldn't share the card. Please try again.",
  loadFailed: "Couldn't load this card",
  listLoadFailed: "Couldn't load photo cards",
  empty: 'No visits yet',
  emptyDescription: 'Record a visit at a place to get your first card.',
  celebration: {
    title: 'A new title!',
    openCard: "See {{name}}'s photo card",
  },
};
