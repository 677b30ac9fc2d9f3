from typing import Literal

from sallang.core.schemas import ApiModel


class TileBundle(ApiModel):
    """Inside the zoom range, a bundle may still lack a tile. Scale up its parent."""

    format: Literal["png", "jpg", "webp"]
    min_zoom: int
    max_zoom: int
    attribution: str
