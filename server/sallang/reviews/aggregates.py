"""What the published reviews of a place say together: its rating and its conditions."""

import uuid

from sqlalchemy import Uuid, bindparam, exists, func, literal_column, select
from sqlalchemy.orm import Session

from sallang.accounts.models import User
from sallang.core.rows import AnyRow
from sallang.core.sql_parameters import bind_opaque_parameter
from sallang.moderation.visibility import is_published
from sallang.places.admission import AdmissionPolicy, Conditions, DogSize
from sallang.places.models import Place
from sallang.places.writing import ReviewTotals, set_review_aggregates
from sallang.reviews.models import Review, Space
from sallang.reviews.schemas import ReviewContent

PLACE_ID = bind_opaque_parameter("place_id", Uuid())
IS_PLACE = Place.id == PLACE_ID
IS_COUNTED = (Review.place_id == PLACE_ID, is_published(Review))
LOCK_PLACE = select(Place.id).where(IS_PLACE).with_for_update(key_share=True)
SELECT_TOTALS = select(
    func.count(),
    func.coalesce(func.sum(Review.rating), 0),
    func.count().filter(Review.leash_required),
).where(*IS_COUNTED)
# Literals and an opaque id, because planning the four subqueries takes longer than running them.
SELECT_PLACE = select(
    Place.rating_count,
    Place.rating_sum,
    Place.leash_count,
    Place.admission_policy_json.label("admission_policy"),
    *(
        exists()
        .where(*IS_COUNTED, Review.dog_size == literal_column(f"'{size}'"))
        .label(f"has_{size}")
        for size in DogSize
    ),
    exists()
    .where(*IS_COUNTED, Review.space == literal_column(f"'{Space.INDOOR}'"))
    .label("has_indoor"),
).where(IS_PLACE)
SELECT_PLACE_AND_SUSPENSION = SELECT_PLACE.add_columns(
    select(User.suspended_at).where(User.id == bindparam("author_id")).label("suspended_at")
)


def decide_by_majority(yes_count: int, total_count: int) -> bool | None:
    return None if yes_count * 2 == total_count else yes_count * 2 > total_count


def store_aggregates(
    session: Session, place_id: uuid.UUID, place: AnyRow, totals: ReviewTotals
) -> None:
    # A visit proves that a size or a space is allowed. The lack of one proves nothing.
    conditions = Conditions(
        allows_small=place.has_small or None,
        allows_medium=place.has_medium or None,
        allows_large=place.has_large or None,
        indoor=place.has_indoor or None,
        leash_required=decide_by_majority(totals.leash_count, totals.rating_count),
    )
    policy = AdmissionPolicy.model_validate(place.admission_policy or {})
    set_review_aggregates(session, place_id, policy, totals, conditions)


def adjust_review_aggregates(
    session: Session,
    place_id: uuid.UUID,
    author_id: uuid.UUID,
    *,
    removed: AnyRow | None = None,
    added: ReviewContent | None = None,
) -> None:
    """Account for an author's write, in a time that does not depend on the number of reviews.

    The caller holds the row lock of the place, and has stored the write.
    """
    parameters = {"place_id": place_id, "author_id": author_id}
    place = session.connection().execute(SELECT_PLACE_AND_SUSPENSION, parameters).one()
    # Such a review is not in the totals, before or after the write.
    if place.suspended_at or (removed and removed.is_hidden):
        return
    rating_count, rating_sum, leash_count = place.rating_count, place.rating_sum, place.leash_count
    for sign, review in ((-1, removed), (1, added)):
        if review is not None:
            rating_count += sign
            rating_sum += sign * review.rating
            leash_count += sign * review.leash_required
    store_aggregates(session, place_id, place, ReviewTotals(rating_count, rating_sum, leash_count))


def refresh_review_aggregates(session: Session, place_id: uuid.UUID) -> None:
    """Lock the place and count all its reviews, after some were hidden, restored or moved."""
    session.flush()
    connection, parameters = session.connection(), {"place_id": place_id}
    connection.execute(LOCK_PLACE, parameters)
    totals = ReviewTotals(*connection.execute(SELECT_TOTALS, parameters).one())
    store_aggregates(session, place_id, connection.execute(SELECT_PLACE, parameters).one(), totals)
