"""The business status of a place at an instant, and its coming changes."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from enum import StrEnum
from typing import NamedTuple

from sallang.core.clock import SEOUL_TIME_ZONE
from sallang.places.hours import MINUTES_PER_DAY
from sallang.places.timetable import DayRanges, Timetable

# Today and a full week, so that a place that opens once a week has a next opening.
HORIZON_DAYS = 8
_ONE_DAY = timedelta(days=1)


class BusinessStatus(StrEnum):
    OPEN = "open"
    NOT_YET_OPEN = "not_yet_open"
    BREAK = "break"
    CLOSED = "closed"
    UNKNOWN = "unknown"


@dataclass(frozen=True)
class StatusChange:
    at: datetime
    status: BusinessStatus


class StatusSummary(NamedTuple):
    status: BusinessStatus
    next_change: StatusChange | None
    is_open_all_day: bool


def _get_status_in_day(ranges: DayRanges, minute: int) -> BusinessStatus:
    if ranges is None:
        return BusinessStatus.UNKNOWN
    for index, (start, end) in enumerate(ranges):
        if minute < start:
            return BusinessStatus.BREAK if index else BusinessStatus.NOT_YET_OPEN
        if minute < end:
            return BusinessStatus.OPEN
    return BusinessStatus.CLOSED


def _get_status(yesterday: DayRanges, today: DayRanges, minute: int) -> BusinessStatus:
    status = _get_status_in_day(today, minute)
    if status is BusinessStatus.OPEN:
        return status
    overnight_status = _get_status_in_day(yesterday, minute + MINUTES_PER_DAY)
    if overnight_status in (BusinessStatus.OPEN, BusinessStatus.BREAK):
        return overnight_status
    return status


def _get_boundary_minutes(yesterday: DayRanges, today: DayRanges, first_minute: int) -> list[int]:
    """Return `first_minute` and each later minute of the day at which the status may change."""
    minutes = [minute for open_range in today or () for minute in open_range]
    minutes += [minute - MINUTES_PER_DAY for open_range in yesterday or () for minute in open_range]
    return [first_minute, *sorted(m for m in minutes if first_minute < m < MINUTES_PER_DAY)]


def _iterate_statuses(
    timetable: Timetable, local_time: datetime
) -> Iterator[tuple[BusinessStatus, date, int]]:
    """Yield the current status, then each change, with its day and minute of the day."""
    day = local_time.date()
    first_minute = local_time.hour * 60 + local_time.minute
    yesterday = timetable.get_ranges(day - _ONE_DAY)
    previous_status = None
    for _ in range(HORIZON_DAYS):
        today = timetable.get_ranges(day)
        for minute in _get_boundary_minutes(yesterday, today, first_minute):
            status = _get_status(yesterday, today, minute)
            if status is not previous_status:
                yield status, day, minute
            previous_status = status
        day, yesterday, first_minute = day + _ONE_DAY, today, 0


def _build_change(status: BusinessStatus, day: date, minute: int) -> StatusChange:
    return StatusChange(
        at=datetime.combine(day, time(*divmod(minute, 60)), SEOUL_TIME_ZONE), status=status
    )


def list_status_changes(timetable: Timetable | None, now: datetime) -> list[StatusChange]:
    """Return every change after `now`, then `unknown` from the end of the horizon."""
    if timetable is None:
        return []
    local_time = now.astimezone(SEOUL_TIME_ZONE)
    statuses = list(_iterate_statuses(timetable, local_time))
    if statuses[-1][0] is not BusinessStatus.UNKNOWN:
        statuses.append((BusinessStatus.UNKNOWN, local_time.date() + HORIZON_DAYS * _ONE_DAY, 0))
    return [_build_change(*status) for status in statuses[1:]]


def summarize_status(timetable: Timetable | None, now: datetime) -> StatusSummary:
    """Return the status at `now` and the next time that the place opens or stops being open."""
    if timetable is None:
        return StatusSummary(BusinessStatus.UNKNOWN, None, is_open_all_day=False)
    local_time = now.astimezone(SEOUL_TIME_ZONE)
    statuses = _iterate_statuses(timetable, local_time)
    current_status = next(statuses)[0]
    next_change = None
    for status, day, minute in statuses:
        if BusinessStatus.OPEN in (current_status, status):
            next_change = _build_change(status, day, minute)
            break
        if BusinessStatus.UNKNOWN in (current_status, status):
            break
    is_open_all_day = timetable.get_ranges(local_time.date()) == ((0, MINUTES_PER_DAY),)
    return StatusSummary(current_status, next_change, is_open_all_day)
