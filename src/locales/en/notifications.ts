import type { notifications as source } from '../ko/notifications';
import type { Translation } from '../translation';

export const notifications: Translation<typeof source> = {
  title: 'Notifications',
  bellWithUnread: 'Notifications, {{count}} unread',
  unread: 'New',
  emptyTitle: 'No notifications yet',
  emptyDescription: 'Lost dogs nearby and comments on your posts will show up here.',
  errorTitle: "Couldn't load your notifications",
  permission: {
    alerts: {
      undetermined: 'Get an alert when a dog goes missing nearby.',
      denied: "Notifications are off, so you'll miss lost-dog alerts.",
    },
    sightings: {
      undetermined: 'Get an alert as soon as there is a sighting.',
      denied: "Notifications are off, so you'll miss new sightings.",
    },
    allow: 'Turn on',
  },
  missingHomeArea: {
    message: 'Set your neighbourhood to get alerts for dogs lost within 3 km.',
    action: 'Set it now',
  },
  settings: {
    title: 'Notification settings',
    footnote: "Anything you turn off stays in your inbox and won't ring your phone.",
    errorTitle: "Couldn't load your settings",
  },
  groups: {
    lost_dog_alerts: {
      title: 'Lost dogs nearby',
      description: 'Within 3 km of your neighbourhood, up to 10 a day',
    },
    lost_report_updates: {
      title: 'My lost-dog reports',
      description: 'Sightings, and a reminder before a report closes',
    },
    comments: { title: 'Comments', description: "Comments on your posts, and owners' replies" },
    shop: { title: 'My shop', description: 'New reviews and the weekly report' },
    moderation: { title: 'Decisions', description: 'Results of your reports and owner claims' },
  },
  remindersChannel: 'Medication reminders',
};
