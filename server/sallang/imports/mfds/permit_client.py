"""Client of the permit register (행정안전부 지방행정 인허가정보) on data.go.kr."""

import math
from typing import Any

import httpx
from pydantic import SecretStr

from sallang.core.data_portal import NO_DATA_CODE, DataPortalError, fetch_page
from sallang.imports.sources import BusinessType, Permit

BASE_URL = "https://apis.data.go.kr/1741000"
# The register silently caps numOfRows at 100.
PAGE_SIZE = 100
# A short query such as "중앙로 1" matches thousands of permits nationwide.
MAX_PAGE_COUNT = 5
_TIMEOUT_SECONDS = 90
_OPEN_STATUS_CODE = "01"
_SLUGS = {
    BusinessType.RESTAURANT: "general_restaurants",
    BusinessType.REST_CAFE: "rest_cafes",
    BusinessType.BAKERY: "bakeries",
}


class PermitRegisterClient:
    def __init__(self, service_key: str, transport: httpx.BaseTransport | None = None) -> None:
        self._service_key = service_key
        self._client = httpx.Client(transport=transport, timeout=_TIMEOUT_SECONDS)

    def search_permits(self, business_type: BusinessType, street_address: str) -> list[Permit]:
        url = f"{BASE_URL}/{_SLUGS[business_type]}/info"
        permits: list[Permit] = []
        for page_number in range(1, MAX_PAGE_COUNT + 1):
            parameters: dict[str, str | int] = {
                "pageNo": page_number,
                "numOfRows": PAGE_SIZE,
                "returnType": "json",
                "cond[ROAD_NM_ADDR::LIKE]": street_address,
            }
            try:
                page = fetch_page(self._client, url, self._service_key, parameters)
            except DataPortalError as error:
                if error.code == NO_DATA_CODE:
                    break
                raise
            permits += map(_parse_permit, page.items)
            if not page.items or len(permits) >= page.total_count:
                break
        return permits


def create_permit_register(service_key: SecretStr | None) -> PermitRegisterClient | None:
    return PermitRegisterClient(service_key.get_secret_value()) if service_key else None


def _parse_permit(item: dict[str, Any]) -> Permit:
    return Permit(
        name=_get_text(item, "BPLC_NM"),
        road_address=_get_text(item, "ROAD_NM_ADDR"),
        is_open=_get_text(item, "SALS_STTS_CD") == _OPEN_STATUS_CODE,
        phone=_get_text(item, "TELNO") or None,
        projected_point=_parse_projected_point(item),
    )


def _parse_projected_point(item: dict[str, Any]) -> tuple[float, float] | None:
    try:
        point = float(_get_text(item, "CRD_INFO_X")), float(_get_text(item, "CRD_INFO_Y"))
    except ValueError:
        return None
    return point if all(map(math.isfinite, point)) else None


def _get_text(item: dict[str, Any], field: str) -> str:
    return str(item.get(field) or "").strip()
