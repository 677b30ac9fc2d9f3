"""Writing reviews. Each user has at most one per place."""

import uuid
from datetime import datetime

from sqlalchemy import bindparam, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from sallang.core.errors import ConflictError, ForbiddenError
from sallang.core.rows import AnyRow, is_different, update_row
from sallang.media.service import attach_media, release_media
from sallang.notifications.models import NotificationKind
from sallang.notifications.queue import delete_subject, notify_users
from sallang.places.content_lock import build_place_lock, execute_under_place_lock
from sallang.places.service import require_listed_place
from sallang.reviews.aggregates import adjust_review_aggregates
from sallang.reviews.listing import SELECT_REVIEWS, create_review_not_found_error, select_responses
from sallang.reviews.models import Review
from sallang.reviews.schemas import ReviewContent, ReviewRequest, ReviewResponse

INSERTED_COLUMN_NAMES = [*ReviewRequest.model_fields, "author_id", "created_at"]
INSERT_REVIEW = select_responses(
    insert(Review)
    .values({name: bindparam(name) for name in INSERTED_COLUMN_NAMES})
    .on_conflict_do_nothing()
    .returning(Review.__table__)
    .cte("inserted_review")
)
SELECT_IS_RETRY = select(
    exists().where(
        Review.id == bindparam("id"),
        Review.author_id == bindparam("author_id"),
        Review.place_id == bindparam("place_id"),
    )
)
LOCKED_PLACE = build_place_lock(Review.place_id)
LOCK_REVIEW = (
    SELECT_REVIEWS.add_columns(LOCKED_PLACE.c.verified_owner_id)
    .join(LOCKED_PLACE, LOCKED_PLACE.c.id == Review.place_id)
    .where(Review.id == bindparam("content_id"))
    .with_for_update(of=Review.__table__)
)


def reject_place_owner(owner_id: uuid.UUID | None, user_id: uuid.UUID) -> None:
    if owner_id == user_id:
        raise ForbiddenError("owner_cannot_review", "An owner cannot review their own shop.")


def lock_own_review(session: Session, review_id: uuid.UUID, user_id: uuid.UUID) -> AnyRow:
    """Lock the review and its place."""
    parameters = {"content_id": review_id, "viewer_id": user_id}
    review = execute_under_place_lock(session, LOCK_REVIEW, parameters)
    if review is None:
        raise create_review_not_found_error(review_id)
    if not review.is_author:
        raise ForbiddenError("forbidden", "Only its author can change or delete a review.")
    return review


def create_review(
    session: Session, author_id: uuid.UUID, request: ReviewRequest, current_time: datetime
) -> ReviewResponse:
    """Store the review. A retry with the same `id` replaces its content."""
    owner_id = require_listed_place(session, request.place_id, lock=True).verified_owner_id
    reject_place_owner(owner_id, author_id)
    parameters = dict(request, author_id=author_id, viewer_id=author_id, created_at=current_time)
    review = session.connection().execute(INSERT_REVIEW, parameters).first()
    if review is None:
        if not session.connection().scalar(SELECT_IS_RETRY, parameters):
            raise ConflictError("review_exists", "The review conflicts with a stored one.")
        return update_review(session, request.id, author_id, request, current_time)
    attach_media(session, author_id, request.photo_urls)
    adjust_review_aggregates(session, request.place_id, author_id, added=request)
    if owner_id:
        kind = NotificationKind.NEW_REVIEW
        notify_users(session, [owner_id], kind, request.id, current_time, actor_id=author_id)
    return ReviewResponse.model_validate(review._asdict())


def update_review(
    session: Session,
    review_id: uuid.UUID,
    author_id: uuid.UUID,
    content: ReviewContent,
    current_time: datetime,
) -> ReviewResponse:
    review = lock_own_review(session, review_id, author_id)
    reject_place_owner(review.verified_owner_id, author_id)
    values = {name: getattr(content, name) for name in ReviewContent.model_fields}
    if is_different(review, values):
        attach_media(session, author_id, content.photo_urls, previous_urls=review.photo_urls)
        values["edited_at"] = current_time
        update_row(session, Review, review_id, values)
        adjust_review_aggregates(session, review.place_id, author_id, removed=review, added=content)
    return ReviewResponse.model_validate(review._asdict() | values)


def delete_review(session: Session, review_id: uuid.UUID, author_id: uuid.UUID) -> None:
    review = lock_own_review(session, review_id, author_id)
    release_media(session, review.photo_urls)
    delete_subject(session, Review, review_id)
    adjust_review_aggregates(session, review.place_id, author_id, removed=review)
