"""The real weather providers, configured from the settings."""

import httpx

from sallang.core.settings import Settings
from sallang.weather.kma import KmaClient
from sallang.weather.open_meteo import OpenMeteoClient
from sallang.weather.providers import REQUEST_TIMEOUT_SECONDS


def create_kma_client(settings: Settings) -> KmaClient:
    return KmaClient(
        httpx.Client(timeout=REQUEST_TIMEOUT_SECONDS),
        settings.kma_base_url,
        settings.data_portal_service_key,
    )


def create_open_meteo_client(settings: Settings) -> OpenMeteoClient:
    return OpenMeteoClient(
        httpx.Client(timeout=REQUEST_TIMEOUT_SECONDS),
        settings.open_meteo_forecast_base_url,
        settings.open_meteo_air_quality_base_url,
        settings.open_meteo_api_key,
    )
