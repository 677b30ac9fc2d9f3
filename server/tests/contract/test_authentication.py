"""Walks the OpenAPI file, so that a new route cannot be left unguarded."""

import re
import uuid

import pytest

from tests.contract.example_requests import OPERATIONS

PUBLIC_OPERATIONS = {
    "GET /health",
    "POST /auth/session",
    "POST /auth/recovery",
    "GET /operator",
    "GET /tiles",
    "GET /tiles/{z}/{x}/{y}",
    "GET /media/{file_name}",
}


@pytest.mark.parametrize(
    "operation", [item for item in OPERATIONS if item not in PUBLIC_OPERATIONS]
)
def test_route_needs_a_token(anonymous_client, operation):
    method, path = operation.split()
    url = re.sub(r"\{\w+\}", str(uuid.uuid4()), path)

    assert anonymous_client.request(method, url).status_code == 401


def test_public_list_names_only_existing_routes():
    assert set(OPERATIONS) >= PUBLIC_OPERATIONS
