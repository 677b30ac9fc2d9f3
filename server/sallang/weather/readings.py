"""Hourly weather in the one form to which every provider's response is converted and stored."""

import enum
import zlib
from collections.abc import Sequence
from datetime import datetime, timedelta

from pydantic import BaseModel, ConfigDict, TypeAdapter

from sallang.core.clock import SEOUL_TIME_ZONE

HOUR = timedelta(hours=1)
PAST_HOUR_COUNT = 6


class ForecastSource(enum.StrEnum):
    """In order of precedence."""

    KMA = "kma"
    ECMWF = "ecmwf"
    GFS = "gfs"
    ICON = "icon"
    JMA = "jma"


class PrecipitationType(enum.StrEnum):
    NONE = "none"
    RAIN = "rain"
    # Includes sleet.
    SNOW = "snow"


class Sky(enum.StrEnum):
    CLEAR = "clear"
    PARTLY_CLOUDY = "partly_cloudy"
    OVERCAST = "overcast"


class Reading(BaseModel):
    """One hour's values. None means that the provider did not report the value."""

    model_config = ConfigDict(frozen=True, allow_inf_nan=False)

    temperature: float | None = None  # °C
    humidity: float | None = None  # %
    wind_speed: float | None = None  # m/s
    precipitation_probability: float | None = None  # %
    precipitation: float | None = None  # mm/h
    snowfall: float | None = None  # cm/h
    precipitation_type: PrecipitationType | None = None
    sky: Sky | None = None
    weather_code: int | None = None  # WMO 4677
    has_lightning: bool | None = None
    pm10: float | None = None  # µg/m³
    pm2_5: float | None = None  # µg/m³


# Keyed by the start of the hour.
Series = dict[datetime, Reading]
SERIES_ADAPTER = TypeAdapter(Series)


def encode_series(series: Series) -> bytes:
    """Return compressed JSON, since every request reads a cell's payloads and few decode them."""
    return zlib.compress(SERIES_ADAPTER.dump_json(series, exclude_none=True))


def decode_series(payload: bytes) -> Series:
    return SERIES_ADAPTER.validate_json(zlib.decompress(payload))


def get_start_of_hour(instant: datetime) -> datetime:
    return instant.astimezone(SEOUL_TIME_ZONE).replace(minute=0, second=0, microsecond=0)


def combine_series(series_by_precedence: Sequence[Series]) -> Series:
    """Take each value of each hour from the first series that reports it."""
    values_by_hour: dict[datetime, dict[str, object]] = {}
    for series in reversed(series_by_precedence):
        for hour, reading in series.items():
            values_by_hour.setdefault(hour, {}).update(reading.model_dump(exclude_none=True))
    return {hour: Reading.model_validate(values) for hour, values in values_by_hour.items()}


def keep_recent_hours(old_series: Series, new_series: Series, current_time: datetime) -> Series:
    """Add the current and past hours of `old_series`, which a newer issue omits."""
    earliest_hour = get_start_of_hour(current_time) - PAST_HOUR_COUNT * HOUR
    recent_series = {
        hour: reading
        for hour, reading in old_series.items()
        if earliest_hour <= hour <= current_time
    }
    return recent_series | new_series
