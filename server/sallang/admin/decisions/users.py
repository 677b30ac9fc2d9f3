"""Suspension, which stops a user from publishing and withholds their named content."""

import uuid
from datetime import datetime

from sqlalchemy import select, union_all

from sallang.accounts.models import User
from sallang.admin.audit import DecisionContext, create_already_decided_error
from sallang.admin.models import AuditAction
from sallang.moderation.content import CONTENT_MODELS
from sallang.notifications.models import Notification
from sallang.notifications.queue import mark_notifications_read
from sallang.places.models import Place
from sallang.reviews.aggregates import refresh_review_aggregates
from sallang.reviews.models import Review


def set_suspension(
    context: DecisionContext, user_id: uuid.UUID, suspended_at: datetime | None
) -> None:
    session = context.session
    reviewed_place_ids = select(Review.place_id).filter_by(author_id=user_id)
    # Places are locked by id and before the user, the order of a merge and of a content decision.
    places = select(Place.id).where(Place.id.in_(reviewed_place_ids)).order_by(Place.id)
    session.execute(places.with_for_update(key_share=True))
    # FOR UPDATE waits for a review that the user is inserting, which the recount must see.
    user = session.get(User, user_id, with_for_update=True)
    if user is None or (user.suspended_at is None) == (suspended_at is None):
        raise create_already_decided_error(user_id)
    user.suspended_at = suspended_at
    # A merge or a new review may have changed the ids while this waited for the locks.
    for place_id in session.scalars(reviewed_place_ids.order_by(Review.place_id)).all():
        refresh_review_aggregates(session, place_id)


def suspend_user(context: DecisionContext, user_id: uuid.UUID, reason: str) -> None:
    set_suspension(context, user_id, context.current_time)
    content_ids = union_all(
        *(select(model.id).filter_by(author_id=user_id) for model in CONTENT_MODELS.values())
    )
    mark_notifications_read(context.session, Notification.subject_id.in_(content_ids))
    context.record_decision(
        AuditAction.SUSPEND_USER, user_id, user_id=user_id, reason=reason, recipient_ids=[user_id]
    )


def reinstate_user(context: DecisionContext, user_id: uuid.UUID) -> None:
    set_suspension(context, user_id, None)
    context.record_decision(
        AuditAction.REINSTATE_USER, user_id, user_id=user_id, recipient_ids=[user_id]
    )
