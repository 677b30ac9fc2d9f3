import pytest
from hypothesis import given
from hypothesis import strategies as st

from sallang.imports.kcisa.opening_times import parse_stay_times
from sallang.imports.kcisa.schedule import Schedule, parse_schedule
from sallang.places.hours import DayHours, HolidayClosure, MonthlyClosure, Weekday

DAYTIME = DayHours(open="09:00", close="18:00")
MORNING = DayHours(open="09:00", close="13:00")
WORKING_DAYS = dict.fromkeys(["mon", "tue", "wed", "thu", "fri"], DAYTIME)


@pytest.mark.parametrize(
    "text",
    [
        "월~금 09:00~18:00, 토 09:00~13:00",
        "월~금09:00~18:00 토09:00~13:00",
        "월~금, 9:00 - 18:00, 토 9:00~13:00,",
        "월,화, 수~금 09:00~18:00, 토요일 09:00~13:00",
    ],
)
def test_spacing_and_commas_do_not_matter(text):
    assert parse_schedule(text, "매주 일요일") == Schedule(WORKING_DAYS | {"sat": MORNING})


def test_weekday_range_wraps_past_sunday():
    assert set(Weekday) - set(parse_schedule("수~월 09:00~18:00", "매주 화요일").hours) == {"tue"}


@pytest.mark.parametrize(
    ("times", "expected_close"),
    [("18:00~02:00", "02:00"), ("09:00~25:00", "01:00"), ("00:00~24:00", "24:00")],
)
def test_range_may_end_at_or_after_midnight(times, expected_close):
    assert parse_schedule(f"매일 {times}", "연중무휴").hours["mon"].close == expected_close


@pytest.mark.parametrize("times", ["변동", "9:00~2:30", "09:00~09:00", "15:00~11:00"])
def test_variable_or_ambiguous_day_is_unknown(times):
    schedule = parse_schedule(f"월~금 09:00~18:00, 토 {times}", "매주 일요일")

    assert schedule.hours == WORKING_DAYS | {"sat": None}


@pytest.mark.parametrize(
    ("hours_text", "days_off_text"),
    [
        pytest.param("월~토 09:00~18:00", "연중무휴", id="left out"),
        pytest.param("매일 09:00~18:00", "매주 일요일", id="open and closed"),
        pytest.param("매일 09:00~18:00, 일 09:00~13:00", "연중무휴", id="two ranges"),
        pytest.param("매일 09:00~18:00", "격주 일요일", id="alternate weeks"),
    ],
)
def test_day_that_is_left_out_or_contradicted_is_unknown(hours_text, days_off_text):
    assert parse_schedule(hours_text, days_off_text).hours["sun"] is None


def test_partly_unknown_schedule_keeps_the_text():
    schedule = parse_schedule("매일 09:00~18:00", "격주 일요일")

    assert schedule.hours_text == "매일 09:00~18:00 · 휴무: 격주 일요일"


@pytest.mark.parametrize(
    ("hours_text", "days_off_text"),
    [
        ("매일 하절기 09:00~18:00, 동절기 09:00~17:00", "연중무휴"),
        ("매일 3~10월 09:00~18:00, 11~2월 09:00~17:00", "연중무휴"),
        ("월~금 10:00~18:30(토 15:30)", "연중무휴"),
        ("월~토, 2째주 일 09:00~22:00", "연중무휴"),
        ("월~금 09:00~13:0", "연중무휴"),
        ("일출~일몰", "연중무휴"),
        ("매일 09:00~18:00", "12~2월"),
        ("매일 09:00~18:00", "마트 휴무일"),
        ("매일 09:00~18:00", "매달 4째주 일요일, 매달 10일"),
    ],
)
def test_unsafe_text_is_kept_as_written(hours_text, days_off_text):
    schedule = parse_schedule(hours_text, days_off_text)

    assert schedule.hours is None
    assert schedule.hours_text.startswith(hours_text)
    assert schedule.hours_text.endswith(days_off_text)


@pytest.mark.parametrize(
    ("hours_text", "days_off_text", "expected_holiday_hours"),
    [
        ("월~금 09:00~18:00, 토, 법정공휴일 09:00~13:00", "매주 일요일", MORNING),
        ("월~금 09:00~18:00", "매주 토, 일, 법정공휴일", "closed"),
        ("매일 09:00~18:00, 법정공휴일 09:00~13:00", "법정공휴일", "unknown"),
        ("매일 09:00~18:00", "크리스마스", "unknown"),
        ("매일 09:00~18:00", "연중무휴", None),
    ],
)
def test_public_holiday_hours(hours_text, days_off_text, expected_holiday_hours):
    assert parse_schedule(hours_text, days_off_text).holiday_hours == expected_holiday_hours


@pytest.mark.parametrize(
    ("text", "expected_weeks"),
    [
        ("2, 4째주 월요일", [2, 4]),
        ("둘째주 넷째주 월요일", [2, 4]),
        ("매달 1, 3번째 월요일 정기 휴무", [1, 3]),
        ("매주 일요일, 매달 마지막 주 월요일", [-1]),
    ],
)
def test_monthly_closures(text, expected_weeks):
    assert parse_schedule("월~토 09:00~18:00", text).closure_rules == [
        MonthlyClosure(weekday="mon", week=week) for week in expected_weeks
    ]


@pytest.mark.parametrize(
    ("text", "expected_holidays"),
    [
        ("설, 추석 당일", ["seollal", "chuseok"]),
        ("1월1일, 설, 추석 연휴", ["new_year", "seollal_period", "chuseok_period"]),
    ],
)
def test_named_holiday_closures(text, expected_holidays):
    assert parse_schedule("매일 09:00~18:00", text).closure_rules == [
        HolidayClosure(holiday=holiday) for holiday in expected_holidays
    ]


@pytest.mark.parametrize(
    ("text", "expected_times"),
    [("매일 15:00~11:00", ("15:00", "11:00")), ("매일 00:00~24:00", None), ("변동", None)],
)
def test_stay_times_need_a_check_out_on_the_next_day(text, expected_times):
    assert parse_stay_times(text) == expected_times


day_hours = st.builds(
    lambda open_hour, duration: DayHours(
        open=f"{open_hour:02}:00", close=f"{open_hour + duration:02}:30"
    ),
    st.integers(0, 12),
    st.integers(0, 11),
)


@given(st.dictionaries(st.sampled_from(Weekday), day_hours, min_size=1))
def test_formatted_week_round_trips(hours):
    letters = dict(zip(Weekday, "월화수목금토일", strict=True))
    hours_text = ", ".join(
        f"{letters[day]} {times.open}~{times.close}" for day, times in hours.items()
    )
    days_off_text = ", ".join(letters[day] for day in Weekday if day not in hours)

    assert parse_schedule(hours_text, days_off_text) == Schedule(hours)


TOKENS = ["매일", "월", "일", "~", ",", " ", "09:00", "24:00", "29:59", "2", "째주", "설", "공휴일"]
token_text = st.lists(st.sampled_from(TOKENS), min_size=1, max_size=10).map("".join)


@given(token_text, token_text)
def test_any_text_is_parsed_or_kept(hours_text, days_off_text):
    schedule = parse_schedule(hours_text, days_off_text)

    assert schedule.hours or hours_text in schedule.hours_text
