import uuid
from datetime import timedelta
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query

from sallang.accounts.authentication import CurrentUser, UnsuspendedUser
from sallang.context import Context
from sallang.core.clock import CurrentTime
from sallang.core.database import DatabaseSession
from sallang.core.pagination import Page, Pagination
from sallang.core.rate_limits import RateLimit, consume_rate_limit
from sallang.core.routing import BlockingRoute
from sallang.places.admission import DogSize
from sallang.reviews import service
from sallang.reviews.listing import list_place_reviews, read_review
from sallang.reviews.models import Space
from sallang.reviews.schemas import ReviewContent, ReviewRequest, ReviewResponse

REVIEW_LIMIT = RateLimit("review", 30, timedelta(hours=1))

router = APIRouter(tags=["reviews"], route_class=BlockingRoute)


@router.get("/places/{place_id}/reviews")
def list_reviews(
    place_id: uuid.UUID,
    user: CurrentUser,
    session: DatabaseSession,
    page_request: Pagination,
    dog_size: Annotated[DogSize | None, Query(alias="dogSize")] = None,
    space: Space | None = None,
) -> Page[ReviewResponse]:
    return list_place_reviews(session, place_id, user.id, page_request, dog_size, space)


@router.post("/reviews", status_code=HTTPStatus.CREATED)
def create_review(
    body: ReviewRequest,
    user: UnsuspendedUser,
    session: DatabaseSession,
    context: Context,
    current_time: CurrentTime,
) -> ReviewResponse:
    """Review a place. A second review of the same place gives 409 `review_exists`."""
    consume_rate_limit(session, context.settings, REVIEW_LIMIT, str(user.id), current_time)
    return service.create_review(session, user.id, body, current_time)


@router.get("/reviews/{review_id}")
def get_review(review_id: uuid.UUID, user: CurrentUser, session: DatabaseSession) -> ReviewResponse:
    return read_review(session, review_id, user.id)


@router.put("/reviews/{review_id}")
def update_review(
    review_id: uuid.UUID,
    body: ReviewContent,
    user: UnsuspendedUser,
    session: DatabaseSession,
    current_time: CurrentTime,
) -> ReviewResponse:
    return service.update_review(session, review_id, user.id, body, current_time)


@router.delete("/reviews/{review_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_review(review_id: uuid.UUID, user: CurrentUser, session: DatabaseSession) -> None:
    service.delete_review(session, review_id, user.id)
