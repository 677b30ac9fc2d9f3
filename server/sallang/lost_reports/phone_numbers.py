"""Finds the number to dial in a free-text contact such as "010-1234-5678 (문자 주세요)"."""

import unicodedata

import regex

SEPARATOR = r"[\p{Dash}.() ]{0,3}"
PHONE_NUMBER_PATTERN = regex.compile(
    # The lookbehind and the lookahead reject digits inside a messenger id or an address.
    rf"(?<![0-9A-Za-z_/@])(?:0|\+82{SEPARATOR}(?:0\)?)?)"
    rf"(?P<prefix>2|50[0-9]|[1-7][0-9]){SEPARATOR}(?P<exchange>[0-9]{{3,4}}){SEPARATOR}"
    r"(?P<line>[0-9]{4})(?![0-9@])"
)


def find_phone_number(contact: str) -> str | None:
    """Return the digits of the first Korean phone number in `contact`, in national format."""
    match = PHONE_NUMBER_PATTERN.search(unicodedata.normalize("NFKC", contact))
    return f"0{match['prefix']}{match['exchange']}{match['line']}" if match else None
