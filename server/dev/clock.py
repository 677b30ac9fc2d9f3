from datetime import UTC, datetime, timedelta


class AdjustableClock:
    """A clock that can be set, and keeps running from there."""

    def __init__(self) -> None:
        self.offset = timedelta()

    def get_current_time(self) -> datetime:
        return datetime.now(UTC) + self.offset

    def set_current_time(self, current_time: datetime | None) -> None:
        """Set the clock, or return to system time if `current_time` is None."""
        self.offset = current_time - datetime.now(UTC) if current_time else timedelta()
