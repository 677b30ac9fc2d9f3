"""The gateway clients, against the documented responses on a mock transport."""

import json
from datetime import timedelta
from urllib.parse import parse_qs

import httpx
import jwt
import pytest
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec, rsa

from sallang.push import gateways
from sallang.push.gateways import GatewayPushSender, create_push_gateways
from sallang.push.sender import (
    InvalidPushTokenError,
    PushEnvironment,
    PushError,
    PushPlatform,
    PushToken,
    RejectedPushError,
)
from sallang.push.transport import GatewayTransport

APNS_KEY = ec.generate_private_key(ec.SECP256R1())
FCM_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
APNS_PUBLIC_KEY = jwt.Key.load(APNS_KEY.public_key(), "ES256")
FCM_PUBLIC_KEY = jwt.Key.load(FCM_KEY.public_key(), "RS256")
IOS_TOKEN = PushToken("ab12", PushPlatform.IOS)
ANDROID_TOKEN = PushToken("cd:34", PushPlatform.ANDROID)
DATA = {"notificationId": "n1", "group": "comments", "path": "posts/1"}
IGNORE_TIMES = {"verify_iat": False, "verify_exp": False}


def encode_pem(private_key):
    return private_key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    ).decode()


class MockGateway:
    def __init__(self):
        self.requests, self.oauth_requests = [], []
        self.result = httpx.Response(200)
        self.oauth_response = httpx.Response(200, json={"access_token": "a1", "expires_in": 3599})

    def handle_request(self, request):
        if request.url.host == "oauth2.googleapis.com":
            self.oauth_requests.append(request)
            return self.oauth_response
        self.requests.append(request)
        if isinstance(self.result, Exception):
            raise self.result
        return self.result


@pytest.fixture
def gateway(monkeypatch):
    gateway = MockGateway()
    client = httpx.AsyncClient(transport=httpx.MockTransport(gateway.handle_request))
    monkeypatch.setattr(gateways, "GatewayTransport", lambda: GatewayTransport(client))
    return gateway


@pytest.fixture
def push_gateways(gateway, settings, clock, tmp_path):
    settings.apns_key_file = tmp_path / "key.p8"
    settings.apns_key_file.write_text(encode_pem(APNS_KEY))
    settings.apns_key_id, settings.apns_team_id = "KEY", "TEAM"
    settings.apns_bundle_id = "com.example.app"
    account = {"project_id": "p1", "client_email": "e@p1", "private_key": encode_pem(FCM_KEY)}
    settings.fcm_service_account_file = tmp_path / "account.json"
    settings.fcm_service_account_file.write_text(json.dumps(account))
    return create_push_gateways(settings, clock)


@pytest.fixture
def send(push_gateways):
    return lambda token: GatewayPushSender(push_gateways).send(token, "제목", "내용", DATA)


def create_fcm_error(status_code, error_code):
    details = [
        {"@type": "type.googleapis.com/google.firebase.fcm.v1.FcmError", "errorCode": error_code}
    ]
    return httpx.Response(status_code, json={"error": {"code": status_code, "details": details}})


def test_apns_request_is_an_alert_with_the_data_in_body(gateway, send):
    send(IOS_TOKEN)

    (request,) = gateway.requests
    assert request.url == "https://api.push.apple.com/3/device/ab12"
    assert dict(request.headers).items() >= {
        ("apns-topic", "com.example.app"),
        ("apns-push-type", "alert"),
        ("apns-priority", "10"),
        ("apns-collapse-id", "n1"),
    }
    assert json.loads(request.content) == {
        "aps": {"alert": {"title": "제목", "body": "내용"}, "sound": "default"},
        "body": DATA,
    }


def test_sandbox_token_goes_to_the_sandbox_gateway(gateway, send):
    send(PushToken("ab12", PushPlatform.IOS, PushEnvironment.SANDBOX))

    assert gateway.requests[0].url.host == "api.sandbox.push.apple.com"


def test_token_cannot_change_the_apns_path(gateway, send):
    send(PushToken("../a?b", PushPlatform.IOS))

    assert gateway.requests[0].url.raw_path == b"/3/device/..%2Fa%3Fb"


def test_live_activity_has_its_own_topic(gateway, push_gateways):
    push_gateways.get_apns_client().send(
        IOS_TOKEN, {"aps": {}}, push_type="liveactivity", time_to_live=timedelta(hours=1)
    )

    assert gateway.requests[0].headers["apns-topic"] == "com.example.app.push-type.liveactivity"


def test_apns_provider_token_is_signed_with_the_key(gateway, send):
    send(IOS_TOKEN)

    encoded_token = gateway.requests[0].headers["authorization"].removeprefix("Bearer ")
    token = jwt.decode_complete(encoded_token, APNS_PUBLIC_KEY, ["ES256"], IGNORE_TIMES)
    assert (token["header"]["kid"], token["payload"]["iss"]) == ("KEY", "TEAM")


