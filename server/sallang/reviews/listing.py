"""Reading reviews as one user sees them."""

import uuid
from functools import cache
from typing import Any

from sqlalchemy import Select, Uuid, bindparam, exists, or_, select
from sqlalchemy.orm import Session

from sallang.accounts.models import User
from sallang.core.errors import NotFoundError
from sallang.core.pagination import Page, PageRequest, create_page, paginate_statement
from sallang.moderation.visibility import is_visible_to
from sallang.places.admission import DogSize
from sallang.reviews.models import Review, Space
from sallang.reviews.schemas import ReviewResponse
from sallang.visits.models import Visit

VIEWER_ID = bindparam("viewer_id", type_=Uuid)
IS_AUTHOR = Review.author_id.is_not_distinct_from(VIEWER_ID)
HAS_VISITED = exists().where(Visit.place_id == Review.place_id, Visit.user_id == Review.author_id)

SELECT_REVIEWS = (
    select(
        *Review.__table__.columns,
        User.nickname.label("author_nickname"),
        IS_AUTHOR.label("is_author"),
        HAS_VISITED.label("has_visited"),
    )
    .select_from(Review)
    .outerjoin(User, User.id == Review.author_id)
)
SELECT_VISIBLE_REVIEWS = SELECT_REVIEWS.where(is_visible_to(Review, VIEWER_ID))
SELECT_REVIEW = SELECT_REVIEWS.where(
    Review.id == bindparam("review_id"), or_(IS_AUTHOR, is_visible_to(Review, VIEWER_ID))
)


def create_review_not_found_error(review_id: uuid.UUID) -> NotFoundError:
    return NotFoundError("not_found", f"No review has the id {review_id}.")


def read_review(session: Session, review_id: uuid.UUID, viewer_id: uuid.UUID) -> ReviewResponse:
    parameters = {"review_id": review_id, "viewer_id": viewer_id}
    row = session.connection().execute(SELECT_REVIEW, parameters).first()
    if row is None:
        raise create_review_not_found_error(review_id)
    return ReviewResponse.model_validate(row._asdict())


def read_review_page(
    session: Session,
    statement: Select[*tuple[Any, ...]],
    viewer_id: uuid.UUID,
    page_request: PageRequest,
    **parameters: Any,
) -> Page[ReviewResponse]:
    """Return a page, newest first, of a statement that extends `SELECT_REVIEWS`."""
    page_statement = paginate_statement(statement, page_request, Review.created_at, Review.id)
    rows = session.connection().execute(page_statement, {"viewer_id": viewer_id, **parameters})
    reviews = [ReviewResponse.model_validate(row._asdict()) for row in rows]
    return create_page(reviews, page_request, lambda review: (review.created_at, review.id))


@cache
def select_place_reviews(dog_size: DogSize | None, space: Space | None) -> Select[*tuple[Any, ...]]:
    statement = SELECT_VISIBLE_REVIEWS.where(Review.place_id == bindparam("place_id"))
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
    dog_size: DogSize | None = None,
    space: Space | None = None,
) -> Page[ReviewResponse]:
    statement = select_place_reviews(dog_size, space)
    return read_review_page(session, statement, viewer_id, page_request, place_id=place_id)
