"""The owner's reply, of which a review has at most one."""

import uuid
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from sallang.core.pagination import Page, PageRequest
from sallang.moderation.visibility import is_published
from sallang.notifications.models import Notification, NotificationKind
from sallang.notifications.queue import mark_notifications_read, notify_users
from sallang.owners.shops import require_owner
from sallang.reviews.listing import (
    SELECT_VISIBLE_REVIEWS,
    create_review_not_found_error,
    read_review_page,
)
from sallang.reviews.models import Review
from sallang.reviews.schemas import ReviewResponse


def list_shop_reviews(
    session: Session,
    place_id: uuid.UUID,
    owner_id: uuid.UUID,
    page_request: PageRequest,
    *,
    is_unanswered_only: bool,
) -> Page[ReviewResponse]:
    require_owner(session, place_id, owner_id)
    statement = SELECT_VISIBLE_REVIEWS.where(Review.place_id == place_id)
    if is_unanswered_only:
        statement = statement.where(Review.owner_reply.is_(None))
    return read_review_page(session, statement, owner_id, page_request)


def lock_shop_review(session: Session, review_id: uuid.UUID, owner_id: uuid.UUID) -> Review:
    statement = select(Review).where(Review.id == review_id, is_published(Review))
    review = session.scalar(statement.with_for_update(of=Review))
    if review is None:
        raise create_review_not_found_error(review_id)
    require_owner(session, review.place_id, owner_id)
    return review


def save_reply(
    session: Session, review_id: uuid.UUID, owner_id: uuid.UUID, text: str, current_time: datetime
) -> None:
    """Write or replace the reply. The review's author is notified of the first one only."""
    review = lock_shop_review(session, review_id, owner_id)
    review.owner_reply = text
    review.owner_replied_at = current_time
    session.flush()
    if review.author_id:
        kind = NotificationKind.OWNER_REPLY
        notify_users(session, [review.author_id], kind, review.id, current_time, actor_id=owner_id)


def clear_reply(session: Session, review: Review) -> None:
    """The notification is kept, so that a later reply does not notify the author again."""
    review.owner_reply = review.owner_replied_at = None
    is_reply = Notification.kind == NotificationKind.OWNER_REPLY
    mark_notifications_read(session, Notification.subject_id == review.id, is_reply)


def delete_reply(session: Session, review_id: uuid.UUID, owner_id: uuid.UUID) -> None:
    clear_reply(session, lock_shop_review(session, review_id, owner_id))
