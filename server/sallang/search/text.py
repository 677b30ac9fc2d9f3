"""Normalisation shared by search queries and the text that they match."""

import unicodedata

import regex

# Everything but letters, digits and pictographs: spaces, punctuation and decomposed accents.
_IGNORED_PATTERN = regex.compile(r"[^\p{L}\p{N}\p{So}]+")
_SEPARATOR_PATTERN = regex.compile(r"[\s,/()\[\]·]+")


def normalize_search_text(text: str) -> str:
    """Drop case, accents, spacing and punctuation. A lone consonant becomes a leading jamo."""
    decomposed_text = unicodedata.normalize("NFKD", unicodedata.normalize("NFKD", text).casefold())
    return unicodedata.normalize("NFC", _IGNORED_PATTERN.sub("", decomposed_text))


def split_tokens(text: str) -> list[str]:
    """Return the normalised words of `text`, sorted, so that their order has no effect."""
    tokens = (normalize_search_text(word) for word in _SEPARATOR_PATTERN.split(text))
    return sorted(token for token in tokens if token)


def is_syllable(character: str) -> bool:
    return "가" <= character <= "힣"


def is_initial(character: str) -> bool:
    return "\u1100" <= character <= "\u1112"


def get_initials(normalized_text: str) -> str:
    """Replace each Hangul syllable with its initial consonant, and keep other characters."""
    return "".join(
        unicodedata.normalize("NFD", character)[0] if is_syllable(character) else character
        for character in normalized_text
    )
