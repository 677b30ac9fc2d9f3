from fastapi import APIRouter

from sallang.accounts.guarded_reader import AuthenticatedReader
from sallang.core.clock import CurrentTime
from sallang.core.geography import Coordinate, Latitude, Longitude
from sallang.core.routing import BlockingRoute
from sallang.search import service
from sallang.search.schemas import SearchResults, SearchText

router = APIRouter(tags=["search"], route_class=BlockingRoute)


@router.get("/search")
def search_places(
    query: SearchText,
    reader: AuthenticatedReader,
    current_time: CurrentTime,
    lat: Latitude | None = None,
    lon: Longitude | None = None,
) -> SearchResults:
    """Return at most 10 places. Without `lat` and `lon`, distance is from central Seoul."""
    origin = None if lat is None or lon is None else Coordinate(lat=lat, lon=lon)
    places = service.search_places(reader, query, origin, current_time)
    return SearchResults(items=places)
