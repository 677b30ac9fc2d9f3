import unicodedata
from typing import Annotated

import pytest
from hypothesis import given
from hypothesis import strategies as st
from pydantic import TypeAdapter, ValidationError

from sallang.core.text import limit_text, normalize_text, shorten_text

SINGLE_LINE = TypeAdapter(Annotated[str, limit_text(1, 5)])


def test_text_is_composed_to_nfc():
    assert SINGLE_LINE.validate_python(unicodedata.normalize("NFD", "마루")) == "마루"


def test_single_line_text_has_its_whitespace_collapsed():
    assert SINGLE_LINE.validate_python(" 마루\u00a0\r\n카페\u200b ") == "마루 카페"


def test_multiline_text_keeps_its_line_breaks():
    assert normalize_text("첫 줄\r\n\r\n둘째 줄\n", is_multiline=True) == "첫 줄\n\n둘째 줄"


def test_emoji_sequence_counts_as_one_character():
    assert SINGLE_LINE.validate_python("🐕‍🦺" * 5) == "🐕‍🦺" * 5


@pytest.mark.parametrize("text", ["a\x00", "a\x1b", "a\ud800", "a" + "\u0301" * 100])
def test_unstorable_or_stacked_characters_are_rejected(text):
    with pytest.raises(ValidationError):
        SINGLE_LINE.validate_python(text)


@pytest.mark.parametrize("mark", ["\u0301", "\u0301\u200b"])
def test_run_of_marks_is_rejected_however_long_the_field(mark):
    with pytest.raises(ValidationError, match="at most 30 marks"):
        TypeAdapter(Annotated[str, limit_text(1, 2000)]).validate_python("a" + mark * 31)


@given(st.text(), st.booleans())
def test_normalization_is_idempotent(text, is_multiline):
    normalized_text = normalize_text(text, is_multiline=is_multiline)

    assert normalize_text(normalized_text, is_multiline=is_multiline) == normalized_text


@pytest.mark.parametrize(("text", "expected"), [("가\n나", "가 나"), ("가🐕‍🦺다라", "가🐕‍🦺…")])
def test_shortened_text_is_one_line_of_whole_characters(text, expected):
    assert shorten_text(text, 3) == expected
