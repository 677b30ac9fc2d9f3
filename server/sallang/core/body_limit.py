"""The default limit on a request body, and the shape of its refusal."""

from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from sallang.core.error_handlers import create_error_response

# A route that takes more passes its own `max_body_size`.
DEFAULT_MAX_BODY_BYTES = 64 * 1024


def is_plain_text_refusal(message: Message) -> bool:
    return (
        message.get("status") == HTTPStatus.REQUEST_ENTITY_TOO_LARGE
        and Headers(raw=message["headers"]).get("content-type") != "application/json"
    )


class PayloadTooLargeMiddleware:
    """Replaces the plain-text 413 of FastAPI's `max_body_size` with `{code, detail}`."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_message(message: Message) -> None:
            nonlocal is_replaced
            if is_plain_text_refusal(message):
                is_replaced = True
                detail = "The request body exceeds the size limit of this route."
                response = create_error_response(message["status"], "payload_too_large", detail)
                await response(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_message)
