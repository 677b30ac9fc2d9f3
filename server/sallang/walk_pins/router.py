import uuid
from http import HTTPStatus

from fastapi import APIRouter

from sallang.accounts.authentication import CurrentUser
from sallang.core.clock import CurrentTime
from sallang.core.database import DatabaseSession
from sallang.core.pagination import Page, Pagination
from sallang.core.routing import BlockingRoute
from sallang.walk_pins import service
from sallang.walk_pins.schemas import WalkPinRequest, WalkPinResponse

router = APIRouter(tags=["walk pins"], route_class=BlockingRoute)


@router.get("/walk-pins")
def list_walk_pins(
    user: CurrentUser, session: DatabaseSession, page_request: Pagination
) -> Page[WalkPinResponse]:
    return service.list_pins(session, user.id, page_request)


@router.post("/walk-pins", status_code=HTTPStatus.CREATED)
def create_walk_pin(
    body: WalkPinRequest, user: CurrentUser, session: DatabaseSession, current_time: CurrentTime
) -> WalkPinResponse:
    return WalkPinResponse.model_validate(service.create_pin(session, user.id, body, current_time))


@router.delete("/walk-pins/{pin_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_walk_pin(pin_id: uuid.UUID, user: CurrentUser, session: DatabaseSession) -> None:
    service.delete_pin(session, pin_id, user.id)
