import time
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from sqlalchemy import text

LOCK_WAIT_TIMEOUT_SECONDS = 30
SELECT_IS_BLOCKING = text(
    "SELECT EXISTS (SELECT FROM pg_locks "
    "WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid)))"
)


def get_invalid_fields(response):
    """Return the field names of a 422 response."""
    assert response.status_code == 422, response.text
    return [problem["loc"][-1] for problem in response.json()["detail"]]


def get_error(response):
    """Return the status and the `code` of an error response."""
    return response.status_code, response.json().get("code")


def run_concurrently(functions):
    """Start `functions` at the same instant and return their results. Mark the test `commits`."""
    barrier = Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))


def wait_until_blocking(session):
    """Wait until another transaction waits for a lock that `session` holds."""
    deadline = time.monotonic() + LOCK_WAIT_TIMEOUT_SECONDS
    while not session.scalar(SELECT_IS_BLOCKING):
        assert time.monotonic() < deadline
        time.sleep(0.01)
