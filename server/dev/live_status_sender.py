"""The stand-in for Live Activity updates and silent pushes."""

from collections.abc import Mapping
from datetime import datetime
from typing import Any

from sallang.push.sender import PushError, PushToken


class FakeLiveStatusSender:
    def __init__(self) -> None:
        self.activity_updates: list[tuple[str, Mapping[str, Any]]] = []
        self.refreshed_tokens: list[str] = []
        self.error: PushError | None = None

    def send_activity_update(
        self, token: PushToken, props: Mapping[str, Any], current_time: datetime
    ) -> None:
        if self.error:
            raise self.error
        self.activity_updates.append((token.value, props))

    def send_refresh_request(self, token: PushToken) -> None:
        if self.error:
            raise self.error
        self.refreshed_tokens.append(token.value)
