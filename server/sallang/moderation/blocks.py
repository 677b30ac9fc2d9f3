"""A user's list of blocked authors."""

import uuid
from datetime import datetime

from sqlalchemy import bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from sallang.accounts.models import User
from sallang.core.errors import ConflictError, NotFoundError
from sallang.core.pagination import Page, PageRequest
from sallang.core.rows import read_page
from sallang.feed.models import Comment
from sallang.moderation.models import Block
from sallang.moderation.schemas import BlockResponse
from sallang.notifications.models import Notification
from sallang.notifications.queue import mark_notifications_read

SELECT_BLOCKS = (
    select(Block.id, User.id.label("user_id"), User.nickname, Block.created_at)
    .join(User, User.id == Block.blocked_user_id)
    .where(Block.blocker_id == bindparam("blocker_id"))
)


def block_user(
    session: Session, blocker_id: uuid.UUID, user_id: uuid.UUID, current_time: datetime
) -> None:
    if user_id == blocker_id:
        raise ConflictError("own_content", "A user cannot block themselves.")
    if session.get(User, user_id) is None:
        raise NotFoundError("not_found", f"User {user_id} does not exist.")
    session.execute(
        insert(Block)
        .values(blocker_id=blocker_id, blocked_user_id=user_id, created_at=current_time)
        .on_conflict_do_nothing()
    )
    mark_notifications_read(
        session,
        Notification.recipient_id == blocker_id,
        Notification.subject_id.in_(select(Comment.id).where(Comment.author_id == user_id)),
    )


def unblock_user(session: Session, blocker_id: uuid.UUID, user_id: uuid.UUID) -> None:
    session.execute(
        delete(Block).where(Block.blocker_id == blocker_id, Block.blocked_user_id == user_id)
    )


def list_blocks(
    session: Session, blocker_id: uuid.UUID, page_request: PageRequest
) -> Page[BlockResponse]:
    return read_page(
        session, SELECT_BLOCKS, {"blocker_id": blocker_id}, page_request, BlockResponse
    )
