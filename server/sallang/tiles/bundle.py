"""Reads raster tiles from an MBTiles file."""

import sqlite3
from contextlib import closing
from pathlib import Path

from pydantic import ValidationError

from sallang.tiles.schemas import TileBundle


def _connect(path: Path) -> closing[sqlite3.Connection]:
    return closing(sqlite3.connect(f"{path.resolve().as_uri()}?mode=ro", uri=True))


def read_bundle_metadata(path: Path) -> TileBundle:
    with _connect(path) as connection:
        metadata = dict(connection.execute("SELECT name, value FROM metadata"))
        min_zoom, max_zoom = connection.execute(
            "SELECT (SELECT min(zoom_level) FROM tiles), (SELECT max(zoom_level) FROM tiles)"
        ).fetchone()
    return TileBundle(
        format=metadata["format"],
        min_zoom=min_zoom,
        max_zoom=max_zoom,
        attribution=metadata.get("attribution", ""),
    )


def verify_bundle(path: Path) -> None:
    """Exit unless the routes can serve the file, which they cannot for vector tiles."""
    try:
        read_bundle_metadata(path)
    except (sqlite3.Error, KeyError, ValidationError) as error:
        raise SystemExit(
            f"TILE_BUNDLE_PATH: {path.name} is not an MBTiles file of png, jpg or webp tiles."
        ) from error


def read_tile(path: Path, zoom: int, column: int, row: int) -> tuple[bytes, str] | None:
    """Return the image and its format. `row` counts from the north; MBTiles, from the south."""
    with _connect(path) as connection:
        tile: tuple[bytes, str] | None = connection.execute(
            "SELECT tile_data, (SELECT value FROM metadata WHERE name = 'format') FROM tiles "
            "WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?",
            (zoom, column, 2**zoom - 1 - row),
        ).fetchone()
    return tile
