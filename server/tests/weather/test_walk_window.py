import pytest
from hypothesis import given
from hypothesis import strategies as st

from sallang.weather.readings import Reading
from sallang.weather.situations import assess_hours
from sallang.weather.walk_window import find_walk_window
from tests.factories.weather import create_hour


def find_window(current_hour, blocked_hours=(), known_hours=range(48), temperature=20):
    series = {
        create_hour(hour): Reading(temperature=35 if hour in blocked_hours else temperature)
        for hour in known_hours
    }
    return find_walk_window(assess_hours(series), create_hour(current_hour))


def test_evening_is_judged_on_its_own_hours():
    assert find_window(12, blocked_hours=[*range(17), 20, 21]) == range(17, 20)


@pytest.mark.parametrize(
    ("blocked_hours", "expected_window"),
    [
        ([17], range(18, 21)),
        ([19], range(16, 19)),
        (range(12, 20), range(20, 22)),
        ([12, 14, 15, 16, 17, 18, 19, 20, 21], range(13, 14)),
        (range(12, 22), None),
    ],
)
def test_blocked_evening_gives_the_longest_run_left(blocked_hours, expected_window):
    assert find_window(12, blocked_hours) == expected_window


def test_equally_long_run_avoids_hot_asphalt():
    assert find_window(7, blocked_hours=range(15, 22), temperature=26) == range(8, 11)


@pytest.mark.parametrize(
    ("current_hour", "expected_window"), [(19, range(17, 20)), (20, range(18, 21))]
)
def test_tomorrow_is_judged_from_20_00(current_hour, expected_window):
    assert find_window(current_hour, blocked_hours=[24 + 17]) == expected_window


def test_evening_in_progress_needs_no_forecast_for_its_past_hours():
    assert find_window(18, known_hours=range(18, 24)) == range(17, 20)


def test_hour_without_a_forecast_is_not_suggested():
    assert find_window(12, known_hours=range(12, 14)) == range(12, 14)


@given(st.integers(0, 19), st.sets(st.integers(0, 23)))
def test_window_is_short_unblocked_and_not_over(current_hour, blocked_hours):
    window = find_window(current_hour, blocked_hours)

    if window is None:
        assert blocked_hours >= set(range(max(current_hour, 6), 22))
    else:
        assert len(window) <= 3
        assert current_hour < window.stop <= 22
        assert blocked_hours.isdisjoint(window)
