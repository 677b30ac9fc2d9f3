"""The one rule for which flaggable content a user sees."""

import uuid

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, exists
from sqlalchemy.orm import aliased

from sallang.accounts.models import User
from sallang.moderation.models import Block, ContentType, Flag, FlaggableContent

# An alias, so that the subquery stays independent of a statement that joins the author.
SuspendedAuthor = aliased(User, name="suspended_author")


def is_published(model: type[FlaggableContent]) -> ColumnElement[bool]:
    """Return the WHERE condition for named content that counts in ratings and reports."""
    is_author_suspended = exists().where(
        SuspendedAuthor.id == model.author_id, SuspendedAuthor.suspended_at.is_not(None)
    )
    return and_(~model.is_hidden, ~is_author_suspended)


def is_visible_to(
    model: type[FlaggableContent], viewer_id: uuid.UUID | SQLColumnExpression[uuid.UUID | None]
) -> ColumnElement[bool]:
    """Return the WHERE condition for the rows of `model` that `viewer_id` may see."""
    if model.content_type is ContentType.ONE_LINER:
        # Filtering by block or suspension would reveal the anonymous author.
        is_flagged = exists().where(
            Flag.reporter_id == viewer_id,
            Flag.content_type == model.content_type,
            Flag.content_id == model.id,
        )
        return and_(~model.is_hidden, ~is_flagged)
    is_author_blocked = exists().where(
        Block.blocker_id == viewer_id, Block.blocked_user_id == model.author_id
    )
    return and_(is_published(model), ~is_author_blocked)
