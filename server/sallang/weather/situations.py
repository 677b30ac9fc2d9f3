"""The 14 walk situations and their thresholds."""

import enum
import math
from dataclasses import dataclass
from datetime import datetime

from sallang.core.clock import SEOUL_TIME_ZONE
from sallang.weather.readings import (
    HOUR,
    PAST_HOUR_COUNT,
    PrecipitationType,
    Reading,
    Series,
    Sky,
)

THUNDERSTORM_CODES = range(95, 100)
FOG_CODES = (45, 48)
ASPHALT_HOURS = range(11, 15)
ASPHALT_MIN_TEMPERATURE = 25
# Approximate, since it only chooses between a sun and a moon icon.
DAYLIGHT_HOURS_BY_MONTH = {
    **dict.fromkeys([11, 12, 1, 2], range(7, 18)),
    **dict.fromkeys([3, 4, 9, 10], range(6, 19)),
    **dict.fromkeys([5, 6, 7, 8], range(5, 20)),
}


class Situation(enum.StrEnum):
    THUNDERSTORM = "thunderstorm"
    HEAT_WAVE = "heat_wave"
    COLD_WAVE = "cold_wave"
    STRONG_WIND = "strong_wind"
    HEAVY_RAIN = "heavy_rain"
    HEAVY_SNOW = "heavy_snow"
    FINE_DUST = "fine_dust"
    SNOW = "snow"
    RAIN = "rain"
    ICY_ROAD = "icy_road"
    HOT = "hot"
    COLD = "cold"
    FOG = "fog"
    FAIR = "fair"


class WalkRating(enum.StrEnum):
    GOOD = "good"
    CAUTION = "caution"
    BLOCKED = "blocked"


class WeatherCondition(enum.StrEnum):
    CLEAR = "clear"
    CLEAR_NIGHT = "clear_night"
    PARTLY_CLOUDY = "partly_cloudy"
    PARTLY_CLOUDY_NIGHT = "partly_cloudy_night"
    OVERCAST = "overcast"
    FOG = "fog"
    RAIN = "rain"
    SNOW = "snow"
    THUNDERSTORM = "thunderstorm"


@dataclass(frozen=True)
class HourAssessment:
    temperature: float
    condition: WeatherCondition
    situation: Situation
    rating: WalkRating
    has_asphalt_warning: bool


def get_apparent_temperature(temperature: float, humidity: float) -> float:
    """Apply KMA's summer formula, which is based on Stull's wet-bulb temperature."""
    humidity = min(max(humidity, 0), 100)
    wet_bulb = (
        temperature * math.atan(0.151977 * math.sqrt(humidity + 8.313659))
        + math.atan(temperature + humidity)
        - math.atan(humidity - 1.67633)
        + 0.00391838 * math.pow(humidity, 1.5) * math.atan(0.023101 * humidity)
        - 4.686035
    )
    return (
        -0.2442
        + 0.55399 * wet_bulb
        + 0.45535 * temperature
        - 0.0022 * wet_bulb**2
        + 0.00278 * wet_bulb * temperature
        + 3.0
    )


def _is_at_least(value: float | None, threshold: float) -> bool:
    return value is not None and value >= threshold


def _has_thunder(reading: Reading) -> bool:
    return bool(reading.has_lightning) or reading.weather_code in THUNDERSTORM_CODES


def _has_snow(reading: Reading) -> bool:
    return reading.precipitation_type is PrecipitationType.SNOW or bool(reading.snowfall)


def _has_precipitation(reading: Reading) -> bool:
    is_raining = reading.precipitation_type is PrecipitationType.RAIN
    return is_raining or bool(reading.precipitation) or _has_snow(reading)


def _has_fine_dust(reading: Reading, pm10_threshold: int, pm2_5_threshold: int) -> bool:
    return _is_at_least(reading.pm10, pm10_threshold) or _is_at_least(
        reading.pm2_5, pm2_5_threshold
    )


def _find_situation(
    reading: Reading, temperature: float, has_recent_precipitation: bool
) -> tuple[Situation, WalkRating]:
    apparent_temperature = (
        temperature
        if reading.humidity is None
        else get_apparent_temperature(temperature, reading.humidity)
    )
    blocked, caution = WalkRating.BLOCKED, WalkRating.CAUTION
    rules = [
        (_has_thunder(reading), Situation.THUNDERSTORM, blocked),
        (max(temperature, apparent_temperature) >= 33, Situation.HEAT_WAVE, blocked),
        (temperature <= -12, Situation.COLD_WAVE, blocked),
        (_is_at_least(reading.wind_speed, 14), Situation.STRONG_WIND, blocked),
        (_is_at_least(reading.precipitation, 15), Situation.HEAVY_RAIN, blocked),
        (_is_at_least(reading.snowfall, 1), Situation.HEAVY_SNOW, blocked),
        (_has_fine_dust(reading, 151, 76), Situation.FINE_DUST, blocked),
        (_has_fine_dust(reading, 81, 36), Situation.FINE_DUST, caution),
        (_has_snow(reading), Situation.SNOW, caution),
        (_has_precipitation(reading), Situation.RAIN, caution),
        (temperature <= 0 and has_recent_precipitation, Situation.ICY_ROAD, caution),
        (temperature >= 28, Situation.HOT, caution),
        (temperature <= 0, Situation.COLD, caution),
        (reading.weather_code in FOG_CODES, Situation.FOG, caution),
    ]
    matches = ((situation, rating) for is_match, situation, rating in rules if is_match)
    return next(matches, (Situation.FAIR, WalkRating.GOOD))


def _find_condition(reading: Reading, local_time: datetime) -> WeatherCondition:
    is_night = local_time.hour not in DAYLIGHT_HOURS_BY_MONTH[local_time.month]
    is_partly_cloudy = reading.sky is Sky.PARTLY_CLOUDY
    rules = [
        (_has_thunder(reading), WeatherCondition.THUNDERSTORM),
        (_has_snow(reading), WeatherCondition.SNOW),
        (_has_precipitation(reading), WeatherCondition.RAIN),
        (reading.weather_code in FOG_CODES, WeatherCondition.FOG),
        (reading.sky is Sky.OVERCAST, WeatherCondition.OVERCAST),
        (is_partly_cloudy and is_night, WeatherCondition.PARTLY_CLOUDY_NIGHT),
        (is_partly_cloudy, WeatherCondition.PARTLY_CLOUDY),
        (is_night, WeatherCondition.CLEAR_NIGHT),
    ]
    matches = (condition for is_match, condition in rules if is_match)
    return next(matches, WeatherCondition.CLEAR)


def assess_hours(series: Series) -> dict[datetime, HourAssessment]:
    """Assess each hour that has a temperature."""
    wet_hours = {hour for hour, reading in series.items() if _has_precipitation(reading)}
    assessments = {}
    for hour, reading in series.items():
        if reading.temperature is None:
            continue
        has_recent_precipitation = any(
            hour - offset * HOUR in wet_hours for offset in range(1, PAST_HOUR_COUNT + 1)
        )
        situation, rating = _find_situation(reading, reading.temperature, has_recent_precipitation)
        local_time = hour.astimezone(SEOUL_TIME_ZONE)
        has_asphalt_warning = (
            local_time.hour in ASPHALT_HOURS and reading.temperature >= ASPHALT_MIN_TEMPERATURE
        )
        if has_asphalt_warning and rating is WalkRating.GOOD:
            rating = WalkRating.CAUTION
        condition = _find_condition(reading, local_time)
        assessments[hour] = HourAssessment(
            reading.temperature, condition, situation, rating, has_asphalt_warning
        )
    return assessments
