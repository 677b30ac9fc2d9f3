"""The background work on open reports: alerts, the expiry reminder and automatic closing."""

from datetime import datetime, timedelta

from sqlalchemy import func, select, update
from sqlalchemy.orm import Session

from sallang.accounts.models import User
from sallang.context import AppContext
from sallang.core.clock import get_start_of_day, to_seoul_date
from sallang.core.geography import to_geography
from sallang.dogs.membership import list_member_ids
from sallang.lost_reports.models import ALERT_RADIUS_METERS, IS_OPEN, LostReport, LostReportStatus
from sallang.lost_reports.service import ERASED_TEXTS
from sallang.notifications.models import Notification, NotificationKind
from sallang.notifications.queue import notify_users

MAX_DAILY_ALERT_COUNT = 10
EXPIRY_REMINDER_PERIOD = timedelta(days=3)

CLOSE_REPORTS = update(LostReport).values(status=LostReportStatus.CLOSED, **ERASED_TEXTS)
CLAIM_PENDING_REPORT = (
    select(LostReport)
    .where(LostReport.is_alert_pending)
    .order_by(LostReport.created_at)
    .limit(1)
    .with_for_update(key_share=True, skip_locked=True)
)


def queue_alerts(session: Session, report: LostReport, current_time: datetime) -> None:
    # Two concurrent reports would not see each other's alerts in the daily count.
    session.execute(select(func.pg_advisory_xact_lock(func.hashtext("lost_dog_alerts"))))
    team_ids = list_member_ids(session, report.dog_id)
    # Not a correlated count, which can rescan the rows that the same statement inserts.
    capped_user_ids = (
        select(Notification.recipient_id)
        .where(
            Notification.kind == NotificationKind.LOST_DOG_ALERT,
            Notification.created_at >= get_start_of_day(to_seoul_date(current_time)),
        )
        .group_by(Notification.recipient_id)
        .having(func.count() >= MAX_DAILY_ALERT_COUNT)
    )
    neighbor_ids = select(User.id).where(
        User.home_location.ST_DWithin(to_geography(report.lat, report.lon), ALERT_RADIUS_METERS),
        User.id.not_in(team_ids),
        User.id.not_in(capped_user_ids),
    )
    for recipient_ids, kind in (
        (team_ids, NotificationKind.LOST_REPORT_FILED),
        (neighbor_ids, NotificationKind.LOST_DOG_ALERT),
    ):
        notify_users(
            session, recipient_ids, kind, report.id, current_time, actor_id=report.author_id
        )


def process_open_reports(context: AppContext) -> None:
    """Close the expired reports, then queue the alerts of the new ones."""
    current_time = context.services.clock.get_current_time()
    with context.database.begin_transaction() as session:
        session.execute(CLOSE_REPORTS.where(IS_OPEN, LostReport.expires_at <= current_time))
    while True:
        with context.database.begin_transaction() as session:
            report = session.scalar(CLAIM_PENDING_REPORT)
            if report is None:
                return
            if report.status is LostReportStatus.OPEN:
                queue_alerts(session, report, current_time)
            report.is_alert_pending = False


def remind_expiring_reports(context: AppContext) -> None:
    current_time = context.services.clock.get_current_time()
    statement = select(LostReport.id, LostReport.dog_id).where(
        IS_OPEN, LostReport.expires_at <= current_time + EXPIRY_REMINDER_PERIOD
    )
    with context.database.begin_transaction() as session:
        for report_id, dog_id in session.execute(statement).all():
            team_ids = list_member_ids(session, dog_id)
            kind = NotificationKind.LOST_REPORT_EXPIRING
            notify_users(session, team_ids, kind, report_id, current_time)
