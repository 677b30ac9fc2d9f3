"""Matching of a source's records to stored places, so that one venue is one place."""

import uuid
from collections import defaultdict
from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from typing import Protocol

from sqlalchemy import ColumnElement, or_, select
from sqlalchemy.orm import InstrumentedAttribute, Session

from sallang.imports.addresses import parse_address
from sallang.imports.runs import check_removal_limit
from sallang.imports.venues import is_similar_name
from sallang.places.enums import Category, PlaceSource, PlaceStatus
from sallang.places.models import Place

# The two sources disagree on whether a venue is a café or a restaurant.
_EATERY_CATEGORIES = {Category.CAFE, Category.RESTAURANT}


class Venue(Protocol):
    @property
    def name(self) -> str: ...
    @property
    def category(self) -> Category: ...
    @property
    def address(self) -> str: ...


@dataclass(frozen=True)
class PlaceMatches:
    # By external id. A record that is absent needs a new place.
    place_ids: dict[str, uuid.UUID]
    removed_place_ids: list[uuid.UUID]


@dataclass(frozen=True, slots=True)
class _Candidate:
    place_id: uuid.UUID
    name: str
    category: Category


def match_places(
    session: Session,
    venues: Mapping[str, Venue],
    external_id_column: InstrumentedAttribute[str | None],
    is_listed: ColumnElement[bool],
) -> PlaceMatches:
    """Match by external id, then by a similar name in the same building.

    `is_listed` selects the places that the source now keeps on the map. Raises
    `ImportFailedError` if too many of them have no match.
    """
    is_imported = Place.source.in_([PlaceSource.OFFICIAL, PlaceSource.PUBLIC])
    statement = (
        select(Place.id, external_id_column, Place.name, Place.category, Place.address, is_listed)
        .where(or_(is_imported, external_id_column.is_not(None)))
        .order_by(Place.status != PlaceStatus.ACTIVE, Place.sequence_number)
        .execution_options(yield_per=5000)
    )
    place_ids: dict[str, uuid.UUID] = {}
    listed_place_ids = set()
    candidates_by_building: dict[str, list[_Candidate]] = defaultdict(list)
    for place_id, external_id, name, category, address, is_place_listed in session.execute(
        statement
    ):
        if is_place_listed:
            listed_place_ids.add(place_id)
        if external_id is not None and external_id in venues:
            place_ids[external_id] = place_id
        elif building_key := _get_building_key(address):
            candidates_by_building[building_key].append(_Candidate(place_id, name, category))

    for external_id, venue in venues.items():
        if external_id in place_ids or not candidates_by_building:
            continue
        candidates = candidates_by_building.get(_get_building_key(venue.address) or "", [])
        if candidate := _find_same_venue(venue, candidates):
            candidates.remove(candidate)
            place_ids[external_id] = candidate.place_id

    removed_place_ids = sorted(listed_place_ids.difference(place_ids.values()))
    check_removal_limit(len(removed_place_ids), len(listed_place_ids))
    return PlaceMatches(place_ids, removed_place_ids)


def _get_building_key(address_text: str) -> str | None:
    address = parse_address(address_text)
    return address.building_key if address else None


def _find_same_venue(venue: Venue, candidates: Iterable[_Candidate]) -> _Candidate | None:
    for candidate in candidates:
        categories = {venue.category, candidate.category}
        is_same_trade = len(categories) == 1 or categories == _EATERY_CATEGORIES
        if is_same_trade and is_similar_name(venue.name, candidate.name):
            return candidate
    return None
