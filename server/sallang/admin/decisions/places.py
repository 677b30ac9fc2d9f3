"""Decisions on places and on the error reports about them."""

import uuid

from sqlalchemy import select, update

from sallang.admin.audit import DecisionContext, create_already_decided_error
from sallang.admin.decisions.claims import reject_pending_claims
from sallang.admin.models import LISTED_STATUSES, AuditAction
from sallang.admin.queues import Queue
from sallang.place_reports import error_reports
from sallang.place_reports.models import ErrorReport, ErrorReportStatus
from sallang.place_reports.proposals import ReportedField
from sallang.places.enums import PlaceStatus
from sallang.places.models import Place


def lock_place(
    context: DecisionContext,
    place_id: uuid.UUID,
    statuses: tuple[PlaceStatus, ...],
    queue: Queue | None = None,
) -> Place:
    """Lock a place that has one of `statuses` and, if `queue` is given, still waits in it."""
    statement = select(Place).where(Place.id == place_id, Place.status.in_(statuses))
    if queue is Queue.SUSPECT_PLACES:
        statement = statement.where(Place.suspect_since.is_not(None))
    elif queue is Queue.DELISTED_PLACES:
        statement = statement.where(Place.left_official_list_at.is_not(None))
    place = context.session.scalar(statement.with_for_update(key_share=True))
    if place is None:
        raise create_already_decided_error(place_id)
    return place


def settle_reports(
    context: DecisionContext, place: Place, status: ErrorReportStatus, *fields: ReportedField
) -> list[uuid.UUID | None]:
    """Decide the pending reports on `fields`, and return their reporters' ids."""
    statement = (
        update(ErrorReport)
        .where(error_reports.is_pending_report(place.id, *fields))
        .values(status=status, decided_at=context.current_time)
        .returning(ErrorReport.reporter_id)
    )
    return list(context.session.scalars(statement))


def record_submission_decision(
    context: DecisionContext, action: AuditAction, place: Place, reason: str | None = None
) -> None:
    """Record the decision on a pending place, which concerns the user who registered it."""
    context.record_decision(
        action,
        place.id,
        place_id=place.id,
        user_id=place.created_by,
        reason=reason,
        recipient_ids=[place.created_by],
    )


def approve_place(context: DecisionContext, place_id: uuid.UUID) -> None:
    place = lock_place(context, place_id, (PlaceStatus.PENDING,))
    place.status = PlaceStatus.ACTIVE
    record_submission_decision(context, AuditAction.APPROVE_PLACE, place)


def reject_place(context: DecisionContext, place_id: uuid.UUID, reason: str) -> None:
    place = lock_place(context, place_id, (PlaceStatus.PENDING,))
    place.status = PlaceStatus.REJECTED
    record_submission_decision(context, AuditAction.REJECT_PLACE, place, reason)
    reject_pending_claims(context, place, reason)


def keep_place(context: DecisionContext, place_id: uuid.UUID, queue: Queue) -> None:
    """Take a place out of the suspect or the delisted queue, and leave it on the map."""
    place = lock_place(context, place_id, LISTED_STATUSES, queue)
    reporter_ids = []
    if queue is Queue.SUSPECT_PLACES:
        fields = error_reports.SUSPECT_FIELDS
        reporter_ids = settle_reports(context, place, ErrorReportStatus.REJECTED, *fields)
        place.suspect_since = None
    else:
        place.left_official_list_at = None
    context.record_decision(
        AuditAction.KEEP_PLACE, place.id, place_id=place.id, recipient_ids=reporter_ids
    )


def close_place(
    context: DecisionContext, place_id: uuid.UUID, reason: str, queue: Queue | None
) -> None:
    place = lock_place(context, place_id, LISTED_STATUSES, queue)
    place.status = PlaceStatus.CLOSED
    place.suspect_since = place.left_official_list_at = None
    # An import reopens only the places that it has marked as closed itself.
    place.left_public_data_at = None
    reporter_ids = settle_reports(context, place, ErrorReportStatus.ACCEPTED, ReportedField.CLOSED)
    context.record_decision(
        AuditAction.CLOSE_PLACE,
        place.id,
        place_id=place.id,
        reason=reason,
        recipient_ids=[place.verified_owner_id, place.created_by, *reporter_ids],
    )


def reopen_place(context: DecisionContext, place_id: uuid.UUID) -> None:
    place = lock_place(context, place_id, (PlaceStatus.CLOSED,))
    place.status = PlaceStatus.ACTIVE
    context.record_decision(
        AuditAction.REOPEN_PLACE,
        place.id,
        place_id=place.id,
        recipient_ids=[place.verified_owner_id, place.created_by],
    )


def accept_error_report(context: DecisionContext, report_id: uuid.UUID) -> None:
    """Apply the report, and notify everyone whose identical report is accepted with it."""
    session = context.session
    report = error_reports.accept_error_report(session, report_id, context.current_time)
    reporter_ids = session.scalars(
        select(ErrorReport.reporter_id).filter_by(
            place_id=report.place_id, field=report.field, decided_at=context.current_time
        )
    ).all()
    context.record_decision(
        AuditAction.ACCEPT_ERROR_REPORT,
        report.id,
        place_id=report.place_id,
        user_id=report.reporter_id,
        recipient_ids=reporter_ids,
    )
    owner_id = session.get_one(Place, report.place_id).verified_owner_id
    if report.field is ReportedField.CLOSED and owner_id:
        context.record_decision(
            AuditAction.CLOSE_PLACE,
            report.place_id,
            place_id=report.place_id,
            recipient_ids=[owner_id],
        )


def reject_error_report(context: DecisionContext, report_id: uuid.UUID, reason: str) -> None:
    report = error_reports.reject_error_report(context.session, report_id, context.current_time)
    context.record_decision(
        AuditAction.REJECT_ERROR_REPORT,
        report.id,
        place_id=report.place_id,
        user_id=report.reporter_id,
        reason=reason,
        recipient_ids=[report.reporter_id],
    )
