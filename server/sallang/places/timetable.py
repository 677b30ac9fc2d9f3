"""Compiled opening hours: the one derivation behind the business status and the open-now filter."""

import json
from datetime import date, datetime, timedelta
from functools import lru_cache
from typing import NamedTuple

from pydantic import TypeAdapter

from sallang.core.clock import SEOUL_TIME_ZONE
from sallang.places.day_types import (
    WEEKDAYS,
    get_day_closure_mask,
    get_day_type,
    get_rule_closure_mask,
)
from sallang.places.hours import (
    MINUTES_PER_DAY,
    ClosureRule,
    DayHours,
    HolidayHours,
    MinuteRange,
    Weekday,
    WeeklyHours,
)

# Each day type takes two days on the minute axis, so an overnight range stays in its own segment.
MINUTES_PER_DAY_TYPE = 2 * MINUTES_PER_DAY

# Empty on a day off, None when unknown.
DayRanges = tuple[MinuteRange, ...] | None


class Timetable(NamedTuple):
    ranges_by_day_type: tuple[DayRanges, ...]
    closure_mask: int

    def get_ranges(self, day: date) -> DayRanges:
        if self.closure_mask & get_day_closure_mask(day):
            return ()
        return self.ranges_by_day_type[get_day_type(day)]

    def get_axis_ranges(self) -> list[MinuteRange]:
        """Lay the ranges of all day types on one minute axis, for the database."""
        return [
            (day_type * MINUTES_PER_DAY_TYPE + start, day_type * MINUTES_PER_DAY_TYPE + end)
            for day_type, ranges in enumerate(self.ranges_by_day_type)
            for start, end in ranges or ()
        ]

    def is_irregular(self) -> bool:
        """Whether being open depends on more than the current day type and minute."""
        ends = [end for ranges in self.ranges_by_day_type for _, end in ranges or ()]
        return self.closure_mask != 0 or max(ends, default=0) > MINUTES_PER_DAY


_TIMETABLE_ADAPTER = TypeAdapter(Timetable)


def encode_timetable(timetable: Timetable) -> str:
    return json.dumps(timetable, separators=(",", ":"))


@lru_cache(maxsize=8192)
def decode_timetable(encoded_timetable: str) -> Timetable:
    return _TIMETABLE_ADAPTER.validate_json(encoded_timetable)


def select_day_hours(
    hours: WeeklyHours, holiday_hours: HolidayHours | None, weekday: Weekday, *, is_holiday: bool
) -> HolidayHours:
    """Return the hours that apply to a weekday, before closure rules."""
    if weekday not in hours:
        return "closed"
    if is_holiday and holiday_hours is not None:
        return holiday_hours
    return hours[weekday] or "unknown"


def _get_day_ranges(day_hours: HolidayHours) -> DayRanges:
    if isinstance(day_hours, DayHours):
        return day_hours.get_open_ranges()
    return () if day_hours == "closed" else None


def compile_timetable(
    hours: WeeklyHours | None, holiday_hours: HolidayHours | None, closure_rules: list[ClosureRule]
) -> Timetable | None:
    """Return None for a place with no hours."""
    if not hours:
        return None
    ranges_by_day_type = tuple(
        _get_day_ranges(select_day_hours(hours, holiday_hours, weekday, is_holiday=is_holiday))
        for is_holiday in (False, True)
        for weekday in WEEKDAYS
    )
    return Timetable(ranges_by_day_type, get_rule_closure_mask(closure_rules))


class AxisPosition(NamedTuple):
    """An instant on the minute axis, seen from one day, with that day's closure mask."""

    minute: int
    closure_mask: int


def get_axis_positions(now: datetime) -> tuple[AxisPosition, AxisPosition]:
    """Locate `now` in today's hours, and in yesterday's, which may run past midnight."""
    local_time = now.astimezone(SEOUL_TIME_ZONE)
    minute = local_time.hour * 60 + local_time.minute

    def locate_in_day(day: date, minute_of_day: int) -> AxisPosition:
        axis_minute = get_day_type(day) * MINUTES_PER_DAY_TYPE + minute_of_day
        return AxisPosition(axis_minute, get_day_closure_mask(day))

    today = local_time.date()
    return (
        locate_in_day(today, minute),
        locate_in_day(today - timedelta(days=1), minute + MINUTES_PER_DAY),
    )
