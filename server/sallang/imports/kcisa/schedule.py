"""Combination of the 운영시간 and 휴무일 columns into a place's hours."""

from dataclasses import dataclass, field
from functools import lru_cache

from sallang.imports.kcisa.days_off import DaysOff, parse_days_off
from sallang.imports.kcisa.opening_times import OpeningTimes, parse_opening_times
from sallang.places.hours import ClosureRule, HolidayHours, Weekday, WeeklyHours

_NO_DAYS_OFF = "연중무휴"


@dataclass(frozen=True)
class Schedule:
    hours: WeeklyHours | None = None
    holiday_hours: HolidayHours | None = None
    closure_rules: list[ClosureRule] = field(default_factory=list)
    # The source's own words, wherever the fields above say less.
    hours_text: str | None = None


@lru_cache(maxsize=4096)
def parse_schedule(hours_text: str, days_off_text: str) -> Schedule:
    """Parse both columns. A day that they leave out or contradict is unknown."""
    original_text = describe_schedule(hours_text, days_off_text)
    opening_times, days_off = parse_opening_times(hours_text), parse_days_off(days_off_text)
    if opening_times is None or days_off is None:
        return Schedule(hours_text=original_text)

    hours = _combine_weekdays(opening_times, days_off)
    if not any(hours.values()):
        return Schedule(hours_text=original_text)
    holiday_hours = _combine_holidays(opening_times, days_off)
    is_complete = all(hours.values()) and holiday_hours != "unknown"
    return Schedule(
        hours, holiday_hours, days_off.closure_rules, None if is_complete else original_text
    )


def describe_schedule(hours_text: str, days_off_text: str) -> str | None:
    needs_label = days_off_text and days_off_text != _NO_DAYS_OFF
    parts = [hours_text, f"휴무: {days_off_text}" if needs_label else days_off_text]
    return " · ".join(filter(None, parts)) or None


def _combine_weekdays(opening_times: OpeningTimes, days_off: DaysOff) -> WeeklyHours:
    hours: WeeklyHours = {}
    for weekday in Weekday:
        day_hours = opening_times.weekdays.get(weekday)
        if weekday in days_off.weekdays:
            if day_hours is not None:
                hours[weekday] = None
        else:
            hours[weekday] = None if weekday in days_off.irregular_weekdays else day_hours
    return hours


def _combine_holidays(opening_times: OpeningTimes, days_off: DaysOff) -> HolidayHours | None:
    if days_off.includes_public_holidays:
        return "closed" if opening_times.holiday_hours is None else "unknown"
    return "unknown" if days_off.has_irregular_holidays else opening_times.holiday_hours
