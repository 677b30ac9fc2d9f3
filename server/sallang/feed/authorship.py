"""What posts and comments share: their author's columns, and the author's right to change them."""

import uuid

from sqlalchemy import Uuid, bindparam, select
from sqlalchemy.orm import Session

from sallang.accounts.models import User
from sallang.core.errors import ForbiddenError, NotFoundError
from sallang.core.rows import AnyRow, AnySelect
from sallang.feed.models import Comment, Post

ContentModel = type[Post | Comment]

VIEWER_ID = bindparam("viewer_id", type_=Uuid[uuid.UUID]())


def select_content(model: ContentModel) -> AnySelect:
    """Select the `AuthoredResponse` fields, for the `viewer_id` parameter."""
    author_nickname = select(User.nickname).where(User.id == model.author_id).scalar_subquery()
    return select(
        model.id,
        model.author_id,
        author_nickname.label("author_nickname"),
        model.author_id.is_not_distinct_from(VIEWER_ID).label("is_author"),
        model.text,
        model.created_at,
        model.edited_at,
    )


def build_lock(model: ContentModel, statement: AnySelect) -> AnySelect:
    """Narrow `statement`, which extends `select_content`, for `lock_own_content`."""
    return statement.where(model.id == bindparam("content_id")).with_for_update(of=model)


def create_not_found_error(content_id: uuid.UUID) -> NotFoundError:
    return NotFoundError("not_found", f"No visible post or comment has the id {content_id}.")


def lock_own_content(
    session: Session, lock_statement: AnySelect, content_id: uuid.UUID, user_id: uuid.UUID
) -> AnyRow:
    parameters = {"content_id": content_id, "viewer_id": user_id}
    content = session.connection().execute(lock_statement, parameters).first()
    if content is None:
        raise create_not_found_error(content_id)
    if not content.is_author:
        raise ForbiddenError("forbidden", f"Only its author can change {content_id}.")
    return content
