"""Users' text: normalised to NFC, and limited by graphemes, the characters a person sees."""

import unicodedata

import regex
from pydantic import AfterValidator
from pydantic_core import PydanticCustomError

# Bounds the size of text that stacks combining marks. The longest emoji has 10 code points.
MAX_CODE_POINTS_PER_GRAPHEME = 10

GRAPHEME_PATTERN = regex.compile(r"\X")
CONTROL_CHARACTER_PATTERN = regex.compile(r"[^\P{Cc}\s]|\p{Cs}")
# Zero-width spaces, Hangul fillers and bidirectional overrides, which pasted text often carries.
INVISIBLE_CHARACTER_PATTERN = regex.compile(r"[\u200b\u2060\ufeff\u3164\uffa0\p{Bidi_Control}]")
# Normalisation is quadratic in a run of combining marks. Unicode's stream-safe format allows 30.
EXCESSIVE_MARKS_PATTERN = regex.compile(rf"(?:\p{{M}}{INVISIBLE_CHARACTER_PATTERN.pattern}*){{31}}")


def count_graphemes(text: str) -> int:
    return len(GRAPHEME_PATTERN.findall(text))


def shorten_text(text: str, max_length: int) -> str:
    """Return `text` on one line, cut to `max_length` graphemes with an ellipsis."""
    graphemes = GRAPHEME_PATTERN.findall(" ".join(text.split()))
    if len(graphemes) > max_length:
        graphemes[max_length - 1 :] = ["…"]
    return "".join(graphemes)


def normalize_text(text: str, *, is_multiline: bool = False) -> str:
    """Trim `text` and compose it to NFC. Single-line text also has its whitespace collapsed."""
    composed_text = unicodedata.normalize("NFC", INVISIBLE_CHARACTER_PATTERN.sub("", text))
    if is_multiline:
        return "\n".join(composed_text.splitlines()).strip()
    return " ".join(composed_text.split())


def limit_text(min_length: int, max_length: int, *, is_multiline: bool = False) -> AfterValidator:
    """Return the validator of a text field: `Annotated[str, limit_text(2, 12)]`."""

    def validate_text(raw_text: str) -> str:
        if CONTROL_CHARACTER_PATTERN.search(raw_text):
            raise PydanticCustomError("invalid_character", "Text must have no control characters")
        if EXCESSIVE_MARKS_PATTERN.search(raw_text):
            raise PydanticCustomError("invalid_character", "Text must stack at most 30 marks")
        text = normalize_text(raw_text, is_multiline=is_multiline)
        if (
            len(text) > max_length * MAX_CODE_POINTS_PER_GRAPHEME
            or (grapheme_count := count_graphemes(text)) > max_length
        ):
            raise PydanticCustomError(
                "string_too_long",
                "Text must have at most {max_length} characters",
                {"max_length": max_length},
            )
        if grapheme_count < min_length:
            raise PydanticCustomError(
                "string_too_short",
                "Text must have at least {min_length} characters",
                {"min_length": min_length},
            )
        return text

    return AfterValidator(validate_text)
