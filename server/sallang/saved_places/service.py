"""A user's bookmarks."""

import uuid
from datetime import datetime

from sqlalchemy import bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from sallang.core.pagination import Page, PageRequest, create_page, paginate_statement
from sallang.places.enums import PlaceStatus
from sallang.places.models import Place
from sallang.places.schemas import PlaceSummary
from sallang.places.service import require_listed_place
from sallang.places.summaries import SUMMARY_COLUMNS, build_summary
from sallang.saved_places.models import SavedPlace

_INSERT_SAVED_PLACE = insert(SavedPlace).on_conflict_do_nothing()
# A closed place stays in the list, so that the user learns that it closed.
_SELECT_SAVED_PLACES = (
    select(*SUMMARY_COLUMNS, SavedPlace.created_at)
    .join_from(SavedPlace, Place)
    .where(SavedPlace.user_id == bindparam("user_id"), Place.status != PlaceStatus.REJECTED)
)


def add_saved_place(
    session: Session, user_id: uuid.UUID, place_id: uuid.UUID, current_time: datetime
) -> None:
    require_listed_place(session, place_id)
    row = {"user_id": user_id, "place_id": place_id, "created_at": current_time}
    session.connection().execute(_INSERT_SAVED_PLACE, row)


def remove_saved_place(session: Session, user_id: uuid.UUID, place_id: uuid.UUID) -> None:
    session.execute(delete(SavedPlace).filter_by(user_id=user_id, place_id=place_id))


def list_saved_places(
    session: Session, user_id: uuid.UUID, page_request: PageRequest, current_time: datetime
) -> Page[PlaceSummary]:
    statement = paginate_statement(
        _SELECT_SAVED_PLACES, page_request, SavedPlace.created_at, SavedPlace.place_id
    )
    rows = session.connection().execute(statement, {"user_id": user_id}).all()
    page = create_page(rows, page_request, lambda row: (row.created_at, row.id))
    items = [build_summary(row, current_time) for row in page.items]
    return Page[PlaceSummary](items=items, next_cursor=page.next_cursor)
