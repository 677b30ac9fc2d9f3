import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useQueueItems } from '@/features/careQueue/useCareQueue';
import { useDogsQuery } from '@/features/dogs/queries';
import { useNotificationPermission } from '@/features/notifications/hooks/useNotificationPermission';
import { useDeviceServices } from '@/providers/DeviceServicesProvider';

import { getMedicationsQueryOptions } from '../queries';
import { syncReminders } from '../reminders';

// Applies on every screen. The Log screen polls more often.
const POLL_INTERVAL_MS = 60_000;

/** Keeps the local reminders equal to the team's open slots. */
export function useMedicationReminders(): void {
  const { notifications } = useDeviceServices();
  const { language } = useTranslation().i18n;
  const { permission } = useNotificationPermission();
  const { data: dogs } = useDogsQuery();
  const { data: medications } = useQuery({
    ...getMedicationsQueryOptions(),
    refetchInterval: POLL_INTERVAL_MS,
  });
  const queuedDosesKey = JSON.stringify(useQueueItems().filter((item) => 'dose' in item.operation));

  useEffect(() => {
    if (medications) void syncReminders(notifications);
  }, [notifications, language, permission, dogs, medications, queuedDosesKey]);
}
