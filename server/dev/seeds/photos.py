import uuid
from typing import BinaryIO

from dev.seeds.context import SeedContext
from sallang.media.images import convert_upload
from sallang.media.models import MediaPurpose
from sallang.media.service import register_media
from sallang.media.storage import write_files


def upload_image(
    context: SeedContext,
    uploader_id: uuid.UUID,
    file: BinaryIO,
    purpose: MediaPurpose = MediaPurpose.PUBLIC,
) -> str:
    url = register_media(context.session, uploader_id, purpose, context.current_time)
    write_files(context.settings.media_directory, url, convert_upload(file))
    return url


def upload_sample_photo(context: SeedContext, uploader_id: uuid.UUID, file_name: str) -> str | None:
    """Upload a photo from DATA_DIR and return its URL, or None if the file is absent."""
    data_directory = context.settings.data_directory
    if data_directory is None or not (path := data_directory / "photos" / file_name).is_file():
        return None
    with path.open("rb") as file:
        return upload_image(context, uploader_id, file)
