"""The `tsvector` under which a place is found. It needs no text search parser or locale."""

from collections import defaultdict
from enum import StrEnum
from functools import lru_cache

from sqlalchemy import ColumnElement, SQLColumnExpression, bindparam, cast, select
from sqlalchemy.dialects.postgresql import TSQUERY

from sallang.places.enums import Category
from sallang.regions.models import Region, Station
from sallang.regions.names import list_district_names, list_neighborhood_names, list_station_names
from sallang.search.text import get_initials, is_syllable, normalize_search_text

# Let "강남 역" and "Gangnam station" match, although the space separates the word from the name.
STATION_WORDS = ["역", "station"]


class Field(StrEnum):
    """The prefix of a lexeme. Lexemes of the name have none."""

    CATEGORY = "c:"
    DISTRICT = "d:"
    NEIGHBORHOOD = "n:"
    STATION = "s:"


def quote_lexeme(text: str, field: Field | None = None) -> str:
    """`text` is normalised, so it has no quote or backslash to escape."""
    return f"'{field or ''}{text}'"


def _list_name_lexemes(name: str) -> list[str]:
    """Return each character and character pair, in full and as initials, with its positions."""
    normalized_name = normalize_search_text(name)
    positions_by_gram: defaultdict[str, set[int]] = defaultdict(set)
    for text in (normalized_name, get_initials(normalized_name)):
        for index in range(len(text)):
            positions_by_gram[text[index]].add(index + 1)
            positions_by_gram[text[index : index + 2]].add(index + 1)
    return [
        f"{quote_lexeme(gram)}:{','.join(map(str, sorted(positions)))}"
        for gram, positions in positions_by_gram.items()
    ]


def _list_prefixes(name: str) -> list[str]:
    """People shorten Korean names (성수 for 성수동1가), but not English ones."""
    if len(name) > 2 and is_syllable(name[0]):
        return [name[:length] for length in range(2, len(name) + 1)]
    return [name]


@lru_cache(maxsize=8192)
def _build_area_lexemes(field: Field, *names: str) -> str:
    prefixes = {prefix for name in names for prefix in _list_prefixes(name)}
    return " ".join(quote_lexeme(prefix, field) for prefix in sorted(prefixes))


def build_search_vector(
    name: str, category: Category, region: Region, nearby_stations: list[Station]
) -> str:
    lexemes = [
        *_list_name_lexemes(name),
        quote_lexeme(category, Field.CATEGORY),
        _build_area_lexemes(Field.DISTRICT, *list_district_names(region)),
        _build_area_lexemes(Field.NEIGHBORHOOD, *list_neighborhood_names(region)),
    ]
    lexemes += [
        _build_area_lexemes(Field.STATION, *list_station_names(station), *STATION_WORDS)
        for station in nearby_stations
    ]
    return " ".join(lexemes)


def build_match_condition(
    vector: SQLColumnExpression[str], parameter_name: str
) -> ColumnElement[bool]:
    """Match `vector` against the `tsquery` text of a parameter that the planner cannot see."""
    query = select(cast(bindparam(parameter_name), TSQUERY)).scalar_subquery()
    return vector.bool_op("@@")(query)
