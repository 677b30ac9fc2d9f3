"""The job that wakes a phone to redraw its widgets after a teammate's entry or dose."""

from datetime import datetime, timedelta
from functools import partial

from sqlalchemy import ColumnElement, Select, case, func, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from sallang.accounts.models import Credential
from sallang.care_log.models import LogEntry
from sallang.context import AppContext
from sallang.core.clock import get_start_of_day, to_seoul_date
from sallang.dogs.models import CareMember
from sallang.live_status.delivery import send_concurrently
from sallang.live_status.models import WidgetRefresh
from sallang.medications.models import Dose, Medication
from sallang.notifications.models import PushRegistration
from sallang.push.sender import InvalidPushTokenError, PushToken, RejectedPushError

# Apple asks for at most two or three background pushes an hour, and 15 minutes after a 5xx.
MIN_PUSH_INTERVAL = timedelta(minutes=20)
# It equals no real count, so the phone is outdated again once the interval has passed.
UNDELIVERED_RECORD_COUNT = -1


def _count_teammate_records(day_start: datetime) -> ColumnElement[int]:
    own_dogs = (
        select(func.count()).select_from(CareMember).where(CareMember.user_id == Credential.user_id)
    )
    entries = own_dogs.join(LogEntry, LogEntry.dog_id == CareMember.dog_id).where(
        LogEntry.occurred_at >= day_start, LogEntry.author_id != Credential.user_id
    )
    doses = (
        own_dogs.join(Medication, Medication.dog_id == CareMember.dog_id)
        .join(Dose, Dose.medication_id == Medication.id)
        .where(
            # Yesterday's last slot can be given after midnight.
            Dose.scheduled_at >= day_start - timedelta(days=1),
            Dose.given_at >= day_start,
            Dose.given_by != Credential.user_id,
        )
    )
    return entries.scalar_subquery() + doses.scalar_subquery()


def _select_outdated_phones(current_time: datetime) -> Select[PushRegistration, int]:
    day = to_seoul_date(current_time)
    record_count = _count_teammate_records(get_start_of_day(day))
    pushed_record_count = case((WidgetRefresh.day == day, WidgetRefresh.record_count), else_=0)
    return (
        select(PushRegistration, record_count)
        .join(Credential, Credential.id == PushRegistration.credential_id)
        .outerjoin(WidgetRefresh, WidgetRefresh.credential_id == Credential.id)
        .where(
            or_(
                WidgetRefresh.pushed_at.is_(None),
                WidgetRefresh.pushed_at <= current_time - MIN_PUSH_INTERVAL,
            ),
            record_count != pushed_record_count,
        )
    )


def _record_push(
    session: Session, phone: PushRegistration, record_count: int, current_time: datetime
) -> None:
    columns = {
        "day": to_seoul_date(current_time),
        "record_count": record_count,
        "pushed_at": current_time,
    }
    session.execute(
        insert(WidgetRefresh)
        .values(credential_id=phone.credential_id, **columns)
        .on_conflict_do_update(index_elements=[WidgetRefresh.credential_id], set_=columns)
    )


def push_widget_refreshes(context: AppContext) -> None:
    current_time = context.services.clock.get_current_time()
    send_refresh_request = context.services.live_status_sender.send_refresh_request
    with context.database.begin_transaction() as session:
        rows = session.execute(_select_outdated_phones(current_time)).all()
    tokens = [PushToken(phone.token, phone.platform, phone.environment) for phone, _ in rows]
    errors = send_concurrently([partial(send_refresh_request, token) for token in tokens])
    for (phone, record_count), error in zip(rows, errors, strict=True):
        is_retryable = error and not isinstance(error, RejectedPushError | InvalidPushTokenError)
        with context.database.begin_transaction() as session:
            # A phone that signed out during the send has no credential to reference.
            if session.get(Credential, phone.credential_id, with_for_update=True):
                pushed_count = UNDELIVERED_RECORD_COUNT if is_retryable else record_count
                _record_push(session, phone, pushed_count, current_time)
