import uuid
from typing import Annotated

from fastapi import APIRouter, Query, Response

from sallang.accounts.authentication import CurrentUser
from sallang.accounts.guarded_reader import AuthenticatedReader
from sallang.core.clock import CurrentTime
from sallang.core.database import DatabaseSession
from sallang.core.pagination import Page
from sallang.core.responses import create_json_response
from sallang.places.filters import MapQuery
from sallang.places.nearest import NearestQuery, list_nearest_places
from sallang.places.schemas import PlaceDetail, PlaceSummary, Viewport
from sallang.places.service import get_place_detail
from sallang.places.viewport import get_viewport

router = APIRouter(tags=["places"])


@router.get("/places", response_model=Viewport)
def get_map_view(
    query: Annotated[MapQuery, Query()], reader: AuthenticatedReader, current_time: CurrentTime
) -> Response:
    """Return at most 200 places and clusters, whose counts add up to the matches."""
    return create_json_response(get_viewport(reader, query, current_time))


@router.get("/places/nearest", response_model=Page[PlaceSummary])
def list_map_view(
    query: Annotated[NearestQuery, Query()],
    reader: AuthenticatedReader,
    current_time: CurrentTime,
) -> Response:
    """List the matches of a map view, or of a cluster's `bbox`, nearest first."""
    return create_json_response(list_nearest_places(reader, query, current_time))


@router.get("/places/{place_id}", response_model=PlaceDetail)
def get_place(
    place_id: uuid.UUID, user: CurrentUser, session: DatabaseSession, current_time: CurrentTime
) -> Response:
    return create_json_response(get_place_detail(session, place_id, user.id, current_time))
