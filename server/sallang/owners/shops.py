"""The places that a user has claimed, and an owner's edits."""

import uuid
from datetime import datetime
from typing import cast

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from sallang.core.sql_parameters import inline_integer
from sallang.media.service import attach_media
from sallang.moderation.visibility import is_visible_to
from sallang.owners.models import OwnerClaim
from sallang.owners.ownership import create_not_owner_error
from sallang.owners.schemas import MAX_UNANSWERED_REVIEW_COUNT, ClaimResponse, Shop, ShopUpdate
from sallang.place_reports.proposals import NO_DOGS_POLICY
from sallang.places.enums import LocationPrecision
from sallang.places.models import Place
from sallang.places.precedence import Authority, PlaceChanges
from sallang.places.service import get_listed_place
from sallang.places.summaries import SUMMARY_COLUMNS, build_summary
from sallang.places.writing import update_place
from sallang.regions.service import require_region
from sallang.reviews.models import Review

SELECT_UNANSWERED_REVIEWS = (
    select(Review.id)
    .where(
        Review.place_id == Place.id,
        Place.verified_owner_id == bindparam("user_id"),
        Review.owner_reply.is_(None),
        is_visible_to(Review, bindparam("user_id")),
    )
    .limit(inline_integer(MAX_UNANSWERED_REVIEW_COUNT))
    .correlate(Place)
)
COUNT_UNANSWERED_REVIEWS = select(func.count()).select_from(SELECT_UNANSWERED_REVIEWS.subquery())
SELECT_SHOPS = (
    select(
        *SUMMARY_COLUMNS,
        OwnerClaim.id.label("claim_id"),
        OwnerClaim.status.label("claim_status"),
        OwnerClaim.reason,
        OwnerClaim.created_at,
        OwnerClaim.decided_at,
        COUNT_UNANSWERED_REVIEWS.label("unanswered_review_count"),
    )
    .join_from(OwnerClaim, Place)
    .where(OwnerClaim.user_id == bindparam("user_id"))
    .order_by(OwnerClaim.created_at, OwnerClaim.id)
)


def list_shops(session: Session, user_id: uuid.UUID, current_time: datetime) -> list[Shop]:
    return [
        Shop(
            place=build_summary(row, current_time),
            claim=ClaimResponse(
                id=row.claim_id,
                place_id=row.id,
                status=row.claim_status,
                reason=row.reason,
                created_at=row.created_at,
                decided_at=row.decided_at,
            ),
            unanswered_review_count=row.unanswered_review_count,
        )
        for row in session.connection().execute(SELECT_SHOPS, {"user_id": user_id})
    ]


def update_shop(
    session: Session,
    place_id: uuid.UUID,
    user_id: uuid.UUID,
    update: ShopUpdate,
    current_time: datetime,
) -> None:
    """Store the fields that differ with the owner's authority. Imports still maintain the rest."""
    place = get_listed_place(session, place_id, lock=True)
    if place.verified_owner_id != user_id:
        raise create_not_owner_error(place_id)
    attach_media(session, user_id, update.photo_urls, previous_urls=place.photo_urls)

    values = dict(update)
    if not values.pop("admits_dogs"):
        values |= {"admission_policy": NO_DOGS_POLICY, "pet_policy": None}
    values["address"] = update.address or require_region(session, update).address
    if (update.lat, update.lon) != (place.lat, place.lon):
        values["location_precision"] = LocationPrecision.EXACT
    changes = {field: value for field, value in values.items() if getattr(place, field) != value}
    place.last_confirmed_at = current_time
    update_place(session, place, cast(PlaceChanges, changes), Authority.OWNER, current_time)
    session.flush()
