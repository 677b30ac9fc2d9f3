"""The fixed grid that partitions places for the viewport index and the aggregated counts."""

from dataclasses import dataclass
from math import floor
from typing import NamedTuple

CELL_SIZE_DEGREES = 0.5
_ROW_STRIDE = 1000
CELL_NUMBER_SQL = (
    f"floor(lat / {CELL_SIZE_DEGREES}) * {_ROW_STRIDE} + floor(lon / {CELL_SIZE_DEGREES})"
)


@dataclass(frozen=True)
class BoundingBox:
    min_lon: float
    min_lat: float
    max_lon: float
    max_lat: float

    def intersect(self, other: "BoundingBox") -> "BoundingBox":
        """The result is inverted when the boxes are disjoint."""
        return BoundingBox(
            max(self.min_lon, other.min_lon),
            max(self.min_lat, other.min_lat),
            min(self.max_lon, other.max_lon),
            min(self.max_lat, other.max_lat),
        )


# Every place lies in a region, and every region lies inside these bounds.
KOREA_BOUNDS = BoundingBox(124.0, 32.5, 132.5, 39.0)


class CellPartition(NamedTuple):
    inner_cells: list[int]
    edge_cells: list[int]


def _list_indexes(minimum: float, maximum: float) -> range:
    return range(floor(minimum / CELL_SIZE_DEGREES), floor(maximum / CELL_SIZE_DEGREES) + 1)


def _is_index_inside(index: int, minimum: float, maximum: float) -> bool:
    return minimum <= index * CELL_SIZE_DEGREES and (index + 1) * CELL_SIZE_DEGREES <= maximum


def partition_cells(box: BoundingBox) -> CellPartition:
    """Return the numbers of the cells that `box` covers fully, and of those it covers in part."""
    box = box.intersect(KOREA_BOUNDS)
    partition = CellPartition([], [])
    columns = [
        (column, _is_index_inside(column, box.min_lon, box.max_lon))
        for column in _list_indexes(box.min_lon, box.max_lon)
    ]
    for row in _list_indexes(box.min_lat, box.max_lat):
        is_row_inside = _is_index_inside(row, box.min_lat, box.max_lat)
        for column, is_column_inside in columns:
            is_inside = is_row_inside and is_column_inside
            cells = partition.inner_cells if is_inside else partition.edge_cells
            cells.append(row * _ROW_STRIDE + column)
    return partition
