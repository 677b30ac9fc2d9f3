"""Reading a care team's log."""

import uuid
from datetime import date, timedelta

from sqlalchemy import Uuid, bindparam, exists, func, select, true, tuple_
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.orm import Session

from sallang.accounts.models import User
from sallang.care_log.models import COUNTER_TYPES, LogEntry
from sallang.care_log.schemas import LogDay
from sallang.core.clock import get_start_of_day
from sallang.core.json_rows import aggregate_rows
from sallang.core.pagination import PageRequest, create_page
from sallang.core.rows import AnySelect
from sallang.core.sql_parameters import inline_integer
from sallang.dogs.membership import IS_REQUESTED_DOG, has_membership, require_member
from sallang.dogs.models import CareMember

# Large enough that a household's day is one request.
DAY_PAGE_SIZE = 500
PREVIOUS_ENTRY_LOOKBACK = timedelta(days=7)


def select_day_entries() -> AnySelect:
    return (
        select(
            LogEntry.id,
            LogEntry.dog_id,
            LogEntry.type,
            LogEntry.occurred_at,
            LogEntry.value,
            LogEntry.photo_url,
            LogEntry.author_id,
            select(User.nickname).where(User.id == LogEntry.author_id).label("author_nickname"),
        )
        .join(CareMember, CareMember.dog_id == LogEntry.dog_id)
        .where(
            IS_REQUESTED_DOG,
            LogEntry.occurred_at >= bindparam("day_start"),
            LogEntry.occurred_at < bindparam("day_end"),
            tuple_(LogEntry.occurred_at, LogEntry.id)
            < tuple_(
                bindparam("last_time", type_=LogEntry.occurred_at.type),
                bindparam("last_id", type_=Uuid),
            ),
        )
        .order_by(LogEntry.occurred_at.desc(), LogEntry.id.desc())
        .limit(inline_integer(DAY_PAGE_SIZE + 1))
    )


def select_previous_entries() -> AnySelect:
    counter_types = array([counter_type.value for counter_type in COUNTER_TYPES])
    counters = func.unnest(counter_types).table_valued("type").render_derived("counters")
    previous_entry = (
        select(LogEntry.occurred_at)
        .where(
            LogEntry.dog_id == CareMember.dog_id,
            LogEntry.type == counters.c.type,
            LogEntry.occurred_at >= bindparam("lookback_start"),
            LogEntry.occurred_at < bindparam("day_start"),
        )
        .order_by(LogEntry.occurred_at.desc())
        .limit(inline_integer(1))
        .lateral("previous_entry")
    )
    return (
        select(CareMember.dog_id, counters.c.type, previous_entry.c.occurred_at)
        .select_from(CareMember)
        .join(counters, true())
        .join(previous_entry, true())
        .where(IS_REQUESTED_DOG)
    )


SELECT_DAY = select(aggregate_rows(select_day_entries()), aggregate_rows(select_previous_entries()))
SELECT_IS_PHOTO_READABLE = select(
    exists().where(
        LogEntry.photo_url == bindparam("url"),
        has_membership(LogEntry.dog_id, bindparam("user_id")),
    )
)


def get_log_day(
    session: Session,
    user_id: uuid.UUID,
    dog_id: uuid.UUID | None,
    day: date,
    page_request: PageRequest,
) -> LogDay:
    """Return the log of `dog_id`, or of all the user's dogs when it is None."""
    day_start = get_start_of_day(day)
    day_end = day_start + timedelta(days=1)
    last_time, last_id = page_request.last_sort_key or (day_end, uuid.UUID(int=0))
    parameters = {
        "user_id": user_id,
        "dog_id": dog_id,
        "day_start": day_start,
        "day_end": day_end,
        "lookback_start": day_start - PREVIOUS_ENTRY_LOOKBACK,
        "last_time": last_time,
        "last_id": last_id,
    }
    entries, previous_entries = session.connection().execute(SELECT_DAY, parameters).one()
    if not entries and dog_id is not None:
        require_member(session, dog_id, user_id)
    log = LogDay(items=entries, previous_entries=previous_entries, next_cursor=None)
    page = create_page(log.items, page_request, lambda entry: (entry.occurred_at, entry.id))
    log.items, log.next_cursor = page.items, page.next_cursor
    return log


def can_read_log_photo(session: Session, url: str, user_id: uuid.UUID) -> bool:
    parameters = {"url": url, "user_id": user_id}
    return bool(session.connection().scalar(SELECT_IS_PHOTO_READABLE, parameters))
