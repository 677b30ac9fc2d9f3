"""Reads of lost reports, each limited to what its viewer may see."""

import uuid

from sqlalchemy import Uuid, bindparam, or_, select, union
from sqlalchemy.orm import Session, aliased

from sallang.accounts.models import User
from sallang.core.errors import NotFoundError
from sallang.core.geography import Coordinate, round_coordinate
from sallang.core.rows import AnyRow
from sallang.dogs.membership import has_membership
from sallang.dogs.models import CareMember, Dog
from sallang.lost_reports.models import (
    ALERT_RADIUS_METERS,
    IS_OPEN,
    LostReport,
    LostReportStatus,
)
from sallang.lost_reports.phone_numbers import find_phone_number
from sallang.lost_reports.schemas import LostDog, LostReportResponse
from sallang.moderation.visibility import is_visible_to

# About 110 m of latitude, and 90 m of longitude in Korea.
PUBLIC_POINT_STEP_DEGREES = 0.001
MAX_NEARBY_REPORTS = 20

# Null for a visitor of the public page.
VIEWER_ID = bindparam("viewer_id", type_=Uuid)
IS_CARE_TEAM = has_membership(LostReport.dog_id, VIEWER_ID)
IS_VISIBLE = or_(IS_CARE_TEAM, is_visible_to(LostReport, VIEWER_ID))
SELECT_REPORTS = (
    select(
        *(column for column in LostReport.__table__.columns if column.name != "location"),
        Dog.name,
        Dog.size,
        Dog.breed,
        Dog.weight_kg,
        Dog.photo_url,
        User.nickname.label("author_nickname"),
        IS_CARE_TEAM.label("is_care_team"),
    )
    .select_from(LostReport)
    .join(Dog, Dog.id == LostReport.dog_id)
    .join(User, User.id == LostReport.author_id)
    .where(IS_VISIBLE)
)
SELECT_BY_ID = SELECT_REPORTS.where(LostReport.id == bindparam("report_id"))
SELECT_BY_TOKEN = SELECT_REPORTS.where(LostReport.public_token == bindparam("public_token"))

Viewer = aliased(User, name="viewer")
VIEWER_HOME = select(Viewer.home_location).where(Viewer.id == VIEWER_ID).scalar_subquery()
NEARBY_IDS = union(
    select(LostReport.id).where(
        IS_OPEN, LostReport.location.ST_DWithin(VIEWER_HOME, ALERT_RADIUS_METERS)
    ),
    select(LostReport.id)
    .join(CareMember, CareMember.dog_id == LostReport.dog_id)
    .where(IS_OPEN, CareMember.user_id == VIEWER_ID),
).subquery()
SELECT_NEARBY = (
    SELECT_REPORTS.join(NEARBY_IDS, NEARBY_IDS.c.id == LostReport.id)
    .order_by(SELECT_REPORTS.selected_columns.is_care_team.desc(), LostReport.created_at.desc())
    .limit(MAX_NEARBY_REPORTS)
)


def create_report_not_found_error() -> NotFoundError:
    return NotFoundError("lost_report_not_found", "The lost report is missing or not visible.")


def build_response(row: AnyRow, viewer_id: uuid.UUID | None, public_url: str) -> LostReportResponse:
    last_seen = Coordinate(lat=row.lat, lon=row.lon)
    if not row.is_care_team:
        last_seen = round_coordinate(last_seen, PUBLIC_POINT_STEP_DEGREES)
    page_path = f"/lost/{row.public_token}"
    has_flyer = row.status is LostReportStatus.OPEN and not row.is_hidden
    columns = row._asdict()
    return LostReportResponse(
        **columns,
        dog=LostDog.model_validate(columns | {"id": row.dog_id}),
        last_seen=last_seen,
        phone_number=find_phone_number(row.contact),
        flyer_url=f"{page_path}/flyer.jpg" if has_flyer else None,
        page_url=public_url + page_path,
        is_author=row.author_id == viewer_id,
    )


def get_report(
    session: Session, report_id: uuid.UUID, viewer_id: uuid.UUID, public_url: str
) -> LostReportResponse:
    parameters = {"report_id": report_id, "viewer_id": viewer_id}
    row = session.connection().execute(SELECT_BY_ID, parameters).first()
    if row is None:
        raise create_report_not_found_error()
    return build_response(row, viewer_id, public_url)


def find_public_report(
    session: Session, public_token: str, public_url: str
) -> LostReportResponse | None:
    # PostgreSQL rejects a NUL character, which no token has.
    if not public_token.isalnum():
        return None
    parameters = {"public_token": public_token, "viewer_id": None}
    row = session.connection().execute(SELECT_BY_TOKEN, parameters).first()
    return build_response(row, None, public_url) if row else None


def list_nearby_reports(
    session: Session, viewer_id: uuid.UUID, public_url: str
) -> list[LostReportResponse]:
    rows = session.connection().execute(SELECT_NEARBY, {"viewer_id": viewer_id})
    return [build_response(row, viewer_id, public_url) for row in rows]
