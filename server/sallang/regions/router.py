from typing import Annotated

from fastapi import APIRouter, Query

from sallang.accounts.authentication import CurrentUser
from sallang.core.database import DatabaseSession
from sallang.core.errors import NotFoundError
from sallang.core.geography import Coordinate
from sallang.core.routing import BlockingRoute
from sallang.regions import service
from sallang.regions.schemas import RegionList, RegionResponse
from sallang.search.schemas import SearchText

router = APIRouter(tags=["regions"], route_class=BlockingRoute)


@router.get("/regions/reverse")
def reverse_geocode(
    coordinate: Annotated[Coordinate, Query()], _user: CurrentUser, session: DatabaseSession
) -> RegionResponse:
    region = service.find_region(session, coordinate)
    if region is None:
        raise NotFoundError("outside_korea", "lat and lon lie outside every region of Korea.")
    return RegionResponse.model_validate(region)


@router.get("/regions")
def search_regions(query: SearchText, _user: CurrentUser, session: DatabaseSession) -> RegionList:
    """Find neighbourhoods by the start of any of their names."""
    return RegionList.model_validate({"items": service.search_regions(session, query)})
