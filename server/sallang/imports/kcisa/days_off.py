"""Parser of the 휴무일 column."""

import re
from dataclasses import dataclass, field

from sallang.imports.kcisa.weekdays import WEEKDAY_RANGE, parse_weekdays
from sallang.places.hours import ClosureRule, HolidayClosure, MonthlyClosure, NamedHoliday, Weekday

_ORDINALS = {"첫째": "1째", "둘째": "2째", "셋째": "3째", "넷째": "4째", "다섯째": "5째"}
_FILLER_PATTERN = re.compile(r"연중무휴|매달|매월|매년|정기|휴무(?!일)|휴진|\s")
_WEEKDAYS = rf"{WEEKDAY_RANGE}(?:,?{WEEKDAY_RANGE})*"
_CLAUSE_PATTERN = re.compile(
    "(?:"
    r"(?P<public_holidays>(?:법정)?공휴일(?:당일)?)"
    r"|(?P<new_year>1월1일|신정)"
    r"|(?P<other_holiday>크리스마스|5월5일|6월6일|(?:설|추석)다음날)"
    r"|(?P<lunar_holidays>(?:(?:설날?|구정|추석)(?!다음날),?)+(?:연휴(?!당일)|당일)?)"
    rf"|(?P<weeks>(?:(?:[1-5]|마지막)(?:번?째주?|주째?)?,?)+)(?<!\d)(?P<monthly>{_WEEKDAYS})"
    rf"|격주(?P<alternating>{_WEEKDAYS})"
    rf"|(?:매주)?(?P<weekly>{_WEEKDAYS})"
    "),?"
)


@dataclass
class DaysOff:
    weekdays: set[Weekday] = field(default_factory=set)
    closure_rules: list[ClosureRule] = field(default_factory=list)
    includes_public_holidays: bool = False
    # Closures that no rule can express, which make those days unknown.
    irregular_weekdays: set[Weekday] = field(default_factory=set)
    has_irregular_holidays: bool = False


def parse_days_off(text: str) -> DaysOff | None:
    """Return None unless every clause of `text` is understood."""
    remainder = _FILLER_PATTERN.sub("", text)
    for word, ordinal in _ORDINALS.items():
        remainder = remainder.replace(word, ordinal)
    days_off = DaysOff()
    while remainder:
        clause = _CLAUSE_PATTERN.match(remainder)
        if clause is None:
            return None
        _add_clause(days_off, clause)
        remainder = remainder[clause.end() :]
    return days_off


def _add_clause(days_off: DaysOff, clause: re.Match[str]) -> None:
    if clause["public_holidays"]:
        days_off.includes_public_holidays = True
    elif clause["new_year"]:
        days_off.closure_rules.append(HolidayClosure(holiday=NamedHoliday.NEW_YEAR))
    elif clause["other_holiday"]:
        days_off.has_irregular_holidays = True
    elif clause["lunar_holidays"]:
        days_off.closure_rules += _parse_lunar_holidays(clause["lunar_holidays"])
    elif clause["monthly"]:
        days_off.closure_rules += _parse_monthly_closures(clause["weeks"], clause["monthly"])
    elif clause["alternating"]:
        days_off.irregular_weekdays.update(parse_weekdays(clause["alternating"]))
    else:
        days_off.weekdays.update(parse_weekdays(clause["weekly"]))


def _parse_lunar_holidays(text: str) -> list[HolidayClosure]:
    is_period = "연휴" in text
    holidays = []
    if "설" in text or "구정" in text:
        holidays.append(NamedHoliday.SEOLLAL_PERIOD if is_period else NamedHoliday.SEOLLAL)
    if "추석" in text:
        holidays.append(NamedHoliday.CHUSEOK_PERIOD if is_period else NamedHoliday.CHUSEOK)
    return [HolidayClosure(holiday=holiday) for holiday in holidays]


def _parse_monthly_closures(weeks_text: str, weekdays_text: str) -> list[MonthlyClosure]:
    weeks = [-1 if week == "마지막" else int(week) for week in re.findall(r"\d|마지막", weeks_text)]
    return [
        MonthlyClosure.model_validate({"weekday": weekday, "week": week})
        for weekday in parse_weekdays(weekdays_text)
        for week in weeks
    ]
