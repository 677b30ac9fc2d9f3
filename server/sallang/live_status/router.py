from http import HTTPStatus

from fastapi import APIRouter

from sallang.accounts.authentication import CurrentUser
from sallang.core.clock import CurrentTime
from sallang.core.database import DatabaseSession
from sallang.core.routing import BlockingRoute
from sallang.live_status import service
from sallang.live_status.schemas import LiveStatusRegistration

router = APIRouter(tags=["live status"], route_class=BlockingRoute)


@router.put("/me/live-status", status_code=HTTPStatus.NO_CONTENT)
def register_live_status(
    body: LiveStatusRegistration,
    user: CurrentUser,
    session: DatabaseSession,
    current_time: CurrentTime,
) -> None:
    """Push changes to this phone's live status for the next 8 hours."""
    service.register_live_status(session, user, body, current_time)


@router.delete("/me/live-status", status_code=HTTPStatus.NO_CONTENT)
def unregister_live_status(user: CurrentUser, session: DatabaseSession) -> None:
    service.unregister_live_status(session, user.credential_id)
