"""What a user has contributed, including what others can no longer see."""

import uuid
from datetime import datetime

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from sallang.activity.schemas import OwnReview
from sallang.core.pagination import Page, PageRequest, create_page, paginate_statement
from sallang.core.rows import read_page
from sallang.places.models import Place
from sallang.places.schemas import PlaceSummary
from sallang.places.summaries import SUMMARY_COLUMNS, build_summary
from sallang.reviews.listing import SELECT_REVIEWS, VIEWER_ID
from sallang.reviews.models import Review

SELECT_OWN_PLACES = select(*SUMMARY_COLUMNS, Place.created_at).where(
    Place.created_by == bindparam("user_id")
)
SELECT_OWN_REVIEWS = (
    SELECT_REVIEWS.add_columns(
        Place.name.label("place_name"), Place.category.label("place_category")
    )
    .join(Place, Place.id == Review.place_id)
    .where(Review.author_id == VIEWER_ID)
)


def list_own_places(
    session: Session, user_id: uuid.UUID, page_request: PageRequest, current_time: datetime
) -> Page[PlaceSummary]:
    statement = paginate_statement(SELECT_OWN_PLACES, page_request, Place.created_at, Place.id)
    rows = session.connection().execute(statement, {"user_id": user_id}).all()
    page = create_page(rows, page_request, lambda row: (row.created_at, row.id))
    items = [build_summary(row, current_time) for row in page.items]
    return Page[PlaceSummary](items=items, next_cursor=page.next_cursor)


def list_own_reviews(
    session: Session, user_id: uuid.UUID, page_request: PageRequest
) -> Page[OwnReview]:
    return read_page(session, SELECT_OWN_REVIEWS, {"viewer_id": user_id}, page_request, OwnReview)
