"""Merging a duplicate place into the one that survives."""

import uuid
from collections.abc import Callable
from functools import partial
from typing import Any

from sqlalchemy import ColumnElement, delete, exists, func, literal, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, aliased

from sallang.admin.audit import DecisionContext, create_already_decided_error
from sallang.admin.models import AuditAction, AuditEntry
from sallang.core.errors import ConflictError
from sallang.media.service import release_media
from sallang.medicine_prices.models import MedicinePrice, MedicinePriceSummary
from sallang.medicine_prices.summaries import refresh_price_summaries
from sallang.one_liners.models import OneLiner
from sallang.owners.claims import assign_owner, remove_owner
from sallang.owners.models import ClaimStatus, OwnerClaim, PlaceViewCount
from sallang.place_reports.error_reports import refresh_suspect_mark
from sallang.place_reports.models import ErrorReport, ErrorReportStatus, PlaceConfirmation
from sallang.places.enums import PlaceSource, PlaceStatus
from sallang.places.models import Place
from sallang.reviews.aggregates import refresh_review_aggregates
from sallang.reviews.models import Review
from sallang.saved_places.models import SavedPlace
from sallang.visits.models import Visit

# Takes the session, the duplicate's id and the survivor's id.
Mover = Callable[[Session, uuid.UUID, uuid.UUID], None]
PRICE_KEY = ("author_id", "medicine_key", "weight_band", "quantity")


def build_key_conditions(
    model: Any, other: Any, place_id: uuid.UUID, key_columns: tuple[str, ...]
) -> list[ColumnElement[bool]]:
    """Return the conditions for a row of the alias `other` at `place_id` with the same key."""
    key_conditions = [getattr(other, name) == getattr(model, name) for name in key_columns]
    return [other.place_id == place_id, *key_conditions]


def move_rows(
    model: Any,
    session: Session,
    duplicate_id: uuid.UUID,
    survivor_id: uuid.UUID,
    key_columns: tuple[str, ...] = (),
) -> None:
    """Move the rows. One whose `key_columns` the survivor already has states the same fact."""
    is_at_duplicate = model.place_id == duplicate_id
    if key_columns:
        conditions = build_key_conditions(model, aliased(model), survivor_id, key_columns)
        session.execute(delete(model).where(is_at_duplicate, exists().where(*conditions)))
    session.execute(update(model).where(is_at_duplicate).values(place_id=survivor_id))


def move_reviews(session: Session, duplicate_id: uuid.UUID, survivor_id: uuid.UUID) -> None:
    """An author who reviewed both places keeps both reviews."""
    other = aliased(Review)
    rank_offset = (
        select(func.coalesce(func.max(other.merge_rank) + 1, 0))
        .where(*build_key_conditions(Review, other, survivor_id, ("author_id",)))
        .scalar_subquery()
    )
    session.execute(
        update(Review)
        .where(Review.place_id == duplicate_id)
        .values(place_id=survivor_id, merge_rank=Review.merge_rank + rank_offset)
    )
    refresh_review_aggregates(session, duplicate_id)
    refresh_review_aggregates(session, survivor_id)


def move_error_reports(session: Session, duplicate_id: uuid.UUID, survivor_id: uuid.UUID) -> None:
    other = aliased(ErrorReport)
    is_repeated = exists().where(
        *build_key_conditions(ErrorReport, other, survivor_id, ("reporter_id", "field", "status"))
    )
    session.execute(
        delete(ErrorReport)
        .filter_by(place_id=duplicate_id, status=ErrorReportStatus.PENDING)
        .where(is_repeated)
    )
    move_rows(ErrorReport, session, duplicate_id, survivor_id)


def move_prices(session: Session, duplicate_id: uuid.UUID, survivor_id: uuid.UUID) -> None:
    """A user's newest price for a pack replaces their older one, as it does at one place."""
    other = aliased(MedicinePrice)
    has_newer_price = exists().where(
        *build_key_conditions(MedicinePrice, other, duplicate_id, PRICE_KEY),
        other.created_at > MedicinePrice.created_at,
    )
    session.execute(delete(MedicinePrice).filter_by(place_id=survivor_id).where(has_newer_price))
    move_rows(MedicinePrice, session, duplicate_id, survivor_id, PRICE_KEY)


def rebuild_summaries(session: Session, duplicate_id: uuid.UUID, survivor_id: uuid.UUID) -> None:
    statement = delete(MedicinePriceSummary).filter_by(place_id=duplicate_id)
    for key in set(session.scalars(statement.returning(MedicinePriceSummary.medicine_key))):
        refresh_price_summaries(session, survivor_id, key)


def move_view_counts(session: Session, duplicate_id: uuid.UUID, survivor_id: uuid.UUID) -> None:
    rows = select(literal(survivor_id), PlaceViewCount.day, PlaceViewCount.view_count).where(
        PlaceViewCount.place_id == duplicate_id
    )
    insertion = insert(PlaceViewCount).from_select(["place_id", "day", "view_count"], rows)
    session.execute(
        insertion.on_conflict_do_update(
            index_elements=[PlaceViewCount.place_id, PlaceViewCount.day],
            set_={"view_count": PlaceViewCount.view_count + insertion.excluded.view_count},
        )
    )
    session.execute(delete(PlaceViewCount).filter_by(place_id=duplicate_id))


