"""Decisions on flagged content."""

import uuid

from sqlalchemy import select, update

from sallang.admin.audit import DecisionContext, create_already_decided_error
from sallang.admin.content_items import get_named_author_id, get_place_id
from sallang.admin.models import AuditAction
from sallang.admin.queues import Queue
from sallang.core.errors import ConflictError, NotFoundError
from sallang.feed.models import Comment
from sallang.moderation.content import CONTENT_MODELS
from sallang.moderation.models import ContentType, Flag, FlaggableContent, FlagStatus
from sallang.notifications.queue import delete_notifications
from sallang.one_liners.models import OneLiner
from sallang.owners.replies import clear_reply
from sallang.places.content_lock import build_place_lock
from sallang.places.models import Place
from sallang.reviews.aggregates import refresh_review_aggregates
from sallang.reviews.models import Review

PLACE_LOCKS = {
    model.content_type: select(build_place_lock(model.place_id)) for model in (Review, OneLiner)
}


def lock_content(
    context: DecisionContext, content_type: ContentType, content_id: uuid.UUID
) -> FlaggableContent:
    if content_type in PLACE_LOCKS:
        context.session.execute(PLACE_LOCKS[content_type], {"content_id": content_id})
    content = context.session.get(CONTENT_MODELS[content_type], content_id, with_for_update=True)
    if content is None:
        raise NotFoundError("not_found", f"No {content_type} has the id {content_id}.")
    return content


def settle_flags(context: DecisionContext, content_id: uuid.UUID, status: FlagStatus) -> bool:
    """Decide the pending flags, and return whether there were any."""
    statement = update(Flag).filter_by(content_id=content_id, status=FlagStatus.PENDING)
    return bool(context.session.scalars(statement.values(status=status).returning(Flag.id)).all())


def record_content_decision(
    context: DecisionContext,
    action: AuditAction,
    content: FlaggableContent,
    reason: str | None = None,
) -> None:
    context.record_decision(
        action,
        content.id,
        content_type=content.content_type,
        place_id=get_place_id(content),
        user_id=get_named_author_id(content),
        reason=reason,
        # An author does not learn of flags that were dismissed.
        recipient_ids=[] if action is AuditAction.DISMISS_FLAGS else [content.author_id],
    )


def set_hidden(context: DecisionContext, content: FlaggableContent, *, is_hidden: bool) -> None:
    content.is_hidden = is_hidden
    if isinstance(content, Review):
        refresh_review_aggregates(context.session, content.place_id)


def is_owner_review(context: DecisionContext, content: FlaggableContent) -> bool:
    if not isinstance(content, Review) or content.author_id is None:
        return False
    return context.session.get_one(Place, content.place_id).verified_owner_id == content.author_id


def hide_content(
    context: DecisionContext,
    content_type: ContentType,
    content_id: uuid.UUID,
    reason: str,
    queue: Queue | None,
) -> None:
    """Hide content that still waits in `queue` or, without a queue, is still visible."""
    content = lock_content(context, content_type, content_id)
    was_flagged = settle_flags(context, content_id, FlagStatus.UPHELD)
    if not was_flagged and (queue or content.is_hidden):
        raise create_already_decided_error(content_id)
    set_hidden(context, content, is_hidden=True)
    comment_ids = context.session.scalars(select(Comment.id).filter_by(post_id=content_id)).all()
    delete_notifications(context.session, content_id, *comment_ids)
    record_content_decision(context, AuditAction.HIDE_CONTENT, content, reason)


def restore_content(
    context: DecisionContext, content_type: ContentType, content_id: uuid.UUID
) -> None:
    content = lock_content(context, content_type, content_id)
    if not content.is_hidden:
        raise create_already_decided_error(content_id)
    if is_owner_review(context, content):
        raise ConflictError("owner_review", f"The author of {content_id} owns the reviewed place.")
    set_hidden(context, content, is_hidden=False)
    flags = update(Flag).filter_by(content_id=content_id)
    context.session.execute(flags.values(status=FlagStatus.DISMISSED))
    record_content_decision(context, AuditAction.RESTORE_CONTENT, content)


def dismiss_flags(
    context: DecisionContext, content_type: ContentType, content_id: uuid.UUID
) -> None:
    content = lock_content(context, content_type, content_id)
    if not settle_flags(context, content_id, FlagStatus.DISMISSED):
        raise create_already_decided_error(content_id)
    record_content_decision(context, AuditAction.DISMISS_FLAGS, content)


def remove_reply(context: DecisionContext, review_id: uuid.UUID, reason: str) -> None:
    """Uphold a review's flags against the owner's reply, and keep the review."""
    review = lock_content(context, ContentType.REVIEW, review_id)
    if not isinstance(review, Review) or review.owner_reply is None:
        raise create_already_decided_error(review_id)
    if not settle_flags(context, review_id, FlagStatus.UPHELD):
        raise create_already_decided_error(review_id)
    clear_reply(context.session, review)
    owner_id = context.session.get_one(Place, review.place_id).verified_owner_id
    context.record_decision(
        AuditAction.REMOVE_REPLY,
        review_id,
        place_id=review.place_id,
        user_id=owner_id,
        reason=reason,
        recipient_ids=[owner_id],
    )
