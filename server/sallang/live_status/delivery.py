"""Concurrent sending, with no transaction open."""

import logging
from collections.abc import Callable, Sequence
from concurrent.futures import ThreadPoolExecutor

from sallang.push.sender import InvalidPushTokenError, PushError

logger = logging.getLogger(__name__)

MAX_CONCURRENT_SENDS = 8


def _attempt_send(send: Callable[[], None]) -> PushError | None:
    try:
        send()
    except PushError as error:
        if not isinstance(error, InvalidPushTokenError):
            logger.warning("A live status or widget push failed: %s", error)
        return error
    return None


def send_concurrently(sends: Sequence[Callable[[], None]]) -> list[PushError | None]:
    """Return the error of each send, or None for a success."""
    with ThreadPoolExecutor(MAX_CONCURRENT_SENDS) as executor:
        return list(executor.map(_attempt_send, sends))
