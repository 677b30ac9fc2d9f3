import type { Schemas } from '../api/client';
import type { PermissionStatus } from './permissions';

export type NotificationChannel = Schemas['NotificationGroup'] | 'reminders';

export type Reminder = {
  id: string;
  title: string;
  body: string;
  /** The deep link that a tap opens, without its scheme. */
  path: string;
  scheduledAt: Date;
};

/** Each `subscribe` method returns the function that unsubscribes. */
export type NotificationService = {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Creates or renames the Android channels, and shows notifications while the app is open. */
  configure(channelNames: Record<NotificationChannel, string>): Promise<void>;
  getPushToken(): Promise<Schemas['PushTokenRequest']>;
  /** Reports each notification that arrives while the app is open. */
  subscribeToArrivals(listener: () => void): () => void;
  /** Reports the path of each tapped notification, including the one that launched the app. */
  subscribeToTaps(listener: (path: string) => void): () => void;
  /** Replaces all scheduled reminders. Only the earliest `MAX_REMINDER_COUNT` are kept. */
  replaceReminders(reminders: Reminder[]): Promise<void>;
  /** Removes the delivered notifications from the system's tray. */
  dismissAll(): Promise<void>;
};

// iOS keeps 64 pending notifications for an app.
export const MAX_REMINDER_COUNT = 60;
