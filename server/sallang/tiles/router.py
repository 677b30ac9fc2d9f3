"""Public routes, because a native map view cannot send a token with its tile requests."""

import pathlib
from typing import Annotated

from fastapi import APIRouter, Path, Response

from sallang.context import AppContext, Context
from sallang.core.errors import NotFoundError
from sallang.core.routing import BlockingRoute
from sallang.tiles.bundle import read_bundle_metadata, read_tile
from sallang.tiles.schemas import TileBundle

MAX_ZOOM = 22
CACHE_CONTROL = "public, max-age=604800"
MEDIA_TYPES_BY_FORMAT = {"png": "image/png", "jpg": "image/jpeg", "webp": "image/webp"}

TileIndex = Annotated[int, Path(ge=0, lt=2**MAX_ZOOM)]

router = APIRouter(tags=["tiles"], route_class=BlockingRoute)


def get_bundle_path(context: AppContext) -> pathlib.Path:
    if context.settings.tile_bundle_path is None:
        raise NotFoundError("no_tile_bundle", "The setting TILE_BUNDLE_PATH is not set.")
    return context.settings.tile_bundle_path


@router.get("/tiles")
def get_tile_bundle(context: Context) -> TileBundle:
    return read_bundle_metadata(get_bundle_path(context))


@router.get(
    "/tiles/{z}/{x}/{y}", response_class=Response, responses={200: {"content": {"image/*": {}}}}
)
def get_tile(
    z: Annotated[int, Path(ge=0, le=MAX_ZOOM)], x: TileIndex, y: TileIndex, context: Context
) -> Response:
    """Return a tile by its XYZ address."""
    tile = read_tile(get_bundle_path(context), zoom=z, column=x, row=y)
    if tile is None:
        raise NotFoundError("tile_not_found", f"The bundle has no tile {z}/{x}/{y}.")
    image, image_format = tile
    headers = {"Cache-Control": CACHE_CONTROL}
    return Response(image, media_type=MEDIA_TYPES_BY_FORMAT[image_format], headers=headers)
