"""Schemathesis generates valid and invalid requests from the OpenAPI file; none gets a 5xx."""

import os

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode

from tests.contract.example_requests import (
    OPENAPI_DOCUMENT,
    OPERATIONS,
    UPLOAD_OPERATION,
    build_request,
    get_sender,
    send_request,
)

SCHEMA = schemathesis.openapi.from_dict(OPENAPI_DOCUMENT)
REQUEST_COUNT = int(os.environ.get("GENERATED_REQUEST_COUNT", 6))


def get_schema_operation(operation):
    method, path = operation.split()
    return SCHEMA[path][method]


def takes_fields(operation):
    definition = get_schema_operation(operation)
    return operation != UPLOAD_OPERATION and (len(definition.query) > 0 or len(definition.body) > 0)


def merge_fields(data, generated_fields, example_fields):
    """Keep the example's ids and some of its other fields, so the request passes the 404."""
    if not isinstance(generated_fields, dict) or not example_fields:
        return generated_fields
    return generated_fields | {
        name: value
        for name, value in example_fields.items()
        if name.endswith(("Id", "Code")) or data.draw(st.booleans(), label=f"keeps {name}")
    }


@pytest.mark.parametrize("mode", GenerationMode)
@pytest.mark.parametrize("operation", list(filter(takes_fields, OPERATIONS)))
@settings(
    max_examples=REQUEST_COUNT,
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)
@given(data=st.data())
def test_generated_request_causes_no_server_error(
    shared_dataset, discard_changes, operation, mode, data
):
    case = data.draw(get_schema_operation(operation).as_strategy(mode))
    request = build_request(shared_dataset, operation)
    request["query"] = merge_fields(data, dict(case.query or {}), request["query"])
    if request["body"] is not None and not isinstance(case.body, bytes):
        request["body"] = merge_fields(data, case.body, request["body"])

    with discard_changes():
        response = send_request(get_sender(shared_dataset, operation), operation, request)

    assert not response.is_server_error
