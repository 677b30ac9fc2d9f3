"""Reader of the facility file: filters its rows and merges the duplicates."""

import re
from collections.abc import Iterable
from dataclasses import dataclass, field
from datetime import date
from sys import intern
from typing import NamedTuple

from sallang.imports.addresses import parse_address, repair_road_name
from sallang.imports.coordinates import parse_latitude, parse_longitude
from sallang.imports.kcisa.admission import excludes_dogs
from sallang.imports.tables import Columns, TableRow
from sallang.imports.venues import build_external_id
from sallang.places.enums import Category

COLUMNS = Columns(
    required=(
        "시설명",
        "카테고리3",
        "위도",
        "경도",
        "도로명주소",
        "지번주소",
        "전화번호",
        "휴무일",
        "운영시간",
        "주차 가능여부",
        "반려동물 동반 가능정보",
        "입장 가능 동물 크기",
        "반려동물 제한사항",
        "장소(실내) 여부",
        "기본 정보_장소설명",
        "최종작성일",
    ),
    optional=("법정읍면동명칭", "도로명 이름"),
)
_CATEGORIES = {
    "카페": Category.CAFE,
    "식당": Category.RESTAURANT,
    "펜션": Category.LODGING,
    "호텔": Category.LODGING,
    "여행지": Category.PARK,
    "동물약국": Category.PHARMACY,
    "동물병원": Category.HOSPITAL,
}
_MISSING_VALUES = {"정보없음", "해당없음", "제한사항 없음"}
_FLAGS = {"Y": True, "N": False, "": None}
_DATE_PATTERN = re.compile(r"(\d{4})[-./] ?(\d\d?)[-./] ?(\d\d?)\.?(?:[ T]\d.*)?")


@dataclass(frozen=True, slots=True)
class Facility:
    """A row with its free text still unparsed, which keeps a whole file small in memory."""

    name: str
    category: Category
    lat: float
    lon: float
    address: str
    phone: str
    hours_text: str
    days_off_text: str
    size_text: str
    restriction_text: str
    has_parking: bool | None
    indoor_flag: bool | None
    admits_dogs: bool
    written_on: date


class AddressLocation(NamedTuple):
    neighborhood: str
    lat: float
    lon: float


@dataclass
class FacilityFile:
    # The venues that admit dogs, by external id.
    facilities: dict[str, Facility] = field(default_factory=dict)
    # The address of every row, whatever its category and policy.
    address_locations: dict[str, AddressLocation] = field(default_factory=dict)


def read_facilities(rows: Iterable[TableRow]) -> FacilityFile:
    """Of several rows for one venue, the newest counts, and then the first."""
    file = FacilityFile()
    previous_values = None
    for row in rows:
        if row.values != previous_values:
            _add_row(file, row)
        previous_values = row.values
    file.facilities = {
        external_id: facility
        for external_id, facility in file.facilities.items()
        if facility.admits_dogs
    }
    return file


def _add_row(file: FacilityFile, row: TableRow) -> None:
    road_address = repair_road_name(_get_text(row, "도로명주소"), row.values["도로명 이름"])
    address_text = road_address or row.require_text("지번주소")
    address = parse_address(address_text)
    if address is None:
        column = "도로명주소" if road_address else "지번주소"
        raise row.build_error(column, "an address that starts with a province")
    location = AddressLocation(
        _get_text(row, "법정읍면동명칭"), parse_latitude(row, "위도"), parse_longitude(row, "경도")
    )
    file.address_locations.setdefault(address_text, location)

    category = _CATEGORIES.get(row.values["카테고리3"])
    if category is None:
        return
    facility = _parse_facility(row, category, address_text, location)
    external_id = build_external_id(facility.name, address)
    duplicate = file.facilities.get(external_id)
    if duplicate is None or facility.written_on > duplicate.written_on:
        file.facilities[external_id] = facility


def _parse_facility(
    row: TableRow, category: Category, address: str, location: AddressLocation
) -> Facility:
    name = row.require_text("시설명")
    size_text = _get_text(row, "입장 가능 동물 크기")
    restriction_text = _get_text(row, "반려동물 제한사항")
    admits_pets = _parse_flag(row, "반려동물 동반 가능정보") is True
    description = row.values["기본 정보_장소설명"]
    return Facility(
        name=name,
        category=category,
        lat=location.lat,
        lon=location.lon,
        address=address,
        phone=_get_text(row, "전화번호"),
        hours_text=_get_text(row, "운영시간"),
        days_off_text=_get_text(row, "휴무일"),
        size_text=size_text,
        restriction_text=restriction_text,
        has_parking=_parse_flag(row, "주차 가능여부"),
        indoor_flag=_parse_flag(row, "장소(실내) 여부"),
        admits_dogs=admits_pets
        and not excludes_dogs(name, description, size_text, restriction_text),
        written_on=_parse_date(row, "최종작성일"),
    )


def _get_text(row: TableRow, column: str) -> str:
    # Most values recur in thousands of rows, which then share one string.
    return "" if row.values[column] in _MISSING_VALUES else intern(row.values[column])


def _parse_flag(row: TableRow, column: str) -> bool | None:
    try:
        return _FLAGS[_get_text(row, column).upper()]
    except KeyError:
        raise row.build_error(column, "Y or N") from None


def _parse_date(row: TableRow, column: str) -> date:
    text = row.values[column]
    match = _DATE_PATTERN.fullmatch(text)
    try:
        return date(*map(int, match.groups())) if match else date.fromisoformat(text)
    except ValueError:
        raise row.build_error(column, "a date that starts with the year, as 2025-03-24") from None
