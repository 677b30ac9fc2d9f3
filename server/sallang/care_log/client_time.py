"""The bound on times that a phone supplies."""

from datetime import datetime, timedelta

from sallang.core.errors import FieldError

MAX_CLOCK_SKEW = timedelta(minutes=10)


def reject_future_time(occurred_at: datetime, current_time: datetime) -> None:
    if occurred_at > current_time + MAX_CLOCK_SKEW:
        message = f"at must be at most {MAX_CLOCK_SKEW} after the server's time, {current_time}."
        raise FieldError("at", "time_in_future", message)
