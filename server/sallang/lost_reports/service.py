"""Filing, editing and ending a lost report."""

import math
import secrets
import uuid
from datetime import datetime, timedelta

from sqlalchemy import Date, Select, bindparam, case, or_, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from sallang.core.clock import get_start_of_day, to_seoul_date
from sallang.core.errors import ConflictError, RateLimitError
from sallang.core.idempotency import insert_once
from sallang.core.rows import update_row
from sallang.dogs.membership import create_dog_not_found_error
from sallang.dogs.models import CareMember, Dog
from sallang.lost_reports.models import IS_OPEN, LostReport, LostReportQuota, LostReportStatus
from sallang.lost_reports.observations import get_location_columns, require_past_time
from sallang.lost_reports.queries import IS_CARE_TEAM, VIEWER_ID, create_report_not_found_error
from sallang.lost_reports.schemas import LostReportCreation, LostReportTexts
from sallang.media.service import attach_media
from sallang.regions.models import Region
from sallang.regions.service import IS_REGION_OF_POINT

REPORT_LIFETIME = timedelta(days=30)
MAX_DAILY_REPORT_COUNT = 3
PUBLIC_TOKEN_BYTES = 16

ERASED_TEXTS = {"landmark": "", "description": "", "contact": ""}

SELECT_ROLE_AND_REGION = (
    select(CareMember.role, Region)
    .outerjoin_from(CareMember, Region, IS_REGION_OF_POINT)
    .where(CareMember.dog_id == bindparam("dog_id"), CareMember.user_id == bindparam("user_id"))
)
LOCK_REPORT = (
    select(LostReport.status)
    .where(LostReport.id == bindparam("report_id"))
    .with_for_update(key_share=True)
)
LOCK_EDITABLE_REPORT = LOCK_REPORT.where(IS_CARE_TEAM)
# A reporter who has left the care team must still be able to withdraw their contact.
LOCK_ENDABLE_REPORT = LOCK_REPORT.where(or_(IS_CARE_TEAM, LostReport.author_id == VIEWER_ID))

TODAY = bindparam("today", type_=Date)
NEW_REPORT_COUNT = case((LostReportQuota.day == TODAY, LostReportQuota.report_count + 1), else_=1)
INCREMENT_QUOTA = (
    insert(LostReportQuota)
    .values(user_id=bindparam("reporter_id"), day=TODAY, report_count=1)
    .on_conflict_do_update(
        index_elements=[LostReportQuota.user_id],
        set_={"day": TODAY, "report_count": NEW_REPORT_COUNT},
    )
    .returning(LostReportQuota.report_count)
)


def create_report_ended_error() -> ConflictError:
    return ConflictError("lost_report_ended", "The lost report is no longer open.")


def consume_daily_quota(session: Session, user_id: uuid.UUID, current_time: datetime) -> None:
    """Count one report. The count rolls back with the request, so a refused report is free."""
    today = to_seoul_date(current_time)
    parameters = {"reporter_id": user_id, "today": today}
    report_count = session.connection().execute(INCREMENT_QUOTA, parameters).scalar_one()
    if report_count > MAX_DAILY_REPORT_COUNT:
        time_until_reset = get_start_of_day(today + timedelta(days=1)) - current_time
        raise RateLimitError(
            f"A user can file {MAX_DAILY_REPORT_COUNT} lost reports a day.",
            retry_after_seconds=math.ceil(time_until_reset.total_seconds()),
            code="lost_report_limit_reached",
        )


def replace_dog_photo(session: Session, dog_id: uuid.UUID, user_id: uuid.UUID, url: str) -> None:
    dog = session.get_one(Dog, dog_id, with_for_update={"key_share": True})
    attach_media(session, user_id, [url], previous_urls=[dog.photo_url], field="photoUrl")
    dog.photo_url = url
    session.flush()


def create_report(
    session: Session, user_id: uuid.UUID, creation: LostReportCreation, current_time: datetime
) -> None:
    """Store the report. `jobs.process_open_reports` alerts the neighbours afterwards.

    A retry with the same `id` replaces the content of the open report, and alerts nobody again.
    """
    parameters = dict(creation.last_seen, dog_id=creation.dog_id, user_id=user_id)
    membership = session.execute(SELECT_ROLE_AND_REGION, parameters).first()
    if membership is None:
        raise create_dog_not_found_error(creation.dog_id)
    require_past_time(creation.last_seen_at, current_time, "lastSeenAt")
    content = {
        "last_seen_at": creation.last_seen_at,
        "landmark": creation.landmark,
        "description": creation.description,
        "contact": creation.contact,
        **get_location_columns(creation.last_seen, membership.Region, "lastSeen"),
    }
    values = {
        **content,
        "id": creation.id,
        "created_at": current_time,
        "author_id": user_id,
        "dog_id": creation.dog_id,
        "status": LostReportStatus.OPEN,
        "public_token": secrets.token_hex(PUBLIC_TOKEN_BYTES),
        "expires_at": current_time + REPORT_LIFETIME,
        "is_alert_pending": True,
    }
    report, is_created = insert_once(
        session, LostReport, values, owner_column="author_id", conflict_code="lost_report_exists"
    )
    if is_created:
        consume_daily_quota(session, user_id, current_time)
    elif report.dog_id != creation.dog_id:
        raise ConflictError("conflict", "The report with this id has another dogId.")
    else:
        session.execute(
            update(LostReport).where(LostReport.id == report.id, IS_OPEN).values(content)
        )
    if creation.photo_url:
        replace_dog_photo(session, creation.dog_id, user_id, creation.photo_url)


def lock_report(
    session: Session,
    lock_statement: Select[LostReportStatus],
    report_id: uuid.UUID,
    user_id: uuid.UUID,
) -> LostReportStatus:
    """Return the status of the report, or raise a 404 if `lock_statement` refuses `user_id`."""
    parameters = {"report_id": report_id, "viewer_id": user_id}
    status = session.connection().scalar(lock_statement, parameters)
    if status is None:
        raise create_report_not_found_error()
    return status


def update_texts(
    session: Session, report_id: uuid.UUID, user_id: uuid.UUID, texts: LostReportTexts
) -> None:
    if lock_report(session, LOCK_EDITABLE_REPORT, report_id, user_id) is not LostReportStatus.OPEN:
        raise create_report_ended_error()
    update_row(session, LostReport, report_id, dict(texts))


def end_report(
    session: Session, report_id: uuid.UUID, user_id: uuid.UUID, status: LostReportStatus
) -> None:
    """Set a final status. A closed report can still become found, and a found one stays found."""
    if lock_report(session, LOCK_ENDABLE_REPORT, report_id, user_id) is not LostReportStatus.FOUND:
        update_row(session, LostReport, report_id, ERASED_TEXTS | {"status": status})
