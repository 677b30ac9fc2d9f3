"""Writing of a source's records in batches, which bounds the memory of an import."""

import uuid
from collections.abc import Callable, Iterable, Mapping
from typing import TypeVar

from sqlalchemy import select
from sqlalchemy.orm import Session

from sallang.imports.errors import ImportFailedError
from sallang.imports.matching import PlaceMatches, Venue
from sallang.imports.runs import ImportContext
from sallang.places.bulk_insert import insert_places
from sallang.places.enums import PlaceStatus
from sallang.places.models import Place
from sallang.places.writing import BATCH_SIZE, derive_columns
from sallang.regions.models import Region

VenueT = TypeVar("VenueT", bound=Venue)


def require_regions(session: Session) -> None:
    if session.scalar(select(Region.code).limit(1)) is None:
        raise ImportFailedError("no regions are loaded: run `sallang import regions` first")


def write_venues(
    context: ImportContext,
    description: str,
    venues: Mapping[str, VenueT],
    matches: PlaceMatches,
    apply_venue: Callable[[Place, str, VenueT], None],
) -> None:
    """Call `apply_venue` on each venue's place, new or stored, and save those that changed."""
    external_ids = list(venues)
    task_id = context.progress.add_task(description, total=len(external_ids))
    for start in range(0, len(external_ids), BATCH_SIZE):
        batch = {key: venues[key] for key in external_ids[start : start + BATCH_SIZE]}
        with context.session.no_autoflush:
            _write_batch(context, batch, matches, apply_venue)
        context.progress.advance(task_id, len(batch))


def _write_batch(
    context: ImportContext,
    venues: Mapping[str, VenueT],
    matches: PlaceMatches,
    apply_venue: Callable[[Place, str, VenueT], None],
) -> None:
    session = context.session
    stored_places = _lock_places(
        session, [matches.place_ids[key] for key in venues if key in matches.place_ids]
    )
    changed_places = []
    for external_id, venue in venues.items():
        place_id = matches.place_ids.get(external_id)
        place = stored_places[place_id] if place_id else Place(status=PlaceStatus.ACTIVE)
        apply_venue(place, external_id, venue)
        if place_id is None or session.is_modified(place):
            changed_places.append(place)

    for place in derive_columns(session, changed_places):
        context.result.skip_record(f"{place.name} lies outside every loaded region")
        changed_places.remove(place)
        if place in session:
            session.expunge(place)
    _store_places(context, changed_places)


def _store_places(context: ImportContext, places: list[Place]) -> None:
    for place in places:
        place.created_at = place.created_at or context.current_time
        place.updated_at = context.current_time
    new_places = [place for place in places if place not in context.session]
    context.session.flush()
    insert_places(context.session, new_places)
    context.result.created_count += len(new_places)
    context.result.updated_count += len(places) - len(new_places)


def _lock_places(session: Session, place_ids: Iterable[uuid.UUID]) -> dict[uuid.UUID, Place]:
    """The lock keeps an owner's concurrent edit from being overwritten."""
    statement = select(Place).where(Place.id.in_(place_ids)).with_for_update(key_share=True)
    return {place.id: place for place in session.scalars(statement)}
