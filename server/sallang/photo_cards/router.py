import uuid

from fastapi import APIRouter

from sallang.accounts.authentication import CurrentUser
from sallang.core.database import DatabaseSession
from sallang.core.pagination import Page, Pagination
from sallang.core.routing import BlockingRoute
from sallang.photo_cards import service
from sallang.photo_cards.schemas import PhotoCard

router = APIRouter(tags=["photo cards"], route_class=BlockingRoute)


@router.get("/photo-cards")
def list_photo_cards(
    user: CurrentUser, session: DatabaseSession, page_request: Pagination
) -> Page[PhotoCard]:
    """List one card for each of the user's dogs and each place it visited, latest visit first."""
    return service.list_cards(session, user.id, page_request)


@router.get("/photo-cards/{dog_id}/{place_id}")
def get_photo_card(
    dog_id: uuid.UUID, place_id: uuid.UUID, user: CurrentUser, session: DatabaseSession
) -> PhotoCard:
    return service.get_card(session, user.id, dog_id, place_id)
