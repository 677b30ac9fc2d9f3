"""Registering a place, and the warning about one that may already exist."""

import uuid
from datetime import datetime
from typing import cast

from sqlalchemy import Double, func, select
from sqlalchemy.orm import Session

from sallang.core.errors import ConflictError
from sallang.core.geography import to_geography
from sallang.core.sql_parameters import bind_opaque_parameter
from sallang.imports.venues import is_similar_name
from sallang.media.service import attach_media
from sallang.place_reports.schemas import PlaceDescription, PlaceRegistration, SimilarPlaceQuery
from sallang.places.enums import PlaceSource, PlaceStatus
from sallang.places.models import IS_ON_MAP, Place
from sallang.places.precedence import Authority, PlaceChanges
from sallang.places.schemas import PlaceSummary
from sallang.places.summaries import SUMMARY_COLUMNS, build_summary
from sallang.places.writing import insert_place_once, update_place
from sallang.regions.service import require_region

SIMILAR_PLACE_RADIUS_METERS = 100
MAX_CANDIDATE_COUNT = 200
MAX_SIMILAR_PLACE_COUNT = 3

POINT = to_geography(bind_opaque_parameter("lat", Double()), bind_opaque_parameter("lon", Double()))
SELECT_CANDIDATES = (
    select(*SUMMARY_COLUMNS)
    .where(IS_ON_MAP, func.ST_DWithin(Place.location, POINT, SIMILAR_PLACE_RADIUS_METERS, False))
    .order_by(func.ST_Distance(Place.location, POINT, False))
    .limit(MAX_CANDIDATE_COUNT)
)


def find_similar_places(
    session: Session, query: SimilarPlaceQuery, current_time: datetime
) -> list[PlaceSummary]:
    rows = session.connection().execute(SELECT_CANDIDATES, {"lat": query.lat, "lon": query.lon})
    similar_rows = [row for row in rows if is_similar_name(row.name, query.name)]
    return [build_summary(row, current_time) for row in similar_rows[:MAX_SIMILAR_PLACE_COUNT]]


def update_unconfirmed_place(
    session: Session,
    place: Place,
    user_id: uuid.UUID,
    description: PlaceChanges,
    current_time: datetime,
) -> None:
    """Apply a repeated registration, which may have been edited after a lost response."""
    if place.created_by != user_id:
        raise ConflictError("conflict", f"Another place has the id {place.id}.")
    previous_urls = place.photo_urls
    # The lowest authority, which is the one that a registration's fields have.
    is_changed = update_place(session, place, description, Authority.IMPORT, current_time)
    if is_changed and (place.status is not PlaceStatus.PENDING or place.confirmation_count > 0):
        message = f"The place {place.id} has been confirmed, so only an error report changes it."
        raise ConflictError("place_already_confirmed", message)
    attach_media(session, user_id, place.photo_urls, previous_urls=previous_urls)


def register_place(
    session: Session,
    user_id: uuid.UUID,
    registration: PlaceRegistration,
    current_time: datetime,
    source: PlaceSource = PlaceSource.REPORT,
) -> bool:
    """Create a pending place and return True. A repeated `id` updates the stored place instead."""
    description = cast(
        PlaceChanges, {name: getattr(registration, name) for name in PlaceDescription.model_fields}
    )
    description["address"] = registration.address or require_region(session, registration).address
    place = Place(
        **description,
        id=registration.id,
        source=source,
        status=PlaceStatus.PENDING,
        created_by=user_id,
    )
    if insert_place_once(session, place, current_time):
        attach_media(session, user_id, registration.photo_urls)
        return True
    stored_place = session.get_one(Place, registration.id, with_for_update={"key_share": True})
    update_unconfirmed_place(session, stored_place, user_id, description, current_time)
    return False
