"""The choice of the suggested walking window."""

from collections.abc import Mapping
from datetime import datetime

from sallang.weather.readings import HOUR
from sallang.weather.situations import HourAssessment, WalkRating

PREFERRED_HOURS = range(17, 20)
EARLIEST_START_HOUR = 6
LATEST_END_HOUR = 22


def is_advice_for_tomorrow(current_hour: datetime) -> bool:
    return current_hour.hour >= PREFERRED_HOURS.stop


def find_walk_window(
    assessments: Mapping[datetime, HourAssessment], current_hour: datetime
) -> range | None:
    """Return the window's hours of the day, or None for indoor play. `current_hour` is in Seoul."""
    midnight = current_hour.replace(hour=0)
    first_hour = max(current_hour.hour, EARLIEST_START_HOUR)
    if is_advice_for_tomorrow(current_hour):
        midnight += 24 * HOUR
        first_hour = EARLIEST_START_HOUR
    day = {hour: assessments.get(midnight + hour * HOUR) for hour in range(LATEST_END_HOUR)}
    asphalt_hours = {hour for hour, item in day.items() if item and item.has_asphalt_warning}

    def is_unblocked(hour: int) -> bool:
        assessment = day[hour]
        # An hour without a forecast is acceptable only once it has passed.
        return assessment.rating is not WalkRating.BLOCKED if assessment else hour < first_hour

    if all(map(is_unblocked, PREFERRED_HOURS)):
        return PREFERRED_HOURS
    windows = [
        range(start, start + length)
        for length in range(1, len(PREFERRED_HOURS) + 1)
        for start in range(first_hour, LATEST_END_HOUR - length + 1)
    ]
    return min(
        (window for window in windows if all(map(is_unblocked, window))),
        key=lambda window: (
            -len(window),
            len(asphalt_hours.intersection(window)),
            abs(window.start - PREFERRED_HOURS.start),
        ),
        default=None,
    )
