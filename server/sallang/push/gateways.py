"""The production `PushSender`, and the gateway clients that the settings configure."""

import json
import logging
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import timedelta

from sallang.core.clock import Clock
from sallang.core.settings import Settings
from sallang.push.apns import ApnsClient, ApnsCredentials
from sallang.push.fcm import FcmClient, ServiceAccount
from sallang.push.sender import PushError, PushPlatform, PushToken
from sallang.push.transport import GatewayTransport

logger = logging.getLogger(__name__)

ALERT_TIME_TO_LIVE = timedelta(days=1)
APNS_NOT_CONFIGURED = "iOS push needs APNS_KEY_FILE, APNS_KEY_ID and APNS_TEAM_ID."
FCM_NOT_CONFIGURED = "Android push needs FCM_SERVICE_ACCOUNT_FILE."


@dataclass(frozen=True)
class PushGateways:
    apns_client: ApnsClient | None
    fcm_client: FcmClient | None

    def get_apns_client(self) -> ApnsClient:
        if self.apns_client is None:
            raise PushError(APNS_NOT_CONFIGURED)
        return self.apns_client

    def get_fcm_client(self) -> FcmClient:
        if self.fcm_client is None:
            raise PushError(FCM_NOT_CONFIGURED)
        return self.fcm_client


def create_push_gateways(settings: Settings, clock: Clock) -> PushGateways:
    transport = GatewayTransport()
    apns_client = fcm_client = None
    if settings.apns_key_file and settings.apns_key_id and settings.apns_team_id:
        credentials = ApnsCredentials(
            private_key=settings.apns_key_file.read_text(),
            key_id=settings.apns_key_id,
            team_id=settings.apns_team_id,
            bundle_id=settings.apns_bundle_id,
        )
        apns_client = ApnsClient(credentials, transport, clock)
    else:
        logger.warning(APNS_NOT_CONFIGURED)
    if settings.fcm_service_account_file:
        account = ServiceAccount.model_validate_json(settings.fcm_service_account_file.read_bytes())
        fcm_client = FcmClient(account, transport, clock)
    else:
        logger.warning(FCM_NOT_CONFIGURED)
    return PushGateways(apns_client, fcm_client)


class GatewayPushSender:
    """Sends the payloads that expo-notifications reads on each platform."""

    def __init__(self, gateways: PushGateways) -> None:
        self._gateways = gateways

    def send(self, token: PushToken, title: str, body: str, data: Mapping[str, str]) -> None:
        if token.platform is PushPlatform.IOS:
            self._gateways.get_apns_client().send(
                token,
                {
                    "aps": {"alert": {"title": title, "body": body}, "sound": "default"},
                    "body": data,
                },
                push_type="alert",
                time_to_live=ALERT_TIME_TO_LIVE,
                collapse_id=data["notificationId"],
            )
        else:
            message = {
                "title": title,
                "message": body,
                "body": json.dumps(data),
                "channelId": data["group"],
                "tag": data["notificationId"],
            }
            self._gateways.get_fcm_client().send(
                token, message, priority="HIGH", time_to_live=ALERT_TIME_TO_LIVE
            )
