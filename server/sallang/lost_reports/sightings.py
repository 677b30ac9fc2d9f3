"""Sightings, which any viewer of an open report posts and only its care team reads."""

import uuid
from datetime import datetime

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from sallang.accounts.author import Author
from sallang.accounts.models import User
from sallang.core.errors import ForbiddenError
from sallang.core.idempotency import upsert_once
from sallang.core.models import get_column_values
from sallang.core.pagination import Page, PageRequest, create_page, paginate_statement
from sallang.dogs.models import CareMember
from sallang.lost_reports.models import LostReport, LostReportStatus, Sighting
from sallang.lost_reports.observations import get_location_columns, require_past_time
from sallang.lost_reports.queries import IS_VISIBLE, VIEWER_ID, create_report_not_found_error
from sallang.lost_reports.schemas import SightingCreation, SightingResponse
from sallang.lost_reports.service import create_report_ended_error
from sallang.moderation.visibility import is_visible_to
from sallang.notifications.models import NotificationKind
from sallang.notifications.queue import notify_users

TEAM_IDS = select(func.array_agg(CareMember.user_id)).where(CareMember.dog_id == LostReport.dog_id)
SELECT_STATUS_AND_TEAM = select(LostReport.status, TEAM_IDS.scalar_subquery()).where(
    LostReport.id == bindparam("report_id"), IS_VISIBLE
)
SELECT_REPORT_SIGHTINGS = (
    select(
        Sighting.__table__,
        User.nickname.label("author_nickname"),
        (Sighting.author_id == VIEWER_ID).label("is_author"),
    )
    .join(User, User.id == Sighting.author_id)
    .where(Sighting.report_id == bindparam("report_id"), is_visible_to(Sighting, VIEWER_ID))
)


def get_status_and_team(
    session: Session, report_id: uuid.UUID, viewer_id: uuid.UUID
) -> tuple[LostReportStatus, list[uuid.UUID]]:
    """Return the status of a report that `viewer_id` can see, and its care team's user ids."""
    parameters = {"report_id": report_id, "viewer_id": viewer_id}
    row = session.connection().execute(SELECT_STATUS_AND_TEAM, parameters).first()
    if row is None:
        raise create_report_not_found_error()
    status, team_ids = row
    return status, team_ids


def create_sighting(
    session: Session,
    report_id: uuid.UUID,
    author: Author,
    creation: SightingCreation,
    current_time: datetime,
) -> SightingResponse:
    """Store the sighting. A retry with the same `id` replaces its point, time and note."""
    status, team_ids = get_status_and_team(session, report_id, author.id)
    if status is not LostReportStatus.OPEN:
        raise create_report_ended_error()
    require_past_time(creation.seen_at, current_time, "seenAt")
    values = {
        "id": creation.id,
        "created_at": current_time,
        "author_id": author.id,
        "report_id": report_id,
        "seen_at": creation.seen_at,
        "note": creation.note,
        **get_location_columns(session, creation.location, "location"),
    }
    sighting, is_created = upsert_once(session, Sighting, values, owner_column="author_id")
    if is_created:
        kind = NotificationKind.SIGHTING
        notify_users(session, team_ids, kind, sighting.id, current_time, actor_id=author.id)
    return SightingResponse(
        **get_column_values(sighting), author_nickname=author.nickname, is_author=True
    )


def list_sightings(
    session: Session, report_id: uuid.UUID, viewer_id: uuid.UUID, page_request: PageRequest
) -> Page[SightingResponse]:
    _, team_ids = get_status_and_team(session, report_id, viewer_id)
    if viewer_id not in team_ids:
        raise ForbiddenError("forbidden", "Only the dog's care team can read its sightings.")
    statement = paginate_statement(
        SELECT_REPORT_SIGHTINGS, page_request, Sighting.seen_at, Sighting.id
    )
    rows = session.connection().execute(statement, {"report_id": report_id, "viewer_id": viewer_id})
    sightings = [SightingResponse.model_validate(row._asdict()) for row in rows]
    return create_page(sightings, page_request, lambda sighting: (sighting.seen_at, sighting.id))
