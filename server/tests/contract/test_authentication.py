"""Walks the OpenAPI file, so that a new route cannot be left unguarded."""

import re
import uuid

import pytest

from tests.contract.example_requests import OPERATIONS, get_sender, send_example

PUBLIC_OPERATIONS = {
    "GET /health",
    "POST /auth/session",
    "POST /auth/recovery",
    "GET /operator",
    "GET /tiles",
    "GET /tiles/{z}/{x}/{y}",
    "GET /media/{file_name}",
}
PRIVATE_OPERATIONS = [item for item in OPERATIONS if item not in PUBLIC_OPERATIONS]


@pytest.mark.parametrize("operation", PRIVATE_OPERATIONS)
def test_route_needs_a_token(anonymous_client, operation):
    method, path = operation.split()
    url = re.sub(r"\{\w+\}", str(uuid.uuid4()), path)

    assert anonymous_client.request(method, url).status_code == 401


@pytest.mark.parametrize("operation", PRIVATE_OPERATIONS)
def test_route_refuses_a_revoked_token(dataset, operation):
    get_sender(dataset, operation).delete("/auth/session").raise_for_status()

    assert send_example(dataset, operation).status_code == 401


def test_public_list_names_only_existing_routes():
    assert set(OPERATIONS) >= PUBLIC_OPERATIONS
