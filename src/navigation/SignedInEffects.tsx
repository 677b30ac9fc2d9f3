import { useLanguageSync } from '@/features/account/hooks/useLanguageSync';
import { usePushNotifications } from '@/features/notifications/hooks/usePushNotifications';

/** Runs the features' hooks that last for the whole session, inside the navigation container. */
export function SignedInEffects(): null {
  useLanguageSync();
  usePushNotifications();
  return null;
}
