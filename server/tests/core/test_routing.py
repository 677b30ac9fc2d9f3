import threading
from typing import Annotated

from fastapi import APIRouter, Depends, FastAPI
from fastapi.testclient import TestClient

from sallang.core.routing import BlockingRoute, DeferredArgument


async def defer_thread_name():
    return DeferredArgument(lambda: threading.current_thread().name)


async def get_event_loop_thread_name():
    return threading.current_thread().name


def get_thread_names(
    loader: Annotated[str, Depends(defer_thread_name)],
    event_loop: Annotated[str, Depends(get_event_loop_thread_name)],
):
    return {"loader": loader, "endpoint": threading.current_thread().name, "loop": event_loop}


def request_thread_names():
    router = APIRouter(route_class=BlockingRoute)
    router.add_api_route("/", get_thread_names)
    app = FastAPI()
    app.include_router(router)
    return TestClient(app).get("/").json()


def test_synchronous_endpoint_does_not_run_on_the_event_loop():
    thread_names = request_thread_names()

    assert thread_names["endpoint"] != thread_names["loop"]


def test_deferred_argument_is_loaded_in_the_thread_of_the_endpoint():
    thread_names = request_thread_names()

    assert thread_names["loader"] == thread_names["endpoint"]
