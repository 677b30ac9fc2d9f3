"""A list of coordinates as a table, so that one statement looks up many points."""

from collections.abc import Sequence

from sqlalchemy import Double, bindparam, column, func
from sqlalchemy.dialects.postgresql import ARRAY

from sallang.core.geography import Coordinate

# `position` counts from 1.
POINTS = (
    func.unnest(bindparam("lats", type_=ARRAY(Double)), bindparam("lons", type_=ARRAY(Double)))
    .table_valued(column("lat", Double), column("lon", Double), with_ordinality="position")
    .render_derived("points")
)


def get_point_parameters(coordinates: Sequence[Coordinate]) -> dict[str, list[float]]:
    return {
        "lats": [coordinate.lat for coordinate in coordinates],
        "lons": [coordinate.lon for coordinate in coordinates],
    }
