"""Opening hours as people state them. `timetable` compiles them for evaluation."""

from enum import StrEnum
from functools import lru_cache
from typing import Annotated, Literal, Self

from pydantic import Field, StringConstraints, model_validator

from sallang.core.schemas import ApiModel

MINUTES_PER_DAY = 24 * 60

ClockTime = Annotated[str, StringConstraints(pattern=r"^(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)$")]
# Minutes since the day's midnight, end exclusive. Values above 1440 fall on the next day.
MinuteRange = tuple[int, int]


class Weekday(StrEnum):
    """In the order of `date.weekday()`."""

    MONDAY = "mon"
    TUESDAY = "tue"
    WEDNESDAY = "wed"
    THURSDAY = "thu"
    FRIDAY = "fri"
    SATURDAY = "sat"
    SUNDAY = "sun"


def parse_clock_time(clock_time: ClockTime) -> int:
    """Return the minutes since midnight."""
    return int(clock_time[:2]) * 60 + int(clock_time[3:])


@lru_cache(maxsize=4096)
def _compute_open_ranges(
    open_time: ClockTime,
    close_time: ClockTime,
    break_start: ClockTime | None,
    break_end: ClockTime | None,
) -> tuple[MinuteRange, ...]:
    open_minute = parse_clock_time(open_time)

    def get_minute_after_open(clock_time: ClockTime) -> int:
        minute = parse_clock_time(clock_time)
        return minute + MINUTES_PER_DAY if minute < open_minute else minute

    close_minute = get_minute_after_open(close_time)
    if break_start is None or break_end is None:
        return ((open_minute, close_minute),)
    return (
        (open_minute, get_minute_after_open(break_start)),
        (get_minute_after_open(break_end), close_minute),
    )


class DayHours(ApiModel):
    """A `close` earlier than `open` falls on the next day. 00:00 to 24:00 is all day."""

    open: ClockTime
    close: ClockTime
    break_start: ClockTime | None = None
    break_end: ClockTime | None = None

    @model_validator(mode="after")
    def validate_order(self) -> Self:
        if self.open == "24:00":
            raise ValueError("open must be earlier than 24:00")
        if self.open == self.close:
            raise ValueError("close must differ from open; all day is 00:00 to 24:00")
        if (self.break_start is None) != (self.break_end is None):
            raise ValueError("breakStart and breakEnd must be given together")
        boundaries = [minute for open_range in self.get_open_ranges() for minute in open_range]
        if boundaries != sorted(set(boundaries)):
            raise ValueError("breakStart and breakEnd must lie between open and close, in order")
        return self

    def get_open_ranges(self) -> tuple[MinuteRange, ...]:
        """Return one range, or two around the break."""
        return _compute_open_ranges(self.open, self.close, self.break_start, self.break_end)


# A missing weekday is a day off. A null weekday is unknown.
WeeklyHours = dict[Weekday, DayHours | None]

# Replaces the weekday's hours on a public holiday. A weekly day off stays a day off.
HolidayHours = DayHours | Literal["closed", "unknown"]


class MonthlyClosure(ApiModel):
    """Closed on the nth occurrence of a weekday in each month. Week -1 is the last."""

    kind: Literal["monthly"] = "monthly"
    weekday: Weekday
    week: Literal[1, 2, 3, 4, 5, -1]


class NamedHoliday(StrEnum):
    """A `_period` is the day itself and the days before and after it."""

    NEW_YEAR = "new_year"
    SEOLLAL = "seollal"
    SEOLLAL_PERIOD = "seollal_period"
    CHUSEOK = "chuseok"
    CHUSEOK_PERIOD = "chuseok_period"


class HolidayClosure(ApiModel):
    kind: Literal["holiday"] = "holiday"
    holiday: NamedHoliday


ClosureRule = Annotated[MonthlyClosure | HolidayClosure, Field(discriminator="kind")]
