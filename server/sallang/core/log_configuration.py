"""Logging that carries no token, service key or coordinate."""

import logging
import traceback
from typing import Any

import psycopg
from fastapi.exceptions import ResponseValidationError
from pydantic import ValidationError
from sqlalchemy.exc import StatementError


def describe_exception(error: BaseException) -> str:
    """Return the message without the stored row or the input that these errors quote."""
    match error:
        case psycopg.Error() if error.diag.message_primary:
            return error.diag.message_primary
        case StatementError():
            return error.statement or ""
        case ValidationError() | ResponseValidationError():
            return str([(problem["loc"], problem["type"]) for problem in error.errors()])
    return str(error)


def format_traceback(error: BaseException) -> str:
    cause = error.__cause__ if error.__suppress_context__ else error.__context__
    inner_errors = error.exceptions if isinstance(error, BaseExceptionGroup) else [cause]
    inner_text = "".join(f"{format_traceback(inner)}\n\n" for inner in inner_errors if inner)
    frames = "".join(traceback.format_tb(error.__traceback__))
    return f"{inner_text}Traceback:\n{frames}{type(error).__name__}: {describe_exception(error)}"


class RedactingFormatter(logging.Formatter):
    def formatException(self, exception_info: Any) -> str:  # noqa: N802
        return format_traceback(exception_info[1])


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(RedactingFormatter("%(asctime)s %(levelname)s %(name)s %(message)s"))
    logging.basicConfig(level=logging.INFO, handlers=[handler])
    # uvicorn logs the unhandled errors of requests through a handler of its own.
    logging.getLogger("uvicorn").handlers = [handler]
    logging.getLogger("uvicorn").propagate = False
    # Both log whole URLs, which hold the map's coordinates and the providers' keys.
    logging.getLogger("uvicorn.access").disabled = True
    logging.getLogger("httpx").setLevel(logging.WARNING)
    logging.getLogger("apscheduler").setLevel(logging.ERROR)
