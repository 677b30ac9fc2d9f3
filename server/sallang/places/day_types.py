"""Classifies a date for opening hours: its day type and the closure rules that it triggers."""

from calendar import monthrange
from datetime import date
from functools import lru_cache

import holidays

from sallang.places.hours import ClosureRule, HolidayClosure, MonthlyClosure, NamedHoliday, Weekday

WEEKDAYS = list(Weekday)
_LAST_WEEK = -1
# Bit positions are stored in `places.closure_mask`, so new members go last.
_WEEKS = [1, 2, 3, 4, 5, _LAST_WEEK]
_NAMED_HOLIDAYS = list(NamedHoliday)

_NAMED_HOLIDAYS_BY_LIBRARY_NAME = {
    "New Year's Day": [NamedHoliday.NEW_YEAR],
    "The day preceding Korean New Year": [NamedHoliday.SEOLLAL_PERIOD],
    "Korean New Year": [NamedHoliday.SEOLLAL, NamedHoliday.SEOLLAL_PERIOD],
    "The second day of Korean New Year": [NamedHoliday.SEOLLAL_PERIOD],
    "The day preceding Chuseok": [NamedHoliday.CHUSEOK_PERIOD],
    "Chuseok": [NamedHoliday.CHUSEOK, NamedHoliday.CHUSEOK_PERIOD],
    "The second day of Chuseok": [NamedHoliday.CHUSEOK_PERIOD],
}


@lru_cache(maxsize=8)
def _load_public_holidays(year: int) -> holidays.HolidayBase:
    return holidays.country_holidays("KR", years=year, language="en_US")


def is_public_holiday(day: date) -> bool:
    return day in _load_public_holidays(day.year)


@lru_cache(maxsize=64)
def get_day_type(day: date) -> int:
    """Return 0 to 6 for Monday to Sunday, and 7 to 13 for those weekdays on a public holiday."""
    return day.weekday() + (len(WEEKDAYS) if is_public_holiday(day) else 0)


def _get_monthly_bit(weekday_index: int, week: int) -> int:
    return 1 << (weekday_index * len(_WEEKS) + _WEEKS.index(week))


def _get_holiday_bit(holiday: NamedHoliday) -> int:
    return 1 << (len(WEEKDAYS) * len(_WEEKS) + _NAMED_HOLIDAYS.index(holiday))


def get_rule_closure_mask(rules: list[ClosureRule]) -> int:
    """Return one bit per rule. A place is closed on a day whose mask shares a bit with it."""
    mask = 0
    for rule in rules:
        match rule:
            case MonthlyClosure():
                mask |= _get_monthly_bit(WEEKDAYS.index(rule.weekday), rule.week)
            case HolidayClosure():
                mask |= _get_holiday_bit(rule.holiday)
    return mask


@lru_cache(maxsize=64)
def get_day_closure_mask(day: date) -> int:
    """Return the bits of every closure rule that applies to `day`."""
    mask = _get_monthly_bit(day.weekday(), (day.day - 1) // 7 + 1)
    if day.day + 7 > monthrange(day.year, day.month)[1]:
        mask |= _get_monthly_bit(day.weekday(), _LAST_WEEK)
    for name in _load_public_holidays(day.year).get_list(day):
        for holiday in _NAMED_HOLIDAYS_BY_LIBRARY_NAME.get(name, []):
            mask |= _get_holiday_bit(holiday)
    return mask
