"""The fonts of the HTML pages, for a browser that has no Korean font of its own."""

from typing import Literal

from fastapi import APIRouter
from fastapi.responses import FileResponse

from sallang.context import Context
from sallang.core.errors import NotFoundError

CACHE_CONTROL = "public, max-age=2592000"

router = APIRouter(include_in_schema=False)


@router.get("/fonts/{weight}")
async def get_page_font(weight: Literal["regular", "bold"], context: Context) -> FileResponse:
    settings = context.settings
    font_file = settings.flyer_font_file if weight == "bold" else settings.page_font_file
    if font_file is None:
        raise NotFoundError("not_found", f"No font file is configured for the weight {weight}.")
    return FileResponse(font_file, headers={"Cache-Control": CACHE_CONTROL})
