"""The record of decisions. Recording one also notifies the users whom it affects."""

import uuid
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime
from typing import Any

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from sallang.admin.models import AuditAction, AuditEntry
from sallang.core.errors import ConflictError
from sallang.core.pagination import Page, PageRequest, create_page, paginate_statement
from sallang.moderation.models import ContentType
from sallang.notifications.models import NotificationKind
from sallang.notifications.queue import notify_users


@dataclass(frozen=True)
class DecisionContext:
    session: Session
    moderator_id: uuid.UUID
    current_time: datetime

    def record_decision(
        self,
        action: AuditAction,
        target_id: uuid.UUID,
        *,
        recipient_ids: Iterable[uuid.UUID | None],
        place_id: uuid.UUID | None = None,
        user_id: uuid.UUID | None = None,
        content_type: ContentType | None = None,
        reason: str | None = None,
    ) -> None:
        entry = AuditEntry(
            created_at=self.current_time,
            moderator_id=self.moderator_id,
            action=action,
            target_id=target_id,
            content_type=content_type,
            place_id=place_id,
            user_id=user_id,
            reason=reason,
        )
        self.session.add(entry)
        self.session.flush()
        kind = NotificationKind.MODERATOR_DECISION
        recipients = set(filter(None, recipient_ids))
        notify_users(self.session, recipients, kind, entry.id, self.current_time)


def create_already_decided_error(target_id: uuid.UUID) -> ConflictError:
    """Each decision locks its row and then checks the state, so the second of two gets this."""
    return ConflictError("already_decided", f"The item {target_id} no longer awaits this decision.")


def list_audit_entries(
    session: Session, page_request: PageRequest, *conditions: ColumnElement[bool]
) -> Page[Any]:
    statement = paginate_statement(
        select(AuditEntry).where(*conditions), page_request, AuditEntry.created_at, AuditEntry.id
    )
    entries = session.scalars(statement).all()
    return create_page(entries, page_request, lambda entry: (entry.created_at, entry.id))
