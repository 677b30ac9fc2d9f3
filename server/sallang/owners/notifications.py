"""The notifications about a shop: a new review, the owner's reply and the weekly report."""

import uuid
from collections.abc import Collection

from sqlalchemy import select
from sqlalchemy.orm import Session

from sallang.core.text import shorten_text
from sallang.moderation.visibility import is_published
from sallang.notifications.definition import (
    EXCERPT_LENGTH,
    NotificationContent,
    NotificationDefinition,
    NotificationText,
    execute_for_subjects,
    is_requested_subject,
)
from sallang.notifications.models import NotificationGroup
from sallang.places.models import Place
from sallang.reviews.models import Review

SELECT_REVIEWS = (
    select(Review.id, Review.place_id, Review.rating, Review.text, Review.owner_reply)
    .add_columns(Place.name.label("place_name"))
    .join_from(Review, Place)
    .where(is_requested_subject(Review.id), is_published(Review))
)
SELECT_SHOPS = select(Place.id, Place.name).where(
    is_requested_subject(Place.id), Place.verified_owner_id.is_not(None)
)


def load_review_contents(
    session: Session, review_ids: Collection[uuid.UUID]
) -> dict[uuid.UUID, NotificationContent]:
    contents = {}
    for review in execute_for_subjects(session, SELECT_REVIEWS, review_ids):
        body = f"★ {review.rating} · {shorten_text(review.text, EXCERPT_LENGTH)}"
        contents[review.id] = NotificationContent(
            path=f"shops/{review.place_id}/reviews",
            korean=NotificationText(f"{review.place_name}에 새 후기가 올라왔어요", body),
            english=NotificationText(f"New review of {review.place_name}", body),
        )
    return contents


def load_reply_contents(
    session: Session, review_ids: Collection[uuid.UUID]
) -> dict[uuid.UUID, NotificationContent]:
    contents = {}
    for review in execute_for_subjects(session, SELECT_REVIEWS, review_ids):
        if review.owner_reply:
            body = shorten_text(review.owner_reply, EXCERPT_LENGTH)
            contents[review.id] = NotificationContent(
                path=f"places/{review.place_id}/reviews",
                korean=NotificationText(f"{review.place_name} 사장님이 답글을 남겼어요", body),
                english=NotificationText(f"{review.place_name} replied to your review", body),
            )
    return contents


def load_report_contents(
    session: Session, place_ids: Collection[uuid.UUID]
) -> dict[uuid.UUID, NotificationContent]:
    return {
        place_id: NotificationContent(
            path=f"shops/{place_id}?period=lastWeek",
            korean=NotificationText(
                f"{name} 주간 리포트가 도착했어요", "지난주 조회, 방문, 후기를 확인해 보세요."
            ),
            english=NotificationText(
                f"Weekly report for {name}", "See last week's views, visits and reviews."
            ),
        )
        for place_id, name in execute_for_subjects(session, SELECT_SHOPS, place_ids)
    }


NEW_REVIEW = NotificationDefinition(NotificationGroup.SHOP, load_review_contents)
OWNER_REPLY = NotificationDefinition(NotificationGroup.COMMENTS, load_reply_contents)
WEEKLY_REPORT = NotificationDefinition(NotificationGroup.SHOP, load_report_contents)
