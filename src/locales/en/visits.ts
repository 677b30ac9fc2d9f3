import type { visits as source } from '../ko/visits';
import type { Translation } from '../translation';

export const visits: Translation<typeof source> = {
  action: 'Visit',
  title: 'Who came along?',
  description: 'A visit counts once a day for each dog.',
  first: 'First visit',
  count: '{{count}} visits',
  count_one: '{{count}} visit',
  today: 'recorded today',
  submit: 'Record a visit',
  recorded: 'Visit recorded for {{names}}',
  alreadyRecorded: "Today's visit was already recorded",
  noDogs: 'Add a dog to record visits',
  reviewMark: 'Visited',
};
