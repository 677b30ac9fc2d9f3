"""The client of the Firebase Cloud Messaging HTTP v1 API."""

from collections.abc import Mapping
from datetime import datetime, timedelta
from http import HTTPStatus
from typing import Literal

import httpx
import jwt
from pydantic import BaseModel, ConfigDict, SecretStr

from sallang.core.clock import Clock
from sallang.push.sender import InvalidPushTokenError, PushError, PushToken, RejectedPushError
from sallang.push.token_cache import BearerTokenCache
from sallang.push.transport import GatewayTransport, read_json_object

OAUTH_TOKEN_URL = "https://oauth2.googleapis.com/token"
OAUTH_GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer"
OAUTH_SCOPE = "https://www.googleapis.com/auth/firebase.messaging"
# The least that FCM asks for after QUOTA_EXCEEDED.
DEFAULT_RETRY_DELAY = timedelta(minutes=1)


def get_retry_delay(response: httpx.Response) -> timedelta:
    retry_after = response.headers.get("Retry-After", "")
    requested_delay = timedelta(seconds=int(retry_after) if retry_after.isdecimal() else 0)
    return max(requested_delay, DEFAULT_RETRY_DELAY)


class ServiceAccount(BaseModel):
    """The fields that are used from a Google service account's JSON key."""

    model_config = ConfigDict(hide_input_in_errors=True)

    project_id: str
    client_email: str
    private_key: SecretStr


class FcmClient:
    def __init__(self, account: ServiceAccount, transport: GatewayTransport, clock: Clock) -> None:
        self._account = account
        self._signing_key = jwt.Key.load(account.private_key.get_secret_value(), "RS256")
        self._transport = transport
        self._token_cache = BearerTokenCache(self._fetch_access_token, clock)

    def send(
        self,
        token: PushToken,
        data: Mapping[str, str],
        *,
        priority: Literal["HIGH", "NORMAL"],
        time_to_live: timedelta,
    ) -> None:
        """Send a data message, or raise `PushError`."""
        options = {"priority": priority, "ttl": f"{time_to_live.total_seconds():.0f}s"}
        response = self._transport.post(
            f"https://fcm.googleapis.com/v1/projects/{self._account.project_id}/messages:send",
            headers=self._token_cache.get_authorization_header(),
            json={"message": {"token": token.value, "data": data, "android": options}},
        )
        if response.is_success:
            return
        details = read_json_object(response).get("error", {}).get("details", [])
        error_codes = [detail["errorCode"] for detail in details if "errorCode" in detail]
        message = f"FCM answered {response.status_code} {error_codes}."
        if "UNREGISTERED" in error_codes:
            raise InvalidPushTokenError(message)
        if response.status_code == HTTPStatus.BAD_REQUEST or "SENDER_ID_MISMATCH" in error_codes:
            raise RejectedPushError(message)
        raise PushError(message, min_retry_delay=get_retry_delay(response))

    def _fetch_access_token(self, current_time: datetime) -> str:
        claims = {
            "iss": self._account.client_email,
            "scope": OAUTH_SCOPE,
            "aud": OAUTH_TOKEN_URL,
            "iat": current_time,
            "exp": current_time + timedelta(hours=1),
        }
        assertion = jwt.encode(claims, self._signing_key, "RS256")
        response = self._transport.post(
            OAUTH_TOKEN_URL, data={"grant_type": OAUTH_GRANT_TYPE, "assertion": assertion}
        )
        body = read_json_object(response)
        if "access_token" not in body:
            raise PushError(f"Google OAuth answered {response.status_code} {body.get('error')}.")
        return str(body["access_token"])
