"""Replaces the regions or the stations. Afterwards, places need `rederive_all_places`."""

import json
import re
from collections.abc import Sequence
from dataclasses import asdict, dataclass, field
from typing import Any

from sqlalchemy import Text, all_, bindparam, delete, func, select, tuple_
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.orm import Session

from sallang.regions.models import Region, Station
from sallang.regions.names import list_district_names, list_neighborhood_names
from sallang.search.document import Field, quote_lexeme


@dataclass(frozen=True)
class RegionRecord:
    code: str
    region1: str
    region2: str
    region3: str
    # A GeoJSON Polygon or MultiPolygon in WGS 84.
    geometry: dict[str, Any]
    region1_en: str = ""
    region2_en: str = ""
    region3_en: str = ""
    region3_aliases: list[str] = field(default_factory=list)


@dataclass(frozen=True)
class StationRecord:
    name: str
    lat: float
    lon: float
    name_en: str = ""
    aliases: list[str] = field(default_factory=list)


# The source spells out how a number is read: Seongsu-dong1(il)-ga.
_NUMBER_WITH_READING_PATTERN = re.compile(r"\s*(\d+)\([a-z]+\)")
_POLYGON_TYPE = 3
_valid_geometry = func.ST_MakeValid(func.ST_GeomFromGeoJSON(bindparam("geojson", type_=Text)))
_insert_region = insert(Region).values(
    boundary=func.ST_Multi(func.ST_CollectionExtract(_valid_geometry, _POLYGON_TYPE))
)
_written_columns = [column for column in Region.__table__.columns if column.computed is None]
_new_values = {column.name: _insert_region.excluded[column.name] for column in _written_columns}
_UPSERT_REGION = _insert_region.on_conflict_do_update(
    index_elements=[Region.code],
    set_=_new_values,
    where=tuple_(*_written_columns).is_distinct_from(tuple_(*_new_values.values())),
).execution_options(preserve_rowcount=True)


def _build_region_row(record: RegionRecord) -> dict[str, Any]:
    names = {name: value for name, value in vars(record).items() if name != "geometry"}
    names["region3_en"] = _NUMBER_WITH_READING_PATTERN.sub(r" \1", record.region3_en)
    region = Region(**names)
    lexemes = [quote_lexeme(name, Field.DISTRICT) for name in list_district_names(region)]
    lexemes += [quote_lexeme(name, Field.NEIGHBORHOOD) for name in list_neighborhood_names(region)]
    return names | {"geojson": json.dumps(record.geometry), "search_vector": " ".join(lexemes)}


def upsert_regions(session: Session, records: Sequence[RegionRecord]) -> int:
    """Return the number of rows that were inserted or changed."""
    rows = [_build_region_row(record) for record in records]
    return session.connection().execute(_UPSERT_REGION, rows).rowcount


def replace_regions(session: Session, records: Sequence[RegionRecord]) -> int:
    """Make the table equal `records`, which is not empty. Return the number of changed rows."""
    codes = bindparam("codes", [record.code for record in records], type_=ARRAY(Text))
    deletion = session.connection().execute(delete(Region).where(Region.code != all_(codes)))
    return deletion.rowcount + upsert_regions(session, records)


def replace_stations(session: Session, records: Sequence[StationRecord]) -> int:
    """Make the table equal `records`. Return the number of changed rows."""
    stations = {(row.name, row.lat, row.lon): row for row in session.scalars(select(Station))}
    records_by_key = {(record.name, record.lat, record.lon): record for record in records}
    changed_row_count = 0
    for key, record in records_by_key.items():
        station = stations.pop(key, None)
        if station is None:
            session.add(Station(**asdict(record)))
        elif (station.name_en, station.aliases) != (record.name_en, record.aliases):
            station.name_en, station.aliases = record.name_en, record.aliases
        else:
            continue
        changed_row_count += 1
    for station in stations.values():
        session.delete(station)
    session.flush()
    return changed_row_count + len(stations)
