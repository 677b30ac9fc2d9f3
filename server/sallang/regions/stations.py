"""Look-ups of railway stations."""

from collections.abc import Sequence

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from sallang.core.geography import Coordinate, to_geography
from sallang.regions.models import Station
from sallang.regions.points import POINTS, get_point_parameters

WALKING_DISTANCE_METERS = 800

_SELECT_NEARBY_STATIONS = select(POINTS.c.position, Station).join_from(
    POINTS,
    Station,
    func.ST_DWithin(
        Station.location, to_geography(POINTS.c.lat, POINTS.c.lon), WALKING_DISTANCE_METERS
    ),
)


def find_nearby_stations(
    session: Session, coordinates: Sequence[Coordinate]
) -> list[list[Station]]:
    """Return the stations within walking distance of each coordinate."""
    station_lists: list[list[Station]] = [[] for _ in coordinates]
    for position, station in session.execute(
        _SELECT_NEARBY_STATIONS, get_point_parameters(coordinates)
    ):
        station_lists[position - 1].append(station)
    return station_lists


def find_stations_by_name(session: Session, names: list[str]) -> Sequence[Station]:
    return session.scalars(select(Station).where(Station.name.in_(names))).all()
