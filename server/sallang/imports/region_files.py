"""Readers of the region boundary file and the station table."""

import json
import re
from pathlib import Path
from typing import Annotated, Any, Literal

from pydantic import BaseModel, ConfigDict, Field, StringConstraints, ValidationError

from sallang.imports.coordinates import (
    LATITUDE_RANGE,
    LONGITUDE_RANGE,
    parse_latitude,
    parse_longitude,
)
from sallang.imports.errors import ImportFailedError
from sallang.imports.files import open_text
from sallang.imports.tables import Columns, read_table
from sallang.regions.writing import RegionRecord, StationRecord

STATION_COLUMNS = Columns(("name", "latitude", "longitude"), optional=("name_en", "aliases"))
# admdongkor joins a city and its district: 경기도 수원시장안구 파장동.
_CITY_DISTRICT_PATTERN = re.compile(r"^(\S{2,}시)(\S+구)$")
# 제 belongs to the number in 상일제2동, and to the name in 홍제2동.
_NEIGHBORHOOD_NUMBER_PATTERN = re.compile(r"(?:(?<=[가-힣]{2})제)?\d[\d가]*|동$")

_Longitude = Annotated[float, Field(ge=LONGITUDE_RANGE[0], le=LONGITUDE_RANGE[1])]
_Latitude = Annotated[float, Field(ge=LATITUDE_RANGE[0], le=LATITUDE_RANGE[1])]
_Ring = Annotated[list[tuple[_Longitude, _Latitude]], Field(min_length=4)]
_Rings = Annotated[list[_Ring], Field(min_length=1)]
_Code = Annotated[str, StringConstraints(pattern=r"^[0-9]{10}$")]
_Name = Annotated[str, StringConstraints(min_length=1)]


class _Polygon(BaseModel):
    type: Literal["Polygon"]
    coordinates: _Rings


class _MultiPolygon(BaseModel):
    type: Literal["MultiPolygon"]
    coordinates: Annotated[list[_Rings], Field(min_length=1)]


class _Feature(BaseModel):
    properties: dict[str, Any]
    geometry: Annotated[_Polygon | _MultiPolygon, Field(discriminator="type")]


class _RegionProperties(BaseModel):
    model_config = ConfigDict(coerce_numbers_to_str=True)

    code: _Code
    region1: _Name
    region2: str
    region3: _Name
    region1_en: str = ""
    region2_en: str = ""
    region3_en: str = ""
    region3_aliases: list[str] = []


class _AdmdongkorProperties(BaseModel):
    model_config = ConfigDict(coerce_numbers_to_str=True)

    adm_cd2: _Code
    adm_nm: Annotated[str, StringConstraints(pattern=r"^\S+( +\S+)+$", strip_whitespace=True)]


def read_regions(path: Path) -> list[RegionRecord]:
    """Read a GeoJSON file with our properties or with those of vuski/admdongkor."""
    records: dict[str, RegionRecord] = {}
    for number, feature in enumerate(_load_features(path), start=1):
        try:
            record = _parse_feature(feature)
        except ValidationError as error:
            problem = error.errors()[0]
            location = ".".join(map(str, problem["loc"]))
            hint = " (WGS 84 degrees in Korea)" if "coordinates" in location else ""
            message = f"feature {number}: {location}: {problem['msg']}{hint}"
            raise ImportFailedError(message) from error
        if record.code in records:
            raise ImportFailedError(f"feature {number}: code {record.code} appears twice")
        records[record.code] = record
    return list(records.values())


def _load_features(path: Path) -> list[Any]:
    try:
        with open_text(path) as text_file:
            document = json.load(text_file)
    except json.JSONDecodeError as error:
        raise ImportFailedError(f"{path.name} is not valid JSON: {error}") from error
    match document:
        case {"type": "FeatureCollection", "features": list(features)}:
            return features
    raise ImportFailedError(f"{path.name} is not a GeoJSON FeatureCollection")


def _parse_feature(raw_feature: Any) -> RegionRecord:
    feature = _Feature.model_validate(raw_feature)
    geometry = raw_feature["geometry"]
    if "adm_nm" not in feature.properties:
        properties = _RegionProperties.model_validate(feature.properties)
        return RegionRecord(geometry=geometry, **properties.model_dump())

    admdongkor = _AdmdongkorProperties.model_validate(feature.properties)
    province, *district_words, neighborhood = admdongkor.adm_nm.split()
    district = _CITY_DISTRICT_PATTERN.sub(r"\1 \2", " ".join(district_words))
    return RegionRecord(
        code=admdongkor.adm_cd2,
        region1=province,
        region2="" if province.startswith("세종") else district,
        region3=neighborhood,
        geometry=geometry,
        region3_aliases=_list_common_names(neighborhood),
    )


def _list_common_names(neighborhood: str) -> list[str]:
    """Return 성수동 for the division 성수1가1동, and both names for the union 불로·봉무동."""
    if not neighborhood.endswith("동"):
        return []
    stems = re.findall(r"\w+", _NEIGHBORHOOD_NUMBER_PATTERN.sub("", neighborhood))
    return [f"{stem}동" for stem in stems if f"{stem}동" != neighborhood]


def read_stations(path: Path, encoding: str) -> list[StationRecord]:
    stations = (
        StationRecord(
            name=row.require_text("name"),
            lat=parse_latitude(row, "latitude"),
            lon=parse_longitude(row, "longitude"),
            name_en=row.values["name_en"],
            aliases=[alias.strip() for alias in row.values["aliases"].split("|") if alias.strip()],
        )
        for row in read_table(path, STATION_COLUMNS, encoding)
    )
    return list(
        {(station.name, station.lat, station.lon): station for station in stations}.values()
    )
