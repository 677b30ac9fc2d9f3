from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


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
