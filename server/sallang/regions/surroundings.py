"""What a place's region columns and search terms derive from: its region and nearby stations."""

from collections.abc import Sequence
from dataclasses import dataclass, field

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from sallang.core.geography import Coordinate, to_geography
from sallang.regions.models import Region, Station
from sallang.regions.points import POINTS, get_point_parameters
from sallang.regions.service import build_region_code

WALKING_DISTANCE_METERS = 800

_located_points = (
    select(POINTS, build_region_code(POINTS.c.lat, POINTS.c.lon).label("region_code"))
    .cte("located_points")
    .prefix_with("MATERIALIZED")
)
_is_within_walking_distance = func.ST_DWithin(
    Station.location,
    to_geography(_located_points.c.lat, _located_points.c.lon),
    WALKING_DISTANCE_METERS,
)
_SELECT_SURROUNDINGS = (
    select(_located_points.c.position, Region, Station)
    .join_from(_located_points, Region, Region.code == _located_points.c.region_code)
    .outerjoin(Station, _is_within_walking_distance)
)


@dataclass
class Surroundings:
    # None outside Korea.
    region: Region | None = None
    stations: list[Station] = field(default_factory=list)


def find_surroundings(session: Session, coordinates: Sequence[Coordinate]) -> list[Surroundings]:
    """Return the surroundings of each coordinate, in one statement."""
    results = [Surroundings() for _ in coordinates]
    rows = session.execute(_SELECT_SURROUNDINGS, get_point_parameters(coordinates))
    for position, region, station in rows:
        surroundings = results[position - 1]
        surroundings.region = region
        if station is not None:
            surroundings.stations.append(station)
    return results
