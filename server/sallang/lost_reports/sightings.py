"""Sightings, which any viewer of an open report posts and only its care team reads."""

import uuid
from datetime import datetime

from sqlalchemy import bindparam, or_, select
from sqlalchemy.orm import Session

from sallang.accounts.models import User
from sallang.core.errors import ForbiddenError
from sallang.core.idempotency import insert_once
from sallang.core.pagination import Page, PageRequest, create_page, paginate_statement
from sallang.dogs.models import CareMember
from sallang.lost_reports.models import LostReport, LostReportStatus, Sighting
from sallang.lost_reports.observations import get_location_columns, require_past_time
from sallang.lost_reports.queries import IS_CARE_TEAM, VIEWER_ID, create_report_not_found_error
from sallang.lost_reports.schemas import SightingCreation, SightingResponse
from sallang.lost_reports.service import create_report_ended_error
from sallang.moderation.visibility import is_visible_to
from sallang.notifications.models import NotificationKind
from sallang.notifications.queue import notify_users

SELECT_ACCESS = select(LostReport.status, LostReport.dog_id, IS_CARE_TEAM).where(
    LostReport.id == bindparam("report_id"), or_(IS_CARE_TEAM, is_visible_to(LostReport, VIEWER_ID))
)
SELECT_SIGHTINGS = select(
    Sighting.__table__,
    User.nickname.label("author_nickname"),
    (Sighting.author_id == VIEWER_ID).label("is_author"),
).join(User, User.id == Sighting.author_id)
SELECT_SIGHTING = SELECT_SIGHTINGS.where(Sighting.id == bindparam("id"))
SELECT_REPORT_SIGHTINGS = SELECT_SIGHTINGS.where(
    Sighting.report_id == bindparam("report_id"), is_visible_to(Sighting, VIEWER_ID)
)


def get_report_access(
    session: Session, report_id: uuid.UUID, viewer_id: uuid.UUID
) -> tuple[LostReportStatus, uuid.UUID, bool]:
    """Return the report's status and dog id, and whether the viewer is in its care team."""
    parameters = {"report_id": report_id, "viewer_id": viewer_id}
    row = session.connection().execute(SELECT_ACCESS, parameters).first()
    if row is None:
        raise create_report_not_found_error()
    status, dog_id, is_care_team = row
    return status, dog_id, is_care_team


def create_sighting(
    session: Session,
    report_id: uuid.UUID,
    user_id: uuid.UUID,
    creation: SightingCreation,
    current_time: datetime,
) -> SightingResponse:
    status, dog_id, _ = get_report_access(session, report_id, user_id)
    if status is not LostReportStatus.OPEN:
        raise create_report_ended_error()
    require_past_time(creation.seen_at, current_time, "seenAt")
    values = {
        "id": creation.id,
        "created_at": current_time,
        "author_id": user_id,
        "report_id": report_id,
        "seen_at": creation.seen_at,
        "note": creation.note,
        **get_location_columns(session, creation.location, "location"),
    }
    sighting, is_created = insert_once(session, Sighting, values, owner_column="author_id")
    if is_created:
        team_ids = select(CareMember.user_id).where(CareMember.dog_id == dog_id)
        notify_users(
            session,
            team_ids,
            NotificationKind.SIGHTING,
            sighting.id,
            current_time,
            actor_id=user_id,
        )
    parameters = {"viewer_id": user_id, "id": sighting.id}
    return SightingResponse.model_validate(session.execute(SELECT_SIGHTING, parameters).one())


def list_sightings(
    session: Session, report_id: uuid.UUID, viewer_id: uuid.UUID, page_request: PageRequest
) -> Page[SightingResponse]:
    _, _, is_care_team = get_report_access(session, report_id, viewer_id)
    if not is_care_team:
        raise ForbiddenError("forbidden", "Only the dog's care team can read its sightings.")
    statement = paginate_statement(
        SELECT_REPORT_SIGHTINGS, page_request, Sighting.seen_at, Sighting.id
    )
    rows = session.connection().execute(statement, {"report_id": report_id, "viewer_id": viewer_id})
    sightings = [SightingResponse.model_validate(row) for row in rows]
    return create_page(sightings, page_request, lambda sighting: (sighting.seen_at, sighting.id))
