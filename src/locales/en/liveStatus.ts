import type { liveStatus as source } from '../ko/liveStatus';
import type { Translation } from '../translation';

export const liveStatus: Translation<typeof source> = {
  start: 'Start live status',
  stop: 'Stop live status',
  started: "Today's log is on your lock screen",
  activityDenied: 'Turn on Live Activities in Settings',
  notificationDenied: 'Allow notifications to show the live status',
  channelName: 'Live status',
  title: "{{names}}'s day",
  age: 'As of {{time}}',
  dateTimePattern: 'MMM d, HH:mm',
  widgetTitles: {
    DailyLog: "Today's log",
    HourlyWeather: 'Hourly weather',
    WalkStatus: 'Walk status',
    Medication: "Today's medication",
  },
  signedOut: 'Open Sallang to sign in',
  noDog: 'Add your dog to see it here',
  noData: 'Open Sallang to refresh',
  noEntries: 'No entries yet',
  noDoses: 'No medication today',
  window: 'Best {{range}}',
  windowTomorrow: 'Tmrw {{range}}',
  hotAsphalt: 'Hot asphalt',
  moreDoses: '{{title}} · {{count}} more',
  doses: {
    given: 'Given',
    upcoming: 'Due {{time}}',
    overdue: 'Not given, due {{time}}',
    duplicate: 'Given {{count}} times: check',
  },
};
