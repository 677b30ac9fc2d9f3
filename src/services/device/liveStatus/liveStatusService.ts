import type { ImageSource } from 'expo-image';

import type { Schemas } from '../../api/client';
import type { LiveContent, Snapshot, WidgetImage } from './snapshot';

export type ActivityToken = Omit<Schemas['LiveActivity'], 'appearance'>;

export type BackgroundTasks = {
  /** Draws from stored data. */
  redraw(): Promise<void>;
  /** Fetches, then draws. */
  refresh(): Promise<void>;
};

/** The home-screen widgets, and the Live Activity (iOS) or ongoing notification (Android). */
export type LiveStatusService = {
  /** Whether the status is a notification, which needs permission and has no push token. */
  isNotification: boolean;
  /** Call this while the bundle loads: the system may start the app only to run a task. */
  registerBackgroundTasks(tasks: BackgroundTasks): void;
  /** Makes a small square copy that the widgets can read. */
  prepareImage(source: ImageSource | number): Promise<WidgetImage>;
  /** Deletes every prepared image but `keptImage`. */
  pruneImages(keptImage: WidgetImage | null): void;
  /** `snapshots` are in order of time, and the first is the current one. */
  publishTimeline(snapshots: Snapshot[]): Promise<void>;
  /** Shows or updates the status. Rejects if the system's settings forbid it. */
  showStatus(content: LiveContent): Promise<void>;
  hideStatus(): Promise<void>;
  /** Null until iOS has issued the running activity's token. */
  getActivityToken(): Promise<ActivityToken | null>;
  /** Returns the function that unsubscribes. */
  subscribeToActivityToken(listener: () => void): () => void;
};
