import uuid
from http import HTTPStatus

from fastapi import APIRouter

from sallang.accounts.authentication import CurrentUser
from sallang.core.clock import CurrentTime
from sallang.core.database import DatabaseSession
from sallang.core.pagination import Page
from sallang.core.routing import BlockingRoute
from sallang.visits import service
from sallang.visits.schemas import DogVisitSummary, VisitCreation, VisitResponse

router = APIRouter(tags=["visits"], route_class=BlockingRoute)


@router.post("/visits", status_code=HTTPStatus.CREATED)
def record_visit(
    body: VisitCreation, user: CurrentUser, session: DatabaseSession, current_time: CurrentTime
) -> VisitResponse:
    """Record a visit. A second one by the same dog on the same day succeeds and does not count."""
    return service.record_visit(session, user.id, body, current_time)


@router.get("/places/{place_id}/visits")
def summarize_visits(
    place_id: uuid.UUID, user: CurrentUser, session: DatabaseSession, current_time: CurrentTime
) -> Page[DogVisitSummary]:
    """List those of the user's dogs that have visited the place, on one page."""
    summaries = service.summarize_visits(session, user.id, place_id, current_time)
    return Page(items=summaries, next_cursor=None)
