from fastapi import APIRouter

from sallang.accounts.authentication import CurrentUser
from sallang.core.clock import CurrentTime
from sallang.core.database import DatabaseSession
from sallang.core.geography import Coordinate, Latitude, Longitude
from sallang.search import service
from sallang.search.schemas import SearchResults, SearchText

router = APIRouter(tags=["search"])


@router.get("/search")
def search_places(
    query: SearchText,
    _user: CurrentUser,
    session: DatabaseSession,
    current_time: CurrentTime,
    lat: Latitude | None = None,
    lon: Longitude | None = None,
) -> SearchResults:
    """Return at most 10 places. Without `lat` and `lon`, distance is from central Seoul."""
    origin = None if lat is None or lon is None else Coordinate(lat=lat, lon=lon)
    return SearchResults(items=service.search_places(session, query, origin, current_time))
