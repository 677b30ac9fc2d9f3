"""The places and clusters of a map view, in one statement.

Matches are grouped on a square grid, and a group of one is returned as a place. A wide view
reads its fully covered cells from `place_cell_counts`, so it scans only the places at its edges.
"""

from collections.abc import Sequence
from datetime import datetime
from functools import cache
from math import ceil, log2
from typing import Any

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    Double,
    Integer,
    SQLColumnExpression,
    bindparam,
    case,
    cast,
    func,
    select,
    union_all,
)

from sallang.accounts.guarded_reader import GuardedReader
from sallang.core.rows import AnySelect
from sallang.core.sql_parameters import (
    build_membership_condition,
    build_range_condition,
    inline_integer,
)
from sallang.places.filters import (
    MapQuery,
    build_attribute_conditions,
    build_place_conditions,
    get_filter_parameters,
)
from sallang.places.grid import CELL_SIZE_DEGREES, BoundingBox, partition_cells
from sallang.places.models import ALL_PLACES_MINUTE, IS_ON_MAP, Place, PlaceCellCount
from sallang.places.schemas import Cluster, Viewport
from sallang.places.summaries import SUMMARY_COLUMNS, build_summary
from sallang.places.timetable import MINUTES_PER_DAY_TYPE

# A view spans at most 9 x 13 = 117 squares, within the API's limit of 200 items.
MAX_SQUARES_ACROSS = 8
MAX_SQUARES_DOWN = 12
# About 1 m.
MIN_SQUARE_SIZE_DEGREES = 2**-17
_SQUARE_ROW_STRIDE = 360 / MIN_SQUARE_SIZE_DEGREES
# A view that is not wide and has at most this many matches is not clustered.
MAX_UNCLUSTERED_PLACES = 60


def get_square_size(box: BoundingBox) -> float:
    """Return a power of two, so that clusters stay put during a pan and align with the cells."""
    width, height = box.max_lon - box.min_lon, box.max_lat - box.min_lat
    size = max(width / MAX_SQUARES_ACROSS, height / MAX_SQUARES_DOWN, MIN_SQUARE_SIZE_DEGREES)
    return 2.0 ** ceil(log2(size))


def _is_cell_in(cell_number: SQLColumnExpression[int], parameter_name: str) -> ColumnElement[bool]:
    return build_membership_condition(cell_number, parameter_name, Integer())


def _select_places(*conditions: ColumnElement[bool]) -> AnySelect:
    return select(
        inline_integer(1).label("place_count"),
        Place.lat.label("lat_sum"),
        Place.lon.label("lon_sum"),
        Place.sequence_number.label("number_sum"),
    ).where(IS_ON_MAP, *conditions)


def _select_inner_cells(*, has_categories: bool) -> AnySelect:
    place_count = func.sum(PlaceCellCount.place_count)
    return (
        select(
            place_count,
            func.sum(PlaceCellCount.lat_sum),
            func.sum(PlaceCellCount.lon_sum),
            cast(func.sum(PlaceCellCount.sequence_number_sum), BigInteger),
        )
        .where(
            build_range_condition(
                PlaceCellCount.axis_minute, "first_minute", "last_minute", Integer()
            ),
            *build_attribute_conditions(PlaceCellCount, has_categories=has_categories),
        )
        .group_by(PlaceCellCount.cell_number)
        # As an aggregate, the cell condition runs once per cell and not once per row.
        .having(place_count > 0, _is_cell_in(func.min(PlaceCellCount.cell_number), "inner_cells"))
    )


def _select_groups(*, is_wide: bool, has_categories: bool, is_open_now: bool) -> AnySelect:
    conditions = build_place_conditions(has_categories=has_categories, is_open_now=is_open_now)
    is_scanned = _is_cell_in(Place.cell_number, "scanned_cells")
    scanned_places = _select_places(is_scanned, *conditions)
    sources = [scanned_places]
    if is_wide:
        sources.append(_select_inner_cells(has_categories=has_categories))
    if is_wide and is_open_now:
        sources.append(
            _select_places(Place.has_irregular_hours.expression, ~is_scanned, *conditions)
        )
    matches = union_all(*sources).subquery("matches")

    divisor = matches.c.place_count * bindparam("square_size", type_=Double)
    row, column = (func.floor(total / divisor) for total in matches.c["lat_sum", "lon_sum"])
    # One integer sorts much faster than a pair of floats.
    group_key: ColumnElement[int] = cast(row * _SQUARE_ROW_STRIDE + column, BigInteger)
    if not is_wide:
        is_crowded = scanned_places.offset(inline_integer(MAX_UNCLUSTERED_PLACES)).exists()
        group_key = case((is_crowded, group_key), else_=matches.c.number_sum)
    return select(
        cast(func.sum(matches.c.place_count), Integer).label("place_count"),
        func.sum(matches.c.lat_sum).label("lat_sum"),
        func.sum(matches.c.lon_sum).label("lon_sum"),
        func.min(matches.c.number_sum).label("number"),
    ).group_by(group_key)


@cache
def _build_statement(*, is_wide: bool, has_categories: bool, is_open_now: bool) -> AnySelect:
    groups = _select_groups(
        is_wide=is_wide, has_categories=has_categories, is_open_now=is_open_now
    ).subquery("groups")
    single_number = case((groups.c.place_count == 1, groups.c.number))
    return (
        select(*SUMMARY_COLUMNS, *groups.c["place_count", "lat_sum", "lon_sum"])
        .outerjoin_from(groups, Place, Place.sequence_number == single_number)
        .order_by(groups.c.number)
    )


def _build_cluster(group: Sequence[Any], square_size: float, view: BoundingBox) -> Cluster:
    place_count, lat_sum, lon_sum = group
    lat, lon = lat_sum / place_count, lon_sum / place_count
    south, west = lat - lat % square_size, lon - lon % square_size
    box = BoundingBox(west, south, west + square_size, south + square_size).intersect(view)
    return Cluster(
        lat=round(lat, 6),
        lon=round(lon, 6),
        place_count=place_count,
        bbox=(box.min_lon, box.min_lat, box.max_lon, box.max_lat),
    )


def get_viewport(reader: GuardedReader, query: MapQuery, current_time: datetime) -> Viewport:
    square_size = get_square_size(query.bbox)
    is_wide = square_size >= CELL_SIZE_DEGREES
    inner_cells, edge_cells = partition_cells(query.bbox)
    parameters = get_filter_parameters(query, current_time)
    last_minute = parameters["today_minute"]
    first_minute = last_minute - last_minute % MINUTES_PER_DAY_TYPE
    parameters.update(
        square_size=square_size,
        inner_cells=inner_cells,
        scanned_cells=edge_cells if is_wide else edge_cells + inner_cells,
        first_minute=first_minute if query.open_now else ALL_PLACES_MINUTE,
        last_minute=last_minute if query.open_now else ALL_PLACES_MINUTE,
    )
    statement = _build_statement(
        is_wide=is_wide, has_categories=bool(query.category), is_open_now=query.open_now
    )
    viewport = Viewport(places=[], clusters=[])
    for row in reader.fetch_rows(statement, parameters):
        if row.id is None:
            group = (row.place_count, row.lat_sum, row.lon_sum)
            viewport.clusters.append(_build_cluster(group, square_size, query.bbox))
        else:
            viewport.places.append(build_summary(row, current_time))
    return viewport
