import { BlockedUsersScreen } from '@/features/moderation/screens/BlockedUsersScreen';

export const moderationRoutes = {
  BlockedUsers: { screen: BlockedUsersScreen, linking: 'blocked-users' },
};
