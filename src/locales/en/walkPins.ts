import type { walkPins as source } from '../ko/walkPins';
import type { Translation } from '../translation';

export const walkPins: Translation<typeof source> = {
  title: 'My walk pin',
  marker: 'Walk pin, {{date}}',
  drop: 'Drop a walk pin',
  dropped: 'Walk pin dropped. Only you can see it.',
  privacy: 'Only you can see it, and it never appears in search',
  delete: 'Delete pin',
  deleteTitle: 'Delete this walk pin?',
  apiErrors: {
    too_many_walk_pins: 'You can keep 100 walk pins. Delete an old one first.',
  },
};
