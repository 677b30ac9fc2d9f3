"""Place search: every word must match the name, the category, a region or a station."""

from collections.abc import Callable, Sequence
from datetime import datetime
from functools import partial
from math import dist
from typing import Any

from sqlalchemy.orm import Session

from sallang.accounts.guarded_reader import GuardedReader
from sallang.core.geography import Coordinate
from sallang.places.distance import get_origin_parameters
from sallang.places.schemas import PlaceSummary
from sallang.places.summaries import build_summary
from sallang.regions.provinces import UNAMBIGUOUS_PROVINCE_NAMES
from sallang.regions.stations import find_stations_by_name
from sallang.search import tsquery, typos
from sallang.search.category_words import CATEGORIES_BY_WORD, GENERIC_WORDS, split_words
from sallang.search.document import Field
from sallang.search.statements import (
    MAX_RESULTS,
    SELECT_NEAREST_BY_CATEGORY,
    SELECT_RANKED_PLACES,
    SELECT_RANKED_PLACES_OF_PROVINCE,
    SELECT_SURROUNDING_MATCHES,
)
from sallang.search.text import is_initial, normalize_search_text, split_tokens

SEOUL_CITY_HALL = Coordinate(lat=37.5665, lon=126.9780)
_PROVINCE_WORDS = frozenset(map(normalize_search_text, UNAMBIGUOUS_PROVINCE_NAMES))

Rows = Sequence[Sequence[Any]]


def _resolve_origin(session: Session, words: list[str], origin: Coordinate) -> Coordinate:
    """Measure from a station that the query names: the nearest one, if several share the name."""
    names = [word for word in words if len(word) > 2 and word.endswith("역")]
    stations = find_stations_by_name(session, names) if names else []
    coordinates = [Coordinate(lat=station.lat, lon=station.lon) for station in stations]
    return min(
        coordinates,
        key=lambda station: dist((station.lat, station.lon), (origin.lat, origin.lon)),
        default=origin,
    )


def _get_ranking_parameters(
    words: list[str], tokens: list[str], build_name_query: Callable[[str], str], origin: Coordinate
) -> dict[str, Any]:
    name_queries = {text: build_name_query(text) for text in {*words, *tokens}}
    return get_origin_parameters(origin) | {
        "name_query": tsquery.join_all(name_queries[token] for token in tokens),
        "word_name_queries": [name_queries[word] for word in words],
        "word_lengths": [len(word) for word in words],
        "query_length": sum(map(len, words)),
        "neighborhood_query": tsquery.build_area_query(words, [Field.NEIGHBORHOOD]),
        "district_query": tsquery.build_area_query(words, [Field.DISTRICT]),
    }


def _is_unspecific(word: str) -> bool:
    """The first keystrokes can match most of the country, which is too much to rank."""
    return len(word) == 1 or (len(word) == 2 and is_initial(word[0])) or word in GENERIC_WORDS


def _select_exact_rows(
    reader: GuardedReader, words: list[str], tokens: list[str], origin: Coordinate
) -> Rows:
    query = tsquery.build_exact_query(words)
    parameters = _get_ranking_parameters(words, tokens, tsquery.build_name_query, origin)
    parameters["query"] = query
    match tsquery.list_identifying_words(words):
        case [word] if word in _PROVINCE_WORDS:
            parameters["province_query"] = tsquery.build_area_query([word], [Field.DISTRICT])
            parameters["specific_query"] = tsquery.join_all(
                [query, tsquery.build_specific_query(word)]
            )
            return reader.fetch_rows(SELECT_RANKED_PLACES_OF_PROVINCE, parameters)
    return reader.fetch_rows(SELECT_RANKED_PLACES, parameters)


def _select_typo_rows(
    reader: GuardedReader, words: list[str], tokens: list[str], origin: Coordinate
) -> Rows:
    build_name_query = partial(typos.build_typo_name_query, tokens=tokens)
    parameters = _get_ranking_parameters(words, words, build_name_query, origin)
    parameters["query"] = typos.build_typo_query(words, tokens)
    return reader.fetch_rows(SELECT_RANKED_PLACES, parameters)


def _select_rows(reader: GuardedReader, tokens: list[str], origin: Coordinate) -> Rows:
    words = [word for token in tokens for word in split_words(token)]
    required_words = tsquery.list_required_words(words)
    if len(required_words) == 1 and required_words[0] in CATEGORIES_BY_WORD:
        statement = SELECT_NEAREST_BY_CATEGORY[CATEGORIES_BY_WORD[required_words[0]]]
        return reader.fetch_rows(statement, get_origin_parameters(origin))

    if len(words) == 1 and _is_unspecific(words[0]):
        parameters = get_origin_parameters(origin) | {"query": tsquery.build_exact_query(words)}
        rows: Rows = reader.fetch_rows(SELECT_SURROUNDING_MATCHES, parameters)
        if len(rows) == MAX_RESULTS:
            return rows

    origin = _resolve_origin(reader.session, words, origin)
    rows = _select_exact_rows(reader, words, tokens, origin)
    if rows or not typos.can_forgive_typo(words):
        return rows
    return _select_typo_rows(reader, words, tokens, origin)


def search_places(
    reader: GuardedReader, text: str, origin: Coordinate | None, current_time: datetime
) -> list[PlaceSummary]:
    """Rank by match quality, then by distance from `origin`, then by id."""
    tokens = split_tokens(text)
    if not tokens:
        reader.require_credential()
        return []
    rows = _select_rows(reader, tokens, origin or SEOUL_CITY_HALL)
    return [build_summary(row, current_time) for row in rows]
