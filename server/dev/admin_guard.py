"""Keeps the admin view, whose demo moderator has a public password, to loopback clients."""

from http import HTTPStatus

from fastapi import Request
from starlette.types import ASGIApp, Receive, Scope, Send

from dev.router import is_loopback_client
from sallang.admin.authentication import ADMIN_PATH
from sallang.core.error_handlers import create_error_response


class LoopbackAdminMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_admin_request = scope["type"] == "http" and scope["path"].startswith(ADMIN_PATH)
        if is_admin_request and not is_loopback_client(Request(scope)):
            detail = "The dev server's admin view answers loopback clients only."
            response = create_error_response(HTTPStatus.FORBIDDEN, "loopback_only", detail)
            await response(scope, receive, send)
        else:
            await self.app(scope, receive, send)
