"""The HTTP/2 client that the APNs and FCM clients share."""

import asyncio
from threading import Thread
from typing import Any

import httpx

from sallang.push.sender import PushError

REQUEST_TIMEOUT_SECONDS = 10


class GatewayTransport:
    """Runs the requests of any number of threads on one event loop.

    httpx's synchronous client does not lock the state of a shared HTTP/2 connection.
    """

    def __init__(self, client: httpx.AsyncClient | None = None) -> None:
        # APNs treats frequent reconnection as an attack, so idle connections stay open.
        self._client = client or httpx.AsyncClient(
            http2=True, timeout=REQUEST_TIMEOUT_SECONDS, limits=httpx.Limits(keepalive_expiry=600)
        )
        self._event_loop = asyncio.new_event_loop()
        Thread(target=self._event_loop.run_forever, name="push-transport", daemon=True).start()

    def post(self, url: str, **request_options: Any) -> httpx.Response:
        request = self._client.post(url, **request_options)
        try:
            return asyncio.run_coroutine_threadsafe(request, self._event_loop).result()
        except httpx.HTTPError as error:
            # The URL is left out, because its path can hold a device token.
            host = httpx.URL(url).host
            raise PushError(f"The request to {host} failed: {type(error).__name__}.") from None


def read_json_object(response: httpx.Response) -> dict[str, Any]:
    """Return the response's JSON object, or an empty one for a proxy's error page."""
    try:
        body = response.json()
    except ValueError:
        return {}
    return body if isinstance(body, dict) else {}
