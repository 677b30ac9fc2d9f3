"""Sightings, which any viewer of an open report posts and only its care team reads."""

import uuid
from datetime import datetime
from typing import Any

from sqlalchemy import bindparam, exists, func, select
from sqlalchemy.orm import Session

from sallang.accounts.author import Author
from sallang.accounts.models import User
from sallang.core.errors import ForbiddenError
from sallang.core.idempotency import upsert_once
from sallang.core.models import get_column_values
from sallang.core.pagination import Page, PageRequest
from sallang.core.rows import AnyRow, AnySelect, read_page
from sallang.dogs.models import CareMember
from sallang.lost_reports.models import LostReport, LostReportStatus, Sighting
from sallang.lost_reports.observations import get_location_columns, require_past_time
from sallang.lost_reports.queries import (
    IS_CARE_TEAM,
    IS_VISIBLE,
    VIEWER_ID,
    create_report_not_found_error,
)
from sallang.lost_reports.schemas import SightingCreation, SightingResponse
from sallang.lost_reports.service import create_report_ended_error
from sallang.moderation.visibility import is_visible_to
from sallang.notifications.models import NotificationKind
from sallang.notifications.queue import notify_users
from sallang.regions.models import Region
from sallang.regions.service import IS_REGION_OF_POINT

TEAM_IDS = select(func.array_agg(CareMember.user_id)).where(CareMember.dog_id == LostReport.dog_id)
SELECT_REPORT = select(LostReport.status, TEAM_IDS.label("team_ids")).where(
    LostReport.id == bindparam("report_id"), IS_VISIBLE
)
SELECT_REPORT_AND_REGION = SELECT_REPORT.add_columns(Region).outerjoin_from(
    LostReport, Region, IS_REGION_OF_POINT
)
SELECT_REPORT_SIGHTINGS = (
    select(
        Sighting.__table__,
        User.nickname.label("author_nickname"),
        (Sighting.author_id == VIEWER_ID).label("is_author"),
    )
    .join(User, User.id == Sighting.author_id)
    .where(
        Sighting.report_id == bindparam("report_id"),
        is_visible_to(Sighting, VIEWER_ID),
        exists().where(LostReport.id == bindparam("report_id"), IS_CARE_TEAM),
    )
)


def require_report(session: Session, statement: AnySelect, parameters: dict[str, Any]) -> AnyRow:
    report = session.execute(statement, parameters).first()
    if report is None:
        raise create_report_not_found_error()
    return report


def create_sighting(
    session: Session,
    report_id: uuid.UUID,
    author: Author,
    creation: SightingCreation,
    current_time: datetime,
) -> SightingResponse:
    """Store the sighting. A retry with the same `id` replaces its point, time and note."""
    parameters = dict(creation.location, report_id=report_id, viewer_id=author.id)
    report = require_report(session, SELECT_REPORT_AND_REGION, parameters)
    if report.status is not LostReportStatus.OPEN:
        raise create_report_ended_error()
    require_past_time(creation.seen_at, current_time, "seenAt")
    values = {
        "id": creation.id,
        "created_at": current_time,
        "author_id": author.id,
        "report_id": report_id,
        "seen_at": creation.seen_at,
        "note": creation.note,
        **get_location_columns(creation.location, report.Region, "location"),
    }
    sighting, is_created = upsert_once(session, Sighting, values, owner_column="author_id")
    if is_created:
        kind = NotificationKind.SIGHTING
        notify_users(session, report.team_ids, kind, sighting.id, current_time, actor_id=author.id)
    return SightingResponse(
        **get_column_values(sighting), author_nickname=author.nickname, is_author=True
    )


def list_sightings(
    session: Session, report_id: uuid.UUID, viewer_id: uuid.UUID, page_request: PageRequest
) -> Page[SightingResponse]:
    parameters = {"report_id": report_id, "viewer_id": viewer_id}
    page = read_page(
        session,
        SELECT_REPORT_SIGHTINGS,
        parameters,
        page_request,
        SightingResponse,
        timestamp_key="seen_at",
    )
    if (
        not page.items
        and viewer_id not in require_report(session, SELECT_REPORT, parameters).team_ids
    ):
        raise ForbiddenError("forbidden", "Only the dog's care team can read its sightings.")
    return page
