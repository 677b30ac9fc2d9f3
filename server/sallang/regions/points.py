"""A list of coordinates as a table, so that one statement looks up many points."""

from collections.abc import Sequence

from sqlalchemy import Double, column, func
from sqlalchemy.dialects.postgresql import ARRAY

from sallang.core.geography import Coordinate
from sallang.core.sql_parameters import bind_opaque_parameter

# `position` counts from 1.
POINTS = (
    func.unnest(
        bind_opaque_parameter("lats", ARRAY(Double)), bind_opaque_parameter("lons", ARRAY(Double))
    )
    .table_valued(column("lat", Double), column("lon", Double), with_ordinality="position")
    .render_derived("points")
)


def get_point_parameters(coordinates: Sequence[Coordinate]) -> dict[str, list[float]]:
    return {
        "lats": [coordinate.lat for coordinate in coordinates],
        "lons": [coordinate.lon for coordinate in coordinates],
    }
