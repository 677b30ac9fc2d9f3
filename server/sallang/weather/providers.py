"""The interfaces of the weather providers."""

from datetime import datetime
from typing import Protocol

from sallang.core.geography import Coordinate
from sallang.weather.grid import GridCell
from sallang.weather.readings import ForecastSource, Series

REQUEST_TIMEOUT_SECONDS = 10


class WeatherProviderError(Exception):
    def __init__(self, message: str, *, is_daily_quota_exceeded: bool = False) -> None:
        super().__init__(message)
        self.is_daily_quota_exceeded = is_daily_quota_exceeded


class KmaProvider(Protocol):
    def fetch_forecast(self, cell: GridCell, current_time: datetime) -> Series: ...

    def fetch_observation(self, cell: GridCell, current_time: datetime) -> Series: ...

    def fetch_nowcast(self, cell: GridCell, current_time: datetime) -> Series:
        """Return the next six hours, the only KMA product that reports lightning."""


class GlobalModelProvider(Protocol):
    def fetch_model_forecast(self, source: ForecastSource, center: Coordinate) -> Series:
        """`source` is ECMWF, GFS, ICON or JMA."""

    def fetch_air_quality(self, center: Coordinate) -> Series: ...
