import uuid
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query

from sallang.accounts.authentication import CurrentUser
from sallang.care_log import reading, service
from sallang.care_log.schemas import EntryCreation, EntryFields, EntryResponse, LogDay
from sallang.core.clock import CurrentTime, to_seoul_date
from sallang.core.database import DatabaseSession
from sallang.core.pagination import CURSOR_PATTERN, PageRequest, decode_cursor
from sallang.core.routing import BlockingRoute
from sallang.core.schemas import RequestDate
from sallang.dogs.schemas import DogIdFilter

router = APIRouter(tags=["care log"], route_class=BlockingRoute)


@router.get("/log")
def get_log_day(
    user: CurrentUser,
    session: DatabaseSession,
    current_time: CurrentTime,
    dog_id: DogIdFilter = None,
    day: Annotated[RequestDate | None, Query(alias="date")] = None,
    cursor: Annotated[str | None, Query(pattern=CURSOR_PATTERN)] = None,
) -> LogDay:
    """Read a day in Asia/Seoul. The defaults are today, and all the user's dogs."""
    page_request = PageRequest(reading.DAY_PAGE_SIZE, decode_cursor(cursor) if cursor else None)
    day = day or to_seoul_date(current_time)
    return reading.get_log_day(session, user.id, dog_id, day, page_request)


@router.post("/log", status_code=HTTPStatus.CREATED)
def create_log_entry(
    body: EntryCreation, user: CurrentUser, session: DatabaseSession, current_time: CurrentTime
) -> EntryResponse:
    """Add an entry. A repeated `id` returns the stored entry and adds nothing."""
    return service.create_entry(session, user, body, current_time)


@router.put("/log/{entry_id}")
def update_log_entry(
    entry_id: uuid.UUID,
    body: EntryFields,
    user: CurrentUser,
    session: DatabaseSession,
    current_time: CurrentTime,
) -> EntryResponse:
    return service.update_entry(session, user, entry_id, body, current_time)


@router.delete("/log/{entry_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_log_entry(entry_id: uuid.UUID, user: CurrentUser, session: DatabaseSession) -> None:
    """Delete the user's own entry. An unknown id also succeeds."""
    service.delete_entry(session, user.id, entry_id)
