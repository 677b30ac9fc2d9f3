"""Conversion of Open-Meteo's hourly columns."""

from datetime import datetime, timedelta, timezone

from pydantic import BaseModel, TypeAdapter

from sallang.weather.readings import HOUR, PrecipitationType, Reading, Series, Sky

FIELD_BY_FORECAST_VARIABLE = {
    "temperature_2m": "temperature",
    "relative_humidity_2m": "humidity",
    "wind_speed_10m": "wind_speed",
    "precipitation_probability": "precipitation_probability",
    "precipitation": "precipitation",
    "snowfall": "snowfall",
    "weather_code": "weather_code",
}
FIELD_BY_AIR_QUALITY_VARIABLE = {"pm10": "pm10", "pm2_5": "pm2_5"}
# Open-Meteo stamps these with the end of their hour, and a `Series` with its start.
PRECEDING_HOUR_FIELDS = frozenset({"precipitation_probability", "precipitation", "snowfall"})
KILOMETERS_PER_HOUR_IN_METER_PER_SECOND = 3.6

SNOW_CODES = frozenset({71, 73, 75, 77, 85, 86})
FIRST_PRECIPITATION_CODE = 51
SKY_BY_CODE = {0: Sky.CLEAR, 1: Sky.CLEAR, 2: Sky.PARTLY_CLOUDY}


class HourlyColumns(BaseModel, extra="allow"):
    __pydantic_extra__: dict[str, list[float | None]]

    # Epoch seconds, or local times without an offset.
    time: list[datetime]


class LocationResponse(BaseModel):
    utc_offset_seconds: int
    hourly_units: dict[str, str]
    hourly: HourlyColumns


RESPONSE_ADAPTER: TypeAdapter[LocationResponse | tuple[LocationResponse, ...]] = TypeAdapter(
    LocationResponse | tuple[LocationResponse, ...]
)


def parse_response(content: bytes) -> LocationResponse:
    """Return the response's first location."""
    response = RESPONSE_ADAPTER.validate_json(content)
    return response[0] if isinstance(response, tuple) else response


def _read_columns(response: LocationResponse, field_by_column: dict[str, str]) -> Series:
    time_zone = timezone(timedelta(seconds=response.utc_offset_seconds))
    hours = [hour.replace(tzinfo=hour.tzinfo or time_zone) for hour in response.hourly.time]
    values_by_hour: dict[datetime, dict[str, float]] = {}
    for column, values in response.hourly.__pydantic_extra__.items():
        if column not in field_by_column:
            continue
        is_in_kilometers_per_hour = response.hourly_units.get(column) == "km/h"
        divisor = KILOMETERS_PER_HOUR_IN_METER_PER_SECOND if is_in_kilometers_per_hour else 1
        field = field_by_column[column]
        offset = HOUR if field in PRECEDING_HOUR_FIELDS else timedelta()
        for hour, value in zip(hours, values, strict=True):
            if value is not None:
                values_by_hour.setdefault(hour - offset, {})[field] = value / divisor
    return {hour: Reading.model_validate(values) for hour, values in values_by_hour.items()}


def _interpret_weather_code(reading: Reading) -> Reading:
    code = reading.weather_code
    if code is None:
        return reading
    if code in SNOW_CODES:
        precipitation_type = PrecipitationType.SNOW
    elif code >= FIRST_PRECIPITATION_CODE:
        precipitation_type = PrecipitationType.RAIN
    else:
        precipitation_type = PrecipitationType.NONE
    sky = SKY_BY_CODE.get(code, Sky.OVERCAST)
    return reading.model_copy(update={"precipitation_type": precipitation_type, "sky": sky})


def parse_model_series(response: LocationResponse, model_id: str) -> Series:
    """Return the hours for which the model has a temperature.

    A column has the model's id as a suffix only in a response with several models.
    """
    field_by_column = FIELD_BY_FORECAST_VARIABLE | {
        f"{variable}_{model_id}": field for variable, field in FIELD_BY_FORECAST_VARIABLE.items()
    }
    return {
        hour: _interpret_weather_code(reading)
        for hour, reading in _read_columns(response, field_by_column).items()
        if reading.temperature is not None
    }


def parse_air_quality_series(response: LocationResponse) -> Series:
    return _read_columns(response, FIELD_BY_AIR_QUALITY_VARIABLE)
