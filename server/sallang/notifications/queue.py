"""The functions through which other domains notify users."""

import uuid
from collections.abc import Collection
from datetime import datetime

from sqlalchemy import Select, delete, exists, func, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from sallang.accounts.models import User
from sallang.moderation.models import Block
from sallang.notifications.models import Notification, NotificationKind


def notify_users(
    session: Session,
    recipient_ids: Collection[uuid.UUID] | Select[uuid.UUID],
    kind: NotificationKind,
    subject_id: uuid.UUID,
    current_time: datetime,
    *,
    actor_id: uuid.UUID | None = None,
    occurrence_key: str = "",
) -> None:
    """Add an inbox item for each recipient, and queue its push, in the caller's transaction.

    A repeated `kind`, `subject_id` and `occurrence_key` adds nothing. The user `actor_id`, and
    those who blocked that user, are left out.
    """
    # A select is not joined to `users`: PostGIS underestimates a radius, which makes the join a
    # quadratic nested loop.
    if not isinstance(recipient_ids, Select):
        recipient_ids = select(User.id).where(User.id.in_(recipient_ids))
    (recipient_id,) = recipient_ids.subquery().columns
    values = {
        "id": func.gen_random_uuid(),
        "recipient_id": recipient_id,
        "kind": literal(kind.value),
        "subject_id": literal(subject_id),
        "occurrence_key": literal(occurrence_key),
        "created_at": literal(current_time),
        "next_attempt_at": literal(current_time),
    }
    rows = select(*values.values()).where(recipient_id.is_not(None))
    if actor_id is not None:
        is_actor_blocked = exists().where(
            Block.blocker_id == recipient_id, Block.blocked_user_id == actor_id
        )
        rows = rows.where(recipient_id != actor_id, ~is_actor_blocked)
    session.execute(insert(Notification).from_select(list(values), rows).on_conflict_do_nothing())


def delete_notifications(session: Session, *subject_ids: uuid.UUID) -> None:
    """Withdraw the notifications about deleted subjects, so that none counts as unread."""
    session.execute(delete(Notification).where(Notification.subject_id.in_(subject_ids)))
