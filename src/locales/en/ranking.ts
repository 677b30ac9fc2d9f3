import type { ranking as source } from '../ko/ranking';
import type { Translation } from '../translation';

export const ranking: Translation<typeof source> = {
  phases: { upcoming: 'The event starts in', running: 'The event ends in', ended: 'Final results' },
  periodPattern: 'MMM d, HH:mm',
  units: { days: 'days', hours: 'hours', minutes: 'min', seconds: 'sec' },
  remainingTime: '{{days}} d {{hours}} h {{minutes}} min left',
  boards: {
    footprints: {
      name: 'Footprints',
      points: '{{count, number}} footprints',
      points_one: '{{count}} footprint',
      unranked: 'Record a visit to get ranked',
      rules:
        'Each visit during the event earns a footprint, up to {{dailyLimit}} a day. Ties go to whoever got there first.',
    },
    invites: {
      name: 'Inviters',
      points: '{{count, number}} invites',
      points_one: '{{count}} invite',
      unranked: 'You are ranked once a friend signs up with your code',
      rules:
        'Each friend who signs up with your code during the event is one invite. Ties go to whoever got there first.',
    },
  },
  withoutScores: {
    none: {
      title: 'No event right now',
      description: 'The leaderboards will be here when the next one starts.',
    },
    upcoming: {
      title: 'The ranking opens soon',
      description: 'Once the event starts, your visits and invites count.',
    },
  },
  rank: 'Rank {{rank}}',
  ownName: '{{nickname}} (me)',
  hiddenUser: 'Hidden user',
  vacant: 'Open spot',
  empty: 'Nobody yet. Take first place!',
  finalEmpty: 'Nobody took part in this event',
  finalUnranked: 'You had no score in this event',
  findPlace: 'Open map',
  loadFailed: "Couldn't load the ranking",
};
