"""Builds the `tsquery` text that matches the vectors of `sallang.search.document`."""

from collections.abc import Iterable

from sallang.search.category_words import CATEGORIES_BY_WORD, GENERIC_WORDS
from sallang.search.document import Field, quote_lexeme
from sallang.search.text import get_initials, is_initial, is_syllable

# Stands for any one character in a name pattern. Normalised text never contains it.
WILDCARD = "?"
AREA_FIELDS = (Field.DISTRICT, Field.NEIGHBORHOOD, Field.STATION)

# In a shorter word, one arbitrary edit leaves too little to identify a name.
MIN_LENGTH_FOR_ANY_EDIT = 4
MIN_WORD_LENGTH = 2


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


def list_required_words(words: list[str]) -> list[str]:
    return [word for word in words if word not in GENERIC_WORDS] or words


def build_exact_query(words: list[str]) -> str:
    return join_all(build_word_query(word) for word in list_required_words(words))


def _list_typo_patterns(word: str) -> list[str]:
    """Return the name patterns that are one typing error away from `word`."""
    splits = [(word[:index], word[index], word[index + 1 :]) for index in range(len(word))]
    if len(word) < MIN_LENGTH_FOR_ANY_EDIT:
        # Only a wrong vowel or final consonant.
        return [head + get_initials(character) + tail for head, character, tail in splits]
    substitutions = [head + WILDCARD + tail for head, _, tail in splits]
    insertions = [head + tail for head, _, tail in splits]
    omissions = [head + WILDCARD + character + tail for head, character, tail in splits[1:]]
    swaps = [head + tail[0] + character + tail[1:] for head, character, tail in splits[:-1]]
    return substitutions + insertions + omissions + swaps


def build_typo_name_query(word: str) -> str:
    query = join_any(build_name_query(pattern) for pattern in _list_typo_patterns(word))
    if len(word) < MIN_LENGTH_FOR_ANY_EDIT:
        return query
    # One error leaves one half intact. Testing the halves first rejects most names cheaply.
    middle = len(word) // 2
    halves = join_any([build_name_query(word[:middle]), build_name_query(word[middle + 1 :])])
    return join_all([halves, query])


def _build_missing_space_queries(word: str) -> list[str]:
    return [
        join_all([build_word_query(word[:index]), build_word_query(word[index:])])
        for index in range(MIN_WORD_LENGTH, len(word) - MIN_WORD_LENGTH + 1)
    ]


def build_typo_query(words: list[str]) -> str:
    """Match with a typing error, or a missing space, in one of `words`."""
    required_words = list_required_words(words)
    alternatives = []
    for index, word in enumerate(required_words):
        other_words = required_words[:index] + required_words[index + 1 :]
        corrected_word = join_any(
            [build_typo_name_query(word), *_build_missing_space_queries(word)]
        )
        alternatives.append(join_all([corrected_word, *map(build_word_query, other_words)]))
    return join_any(alternatives)
