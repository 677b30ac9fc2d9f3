"""Builds the `tsquery` text that forgives one typing error."""

from sallang.search.category_words import CATEGORIES_BY_WORD
from sallang.search.text import get_initials
from sallang.search.tsquery import (
    WILDCARD,
    build_name_query,
    build_word_query,
    join_all,
    join_any,
    list_identifying_words,
    list_required_words,
)

# The size of the query grows with the square of these two.
MAX_WORD_COUNT = 6
MAX_WORD_LENGTH = 16
MIN_WORD_LENGTH = 2
# In a shorter word, one arbitrary edit leaves too little to identify a name.
MIN_LENGTH_FOR_ANY_EDIT = 4


def can_forgive_typo(words: list[str]) -> bool:
    longest_length = max(map(len, list_identifying_words(words)), default=0)
    return len(words) <= MAX_WORD_COUNT and MIN_WORD_LENGTH <= longest_length <= MAX_WORD_LENGTH


def _list_splits(word: str) -> list[tuple[str, str, str]]:
    return [(word[:index], word[index], word[index + 1 :]) for index in range(len(word))]


def _list_vowel_patterns(word: str) -> list[str]:
    """Return the name patterns in which one syllable has another vowel or final consonant."""
    return [head + get_initials(character) + tail for head, character, tail in _list_splits(word)]


def _list_edit_patterns(word: str) -> list[str]:
    """Return the name patterns that are one edit away from `word`."""
    splits = _list_splits(word)
    substitutions = [head + WILDCARD + tail for head, _, tail in splits]
    insertions = [head + tail for head, _, tail in splits]
    omissions = [head + WILDCARD + character + tail for head, character, tail in splits[1:]]
    swaps = [head + tail[0] + character + tail[1:] for head, character, tail in splits[:-1]]
    return substitutions + insertions + omissions + swaps


def _list_compound_patterns(word: str, tokens: list[str]) -> list[str]:
    """A short word takes any edit when its token goes on to a category word: 온두리약국."""
    if len(word) < MIN_WORD_LENGTH:
        return []
    suffixes = [token.removeprefix(word) for token in tokens if token.startswith(word)]
    return [
        pattern + suffix
        for suffix in suffixes
        if suffix in CATEGORIES_BY_WORD
        for pattern in _list_edit_patterns(word)
    ]


def build_typo_name_query(word: str, tokens: list[str]) -> str:
    """`word` is one of `tokens`, or a part that `split_words` took from one."""
    if word in CATEGORIES_BY_WORD:
        return build_name_query(word)
    if len(word) < MIN_LENGTH_FOR_ANY_EDIT:
        patterns = _list_vowel_patterns(word) + _list_compound_patterns(word, tokens)
        return join_any(map(build_name_query, patterns))
    # One error leaves one half intact. Testing the halves first rejects most names cheaply.
    middle = len(word) // 2
    halves = join_any([build_name_query(word[:middle]), build_name_query(word[middle + 1 :])])
    return join_all([halves, join_any(map(build_name_query, _list_edit_patterns(word)))])


def _build_missing_space_queries(word: str) -> list[str]:
    return [
        join_all([build_word_query(word[:index]), build_word_query(word[index:])])
        for index in range(MIN_WORD_LENGTH, len(word) - MIN_WORD_LENGTH + 1)
    ]


def build_typo_query(words: list[str], tokens: list[str]) -> str:
    """Match with a typing error, or a missing space, in one of the identifying `words`."""
    alternatives = []
    for word in list_identifying_words(words):
        other_words = list_required_words(words).copy()
        other_words.remove(word)
        corrections = [build_typo_name_query(word, tokens), *_build_missing_space_queries(word)]
        alternatives.append(join_all([join_any(corrections), *map(build_word_query, other_words)]))
    return join_any(alternatives)
