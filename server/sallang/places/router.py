import uuid
from typing import Annotated

from fastapi import APIRouter, Query

from sallang.accounts.authentication import CurrentUser
from sallang.accounts.guarded_reader import AuthenticatedReader
from sallang.core.clock import CurrentTime
from sallang.core.database import DatabaseSession
from sallang.core.pagination import Page
from sallang.core.routing import BlockingRoute
from sallang.places.filters import MapQuery
from sallang.places.nearest import NearestQuery, list_nearest_places
from sallang.places.schemas import PlaceDetail, PlaceSummary, Viewport
from sallang.places.service import get_place_detail
from sallang.places.viewport import get_viewport

router = APIRouter(tags=["places"], route_class=BlockingRoute)


@router.get("/places")
def get_map_view(
    query: Annotated[MapQuery, Query()], reader: AuthenticatedReader, current_time: CurrentTime
) -> Viewport:
    """Return at most 200 places and clusters, whose counts add up to the matches."""
    return get_viewport(reader, query, current_time)


@router.get("/places/nearest")
def list_map_view(
    query: Annotated[NearestQuery, Query()],
    reader: AuthenticatedReader,
    current_time: CurrentTime,
) -> Page[PlaceSummary]:
    """List the matches of a map view, or of a cluster's `bbox`, nearest first."""
    return list_nearest_places(reader, query, current_time)


@router.get("/places/{place_id}")
def get_place(
    place_id: uuid.UUID, user: CurrentUser, session: DatabaseSession, current_time: CurrentTime
) -> PlaceDetail:
    return get_place_detail(session, place_id, user.id, current_time)
