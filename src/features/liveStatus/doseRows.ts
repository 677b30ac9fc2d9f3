import sortBy from 'lodash/sortBy';

import { filterTodaySlots } from '@/features/medications/slots';
import { i18n } from '@/locales/i18n';
import type { DoseRow } from '@/services/device/liveStatus/snapshot';
import { joinMetadata } from '@/utils/joinMetadata';
import { getSeoulDay } from '@/utils/seoulTime';

import type { StatusSlot } from './statusData';
import { formatDatedTime } from './timeText';
import { doseIcons, palette } from './widgetAppearance';

const MAX_ROW_COUNT = 3;
// Past MAX_ROW_COUNT, rows in the later states are omitted first.
const STATES_BY_URGENCY = ['duplicate', 'overdue', 'upcoming', 'given'] as const;

function getState(slot: StatusSlot, time: Date): (typeof STATES_BY_URGENCY)[number] {
  if (slot.doses.length > 0) return slot.doses.length > 1 ? 'duplicate' : 'given';
  return new Date(slot.scheduledAt) <= time ? 'overdue' : 'upcoming';
}

function buildRow(slot: StatusSlot, time: Date, hasDogName: boolean): DoseRow {
  const state = getState(slot, time);
  const label = i18n.t(`liveStatus.doses.${state}`, {
    time: formatDatedTime(slot.scheduledAt, time),
    count: slot.doses.length,
  });
  const dose = state === 'given' ? slot.doses[0] : undefined;
  return {
    icon: { ...doseIcons[state], label },
    name: joinMetadata(slot.medication.name, hasDogName && slot.dog.name),
    status: dose
      ? `${formatDatedTime(dose.at, time)} ${dose.giverNickname ?? i18n.t('common.deletedUser')}`
      : label,
    statusColor: dose ? palette.secondary : doseIcons[state].color,
  };
}

/** The day's doses in order of time, and how many more did not fit. */
export function buildDoseRows(
  slots: StatusSlot[],
  time: Date,
): { doses: DoseRow[]; hiddenCount: number } {
  const hasSeveralDogs = new Set(slots.map((slot) => slot.dog.id)).size > 1;
  const getScheduledTime = (slot: StatusSlot): number => Date.parse(slot.scheduledAt);
  const daySlots = sortBy(
    filterTodaySlots(slots, getSeoulDay(time), time),
    (slot) => STATES_BY_URGENCY.indexOf(getState(slot, time)),
    getScheduledTime,
  );
  const doses = sortBy(daySlots.slice(0, MAX_ROW_COUNT), getScheduledTime).map((slot) =>
    buildRow(slot, time, hasSeveralDogs),
  );
  return { doses, hiddenCount: daySlots.length - doses.length };
}
