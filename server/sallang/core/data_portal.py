"""Requests to the APIs behind the data.go.kr gateway: envelopes, errors and key redaction."""

import logging
import re
from collections.abc import Mapping
from dataclasses import dataclass
from typing import Any
from urllib.parse import unquote
from xml.etree import ElementTree

import httpx

NO_DATA_CODE = "03"
_SUCCESS_CODE = "00"
_RETRYABLE_CODES = frozenset({"01", "02", "04", "05", "23", "99"})
_SERVICE_KEY_PATTERN = re.compile(r"(serviceKey|authKey)=[^&\s\"]+")


class DataPortalError(Exception):
    """A failed request. `code` is the portal's two-digit result code, if it sent one."""

    def __init__(self, message: str, *, code: str | None = None, is_retryable: bool) -> None:
        super().__init__(message)
        self.code = code
        self.is_retryable = is_retryable


@dataclass(frozen=True)
class DataPortalPage:
    items: list[dict[str, Any]]
    total_count: int


def fetch_page(
    client: httpx.Client, url: str, service_key: str, parameters: Mapping[str, str | int]
) -> DataPortalPage:
    """Request one page. `service_key` may be the portal's encoded or decoded form."""
    try:
        response = client.get(url, params={"serviceKey": unquote(service_key), **parameters})
    except httpx.HTTPError as error:
        # The cause is dropped because its request URL contains the service key.
        message = f"GET {url} failed with {type(error).__name__}"
        raise DataPortalError(message, is_retryable=True) from None
    return parse_page(response)


def parse_page(response: httpx.Response) -> DataPortalPage:
    """Return the items of a response, or raise `DataPortalError` for any error envelope."""
    try:
        match response.json():
            case {"OpenAPI_ServiceResponse": {"cmmMsgHeader": dict(header)}}:
                raise _build_result_error(header.get("returnReasonCode"), header.get("errMsg"))
            case {"response": {"header": {"resultCode": code} as header} as envelope}:
                # The permit register reports success as "0", KMA as "00".
                if str(code).zfill(2) != _SUCCESS_CODE:
                    raise _build_result_error(code, header.get("resultMsg"))
                return _parse_body(envelope["body"])
    except (KeyError, TypeError, ValueError):
        _raise_xml_error(response)
    raise DataPortalError(
        f"data.go.kr sent HTTP {response.status_code} without a valid result envelope",
        is_retryable=not response.is_client_error,
    )


def _parse_body(body: dict[str, Any]) -> DataPortalPage:
    match body:
        case {"items": {"item": list(items)}}:
            pass
        case {"items": {"item": dict(item)}}:
            items = [item]
        case _:
            items = []
    return DataPortalPage(items, int(body["totalCount"]))


def _raise_xml_error(response: httpx.Response) -> None:
    """Raise the gateway's XML error, which it sends with status 200 even for a JSON request."""
    try:
        root = ElementTree.fromstring(response.content)
    except ElementTree.ParseError:
        return
    if code := root.findtext("cmmMsgHeader/returnReasonCode"):
        raise _build_result_error(code, root.findtext("cmmMsgHeader/returnAuthMsg")) from None


def _build_result_error(raw_code: object, name: object) -> DataPortalError:
    code = str(raw_code).zfill(2)
    return DataPortalError(
        f"data.go.kr error {code}: {name}", code=code, is_retryable=code in _RETRYABLE_CODES
    )


def _redact_service_key(record: logging.LogRecord) -> bool:
    record.msg = _SERVICE_KEY_PATTERN.sub(r"\1=REDACTED", record.getMessage())
    record.args = ()
    return True


# httpx logs every request URL at INFO level, and the portal takes its key only in the query.
logging.getLogger("httpx").addFilter(_redact_service_key)
