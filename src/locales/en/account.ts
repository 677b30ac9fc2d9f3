import type { account as source } from '../ko/account';
import type { Translation } from '../translation';

export const account: Translation<typeof source> = {
  sections: { activity: 'My activity', settings: 'Settings', about: 'About', account: 'Account' },
  language: 'Language',
  languages: { device: 'Auto', ko: '한국어', en: 'English' },
  recoveryCodeDescription: 'Needed when you change phones',
  version: 'Sallang {{version}}',
  places: {
    title: 'My places',
    empty: "You haven't registered a place",
    emptyDescription: 'Tap an empty spot on the map to add one.',
    loadFailed: "Couldn't load your places",
    openMap: 'Open map',
  },
  reviews: {
    title: 'My reviews',
    loadFailed: "Couldn't load your reviews",
    empty: "You haven't written a review",
    emptyDescription: 'Tell other guardians how your visit went.',
  },
  invitations: {
    title: 'Invitations sent',
    friends: 'Friends',
    careTeam: 'Care team',
    loadFailed: "Couldn't load your invitations",
    teamName: "{{name}}'s care team",
    statuses: { pending: 'Waiting', used: 'Accepted', expired: 'Expired' },
    empty: 'No care-team invitations',
    emptyDescription: "Invite your family from your dog's profile.",
  },
  deletion: {
    title: 'Delete account',
    heading: 'Before you go',
    description: 'Your account is deleted at once. Not even a recovery code can bring it back.',
    deleted: {
      title: 'What is deleted',
      dog: "{{name}}'s profile, log and medications",
      items: {
        profile: 'Your nickname, neighbourhood, notifications, referral code and current ranks',
        places: 'Your visits, walk pins and saved places',
        reports: 'Your log photos, lost-dog reports, sightings and owner claims',
      },
    },
    kept: {
      title: 'What stays',
      dog: {
        owner: '{{name}} passes to the longest-standing carer, with the log.',
        carer: "{{name}}'s log stays with the care team.",
      },
      items: {
        named:
          'Reviews, posts, comments and their photos stay as "deleted user". Delete them first if you want them gone.',
        unlinked:
          "One-liners, medicine prices, registered places, owner's replies and final ranks stay, no longer linked to you.",
      },
    },
    submit: 'Delete my account',
    confirmTitle: 'Delete your account?',
    done: 'Your account was deleted',
  },
};
