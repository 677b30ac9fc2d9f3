"""A sort key for distance. Across Korea, a flat projection orders places well enough."""

from math import cos, radians

from sqlalchemy import Double, bindparam

from sallang.core.geography import Coordinate
from sallang.places.models import Place

_north = Place.lat - bindparam("origin_lat", type_=Double)
_east = (Place.lon - bindparam("origin_lon", type_=Double)) * bindparam("lon_scale", type_=Double)

# In square degrees of latitude.
SQUARED_DISTANCE = _north * _north + _east * _east


def get_origin_parameters(origin: Coordinate) -> dict[str, float]:
    return {
        "origin_lat": origin.lat,
        "origin_lon": origin.lon,
        "lon_scale": cos(radians(origin.lat)),
    }
