"""The client of KMA's short-range forecast service on data.go.kr."""

from dataclasses import dataclass
from datetime import datetime

import httpx
from pydantic import SecretStr

from sallang.core.data_portal import NO_DATA_CODE, DataPortalError, DataPortalPage, fetch_page
from sallang.weather.grid import GridCell
from sallang.weather.kma_parsing import parse_rows
from sallang.weather.providers import WeatherProviderError
from sallang.weather.publication import (
    KMA_FORECAST_SCHEDULE,
    KMA_NOWCAST_SCHEDULE,
    KMA_OBSERVATION_SCHEDULE,
    PublicationSchedule,
)
from sallang.weather.readings import Series

# The longest issue, at 17:00, has 1,052 rows.
PAGE_SIZE = 1100
DAILY_QUOTA_CODE = "22"


@dataclass(frozen=True)
class KmaClient:
    http_client: httpx.Client
    base_url: str
    service_key: SecretStr | None

    def fetch_forecast(self, cell: GridCell, current_time: datetime) -> Series:
        return self._fetch_series("getVilageFcst", KMA_FORECAST_SCHEDULE, cell, current_time)

    def fetch_observation(self, cell: GridCell, current_time: datetime) -> Series:
        return self._fetch_series("getUltraSrtNcst", KMA_OBSERVATION_SCHEDULE, cell, current_time)

    def fetch_nowcast(self, cell: GridCell, current_time: datetime) -> Series:
        return self._fetch_series("getUltraSrtFcst", KMA_NOWCAST_SCHEDULE, cell, current_time)

    def _fetch_series(
        self, operation: str, schedule: PublicationSchedule, cell: GridCell, current_time: datetime
    ) -> Series:
        try:
            page = self._fetch_latest_page(operation, schedule, cell, current_time)
            series = parse_rows(page.items)
        except DataPortalError as error:
            raise WeatherProviderError(
                f"{operation}: {error}", is_daily_quota_exceeded=error.code == DAILY_QUOTA_CODE
            ) from None
        except (KeyError, TypeError, ValueError) as error:
            raise WeatherProviderError(f"{operation}: malformed row: {error!r}") from None
        if len(page.items) < page.total_count:
            raise WeatherProviderError(
                f"{operation}: received {len(page.items)} of {page.total_count} rows."
            )
        if not series:
            raise WeatherProviderError(f"{operation}: the response has no temperature.")
        return series

    def _fetch_latest_page(
        self, operation: str, schedule: PublicationSchedule, cell: GridCell, current_time: datetime
    ) -> DataPortalPage:
        """Fetch the latest issue, or the previous one if KMA is late with it."""
        base_time = schedule.get_latest_base_time(current_time)
        try:
            return self._fetch_page(operation, cell, base_time)
        except DataPortalError as error:
            if error.code != NO_DATA_CODE:
                raise
        return self._fetch_page(operation, cell, base_time - schedule.interval)

    def _fetch_page(self, operation: str, cell: GridCell, base_time: datetime) -> DataPortalPage:
        if self.service_key is None:
            raise WeatherProviderError("DATA_PORTAL_SERVICE_KEY is not set.")
        parameters: dict[str, str | int] = {
            "dataType": "JSON",
            "pageNo": 1,
            "numOfRows": PAGE_SIZE,
            "base_date": f"{base_time:%Y%m%d}",
            "base_time": f"{base_time:%H%M}",
            "nx": cell.x,
            "ny": cell.y,
        }
        url = f"{self.base_url}/{operation}"
        return fetch_page(self.http_client, url, self.service_key.get_secret_value(), parameters)
