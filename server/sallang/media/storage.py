"""The files of an upload in the media directory."""

import os
from collections.abc import Mapping
from pathlib import Path, PurePosixPath

from sallang.media.models import MediaSize


def get_file_path(media_directory: Path, url: str, size: MediaSize = MediaSize.FULL) -> Path:
    name = PurePosixPath(url).stem
    # Subdirectories by the first two hex digits keep each directory small.
    return media_directory / name[:2] / f"{name}.{size}.jpg"


def write_files(media_directory: Path, url: str, contents: Mapping[MediaSize, bytes]) -> None:
    """Write and sync the files, which a power failure must not lose once a row refers to them."""
    for size, content in contents.items():
        path = get_file_path(media_directory, url, size)
        path.parent.mkdir(parents=True, exist_ok=True)
        with path.open("wb") as file:
            file.write(content)
            file.flush()
            os.fsync(file.fileno())


def delete_files(media_directory: Path, url: str) -> None:
    for size in MediaSize:
        get_file_path(media_directory, url, size).unlink(missing_ok=True)
