"""Each field of each example in turn takes extreme values, and no answer is a 5xx."""

import re

import pytest

from tests.contract.example_requests import build_request, get_sender, send_request
from tests.contract.examples import EXAMPLES

UNKNOWN_ID = "ffffffff-ffff-4fff-bfff-ffffffffffff"
NUMBERS = [float("nan"), float("inf"), 1e308, 5e-324, 2**63, 10**400, -1, 0, -90, 90]
TEXTS = ["", " ", "a\0b", "\u200b", "%_\\'\":*&|!(<", "ß" * 12, "ﷺ" * 12, "🐕‍🦺" * 12, "가" * 2001]
# Only for a body, since a URL cannot encode it.
LONE_SURROGATE = "a\ud800"
DATES = ["2027-02-30", "0001-01-01", "9999-12-31", "1990-01-01", "2099-12-31", "2028-02-29"]
TIMES = [
    "2027-02-30T08:00:00Z",
    "2027-01-13T08:00:00",
    "0001-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59-23:59",
    "1990-01-01T00:00:00Z",
    "2027-01-13T08:00:00+23:59",
]
BOXES = [
    "127.1,37.6,127.0,37.5",
    "127,37,127,37",
    "-180,-90,180,90",
    "0,0,5e-324,5e-324",
    "nan,nan,nan,nan",
    "-1e308,-inf,1e308,inf",
    "127,37,128",
    "127,37,128,\0",
]
CURSORS = [f"{'9' * 16}_{'f' * 32}", f"0_{'0' * 32}\n", "\0"]
VALUES_BY_TEXT_PATTERN = {
    r"[0-9a-f-]{36}": [UNKNOWN_ID, "\0"],
    r"\d{4}-\d\d-\d\d": DATES,
    r"\d{4}-\d\d-\d\dT.*": TIMES,
    r"([\d.]+,){3}[\d.]+": BOXES,
    r"\d+_0{32}": CURSORS,
    r"\d\d:\d\d": ["00:00", "24:00", "25:61", "０８:００"],
    r"\d{10}": ["9" * 10, "\0"],
    r".*": TEXTS,
}


def list_boundary_values(valid_value):
    match valid_value:
        case bool() | None:
            return [None]
        case int() | float():
            return [None, *NUMBERS]
        case str():
            pattern = next(key for key in VALUES_BY_TEXT_PATTERN if re.fullmatch(key, valid_value))
            return [None, *VALUES_BY_TEXT_PATTERN[pattern]]
        case []:
            return [None]
        case [first_item, *_]:
            variants = [[item] for item in list_boundary_values(first_item)]
            return [None, [], valid_value * 2, valid_value * 500, *variants]
    return [None, {}, {"\0": 1}, *list_variants(valid_value, extra_values=[LONE_SURROGATE])]


def list_variants(fields, extra_values=()):
    """Return copies of `fields` in which one value, at any depth, is replaced."""
    return [
        fields | {name: boundary_value}
        for name, valid_value in fields.items()
        for boundary_value in [*list_boundary_values(valid_value), *extra_values]
    ]


def list_requests(request):
    variants = {
        "path": list_variants(request["path"]),
        "query": list_variants(request["query"]),
        "body": list_boundary_values(request["body"]),
    }
    return [request | {part: variant} for part in variants for variant in variants[part]]


@pytest.mark.parametrize("operation", EXAMPLES)
def test_boundary_value_causes_no_server_error(dataset, discard_changes, operation):
    for request in list_requests(build_request(dataset, operation)):
        with discard_changes():
            response = send_request(get_sender(dataset, operation), operation, request)

        assert not response.is_server_error, request
