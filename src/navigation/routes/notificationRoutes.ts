import { InboxScreen } from '@/features/notifications/screens/InboxScreen';
import { NotificationSettingsScreen } from '@/features/notifications/screens/NotificationSettingsScreen';

export const notificationRoutes = {
  Inbox: { screen: InboxScreen, linking: 'notifications' },
  NotificationSettings: { screen: NotificationSettingsScreen, linking: 'notification-settings' },
};
