import sqlite3
from contextlib import closing

import pytest

from sallang.tiles.bundle import verify_bundle
from tests.support import get_error, get_invalid_fields


@pytest.fixture
def tile_bundle(settings, tmp_path):
    settings.tile_bundle_path = tmp_path / "지도 #1.mbtiles"
    with closing(sqlite3.connect(settings.tile_bundle_path)) as connection:
        connection.executescript("""
            CREATE TABLE metadata (name, value);
            INSERT INTO metadata VALUES ('format', 'webp'), ('attribution', '© Example');
            CREATE TABLE tiles (zoom_level, tile_column, tile_row, tile_data);
            INSERT INTO tiles VALUES (6, 54, 39, x'01'), (7, 109, 78, x'02');
        """)


@pytest.mark.usefixtures("tile_bundle")
def test_tile_is_served_by_its_xyz_address_without_a_token(anonymous_client):
    response = anonymous_client.get("/tiles/6/54/24")

    assert (response.content, response.headers["content-type"]) == (b"\x01", "image/webp")


@pytest.mark.usefixtures("tile_bundle")
def test_metadata_gives_the_zoom_range_and_the_attribution(anonymous_client):
    assert anonymous_client.get("/tiles").json() == {
        "format": "webp",
        "minZoom": 6,
        "maxZoom": 7,
        "attribution": "© Example",
    }


@pytest.mark.usefixtures("tile_bundle")
def test_absent_tile_is_not_found(anonymous_client):
    assert get_error(anonymous_client.get("/tiles/6/54/39")) == (404, "tile_not_found")


def test_server_without_a_bundle_says_so(anonymous_client):
    assert get_error(anonymous_client.get("/tiles/6/54/24")) == (404, "no_tile_bundle")


def test_huge_zoom_is_refused(anonymous_client):
    assert get_invalid_fields(anonymous_client.get("/tiles/9999999/0/0")) == ["z"]


@pytest.mark.usefixtures("tile_bundle")
@pytest.mark.parametrize(
    "statement", ["UPDATE metadata SET value = 'pbf'", "DELETE FROM metadata", "DROP TABLE tiles"]
)
def test_bundle_without_raster_tiles_stops_the_start(settings, statement):
    with closing(sqlite3.connect(settings.tile_bundle_path)) as connection:
        connection.executescript(statement)

    with pytest.raises(SystemExit, match="png, jpg or webp"):
        verify_bundle(settings.tile_bundle_path)
