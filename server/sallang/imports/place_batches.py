"""Writing of a source's records in batches, which bounds the memory of an import."""

import uuid
from collections.abc import Callable, Iterable, Mapping
from typing import TypeVar

from sqlalchemy import select
from sqlalchemy.orm import Session

from sallang.core.geography import Coordinate
from sallang.imports.errors import ImportFailedError
from sallang.imports.matching import PlaceMatches, Venue
from sallang.imports.runs import ImportContext
from sallang.places.enums import PlaceStatus
from sallang.places.models import Place
from sallang.places.writing import BATCH_SIZE, save_places
from sallang.regions.models import Region
from sallang.regions.service import find_regions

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

    located_places = _skip_places_outside_regions(context, changed_places)
    updated_count = sum(place in session for place in located_places)
    context.result.updated_count += updated_count
    context.result.created_count += len(located_places) - updated_count
    save_places(session, located_places, context.current_time)


def _lock_places(session: Session, place_ids: Iterable[uuid.UUID]) -> dict[uuid.UUID, Place]:
    """The lock keeps an owner's concurrent edit from being overwritten."""
    statement = select(Place).where(Place.id.in_(place_ids)).with_for_update(key_share=True)
    return {place.id: place for place in session.scalars(statement)}


def _skip_places_outside_regions(context: ImportContext, places: list[Place]) -> list[Place]:
    coordinates = [Coordinate(lat=place.lat, lon=place.lon) for place in places]
    located_places = []
    for place, region in zip(places, find_regions(context.session, coordinates), strict=True):
        if region is not None:
            located_places.append(place)
            continue
        context.result.skip_record(f"{place.name} lies outside every loaded region")
        if place in context.session:
            context.session.expunge(place)
    return located_places
