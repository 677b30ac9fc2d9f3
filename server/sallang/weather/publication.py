"""When the providers issue their products."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from sallang.core.clock import get_start_of_day, to_seoul_date


@dataclass(frozen=True)
class PublicationSchedule:
    # The day's first base time, from midnight in Seoul.
    offset: timedelta
    interval: timedelta
    # From a base time until its issue can be fetched.
    delay: timedelta

    def get_latest_base_time(self, current_time: datetime) -> datetime:
        first_base_time = get_start_of_day(to_seoul_date(current_time)) + self.offset
        issue_index = (current_time - self.delay - first_base_time) // self.interval
        return first_base_time + issue_index * self.interval

    def get_next_publication_time(self, current_time: datetime) -> datetime:
        return self.get_latest_base_time(current_time) + self.interval + self.delay


KMA_FORECAST_SCHEDULE = PublicationSchedule(
    offset=timedelta(hours=2), interval=timedelta(hours=3), delay=timedelta(minutes=10)
)
KMA_OBSERVATION_SCHEDULE = PublicationSchedule(
    offset=timedelta(), interval=timedelta(hours=1), delay=timedelta(minutes=10)
)
KMA_NOWCAST_SCHEDULE = PublicationSchedule(
    offset=timedelta(minutes=30), interval=timedelta(hours=1), delay=timedelta(minutes=15)
)
# The global models are issued at different times, so these two are polling schedules.
GLOBAL_MODEL_SCHEDULE = PublicationSchedule(
    offset=timedelta(), interval=timedelta(hours=3), delay=timedelta(minutes=30)
)
AIR_QUALITY_SCHEDULE = PublicationSchedule(
    offset=timedelta(), interval=timedelta(hours=6), delay=timedelta(minutes=30)
)
