"""The production application with stand-ins, the /dev routes and CORS for the browser preview."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.admin_guard import LoopbackAdminMiddleware
from dev.router import router
from dev.services import create_dev_services
from dev.settings import DevSettings
from sallang.application import create_app

LOOPBACK_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1)(:\d+)?"


def create_dev_app(settings: DevSettings) -> FastAPI:
    app = create_app(settings, create_dev_services(settings))
    app.include_router(router, include_in_schema=False)
    app.add_middleware(LoopbackAdminMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=LOOPBACK_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    return app
