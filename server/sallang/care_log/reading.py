"""Reading a care team's log."""

import uuid
from datetime import date, timedelta
from typing import Any

from sqlalchemy import (
    CompoundSelect,
    Uuid,
    bindparam,
    column,
    exists,
    literal,
    null,
    or_,
    select,
    true,
    tuple_,
    union_all,
)
from sqlalchemy.orm import Session

from sallang.accounts.models import User
from sallang.care_log.models import COUNTER_TYPES, LogEntry
from sallang.care_log.schemas import EntryOccurrence, EntryResponse, LogDay
from sallang.core.clock import get_start_of_day
from sallang.core.pagination import PageRequest, create_page
from sallang.dogs.membership import has_membership, require_member
from sallang.dogs.models import CareMember

# Large enough that a household's day is one request.
DAY_PAGE_SIZE = 500
PREVIOUS_ENTRY_LOOKBACK = timedelta(days=7)


def build_day_statement() -> CompoundSelect[*tuple[Any, ...]]:
    """Select a page of the day's entries, and the previous entries as rows with a null `id`."""
    dog_id = bindparam("dog_id", type_=Uuid)
    is_selected_dog = (
        CareMember.user_id == bindparam("user_id"),
        or_(CareMember.dog_id == dog_id, dog_id.is_(None)),
    )
    day_entries = (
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
            *is_selected_dog,
            LogEntry.occurred_at >= bindparam("day_start"),
            LogEntry.occurred_at < bindparam("day_end"),
            tuple_(LogEntry.occurred_at, LogEntry.id)
            < tuple_(
                bindparam("last_time", type_=LogEntry.occurred_at.type),
                bindparam("last_id", type_=Uuid),
            ),
        )
        .order_by(LogEntry.occurred_at.desc(), LogEntry.id.desc())
        .limit(DAY_PAGE_SIZE + 1)
    )
    counters = union_all(
        *(select(literal(value, LogEntry.type.type).label("type")) for value in COUNTER_TYPES)
    ).subquery("counters")
    previous_entry = (
        select(LogEntry.occurred_at)
        .where(
            LogEntry.dog_id == CareMember.dog_id,
            LogEntry.type == counters.c.type,
            LogEntry.occurred_at >= bindparam("lookback_start"),
            LogEntry.occurred_at < bindparam("day_start"),
        )
        .order_by(LogEntry.occurred_at.desc())
        .limit(1)
        .lateral("previous_entry")
    )
    previous_entries = (
        select(
            null(),
            CareMember.dog_id,
            counters.c.type,
            previous_entry.c.occurred_at,
            *(null() for _ in range(4)),
        )
        .select_from(CareMember)
        .join(counters, true())
        .join(previous_entry, true())
        .where(*is_selected_dog)
    )
    return union_all(day_entries, previous_entries).order_by(
        column("occurred_at").desc(), column("id").desc()
    )


SELECT_DAY = build_day_statement()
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
    rows = session.connection().execute(SELECT_DAY, parameters).all()
    if not rows and dog_id is not None:
        require_member(session, dog_id, user_id)
    entries = [EntryResponse.model_validate(row._asdict()) for row in rows if row.id]
    page = create_page(entries, page_request, lambda entry: (entry.occurred_at, entry.id))
    return LogDay(
        items=page.items,
        next_cursor=page.next_cursor,
        previous_entries=[
            EntryOccurrence.model_validate(row._asdict()) for row in rows if row.id is None
        ],
    )


def can_read_log_photo(session: Session, url: str, user_id: uuid.UUID) -> bool:
    return bool(session.scalar(SELECT_IS_PHOTO_READABLE, {"url": url, "user_id": user_id}))
