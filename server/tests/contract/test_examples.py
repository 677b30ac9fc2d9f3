"""The other contract tests rest on the examples, so a new route must add a valid one."""

import pytest
from sqlalchemy import text

from tests.contract.example_requests import OPERATIONS, send_example
from tests.contract.examples import EXAMPLES

COUNT_LOCKS = text("SELECT count(*) FROM pg_locks WHERE pid = pg_backend_pid()")


def test_every_operation_has_an_example():
    assert set(EXAMPLES) == set(OPERATIONS)


@pytest.mark.parametrize("operation", EXAMPLES)
def test_example_succeeds(dataset, operation):
    response = send_example(dataset, operation)

    assert response.is_success, response.text


def test_discarded_requests_leave_no_locks(shared_dataset, discard_changes, connection):
    lock_counts = []
    for _ in range(3):
        with discard_changes():
            send_example(shared_dataset, "POST /posts")
        lock_counts.append(connection.scalar(COUNT_LOCKS))

    assert len(set(lock_counts)) == 1
