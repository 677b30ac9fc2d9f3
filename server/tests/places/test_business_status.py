from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

import pytest
from hypothesis import given
from hypothesis import strategies as st

from sallang.core.clock import SEOUL_TIME_ZONE
from sallang.places.business_status import StatusChange, list_status_changes, summarize_status
from sallang.places.hours import DayHours, HolidayClosure, MonthlyClosure, NamedHoliday, Weekday
from sallang.places.timetable import compile_timetable, decode_timetable, encode_timetable
from tests.factories.places import build_daily_hours
from tests.places.strategies import INSTANTS, SCHEDULES

DAYTIME = build_daily_hours("09:00", "18:00")
WITH_BREAK = build_daily_hours("11:00", "21:00", break_start="15:00", break_end="17:00")
FRIDAY_NIGHT = {Weekday.FRIDAY: DayHours(open="18:00", close="02:00")}


def parse_time(text):
    """2027-01-13 is a Wednesday."""
    return datetime.fromisoformat(text).replace(tzinfo=SEOUL_TIME_ZONE)


def summarize_hours(hours, time_text, holiday_hours=None, closure_rules=()):
    timetable = compile_timetable(hours, holiday_hours, closure_rules)
    return summarize_status(timetable, parse_time(time_text))


@pytest.mark.parametrize(
    ("time_text", "expected_status"),
    [
        ("10:59", "not_yet_open"),
        ("11:00", "open"),
        ("15:00", "break"),
        ("16:59", "break"),
        ("17:00", "open"),
        ("21:00", "closed"),
    ],
)
def test_status_through_a_day_with_a_break(time_text, expected_status):
    assert summarize_hours(WITH_BREAK, f"2027-01-13 {time_text}").status == expected_status


def test_status_is_in_seoul_time_for_a_phone_in_london():
    london_time = datetime(2027, 1, 13, 7, 0, tzinfo=ZoneInfo("Europe/London"))

    assert summarize_status(compile_timetable(WITH_BREAK, None, []), london_time).status == "break"


@pytest.mark.parametrize(("time_text", "expected_status"), [("01:00", "open"), ("02:00", "closed")])
def test_overnight_hours_reach_into_a_day_off(time_text, expected_status):
    assert summarize_hours(FRIDAY_NIGHT, f"2027-01-16 {time_text}").status == expected_status


@pytest.mark.parametrize("time_text", ["00:00", "06:10"])
def test_24_hours_is_open_with_no_closing_time(time_text):
    summary = summarize_hours(build_daily_hours("00:00", "24:00"), f"2027-01-13 {time_text}")

    assert (summary.status, summary.is_open_all_day, summary.next_change) == ("open", True, None)


def test_day_off_is_closed_in_the_morning_too():
    assert summarize_hours(FRIDAY_NIGHT, "2027-01-13 06:00").status == "closed"


def test_null_day_is_unknown():
    hours = DAYTIME | {Weekday.SATURDAY: None}

    assert summarize_hours(hours, "2027-01-16 12:00").status == "unknown"


@pytest.mark.parametrize("hours", [None, {}])
def test_no_hours_is_unknown(hours):
    assert summarize_hours(hours, "2027-01-13 12:00").status == "unknown"


@pytest.mark.parametrize(
    ("holiday_hours", "expected_status"),
    [
        ("closed", "closed"),
        ("unknown", "unknown"),
        (DayHours(open="13:00", close="17:00"), "not_yet_open"),
        (None, "open"),
    ],
)
def test_holiday_hours_apply_on_a_public_holiday(holiday_hours, expected_status):
    assert summarize_hours(DAYTIME, "2027-03-01 12:00", holiday_hours).status == expected_status


def test_weekly_day_off_outranks_holiday_hours():
    holiday_hours = DayHours(open="09:00", close="18:00")

    assert summarize_hours(FRIDAY_NIGHT, "2027-03-01 12:00", holiday_hours).status == "closed"


@pytest.mark.parametrize(
    ("rule", "month", "expected_closed_days"),
    [
        (MonthlyClosure(weekday=Weekday.MONDAY, week=2), "2027-02", [8]),
        (MonthlyClosure(weekday=Weekday.MONDAY, week=4), "2027-03", [22]),
        (MonthlyClosure(weekday=Weekday.SUNDAY, week=-1), "2027-02", [28]),
        (HolidayClosure(holiday=NamedHoliday.NEW_YEAR), "2027-01", [1]),
        (HolidayClosure(holiday=NamedHoliday.SEOLLAL), "2027-02", [7]),
        (HolidayClosure(holiday=NamedHoliday.SEOLLAL_PERIOD), "2027-02", [6, 7, 8]),
        (HolidayClosure(holiday=NamedHoliday.CHUSEOK), "2028-10", [3]),
        (HolidayClosure(holiday=NamedHoliday.CHUSEOK_PERIOD), "2027-09", [14, 15, 16]),
    ],
)
def test_closure_rule_closes_exactly_its_days(rule, month, expected_closed_days):
    closed_days = [
        day
        for day in range(1, 29)
        if summarize_hours(DAYTIME, f"{month}-{day:02} 12:00", None, [rule]).status == "closed"
    ]

    assert closed_days == expected_closed_days


def test_next_change_of_an_open_place_may_be_after_midnight():
    next_change = summarize_hours(FRIDAY_NIGHT, "2027-01-15 23:00").next_change

    assert next_change == StatusChange(parse_time("2027-01-16 02:00"), "closed")


def test_next_change_of_a_closed_place_is_its_next_opening():
    next_change = summarize_hours(FRIDAY_NIGHT, "2027-01-16 12:00").next_change

    assert next_change == StatusChange(parse_time("2027-01-22 18:00"), "open")


def test_next_opening_is_not_guessed_across_an_unknown_day():
    hours = DAYTIME | {Weekday.THURSDAY: None}

    assert summarize_hours(hours, "2027-01-13 20:00").next_change is None


def test_status_changes_end_with_unknown():
    timetable = compile_timetable(build_daily_hours("00:00", "24:00"), None, [])

    changes = list_status_changes(timetable, parse_time("2027-01-13 12:00"))

    assert changes == [StatusChange(parse_time("2027-01-21 00:00"), "unknown")]


@given(schedule=SCHEDULES, now=INSTANTS, elapsed_hours=st.integers(0, 7 * 24))
def test_cached_changes_predict_the_status_for_a_week(schedule, now, elapsed_hours):
    timetable = compile_timetable(**schedule)
    later = now + timedelta(hours=elapsed_hours)

    statuses = [summarize_status(timetable, now).status]
    statuses += [item.status for item in list_status_changes(timetable, now) if item.at <= later]

    assert statuses[-1] == summarize_status(timetable, later).status


@given(schedule=SCHEDULES)
def test_timetable_survives_encoding(schedule):
    timetable = compile_timetable(**schedule)

    assert decode_timetable(encode_timetable(timetable)) == timetable
