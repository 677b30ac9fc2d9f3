"""The matches of a map view as a list, nearest first."""

from datetime import datetime
from functools import cache

from pydantic import Field
from sqlalchemy import Double, Integer, bindparam, select, tuple_

from sallang.accounts.guarded_reader import GuardedReader
from sallang.core.geography import Coordinate, Latitude, Longitude
from sallang.core.pagination import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE, Page
from sallang.core.rows import AnySelect
from sallang.core.sql_parameters import bind_opaque_parameter, build_membership_condition
from sallang.places.distance import SQUARED_DISTANCE, get_origin_parameters
from sallang.places.filters import MapQuery, build_place_conditions, get_filter_parameters
from sallang.places.grid import partition_cells
from sallang.places.models import IS_ON_MAP, Place
from sallang.places.schemas import PlaceSummary
from sallang.places.summaries import SUMMARY_COLUMNS, build_summary

_FIRST_PAGE_CURSOR = "-1.0_0"


class NearestQuery(MapQuery):
    lat: Latitude | None = Field(default=None, description="Defaults to the centre of bbox.")
    lon: Longitude | None = Field(default=None, description="Defaults to the centre of bbox.")
    cursor: str | None = Field(
        default=None, pattern=r"^[0-9]{1,6}(\.[0-9]{1,24})?(e-[0-9]{2})?_[0-9]{1,9}$"
    )
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


@cache
def _build_statement(*, has_categories: bool, is_open_now: bool) -> AnySelect:
    last_sort_key = tuple_(
        bindparam("last_distance", type_=Double), bindparam("last_number", type_=Integer)
    )
    # Sorts on the viewport index alone, and reads the table only for the rows of the page.
    page = (
        select(SQUARED_DISTANCE.label("distance"), Place.sequence_number)
        .where(
            IS_ON_MAP,
            build_membership_condition(Place.cell_number, "cells", Integer()),
            *build_place_conditions(has_categories=has_categories, is_open_now=is_open_now),
            tuple_(SQUARED_DISTANCE, Place.sequence_number) > last_sort_key,
        )
        .order_by("distance", Place.sequence_number)
        .limit(bind_opaque_parameter("row_limit", Integer()))
        .subquery("page")
    )
    return (
        select(*SUMMARY_COLUMNS, page)
        .join_from(page, Place, Place.sequence_number == page.c.sequence_number)
        .order_by(*page.c)
    )


def _get_origin(query: NearestQuery) -> Coordinate:
    if query.lat is not None and query.lon is not None:
        return Coordinate(lat=query.lat, lon=query.lon)
    box = query.bbox
    return Coordinate(lat=(box.min_lat + box.max_lat) / 2, lon=(box.min_lon + box.max_lon) / 2)


def list_nearest_places(
    reader: GuardedReader, query: NearestQuery, current_time: datetime
) -> Page[PlaceSummary]:
    last_distance, last_number = (query.cursor or _FIRST_PAGE_CURSOR).split("_")
    inner_cells, edge_cells = partition_cells(query.bbox)
    parameters = get_filter_parameters(query, current_time)
    parameters.update(
        get_origin_parameters(_get_origin(query)),
        cells=inner_cells + edge_cells,
        last_distance=float(last_distance),
        last_number=int(last_number),
        row_limit=query.limit + 1,
    )
    statement = _build_statement(has_categories=bool(query.category), is_open_now=query.open_now)
    rows = reader.fetch_rows(statement, parameters)
    page_rows = rows[: query.limit]
    next_cursor = None
    if len(rows) > query.limit:
        next_cursor = f"{page_rows[-1].distance}_{page_rows[-1].sequence_number}"
    items = [build_summary(row, current_time) for row in page_rows]
    return Page[PlaceSummary](items=items, next_cursor=next_cursor)
