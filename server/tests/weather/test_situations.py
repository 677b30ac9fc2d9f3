import pytest

from sallang.weather.readings import Reading
from sallang.weather.situations import assess_hours, get_apparent_temperature
from tests.factories.weather import create_hour


def assess_hour(hour=18, **values):
    reading = Reading(**{"temperature": 20, **values})
    return assess_hours({create_hour(hour): reading})[create_hour(hour)]


@pytest.mark.parametrize(
    ("values", "situation", "rating"),
    [
        ({"weather_code": 94}, "fair", "good"),
        ({"weather_code": 95}, "thunderstorm", "blocked"),
        ({"weather_code": 99}, "thunderstorm", "blocked"),
        ({"has_lightning": True}, "thunderstorm", "blocked"),
        ({"temperature": 32.9, "humidity": 40}, "hot", "caution"),
        ({"temperature": 33, "humidity": 40}, "heat_wave", "blocked"),
        ({"temperature": 31, "humidity": 75}, "hot", "caution"),
        ({"temperature": 31, "humidity": 80}, "heat_wave", "blocked"),
        ({"temperature": -11.9}, "cold", "caution"),
        ({"temperature": -12}, "cold_wave", "blocked"),
        ({"wind_speed": 13.9}, "fair", "good"),
        ({"wind_speed": 14}, "strong_wind", "blocked"),
        ({"precipitation": 14.9}, "rain", "caution"),
        ({"precipitation": 15}, "heavy_rain", "blocked"),
        ({"snowfall": 0.9}, "snow", "caution"),
        ({"snowfall": 1}, "heavy_snow", "blocked"),
        ({"pm10": 80, "pm2_5": 35}, "fair", "good"),
        ({"pm10": 81}, "fine_dust", "caution"),
        ({"pm2_5": 36}, "fine_dust", "caution"),
        ({"pm10": 150, "pm2_5": 75}, "fine_dust", "caution"),
        ({"pm10": 151}, "fine_dust", "blocked"),
        ({"pm2_5": 76}, "fine_dust", "blocked"),
        ({"precipitation_type": "snow"}, "snow", "caution"),
        ({"precipitation_type": "rain"}, "rain", "caution"),
        ({"precipitation": 0.1}, "rain", "caution"),
        ({"temperature": 27.9}, "fair", "good"),
        ({"temperature": 28}, "hot", "caution"),
        ({"temperature": 0.1}, "fair", "good"),
        ({"temperature": 0}, "cold", "caution"),
        ({"weather_code": 45}, "fog", "caution"),
        ({"weather_code": 48}, "fog", "caution"),
    ],
)
def test_situation_at_its_threshold(values, situation, rating):
    assessment = assess_hour(**values)

    assert (assessment.situation, assessment.rating) == (situation, rating)


@pytest.mark.parametrize(
    ("rain_hour", "temperature", "situation"),
    [(12, 0, "icy_road"), (11, 0, "cold"), (12, 0.1, "fair")],
)
def test_icy_road_needs_frost_within_six_hours_of_rain(rain_hour, temperature, situation):
    series = {
        create_hour(rain_hour): Reading(temperature=3, precipitation=1),
        create_hour(18): Reading(temperature=temperature),
    }

    assert assess_hours(series)[create_hour(18)].situation == situation


@pytest.mark.parametrize(
    ("values", "situation"),
    [
        ({"has_lightning": True, "temperature": 35}, "thunderstorm"),
        ({"temperature": -15, "wind_speed": 20, "snowfall": 3}, "cold_wave"),
        ({"pm10": 90, "precipitation": 2}, "fine_dust"),
        ({"temperature": 29, "precipitation": 2}, "rain"),
    ],
)
def test_first_matching_situation_wins(values, situation):
    assert assess_hour(**values).situation == situation


@pytest.mark.parametrize(
    ("hour", "temperature", "is_expected"),
    [(10, 30, False), (11, 25, True), (14, 25, True), (15, 30, False), (12, 24.9, False)],
)
def test_asphalt_warning_at_its_limits(hour, temperature, is_expected):
    assert assess_hour(hour, temperature=temperature).has_asphalt_warning is is_expected


def test_hot_asphalt_makes_fair_weather_a_caution():
    assert assess_hour(12, temperature=26).rating == "caution"


@pytest.mark.parametrize(
    ("temperature", "humidity", "expected"), [(33, 70, 34.3), (31, 80, 33.1), (34, 40, 32.4)]
)
def test_apparent_temperature_follows_the_kma_formula(temperature, humidity, expected):
    assert round(get_apparent_temperature(temperature, humidity), 1) == expected


@pytest.mark.parametrize(
    ("hour", "values", "condition"),
    [
        (12, {"sky": "clear"}, "clear"),
        (18, {"sky": "clear"}, "clear_night"),
        (18, {"sky": "partly_cloudy"}, "partly_cloudy_night"),
        (12, {"sky": "overcast", "precipitation": 1}, "rain"),
    ],
)
def test_condition_follows_the_sky_and_the_hour(hour, values, condition):
    assert assess_hour(hour, **values).condition == condition
