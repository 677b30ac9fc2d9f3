import uuid
from datetime import timedelta
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query

from sallang.accounts.authentication import CurrentUser, UnsuspendedUser
from sallang.context import Context
from sallang.core.clock import CurrentTime, to_seoul_date
from sallang.core.database import DatabaseSession
from sallang.core.pagination import Page, Pagination
from sallang.core.rate_limits import RateLimit, consume_rate_limit
from sallang.core.routing import BlockingRoute
from sallang.core.schemas import RequestDate
from sallang.owners import claims, replies, shops, weekly_report
from sallang.owners.schemas import (
    ClaimRequest,
    ClaimResponse,
    ReplyRequest,
    Shop,
    ShopRegistration,
    ShopUpdate,
    WeeklyReport,
)
from sallang.places.schemas import PlaceDetail
from sallang.places.service import get_place_detail
from sallang.reviews.schemas import ReviewResponse

CLAIM_LIMIT = RateLimit("owner_claim", 20, timedelta(hours=1))
VIEW_LIMIT = RateLimit("place_view", 300, timedelta(days=1))

router = APIRouter(tags=["owners"], route_class=BlockingRoute)


@router.post("/owner-claims", status_code=HTTPStatus.CREATED)
def submit_claim(
    body: ClaimRequest,
    user: UnsuspendedUser,
    session: DatabaseSession,
    context: Context,
    current_time: CurrentTime,
) -> ClaimResponse:
    """Claim a place. A pending or approved claim of the same user gives 409 `claim_exists`."""
    consume_rate_limit(session, context.settings, CLAIM_LIMIT, str(user.id), current_time)
    return claims.submit_claim(session, user.id, body, current_time)


@router.delete("/owner-claims/{claim_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_claim(claim_id: uuid.UUID, user: CurrentUser, session: DatabaseSession) -> None:
    """Withdraw a claim. An approved one takes the ownership with it."""
    claims.delete_claim(session, claim_id, user.id)


@router.post("/shops", status_code=HTTPStatus.CREATED)
def register_shop(
    body: ShopRegistration,
    user: UnsuspendedUser,
    session: DatabaseSession,
    context: Context,
    current_time: CurrentTime,
) -> ClaimResponse:
    """Register a pending place and claim it. If either fails, neither is stored."""
    consume_rate_limit(session, context.settings, CLAIM_LIMIT, str(user.id), current_time)
    return claims.register_shop(session, user.id, body, current_time)


@router.get("/me/shops")
def list_shops(
    user: CurrentUser, session: DatabaseSession, current_time: CurrentTime
) -> Page[Shop]:
    """List every place that the user has claimed, in one page."""
    return Page(items=shops.list_shops(session, user.id, current_time), next_cursor=None)


@router.put("/shops/{place_id}")
def update_shop(
    place_id: uuid.UUID,
    body: ShopUpdate,
    user: UnsuspendedUser,
    session: DatabaseSession,
    current_time: CurrentTime,
) -> PlaceDetail:
    shops.update_shop(session, place_id, user.id, body, current_time)
    return get_place_detail(session, place_id, user.id, current_time)


@router.get("/shops/{place_id}/reviews")
def list_shop_reviews(
    place_id: uuid.UUID,
    user: CurrentUser,
    session: DatabaseSession,
    page_request: Pagination,
    is_unanswered_only: Annotated[bool, Query(alias="unanswered")] = False,
) -> Page[ReviewResponse]:
    return replies.list_shop_reviews(
        session, place_id, user.id, page_request, is_unanswered_only=is_unanswered_only
    )


@router.put("/reviews/{review_id}/reply", status_code=HTTPStatus.NO_CONTENT)
def save_reply(
    review_id: uuid.UUID,
    body: ReplyRequest,
    user: UnsuspendedUser,
    session: DatabaseSession,
    current_time: CurrentTime,
) -> None:
    """Write the review's one reply, or replace it."""
    replies.save_reply(session, review_id, user.id, body.text, current_time)


@router.delete("/reviews/{review_id}/reply", status_code=HTTPStatus.NO_CONTENT)
def delete_reply(review_id: uuid.UUID, user: CurrentUser, session: DatabaseSession) -> None:
    replies.delete_reply(session, review_id, user.id)


@router.get("/shops/{place_id}/report")
def get_weekly_report(
    place_id: uuid.UUID,
    user: CurrentUser,
    session: DatabaseSession,
    current_time: CurrentTime,
    end_date: Annotated[RequestDate | None, Query(alias="endDate")] = None,
) -> WeeklyReport:
    """Report the 7 days up to `endDate`, which defaults to today."""
    last_day = end_date or to_seoul_date(current_time)
    return weekly_report.build_weekly_report(session, place_id, user.id, last_day)


@router.post("/places/{place_id}/views", status_code=HTTPStatus.NO_CONTENT)
def count_place_view(
    place_id: uuid.UUID,
    user: CurrentUser,
    session: DatabaseSession,
    context: Context,
    current_time: CurrentTime,
) -> None:
    """Count an anonymous detail view. The app sends one per place and day."""
    consume_rate_limit(session, context.settings, VIEW_LIMIT, str(user.id), current_time)
    weekly_report.count_view(session, place_id, user.id, to_seoul_date(current_time))
