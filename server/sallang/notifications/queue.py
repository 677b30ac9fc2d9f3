"""The functions through which other domains notify users."""

import uuid
from collections.abc import Collection
from datetime import datetime
from functools import cache

from sqlalchemy import (
    ColumnElement,
    Delete,
    Insert,
    Select,
    Text,
    Uuid,
    bindparam,
    delete,
    exists,
    func,
    select,
    update,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from sallang.accounts.models import User
from sallang.core.models import Entity
from sallang.core.sql_parameters import bind_opaque_parameter, build_membership_condition
from sallang.moderation.models import Block
from sallang.notifications.models import Notification, NotificationKind


def build_insert(recipient_ids: Select[uuid.UUID]) -> Insert:
    # The select is not joined to `users`: PostGIS underestimates a radius, which makes the join a
    # quadratic nested loop.
    (recipient_id,) = recipient_ids.subquery().columns
    current_time = bindparam("current_time", type_=Notification.created_at.type)
    actor_id = bind_opaque_parameter("actor_id", Uuid())
    values = {
        "id": func.gen_random_uuid(),
        "recipient_id": recipient_id,
        "kind": bindparam("notification_kind", type_=Text),
        "subject_id": bindparam("subject", type_=Uuid),
        "occurrence_key": bindparam("occurrence", type_=Text),
        "created_at": current_time,
        "next_attempt_at": current_time,
    }
    is_actor_blocked = exists().where(
        Block.blocker_id == recipient_id, Block.blocked_user_id == actor_id
    )
    rows = select(*values.values()).where(
        recipient_id.is_not(None), recipient_id.is_distinct_from(actor_id), ~is_actor_blocked
    )
    return insert(Notification).from_select(list(values), rows).on_conflict_do_nothing()


INSERT_FOR_RECIPIENT_IDS = build_insert(
    select(User.id).where(build_membership_condition(User.id, "recipient_ids", Uuid()))
)
DELETE_FOR_SUBJECT_IDS = delete(Notification).where(
    build_membership_condition(Notification.subject_id, "subject_ids", Uuid())
)
MARK_READ = update(Notification).values(is_read=True)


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
    session.flush()
    parameters = {
        "notification_kind": kind.value,
        "subject": subject_id,
        "occurrence": occurrence_key,
        "current_time": current_time,
        "actor_id": actor_id,
    }
    if isinstance(recipient_ids, Select):
        session.connection().execute(build_insert(recipient_ids), parameters)
    else:
        parameters_with_ids = {**parameters, "recipient_ids": list(recipient_ids)}
        session.connection().execute(INSERT_FOR_RECIPIENT_IDS, parameters_with_ids)


def delete_notifications(session: Session, *subject_ids: uuid.UUID) -> None:
    """Withdraw the notifications about deleted subjects, so that none counts as unread."""
    if subject_ids:
        session.connection().execute(DELETE_FOR_SUBJECT_IDS, {"subject_ids": list(subject_ids)})


@cache
def build_subject_delete(model: type[Entity]) -> Delete:
    subject_id = bindparam("subject_id", type_=Uuid)
    notifications = delete(Notification).where(Notification.subject_id == subject_id)
    return delete(model).where(model.id == subject_id).add_cte(notifications.cte("withdrawn"))


def delete_subject(session: Session, model: type[Entity], subject_id: uuid.UUID) -> None:
    """Delete a row together with the notifications about it."""
    session.connection().execute(build_subject_delete(model), {"subject_id": subject_id})


def mark_notifications_read(session: Session, *conditions: ColumnElement[bool]) -> None:
    """Stop counting the notifications whose subjects have left the inbox and can return."""
    session.execute(MARK_READ.where(*conditions))
