/** Applies an operation to server data: to show it while it is queued, and once it is stored. */
import { orderBy, sortBy } from 'lodash';

import type { Schemas } from '@/services/api/client';

import type { DoseOperation, EntryOperation } from './operations';

type LogEntry = Schemas['EntryResponse'];
type Medication = Schemas['ScheduledMedication'];

/** Returns the entries newest first, in the server's order. */
export function applyEntryOperation(
  entries: readonly LogEntry[],
  { kind, entry }: EntryOperation,
): LogEntry[] {
  const otherEntries = entries.filter(({ id }) => id !== entry.id);
  if (kind === 'deleteEntry') return otherEntries;
  // An edit never changes the photo, whose local file is deleted after the upload.
  const { photoUrl } = entries.find(({ id }) => id === entry.id) ?? entry;
  return orderBy(
    [...otherEntries, { ...entry, photoUrl }],
    [({ at }) => Date.parse(at), 'id'],
    ['desc', 'desc'],
  );
}

export function applyDoseOperation(
  medications: readonly Medication[],
  { kind, dose }: DoseOperation,
): Medication[] {
  function applyToSlot(slot: Schemas['Slot']): Schemas['Slot'] {
    const otherDoses = slot.doses.filter(({ id }) => id !== dose.id);
    if (kind === 'deleteDose') return { ...slot, doses: otherDoses };
    if (Date.parse(slot.scheduledAt) !== Date.parse(dose.scheduledAt)) return slot;
    return { ...slot, doses: sortBy([...otherDoses, dose], ({ at }) => Date.parse(at)) };
  }

  return medications.map((medication) =>
    medication.id === dose.medicationId
      ? { ...medication, slots: medication.slots.map(applyToSlot) }
      : medication,
  );
}
