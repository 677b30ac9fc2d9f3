import pytest
from pydantic import ValidationError

from sallang.places.hours import DayHours


def build_day_hours(*times):
    return DayHours(**dict(zip(["open", "close", "break_start", "break_end"], times, strict=False)))


@pytest.mark.parametrize(
    ("times", "expected_ranges"),
    [
        (("09:00", "18:00"), [(540, 1080)]),
        (("00:00", "24:00"), [(0, 1440)]),
        (("18:00", "00:00"), [(1080, 1440)]),
        (("18:00", "02:00"), [(1080, 1560)]),
        (("11:00", "21:00", "15:00", "17:00"), [(660, 900), (1020, 1260)]),
        (("18:00", "04:00", "23:00", "01:00"), [(1080, 1380), (1500, 1680)]),
    ],
)
def test_open_ranges_count_from_the_midnight_before_opening(times, expected_ranges):
    assert build_day_hours(*times).get_open_ranges() == tuple(expected_ranges)


@pytest.mark.parametrize(
    ("times", "expected_message"),
    [
        (("9:00", "18:00"), "should match pattern"),
        (("09:00", "25:00"), "should match pattern"),
        (("24:00", "02:00"), "open must be earlier than 24:00"),
        (("09:00", "09:00"), "close must differ from open"),
        (("09:00", "18:00", "12:00"), "must be given together"),
        (("09:00", "18:00", "13:00", "12:00"), "must lie between open and close"),
        (("09:00", "18:00", "08:00", "12:00"), "must lie between open and close"),
        (("09:00", "18:00", "17:00", "18:00"), "must lie between open and close"),
    ],
)
def test_invalid_hours_name_the_cause(times, expected_message):
    with pytest.raises(ValidationError, match=expected_message):
        build_day_hours(*times)
