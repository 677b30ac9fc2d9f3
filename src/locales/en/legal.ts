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
      moderation: {
        heading: 'Reports and suspension',
        body: 'Moderators check reported content. They may hide content that breaks these terms and suspend its author.',
      },
      termination: {
        heading: 'Leaving',
        body: 'You can delete your account at any time in the My tab.',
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
        body: 'To run the service we store your nickname, language, notification token, dogs, saved places, and the text, photos and log entries you add. Your secret key and recovery code are kept only in a form that cannot be reversed. Your network address is used to limit excessive requests.',
      },
      location: {
        heading: 'Location',
        body: 'The location used to browse the map or search is never stored, and the places you view are not linked to you. The neighbourhood you choose (rounded to about 500 m), walk pins, visits, lost-dog reports and sightings are linked to your account. The area of your weather forecast is kept on your phone for the widgets. While the live status is on, its 5 km forecast cell is linked to your account for up to 8 hours after the last update.',
      },
      visibility: {
        heading: 'Who sees what',
        body: "Reviews, posts, comments and rankings show your nickname. One-liners never show their author. Only a dog's care team sees its log and log photos, and only you see your walk pins. An owner's proof is seen only by moderators and deleted after their decision.",
      },
      lostDogs: {
        heading: 'Lost-dog reports',
        body: "A flyer shows your dog's details, the contact you enter and the location rounded to about 100 m, to anyone with its link. Closing the report withdraws the contact and the flyer.",
      },
      photos: {
        heading: 'Photos',
        body: 'We remove metadata, including where a photo was taken, before storing it.',
      },
      thirdParties: {
        heading: 'Other services',
        body: 'Apple or Google draws the map and delivers notifications. Our server fetches weather from the Korea Meteorological Administration and Open-Meteo, without any account details.',
      },
      deletion: {
        heading: 'When you delete your account',
        body: 'We delete your profile, notification tokens, walk pins, visits, saved places, private photos, lost-dog reports, sightings, owner claims and dogs that only you care for. Reviews, posts, comments and entries for a shared dog remain as "deleted user". One-liners, medicine prices and places you registered remain, no longer linked to you.',
      },
    },
  },
};
