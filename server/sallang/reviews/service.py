"""Writing reviews. Each user has at most one per place."""

import uuid
from datetime import datetime

from sqlalchemy.orm import Session

from sallang.core.errors import ForbiddenError
from sallang.core.idempotency import insert_once
from sallang.media.service import attach_media, release_media
from sallang.notifications.models import NotificationKind
from sallang.notifications.queue import delete_notifications, notify_users
from sallang.places.models import Place
from sallang.places.service import ListedPlace, require_listed_place
from sallang.reviews.aggregates import refresh_review_aggregates
from sallang.reviews.listing import create_review_not_found_error
from sallang.reviews.models import Review
from sallang.reviews.schemas import ReviewContent, ReviewRequest


def reject_place_owner(place: Place | ListedPlace, user_id: uuid.UUID) -> None:
    if place.verified_owner_id == user_id:
        raise ForbiddenError("owner_cannot_review", "An owner cannot review their own shop.")


def lock_own_review(session: Session, review_id: uuid.UUID, user_id: uuid.UUID) -> Review:
    review = session.get(Review, review_id, with_for_update=True)
    if review is None:
        raise create_review_not_found_error(review_id)
    if review.author_id != user_id:
        raise ForbiddenError("forbidden", "Only its author can change or delete a review.")
    return review


def create_review(
    session: Session, author_id: uuid.UUID, request: ReviewRequest, current_time: datetime
) -> Review:
    place = require_listed_place(session, request.place_id)
    reject_place_owner(place, author_id)
    values = dict(request) | {"author_id": author_id, "created_at": current_time}
    review, is_created = insert_once(
        session, Review, values, owner_column="author_id", conflict_code="review_exists"
    )
    if not is_created:
        update_review(session, review.id, author_id, request, current_time)
        return review
    attach_media(session, author_id, review.photo_urls)
    refresh_review_aggregates(session, review.place_id)
    if owner_id := place.verified_owner_id:
        kind = NotificationKind.NEW_REVIEW
        notify_users(session, [owner_id], kind, review.id, current_time, actor_id=author_id)
    return review


def update_review(
    session: Session,
    review_id: uuid.UUID,
    author_id: uuid.UUID,
    content: ReviewContent,
    current_time: datetime,
) -> None:
    review = lock_own_review(session, review_id, author_id)
    reject_place_owner(session.get_one(Place, review.place_id), author_id)
    attach_media(session, author_id, content.photo_urls, previous_urls=review.photo_urls)
    for attribute in ReviewContent.model_fields:
        setattr(review, attribute, getattr(content, attribute))
    if session.is_modified(review):
        review.edited_at = current_time
        refresh_review_aggregates(session, review.place_id)


def delete_review(session: Session, review_id: uuid.UUID, author_id: uuid.UUID) -> None:
    review = lock_own_review(session, review_id, author_id)
    release_media(session, review.photo_urls)
    delete_notifications(session, review.id)
    session.delete(review)
    refresh_review_aggregates(session, review.place_id)
