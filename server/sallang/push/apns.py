"""The client of the Apple Push Notification service."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from http import HTTPStatus
from typing import Any, Literal
from urllib.parse import quote

import jwt

from sallang.core.clock import Clock
from sallang.push.sender import (
    InvalidPushTokenError,
    PushEnvironment,
    PushError,
    PushToken,
    RejectedPushError,
)
from sallang.push.token_cache import BearerTokenCache
from sallang.push.transport import GatewayTransport, read_json_object

HOSTS_BY_ENVIRONMENT = {
    PushEnvironment.PRODUCTION: "api.push.apple.com",
    PushEnvironment.SANDBOX: "api.sandbox.push.apple.com",
}
TOPIC_SUFFIXES_BY_PUSH_TYPE = {"liveactivity": ".push-type.liveactivity"}
# Both are from Apple's "Handling notification responses from APNs".
NON_RETRYABLE_REASONS = frozenset({"DeviceTokenNotForTopic", "Forbidden", "PayloadTooLarge"})
SERVER_ERROR_RETRY_DELAY = timedelta(minutes=15)


@dataclass(frozen=True)
class ApnsCredentials:
    private_key: str = field(repr=False)
    key_id: str
    team_id: str
    bundle_id: str


class ApnsClient:
    def __init__(
        self, credentials: ApnsCredentials, transport: GatewayTransport, clock: Clock
    ) -> None:
        self._credentials = credentials
        self._signing_key = jwt.Key.load(credentials.private_key, "ES256")
        self._transport = transport
        self._clock = clock
        self._token_cache = BearerTokenCache(self._sign_provider_token, clock)

    def send(
        self,
        token: PushToken,
        payload: Mapping[str, Any],
        *,
        push_type: Literal["alert", "background", "liveactivity"],
        time_to_live: timedelta,
        collapse_id: str | None = None,
    ) -> None:
        """Send `payload`, or raise `PushError`. Only an alert has the immediate priority."""
        topic_suffix = TOPIC_SUFFIXES_BY_PUSH_TYPE.get(push_type, "")
        expires_at = self._clock.get_current_time() + time_to_live
        headers = {
            **self._token_cache.get_authorization_header(),
            "apns-topic": self._credentials.bundle_id + topic_suffix,
            "apns-push-type": push_type,
            "apns-priority": "10" if push_type == "alert" else "5",
            "apns-expiration": str(int(expires_at.timestamp())),
        }
        if collapse_id is not None:
            headers["apns-collapse-id"] = collapse_id
        host = HOSTS_BY_ENVIRONMENT[token.environment]
        url = f"https://{host}/3/device/{quote(token.value, safe='')}"
        response = self._transport.post(url, headers=headers, json=payload)
        if response.is_success:
            return
        reason = read_json_object(response).get("reason")
        message = f"APNs answered {response.status_code} {reason}."
        if response.status_code == HTTPStatus.GONE or reason == "BadDeviceToken":
            raise InvalidPushTokenError(message)
        if reason in NON_RETRYABLE_REASONS:
            raise RejectedPushError(message)
        if response.is_server_error:
            raise PushError(message, min_retry_delay=SERVER_ERROR_RETRY_DELAY)
        raise PushError(message)

    def _sign_provider_token(self, current_time: datetime) -> str:
        return jwt.encode(
            {"iss": self._credentials.team_id, "iat": current_time},
            self._signing_key,
            algorithm="ES256",
            headers={"kid": self._credentials.key_id},
        )
