"""KMA's 5 km forecast grid, a Lambert conformal conic projection of a sphere."""

import math
from typing import NamedTuple

from sallang.core.errors import FieldError
from sallang.core.geography import Coordinate

COLUMN_COUNT = 149
ROW_COUNT = 253
ORIGIN_COLUMN = 43
ORIGIN_ROW = 136
ORIGIN_LAT = 38.0
ORIGIN_LON = 126.0
EARTH_RADIUS_IN_CELLS = 6371.00877 / 5


class GridCell(NamedTuple):
    x: int
    y: int


def _get_conformal_tangent(lat: float) -> float:
    return math.tan(math.pi / 4 + math.radians(lat) / 2)


# The standard parallels are 30° and 60°.
CONE_CONSTANT = math.log(math.cos(math.radians(30)) / math.cos(math.radians(60))) / math.log(
    _get_conformal_tangent(60) / _get_conformal_tangent(30)
)
EQUATOR_RADIUS = (
    EARTH_RADIUS_IN_CELLS
    * math.cos(math.radians(30))
    * math.pow(_get_conformal_tangent(30), CONE_CONSTANT)
    / CONE_CONSTANT
)


def _get_projected_radius(lat: float) -> float:
    return EQUATOR_RADIUS / math.pow(_get_conformal_tangent(lat), CONE_CONSTANT)


def find_grid_cell(coordinate: Coordinate) -> GridCell | None:
    """Return None outside the grid, for which KMA would answer with zeros."""
    # The projection diverges at the south pole.
    if coordinate.lat < 0:
        return None
    radius = _get_projected_radius(coordinate.lat)
    angle = CONE_CONSTANT * math.radians(coordinate.lon - ORIGIN_LON)
    x = math.floor(ORIGIN_COLUMN + radius * math.sin(angle) + 0.5)
    y = math.floor(ORIGIN_ROW + _get_projected_radius(ORIGIN_LAT) - radius * math.cos(angle) + 0.5)
    return GridCell(x, y) if 1 <= x <= COLUMN_COUNT and 1 <= y <= ROW_COUNT else None


def require_grid_cell(coordinate: Coordinate, location: str) -> GridCell:
    """Return the cell, or raise a 422 on `lat` in the request's `location`."""
    cell = find_grid_cell(coordinate)
    if cell is None:
        message = "lat and lon lie outside KMA's forecast grid."
        raise FieldError("lat", "outside_korea", message, location)
    return cell


def get_cell_center(cell: GridCell) -> Coordinate:
    east = cell.x - ORIGIN_COLUMN
    south = _get_projected_radius(ORIGIN_LAT) - (cell.y - ORIGIN_ROW)
    tangent = math.pow(EQUATOR_RADIUS / math.hypot(east, south), 1 / CONE_CONSTANT)
    return Coordinate(
        lat=round(math.degrees(2 * math.atan(tangent)) - 90, 4),
        lon=round(ORIGIN_LON + math.degrees(math.atan2(east, south)) / CONE_CONSTANT, 4),
    )
