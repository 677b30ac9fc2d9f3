"""Registering a place, and the warning about one that may already exist."""

import uuid
from datetime import datetime

from sqlalchemy import Double, bindparam, func, select
from sqlalchemy.orm import Session

from sallang.core.errors import ConflictError
from sallang.core.geography import to_geography
from sallang.imports.venues import is_similar_name
from sallang.media.service import attach_media
from sallang.place_reports.schemas import PlaceRegistration, SimilarPlaceQuery
from sallang.places.enums import PlaceSource, PlaceStatus
from sallang.places.models import IS_ON_MAP, Place
from sallang.places.schemas import PlaceSummary
from sallang.places.summaries import SUMMARY_COLUMNS, build_summary
from sallang.places.writing import save_place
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


def find_similar_places(
    session: Session, query: SimilarPlaceQuery, current_time: datetime
) -> list[PlaceSummary]:
    rows = session.connection().execute(SELECT_CANDIDATES, {"lat": query.lat, "lon": query.lon})
    similar_rows = [row for row in rows if is_similar_name(row.name, query.name)]
    return [build_summary(row, current_time) for row in similar_rows[:MAX_SIMILAR_PLACE_COUNT]]


def register_place(
    session: Session,
    user_id: uuid.UUID,
    registration: PlaceRegistration,
    current_time: datetime,
    source: PlaceSource = PlaceSource.REPORT,
) -> Place:
    """Create a pending place. A repeated `id` returns the stored place and adds nothing."""
    # Simultaneous retries wait here, since there is no row to lock yet.
    session.execute(select(func.pg_advisory_xact_lock(func.hashtext(str(registration.id)))))
    if stored_place := session.get(Place, registration.id):
        if stored_place.created_by != user_id:
            raise ConflictError("conflict", f"Another place has the id {registration.id}.")
        return stored_place
    place = Place(
        **dict(registration), source=source, status=PlaceStatus.PENDING, created_by=user_id
    )
    place.address = place.address or require_region(session, registration).address
    attach_media(session, user_id, registration.photo_urls)
    save_place(session, place, current_time)
    return place
