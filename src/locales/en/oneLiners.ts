import type { oneLiners as source } from '../ko/oneLiners';
import type { Translation } from '../translation';

export const oneLiners: Translation<typeof source> = {
  title: 'One-liners',
  write: 'Leave a one-liner',
  showMore: 'Show more one-liners',
  empty: 'No tips yet. Leave the first one, anonymously.',
  loadFailed: "Couldn't load the one-liners",
  anonymous: 'Anonymous',
  own: 'Yours',
  today: 'today',
  deleteTitle: 'Delete this one-liner?',
  label: 'Your tip',
  placeholder: 'For example: the terrace is quiet on weekday mornings',
  anonymityNotice: 'Nobody sees your nickname, not even the owner. You can delete it at any time.',
  post: 'Post anonymously',
  posted: 'One-liner posted',
};
