import uuid
from datetime import timedelta
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query

from sallang.accounts.authentication import CurrentUser, UnsuspendedUser
from sallang.context import Context
from sallang.core.clock import CurrentTime
from sallang.core.database import DatabaseSession
from sallang.core.rate_limits import RateLimit, consume_rate_limit
from sallang.core.routing import BlockingRoute
from sallang.place_reports import confirmations, error_reports, registration
from sallang.place_reports.schemas import (
    ConfirmationResponse,
    ErrorReportRequest,
    ErrorReportResponse,
    PlaceRegistration,
    SimilarPlaceQuery,
    SimilarPlaces,
)
from sallang.places.schemas import PlaceDetail
from sallang.places.service import get_place_detail

REGISTRATION_LIMIT = RateLimit("place_registration", 20, timedelta(hours=1))
CONFIRMATION_LIMIT = RateLimit("place_confirmation", 60, timedelta(hours=1))
ERROR_REPORT_LIMIT = RateLimit("error_report", 30, timedelta(hours=1))

router = APIRouter(tags=["place reports"], route_class=BlockingRoute)


@router.post("/places", status_code=HTTPStatus.CREATED)
def register_place(
    body: PlaceRegistration,
    user: UnsuspendedUser,
    session: DatabaseSession,
    context: Context,
    current_time: CurrentTime,
) -> PlaceDetail:
    """Report a place, which starts as pending. A point outside Korea gives a 422 on `lat`."""
    consume_rate_limit(session, context.settings, REGISTRATION_LIMIT, str(user.id), current_time)
    registration.register_place(session, user.id, body, current_time)
    return get_place_detail(session, body.id, user.id, current_time)


@router.get("/similar-places")
def list_similar_places(
    query: Annotated[SimilarPlaceQuery, Query()],
    _user: CurrentUser,
    session: DatabaseSession,
    current_time: CurrentTime,
) -> SimilarPlaces:
    """List the places within 100 m that have a similar name, nearest first."""
    return SimilarPlaces(items=registration.find_similar_places(session, query, current_time))


@router.post("/places/{place_id}/confirm")
def confirm_place(
    place_id: uuid.UUID,
    user: UnsuspendedUser,
    session: DatabaseSession,
    context: Context,
    current_time: CurrentTime,
) -> ConfirmationResponse:
    """State that the place is correct. Three users other than its creator make it active."""
    consume_rate_limit(session, context.settings, CONFIRMATION_LIMIT, str(user.id), current_time)
    return confirmations.confirm_place(session, place_id, user.id, current_time)


@router.post("/error-reports", status_code=HTTPStatus.CREATED)
def create_error_report(
    body: ErrorReportRequest,
    user: UnsuspendedUser,
    session: DatabaseSession,
    context: Context,
    current_time: CurrentTime,
) -> ErrorReportResponse:
    consume_rate_limit(session, context.settings, ERROR_REPORT_LIMIT, str(user.id), current_time)
    report = error_reports.create_error_report(session, user.id, body, current_time)
    return ErrorReportResponse.model_validate(report)
