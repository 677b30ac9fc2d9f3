"""The notifications about a shop: a new review, the owner's reply and the weekly report."""

from sqlalchemy import select

from sallang.core.text import shorten_text
from sallang.moderation.visibility import is_published
from sallang.notifications.definition import (
    EXCERPT_LENGTH,
    NotificationContent,
    NotificationDefinition,
    NotificationText,
    Subject,
)
from sallang.notifications.models import Notification, NotificationGroup
from sallang.places.models import Place
from sallang.reviews.models import Review

SELECT_REVIEW = (
    select(Review.place_id, Place.name.label("place_name"))
    .join_from(Review, Place)
    .where(Review.id == Notification.subject_id, is_published(Review))
)
SELECT_REVIEW_TEXT = SELECT_REVIEW.add_columns(Review.rating, Review.text)
SELECT_REPLY = SELECT_REVIEW.add_columns(Review.owner_reply).where(Review.owner_reply.is_not(None))
SELECT_SHOP = select(Place.id, Place.name).where(
    Place.id == Notification.subject_id, Place.verified_owner_id.is_not(None)
)


def build_review_content(review: Subject) -> NotificationContent:
    place_name = review["place_name"]
    body = f"★ {review['rating']} · {shorten_text(review['text'], EXCERPT_LENGTH)}"
    return NotificationContent(
        path=f"shops/{review['place_id']}/reviews",
        korean=NotificationText(f"{place_name}에 새 후기가 올라왔어요", body),
        english=NotificationText(f"New review of {place_name}", body),
    )


def build_reply_content(review: Subject) -> NotificationContent:
    place_name = review["place_name"]
    body = shorten_text(review["owner_reply"], EXCERPT_LENGTH)
    return NotificationContent(
        path=f"places/{review['place_id']}/reviews",
        korean=NotificationText(f"{place_name} 사장님이 답글을 남겼어요", body),
        english=NotificationText(f"{place_name} replied to your review", body),
    )


def build_report_content(shop: Subject) -> NotificationContent:
    return NotificationContent(
        path=f"shops/{shop['id']}?period=lastWeek",
        korean=NotificationText(
            f"{shop['name']} 주간 리포트가 도착했어요", "지난주 조회, 방문, 후기를 확인해 보세요."
        ),
        english=NotificationText(
            f"Weekly report for {shop['name']}", "See last week's views, visits and reviews."
        ),
    )


NEW_REVIEW = NotificationDefinition(
    NotificationGroup.SHOP, SELECT_REVIEW_TEXT, build_review_content
)
OWNER_REPLY = NotificationDefinition(NotificationGroup.COMMENTS, SELECT_REPLY, build_reply_content)
WEEKLY_REPORT = NotificationDefinition(NotificationGroup.SHOP, SELECT_SHOP, build_report_content)
