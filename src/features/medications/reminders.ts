import { readCareSnapshot } from '@/features/careLog/careSnapshot';
import { i18n } from '@/locales/i18n';
import type { NotificationService, Reminder } from '@/services/device/notifications';
import { joinMetadata } from '@/utils/joinMetadata';

import { getSlotKey, type MedicationSlot } from './slots';

/** One reminder for each coming slot that nobody in the team has given. */
function buildReminders(slots: readonly MedicationSlot[], currentTime: Date): Reminder[] {
  return slots
    .filter((slot) => slot.doses.length === 0 && new Date(slot.scheduledAt) > currentTime)
    .map((slot) => ({
      id: getSlotKey(slot),
      title: i18n.t('medications.reminder', { name: slot.dog.name }),
      body: joinMetadata(slot.medication.name, slot.medication.dose),
      path: 'log',
      scheduledAt: new Date(slot.scheduledAt),
    }));
}

/** For background tasks: call it after `refreshCareData`. */
export async function syncReminders(notifications: NotificationService): Promise<void> {
  const currentTime = new Date();
  const snapshot = await readCareSnapshot(currentTime);
  if (snapshot) await notifications.replaceReminders(buildReminders(snapshot.slots, currentTime));
}
