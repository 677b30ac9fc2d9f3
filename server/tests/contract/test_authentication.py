"""Walks the OpenAPI file, so that a new route cannot be left unguarded."""

import json
import re
import uuid
from pathlib import Path

import pytest

OPENAPI_DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_text("utf-8"))
OPERATIONS = [
    (method.upper(), path) for path, item in OPENAPI_DOCUMENT["paths"].items() for method in item
]
PUBLIC_OPERATIONS = {
    ("GET", "/health"),
    ("POST", "/auth/session"),
    ("POST", "/auth/recovery"),
    ("GET", "/operator"),
    ("GET", "/tiles"),
    ("GET", "/tiles/{z}/{x}/{y}"),
    ("GET", "/media/{file_name}"),
}


@pytest.mark.parametrize(
    ("method", "path"), [item for item in OPERATIONS if item not in PUBLIC_OPERATIONS]
)
def test_route_needs_a_token(anonymous_client, method, path):
    url = re.sub(r"\{\w+\}", str(uuid.uuid4()), path)

    assert anonymous_client.request(method, url).status_code == 401


def test_public_list_names_only_existing_routes():
    assert set(OPERATIONS) >= PUBLIC_OPERATIONS
