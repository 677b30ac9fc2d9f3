"""WGS 84 points. A table stores plain latitude and longitude, and PostGIS derives the point."""

from typing import Annotated, Any

from geoalchemy2 import Geography, WKBElement
from pydantic import Field
from sqlalchemy import ColumnElement, Computed, func
from sqlalchemy.orm import MappedColumn, mapped_column

from sallang.core.schemas import ApiModel

Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]


class Coordinate(ApiModel):
    lat: Latitude
    lon: Longitude


def create_point_column(
    lat_column: str = "lat", lon_column: str = "lon"
) -> MappedColumn[WKBElement | None]:
    """Declare a generated geography column, for distances in metres and a GiST index."""
    return mapped_column(
        Geography("POINT", srid=4326, spatial_index=False),
        Computed(f"ST_Point({lon_column}, {lat_column}, 4326)::geography", persisted=True),
        nullable=True,
        deferred=True,
    )


def to_geography(lat: float | ColumnElement[Any], lon: float | ColumnElement[Any]) -> Any:
    return func.geography(func.ST_Point(lon, lat, 4326))


def round_coordinate(coordinate: Coordinate, step_degrees: float) -> Coordinate:
    return Coordinate(
        lat=round(round(coordinate.lat / step_degrees) * step_degrees, 6),
        lon=round(round(coordinate.lon / step_degrees) * step_degrees, 6),
    )
