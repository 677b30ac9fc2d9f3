import csv
import gzip
import io
import unicodedata

import openpyxl
import pytest
from hypothesis import given
from hypothesis import strategies as st

from sallang.imports import tables
from sallang.imports.errors import ImportFailedError
from sallang.imports.tables import Columns, read_table, read_workbook

COLUMNS = Columns(required=("업소명", "업소주소"))
CLEAN_CSV = '업소명,업소주소\n마루,"성수로 1(1층,2층)"\n'
EXPECTED_VALUES = [{"업소명": "마루", "업소주소": "성수로 1(1층,2층)"}]


@pytest.fixture
def read_content(tmp_path):
    def read_values(content, file_name="list.csv", columns=COLUMNS, **options):
        path = tmp_path / file_name
        path.write_bytes(content if isinstance(content, bytes) else content.encode())
        return [row.values for row in read_table(path, columns, **options)]

    return read_values


def build_workbook(*sheets):
    workbook = openpyxl.Workbook()
    for rows in sheets:
        sheet = workbook.create_sheet()
        for row in rows:
            sheet.append(row)
    content = io.BytesIO()
    workbook.save(content)
    return content


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(CLEAN_CSV, id="clean"),
        pytest.param("\ufeff" + CLEAN_CSV, id="byte order mark"),
        pytest.param(CLEAN_CSV.replace("\n", "\r\n"), id="CRLF"),
        pytest.param(CLEAN_CSV.replace("\n", "\r"), id="CR"),
        pytest.param("동반 가능 업소, 2027년\n\n" + CLEAN_CSV, id="title"),
        pytest.param(CLEAN_CSV.replace("\n", "\n\n,\n"), id="empty rows"),
        pytest.param("sep=;\n업소명;업소주소\n마루;성수로 1(1층,2층)", id="semicolons"),
        pytest.param("업소명\t업소주소\n마루\t성수로 1(1층,2층)\n", id="tabs"),
        pytest.param('업소 주소, 연번, 업소명\n"성수로 1(1층,2층)", 1, 마루 \n', id="reordered"),
        pytest.param(CLEAN_CSV + "업소명,업소주소\n", id="repeated header"),
        pytest.param(unicodedata.normalize("NFD", CLEAN_CSV), id="NFD"),
    ],
)
def test_csv_as_people_save_it_gives_the_clean_rows(read_content, content):
    assert read_content(content) == EXPECTED_VALUES


def test_gzip_file_is_decompressed(read_content):
    assert read_content(gzip.compress(CLEAN_CSV.encode()), "list.csv.gz") == EXPECTED_VALUES


def test_named_encoding_is_used(read_content):
    assert read_content(CLEAN_CSV.encode("cp949"), encoding="cp949") == EXPECTED_VALUES


def test_column_name_matches_whatever_its_case_and_punctuation(read_content):
    assert read_content("Name En\nMaru\n", columns=Columns(("name_en",))) == [{"name_en": "Maru"}]


def test_absent_optional_column_is_empty(read_content):
    rows = read_content(CLEAN_CSV, columns=Columns(("업소명",), optional=("지역",)))

    assert rows == [{"업소명": "마루", "지역": ""}]


@pytest.mark.parametrize(
    ("content", "file_name", "message"),
    [
        (CLEAN_CSV.encode("cp949"), "list.csv", "not utf-8 text.*--encoding cp949"),
        ("", "list.csv", "missing columns 업소명, 업소주소"),
        ("업소명,주소\n", "list.csv", "missing columns 업소주소$"),
        ("업소명,업소주소,업소명\n", "list.csv", "more than one column 업소명"),
        (CLEAN_CSV + "루비\n", "list.csv", "row 3 has 1 cells, but the header has 2"),
        (CLEAN_CSV + "루비,성수로 2(1층,2층)\n", "list.csv", "row 3 has 3 cells"),
        (CLEAN_CSV + '루비,"성수로 2\n코코,성수로 3\n', "list.csv", "not valid CSV"),
        (gzip.compress(CLEAN_CSV.encode(), mtime=0)[:-9], "list.csv.gz", "not a complete gzip"),
        ("<html>점검 중</html>", "list.xlsx", "not a readable xlsx workbook"),
        (b"\xd0\xcf\x11\xe0", "list.xls", "save as xlsx or CSV"),
    ],
)
def test_unreadable_file_fails_with_its_cause(read_content, content, file_name, message):
    with pytest.raises(ImportFailedError, match=message):
        read_content(content, file_name)


def test_unknown_encoding_is_named(read_content):
    with pytest.raises(ImportFailedError, match="unknown encoding 'cp-none'"):
        read_content(CLEAN_CSV, encoding="cp-none")


def test_workbook_is_read_from_the_sheet_with_the_header():
    table = [["동반 가능 업소"], [], ["업소명", "업소주소"], [None, None], [1004, "성수로 1"]]

    rows = list(read_workbook(build_workbook([["안내"]], table), COLUMNS))

    assert [(row.number, row.values["업소명"]) for row in rows] == [(5, "1004")]


def test_workbook_over_the_size_limit_is_refused(monkeypatch):
    monkeypatch.setattr(tables, "MAX_WORKBOOK_BYTES", 1000)

    with pytest.raises(ImportFailedError, match="over the limit of 1000"):
        read_workbook(build_workbook([["업소명", "업소주소"]]), COLUMNS)


cells = st.text('가나A1,;|"', min_size=1, max_size=6)


@given(
    rows=st.lists(st.tuples(cells, cells), max_size=5),
    delimiter=st.sampled_from(",;\t|"),
    line_terminator=st.sampled_from(["\n", "\r\n", "\r"]),
)
def test_any_dialect_round_trips(tmp_path_factory, rows, delimiter, line_terminator):
    path = tmp_path_factory.getbasetemp() / "dialect.csv"
    with path.open("w", encoding="utf-8", newline="") as file:
        writer = csv.writer(file, delimiter=delimiter, lineterminator=line_terminator)
        writer.writerows([COLUMNS.required, *rows])

    assert [tuple(row.values.values()) for row in read_table(path, COLUMNS)] == rows
