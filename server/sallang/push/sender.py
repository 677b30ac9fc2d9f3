"""The interface through which notifications reach a phone."""

import enum
from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import timedelta
from typing import Protocol


class PushPlatform(enum.StrEnum):
    IOS = "ios"
    ANDROID = "android"


class PushEnvironment(enum.StrEnum):
    """The APNs gateway that issued a token. FCM has only one."""

    PRODUCTION = "production"
    SANDBOX = "sandbox"


@dataclass(frozen=True)
class PushToken:
    value: str = field(repr=False)
    platform: PushPlatform
    environment: PushEnvironment = PushEnvironment.PRODUCTION


class PushError(Exception):
    """The message was not accepted, and a later attempt may succeed."""

    def __init__(self, message: str, *, min_retry_delay: timedelta = timedelta()) -> None:
        super().__init__(message)
        self.min_retry_delay = min_retry_delay


class RejectedPushError(PushError):
    """The gateway forbids a retry of this message. The token may still be valid."""


class InvalidPushTokenError(PushError):
    """The token will never be valid again, and must be deleted."""


class PushSender(Protocol):
    def send(self, token: PushToken, title: str, body: str, data: Mapping[str, str]) -> None:
        """Send one visible notification, or raise `PushError`. Threads call this concurrently.

        `data` reaches the app. Its `group` is the Android channel, and a repeated
        `notificationId` replaces the earlier message on the phone.
        """
