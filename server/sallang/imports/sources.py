"""Interfaces of the two remote services that the daily import calls."""

from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol


class BusinessType(StrEnum):
    """The 업종 of the official list, each with a permit register of its own."""

    RESTAURANT = "일반음식점"
    REST_CAFE = "휴게음식점"
    BAKERY = "제과점영업"


@dataclass(frozen=True)
class Permit:
    name: str
    road_address: str
    is_open: bool
    phone: str | None
    # Easting and northing in EPSG:5174.
    projected_point: tuple[float, float] | None


class OfficialListSource(Protocol):
    def download_workbook(self) -> bytes:
        """Return today's list as xlsx, or raise `ImportFailedError`."""


class PermitRegister(Protocol):
    def search_permits(self, business_type: BusinessType, street_address: str) -> list[Permit]:
        """Return the permits whose road address contains `street_address`.

        Raises `DataPortalError`. Called from several threads at once.
        """
