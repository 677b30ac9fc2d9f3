"""Fixed-window rate limits, counted in PostgreSQL so that they hold across API processes."""

import hmac
import ipaddress
import math
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any

from fastapi import Depends, Request
from sqlalchemy import bindparam, case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, Session, mapped_column

from sallang.core.clock import CurrentTime
from sallang.core.database import DatabaseSession
from sallang.core.errors import RateLimitError
from sallang.core.models import Base
from sallang.core.settings import Settings

# One IPv6 subscriber controls a whole network of this prefix length.
IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_request_count: int
    window: timedelta


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"
    __table_args__ = ({"prefixes": ["UNLOGGED"]},)

    # An HMAC, so that the table holds no client address.
    key: Mapped[bytes] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime]


IS_EXPIRED = RateLimitCounter.expires_at <= bindparam("current_time")
INCREMENT_COUNTER = (
    insert(RateLimitCounter)
    .values(key=bindparam("counter_key"), request_count=1, expires_at=bindparam("window_end"))
    .on_conflict_do_update(
        index_elements=[RateLimitCounter.key],
        set_={
            "request_count": case((IS_EXPIRED, 1), else_=RateLimitCounter.request_count + 1),
            "expires_at": case(
                (IS_EXPIRED, bindparam("window_end")), else_=RateLimitCounter.expires_at
            ),
        },
    )
    .returning(RateLimitCounter.request_count, RateLimitCounter.expires_at)
)


def consume_rate_limit(
    session: Session, settings: Settings, limit: RateLimit, subject: str, current_time: datetime
) -> None:
    """Count one request by `subject` in the caller's transaction, or raise `RateLimitError`."""
    counter_key = hmac.digest(
        settings.secret_key.get_secret_value().encode(),
        f"{limit.name}:{subject}".encode(),
        "sha256",
    )
    parameters = {
        "counter_key": counter_key,
        "current_time": current_time,
        "window_end": current_time + limit.window,
    }
    request_count, expires_at = session.connection().execute(INCREMENT_COUNTER, parameters).one()
    max_request_count = limit.max_request_count * settings.rate_limit_multiplier
    if request_count > max_request_count:
        raise RateLimitError(
            f"{limit.name} is limited to {max_request_count} requests per {limit.window}.",
            retry_after_seconds=math.ceil((expires_at - current_time).total_seconds()),
        )


def enforce_rate_limit(
    session: Session, settings: Settings, limit: RateLimit, subject: str, current_time: datetime
) -> None:
    """Count one request and commit `session`, so that a request that later fails still counts.

    Call it before the request's first write.
    """
    consume_rate_limit(session, settings, limit, subject, current_time)
    session.commit()


def get_client_network(request: Request) -> str:
    host = request.client.host if request.client else ""
    if ":" not in host:
        return host
    address = ipaddress.IPv6Address(host)
    network = ipaddress.IPv6Network((address, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)


def limit_per_address(limit: RateLimit) -> Any:
    """Return a route dependency that applies `limit` to each client address."""

    def count_request(
        request: Request, session: DatabaseSession, current_time: CurrentTime
    ) -> None:
        settings = request.app.state.context.settings
        enforce_rate_limit(session, settings, limit, get_client_network(request), current_time)

    return Depends(count_request)


def delete_expired_counters(session: Session, current_time: datetime) -> None:
    session.execute(delete(RateLimitCounter).where(RateLimitCounter.expires_at <= current_time))
