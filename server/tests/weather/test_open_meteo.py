from datetime import datetime

import httpx
import pytest
from pydantic import SecretStr

from sallang.core.geography import Coordinate
from sallang.weather.open_meteo import OpenMeteoClient
from sallang.weather.open_meteo_parsing import parse_model_series, parse_response
from sallang.weather.providers import WeatherProviderError
from sallang.weather.readings import Reading
from tests.factories.weather import create_hour

CENTER = Coordinate(lat=37.5336, lon=127.0466)


def create_response(**columns):
    hourly = {"time": [int(create_hour(12).timestamp())], **columns}
    return httpx.Response(200, json={"utc_offset_seconds": 0, "hourly_units": {}, "hourly": hourly})


@pytest.fixture
def create_open_meteo(create_http_client):
    def create_client(response):
        http_client, requests = create_http_client(response)
        client = OpenMeteoClient(
            http_client, "https://forecast.test", "https://air.test", SecretStr("key")
        )
        return client, requests

    return create_client


@pytest.mark.parametrize(
    ("source", "model_id"),
    [
        ("ecmwf", "ecmwf_ifs025"),
        ("gfs", "gfs_seamless"),
        ("icon", "icon_seamless"),
        ("jma", "jma_seamless"),
    ],
)
def test_request_names_one_model(create_open_meteo, source, model_id):
    open_meteo, requests = create_open_meteo(create_response(temperature_2m=[3]))

    open_meteo.fetch_model_forecast(source, CENTER)

    assert [request.url.params["models"] for request in requests] == [model_id]


def test_key_is_sent_in_a_header(create_open_meteo):
    open_meteo, requests = create_open_meteo(create_response(pm10=[3]))

    open_meteo.fetch_air_quality(CENTER)

    assert (requests[0].url.host, requests[0].headers["x-api-key"]) == ("air.test", "key")


@pytest.mark.parametrize(
    ("code", "expected_type"),
    [(3, "none"), (48, "none"), (51, "rain"), (67, "rain"), (71, "snow"), (86, "snow")],
)
def test_weather_code_gives_the_precipitation_type(create_open_meteo, code, expected_type):
    response = create_response(temperature_2m=[3], weather_code=[code])

    series = create_open_meteo(response)[0].fetch_model_forecast("gfs", CENTER)

    assert series[create_hour(12)].precipitation_type == expected_type


@pytest.mark.parametrize(
    "response",
    [
        httpx.Response(400, json={"error": True, "reason": "Invalid model"}),
        httpx.Response(200, content=b'{"latitude":37.5,"hourly":{"time":[17'),
        httpx.Response(200, json=[]),
        create_response(temperature_2m=[1, 2]),
        create_response(temperature_2m=[None], precipitation=[0]),
        httpx.ConnectTimeout("timeout"),
    ],
)
def test_unusable_response_is_a_failure(create_open_meteo, response):
    with pytest.raises(WeatherProviderError):
        create_open_meteo(response)[0].fetch_model_forecast("gfs", CENTER)


@pytest.mark.parametrize(
    ("status", "reason", "is_exceeded"),
    [
        (429, "Daily API request limit exceeded.", True),
        (403, "Your API key is over quota.", True),
        (429, "Minutely API request limit exceeded.", False),
        (429, "Too many concurrent requests", False),
    ],
)
def test_only_a_daily_or_monthly_limit_ends_the_days_calls(
    create_open_meteo, status, reason, is_exceeded
):
    open_meteo, _ = create_open_meteo(httpx.Response(status, json={"reason": reason}))

    with pytest.raises(WeatherProviderError) as failure:
        open_meteo.fetch_model_forecast("gfs", CENTER)

    assert failure.value.is_daily_quota_exceeded is is_exceeded


@pytest.mark.parametrize("variable", ["precipitation", "precipitation_probability", "snowfall"])
def test_value_for_the_preceding_hour_moves_to_its_start(create_open_meteo, variable):
    times = [int(create_hour(hour).timestamp()) for hour in (12, 13)]
    response = create_response(time=times, temperature_2m=[3, 4], **{variable: [0, 20]})

    series = create_open_meteo(response)[0].fetch_model_forecast("gfs", CENTER)

    assert series[create_hour(12)] == Reading(temperature=3, **{variable: 20})


def test_recorded_models_are_read_by_suffix(create_open_meteo, load_recording):
    open_meteo, _ = create_open_meteo(load_recording("open_meteo_multi_model_berlin.json"))

    first_hour = datetime.fromisoformat("2026-10-01T00:00+02:00")
    temperatures = {
        source: open_meteo.fetch_model_forecast(source, CENTER)[first_hour].temperature
        for source in ["ecmwf", "gfs", "icon"]
    }

    assert temperatures == {"ecmwf": 16.6, "gfs": 17.5, "icon": 17.3}


def test_recorded_local_times_take_the_response_offset(create_open_meteo, load_recording):
    open_meteo, _ = create_open_meteo(load_recording("open_meteo_multi_model_current_zurich.json"))

    series = open_meteo.fetch_model_forecast("gfs", CENTER)

    reading = series[datetime.fromisoformat("2026-10-03T11:00Z")]
    assert (reading.temperature, reading.sky) == (20.9, "overcast")


def test_recorded_jma_has_no_probability_and_converted_wind(load_recording):
    response = parse_response(load_recording("open_meteo_jma_two_locations_japan.json").content)

    series = parse_model_series(response, "jma_msm")

    assert series[datetime.fromisoformat("2026-09-10T00:00+09:00")] == Reading(
        temperature=27.7,
        wind_speed=15.5 / 3.6,
        precipitation=0,
        precipitation_type="none",
        sky="clear",
        weather_code=1,
    )


def test_recorded_single_model_has_no_suffix(create_open_meteo, load_recording):
    recording = load_recording("open_meteo_one_model_covering.json")

    series = create_open_meteo(recording)[0].fetch_model_forecast("gfs", CENTER)

    temperatures = [reading.temperature for reading in series.values()]
    assert temperatures == recording.json()["hourly"]["temperature_2m"]


def test_recorded_air_quality_is_read(create_open_meteo, load_recording):
    open_meteo, _ = create_open_meteo(load_recording("open_meteo_air_quality_netherlands.json"))

    series = open_meteo.fetch_air_quality(CENTER)

    assert series[datetime.fromisoformat("2026-10-02T22:00Z")] == Reading(pm10=25.1, pm2_5=20.5)
