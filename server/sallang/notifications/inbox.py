"""A user's list of notifications, and its unread count."""

import uuid

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from sallang.accounts.models import User
from sallang.core.pagination import Page, PageRequest, create_page, paginate_statement
from sallang.core.rows import AnyRow
from sallang.notifications.models import Notification
from sallang.notifications.queue import MARK_READ
from sallang.notifications.registry import DEFINITIONS, SUBJECT_COLUMN
from sallang.notifications.schemas import InboxItem

IS_OWN = Notification.recipient_id == bindparam("user_id")
SELECT_INBOX = (
    select(
        Notification.id,
        Notification.kind,
        Notification.is_read,
        Notification.created_at,
        User.language,
        SUBJECT_COLUMN,
    )
    .join_from(Notification, User)
    .where(IS_OWN)
)
COUNT_UNREAD = select(func.count()).where(IS_OWN, ~Notification.is_read)
# A row that is being pushed is skipped, so that a slow gateway cannot block the request.
SELECT_UNREAD_IDS = (
    select(Notification.id).where(IS_OWN, ~Notification.is_read).with_for_update(skip_locked=True)
)
MARK_INBOX_READ = MARK_READ.where(Notification.id.in_(SELECT_UNREAD_IDS))


def build_item(row: AnyRow) -> InboxItem:
    definition = DEFINITIONS[row.kind]
    content = definition.build_content(row.subject)
    text = content.get_text(row.language)
    return InboxItem(
        id=row.id,
        kind=row.kind,
        group=definition.group,
        title=text.title,
        body=text.body,
        path=content.path,
        is_read=row.is_read,
        is_outdated=content.is_outdated,
        created_at=row.created_at,
    )


def list_inbox(session: Session, user_id: uuid.UUID, page_request: PageRequest) -> Page[InboxItem]:
    statement = paginate_statement(
        SELECT_INBOX, page_request, Notification.created_at, Notification.id
    )
    rows = session.connection().execute(statement, {"user_id": user_id}).all()
    row_page = create_page(rows, page_request, lambda row: (row.created_at, row.id))
    items = [build_item(row) for row in row_page.items if row.subject]
    return Page(items=items, next_cursor=row_page.next_cursor)


def count_unread(session: Session, user_id: uuid.UUID) -> int:
    return session.connection().execute(COUNT_UNREAD, {"user_id": user_id}).scalar_one()


def mark_inbox_read(session: Session, user_id: uuid.UUID) -> None:
    session.connection().execute(MARK_INBOX_READ, {"user_id": user_id})
