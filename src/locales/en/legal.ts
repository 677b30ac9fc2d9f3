import type { legal as source } from '../ko/legal';
import type { Translation } from '../translation';

export const legal: Translation<typeof source> = {
  terms: {
    title: 'Terms of use',
    summary:
      'Sallang is a free service for finding places that admit dogs, logging their day and sharing news with neighbours.',
    sections: {
      account: {
        heading: 'Your account',
        body: 'Your account is tied to a secret key on this phone. If you lose the phone or sign out, only your recovery code can restore it. Keep the code to yourself.',
      },
      places: {
        heading: 'Place information',
        body: 'It comes from public data of the Ministry of Food and Drug Safety and the Korea Culture Information Service Agency, and from owners and guardians. It can be out of date, and each place decides whom it admits.',
      },
      advice: {
        heading: 'Weather and medicines',
        body: 'Walk advice, dose reminders and medicine prices are for reference. They do not replace a vet or official weather warnings.',
      },
      content: {
        heading: 'What you post',
        body: 'Post only what you experienced, and photos you have the right to share. What you post is shown to other users in Sallang.',
      },
      prohibited: {
        heading: 'What is not allowed',
        body: "Animals and medicines cannot be traded. False reports, harassment, advertising, other people's personal details and reviews of your own shop are not allowed either.",
      },
      ranking: {
        heading: 'Ranking events',
        body: 'Visits and invitations count only during an event, and scores are fixed when it ends. A deleted account leaves the ranking, even after the end. Record only visits that happened, and refer only real people.',
      },
      moderation: {
        heading: 'Reports and suspension',
        body: 'Moderators check reported content. They may hide content that breaks these terms and suspend its author.',
      },
      termination: {
        heading: 'Leaving',
        body: 'You can delete your account at any time in the My tab, or on our account deletion web page with your recovery code.',
      },
    },
  },
  privacy: {
    title: 'Privacy policy',
    summary:
      "We don't ask for your name, phone number or email to sign up. There are no ads and no analytics.",
    sections: {
      stored: {
        heading: 'What we store',
        body: 'To run the service we store your nickname, language, notification token and settings, dogs and care teams, log entries and doses, saved places, visits, ranking points, who referred you, the users you block, and the text, photos, reports and owner claims you send. Your secret key and recovery code are kept only in a form that cannot be reversed. To limit excessive requests, your network address is counted in such a form too, for about two hours.',
      },
      location: {
        heading: 'Location',
        body: 'The location used to browse the map or search is never stored on our server, and the places you view are only counted, not linked to you. These locations are linked to your account: the neighbourhood you choose (rounded to about 500 m), walk pins, the places you visit, save, review, confirm or register, the neighbourhood of each post, and the points of lost-dog reports and sightings. Forecasts are stored by 5 km cell, without your account, and your forecast area is kept on your phone for the widgets. While the live status is on, its cell is linked to your account for up to 8 hours after the last update.',
      },
      visibility: {
        heading: 'Who sees what',
        body: "Reviews, posts, comments and rankings show your nickname, and a review says whether you recorded a visit. The friend whose referral code you enter sees your nickname. One-liners never show their author. Only a dog's care team sees its log, log photos, visits and sightings, and only you see your walk pins. Shop owners see visitor counts without names. Moderators see reports and reported content. An owner's proof is seen only by moderators and deleted after their decision.",
      },
      lostDogs: {
        heading: 'Lost-dog reports',
        body: "A flyer shows your dog's details, the contact you enter and the location rounded to about 100 m, to anyone with its link. Closing the report withdraws the contact and the flyer.",
      },
      photos: {
        heading: 'Photos',
        body: 'We remove metadata, including where a photo was taken, before storing it. A photo that you pick for a photo card is never uploaded.',
      },
      phone: {
        heading: 'On your phone',
        body: 'So that the app works offline, your phone keeps recent searches, the screens, photos and map areas you viewed, and unsent log entries. Signing out deletes them, except the map images and the unsent entries, which only your account can open. Deleting your account deletes those entries too.',
      },
      thirdParties: {
        heading: 'Other services',
        body: 'Apple or Google draws the map and delivers notifications. Our server fetches weather from the Korea Meteorological Administration and Open-Meteo, without any account details.',
      },
      deletion: {
        heading: 'When you delete your account',
        body: 'We keep your data until you delete it or your account. Deletion at once removes your profile, notification tokens, walk pins, visits, saved places, ranks, referrals, private photos, lost-dog reports, sightings, owner claims and dogs that only you care for. Reviews, posts, comments, their photos and entries for a shared dog remain as "deleted user". One-liners, medicine prices, places you registered, owner\'s replies, error reports, flags and moderators\' decisions remain, no longer linked to you.',
      },
    },
  },
  contact: {
    title: 'Contact',
    heading: 'How can we help?',
    description:
      "Write to us about a problem, a moderator's decision, or the data we hold about you.",
    operator: 'Operated by {{name}}',
    write: 'Write an email',
    subject: 'Sallang enquiry',
    noMailApp: 'No mail app found, so the address was copied',
    noAddress: "The operator hasn't published a contact address yet.",
    warning:
      'Include your nickname, but never your recovery code. We will not ask for it by email.',
    loadFailed: "Couldn't load the contact address",
  },
  attribution: {
    title: 'Data sources',
    summary:
      'Sallang is built on these sources. We merge and correct them, so details may differ from the originals.',
    sources: {
      mfds: { name: 'Official restaurant list', credit: 'Ministry of Food and Drug Safety' },
      kcisa: {
        name: 'Pet-friendly facilities',
        credit: 'Korea Culture Information Service Agency',
      },
      permits: { name: 'Restaurant locations', credit: 'Ministry of the Interior and Safety' },
      regions: {
        name: 'Neighbourhood boundaries',
        credit: 'Statistics Korea SGIS through vuski/admdongkor (CC BY 4.0), GIS Developer',
      },
      stations: { name: 'Railway stations', credit: 'Korea National Railway (KOGL Type 1)' },
      openStreetMap: {
        name: 'Offline map and stations',
        credit: '© OpenStreetMap contributors (ODbL)',
      },
      kma: {
        name: 'Observations and forecasts',
        credit: 'Korea Meteorological Administration (KOGL Type 1)',
      },
      openMeteo: {
        name: 'Other forecasts and air quality',
        credit: 'ECMWF, NOAA GFS, DWD ICON, JMA and CAMS through Open-Meteo.com (CC BY 4.0)',
      },
      font: { name: 'Typeface', credit: 'Noto Sans KR (SIL Open Font License 1.1)' },
    },
  },
};
