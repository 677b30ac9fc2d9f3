import logging
import traceback

import httpx
import pytest

from sallang.core.data_portal import DataPortalError, fetch_page, parse_page

URL = "https://portal.test/info"
SERVICE_KEY = "secret+key=="


def build_response(code: str = "00", body: object = None) -> httpx.Response:
    header = {"resultCode": code, "resultMsg": "MESSAGE"}
    return httpx.Response(200, json={"response": {"header": header, "body": body}})


def build_empty_response() -> httpx.Response:
    return build_response(body={"items": "", "totalCount": 0})


def capture_error(response: httpx.Response) -> DataPortalError:
    with pytest.raises(DataPortalError) as raised:
        parse_page(response)
    return raised.value


@pytest.mark.parametrize("code", ["0", "00"])
@pytest.mark.parametrize("item", [[{"name": "a"}], {"name": "a"}])
def test_success_returns_items_and_total_count(code: str, item: object) -> None:
    page = parse_page(build_response(code, {"items": {"item": item}, "totalCount": "7"}))

    assert (page.items, page.total_count) == ([{"name": "a"}], 7)


def test_empty_result_has_no_items() -> None:
    assert parse_page(build_empty_response()).items == []


@pytest.mark.parametrize(
    ("code", "is_retryable"), [("03", False), ("05", True), ("22", False), ("23", True)]
)
def test_service_error_carries_its_code(code: str, is_retryable: bool) -> None:
    error = capture_error(build_response(code))

    assert (error.code, error.is_retryable) == (code, is_retryable)


def test_gateway_xml_with_status_200_is_an_error() -> None:
    xml = (
        "<OpenAPI_ServiceResponse><cmmMsgHeader><returnAuthMsg>KEY_EXPIRED</returnAuthMsg>"
        "<returnReasonCode>31</returnReasonCode></cmmMsgHeader></OpenAPI_ServiceResponse>"
    )

    assert str(capture_error(httpx.Response(200, text=xml))) == "data.go.kr error 31: KEY_EXPIRED"


def test_gateway_json_with_status_403_is_an_error() -> None:
    header = {"errMsg": "KEY_UNREGISTERED", "returnReasonCode": "30"}
    response = httpx.Response(403, json={"OpenAPI_ServiceResponse": {"cmmMsgHeader": header}})

    assert capture_error(response).code == "30"


@pytest.mark.parametrize(
    ("response", "is_retryable"),
    [
        (httpx.Response(502, text="<html>Bad Gateway"), True),
        (httpx.Response(401, text="Unauthorized"), False),
        (httpx.Response(200, json=[]), True),
        (build_response(body=None), True),
    ],
)
def test_response_without_envelope_is_an_error(
    response: httpx.Response, is_retryable: bool
) -> None:
    assert capture_error(response).is_retryable is is_retryable


@pytest.mark.parametrize("service_key", [SERVICE_KEY, "secret%2Bkey%3D%3D"])
def test_service_key_is_encoded_once(service_key: str) -> None:
    sent_keys = []

    def handle_request(request: httpx.Request) -> httpx.Response:
        sent_keys.append(request.url.params["serviceKey"])
        return build_empty_response()

    fetch_page(httpx.Client(transport=httpx.MockTransport(handle_request)), URL, service_key, {})

    assert sent_keys == [SERVICE_KEY]


def test_request_log_omits_the_service_key(caplog: pytest.LogCaptureFixture) -> None:
    client = httpx.Client(transport=httpx.MockTransport(lambda _: build_empty_response()))

    with caplog.at_level(logging.INFO, logger="httpx"):
        fetch_page(client, URL, SERVICE_KEY, {"pageNo": 1})

    assert "serviceKey=REDACTED&pageNo=1" in caplog.text
    assert "secret" not in caplog.text


def test_transport_error_omits_the_service_key() -> None:
    def raise_timeout(request: httpx.Request) -> httpx.Response:
        raise httpx.ReadTimeout(f"timeout for {request.url}")

    with pytest.raises(DataPortalError, match="ReadTimeout") as raised:
        fetch_page(httpx.Client(transport=httpx.MockTransport(raise_timeout)), URL, SERVICE_KEY, {})

    assert "secret" not in "".join(traceback.format_exception(raised.value))
