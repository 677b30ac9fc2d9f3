"""The stored feeds of a cell, and the claim that lets only one process fetch each."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, bindparam, or_, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from sallang.weather.feeds import FEED_POLICIES
from sallang.weather.grid import GridCell
from sallang.weather.models import CellFeed, Feed
from sallang.weather.readings import Series, decode_series, encode_series, keep_recent_hours

CLAIM_DURATION = timedelta(minutes=1)
MAX_CLOCK_SKEW = timedelta(minutes=1)
MAX_RETRY_DELAY_MINUTES = 60


@dataclass(frozen=True)
class StoredFeed:
    feed: Feed
    # None if the feed has not been fetched or is stale.
    payload: bytes | None
    attempted_at: datetime
    requested_at: datetime
    is_fetching: bool
    is_due: bool


CURRENT_TIME = bindparam("current_time", type_=CellFeed.attempted_at.type)
# An attempt in the future means that the clock was set back.
IS_DUE = or_(
    CellFeed.next_attempt_at <= CURRENT_TIME, CellFeed.attempted_at > CURRENT_TIME + MAX_CLOCK_SKEW
)
SELECT_CELL_FEEDS = (
    select(
        CellFeed.feed,
        CellFeed.payload,
        CellFeed.fetched_at,
        CellFeed.attempted_at,
        CellFeed.requested_at,
        CellFeed.is_fetching,
        IS_DUE,
    )
    .where(CellFeed.cell_x == bindparam("x"), CellFeed.cell_y == bindparam("y"))
    .order_by(CellFeed.feed)
)


def _is_cell(cell: GridCell) -> ColumnElement[bool]:
    return (CellFeed.cell_x == cell.x) & (CellFeed.cell_y == cell.y)


def load_feeds(session: Session, cell: GridCell, current_time: datetime) -> list[StoredFeed]:
    parameters = {"x": cell.x, "y": cell.y, "current_time": current_time}
    rows = session.connection().execute(SELECT_CELL_FEEDS, parameters)
    stored_feeds = []
    for feed, payload, fetched_at, attempted_at, requested_at, is_fetching, is_due in rows:
        if fetched_at and FEED_POLICIES[feed].is_stale(fetched_at, current_time):
            payload = None
        stored_feeds.append(
            StoredFeed(feed, payload, attempted_at, requested_at, is_fetching, is_due)
        )
    return stored_feeds


def record_cell_use(session: Session, cell: GridCell, current_time: datetime) -> None:
    """Keep the cell on the refresh schedule. The feeds of a new cell are due at once."""
    rows = [
        {
            "cell_x": cell.x,
            "cell_y": cell.y,
            "feed": feed,
            "attempted_at": current_time,
            "next_attempt_at": current_time,
            "is_fetching": False,
            "failure_count": 0,
            "requested_at": current_time,
        }
        for feed in Feed
    ]
    session.execute(
        insert(CellFeed)
        .values(rows)
        .on_conflict_do_update(
            index_elements=[CellFeed.cell_x, CellFeed.cell_y, CellFeed.feed],
            set_={"requested_at": current_time},
        )
    )


def claim_feed(session: Session, cell: GridCell, feed: Feed, current_time: datetime) -> bool:
    """Return whether the feed was due, in which case the caller must fetch it."""
    statement = (
        update(CellFeed)
        .where(_is_cell(cell), CellFeed.feed == feed, IS_DUE)
        .values(
            attempted_at=current_time,
            next_attempt_at=current_time + CLAIM_DURATION,
            is_fetching=True,
        )
    )
    return session.connection().execute(statement, {"current_time": current_time}).rowcount == 1


def list_due_cells(
    session: Session, feed: Feed, used_since: datetime, limit: int, current_time: datetime
) -> Sequence[GridCell]:
    statement = (
        select(CellFeed.cell_x, CellFeed.cell_y)
        .where(CellFeed.feed == feed, CellFeed.requested_at >= used_since, IS_DUE)
        .order_by(CellFeed.next_attempt_at)
        .limit(limit)
    )
    return [GridCell(*row) for row in session.execute(statement, {"current_time": current_time})]


def store_success(
    session: Session, cell: GridCell, feed: Feed, series: Series, current_time: datetime
) -> None:
    row = session.get(CellFeed, (*cell, feed), with_for_update=True)
    if row is None:
        return
    old_series = decode_series(row.payload) if row.payload else {}
    row.payload = encode_series(keep_recent_hours(old_series, series, current_time))
    row.fetched_at = current_time
    row.next_attempt_at = FEED_POLICIES[feed].schedule.get_next_publication_time(current_time)
    row.is_fetching = False
    row.failure_count = 0


def store_failure(session: Session, cell: GridCell, feed: Feed, current_time: datetime) -> None:
    row = session.get(CellFeed, (*cell, feed), with_for_update=True)
    if row is None:
        return
    row.failure_count += 1
    retry_delay = timedelta(minutes=min(2**row.failure_count, MAX_RETRY_DELAY_MINUTES))
    row.next_attempt_at = current_time + retry_delay
    row.is_fetching = False
