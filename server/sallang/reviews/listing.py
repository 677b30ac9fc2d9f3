"""Reading reviews as one user sees them."""

import uuid
from functools import cache

from sqlalchemy import FromClause, Uuid, bindparam, or_, select
from sqlalchemy.orm import Session

from sallang.accounts.models import User
from sallang.core.errors import NotFoundError
from sallang.core.pagination import Page, PageRequest
from sallang.core.rows import AnySelect, read_page
from sallang.core.sql_parameters import inline_integer
from sallang.moderation.visibility import is_visible_to
from sallang.places.admission import DogSize
from sallang.reviews.models import Review, Space
from sallang.reviews.schemas import ReviewResponse
from sallang.visits.models import Visit

VIEWER_ID = bindparam("viewer_id", type_=Uuid)


def select_responses(reviews: FromClause) -> AnySelect:
    """Select the `ReviewResponse` fields of `reviews`, for the `viewer_id` parameter."""
    # OFFSET keeps this an index lookup. For a busy place, PostgreSQL would hash every visit.
    has_visited = (
        select(Visit.id)
        .where(Visit.place_id == reviews.c.place_id, Visit.user_id == reviews.c.author_id)
        .offset(inline_integer(0))
        .exists()
    )
    return select(
        reviews,
        User.nickname.label("author_nickname"),
        reviews.c.author_id.is_not_distinct_from(VIEWER_ID).label("is_author"),
        has_visited.label("has_visited"),
    ).outerjoin_from(reviews, User, User.id == reviews.c.author_id)


SELECT_REVIEWS = select_responses(Review.__table__)
SELECT_PLACE_REVIEWS = SELECT_REVIEWS.where(
    Review.place_id == bindparam("place_id"), is_visible_to(Review, VIEWER_ID)
)
SELECT_REVIEW = SELECT_REVIEWS.where(
    Review.id == bindparam("review_id"),
    or_(Review.author_id == VIEWER_ID, is_visible_to(Review, VIEWER_ID)),
)


def create_review_not_found_error(review_id: uuid.UUID) -> NotFoundError:
    return NotFoundError("not_found", f"No review has the id {review_id}.")


def read_review(session: Session, review_id: uuid.UUID, viewer_id: uuid.UUID) -> ReviewResponse:
    parameters = {"review_id": review_id, "viewer_id": viewer_id}
    row = session.connection().execute(SELECT_REVIEW, parameters).first()
    if row is None:
        raise create_review_not_found_error(review_id)
    return ReviewResponse.model_validate(row._asdict())


@cache
def select_place_reviews(dog_size: DogSize | None, space: Space | None) -> AnySelect:
    statement = SELECT_PLACE_REVIEWS
    if dog_size:
        statement = statement.where(Review.dog_size == dog_size)
    if space:
        statement = statement.where(Review.space == space)
    return statement


def list_place_reviews(
    session: Session,
    place_id: uuid.UUID,
    viewer_id: uuid.UUID,
    page_request: PageRequest,
    dog_size: DogSize | None,
    space: Space | None,
) -> Page[ReviewResponse]:
    statement = select_place_reviews(dog_size, space)
    parameters = {"place_id": place_id, "viewer_id": viewer_id}
    return read_page(session, statement, parameters, page_request, ReviewResponse)
