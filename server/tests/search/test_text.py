import unicodedata

import pytest
from hypothesis import given
from hypothesis import strategies as st

from sallang.search.category_words import split_words
from sallang.search.text import get_initials, normalize_search_text, split_tokens

TEXTS = st.text(st.characters(exclude_categories=["C"]) | st.sampled_from("마루 카페É"))


@given(text=TEXTS, form=st.sampled_from(["NFC", "NFD", "NFKC", "NFKD"]))
def test_unicode_form_has_no_effect(text, form):
    assert normalize_search_text(unicodedata.normalize(form, text)) == normalize_search_text(text)


@given(words=st.lists(TEXTS, max_size=4))
def test_word_order_has_no_effect(words):
    assert split_tokens(" ".join(words)) == split_tokens(" ".join(reversed(words)))


@given(text=st.text())
def test_normalized_text_has_no_query_syntax(text):
    assert not set(normalize_search_text(text)) & set("'\\?:&|!() ")


def test_typed_consonants_equal_the_initials_of_a_name():
    assert normalize_search_text("24ㅁㄹㅋㅍ") == get_initials("24마루카페")


@pytest.mark.parametrize(
    ("token", "expected_words"),
    [
        ("성수카페", ["성수", "카페"]),
        ("카페마루", ["카페", "마루"]),
        ("행복동물병원", ["행복", "동물병원"]),
        ("동물병원", ["동물병원"]),
        ("카페인", ["카페인"]),
    ],
)
def test_category_word_is_split_off(token, expected_words):
    assert split_words(token) == expected_words