@pytest.mark.parametrize(("elapsed_minutes", "expected_token_count"), [(20, 1), (59, 2)])
def test_apns_provider_token_is_renewed_between_20_and_60_minutes(
    gateway, send, clock, elapsed_minutes, expected_token_count
):
    send(IOS_TOKEN)
    clock.set_current_time(clock.get_current_time() + timedelta(minutes=elapsed_minutes))
    send(IOS_TOKEN)

    tokens = {request.headers["authorization"] for request in gateway.requests}
    assert len(tokens) == expected_token_count


def test_fcm_request_is_a_data_message_with_the_data_as_a_string(gateway, send):
    send(ANDROID_TOKEN)

    (request,) = gateway.requests
    assert request.url == "https://fcm.googleapis.com/v1/projects/p1/messages:send"
    assert request.headers["authorization"] == "Bearer a1"
    assert json.loads(request.content)["message"] == {
        "token": "cd:34",
        "android": {"priority": "HIGH", "ttl": "86400s"},
        "data": {
            "title": "제목",
            "message": "내용",
            "body": json.dumps(DATA),
            "channelId": "comments",
            "tag": "n1",
        },
    }


def test_fcm_access_token_is_fetched_once_with_a_signed_assertion(gateway, send):
    send(ANDROID_TOKEN)
    send(ANDROID_TOKEN)

    (request,) = gateway.oauth_requests
    (assertion,) = parse_qs(request.content.decode())["assertion"]
    claims = jwt.decode(
        assertion, FCM_PUBLIC_KEY, ["RS256"], IGNORE_TIMES, audience=str(request.url)
    )
    assert claims["scope"] == "https://www.googleapis.com/auth/firebase.messaging"


def test_refused_service_account_is_a_push_error(gateway, send):
    gateway.oauth_response = httpx.Response(400, json={"error": "invalid_grant"})

    with pytest.raises(PushError, match="invalid_grant"):
        send(ANDROID_TOKEN)


@pytest.mark.parametrize(
    ("token", "result", "expected_error_type"),
    [
        (IOS_TOKEN, httpx.Response(410, json={"reason": "Unregistered"}), InvalidPushTokenError),
        (IOS_TOKEN, httpx.Response(400, json={"reason": "BadDeviceToken"}), InvalidPushTokenError),
        (IOS_TOKEN, httpx.Response(403, json={"reason": "ExpiredProviderToken"}), PushError),
        (IOS_TOKEN, httpx.Response(413, json={"reason": "PayloadTooLarge"}), RejectedPushError),
        (ANDROID_TOKEN, create_fcm_error(400, "INVALID_ARGUMENT"), RejectedPushError),
        (ANDROID_TOKEN, create_fcm_error(403, "SENDER_ID_MISMATCH"), RejectedPushError),
        (IOS_TOKEN, httpx.ConnectTimeout("timed out"), PushError),
        (ANDROID_TOKEN, create_fcm_error(404, "UNREGISTERED"), InvalidPushTokenError),
        (ANDROID_TOKEN, create_fcm_error(429, "QUOTA_EXCEEDED"), PushError),
        (ANDROID_TOKEN, httpx.Response(502, text="<html>Bad Gateway</html>"), PushError),
    ],
)
def test_failure_is_classified(gateway, send, token, result, expected_error_type):
    gateway.result = result

    with pytest.raises(PushError) as error_info:
        send(token)

    assert error_info.type is expected_error_type


@pytest.mark.parametrize(
    ("token", "result", "expected_seconds"),
    [
        (IOS_TOKEN, httpx.Response(503, json={"reason": "ServiceUnavailable"}), 900),
        (ANDROID_TOKEN, create_fcm_error(429, "QUOTA_EXCEEDED"), 60),
        (ANDROID_TOKEN, httpx.Response(503, headers={"Retry-After": "300"}), 300),
    ],
)
def test_failure_carries_the_gateways_retry_delay(gateway, send, token, result, expected_seconds):
    gateway.result = result

    with pytest.raises(PushError) as error_info:
        send(token)

    assert error_info.value.min_retry_delay == timedelta(seconds=expected_seconds)


@pytest.mark.parametrize(
    ("token", "setting_name"),
    [(IOS_TOKEN, "APNS_KEY_FILE"), (ANDROID_TOKEN, "FCM_SERVICE_ACCOUNT_FILE")],
)
def test_unconfigured_gateway_names_its_setting(gateway, settings, clock, token, setting_name):
    sender = GatewayPushSender(create_push_gateways(settings, clock))

    with pytest.raises(PushError, match=setting_name):
        sender.send(token, "제목", "내용", DATA)
