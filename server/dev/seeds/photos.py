import uuid

from dev.seeds.context import SeedContext
from sallang.media.service import create_media


def upload_sample_photo(context: SeedContext, uploader_id: uuid.UUID, file_name: str) -> str | None:
    """Upload a photo from DATA_DIR and return its URL, or None if the file is absent."""
    data_directory = context.settings.data_directory
    if data_directory is None or not (path := data_directory / "photos" / file_name).is_file():
        return None
    with path.open("rb") as file:
        media_directory = context.settings.media_directory
        return create_media(
            context.session, media_directory, uploader_id, file, context.current_time
        )
