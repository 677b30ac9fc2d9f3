"""The query parameters of the map, and their SQL conditions."""

from datetime import datetime
from typing import Annotated, Any

from pydantic import Field, PlainValidator, TypeAdapter, WithJsonSchema
from sqlalchemy import BigInteger, ColumnElement, Double, Integer, Text, and_, bindparam, or_

from sallang.core.geography import Latitude, Longitude
from sallang.core.schemas import ApiModel
from sallang.core.sql_parameters import (
    bind_opaque_parameter,
    build_membership_condition,
    build_range_condition,
)
from sallang.places.admission import INDOOR_BIT, SIZE_BITS, DogSize
from sallang.places.enums import Category
from sallang.places.grid import BoundingBox
from sallang.places.models import Place, PlaceCellCount
from sallang.places.timetable import get_axis_positions

_BBOX_ADAPTER = TypeAdapter(tuple[Longitude, Latitude, Longitude, Latitude])


def _parse_bbox(text: str) -> BoundingBox:
    try:
        box = BoundingBox(*_BBOX_ADAPTER.validate_python(text.split(",")))
    except ValueError:
        raise ValueError("bbox must be minLon,minLat,maxLon,maxLat in degrees") from None
    if not (box.min_lon <= box.max_lon and box.min_lat <= box.max_lat):
        raise ValueError("bbox must have minLon <= maxLon and minLat <= maxLat")
    return box


class MapQuery(ApiModel):
    bbox: Annotated[
        BoundingBox,
        PlainValidator(_parse_bbox),
        WithJsonSchema({"type": "string", "description": "minLon,minLat,maxLon,maxLat"}),
    ]
    category: list[Category] = Field(default=[], description="Repeat it for several categories.")
    open_now: bool = False
    dog_size: DogSize | None = Field(
        default=None, description="Keeps the places known to admit every dog of this size."
    )
    indoor: bool = False


def get_filter_parameters(query: MapQuery, current_time: datetime) -> dict[str, Any]:
    """Return the values of the bound parameters in this module's conditions."""
    size_bit = SIZE_BITS[query.dog_size] if query.dog_size else 0
    today, yesterday = get_axis_positions(current_time)
    return vars(query.bbox) | {
        "categories": [category.value for category in query.category],
        "required_mask": size_bit | (INDOOR_BIT if query.indoor else 0),
        "today_minute": today.minute,
        "today_closure_mask": today.closure_mask,
        "yesterday_minute": yesterday.minute,
        "yesterday_closure_mask": yesterday.closure_mask,
    }


def build_attribute_conditions(
    table: type[Place] | type[PlaceCellCount], *, has_categories: bool
) -> list[ColumnElement[bool]]:
    required_mask = bind_opaque_parameter("required_mask", Integer())
    conditions = [table.admission_mask.bitwise_and(required_mask) == required_mask]
    if has_categories:
        conditions.append(build_membership_condition(table.category, "categories", Text()))
    return conditions


def _build_open_condition(day_name: str) -> ColumnElement[bool]:
    return and_(
        Place.open_minutes.bool_op("@>")(bind_opaque_parameter(f"{day_name}_minute", Integer())),
        Place.closure_mask.bitwise_and(bindparam(f"{day_name}_closure_mask", type_=BigInteger))
        == 0,
    )


def build_place_conditions(*, has_categories: bool, is_open_now: bool) -> list[ColumnElement[bool]]:
    conditions = [
        build_range_condition(Place.lat, "min_lat", "max_lat", Double()),
        build_range_condition(Place.lon, "min_lon", "max_lon", Double()),
        *build_attribute_conditions(Place, has_categories=has_categories),
    ]
    if is_open_now:
        conditions.append(or_(_build_open_condition("today"), _build_open_condition("yesterday")))
    return conditions
