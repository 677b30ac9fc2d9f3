"""The route class of the API's routers."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import wraps
from inspect import iscoroutinefunction
from typing import Any

from fastapi.routing import APIRoute
from starlette.concurrency import run_in_threadpool


@dataclass(frozen=True)
class DeferredArgument:
    """A dependency's result that `BlockingRoute` loads just before it calls the endpoint."""

    load_value: Callable[[], Any]


def _call_endpoint(endpoint: Callable[..., Any], arguments: dict[str, Any]) -> Any:
    loaded_arguments = {
        name: argument.load_value() if isinstance(argument, DeferredArgument) else argument
        for name, argument in arguments.items()
    }
    return endpoint(**loaded_arguments)


class BlockingRoute(APIRoute):
    """Runs a synchronous endpoint and its deferred arguments in one worker thread call.

    `APIRoute` makes one call for the endpoint, one for each blocking dependency, and one to
    validate the result in case it loads attributes lazily. Response schemas never do.
    """

    def __init__(self, path: str, endpoint: Callable[..., Any], **options: Any) -> None:
        @wraps(endpoint)
        async def call_in_worker_thread(**arguments: Any) -> Any:
            return await run_in_threadpool(_call_endpoint, endpoint, arguments)

        is_blocking = not iscoroutinefunction(endpoint)
        super().__init__(path, call_in_worker_thread if is_blocking else endpoint, **options)
