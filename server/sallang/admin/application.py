"""The admin view: an application of its own, with HTML errors and no OpenAPI document."""

import re
from http import HTTPStatus

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import RedirectResponse
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from sallang.admin.authentication import ADMIN_PATH, SignInRequiredError
from sallang.admin.rendering import MAX_REASON_LENGTH, render_admin_page
from sallang.admin.routes import actions, pages, sign_in
from sallang.core.errors import ApiError

ADMIN_URL_PATTERN = re.compile(rf"https?://[^/]+(?P<path>{ADMIN_PATH}/[^?#]*)")


def render_error(request: Request, status_code: int, code: str) -> Response:
    """The page leads back to the referring admin page, or else to the overview."""
    referrer_match = ADMIN_URL_PATTERN.match(request.headers.get("referer", ""))
    back_path = referrer_match["path"] if referrer_match else f"{ADMIN_PATH}/"
    return render_admin_page(
        request,
        "error",
        status_code,
        code=code,
        back_path=back_path,
        max_reason_length=MAX_REASON_LENGTH,
    )


def mount_admin_view(api: FastAPI) -> None:
    app = FastAPI(openapi_url=None)
    # Dependencies read the context from the state of the application that serves the request.
    app.state = api.state
    for module in (sign_in, pages, actions):
        app.include_router(module.router)

    @app.exception_handler(SignInRequiredError)
    async def redirect_to_sign_in(request: Request, error: SignInRequiredError) -> Response:
        return RedirectResponse(f"{ADMIN_PATH}/sign-in", HTTPStatus.SEE_OTHER)

    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> Response:
        response = render_error(request, error.status_code, error.code)
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> Response:
        is_missing = error.status_code == HTTPStatus.NOT_FOUND
        return render_error(request, error.status_code, "not_found" if is_missing else "invalid")

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, error: RequestValidationError) -> Response:
        is_reason_invalid = any(problem["loc"][-1] == "reason" for problem in error.errors())
        code = "invalid_reason" if is_reason_invalid else "invalid"
        return render_error(request, HTTPStatus.UNPROCESSABLE_ENTITY, code)

    @app.exception_handler(exc.OperationalError)
    @app.exception_handler(exc.TimeoutError)
    async def handle_database_outage(request: Request, error: Exception) -> Response:
        return render_error(request, HTTPStatus.SERVICE_UNAVAILABLE, "service_unavailable")

    api.mount(ADMIN_PATH, app)
