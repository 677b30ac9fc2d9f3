"""Error reports: filing one, and a moderator's decision on it."""

import uuid
from datetime import datetime

from sqlalchemy import ColumnElement, and_, bindparam, delete, exists, func, select, update
from sqlalchemy.orm import Session, aliased

from sallang.core.errors import ConflictError, NotFoundError
from sallang.core.idempotency import insert_once
from sallang.place_reports.models import IS_PENDING, ErrorReport, ErrorReportStatus
from sallang.place_reports.proposals import LocationProposal, ReportedField, get_place_changes
from sallang.place_reports.schemas import ErrorReportRequest
from sallang.places.enums import PlaceStatus
from sallang.places.models import Place
from sallang.places.precedence import Authority, can_change_field
from sallang.places.service import require_listed_place
from sallang.places.writing import update_place
from sallang.regions.service import require_region

SUSPECT_REPORT_COUNT = 3
SUSPECT_FIELDS = (ReportedField.CLOSED, ReportedField.NO_DOGS)

IS_ON_SAME_FIELD = (
    IS_PENDING,
    ErrorReport.place_id == bindparam("place_id"),
    ErrorReport.field == bindparam("field"),
)
IS_RETRY = exists().where(aliased(ErrorReport).id == bindparam("id"))
DELETE_REPLACED_REPORT = delete(ErrorReport).where(
    *IS_ON_SAME_FIELD, ErrorReport.reporter_id == bindparam("reporter_id"), ~IS_RETRY
)
# The count includes the report that the same statement deletes.
REPLACE_AND_COUNT_REPORTS = (
    select(func.count()).where(*IS_ON_SAME_FIELD).add_cte(DELETE_REPLACED_REPORT.cte("replaced"))
)
COUNT_SUSPECT_REPORTS = (
    select(func.count())
    .where(
        IS_PENDING,
        ErrorReport.place_id == bindparam("place_id"),
        ErrorReport.field.in_(SUSPECT_FIELDS),
    )
    .group_by(ErrorReport.field)
)


def is_pending_report(place_id: uuid.UUID, *fields: ReportedField) -> ColumnElement[bool]:
    return and_(
        ErrorReport.place_id == place_id,
        ErrorReport.field.in_(fields),
        ErrorReport.status == ErrorReportStatus.PENDING,
    )


def refresh_suspect_mark(session: Session, place: Place, current_time: datetime) -> None:
    """A place is suspect while three users' reports agree that dogs can no longer go there."""
    report_counts = session.scalars(COUNT_SUSPECT_REPORTS, {"place_id": place.id})
    is_suspect = max(report_counts, default=0) >= SUSPECT_REPORT_COUNT
    place.suspect_since = (place.suspect_since or current_time) if is_suspect else None


def create_error_report(
    session: Session, reporter_id: uuid.UUID, request: ErrorReportRequest, current_time: datetime
) -> ErrorReport:
    """File a report, which replaces the reporter's pending one on the same field.

    A stored report never changes, so that a moderator accepts what they have read.
    """
    require_listed_place(session, request.place_id, lock=True)
    proposal = request.proposal
    if isinstance(proposal, LocationProposal):
        require_region(session, proposal)
    values = {
        "id": request.id,
        "created_at": current_time,
        "place_id": request.place_id,
        "reporter_id": reporter_id,
        "field": proposal.field,
        "proposal_json": proposal.model_dump(mode="json"),
        "note": request.note,
    }
    previous_count = session.connection().execute(REPLACE_AND_COUNT_REPORTS, values).scalar_one()
    report, _ = insert_once(session, ErrorReport, values, owner_column="reporter_id")
    if proposal.field in SUSPECT_FIELDS and previous_count + 1 >= SUSPECT_REPORT_COUNT:
        refresh_suspect_mark(session, session.get_one(Place, report.place_id), current_time)
    return report


def lock_pending_report(session: Session, report_id: uuid.UUID) -> tuple[ErrorReport, Place]:
    """Lock the report's place, which serialises every change to its reports."""
    place = session.scalar(
        select(Place)
        .join(ErrorReport)
        .where(ErrorReport.id == report_id)
        .with_for_update(of=Place, key_share=True)
        .execution_options(populate_existing=True)
    )
    report = session.get(ErrorReport, report_id, populate_existing=True)
    if place is None or report is None:
        raise NotFoundError("not_found", f"No error report has the id {report_id}.")
    if report.status is not ErrorReportStatus.PENDING:
        raise ConflictError("already_decided", f"The report {report_id} is {report.status}.")
    return report, place


def accept_error_report(
    session: Session, report_id: uuid.UUID, current_time: datetime
) -> ErrorReport:
    """Apply the report to its place, and accept every pending report with the same proposal.

    Raises 409 `field_set_by_owner` if the owner has set a field that the report would change.
    """
    report, place = lock_pending_report(session, report_id)
    changes = get_place_changes(report.proposal)
    if not all(can_change_field(place, field, Authority.ERROR_REPORT) for field in changes):
        raise ConflictError("field_set_by_owner", f"The place's owner has set {report.field}.")
    update_place(session, place, changes, Authority.ERROR_REPORT, current_time)
    if report.field is ReportedField.CLOSED:
        place.status = PlaceStatus.CLOSED
    session.execute(
        update(ErrorReport)
        .where(
            is_pending_report(place.id, report.field),
            ErrorReport.proposal_json == report.proposal_json,
        )
        .values(status=ErrorReportStatus.ACCEPTED, decided_at=current_time)
    )
    refresh_suspect_mark(session, place, current_time)
    return report


def reject_error_report(
    session: Session, report_id: uuid.UUID, current_time: datetime
) -> ErrorReport:
    report, place = lock_pending_report(session, report_id)
    report.status = ErrorReportStatus.REJECTED
    report.decided_at = current_time
    refresh_suspect_mark(session, place, current_time)
    return report
