"""The client of Open-Meteo, which distributes the four global models and CAMS air quality."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from http import HTTPStatus

import httpx
from pydantic import SecretStr

from sallang.core.geography import Coordinate
from sallang.weather.open_meteo_parsing import (
    FIELD_BY_AIR_QUALITY_VARIABLE,
    FIELD_BY_FORECAST_VARIABLE,
    LocationResponse,
    parse_air_quality_series,
    parse_model_series,
    parse_response,
)
from sallang.weather.providers import WeatherProviderError
from sallang.weather.readings import PAST_HOUR_COUNT, ForecastSource, Series

MODEL_ID_BY_SOURCE = {
    ForecastSource.ECMWF: "ecmwf_ifs025",
    ForecastSource.GFS: "gfs_seamless",
    ForecastSource.ICON: "icon_seamless",
    ForecastSource.JMA: "jma_seamless",
}
# The last of 24 hours of advice can concern the following evening, and a stored forecast ages.
FORECAST_HOUR_COUNT = 60
MAX_ERROR_TEXT_LENGTH = 200


@contextmanager
def _convert_errors(url: str) -> Iterator[None]:
    try:
        yield
    except (httpx.HTTPError, IndexError, ValueError) as error:
        raise WeatherProviderError(f"GET {url} failed with {type(error).__name__}.") from None


def _is_quota_exceeded(response: httpx.Response) -> bool:
    """The free hosts have a daily quota, and the customer hosts a monthly one."""
    if response.status_code == HTTPStatus.TOO_MANY_REQUESTS:
        return "Daily" in response.text
    return response.status_code == HTTPStatus.FORBIDDEN and "over quota" in response.text


@dataclass(frozen=True)
class OpenMeteoClient:
    http_client: httpx.Client
    forecast_base_url: str
    air_quality_base_url: str
    api_key: SecretStr | None

    def fetch_model_forecast(self, source: ForecastSource, center: Coordinate) -> Series:
        """Request one model: in a combined request, one model's error would fail all four."""
        url = f"{self.forecast_base_url}/v1/forecast"
        model_id = MODEL_ID_BY_SOURCE[source]
        parameters = {
            "models": model_id,
            # Up to ten variables count as one call against the quota.
            "hourly": ",".join(FIELD_BY_FORECAST_VARIABLE),
            "wind_speed_unit": "ms",
        }
        with _convert_errors(url):
            series = parse_model_series(self._fetch_response(url, center, parameters), model_id)
        if not series:
            raise WeatherProviderError(f"GET {url} has no temperature for models={model_id}.")
        return series

    def fetch_air_quality(self, center: Coordinate) -> Series:
        url = f"{self.air_quality_base_url}/v1/air-quality"
        parameters = {"hourly": ",".join(FIELD_BY_AIR_QUALITY_VARIABLE)}
        with _convert_errors(url):
            return parse_air_quality_series(self._fetch_response(url, center, parameters))

    def _fetch_response(
        self, url: str, center: Coordinate, parameters: dict[str, str]
    ) -> LocationResponse:
        response = self.http_client.get(
            url,
            params={
                "latitude": center.lat,
                "longitude": center.lon,
                "timeformat": "unixtime",
                "past_hours": PAST_HOUR_COUNT,
                "forecast_hours": FORECAST_HOUR_COUNT,
                **parameters,
            },
            headers={"x-api-key": self.api_key.get_secret_value()} if self.api_key else {},
        )
        if not response.is_success:
            raise WeatherProviderError(
                f"GET {url} answered {response.status_code}: "
                f"{response.text[:MAX_ERROR_TEXT_LENGTH]}",
                is_daily_quota_exceeded=_is_quota_exceeded(response),
            )
        return parse_response(response.content)
