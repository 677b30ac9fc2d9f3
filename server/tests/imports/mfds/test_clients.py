import httpx
import pytest

from sallang.core.data_portal import DataPortalError
from sallang.imports.errors import ImportFailedError
from sallang.imports.mfds.list_client import DOWNLOAD_URL, MAX_DOWNLOAD_BYTES, MfdsClient
from sallang.imports.mfds.permit_client import MAX_PAGE_COUNT, PermitRegisterClient
from sallang.imports.sources import BusinessType, Permit

WORKBOOK_BYTES = b"PK\x03\x04workbook"
PERMIT_ITEM = {
    "BPLC_NM": "마루",
    "ROAD_NM_ADDR": "대전광역시 동구 마루로 59, 1층 (중동)",
    "CRD_INFO_X": "238603.0015    ",
    "CRD_INFO_Y": "314521.8339    ",
    "SALS_STTS_CD": "01",
    "TELNO": "0421234567",
}


class RecordingTransport(httpx.MockTransport):
    def __init__(self, create_response):
        super().__init__(self.record_request)
        self.create_response = create_response
        self.requests = []

    def record_request(self, request):
        self.requests.append(request)
        return self.create_response()


def raise_timeout():
    raise httpx.ConnectTimeout("timeout")


def build_permit_transport(items, total_count=1, result_code="0"):
    body = {"items": {"item": items}, "totalCount": total_count}
    envelope = {"response": {"header": {"resultCode": result_code}, "body": body}}
    return RecordingTransport(lambda: httpx.Response(200, json=envelope))


def search_permits(transport):
    client = PermitRegisterClient("key", transport)
    return client.search_permits(BusinessType.REST_CAFE, "마루로 59")


def test_download_returns_the_workbook():
    transport = RecordingTransport(lambda: httpx.Response(200, content=WORKBOOK_BYTES))

    assert MfdsClient(transport).download_workbook() == WORKBOOK_BYTES


def test_download_is_an_empty_post_with_our_user_agent():
    transport = RecordingTransport(lambda: httpx.Response(200, content=WORKBOOK_BYTES))

    MfdsClient(transport).download_workbook()

    [request] = transport.requests
    assert (request.method, request.url, request.content) == ("POST", DOWNLOAD_URL, b"")
    assert request.headers["User-Agent"].startswith("Sallang/")


@pytest.mark.parametrize(
    ("create_response", "message"),
    [
        (lambda: httpx.Response(200, html="<html>점검 중</html>"), "sent text/html"),
        (lambda: httpx.Response(503), "HTTP 503"),
        (lambda: httpx.Response(200, content=bytes(MAX_DOWNLOAD_BYTES + 1)), "exceeds"),
        (raise_timeout, "ConnectTimeout"),
    ],
)
def test_failed_download_names_its_cause(create_response, message):
    with pytest.raises(ImportFailedError, match=message):
        MfdsClient(RecordingTransport(create_response)).download_workbook()


def test_permit_request_has_the_documented_parameters():
    transport = build_permit_transport([PERMIT_ITEM])

    search_permits(transport)

    [request] = transport.requests
    assert request.url.path == "/1741000/rest_cafes/info"
    assert dict(request.url.params) == {
        "serviceKey": "key",
        "pageNo": "1",
        "numOfRows": "100",
        "returnType": "json",
        "cond[ROAD_NM_ADDR::LIKE]": "마루로 59",
    }


def test_permit_fields_are_parsed():
    assert search_permits(build_permit_transport([PERMIT_ITEM])) == [
        Permit("마루", PERMIT_ITEM["ROAD_NM_ADDR"], True, "0421234567", (238603.0015, 314521.8339))
    ]


@pytest.mark.parametrize("value", ["", None, "NaN"])
def test_permit_without_coordinates_has_no_point(value):
    [permit] = search_permits(build_permit_transport([PERMIT_ITEM | {"CRD_INFO_X": value}]))

    assert permit.projected_point is None


@pytest.mark.parametrize(("total_count", "page_count"), [(200, 2), (9000, MAX_PAGE_COUNT)])
def test_permit_pages_are_read_up_to_the_limit(total_count, page_count):
    transport = build_permit_transport([PERMIT_ITEM] * 100, total_count)

    search_permits(transport)

    page_numbers = [int(request.url.params["pageNo"]) for request in transport.requests]
    assert page_numbers == list(range(1, page_count + 1))


def test_no_data_is_an_empty_result():
    assert search_permits(build_permit_transport([], result_code="03")) == []


def test_exhausted_quota_is_raised():
    with pytest.raises(DataPortalError, match="error 22"):
        search_permits(build_permit_transport([], result_code="22"))
