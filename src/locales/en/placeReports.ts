import type { placeReports as source } from '../ko/placeReports';
import type { Translation } from '../translation';

export const placeReports: Translation<typeof source> = {
  register: {
    title: 'Register place',
    fromSearch: 'Register place',
    introduction:
      'A name is enough. It becomes a confirmed place once other guardians vouch for it.',
    saved: 'Registered. Thank you!',
    similarTitle: 'A place with a similar name is nearby',
    similarDescription: 'If yours is a different place, carry on',
  },
  pending: {
    title: 'Waiting for confirmations',
    confirm: 'Confirm this place',
    descriptions: {
      creator: 'Your report becomes active once {{total}} other guardians confirm it.',
      confirmed: 'Thanks for confirming. It becomes active with {{total}} confirmations.',
      unconfirmed:
        'Do you know that it admits dogs? It becomes active with {{total}} confirmations.',
    },
  },
  confirmation: {
    title: 'Is this still right?',
    lastConfirmed: 'Last confirmed {{date}}',
    neverConfirmed: 'No guardian has confirmed it yet',
    stillCorrect: 'Still correct',
    done: 'Confirmed today',
    thanks: 'Thanks for confirming',
  },
  errorReport: {
    title: 'Report an error',
    menuTitle: 'What is wrong?',
    send: 'Send report',
    sent: 'Thanks for letting us know',
    note: 'Note',
    notePlaceholder: 'Tell us how you know, so we can check it sooner',
    process: 'A moderator checks it before anything changes. Your name is not shown.',
    descriptions: {
      value: 'Correct it below to send your report',
      closed: 'It has shut for good, or another business has replaced it',
      no_dogs: 'It is in business, but dogs are turned away',
    },
  },
  fields: {
    closed: 'It has closed down',
    no_dogs: 'It no longer admits dogs',
    pet_policy: 'The dog policy is wrong',
    hours: 'The hours are wrong',
    location: 'The pin is in the wrong spot',
    address: 'The address is wrong',
    name: 'The name is wrong',
    category: 'The category is wrong',
    phone: 'The phone number is wrong',
    parking: 'The parking details are wrong',
  },
  apiErrors: {
    place_already_confirmed:
      'Your first attempt was saved and has been confirmed. To change it, report an error on its page.',
  },
};
