"""Korean weekday lists such as `월~화, 목, 토~일`."""

import re

from sallang.places.hours import Weekday

_LETTERS = "월화수목금토일"
_WEEKDAYS = list(Weekday)
WEEKDAY_RANGE = rf"[{_LETTERS}](?:요일)?(?:~[{_LETTERS}](?:요일)?)?"


def parse_weekdays(text: str) -> list[Weekday]:
    """Expand a list of `WEEKDAY_RANGE` items. A range may wrap past Sunday, as `수~월` does."""
    weekdays = []
    for weekday_range in re.findall(WEEKDAY_RANGE, text):
        letters = weekday_range.replace("요일", "")
        first_index, last_index = _LETTERS.index(letters[0]), _LETTERS.index(letters[-1])
        day_count = (last_index - first_index) % len(_WEEKDAYS) + 1
        weekdays += (_WEEKDAYS * 2)[first_index : first_index + day_count]
    return weekdays
