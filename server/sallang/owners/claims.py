"""A claim's life cycle. The row lock of a place serialises every change to its claims."""

import uuid
from datetime import datetime

from sqlalchemy import bindparam, select, update
from sqlalchemy.orm import Session

from sallang.core.errors import ConflictError, NotFoundError
from sallang.core.idempotency import insert_once, overwrite_row
from sallang.media.models import MediaPurpose
from sallang.media.service import attach_media, release_media
from sallang.notifications.queue import delete_notifications
from sallang.owners.models import ClaimStatus, OwnerClaim
from sallang.owners.schemas import ClaimRequest, ShopRegistration
from sallang.place_reports.registration import register_place
from sallang.places.enums import PlaceSource
from sallang.places.models import Place
from sallang.places.precedence import release_owner_fields
from sallang.places.service import require_listed_place
from sallang.reviews.aggregates import refresh_review_aggregates
from sallang.reviews.models import Review

MAX_CLAIM_COUNT = 50

SELECT_OWN_CLAIMS = select(OwnerClaim).where(OwnerClaim.user_id == bindparam("user_id"))
LOCK_CLAIMED_PLACE = (
    select(Place)
    .join(OwnerClaim)
    .where(OwnerClaim.id == bindparam("claim_id"))
    .with_for_update(of=Place, key_share=True)
    .execution_options(populate_existing=True)
)


def attach_document(
    session: Session, user_id: uuid.UUID, url: str, previous_url: str | None = None
) -> None:
    attach_media(
        session,
        user_id,
        [url],
        previous_urls=[previous_url],
        purpose=MediaPurpose.CLAIM_DOCUMENT,
        field="documentUrl",
    )


def submit_claim(
    session: Session, user_id: uuid.UUID, request: ClaimRequest, current_time: datetime
) -> OwnerClaim:
    """File a claim, which replaces the user's rejected or revoked claim to the same place."""
    require_listed_place(session, request.place_id, lock=True)
    own_claims = session.scalars(SELECT_OWN_CLAIMS, {"user_id": user_id})
    claims_by_place_id = {claim.place_id: claim for claim in own_claims}
    previous_claim = claims_by_place_id.get(request.place_id)
    if previous_claim is None:
        if len(claims_by_place_id) >= MAX_CLAIM_COUNT:
            raise ConflictError("too_many_claims", f"A user has at most {MAX_CLAIM_COUNT} claims.")
    elif previous_claim.id == request.id:
        # A retry after a lost response can carry an edited note or another document.
        if previous_claim.status is ClaimStatus.PENDING:
            attach_document(session, user_id, request.document_url, previous_claim.document_url)
            overwrite_row(session, previous_claim, dict(request))
        return previous_claim
    elif previous_claim.status in (ClaimStatus.REJECTED, ClaimStatus.REVOKED):
        session.delete(previous_claim)
        session.flush()

    values = dict(request) | {"user_id": user_id, "created_at": current_time}
    claim, is_created = insert_once(
        session, OwnerClaim, values, owner_column="user_id", conflict_code="claim_exists"
    )
    if not is_created:
        raise ConflictError("conflict", f"The claim with the id {request.id} has another placeId.")
    attach_document(session, user_id, request.document_url)
    return claim


def register_shop(
    session: Session, user_id: uuid.UUID, registration: ShopRegistration, current_time: datetime
) -> OwnerClaim:
    """Create a pending place and its claim together."""
    register_place(session, user_id, registration, current_time, PlaceSource.OWNER)
    request = ClaimRequest(
        id=registration.id,
        place_id=registration.id,
        document_url=registration.document_url,
        note=registration.note,
    )
    return submit_claim(session, user_id, request, current_time)


def lock_claim(session: Session, claim_id: uuid.UUID) -> tuple[OwnerClaim, Place]:
    place = session.scalar(LOCK_CLAIMED_PLACE, {"claim_id": claim_id})
    claim = session.get(OwnerClaim, claim_id, populate_existing=True)
    if place is None or claim is None or claim.place_id != place.id:
        raise NotFoundError("not_found", f"No claim has the id {claim_id}.")
    return claim, place


def assign_owner(session: Session, place: Place, owner_id: uuid.UUID) -> None:
    """An owner cannot review their shop, so this hides the reviews that they wrote before."""
    place.verified_owner_id = owner_id
    own_reviews = update(Review).filter_by(place_id=place.id, author_id=owner_id)
    session.execute(own_reviews.values(is_hidden=True))
    refresh_review_aggregates(session, place.id)


def remove_owner(session: Session, place: Place) -> None:
    """This also withdraws the notifications of the shop's weekly reports."""
    place.verified_owner_id = None
    release_owner_fields(place)
    delete_notifications(session, place.id)


def delete_claim(session: Session, claim_id: uuid.UUID, user_id: uuid.UUID) -> None:
    """Withdraw a claim in any state. An approved one takes the ownership with it."""
    claim, place = lock_claim(session, claim_id)
    if claim.user_id != user_id:
        raise NotFoundError("not_found", f"You have no claim with the id {claim_id}.")
    if claim.status is ClaimStatus.APPROVED:
        remove_owner(session, place)
    release_media(session, [claim.document_url])
    session.delete(claim)
