"""Assembly of the FastAPI application."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from sallang.admin.application import mount_admin_view
from sallang.context import AppContext
from sallang.core.body_limit import DEFAULT_MAX_BODY_BYTES, PayloadTooLargeMiddleware
from sallang.core.database import connect_database
from sallang.core.error_handlers import ErrorResponse, register_error_handlers
from sallang.core.settings import Settings
from sallang.routers import ROUTERS
from sallang.scheduler import create_scheduler
from sallang.services import Services


@asynccontextmanager
async def run_scheduler(app: FastAPI) -> AsyncIterator[None]:
    scheduler = create_scheduler(app.state.context)
    scheduler.start()
    yield
    scheduler.shutdown()


def get_health() -> dict[str, str]:
    return {"status": "ok"}


def create_api() -> FastAPI:
    """Create the routes alone, which is enough for the OpenAPI document."""
    app = FastAPI(
        title="Sallang",
        version=version("sallang"),
        lifespan=run_scheduler,
        responses={"4XX": {"model": ErrorResponse}},
        generate_unique_id_function=lambda route: route.name,
        # The documentation page loads its scripts from an outside host.
        docs=None,
    )
    app.add_middleware(GZipMiddleware, minimum_size=4096, compresslevel=1)
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=DEFAULT_MAX_BODY_BYTES)
    app.add_middleware(PayloadTooLargeMiddleware)
    register_error_handlers(app)
    app.add_api_route("/health", get_health, tags=["health"])
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: Settings, services: Services) -> FastAPI:
    app = create_api()
    app.state.context = AppContext(settings, connect_database(settings.database_url), services)
    mount_admin_view(app)
    return app
