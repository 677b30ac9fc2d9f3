import uuid
from datetime import timedelta
from http import HTTPStatus

from fastapi import APIRouter

from sallang.accounts.authentication import CurrentUser, limit_per_user
from sallang.core.clock import CurrentTime
from sallang.core.database import DatabaseSession
from sallang.core.pagination import Page, Pagination
from sallang.core.rate_limits import RateLimit
from sallang.core.routing import BlockingRoute
from sallang.moderation import blocks, flags
from sallang.moderation.schemas import BlockResponse, FlagRequest, FlagResponse

FLAG_LIMIT = RateLimit("flag_creation", 30, timedelta(hours=1))

router = APIRouter(tags=["moderation"], route_class=BlockingRoute)


@router.post("/flags", status_code=HTTPStatus.CREATED, dependencies=[limit_per_user(FLAG_LIMIT)])
def create_flag(
    body: FlagRequest, user: CurrentUser, session: DatabaseSession, current_time: CurrentTime
) -> FlagResponse:
    """Report content to the moderators. A flagged one-liner is also hidden for the reporter."""
    return flags.create_flag(session, user.id, body, current_time)


@router.get("/me/blocks")
def list_blocks(
    user: CurrentUser, session: DatabaseSession, page_request: Pagination
) -> Page[BlockResponse]:
    return blocks.list_blocks(session, user.id, page_request)


@router.put("/me/blocks/{user_id}", status_code=HTTPStatus.NO_CONTENT)
def block_user(
    user_id: uuid.UUID, user: CurrentUser, session: DatabaseSession, current_time: CurrentTime
) -> None:
    blocks.block_user(session, user.id, user_id, current_time)


@router.delete("/me/blocks/{user_id}", status_code=HTTPStatus.NO_CONTENT)
def unblock_user(user_id: uuid.UUID, user: CurrentUser, session: DatabaseSession) -> None:
    blocks.unblock_user(session, user.id, user_id)
