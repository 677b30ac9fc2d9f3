from fastapi import APIRouter

from sallang.accounts.authentication import CurrentUser
from sallang.activity import service
from sallang.activity.schemas import OwnReview
from sallang.core.clock import CurrentTime
from sallang.core.database import DatabaseSession
from sallang.core.pagination import Page, Pagination
from sallang.core.routing import BlockingRoute
from sallang.places.schemas import PlaceSummary

router = APIRouter(tags=["activity"], route_class=BlockingRoute)


@router.get("/me/places")
def list_own_places(
    user: CurrentUser, session: DatabaseSession, page_request: Pagination, current_time: CurrentTime
) -> Page[PlaceSummary]:
    """List the places that the user registered, in any status, newest first."""
    return service.list_own_places(session, user.id, page_request, current_time)


@router.get("/me/reviews")
def list_own_reviews(
    user: CurrentUser, session: DatabaseSession, page_request: Pagination
) -> Page[OwnReview]:
    """List the user's reviews, including hidden ones, newest first."""
    return service.list_own_reviews(session, user.id, page_request)
