"""The files of an upload in the media directory."""

from collections.abc import Mapping
from pathlib import Path, PurePosixPath

from sallang.media.models import MediaSize


def get_file_path(media_directory: Path, url: str, size: MediaSize = MediaSize.FULL) -> Path:
    name = PurePosixPath(url).stem
    # Subdirectories by the first two hex digits keep each directory small.
    return media_directory / name[:2] / f"{name}.{size}.jpg"


def write_files(media_directory: Path, url: str, contents: Mapping[MediaSize, bytes]) -> None:
    for size, content in contents.items():
        path = get_file_path(media_directory, url, size)
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_bytes(content)


def delete_files(media_directory: Path, url: str) -> None:
    for size in MediaSize:
        get_file_path(media_directory, url, size).unlink(missing_ok=True)
