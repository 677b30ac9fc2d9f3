/** Applies an operation to server data: to show it while it is queued, and once it is stored. */
import orderBy from 'lodash/orderBy';
import sortBy from 'lodash/sortBy';

import type { Schemas } from '@/services/api/client';

import type { DoseOperation, EntryOperation } from './operations';

type LogEntry = Schemas['EntryResponse'];
type Medication = Schemas['ScheduledMedication'];

/** Returns the entries newest first, in the server's order. */
export function applyEntryOperations(
  entries: readonly LogEntry[],
  operations: readonly EntryOperation[],
): LogEntry[] {
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  for (const { kind, entry } of operations) {
    // An edit never changes the photo, whose local file is deleted after the upload.
    const { photoUrl } = entriesById.get(entry.id) ?? entry;
    if (kind === 'deleteEntry') entriesById.delete(entry.id);
    else entriesById.set(entry.id, { ...entry, photoUrl });
  }
  return orderBy([...entriesById.values()], [({ at }) => Date.parse(at), 'id'], ['desc', 'desc']);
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
