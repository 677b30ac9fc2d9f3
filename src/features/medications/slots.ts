/** The server's slots with the queued doses applied. */
import sortBy from 'lodash/sortBy';

import { isOnDay, shiftDay } from '@/features/careLog/days';
import { applyDoseOperation } from '@/features/careQueue/applyOperations';
import type { QueueItem } from '@/features/careQueue/operations';
import type { Dog } from '@/features/dogs/queries';
import type { Schemas } from '@/services/api/client';
import { getSeoulDay } from '@/utils/seoulTime';

import type { Dose, Medication } from './queries';

export type MedicationSlot = Schemas['Slot'] & { medication: Medication; dog: Dog };

type SlotTimes = { scheduledAt: string; dueUntil: string; doses: { at: string }[] };

/** `GET /medications` lists the slots of this many days after the day of the request. */
export const SCHEDULE_DAY_COUNT = 7;

/** Whether a response fetched at `updatedAt` (epoch ms) still lists the slots that follow `time`. */
export function isScheduleCurrent(updatedAt: number, time: Date): boolean {
  return getSeoulDay(time) < shiftDay(getSeoulDay(new Date(updatedAt)), SCHEDULE_DAY_COUNT);
}

export function getSlotKey({ medication, scheduledAt }: MedicationSlot): string {
  return `${medication.id}:${Date.parse(scheduledAt)}`;
}

/** Returns the slots of `dogs`, earliest first. */
export function listSlots(
  medications: readonly Medication[],
  queueItems: readonly QueueItem[],
  dogs: readonly Dog[],
): MedicationSlot[] {
  const slots = queueItems
    .flatMap(({ operation, failureCode }) => ('dose' in operation && !failureCode ? operation : []))
    .reduce(applyDoseOperation, medications)
    .flatMap((medication) => {
      const dog = dogs.find(({ id }) => id === medication.dogId);
      return dog ? medication.slots.map((slot) => ({ ...slot, medication, dog })) : [];
    });
  return sortBy(slots, (slot) => Date.parse(slot.scheduledAt));
}

/** Today's slots, after the earlier ones that are still due or were given late today. */
export function filterTodaySlots<Slot extends SlotTimes>(
  slots: readonly Slot[],
  today: string,
  currentTime: Date,
): Slot[] {
  return slots.filter(({ scheduledAt, dueUntil, doses }) => {
    if (isOnDay(scheduledAt, today)) return true;
    if (doses.length > 0) return doses.some((dose) => isOnDay(dose.at, today));
    return new Date(scheduledAt) < currentTime && currentTime < new Date(dueUntil);
  });
}

/** Returns the dose of an earlier slot that is still the current one, so that `slot` is early. */
export function findRecentDose(
  slots: readonly MedicationSlot[],
  slot: MedicationSlot,
  currentTime: Date,
): Dose | undefined {
  return slots
    .filter(
      ({ medication, scheduledAt, dueUntil }) =>
        medication.id === slot.medication.id &&
        new Date(scheduledAt) < new Date(slot.scheduledAt) &&
        currentTime < new Date(dueUntil),
    )
    .flatMap(({ doses }) => doses)
    .at(-1);
}