def move_claims(session: Session, duplicate_id: uuid.UUID, survivor_id: uuid.UUID) -> None:
    """Of a user's claims to both places, an approved one stays, else a pending one."""
    claims = session.scalars(
        select(OwnerClaim)
        .where(OwnerClaim.place_id.in_([duplicate_id, survivor_id]))
        .order_by(
            OwnerClaim.status != ClaimStatus.APPROVED, OwnerClaim.status != ClaimStatus.PENDING
        )
    )
    claimant_ids = set()
    for claim in claims.all():
        if claim.user_id in claimant_ids:
            release_media(session, [claim.document_url])
            session.delete(claim)
        claimant_ids.add(claim.user_id)
    session.flush()
    move_rows(OwnerClaim, session, duplicate_id, survivor_id)


# One entry, in order of execution, for every model with a foreign key to `places`.
MOVERS: dict[Any, Mover] = {
    Review: move_reviews,
    OneLiner: partial(move_rows, OneLiner),
    Visit: partial(move_rows, Visit, key_columns=("dog_id", "visit_date")),
    SavedPlace: partial(move_rows, SavedPlace, key_columns=("user_id",)),
    PlaceConfirmation: partial(move_rows, PlaceConfirmation, key_columns=("user_id",)),
    ErrorReport: move_error_reports,
    MedicinePrice: move_prices,
    MedicinePriceSummary: rebuild_summaries,
    PlaceViewCount: move_view_counts,
    OwnerClaim: move_claims,
    AuditEntry: partial(move_rows, AuditEntry),
}


def lock_places(
    session: Session, duplicate_id: uuid.UUID, survivor_id: uuid.UUID
) -> tuple[Place, Place]:
    """FOR UPDATE also waits for the transactions that are inserting rows at either place."""
    statement = select(Place).where(Place.id.in_([duplicate_id, survivor_id])).order_by(Place.id)
    places = {place.id: place for place in session.scalars(statement.with_for_update())}
    if len(places) != 2:
        raise ConflictError("invalid_merge", "A merge needs two different, existing places.")
    if any(place.status is PlaceStatus.REJECTED for place in places.values()):
        raise create_already_decided_error(duplicate_id)
    if len({place.verified_owner_id for place in places.values()} - {None}) > 1:
        raise ConflictError("has_owner", "The two places have different verified owners.")
    return places[duplicate_id], places[survivor_id]


def swap_external_ids(session: Session, duplicate: Place, survivor: Place, column: str) -> None:
    duplicate_value, survivor_value = getattr(duplicate, column), getattr(survivor, column)
    # The column is unique, so each value is released before it is assigned.
    setattr(duplicate, column, None)
    session.flush()
    setattr(survivor, column, duplicate_value)
    session.flush()
    setattr(duplicate, column, survivor_value)


def move_external_ids(session: Session, duplicate: Place, survivor: Place) -> None:
    """An id that stays on the duplicate keeps the import from creating that place again."""
    if survivor.public_external_id is None:
        swap_external_ids(session, duplicate, survivor, "public_external_id")
    if duplicate.source is PlaceSource.OFFICIAL and survivor.source is not PlaceSource.OFFICIAL:
        # The survivor can hold the id of a row that has left the official list.
        swap_external_ids(session, duplicate, survivor, "official_external_id")
        survivor.source, survivor.source_date = duplicate.source, duplicate.source_date
        survivor.left_official_list_at = None
        duplicate.source = PlaceSource.PUBLIC
    elif survivor.official_external_id is None:
        swap_external_ids(session, duplicate, survivor, "official_external_id")


def merge_places(context: DecisionContext, duplicate_id: uuid.UUID, survivor_id: uuid.UUID) -> None:
    """The survivor keeps its own description. The duplicate remains as a rejected place."""
    session = context.session
    duplicate, survivor = lock_places(session, duplicate_id, survivor_id)
    for move_table in MOVERS.values():
        move_table(session, duplicate_id, survivor_id)
    move_external_ids(session, duplicate, survivor)

    count_confirmations = select(func.count()).where(PlaceConfirmation.place_id == survivor_id)
    survivor.confirmation_count = session.scalars(count_confirmations).one()
    if owner_id := survivor.verified_owner_id or duplicate.verified_owner_id:
        assign_owner(session, survivor, owner_id)
    if survivor.status is PlaceStatus.PENDING and duplicate.status is PlaceStatus.ACTIVE:
        survivor.status = PlaceStatus.ACTIVE
    refresh_suspect_mark(session, survivor, context.current_time)

    recipient_ids = [duplicate.created_by, duplicate.verified_owner_id]
    remove_owner(session, duplicate)
    duplicate.status = PlaceStatus.REJECTED
    duplicate.suspect_since = duplicate.left_public_data_at = None
    context.record_decision(
        AuditAction.MERGE_PLACE, duplicate_id, place_id=survivor_id, recipient_ids=recipient_ids
    )
