"""Opening of input files, plain or gzip-compressed."""

import gzip
import zlib
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import TextIO

from sallang.imports.errors import ImportFailedError

# UTF-8, with or without the byte order mark that Excel writes.
DEFAULT_ENCODING = "utf-8-sig"


@contextmanager
def open_text(path: Path, encoding: str = DEFAULT_ENCODING) -> Iterator[TextIO]:
    """Open `path`, and turn any failure to read or decode it into `ImportFailedError`."""
    open_file = gzip.open if path.suffix.lower() == ".gz" else open
    try:
        text_file = open_file(path, "rt", encoding=encoding, newline="")
    except LookupError as error:
        raise ImportFailedError(f"unknown encoding {encoding!r}") from error
    except OSError as error:
        raise ImportFailedError(f"cannot open {path.name}: {error.strerror}") from error
    try:
        with text_file:
            yield text_file
    except UnicodeError as error:
        raise ImportFailedError(
            f"{path.name} is not {encoding.removesuffix('-sig')} text: save it as UTF-8, "
            "or name a CSV file's encoding, for example --encoding cp949"
        ) from error
    except (gzip.BadGzipFile, EOFError, zlib.error) as error:
        raise ImportFailedError(f"{path.name} is not a complete gzip file: {error}") from error
