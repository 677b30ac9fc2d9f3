import type { components as source } from '../ko/components';
import type { Translation } from '../translation';

export const components: Translation<typeof source> = {
  rating: '{{rating}} out of 5 stars',
  optional: 'Optional',
  offlineBanner: "You're offline. Updates are paused.",
  offlineFormBanner: 'No internet connection',
  offlineTitle: "You're offline",
  offlineDescription: "This will load as soon as you're connected.",
  errorTitle: "Couldn't load this",
  errorDescription: 'Please try again in a moment.',
  renderErrorTitle: "Couldn't show this screen",
  renderErrorDescription: 'Everything you saved is safe.',
  restart: 'Start over',
  discardTitle: 'Leave without saving?',
  discardMessage: 'What you entered will be lost.',
  discard: 'Discard',
  keepEditing: 'Keep editing',
};
