"""What a signed-in stranger can do with the ids of another user's objects."""

import re

import pytest
from sqlalchemy import text

from sallang.metadata import load_metadata
from tests.contract.example_requests import build_request, send_example, send_request
from tests.contract.examples import EXAMPLES

READS = [operation for operation in EXAMPLES if operation.startswith("GET ")]
OWNER_ONLY = [operation for operation, example in EXAMPLES.items() if example.is_owner_only]
CREATIONS = [operation for operation, example in EXAMPLES.items() if "id" in (example.body or {})]
PRIVATE_VALUE_NAMES = [
    "second_dog_id",
    "invite_id",
    "invite_code",
    "entry_id",
    "private_file_name",
    "medication_id",
    "dose_id",
    "pin_id",
    "sighting_id",
    "claim_id",
    "document_url",
]
SELECT_ALL_ROWS = text(
    " UNION ALL ".join(
        f"SELECT '{table}' || stored_row::text FROM {table} AS stored_row"
        for table in load_metadata().tables
        if table != "rate_limit_counters"
    )
)


def test_every_change_to_an_object_by_id_is_owner_only():
    # A path under /me names the sender's own row.
    changes = {item for item in EXAMPLES if re.match(r"(PUT|PATCH|DELETE) /(?!me/).*\{", item)}

    assert changes <= set(OWNER_ONLY)


@pytest.mark.parametrize("operation", [item for item in OWNER_ONLY if item not in READS])
def test_stranger_changes_no_row(dataset, connection, operation):
    initial_rows = set(connection.scalars(SELECT_ALL_ROWS))

    response = send_example(dataset, operation, dataset.stranger)

    assert set(connection.scalars(SELECT_ALL_ROWS)) == initial_rows
    # An idempotent deletion does not tell a missing object from someone else's.
    assert response.status_code in (204, 403, 404)


@pytest.mark.parametrize("operation", [item for item in OWNER_ONLY if item in READS])
def test_stranger_is_refused_or_reads_an_empty_list(dataset, operation):
    response = send_example(dataset, operation, dataset.stranger)

    assert response.status_code in (403, 404) or response.json()["items"] == []


@pytest.mark.parametrize("operation", READS)
def test_no_response_to_a_stranger_holds_a_private_value(dataset, operation):
    request = build_request(dataset, operation)
    # Without the filter, a list returns everything that the user may read.
    request["query"].pop("dogId", None)

    response = send_request(dataset.stranger, operation, request)

    leaked_names = [name for name in PRIVATE_VALUE_NAMES if dataset.values[name] in response.text]
    assert response.is_client_error or leaked_names == []


@pytest.mark.parametrize("operation", CREATIONS)
def test_repeating_another_users_creation_id_does_not_return_the_object(dataset, operation):
    send_example(dataset, operation).raise_for_status()

    assert send_example(dataset, operation, dataset.stranger).is_client_error
