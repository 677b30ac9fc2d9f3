import uuid
from http import HTTPStatus

from fastapi import APIRouter

from sallang.accounts.authentication import CurrentUser
from sallang.core.clock import CurrentTime
from sallang.core.database import DatabaseSession
from sallang.core.pagination import Page, Pagination
from sallang.core.routing import BlockingRoute
from sallang.places.schemas import PlaceSummary
from sallang.saved_places import service

router = APIRouter(tags=["saved places"], route_class=BlockingRoute)


@router.get("/me/saved-places")
def list_saved_places(
    page_request: Pagination, user: CurrentUser, session: DatabaseSession, current_time: CurrentTime
) -> Page[PlaceSummary]:
    """List the user's saved places, most recently saved first."""
    return service.list_saved_places(session, user.id, page_request, current_time)


@router.put("/me/saved-places/{place_id}", status_code=HTTPStatus.NO_CONTENT)
def add_saved_place(
    place_id: uuid.UUID, user: CurrentUser, session: DatabaseSession, current_time: CurrentTime
) -> None:
    service.add_saved_place(session, user.id, place_id, current_time)


@router.delete("/me/saved-places/{place_id}", status_code=HTTPStatus.NO_CONTENT)
def remove_saved_place(place_id: uuid.UUID, user: CurrentUser, session: DatabaseSession) -> None:
    service.remove_saved_place(session, user.id, place_id)
