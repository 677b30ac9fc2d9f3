from pathlib import Path

from fastapi.responses import FileResponse

from sallang.core.errors import NotFoundError
from sallang.media.models import MediaSize
from sallang.media.service import PRIVATE_URL_PREFIX
from sallang.media.storage import get_file_path

PUBLIC_CACHE_CONTROL = "public, max-age=86400, immutable"
PRIVATE_CACHE_CONTROL = "private, no-store"


class JpegResponse(FileResponse):
    media_type = "image/jpeg"
    # Each chunk is read in a thread call of its own, and most photos fit in one of this size.
    chunk_size = 1024 * 1024


def create_media_not_found_error(url: str) -> NotFoundError:
    return NotFoundError("not_found", f"No readable media has the URL {url}.")


def create_file_response(
    media_directory: Path, url: str, size: MediaSize = MediaSize.FULL
) -> JpegResponse:
    """Serve an upload to a client whose access the caller has checked."""
    path = get_file_path(media_directory, url, size)
    if not path.is_file():
        raise create_media_not_found_error(url)
    is_private = url.startswith(PRIVATE_URL_PREFIX)
    headers = {
        "Cache-Control": PRIVATE_CACHE_CONTROL if is_private else PUBLIC_CACHE_CONTROL,
        "X-Content-Type-Options": "nosniff",
    }
    return JpegResponse(
        path, headers=headers, media_type=JpegResponse.media_type, stat_result=path.stat()
    )
