"""Hypothesis strategies for opening hours."""

from datetime import datetime, timedelta

from hypothesis import strategies as st

from sallang.core.clock import SEOUL_TIME_ZONE
from sallang.places.hours import (
    MINUTES_PER_DAY,
    DayHours,
    HolidayClosure,
    MonthlyClosure,
    Weekday,
)

# A coarse step makes instants coincide with opening and closing times often.
STEP_MINUTES = 120
STEPS_PER_DAY = MINUTES_PER_DAY // STEP_MINUTES
# The 40 days from here hold Seollal, its substitute holiday, 1 March and two month ends.
FIRST_INSTANT = datetime(2027, 1, 25, tzinfo=SEOUL_TIME_ZONE)


def format_step(step):
    return f"{step % STEPS_PER_DAY * STEP_MINUTES // 60:02}:00"


@st.composite
def draw_day_hours(draw):
    open_step = draw(st.integers(0, STEPS_PER_DAY - 1))
    offset_count = draw(st.sampled_from([1, 3]))
    offsets = draw(
        st.sets(st.integers(1, STEPS_PER_DAY - 1), min_size=offset_count, max_size=offset_count)
    )
    *break_times, close_time = (format_step(open_step + offset) for offset in sorted(offsets))
    break_fields = dict(zip(["break_start", "break_end"], break_times, strict=False))
    return DayHours(open=format_step(open_step), close=close_time, **break_fields)


DAY_HOURS = draw_day_hours() | st.just(DayHours(open="00:00", close="24:00"))
SCHEDULES = st.fixed_dictionaries(
    {
        "hours": st.dictionaries(st.sampled_from(Weekday), DAY_HOURS | st.none(), min_size=4),
        "holiday_hours": st.sampled_from([None, "closed", "unknown"]) | DAY_HOURS,
        "closure_rules": st.lists(
            st.builds(MonthlyClosure) | st.builds(HolidayClosure), max_size=3
        ),
    }
)
INSTANTS = st.integers(0, 40 * STEPS_PER_DAY).map(
    lambda step: FIRST_INSTANT + timedelta(minutes=step * STEP_MINUTES)
)
