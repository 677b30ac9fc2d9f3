"""A claim's life cycle. The row lock of a place serialises every change to its claims."""

import uuid
from datetime import datetime

from sqlalchemy import bindparam, delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from sallang.core.errors import ConflictError, NotFoundError
from sallang.core.rows import update_row
from sallang.media.models import MediaPurpose
from sallang.media.service import attach_media, release_media
from sallang.notifications.queue import delete_notifications
from sallang.owners.models import ClaimStatus, OwnerClaim
from sallang.owners.schemas import ClaimRequest, ClaimResponse, ShopRegistration
from sallang.place_reports.registration import register_place
from sallang.places.content_lock import build_place_lock, execute_under_place_lock
from sallang.places.enums import PlaceSource
from sallang.places.models import Place
from sallang.places.precedence import release_owner_fields
from sallang.places.service import require_listed_place
from sallang.reviews.aggregates import refresh_review_aggregates
from sallang.reviews.models import Review

MAX_CLAIM_COUNT = 50

IS_OWN = OwnerClaim.user_id == bindparam("user_id")
SELECT_PREVIOUS_CLAIM = select(OwnerClaim.__table__).where(
    IS_OWN, OwnerClaim.place_id == bindparam("place_id")
)
# The count does not include the row that the same statement inserts.
INSERT_CLAIM = (
    insert(OwnerClaim)
    .on_conflict_do_nothing()
    .returning(
        OwnerClaim.__table__,
        select(func.count())
        .where(OwnerClaim.user_id == bindparam("claimant_id"))
        .label("previous_count"),
    )
)
LOCKED_PLACE = build_place_lock(OwnerClaim.place_id)
DELETE_OWN_CLAIM = (
    delete(OwnerClaim)
    .where(
        OwnerClaim.id == bindparam("content_id"), IS_OWN, OwnerClaim.place_id == LOCKED_PLACE.c.id
    )
    .returning(OwnerClaim.place_id, OwnerClaim.status, OwnerClaim.document_url)
)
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


def store_claim(
    session: Session, user_id: uuid.UUID, request: ClaimRequest, current_time: datetime
) -> ClaimResponse:
    """The caller holds the row lock of the place."""
    parameters = dict(request, user_id=user_id, claimant_id=user_id, created_at=current_time)
    claim = session.connection().execute(INSERT_CLAIM, parameters).first()
    if claim is None:
        return repeat_claim(session, user_id, request, current_time)
    if claim.previous_count >= MAX_CLAIM_COUNT:
        raise ConflictError("too_many_claims", f"A user has at most {MAX_CLAIM_COUNT} claims.")
    attach_document(session, user_id, request.document_url)
    return ClaimResponse.model_validate(claim)


def repeat_claim(
    session: Session, user_id: uuid.UUID, request: ClaimRequest, current_time: datetime
) -> ClaimResponse:
    """Handle a request whose `id`, or whose user and place, a stored claim already has."""
    parameters = {"user_id": user_id, "place_id": request.place_id}
    previous_claim = session.connection().execute(SELECT_PREVIOUS_CLAIM, parameters).first()
    if previous_claim is None:
        raise ConflictError("conflict", f"Another claim has the id {request.id}.")
    if previous_claim.id == request.id:
        # A retry after a lost response can carry an edited note or another document.
        if previous_claim.status is ClaimStatus.PENDING:
            attach_document(session, user_id, request.document_url, previous_claim.document_url)
            evidence = {"document_url": request.document_url, "note": request.note}
            update_row(session, OwnerClaim, request.id, evidence)
        return ClaimResponse.model_validate(previous_claim)
    if previous_claim.status in (ClaimStatus.PENDING, ClaimStatus.APPROVED):
        raise ConflictError("claim_exists", f"Your claim to the place is {previous_claim.status}.")
    delete_claim(session, previous_claim.id, user_id)
    return store_claim(session, user_id, request, current_time)


def submit_claim(
    session: Session, user_id: uuid.UUID, request: ClaimRequest, current_time: datetime
) -> ClaimResponse:
    """File a claim, which replaces the user's rejected or revoked claim to the same place."""
    require_listed_place(session, request.place_id, lock=True)
    return store_claim(session, user_id, request, current_time)


def register_shop(
    session: Session, user_id: uuid.UUID, registration: ShopRegistration, current_time: datetime
) -> ClaimResponse:
    """Create a pending place and its claim together."""
    request = ClaimRequest(
        id=registration.id,
        place_id=registration.id,
        document_url=registration.document_url,
        note=registration.note,
    )
    if register_place(session, user_id, registration, current_time, PlaceSource.OWNER):
        return store_claim(session, user_id, request, current_time)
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
    parameters = {"content_id": claim_id, "user_id": user_id}
    claim = execute_under_place_lock(session, DELETE_OWN_CLAIM, parameters)
    if claim is None:
        raise NotFoundError("not_found", f"You have no claim with the id {claim_id}.")
    if claim.status is ClaimStatus.APPROVED:
        remove_owner(session, session.get_one(Place, claim.place_id, populate_existing=True))
    release_media(session, [claim.document_url])
