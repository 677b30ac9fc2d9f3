"""Turns queued notifications into pushes."""

import logging
import uuid
from collections import Counter, defaultdict
from collections.abc import Sequence
from concurrent.futures import Executor, ThreadPoolExecutor
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import partial

from sqlalchemy import ARRAY, Interval, Uuid, any_, bindparam, delete, func, select, update
from sqlalchemy.orm import Session

from sallang.accounts.models import Credential, User
from sallang.context import AppContext
from sallang.core.rows import AnyRow
from sallang.notifications.definition import NotificationContent, NotificationText
from sallang.notifications.models import (
    MutedGroup,
    Notification,
    NotificationKind,
    PushRegistration,
)
from sallang.notifications.registry import DEFINITIONS, SUBJECT_COLUMN
from sallang.push.sender import (
    InvalidPushTokenError,
    PushError,
    PushSender,
    PushToken,
    RejectedPushError,
)

logger = logging.getLogger(__name__)

BATCH_SIZE = 1000
MAX_CONCURRENT_SENDS = 500
INITIAL_RETRY_DELAY = timedelta(seconds=2)
# The delay doubles with each failure, up to about 17 minutes.
MAX_RETRY_DOUBLINGS = 9
MAX_PUSH_AGE = timedelta(days=30)
RETENTION_PERIOD = timedelta(days=90)

CLAIM_DUE_NOTIFICATIONS = (
    select(
        Notification.id,
        Notification.recipient_id,
        Notification.kind,
        Notification.subject_id,
        Notification.created_at,
    )
    .where(Notification.next_attempt_at <= bindparam("current_time"))
    .order_by(Notification.next_attempt_at)
    .limit(BATCH_SIZE)
    .with_for_update(skip_locked=True)
)
ANY_ID = any_(bindparam("ids", type_=ARRAY(Uuid)))
SELECT_REGISTRATIONS = (
    select(User.id.label("user_id"), User.language, PushRegistration.__table__)
    .join(Credential, Credential.user_id == User.id)
    .join(PushRegistration, PushRegistration.credential_id == Credential.id)
    .where(User.id == ANY_ID)
)
SELECT_SUBJECTS = select(Notification.kind, Notification.subject_id, SUBJECT_COLUMN).where(
    Notification.id == ANY_ID
)
SELECT_MUTED_GROUPS = select(MutedGroup.user_id, MutedGroup.group).where(
    MutedGroup.user_id == ANY_ID
)
DEQUEUE = update(Notification).where(Notification.id == ANY_ID).values(next_attempt_at=None)
RETRY_DELAY = INITIAL_RETRY_DELAY * func.power(
    2, func.least(Notification.failed_attempt_count, MAX_RETRY_DOUBLINGS)
)


@dataclass(frozen=True)
class PushMessage:
    notification_id: uuid.UUID
    token: PushToken
    text: NotificationText
    data: dict[str, str]


def load_contents(
    session: Session, notifications: Sequence[AnyRow]
) -> dict[tuple[NotificationKind, uuid.UUID], NotificationContent]:
    """Load each subject once, since the thousands of alerts of a lost report share theirs."""
    ids_by_subject = {(row.kind, row.subject_id): row.id for row in notifications}
    rows = session.connection().execute(SELECT_SUBJECTS, {"ids": list(ids_by_subject.values())})
    return {
        (kind, subject_id): DEFINITIONS[kind].build_content(subject)
        for kind, subject_id, subject in rows
        if subject
    }


