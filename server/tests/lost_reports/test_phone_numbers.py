import pytest
from hypothesis import given
from hypothesis import strategies as st

from sallang.lost_reports.phone_numbers import find_phone_number


@pytest.mark.parametrize(
    ("contact", "expected_number"),
    [
        ("010-0000-1234 (문자 주세요)", "01000001234"),
        ("보호자01000001234로 연락", "01000001234"),
        ("０１０－００００－１２３４", "01000001234"),
        ("+82 10 0000 1234", "01000001234"),
        ("+82 (0)10-0000-1234", "01000001234"),
        ("(02) 000-1234", "020001234"),
        ("0507-0000-1234", "050700001234"),
        ("010-0000-1234, 010-0000-5678", "01000001234"),
        ("카카오톡 coco01000001234", None),
        ("01000001234@example.com", None),
        ("010-0000-12345", None),
        ("인스타그램 @coco", None),
    ],
)
def test_phone_number_is_found_as_people_type_it(contact, expected_number):
    assert find_phone_number(contact) == expected_number


@given(st.from_regex(r"[0-9]{8}", fullmatch=True), st.sampled_from(["", "-", " ", ".", " - ", "–"]))
def test_separator_does_not_change_a_mobile_number(digits, separator):
    assert find_phone_number(separator.join(["010", digits[:4], digits[4:]])) == f"010{digits}"
