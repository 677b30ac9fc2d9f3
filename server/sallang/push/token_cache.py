from collections.abc import Callable
from datetime import datetime, timedelta
from threading import Lock

from sallang.core.clock import Clock

# APNs accepts a token for 60 minutes and refuses renewal within 20. Google's lasts 60.
TOKEN_REUSE_PERIOD = timedelta(minutes=45)


class BearerTokenCache:
    """Shares one gateway authorization token between threads, and renews it before it expires."""

    def __init__(self, issue_token: Callable[[datetime], str], clock: Clock) -> None:
        self._issue_token = issue_token
        self._clock = clock
        self._lock = Lock()
        self._token = ""
        self._issued_at: datetime | None = None

    def get_authorization_header(self) -> dict[str, str]:
        with self._lock:
            current_time = self._clock.get_current_time()
            if self._issued_at is None or current_time - self._issued_at >= TOKEN_REUSE_PERIOD:
                self._token = self._issue_token(current_time)
                self._issued_at = current_time
            return {"authorization": f"Bearer {self._token}"}
