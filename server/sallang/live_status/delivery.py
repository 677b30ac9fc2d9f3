"""Concurrent sending, with no transaction open."""

import enum
import logging
from collections.abc import Callable, Sequence
from concurrent.futures import ThreadPoolExecutor

from sallang.push.sender import InvalidPushTokenError, PushError, RejectedPushError

logger = logging.getLogger(__name__)

MAX_CONCURRENT_SENDS = 8


class Outcome(enum.Enum):
    SENT = enum.auto()
    FAILED = enum.auto()
    # The same message must not be sent again.
    REJECTED = enum.auto()
    INVALID_TOKEN = enum.auto()


def _attempt_send(send: Callable[[], None]) -> Outcome:
    try:
        send()
    except InvalidPushTokenError:
        return Outcome.INVALID_TOKEN
    except PushError as error:
        logger.warning("A live status or widget push failed: %s", error)
        return Outcome.REJECTED if isinstance(error, RejectedPushError) else Outcome.FAILED
    return Outcome.SENT


def send_concurrently(sends: Sequence[Callable[[], None]]) -> list[Outcome]:
    with ThreadPoolExecutor(MAX_CONCURRENT_SENDS) as executor:
        return list(executor.map(_attempt_send, sends))
