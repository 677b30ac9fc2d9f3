"""A read takes the same number of SQL statements, however many rows it returns."""

from typing import NamedTuple

import pytest
from sqlalchemy import event

from tests.contract.example_requests import send_example
from tests.contract.examples import EXAMPLES

READS = [operation for operation in EXAMPLES if operation.startswith("GET ")]
FIXED_LENGTH_LISTS = {"GET /regions", "GET /me/notification-settings"}


class Measurement(NamedTuple):
    statement_count: int
    # None for a response that is not a list.
    row_count: int | None


def measure_read(dataset, connection, operation):
    statements = []

    def record_statement(statement, **_):
        statements.append(statement)

    # The first request fills caches, such as the stored forecast.
    send_example(dataset, operation)
    event.listen(connection, "before_cursor_execute", record_statement, named=True)
    response = send_example(dataset, operation).raise_for_status()
    event.remove(connection, "before_cursor_execute", record_statement)
    body = response.json() if response.headers["content-type"] == "application/json" else {}
    rows = next((body[key] for key in ("items", "places", "leaders") if key in body), None)
    return Measurement(len(statements), None if rows is None else len(rows))


@pytest.fixture(scope="module")
def measurements(shared_dataset, connection):
    """Each operation's measurement before and after rows are added to every list."""
    before = [measure_read(shared_dataset, connection, operation) for operation in READS]
    for _ in range(3):
        shared_dataset.extend_lists()
    after = [measure_read(shared_dataset, connection, operation) for operation in READS]
    return dict(zip(READS, zip(before, after, strict=True), strict=True))


@pytest.mark.parametrize("operation", READS)
def test_statement_count_does_not_grow_with_the_rows(measurements, operation):
    before, after = measurements[operation]

    assert after.statement_count <= before.statement_count


def test_the_added_rows_lengthen_every_list(measurements):
    unchanged_lists = {
        operation
        for operation, (before, after) in measurements.items()
        if before.row_count is not None and after.row_count == before.row_count
    }

    assert unchanged_lists == FIXED_LENGTH_LISTS


def test_the_statements_of_every_list_are_counted(measurements):
    assert all(after.statement_count > 0 for _, after in measurements.values() if after.row_count)
