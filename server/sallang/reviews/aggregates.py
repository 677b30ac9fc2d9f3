"""What the reviews of a place say together: its rating and its conditions."""

import uuid

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from sallang.moderation.visibility import is_published
from sallang.places.admission import AdmissionPolicy, Conditions, DogSize
from sallang.places.models import Place
from sallang.places.writing import set_review_aggregates
from sallang.reviews.models import Review, Space

IS_PLACE = Place.id == bindparam("place_id")
LOCK_PLACE = select(Place.id).where(IS_PLACE).with_for_update(key_share=True)
SELECT_TOTALS = select(
    select(Place.admission_policy_json).where(IS_PLACE).label("admission_policy"),
    func.count().label("review_count"),
    func.coalesce(func.sum(Review.rating), 0).label("rating_sum"),
    func.bool_or(Review.dog_size == DogSize.SMALL).label("has_small"),
    func.bool_or(Review.dog_size == DogSize.MEDIUM).label("has_medium"),
    func.bool_or(Review.dog_size == DogSize.LARGE).label("has_large"),
    func.bool_or(Review.space == Space.INDOOR).label("has_indoor"),
    func.count().filter(Review.leash_required).label("leash_count"),
).where(Review.place_id == bindparam("place_id"), is_published(Review))


def decide_by_majority(yes_count: int, total_count: int) -> bool | None:
    return None if yes_count * 2 == total_count else yes_count * 2 > total_count


def store_review_aggregates(session: Session, place_id: uuid.UUID) -> None:
    """Recompute them from the published reviews. The caller holds the row lock of the place."""
    totals = session.connection().execute(SELECT_TOTALS, {"place_id": place_id}).one()
    # A visit proves that a size or a space is allowed. The lack of one proves nothing.
    conditions = Conditions(
        allows_small=totals.has_small or None,
        allows_medium=totals.has_medium or None,
        allows_large=totals.has_large or None,
        indoor=totals.has_indoor or None,
        leash_required=decide_by_majority(totals.leash_count, totals.review_count),
    )
    policy = AdmissionPolicy.model_validate(totals.admission_policy or {})
    set_review_aggregates(
        session, place_id, policy, totals.review_count, totals.rating_sum, conditions
    )


def refresh_review_aggregates(session: Session, place_id: uuid.UUID) -> None:
    """Flush `session`, lock the place and store its aggregates."""
    session.flush()
    session.connection().execute(LOCK_PLACE, {"place_id": place_id})
    store_review_aggregates(session, place_id)
