"""Walks the OpenAPI file, so that a new route cannot be left unguarded."""

import re
import uuid

import pytest

from sallang.routers import ROUTERS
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
PUBLIC_PAGE_PATHS = {
    "/account-deletion",
    "/fonts/{weight}",
    "/lost/{public_token}",
    "/lost/{public_token}/flyer.jpg",
    "/privacy",
    "/terms",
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


def test_only_the_public_pages_are_outside_the_openapi_file():
    routes = [route for router in ROUTERS for route in router.routes]

    assert {route.path for route in routes if not route.include_in_schema} == PUBLIC_PAGE_PATHS
