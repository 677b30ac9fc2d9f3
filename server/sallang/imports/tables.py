"""Reading of CSV and xlsx tables by column name."""

import csv
import io
import itertools
import unicodedata
import warnings
import zipfile
import zlib
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from pathlib import Path
from xml.etree.ElementTree import ParseError

import openpyxl

from sallang.imports.errors import ImportFailedError
from sallang.imports.files import DEFAULT_ENCODING, open_text

MAX_HEADER_ROW = 50
# A workbook is loaded whole, so its uncompressed size bounds the memory that it takes.
MAX_WORKBOOK_BYTES = 50 * 1024 * 1024
_DELIMITERS = ",;\t|"
# Of Excel 97, LibreOffice, Numbers and Hancom Office.
_UNSUPPORTED_WORKBOOK_SUFFIXES = (".xls", ".ods", ".numbers", ".cell")


@dataclass(frozen=True)
class Columns:
    required: tuple[str, ...]
    optional: tuple[str, ...] = ()


@dataclass(frozen=True, slots=True)
class TableRow:
    """One data row. `values` has every requested column, trimmed and in NFC."""

    number: int
    values: dict[str, str]

    def require_text(self, column: str) -> str:
        if not self.values[column]:
            raise ImportFailedError(f"row {self.number}: {column} is empty")
        return self.values[column]

    def build_error(self, column: str, expected: str) -> ImportFailedError:
        return ImportFailedError(
            f"row {self.number}: {column} is {self.values[column]!r}, expected {expected}"
        )


def read_table(
    path: Path, columns: Columns, encoding: str = DEFAULT_ENCODING
) -> Iterator[TableRow]:
    """Yield the rows of an xlsx workbook, or of a CSV file that may be gzip-compressed."""
    if path.suffix.lower() == ".xlsx":
        return read_workbook(path, columns)
    if path.suffix.lower() in _UNSUPPORTED_WORKBOOK_SUFFIXES:
        raise ImportFailedError(f"{path.suffix} workbooks are not supported: save as xlsx or CSV")
    return _read_csv(path, columns, encoding)


def read_workbook(file: Path | io.BytesIO, columns: Columns) -> Iterator[TableRow]:
    """Yield the rows of the first sheet that has the required columns."""
    sheets = [
        [["" if cell is None else str(cell) for cell in row] for row in sheet.values]
        for sheet in _load_workbook(file).worksheets
    ]
    rows = min(sheets, key=lambda rows: len(_find_missing_columns(rows[:MAX_HEADER_ROW], columns)))
    return _map_rows(rows, columns)


def _load_workbook(file: Path | io.BytesIO) -> openpyxl.Workbook:
    try:
        with zipfile.ZipFile(file) as archive:
            byte_count = sum(member.file_size for member in archive.infolist())
        if byte_count > MAX_WORKBOOK_BYTES:
            raise ImportFailedError(
                f"the workbook holds {byte_count} bytes uncompressed, over the limit of "
                f"{MAX_WORKBOOK_BYTES}: save it as CSV"
            )
        # The MFDS workbook has no default style, and its declared dimension is wrong, which
        # makes read_only=True return a single cell.
        with warnings.catch_warnings(action="ignore", category=UserWarning):
            return openpyxl.load_workbook(file, data_only=True)
    except (zipfile.BadZipFile, zlib.error, KeyError, OSError, ParseError, ValueError) as error:
        raise ImportFailedError(f"not a readable xlsx workbook: {error}") from error


def _read_csv(path: Path, columns: Columns, encoding: str) -> Iterator[TableRow]:
    with open_text(path, encoding) as text_file:
        first_lines = list(itertools.islice(text_file, MAX_HEADER_ROW))
        lines = itertools.chain(first_lines, text_file)
        try:
            delimiter = _choose_delimiter(first_lines, columns)
            reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True)
            yield from _map_rows(reader, columns)
        except csv.Error as error:
            raise ImportFailedError(f"{path.name} is not valid CSV: {error}") from error


def _choose_delimiter(lines: list[str], columns: Columns) -> str:
    def count_missing_columns(delimiter: str) -> int:
        rows = csv.reader(lines, delimiter=delimiter, skipinitialspace=True)
        return len(_find_missing_columns(rows, columns))

    return min(_DELIMITERS, key=count_missing_columns)


def _find_missing_columns(rows: Iterable[Sequence[str]], columns: Columns) -> list[str]:
    """Return the required columns absent from the row that is most like the header."""
    missing_per_row = (
        [name for name in columns.required if _normalize_column(name) not in names]
        for names in ({_normalize_column(cell) for cell in row} for row in rows)
    )
    return min(missing_per_row, key=len, default=list(columns.required))


def _map_rows(rows: Iterable[Sequence[str]], columns: Columns) -> Iterator[TableRow]:
    numbered_rows = enumerate(rows, start=1)
    header = _consume_header(numbered_rows, columns)
    indexes = _index_columns(header, columns)
    min_cell_count = max(indexes[name] for name in columns.required) + 1
    previous_cells, values = None, dict[str, str]()
    for number, cells in numbered_rows:
        # Two thirds of the KCISA file's rows repeat the row before them.
        if cells == previous_cells:
            yield TableRow(number, values)
            continue
        if cells == header or not any(map(str.strip, cells)):
            continue
        if len(cells) < min_cell_count or any(map(str.strip, cells[len(header) :])):
            raise ImportFailedError(
                f"row {number} has {len(cells)} cells, but the header has {len(header)}"
            )
        values = dict.fromkeys(columns.optional, "")
        for name, index in indexes.items():
            values[name] = _clean_cell(cells[index]) if index < len(cells) else ""
        previous_cells = cells
        yield TableRow(number, values)


def _consume_header(
    numbered_rows: Iterator[tuple[int, Sequence[str]]], columns: Columns
) -> Sequence[str]:
    skipped_rows = []
    for _, cells in itertools.islice(numbered_rows, MAX_HEADER_ROW):
        if not _find_missing_columns([cells], columns):
            return cells
        skipped_rows.append(cells)
    raise ImportFailedError(
        f"no header in the first {MAX_HEADER_ROW} rows: missing columns "
        + ", ".join(_find_missing_columns(skipped_rows, columns))
    )


def _index_columns(header: Sequence[str], columns: Columns) -> dict[str, int]:
    header_names = [_normalize_column(cell) for cell in header]
    indexes = {}
    for name in columns.required + columns.optional:
        if header_names.count(_normalize_column(name)) > 1:
            raise ImportFailedError(f"the header has more than one column {name}")
        if _normalize_column(name) in header_names:
            indexes[name] = header_names.index(_normalize_column(name))
    return indexes


def _normalize_column(name: str) -> str:
    return "".join(filter(str.isalnum, unicodedata.normalize("NFKC", name))).casefold()


def _clean_cell(cell: str) -> str:
    # PostgreSQL cannot store NUL in text.
    return unicodedata.normalize("NFC", " ".join(cell.replace("\0", "").split()))
