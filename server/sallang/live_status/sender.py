"""The pushes that update a phone without showing a notification."""

import json
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any, Protocol

from sallang.core.clock import get_start_of_day, to_seoul_date
from sallang.push.gateways import PushGateways
from sallang.push.sender import PushPlatform, PushToken

# The name that the app passes to `createLiveActivity`.
ACTIVITY_NAME = "LiveStatus"
TIME_TO_LIVE = timedelta(hours=1)


class LiveStatusSender(Protocol):
    """Both methods raise `PushError`, and threads call them concurrently."""

    def send_activity_update(
        self, token: PushToken, props: Mapping[str, Any], current_time: datetime
    ) -> None: ...

    def send_refresh_request(self, token: PushToken) -> None:
        """Wake the app, which then fetches its data and redraws."""


@dataclass(frozen=True)
class GatewayLiveStatusSender:
    gateways: PushGateways

    def send_activity_update(
        self, token: PushToken, props: Mapping[str, Any], current_time: datetime
    ) -> None:
        next_midnight = get_start_of_day(to_seoul_date(current_time) + timedelta(days=1))
        update = {
            "event": "update",
            "timestamp": int(current_time.timestamp()),
            # A stale activity draws its counts as zero.
            "stale-date": int(next_midnight.timestamp()),
            "content-state": {"name": ACTIVITY_NAME, "props": json.dumps(props)},
        }
        self.gateways.get_apns_client().send(
            token, {"aps": update}, push_type="liveactivity", time_to_live=TIME_TO_LIVE
        )

    def send_refresh_request(self, token: PushToken) -> None:
        data = {"event": "refresh_widgets"}
        if token.platform is PushPlatform.IOS:
            self.gateways.get_apns_client().send(
                token,
                {"aps": {"content-available": 1}, "body": data},
                push_type="background",
                time_to_live=TIME_TO_LIVE,
            )
        else:
            self.gateways.get_fcm_client().send(
                token, data, priority="NORMAL", time_to_live=TIME_TO_LIVE
            )
