"""When a medication is due, and which slot a dose belongs to."""

import calendar
from collections.abc import Iterator, Sequence
from datetime import date, datetime, time, timedelta
from itertools import count, pairwise

from sallang.core.clock import SEOUL_TIME_ZONE, get_start_of_day, to_seoul_date
from sallang.medications.models import IntervalUnit
from sallang.medications.schemas import DoseResponse, MedicationResponse, Slot

LOOKAHEAD = timedelta(days=7)
MAX_OVERDUE_DURATION = timedelta(days=7)
# Applies to a slot with no later one: the last of a course, or one that an edit has removed.
FINAL_SLOT_OVERDUE_DURATION = timedelta(hours=12)


def add_months(day: date, month_count: int) -> date:
    """The 31st becomes the last day of a shorter month."""
    year, month_index = divmod(day.year * 12 + day.month - 1 + month_count, 12)
    day_count = calendar.monthrange(year, month_index + 1)[1]
    return date(year, month_index + 1, min(day.day, day_count))


def iterate_dosing_days(medication: MedicationResponse, first_day: date) -> Iterator[date]:
    """Yield the dosing days from `first_day` on. Endless if the medication has no end date."""
    start_date, interval_count = medication.start_date, medication.interval_count
    is_monthly = medication.interval_unit is IntervalUnit.MONTH
    elapsed_unit_count = (
        (first_day.year - start_date.year) * 12 + first_day.month - start_date.month
        if is_monthly
        else (first_day - start_date).days
    )
    for interval_index in count(max(elapsed_unit_count // interval_count, 0)):
        offset = interval_index * interval_count
        day = add_months(start_date, offset) if is_monthly else start_date + timedelta(days=offset)
        if medication.end_date is not None and day > medication.end_date:
            return
        if day >= first_day:
            yield day


def list_scheduled_times(
    medication: MedicationResponse, first_day: date, last_day: date
) -> list[datetime]:
    """Return the times from `first_day` to the first dosing day after `last_day`."""
    scheduled_times: list[datetime] = []
    if not medication.is_active:
        return scheduled_times
    times_of_day = [time.fromisoformat(value) for value in medication.times]
    for day in iterate_dosing_days(medication, first_day):
        scheduled_times += [datetime.combine(day, value, SEOUL_TIME_ZONE) for value in times_of_day]
        if day > last_day:
            break
    return scheduled_times


def assign_doses(
    scheduled_times: Sequence[datetime], doses: Sequence[DoseResponse]
) -> dict[datetime, list[DoseResponse]]:
    """Group `doses` by slot, with an empty list for each slot that is not given.

    A dose whose time an edit has removed from the schedule fills the nearest empty slot of its
    day, so that moving 08:00 to 09:00 does not make a given dose due again.
    """
    doses_by_time: dict[datetime, list[DoseResponse]] = {value: [] for value in scheduled_times}
    for dose in doses:
        doses_by_time.setdefault(dose.scheduled_at, []).append(dose)
    for removed_time in sorted(doses_by_time.keys() - set(scheduled_times)):
        empty_times = [
            value
            for value in scheduled_times
            if not doses_by_time[value] and to_seoul_date(value) == to_seoul_date(removed_time)
        ]
        if empty_times:
            nearest_time = min(empty_times, key=lambda value: abs(value - removed_time))
            doses_by_time[nearest_time] = doses_by_time.pop(removed_time)
    return doses_by_time


def get_due_until(scheduled_at: datetime, next_scheduled_at: datetime | None) -> datetime:
    """A missed slot stays due until halfway to the next one."""
    if next_scheduled_at is None:
        return scheduled_at + FINAL_SLOT_OVERDUE_DURATION
    return scheduled_at + min((next_scheduled_at - scheduled_at) / 2, MAX_OVERDUE_DURATION)


def get_slot_range(day: date) -> tuple[datetime, datetime]:
    """Return the half-open range of `scheduled_at` whose doses `build_slots` needs."""
    day_start = get_start_of_day(day)
    return day_start - MAX_OVERDUE_DURATION, day_start + LOOKAHEAD + timedelta(days=1)


def build_slots(
    medication: MedicationResponse, doses: Sequence[DoseResponse], day: date
) -> list[Slot]:
    """Return the slots that `ScheduledMedication.slots` describes. `doses` are oldest first."""
    day_start = get_start_of_day(day)
    range_end = get_slot_range(day)[1]
    scheduled_times = list_scheduled_times(medication, day - MAX_OVERDUE_DURATION, day + LOOKAHEAD)
    next_times = dict(pairwise(scheduled_times))
    next_day_start = day_start + timedelta(days=1)
    has_upcoming_slot = any(next_day_start <= value < range_end for value in scheduled_times)

    slots = []
    for scheduled_at, slot_doses in sorted(assign_doses(scheduled_times, doses).items()):
        due_until = get_due_until(scheduled_at, next_times.get(scheduled_at))
        if due_until > day_start and (scheduled_at < range_end or not has_upcoming_slot):
            slots.append(Slot(scheduled_at=scheduled_at, due_until=due_until, doses=slot_doses))
    return slots
