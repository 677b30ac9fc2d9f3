"""Builds the `tsquery` text that matches the vectors of `sallang.search.document`."""

from collections.abc import Iterable

from sallang.search.category_words import CATEGORIES_BY_WORD, GENERIC_WORDS
from sallang.search.document import Field, quote_lexeme
from sallang.search.text import is_initial, is_syllable

# Stands for any one character in a name pattern. Normalised text never contains it.
WILDCARD = "?"
AREA_FIELDS = (Field.DISTRICT, Field.NEIGHBORHOOD, Field.STATION)


def join_any(queries: Iterable[str]) -> str:
    return f"({' | '.join(dict.fromkeys(queries))})"


def join_all(queries: Iterable[str]) -> str:
    return f"({' & '.join(dict.fromkeys(queries))})"


def _is_indexed_pair(pair: str) -> bool:
    is_mixed = any(map(is_initial, pair)) and any(map(is_syllable, pair))
    return len(pair) == 2 and WILDCARD not in pair and not is_mixed


def build_name_query(pattern: str) -> str:
    """Match `pattern` inside a name. An initial consonant matches each syllable that has it."""
    grams_by_index = {}
    for index, character in enumerate(pattern):
        if _is_indexed_pair(pair := pattern[index : index + 2]):
            grams_by_index[index] = pair
        elif character != WILDCARD and len(grams_by_index.get(index - 1, "")) < 2:
            grams_by_index[index] = character

    query, previous_index = "", None
    for index, gram in grams_by_index.items():
        operator = "" if previous_index is None else f" <{index - previous_index}> "
        query, previous_index = f"{query}{operator}{quote_lexeme(gram)}", index
    return f"({query})"


def build_area_query(words: Iterable[str], fields: Iterable[Field]) -> str:
    return join_any(quote_lexeme(word, field) for field in fields for word in words)


def build_word_query(word: str) -> str:
    """Match `word` in the name, or as the category, a region or a station."""
    if category := CATEGORIES_BY_WORD.get(word):
        return join_any([build_name_query(word), quote_lexeme(category, Field.CATEGORY)])
    return join_any([build_name_query(word), build_area_query([word], AREA_FIELDS)])


def build_specific_query(word: str) -> str:
    """Match `word` in the name, or as an area smaller than a district."""
    fields = [Field.NEIGHBORHOOD, Field.STATION]
    return join_any([build_name_query(word), build_area_query([word], fields)])


def list_required_words(words: list[str]) -> list[str]:
    return [word for word in words if word not in GENERIC_WORDS] or words


def list_identifying_words(words: list[str]) -> list[str]:
    """Return the required words that name no category."""
    return [word for word in list_required_words(words) if word not in CATEGORIES_BY_WORD]


def build_exact_query(words: list[str]) -> str:
    return join_all(build_word_query(word) for word in list_required_words(words))
