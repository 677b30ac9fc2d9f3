import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';

const PERIODIC_TASK_NAME = 'refresh-widgets';
const PUSH_TASK_NAME = 'refresh-widgets-on-push';
const PERIODIC_INTERVAL_MINUTES = 30;

/** Runs `refresh` when the system grants background time, and when a silent push arrives. */
export function registerRefreshTasks(refresh: () => Promise<void>): void {
  TaskManager.defineTask(PERIODIC_TASK_NAME, async () => {
    await refresh();
    return BackgroundTask.BackgroundTaskResult.Success;
  });
  TaskManager.defineTask(PUSH_TASK_NAME, async () => {
    await refresh();
    return Notifications.BackgroundNotificationTaskResult.NewData;
  });
  Promise.all([
    BackgroundTask.registerTaskAsync(PERIODIC_TASK_NAME, {
      minimumInterval: PERIODIC_INTERVAL_MINUTES,
    }),
    Notifications.registerTaskAsync(PUSH_TASK_NAME),
  ]).catch((error: unknown) => console.warn('Registering the widget tasks failed.', error));
}
