import csv

import pytest
from hypothesis import given
from hypothesis import strategies as st

from sallang.core.geography import Coordinate
from sallang.weather.grid import COLUMN_COUNT, ROW_COUNT, GridCell, find_grid_cell, get_cell_center


@pytest.mark.parametrize(
    ("lat", "lon", "expected_cell"),
    [
        (37.488201, 126.929810, (59, 125)),
        (35.177019, 129.076953, (98, 76)),
        (33.485694, 126.500333, (52, 38)),
        (37.480575, 130.903789, (127, 127)),
        (51.5, -0.1, None),
        (-90, 0, None),
        (90, 180, None),
    ],
)
def test_coordinate_maps_to_its_cell(lat, lon, expected_cell):
    assert find_grid_cell(Coordinate(lat=lat, lon=lon)) == expected_cell


@given(st.builds(GridCell, st.integers(1, COLUMN_COUNT), st.integers(1, ROW_COUNT)))
def test_center_lies_in_its_own_cell(cell):
    assert find_grid_cell(get_cell_center(cell)) == cell


def test_cells_match_the_published_table(data_directory):
    with (data_directory / "weather" / "kma_grid_points.csv").open(encoding="utf-8") as file:
        rows = list(csv.DictReader(file))

    matches = [
        find_grid_cell(Coordinate(lat=row["lat"], lon=row["lon"]))
        == (int(row["nx"]), int(row["ny"]))
        for row in rows
    ]

    assert matches == [row["matches_formula"] == "true" for row in rows]