def create_messages(
    session: Session, notifications: Sequence[AnyRow], current_time: datetime
) -> list[PushMessage]:
    """Return a message for each phone of each recipient who should still get the push."""
    contents = load_contents(session, notifications)
    parameters = {"ids": [row.recipient_id for row in notifications]}
    muted_groups = {tuple(row) for row in session.execute(SELECT_MUTED_GROUPS, parameters)}
    registrations_by_user_id = defaultdict(list)
    for registration in session.connection().execute(SELECT_REGISTRATIONS, parameters):
        registrations_by_user_id[registration.user_id].append(registration)

    messages = []
    for row in notifications:
        content = contents.get((row.kind, row.subject_id))
        group = DEFINITIONS[row.kind].group
        if (
            content is None
            or content.is_outdated
            or (row.recipient_id, group) in muted_groups
            or current_time - row.created_at >= MAX_PUSH_AGE
        ):
            continue
        data = {
            "notificationId": str(row.id),
            "kind": row.kind.value,
            "group": group.value,
            "subjectId": str(row.subject_id),
            "path": content.path,
        }
        for registration in registrations_by_user_id[row.recipient_id]:
            token = PushToken(registration.token, registration.platform, registration.environment)
            text = content.get_text(registration.language)
            messages.append(PushMessage(row.id, token, text, data))
    return messages


def send_message(sender: PushSender, message: PushMessage) -> PushError | None:
    try:
        sender.send(message.token, message.text.title, message.text.body, message.data)
    except PushError as error:
        return error
    except Exception as error:
        # Raising would roll the batch back, and repeat the messages that were already sent.
        logger.exception("The push sender raised an unexpected error.")
        return PushError(type(error).__name__)
    return None


def send_messages(
    session: Session, sender: PushSender, executor: Executor, messages: Sequence[PushMessage]
) -> dict[uuid.UUID, timedelta]:
    """Send `messages` and delete invalid tokens.

    Return the notifications to retry, each with the least delay that its gateway asks for.
    """
    sent_ids, invalid_tokens = set(), set()
    min_retry_delays = {}
    failure_counts = Counter[str]()
    errors = executor.map(partial(send_message, sender), messages)
    for message, error in zip(messages, errors, strict=True):
        if error is None:
            sent_ids.add(message.notification_id)
        elif isinstance(error, InvalidPushTokenError):
            invalid_tokens.add(message.token.value)
        else:
            failure_counts[str(error)] += 1
            if not isinstance(error, RejectedPushError):
                min_retry_delays[message.notification_id] = error.min_retry_delay
    for reason, failure_count in failure_counts.items():
        logger.warning("Push delivery failed for %d messages: %s", failure_count, reason)
    if invalid_tokens:
        session.execute(delete(PushRegistration).where(PushRegistration.token.in_(invalid_tokens)))
    # A retry would repeat the push on the recipient's phone that did receive it.
    return {key: delay for key, delay in min_retry_delays.items() if key not in sent_ids}


def schedule_retries(
    session: Session, min_retry_delays: dict[uuid.UUID, timedelta], current_time: datetime
) -> None:
    for min_delay in set(min_retry_delays.values()):
        retry_ids = [key for key, delay in min_retry_delays.items() if delay == min_delay]
        session.connection().execute(
            update(Notification)
            .where(Notification.id.in_(retry_ids))
            .values(
                next_attempt_at=current_time
                + func.greatest(RETRY_DELAY, min_delay, type_=Interval),
                failed_attempt_count=Notification.failed_attempt_count + 1,
            )
        )


def deliver_batch(context: AppContext, executor: Executor) -> bool:
    """Deliver one batch, whose row locks exclude other processes. Return whether it was full."""
    current_time = context.services.clock.get_current_time()
    with context.database.begin_transaction() as session:
        connection = session.connection()
        rows = connection.execute(CLAIM_DUE_NOTIFICATIONS, {"current_time": current_time}).all()
        if not rows:
            return False
        messages = create_messages(session, rows, current_time)
        retries = send_messages(session, context.services.push_sender, executor, messages)
        connection.execute(DEQUEUE, {"ids": [row.id for row in rows if row.id not in retries]})
        schedule_retries(session, retries, context.services.clock.get_current_time())
    return len(rows) == BATCH_SIZE


def deliver_notifications(context: AppContext) -> None:
    with ThreadPoolExecutor(MAX_CONCURRENT_SENDS, thread_name_prefix="push") as executor:
        while deliver_batch(context, executor):
            pass


def prune_notifications(context: AppContext) -> None:
    cutoff_time = context.services.clock.get_current_time() - RETENTION_PERIOD
    with context.database.begin_transaction() as session:
        session.execute(delete(Notification).where(Notification.created_at < cutoff_time))
