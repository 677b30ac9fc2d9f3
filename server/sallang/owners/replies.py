"""The owner's reply, of which a review has at most one."""

import uuid
from datetime import datetime

from sqlalchemy import bindparam, exists, select, update
from sqlalchemy.orm import Session

from sallang.core.pagination import Page, PageRequest
from sallang.core.rows import read_page
from sallang.moderation.visibility import is_published
from sallang.notifications.models import Notification, NotificationKind
from sallang.notifications.queue import MARK_READ, notify_users
from sallang.owners.ownership import IS_OWNER, create_not_owner_error, require_owner
from sallang.places.models import Place
from sallang.reviews.listing import SELECT_PLACE_REVIEWS, create_review_not_found_error
from sallang.reviews.models import Review
from sallang.reviews.schemas import ReviewResponse

SELECT_SHOP_REVIEWS = SELECT_PLACE_REVIEWS.where(IS_OWNER)
SELECT_UNANSWERED_REVIEWS = SELECT_SHOP_REVIEWS.where(Review.owner_reply.is_(None))

IS_PUBLISHED_REVIEW = (Review.id == bindparam("review_id"), is_published(Review))
SELECT_IS_PUBLISHED = select(exists().where(*IS_PUBLISHED_REVIEW))
UPDATE_REPLY = (
    update(Review)
    .where(
        *IS_PUBLISHED_REVIEW,
        Place.id == Review.place_id,
        Place.verified_owner_id == bindparam("owner_id"),
    )
    .values(owner_reply=bindparam("reply"), owner_replied_at=bindparam("replied_at"))
    .returning(Review.author_id)
)
# The notification is kept, so that a later reply does not notify the author again.
MARK_REPLY_READ = MARK_READ.where(
    Notification.subject_id == bindparam("review_id"),
    Notification.kind == NotificationKind.OWNER_REPLY,
)


def list_shop_reviews(
    session: Session,
    place_id: uuid.UUID,
    owner_id: uuid.UUID,
    page_request: PageRequest,
    *,
    is_unanswered_only: bool,
) -> Page[ReviewResponse]:
    statement = SELECT_UNANSWERED_REVIEWS if is_unanswered_only else SELECT_SHOP_REVIEWS
    parameters = {"place_id": place_id, "viewer_id": owner_id}
    page = read_page(session, statement, parameters, page_request, ReviewResponse)
    if not page.items:
        require_owner(session, place_id, owner_id)
    return page


def update_reply(
    session: Session,
    review_id: uuid.UUID,
    owner_id: uuid.UUID,
    text: str | None,
    replied_at: datetime | None,
) -> uuid.UUID | None:
    """Set the reply to a review of the owner's shop, and return the id of the review's author."""
    parameters = {
        "review_id": review_id,
        "owner_id": owner_id,
        "reply": text,
        "replied_at": replied_at,
    }
    connection = session.connection()
    if review := connection.execute(UPDATE_REPLY, parameters).first():
        author_id: uuid.UUID | None = review.author_id
        return author_id
    if connection.scalar(SELECT_IS_PUBLISHED, parameters):
        raise create_not_owner_error(review_id)
    raise create_review_not_found_error(review_id)


def save_reply(
    session: Session, review_id: uuid.UUID, owner_id: uuid.UUID, text: str, current_time: datetime
) -> None:
    """Write or replace the reply. The review's author is notified of the first one only."""
    if author_id := update_reply(session, review_id, owner_id, text, current_time):
        kind = NotificationKind.OWNER_REPLY
        notify_users(session, [author_id], kind, review_id, current_time, actor_id=owner_id)


def delete_reply(session: Session, review_id: uuid.UUID, owner_id: uuid.UUID) -> None:
    update_reply(session, review_id, owner_id, text=None, replied_at=None)
    session.connection().execute(MARK_REPLY_READ, {"review_id": review_id})


def clear_reply(session: Session, review: Review) -> None:
    """Delete the reply on a moderator's decision, whoever owns the shop."""
    review.owner_reply = review.owner_replied_at = None
    session.connection().execute(MARK_REPLY_READ, {"review_id": review.id})
