"""Parser of the 운영시간 column."""

import re
from dataclasses import dataclass
from typing import Literal

from sallang.imports.kcisa.weekdays import WEEKDAY_RANGE, parse_weekdays
from sallang.places.hours import MINUTES_PER_DAY, DayHours, Weekday

_PUBLIC_HOLIDAY = "(?:법정)?공휴일"
_DAY = rf"(?:매일|{_PUBLIC_HOLIDAY}|{WEEKDAY_RANGE})"
_TIME = r"[0-2]?[0-9]:[0-5][0-9]"
_RANGE = rf"(?P<open>{_TIME})[~-](?P<close>{_TIME})"
_SEGMENT_PATTERN = re.compile(rf"(?P<days>{_DAY}(?:,?{_DAY})*)[,:]?(?:{_RANGE}|변동)[,.]*")
_STAY_PATTERN = re.compile(rf"매일{_RANGE}")

# `09:00~07:00` may be a 12-hour clock, and `15:00~11:00` a campsite's check-in and check-out.
_EARLIEST_EVENING_OPEN_MINUTE = 14 * 60
_LATEST_MORNING_CLOSE_MINUTE = 9 * 60
_ONE_O_CLOCK_MINUTE = 60


@dataclass(frozen=True)
class OpeningTimes:
    """The days that the text names. A weekday that maps to None has no usable times."""

    weekdays: dict[Weekday, DayHours | None]
    holiday_hours: DayHours | Literal["unknown"] | None


def parse_opening_times(text: str) -> OpeningTimes | None:
    """Return None unless all of `text` is a list of days, each with one range of times."""
    weekdays: dict[Weekday, DayHours | None] = {}
    holiday_hours: DayHours | Literal["unknown"] | None = None
    remainder = "".join(text.split())
    while remainder:
        segment = _SEGMENT_PATTERN.match(remainder)
        if segment is None:
            return None
        day_hours = _parse_range(segment["open"], segment["close"]) if segment["open"] else None
        days_text, holiday_count = re.subn(_PUBLIC_HOLIDAY, "", segment["days"])
        if holiday_count:
            holiday_hours = day_hours if day_hours and not holiday_hours else "unknown"
        for weekday in parse_weekdays(days_text.replace("매일", "월~일")):
            is_contradicted = weekdays.get(weekday, day_hours) != day_hours
            weekdays[weekday] = None if is_contradicted else day_hours
        remainder = remainder[segment.end() :]
    return OpeningTimes(weekdays, holiday_hours) if weekdays else None


def parse_stay_times(text: str) -> tuple[str, str] | None:
    """Return a lodging's check-in and check-out, which the file writes as `매일 15:00~11:00`."""
    match = _STAY_PATTERN.fullmatch("".join(text.split()))
    if match is None:
        return None
    check_in, check_out = _parse_minute(match["open"]), _parse_minute(match["close"])
    if not check_out < check_in < MINUTES_PER_DAY:
        return None
    return _format_minute(check_in), _format_minute(check_out)


def _parse_range(open_text: str, close_text: str) -> DayHours | None:
    open_minute, close_minute = _parse_minute(open_text), _parse_minute(close_text)
    if close_minute < open_minute:
        if not _is_certainly_overnight(open_minute, close_minute):
            return None
        close_minute += MINUTES_PER_DAY
    is_all_day = (open_minute, close_minute) == (0, MINUTES_PER_DAY)
    is_part_of_day = 0 < close_minute - open_minute < MINUTES_PER_DAY
    if open_minute >= MINUTES_PER_DAY or not (is_all_day or is_part_of_day):
        return None
    if close_minute > MINUTES_PER_DAY:
        close_minute -= MINUTES_PER_DAY
    return DayHours(open=_format_minute(open_minute), close=_format_minute(close_minute))


def _is_certainly_overnight(open_minute: int, close_minute: int) -> bool:
    return close_minute < _ONE_O_CLOCK_MINUTE or (
        open_minute >= _EARLIEST_EVENING_OPEN_MINUTE
        and close_minute <= _LATEST_MORNING_CLOSE_MINUTE
    )


def _parse_minute(text: str) -> int:
    hour, minute = text.split(":")
    return int(hour) * 60 + int(minute)


def _format_minute(minute: int) -> str:
    return f"{minute // 60:02}:{minute % 60:02}"
