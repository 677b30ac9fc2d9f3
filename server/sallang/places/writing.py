"""The one write path of places, which keeps their derived columns consistent."""

import uuid
from collections.abc import Sequence
from datetime import datetime
from functools import lru_cache
from operator import attrgetter
from typing import Any, NamedTuple

from pydantic import TypeAdapter
from pydantic_core import to_json
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from sallang.core.geography import Coordinate
from sallang.core.rows import update_row
from sallang.places.admission import (
    AdmissionPolicy,
    Conditions,
    get_admission_mask,
    resolve_admission,
)
from sallang.places.enums import LocationPrecision
from sallang.places.hours import ClosureRule, HolidayHours, WeeklyHours
from sallang.places.models import Place
from sallang.places.precedence import Authority, PlaceChanges, apply_changes
from sallang.places.timetable import compile_timetable, encode_timetable
from sallang.regions.models import Region, Station
from sallang.regions.service import create_outside_korea_error
from sallang.regions.surroundings import find_surroundings
from sallang.search.document import build_search_vector
from sallang.search.text import normalize_search_text

BATCH_SIZE = 1000
_COLUMN_NAMES = {key: column.name for key, column in Place.__mapper__.columns.items()}
_INSERT_PLACE = insert(Place).on_conflict_do_nothing(index_elements=[Place.id]).returning(Place.id)
# The fields that `_derive_region_and_search_terms` depends on.
_get_search_inputs = attrgetter("name", "category", "lat", "lon", "location_precision")
_SCHEDULE_ADAPTER = TypeAdapter(
    tuple[WeeklyHours | None, HolidayHours | None, list[ClosureRule] | None]
)


class ReviewTotals(NamedTuple):
    rating_count: int
    rating_sum: int
    # The reviews that say that a leash was required.
    leash_count: int


def _derive_admission(place: Place) -> None:
    admission = resolve_admission(place.admission_policy, place.review_conditions)
    place.effective_admission = admission
    place.admission_mask = get_admission_mask(admission)


@lru_cache(maxsize=4096)
def _compile_timetable_columns(schedule_json: bytes) -> dict[str, Any]:
    """Most imported places share their schedule with hundreds of others."""
    hours, holiday_hours, closure_rules = _SCHEDULE_ADAPTER.validate_json(schedule_json)
    timetable = compile_timetable(hours, holiday_hours, closure_rules or [])
    axis_ranges = timetable.get_axis_ranges() if timetable else []
    return {
        "encoded_timetable": encode_timetable(timetable) if timetable else None,
        "open_minutes": "{" + ",".join(f"[{start},{end})" for start, end in axis_ranges) + "}",
        "closure_mask": timetable.closure_mask if timetable else 0,
        "has_irregular_hours": timetable.is_irregular() if timetable else False,
    }


def _derive_timetable(place: Place) -> None:
    schedule_json = to_json([place.hours_json, place.holiday_hours_json, place.closure_rules_json])
    for name, value in _compile_timetable_columns(schedule_json).items():
        setattr(place, name, value)


def _derive_region_and_search_terms(place: Place, region: Region, stations: list[Station]) -> None:
    if place.location_precision == LocationPrecision.DISTRICT:
        region, stations = region.copy_without_neighborhood(), []
    place.region_code = region.code
    place.region1 = region.region1
    place.region2 = region.region2
    place.region3 = region.region3
    place.region_label = region.label
    place.name_length = len(normalize_search_text(place.name))
    place.search_vector = build_search_vector(place.name, place.category, region, stations)


def derive_columns(session: Session, places: Sequence[Place]) -> list[Place]:
    """Set the derived columns, and return the places outside every region, left unchanged."""
    coordinates = [Coordinate(lat=place.lat, lon=place.lon) for place in places]
    with session.no_autoflush:
        all_surroundings = find_surroundings(session, coordinates)
    unlocated_places = []
    for place, surroundings in zip(places, all_surroundings, strict=True):
        if surroundings.region is None:
            unlocated_places.append(place)
            continue
        _derive_region_and_search_terms(place, surroundings.region, surroundings.stations)
        _derive_admission(place)
        _derive_timetable(place)
    return unlocated_places


def _prepare_places(session: Session, places: Sequence[Place], current_time: datetime) -> None:
    if unlocated_places := derive_columns(session, places):
        raise create_outside_korea_error(f"The place {unlocated_places[0].name!r}")
    for place in places:
        place.created_at = place.created_at or current_time
        place.updated_at = current_time


def save_places(session: Session, places: Sequence[Place], current_time: datetime) -> None:
    """Insert or update `places`. Raises a 422 on `lat` if one lies outside every region."""
    for start in range(0, len(places), BATCH_SIZE):
        batch = places[start : start + BATCH_SIZE]
        _prepare_places(session, batch, current_time)
        session.add_all(batch)
        session.flush()


def save_place(session: Session, place: Place, current_time: datetime) -> None:
    save_places(session, [place], current_time)


def insert_place_once(session: Session, place: Place, current_time: datetime) -> bool:
    """Like `save_place`, but return False if the id exists. `place` does not join the session."""
    _prepare_places(session, [place], current_time)
    values = {
        _COLUMN_NAMES[key]: value for key, value in vars(place).items() if key in _COLUMN_NAMES
    }
    return session.connection().scalar(_INSERT_PLACE, values) is not None


def update_place(
    session: Session,
    place: Place,
    changes: PlaceChanges,
    authority: Authority,
    current_time: datetime,
) -> bool:
    """Apply `changes` under field precedence, save, and return whether a value changed."""
    previous_search_inputs = _get_search_inputs(place)
    if not apply_changes(place, changes, authority):
        return False
    if _get_search_inputs(place) != previous_search_inputs:
        save_place(session, place, current_time)
    else:
        _derive_admission(place)
        _derive_timetable(place)
        place.updated_at = current_time
        session.flush()
    return True


def set_review_aggregates(
    session: Session,
    place_id: uuid.UUID,
    policy: AdmissionPolicy,
    totals: ReviewTotals,
    conditions: Conditions,
) -> None:
    """Store what the visible reviews say. The caller read `policy` under the place's row lock."""
    admission = resolve_admission(policy, conditions)
    values = {
        **totals._asdict(),
        "review_conditions": conditions.model_dump(mode="json"),
        "effective_admission": admission.model_dump(mode="json"),
        "admission_mask": get_admission_mask(admission),
    }
    update_row(session, Place, place_id, values)


def rederive_all_places(session: Session) -> None:
    """Recompute the derived columns after the regions or the stations have been replaced."""
    statement = select(Place).order_by(Place.sequence_number).limit(BATCH_SIZE).with_for_update()
    last_sequence_number = 0
    while batch := session.scalars(
        statement.where(Place.sequence_number > last_sequence_number)
    ).all():
        last_sequence_number = batch[-1].sequence_number
        derive_columns(session, batch)
        session.flush()
