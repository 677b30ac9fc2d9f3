"""What posts and comments share: their author's columns, and the author's right to change them."""

import uuid
from typing import Any, TypeVar

from sqlalchemy import Select, Uuid, bindparam, select
from sqlalchemy.orm import Session

from sallang.accounts.models import User
from sallang.core.errors import ForbiddenError, NotFoundError
from sallang.feed.models import Comment, Post
from sallang.moderation.visibility import is_visible_to

ContentT = TypeVar("ContentT", Post, Comment)

VIEWER_ID = bindparam("viewer_id", type_=Uuid[uuid.UUID]())


def select_visible_content(model: type[Post | Comment]) -> Select[*tuple[Any, ...]]:
    """Select the `AuthoredResponse` columns of the rows that the `viewer_id` parameter may see."""
    author_nickname = select(User.nickname).where(User.id == model.author_id).scalar_subquery()
    return select(
        model.id,
        model.author_id,
        author_nickname.label("author_nickname"),
        model.author_id.is_not_distinct_from(VIEWER_ID).label("is_author"),
        model.text,
        model.created_at,
        model.edited_at,
    ).where(is_visible_to(model, VIEWER_ID))


def create_not_found_error(model: type[Post | Comment], content_id: uuid.UUID) -> NotFoundError:
    return NotFoundError("not_found", f"{model.__name__} {content_id} does not exist.")


def lock_own_content(
    session: Session, model: type[ContentT], content_id: uuid.UUID, user_id: uuid.UUID
) -> ContentT:
    content = session.get(model, content_id, with_for_update=True)
    if content is None:
        raise create_not_found_error(model, content_id)
    if content.author_id != user_id:
        raise ForbiddenError("forbidden", f"Only its author can change a {model.content_type}.")
    return content
