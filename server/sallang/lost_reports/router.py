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
from sallang.lost_reports import queries, service, sightings
from sallang.lost_reports.models import LostReportStatus
from sallang.lost_reports.schemas import (
    LostReportCreation,
    LostReportResolution,
    LostReportResponse,
    LostReportTexts,
    SightingCreation,
    SightingResponse,
)

SIGHTING_LIMIT = RateLimit("sightings", 20, timedelta(hours=1))

router = APIRouter(prefix="/lost-reports", tags=["lost reports"], route_class=BlockingRoute)


@router.post("", status_code=HTTPStatus.CREATED)
def create_lost_report(
    body: LostReportCreation,
    user: UnsuspendedUser,
    session: DatabaseSession,
    context: Context,
    current_time: CurrentTime,
) -> LostReportResponse:
    """File a report. The alerts are sent in the background."""
    service.create_report(session, user.id, body, current_time)
    return queries.get_report(session, body.id, user.id, context.settings.public_url)


@router.get("")
def list_lost_reports(
    user: CurrentUser, session: DatabaseSession, context: Context
) -> Page[LostReportResponse]:
    """List the open reports of the user's dogs, then the newest within 3 km of `homeArea`."""
    reports = queries.list_nearby_reports(session, user.id, context.settings.public_url)
    return Page(items=reports, next_cursor=None)


@router.get("/{report_id}")
def get_lost_report(
    report_id: uuid.UUID, user: CurrentUser, session: DatabaseSession, context: Context
) -> LostReportResponse:
    return queries.get_report(session, report_id, user.id, context.settings.public_url)


@router.put("/{report_id}/texts")
def update_lost_report_texts(
    report_id: uuid.UUID,
    body: LostReportTexts,
    user: UnsuspendedUser,
    session: DatabaseSession,
    context: Context,
) -> LostReportResponse:
    """Correct an open report, without alerting anyone again."""
    service.update_texts(session, report_id, user.id, body)
    return queries.get_report(session, report_id, user.id, context.settings.public_url)


@router.patch("/{report_id}")
def end_lost_report(
    report_id: uuid.UUID,
    body: LostReportResolution,
    user: CurrentUser,
    session: DatabaseSession,
    context: Context,
) -> LostReportResponse:
    """Mark the dog found or close the report, which erases its texts and withdraws the flyer."""
    service.end_report(session, report_id, user.id, LostReportStatus(body.status))
    return queries.get_report(session, report_id, user.id, context.settings.public_url)


@router.post("/{report_id}/sightings", status_code=HTTPStatus.CREATED)
def create_sighting(
    report_id: uuid.UUID,
    body: SightingCreation,
    user: UnsuspendedUser,
    session: DatabaseSession,
    context: Context,
    current_time: CurrentTime,
) -> SightingResponse:
    consume_rate_limit(session, context.settings, SIGHTING_LIMIT, str(user.id), current_time)
    return sightings.create_sighting(session, report_id, user, body, current_time)


@router.get("/{report_id}/sightings")
def list_sightings(
    report_id: uuid.UUID, user: CurrentUser, session: DatabaseSession, page_request: Pagination
) -> Page[SightingResponse]:
    """List the sightings for the care team, the latest first."""
    return sightings.list_sightings(session, report_id, user.id, page_request)
