"""What the reviews of a place say together: its rating and its conditions."""

import uuid

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session, load_only

from sallang.moderation.visibility import is_published
from sallang.places.admission import Conditions, DogSize
from sallang.places.models import Place
from sallang.places.writing import set_review_aggregates
from sallang.reviews.models import Review, Space

SELECT_TOTALS = select(
    func.count().label("review_count"),
    func.coalesce(func.sum(Review.rating), 0).label("rating_sum"),
    func.bool_or(Review.dog_size == DogSize.SMALL).label("has_small"),
    func.bool_or(Review.dog_size == DogSize.MEDIUM).label("has_medium"),
    func.bool_or(Review.dog_size == DogSize.LARGE).label("has_large"),
    func.bool_or(Review.space == Space.INDOOR).label("has_indoor"),
    func.count().filter(Review.leash_required).label("leash_count"),
).where(Review.place_id == bindparam("place_id"), is_published(Review))
LOCK_PLACE = (
    select(Place)
    .where(Place.id == bindparam("place_id"))
    .options(load_only(Place.admission_policy_json))
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)


def decide_by_majority(yes_count: int, total_count: int) -> bool | None:
    return None if yes_count * 2 == total_count else yes_count * 2 > total_count


def refresh_review_aggregates(session: Session, place_id: uuid.UUID) -> None:
    """Recompute them from the place's published reviews, under the place's row lock."""
    session.flush()
    place = session.scalars(LOCK_PLACE, {"place_id": place_id}).one()
    totals = session.connection().execute(SELECT_TOTALS, {"place_id": place_id}).one()
    # A visit proves that a size or a space is allowed. The lack of one proves nothing.
    conditions = Conditions(
        allows_small=totals.has_small or None,
        allows_medium=totals.has_medium or None,
        allows_large=totals.has_large or None,
        indoor=totals.has_indoor or None,
        leash_required=decide_by_majority(totals.leash_count, totals.review_count),
    )
    set_review_aggregates(place, totals.review_count, totals.rating_sum, conditions)
