import { useLanguageSync } from '@/features/account/hooks/useLanguageSync';
import { useWidgetSync } from '@/features/liveStatus/hooks/useWidgetSync';
import { useQueueReplay } from '@/features/careQueue/useCareQueue';
import { useMedicationReminders } from '@/features/medications/hooks/useMedicationReminders';
import { usePushNotifications } from '@/features/notifications/hooks/usePushNotifications';

/** Runs the features' hooks that last for the whole session, inside the navigation container. */
export function SignedInEffects(): null {
  useLanguageSync();
  usePushNotifications();
  useQueueReplay();
  useMedicationReminders();
  useWidgetSync();
  return null;
}
