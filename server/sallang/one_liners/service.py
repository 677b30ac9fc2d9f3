import uuid
from datetime import datetime

from sqlalchemy import Uuid, bindparam, delete, func, select
from sqlalchemy.orm import Session

from sallang.core.clock import get_start_of_day, to_seoul_date
from sallang.core.errors import NotFoundError
from sallang.core.idempotency import upsert_once
from sallang.core.pagination import MICROSECOND, Page, PageRequest
from sallang.core.rows import read_page
from sallang.moderation.visibility import is_visible_to
from sallang.one_liners.models import OneLiner
from sallang.one_liners.schemas import OneLinerRequest, OneLinerResponse
from sallang.places.service import require_listed_place

VIEWER_ID = bindparam("viewer_id", type_=Uuid)
SELECT_ONE_LINERS = select(
    OneLiner.id,
    OneLiner.text,
    OneLiner.created_at,
    OneLiner.author_id.is_not_distinct_from(VIEWER_ID).label("is_author"),
).where(OneLiner.place_id == bindparam("place_id"), is_visible_to(OneLiner, VIEWER_ID))
SELECT_LATEST_TIME = select(func.max(OneLiner.created_at)).where(
    OneLiner.place_id == bindparam("place_id")
)
DELETE_OWN_ONE_LINER = (
    delete(OneLiner)
    .filter_by(id=bindparam("one_liner_id"), author_id=bindparam("author_id"))
    .returning(OneLiner.id)
)


def list_one_liners(
    session: Session, place_id: uuid.UUID, viewer_id: uuid.UUID, page_request: PageRequest
) -> Page[OneLinerResponse]:
    parameters = {"place_id": place_id, "viewer_id": viewer_id}
    return read_page(session, SELECT_ONE_LINERS, parameters, page_request, OneLinerResponse)


def get_anonymous_time(session: Session, place_id: uuid.UUID, current_time: datetime) -> datetime:
    """Return the start of the day, plus the microseconds that order the place's one-liners.

    The real time would link a one-liner to the named review that its author wrote a minute before.
    """
    start_of_day = get_start_of_day(to_seoul_date(current_time))
    latest_time = session.connection().scalar(SELECT_LATEST_TIME, {"place_id": place_id})
    return max(start_of_day, latest_time + MICROSECOND) if latest_time else start_of_day


def create_one_liner(
    session: Session, author_id: uuid.UUID, request: OneLinerRequest, current_time: datetime
) -> OneLinerResponse:
    require_listed_place(session, request.place_id)
    created_at = get_anonymous_time(session, request.place_id, current_time)
    values = dict(request) | {"author_id": author_id, "created_at": created_at}
    one_liner, _ = upsert_once(session, OneLiner, values, owner_column="author_id")
    return OneLinerResponse(
        id=one_liner.id, text=one_liner.text, is_author=True, created_at=one_liner.created_at
    )


def delete_one_liner(session: Session, one_liner_id: uuid.UUID, author_id: uuid.UUID) -> None:
    parameters = {"one_liner_id": one_liner_id, "author_id": author_id}
    if session.connection().scalar(DELETE_OWN_ONE_LINER, parameters) is None:
        raise NotFoundError("not_found", f"You have no one-liner with the id {one_liner_id}.")
