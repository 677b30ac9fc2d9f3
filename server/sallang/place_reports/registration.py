"""Registering a place, and the warning about one that may already exist."""

import uuid
from datetime import datetime
from typing import cast

from sqlalchemy import Double, Text, bindparam, func, select
from sqlalchemy.orm import Session

from sallang.core.errors import ConflictError
from sallang.core.geography import to_geography
from sallang.imports.venues import is_similar_name
from sallang.media.service import attach_media
from sallang.place_reports.schemas import PlaceDescription, PlaceRegistration, SimilarPlaceQuery
from sallang.places.enums import PlaceSource, PlaceStatus
from sallang.places.models import IS_ON_MAP, Place
from sallang.places.precedence import Authority, PlaceChanges
from sallang.places.schemas import PlaceSummary
from sallang.places.summaries import SUMMARY_COLUMNS, build_summary
from sallang.places.writing import save_place, update_place
from sallang.regions.service import require_region

SIMILAR_PLACE_RADIUS_METERS = 100
MAX_CANDIDATE_COUNT = 200
MAX_SIMILAR_PLACE_COUNT = 3

POINT = to_geography(bindparam("lat", type_=Double), bindparam("lon", type_=Double))
SELECT_CANDIDATES = (
    select(*SUMMARY_COLUMNS)
    .where(IS_ON_MAP, func.ST_DWithin(Place.location, POINT, SIMILAR_PLACE_RADIUS_METERS))
    .order_by(func.ST_Distance(Place.location, POINT))
    .limit(MAX_CANDIDATE_COUNT)
)
LOCK_REGISTRATION = select(func.pg_advisory_xact_lock(func.hashtext(bindparam("key", type_=Text))))
SELECT_PLACE_ID = select(Place.id).where(Place.id == bindparam("place_id"))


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
) -> Place:
    """Create a pending place. A repeated `id` updates the stored place and adds nothing."""
    # Simultaneous retries wait here, since there is no row to lock yet.
    session.connection().execute(LOCK_REGISTRATION, {"key": str(registration.id)})
    description = cast(
        PlaceChanges, {name: getattr(registration, name) for name in PlaceDescription.model_fields}
    )
    description["address"] = registration.address or require_region(session, registration).address
    if session.connection().scalar(SELECT_PLACE_ID, {"place_id": registration.id}):
        place = session.get_one(Place, registration.id, with_for_update={"key_share": True})
        update_unconfirmed_place(session, place, user_id, description, current_time)
        return place
    place = Place(
        **description,
        id=registration.id,
        source=source,
        status=PlaceStatus.PENDING,
        created_by=user_id,
    )
    attach_media(session, user_id, registration.photo_urls)
    save_place(session, place, current_time)
    return place
