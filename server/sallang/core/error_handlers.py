"""The two error shapes of the API: FastAPI's for 422, and `{code, detail}` for the rest."""

import logging
from collections.abc import Mapping
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from sallang.core.errors import ApiError
from sallang.core.schemas import ApiModel

logger = logging.getLogger(__name__)

# For the errors that FastAPI raises itself.
ERROR_CODES_BY_STATUS: dict[int, str] = {
    HTTPStatus.UNAUTHORIZED: "unauthorized",
    HTTPStatus.NOT_FOUND: "not_found",
    HTTPStatus.METHOD_NOT_ALLOWED: "method_not_allowed",
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: "payload_too_large",
}


class ErrorResponse(ApiModel):
    code: str
    detail: str


def create_error_response(
    status_code: int, code: str, detail: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(ErrorResponse(code=code, detail=detail).model_dump(), status_code, headers)


def describe_problem(problem: Mapping[str, Any]) -> dict[str, Any]:
    """Keep the limits in `ctx`, and drop the input, which can be a secret or unencodable."""
    context = problem.get("ctx", {})
    return {
        "type": problem["type"],
        "loc": problem["loc"],
        "msg": problem["msg"],
        "ctx": {name: value for name, value in context.items() if isinstance(value, int | float)},
    }


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        return create_error_response(error.status_code, error.code, error.detail, error.headers)

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        code = ERROR_CODES_BY_STATUS.get(error.status_code, "bad_request")
        return create_error_response(error.status_code, code, error.detail, error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        problems = [describe_problem(problem) for problem in error.errors()]
        return JSONResponse({"detail": problems}, HTTPStatus.UNPROCESSABLE_ENTITY)

    @app.exception_handler(exc.OperationalError)
    @app.exception_handler(exc.TimeoutError)
    async def handle_database_outage(request: Request, error: Exception) -> JSONResponse:
        logger.error("The database is unavailable: %s", error)
        return create_error_response(
            HTTPStatus.SERVICE_UNAVAILABLE,
            "service_unavailable",
            "The database is unavailable.",
            {"Retry-After": "1"},
        )
