"""Weekly hours of the invented places."""

from sallang.places.hours import DayHours, Weekday, WeeklyHours


def build_weekly_hours(day_hours: DayHours, *days_off: Weekday) -> WeeklyHours:
    return {weekday: day_hours for weekday in Weekday if weekday not in days_off}


ALL_DAY = build_weekly_hours(DayHours(open="00:00", close="24:00"))
CAFE_HOURS = build_weekly_hours(DayHours(open="10:00", close="22:00"))
HOURS_WITH_BREAK = build_weekly_hours(
    DayHours(open="11:00", close="21:00", break_start="15:00", break_end="17:00")
)
OVERNIGHT_HOURS = build_weekly_hours(DayHours(open="18:00", close="02:00"), Weekday.MONDAY)
OFFICE_HOURS = build_weekly_hours(DayHours(open="09:00", close="19:00"), Weekday.SUNDAY) | {
    Weekday.SATURDAY: DayHours(open="09:00", close="14:00")
}
