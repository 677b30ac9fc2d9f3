from unittest.mock import create_autospec

import pytest

from sallang.live_status.sender import GatewayLiveStatusSender
from sallang.push.apns import ApnsClient
from sallang.push.fcm import FcmClient
from sallang.push.gateways import PushGateways
from sallang.push.sender import PushPlatform, PushToken
from tests.factories.weather import create_hour

IOS_TOKEN = PushToken("ios-token", PushPlatform.IOS)


@pytest.fixture
def gateways():
    return PushGateways(
        create_autospec(ApnsClient, instance=True), create_autospec(FcmClient, instance=True)
    )


def test_activity_update_has_string_props_and_is_stale_at_midnight(gateways):
    GatewayLiveStatusSender(gateways).send_activity_update(IOS_TOKEN, {"a": 1}, create_hour(12))

    call = gateways.apns_client.send.call_args
    assert call.kwargs["push_type"] == "liveactivity"
    assert call.args[1]["aps"] == {
        "event": "update",
        "timestamp": create_hour(12).timestamp(),
        "stale-date": create_hour(24).timestamp(),
        "content-state": {"name": "LiveStatus", "props": '{"a": 1}'},
    }


def test_ios_refresh_is_a_background_push(gateways):
    GatewayLiveStatusSender(gateways).send_refresh_request(IOS_TOKEN)

    call = gateways.apns_client.send.call_args
    assert (call.kwargs["push_type"], call.args[1]["aps"]) == (
        "background",
        {"content-available": 1},
    )


def test_android_refresh_has_no_text_to_show(gateways):
    GatewayLiveStatusSender(gateways).send_refresh_request(PushToken("a", PushPlatform.ANDROID))

    assert gateways.fcm_client.send.call_args.args[1] == {"event": "refresh_widgets"}
