"""The injected source of time. A calendar day is a day in Asia/Seoul."""

from datetime import UTC, date, datetime, time
from typing import Annotated, Protocol
from zoneinfo import ZoneInfo

from fastapi import Depends, Request

SEOUL_TIME_ZONE = ZoneInfo("Asia/Seoul")


class Clock(Protocol):
    def get_current_time(self) -> datetime: ...


class SystemClock:
    def get_current_time(self) -> datetime:
        return datetime.now(UTC)


def to_seoul_date(instant: datetime) -> date:
    return instant.astimezone(SEOUL_TIME_ZONE).date()


def get_start_of_day(day: date) -> datetime:
    return datetime.combine(day, time.min, SEOUL_TIME_ZONE)


async def get_current_time(request: Request) -> datetime:
    clock: Clock = request.app.state.context.services.clock
    return clock.get_current_time()


CurrentTime = Annotated[datetime, Depends(get_current_time)]
