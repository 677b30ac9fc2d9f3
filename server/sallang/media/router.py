import asyncio
from collections.abc import AsyncIterator
from datetime import timedelta
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends, Form, Path, UploadFile

from sallang.accounts.authentication import CurrentUser, limit_per_user
from sallang.context import Context
from sallang.core.clock import CurrentTime
from sallang.core.database import DatabaseSession
from sallang.core.errors import PayloadTooLargeError
from sallang.core.rate_limits import RateLimit
from sallang.core.routing import BlockingRoute
from sallang.media.access import can_read_media
from sallang.media.images import convert_upload
from sallang.media.models import MediaPurpose, MediaSize
from sallang.media.responses import (
    JpegResponse,
    create_file_response,
    create_media_not_found_error,
)
from sallang.media.schemas import FILE_NAME_PATTERN, UploadResponse
from sallang.media.service import PRIVATE_URL_PREFIX, PUBLIC_URL_PREFIX, register_media
from sallang.media.storage import write_files

MAX_FILE_BYTES = 15 * 1024 * 1024
MAX_MULTIPART_OVERHEAD_BYTES = 16 * 1024
UPLOAD_LIMIT = RateLimit("media_upload", 120, timedelta(hours=1))
# Converting an image at the pixel limit takes up to 500 MB.
UPLOAD_SEMAPHORE = asyncio.Semaphore(1)

FileName = Annotated[str, Path(pattern=f"^{FILE_NAME_PATTERN}$")]

router = APIRouter(tags=["media"], route_class=BlockingRoute)


async def hold_upload_slot() -> AsyncIterator[None]:
    """Queue uploads before they take a database session, which other routes need meanwhile."""
    async with UPLOAD_SEMAPHORE:
        yield


@router.post(
    "/media",
    status_code=HTTPStatus.CREATED,
    dependencies=[Depends(hold_upload_slot, scope="function"), limit_per_user(UPLOAD_LIMIT)],
    max_body_size=MAX_FILE_BYTES + MAX_MULTIPART_OVERHEAD_BYTES,
)
def upload_media(
    file: UploadFile,
    user: CurrentUser,
    session: DatabaseSession,
    context: Context,
    current_time: CurrentTime,
    purpose: Annotated[MediaPurpose, Form()] = MediaPurpose.PUBLIC,
) -> UploadResponse:
    """Store an image of at most 15 MB and 50 megapixels. It expires unless attached in a day."""
    if (file.size or 0) > MAX_FILE_BYTES:
        raise PayloadTooLargeError(f"file must have at most {MAX_FILE_BYTES} bytes.")
    contents = convert_upload(file.file)
    url = register_media(session, user.id, purpose, current_time)
    # The row is committed first, so that the cleanup job finds the files of an interrupted upload.
    session.commit()
    write_files(context.settings.media_directory, url, contents)
    return UploadResponse(url=url)


@router.get(PUBLIC_URL_PREFIX + "{file_name}", response_class=JpegResponse)
def get_public_media(
    file_name: FileName,
    session: DatabaseSession,
    context: Context,
    size: MediaSize = MediaSize.FULL,
) -> JpegResponse:
    url = PUBLIC_URL_PREFIX + file_name
    if not can_read_media(session, url):
        raise create_media_not_found_error(url)
    return create_file_response(context.settings.media_directory, url, size)


@router.get(PRIVATE_URL_PREFIX + "{file_name}", response_class=JpegResponse)
def get_private_media(
    file_name: FileName,
    user: CurrentUser,
    session: DatabaseSession,
    context: Context,
    size: MediaSize = MediaSize.FULL,
) -> JpegResponse:
    url = PRIVATE_URL_PREFIX + file_name
    if not can_read_media(session, url, user.id):
        raise create_media_not_found_error(url)
    return create_file_response(context.settings.media_directory, url, size)
