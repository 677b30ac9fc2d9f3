"""Decisions on owner claims."""

import uuid

from sqlalchemy import select

from sallang.admin.audit import DecisionContext, create_already_decided_error
from sallang.admin.models import LISTED_STATUSES, AuditAction
from sallang.core.errors import ConflictError
from sallang.media.service import release_media
from sallang.owners.claims import assign_owner, lock_claim, remove_owner
from sallang.owners.models import ClaimStatus, OwnerClaim
from sallang.places.enums import PlaceStatus
from sallang.places.models import Place

ACTIONS_BY_STATUS = {
    ClaimStatus.APPROVED: AuditAction.APPROVE_CLAIM,
    ClaimStatus.REJECTED: AuditAction.REJECT_CLAIM,
    ClaimStatus.REVOKED: AuditAction.REVOKE_OWNER,
}


def lock_claim_with_status(
    context: DecisionContext, claim_id: uuid.UUID, status: ClaimStatus
) -> tuple[OwnerClaim, Place]:
    claim, place = lock_claim(context.session, claim_id)
    if claim.status is not status:
        raise create_already_decided_error(claim_id)
    return claim, place


def decide_claim(
    context: DecisionContext, claim: OwnerClaim, status: ClaimStatus, reason: str | None = None
) -> None:
    release_media(context.session, [claim.document_url])
    claim.document_url = claim.note = None
    claim.status, claim.reason, claim.decided_at = status, reason, context.current_time
    context.record_decision(
        ACTIONS_BY_STATUS[status],
        claim.id,
        place_id=claim.place_id,
        user_id=claim.user_id,
        reason=reason,
        recipient_ids=[claim.user_id],
    )


def approve_claim(context: DecisionContext, claim_id: uuid.UUID) -> None:
    """Verify the owner. This activates a pending place, and hides the owner's review of it."""
    claim, place = lock_claim_with_status(context, claim_id, ClaimStatus.PENDING)
    if place.verified_owner_id:
        raise ConflictError("has_owner", f"The place {place.id} has a verified owner.")
    if place.status not in LISTED_STATUSES:
        raise ConflictError("place_not_listed", f"The place {place.id} is {place.status}.")
    place.status = PlaceStatus.ACTIVE
    assign_owner(context.session, place, claim.user_id)
    decide_claim(context, claim, ClaimStatus.APPROVED)


def reject_claim(context: DecisionContext, claim_id: uuid.UUID, reason: str) -> None:
    claim, _ = lock_claim_with_status(context, claim_id, ClaimStatus.PENDING)
    decide_claim(context, claim, ClaimStatus.REJECTED, reason)


def reject_pending_claims(context: DecisionContext, locked_place: Place, reason: str) -> None:
    statement = select(OwnerClaim).filter_by(place_id=locked_place.id, status=ClaimStatus.PENDING)
    for claim in context.session.scalars(statement).all():
        decide_claim(context, claim, ClaimStatus.REJECTED, reason)


def revoke_owner(context: DecisionContext, claim_id: uuid.UUID, reason: str) -> None:
    claim, place = lock_claim_with_status(context, claim_id, ClaimStatus.APPROVED)
    remove_owner(context.session, place)
    decide_claim(context, claim, ClaimStatus.REVOKED, reason)
