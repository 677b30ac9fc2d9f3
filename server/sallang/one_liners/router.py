import uuid
from datetime import timedelta
from http import HTTPStatus

from fastapi import APIRouter

from sallang.accounts.authentication import CurrentUser, UnsuspendedUser
from sallang.context import Context
from sallang.core.clock import CurrentTime
from sallang.core.database import DatabaseSession
from sallang.core.pagination import Page, Pagination
from sallang.core.rate_limits import RateLimit, consume_rate_limit
from sallang.core.routing import BlockingRoute
from sallang.one_liners import service
from sallang.one_liners.schemas import OneLinerRequest, OneLinerResponse

ONE_LINER_LIMIT = RateLimit("one_liner", 30, timedelta(hours=1))

router = APIRouter(tags=["one-liners"], route_class=BlockingRoute)


@router.get("/places/{place_id}/oneliners")
def list_one_liners(
    place_id: uuid.UUID, user: CurrentUser, session: DatabaseSession, page_request: Pagination
) -> Page[OneLinerResponse]:
    return service.list_one_liners(session, place_id, user.id, page_request)


@router.post("/oneliners", status_code=HTTPStatus.CREATED)
def create_one_liner(
    body: OneLinerRequest,
    user: UnsuspendedUser,
    session: DatabaseSession,
    context: Context,
    current_time: CurrentTime,
) -> OneLinerResponse:
    consume_rate_limit(session, context.settings, ONE_LINER_LIMIT, str(user.id), current_time)
    return service.create_one_liner(session, user.id, body, current_time)


@router.delete("/oneliners/{one_liner_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_one_liner(one_liner_id: uuid.UUID, user: CurrentUser, session: DatabaseSession) -> None:
    service.delete_one_liner(session, one_liner_id, user.id)
