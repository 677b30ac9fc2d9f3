"""Errors that services raise. The app translates `code`; `detail` is for developers."""

from collections.abc import Mapping
from http import HTTPStatus

from fastapi.exceptions import RequestValidationError


class ApiError(Exception):
    status_code: HTTPStatus

    def __init__(self, code: str, detail: str, headers: Mapping[str, str] | None = None) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail
        self.headers = headers


class UnauthorizedError(ApiError):
    status_code = HTTPStatus.UNAUTHORIZED

    def __init__(self, detail: str) -> None:
        super().__init__("unauthorized", detail, {"WWW-Authenticate": "Bearer"})


class ForbiddenError(ApiError):
    status_code = HTTPStatus.FORBIDDEN


class NotFoundError(ApiError):
    status_code = HTTPStatus.NOT_FOUND


class ConflictError(ApiError):
    status_code = HTTPStatus.CONFLICT


class PayloadTooLargeError(ApiError):
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE

    def __init__(self, detail: str) -> None:
        super().__init__("payload_too_large", detail)


class RateLimitError(ApiError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS

    def __init__(self, detail: str, retry_after_seconds: int, code: str = "rate_limited") -> None:
        super().__init__(code, detail, {"Retry-After": str(retry_after_seconds)})


class ServiceUnavailableError(ApiError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE


class FieldError(RequestValidationError):
    """A 422 for a rule that needs the database or the clock. `field` is the camelCase name."""

    def __init__(self, field: str, code: str, message: str, location: str = "body") -> None:
        super().__init__([{"type": code, "loc": (location, field), "msg": message}])
