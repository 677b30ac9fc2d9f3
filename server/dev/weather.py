"""Stand-ins for the weather providers, which report the same invented day every day."""

import time
from dataclasses import dataclass, field
from datetime import datetime
from typing import Annotated, Any

from pydantic import Field

from sallang.core.clock import Clock
from sallang.core.geography import Coordinate
from sallang.core.schemas import ApiModel
from sallang.weather.grid import GridCell
from sallang.weather.providers import WeatherProviderError
from sallang.weather.readings import (
    HOUR,
    PAST_HOUR_COUNT,
    ForecastSource,
    PrecipitationType,
    Reading,
    Series,
    Sky,
    get_start_of_hour,
)

FORECAST_HOUR_COUNT = 60
NOWCAST_HOUR_COUNT = 6
SLOW_RESPONSE_SECONDS = 8
DRY_READING = Reading(
    humidity=40,
    wind_speed=1,
    precipitation_probability=0,
    precipitation=0,
    snowfall=0,
    precipitation_type=PrecipitationType.NONE,
    sky=Sky.CLEAR,
    weather_code=0,
    has_lightning=False,
    pm10=10,
    pm2_5=5,
)
LocalHour = Annotated[int, Field(ge=0, le=23)]


class WeatherScenario(ApiModel):
    # By hour of the day in Seoul.
    temperatures: list[Annotated[float, Field(ge=-60, le=60)]] = Field(min_length=24, max_length=24)
    # Values that replace those of `DRY_READING`, such as {"16": {"wind_speed": 15}}.
    readings: dict[LocalHour, Reading] = Field(default_factory=dict)
    # Added to a source's temperatures, so that the sources disagree.
    temperature_offsets: dict[ForecastSource, float] = Field(default_factory=dict)
    failing_sources: list[ForecastSource] = Field(default_factory=list)
    slow_sources: list[ForecastSource] = Field(default_factory=list)


def create_default_scenario() -> WeatherScenario:
    """A mild day with a shower in the afternoon."""
    cloudy = Reading(sky=Sky.PARTLY_CLOUDY, precipitation_probability=20)
    shower = Reading(
        precipitation_type=PrecipitationType.RAIN, precipitation=1, precipitation_probability=60
    )
    morning_temperatures = [12, 11, 11, 10, 10, 10, 10, 11, 13, 15, 17, 19]
    afternoon_temperatures = [20, 21, 22, 20, 19, 19, 18, 17, 15, 14, 13, 12]
    return WeatherScenario(
        temperatures=[*morning_temperatures, *afternoon_temperatures],
        readings={13: cloudy, 14: cloudy, 15: shower, 16: cloudy},
        temperature_offsets={
            ForecastSource.ECMWF: -0.8,
            ForecastSource.GFS: 1.3,
            ForecastSource.ICON: 0.6,
            ForecastSource.JMA: -1.4,
        },
    )


@dataclass
class FakeWeatherProvider:
    """Implements both `KmaProvider` and `GlobalModelProvider`."""

    clock: Clock
    scenario: WeatherScenario = field(default_factory=create_default_scenario)

    def fetch_forecast(self, cell: GridCell, current_time: datetime) -> Series:
        return self._fetch_series(ForecastSource.KMA, range(-PAST_HOUR_COUNT, FORECAST_HOUR_COUNT))

    def fetch_observation(self, cell: GridCell, current_time: datetime) -> Series:
        return self._fetch_series(ForecastSource.KMA, range(1))

    def fetch_nowcast(self, cell: GridCell, current_time: datetime) -> Series:
        return self._fetch_series(ForecastSource.KMA, range(1, NOWCAST_HOUR_COUNT + 1))

    def fetch_model_forecast(self, source: ForecastSource, center: Coordinate) -> Series:
        return self._fetch_series(source, range(-PAST_HOUR_COUNT, FORECAST_HOUR_COUNT))

    def fetch_air_quality(self, center: Coordinate) -> Series:
        series = self._create_series(ForecastSource.ECMWF, range(FORECAST_HOUR_COUNT))
        return {hour: Reading(pm10=item.pm10, pm2_5=item.pm2_5) for hour, item in series.items()}

    def _fetch_series(self, source: ForecastSource, hour_offsets: range) -> Series:
        if source in self.scenario.slow_sources:
            time.sleep(SLOW_RESPONSE_SECONDS)
        if source in self.scenario.failing_sources:
            raise WeatherProviderError(f"failingSources contains {source}.")
        return self._create_series(source, hour_offsets)

    def _create_series(self, source: ForecastSource, hour_offsets: range) -> Series:
        current_hour = get_start_of_hour(self.clock.get_current_time())
        hours = [current_hour + offset * HOUR for offset in hour_offsets]
        return {hour: self._create_reading(source, hour.hour) for hour in hours}

    def _create_reading(self, source: ForecastSource, local_hour: int) -> Reading:
        offset = self.scenario.temperature_offsets.get(source, 0)
        values: dict[str, Any] = {
            "temperature": round(self.scenario.temperatures[local_hour] + offset, 1),
            **self.scenario.readings.get(local_hour, Reading()).model_dump(exclude_none=True),
        }
        if source is ForecastSource.JMA:
            values["precipitation_probability"] = None
        return DRY_READING.model_copy(update=values)
