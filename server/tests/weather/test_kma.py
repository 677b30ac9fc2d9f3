from datetime import datetime

import httpx
import pytest
from hypothesis import given
from hypothesis import strategies as st
from pydantic import SecretStr

from sallang.core.clock import SEOUL_TIME_ZONE
from sallang.weather.grid import GridCell
from sallang.weather.kma import KmaClient
from sallang.weather.kma_parsing import parse_amount, parse_rows
from sallang.weather.providers import WeatherProviderError
from sallang.weather.readings import HOUR, Reading
from tests.factories.weather import create_hour

SEOUL_CELL = GridCell(60, 127)
RECORDING_MIDNIGHT = datetime(2026, 10, 2, tzinfo=SEOUL_TIME_ZONE)


def create_rows(**values):
    times = {"baseDate": "20270113", "baseTime": "1100", "fcstDate": "20270113", "fcstTime": "1200"}
    return [{**times, "category": name, "fcstValue": value} for name, value in values.items()]


def create_response(rows, total_count=None):
    body = {"items": {"item": rows}, "totalCount": total_count or len(rows)}
    return httpx.Response(200, json={"response": {"header": {"resultCode": "00"}, "body": body}})


def create_error_response(code):
    return httpx.Response(200, json={"response": {"header": {"resultCode": code}}})


@pytest.fixture
def create_kma(create_http_client):
    def create_client(*responses):
        http_client, requests = create_http_client(*responses)
        return KmaClient(http_client, "https://kma.test/service", SecretStr("a+b=")), requests

    return create_client


@pytest.mark.parametrize(
    ("method", "current_time", "operation", "base_time"),
    [
        ("fetch_forecast", create_hour(2, 9), "getVilageFcst", "20270112 2300"),
        ("fetch_forecast", create_hour(2, 10), "getVilageFcst", "20270113 0200"),
        ("fetch_observation", create_hour(0, 9), "getUltraSrtNcst", "20270112 2300"),
        ("fetch_observation", create_hour(12, 10), "getUltraSrtNcst", "20270113 1200"),
        ("fetch_nowcast", create_hour(12, 44), "getUltraSrtFcst", "20270113 1130"),
        ("fetch_nowcast", create_hour(12, 45), "getUltraSrtFcst", "20270113 1230"),
    ],
)
def test_latest_published_issue_is_requested(
    create_kma, method, current_time, operation, base_time
):
    kma, requests = create_kma(create_response(create_rows(TMP="3")))

    getattr(kma, method)(SEOUL_CELL, current_time)

    assert requests[0].url.path == f"/service/{operation}"
    assert dict(requests[0].url.params) == {
        "serviceKey": "a+b=",
        "dataType": "JSON",
        "pageNo": "1",
        "numOfRows": "1100",
        "base_date": base_time[:8],
        "base_time": base_time[9:],
        "nx": "60",
        "ny": "127",
    }


def test_late_issue_is_replaced_by_the_previous_one(create_kma):
    kma, requests = create_kma(create_error_response("03"), create_response(create_rows(TMP="3")))

    kma.fetch_forecast(SEOUL_CELL, create_hour(14, 10))

    assert [request.url.params["base_time"] for request in requests] == ["1400", "1100"]


@pytest.mark.parametrize(
    ("response", "message"),
    [
        (create_response(create_rows(TMP="3"), total_count=1052), "1 of 1052 rows"),
        (create_response([{"category": "TMP"}]), "malformed row"),
        (httpx.ReadTimeout("timeout"), "ReadTimeout"),
    ],
)
def test_unusable_response_is_a_failure(create_kma, response, message):
    with pytest.raises(WeatherProviderError, match=message):
        create_kma(response)[0].fetch_forecast(SEOUL_CELL, create_hour(12))


def test_code_22_reports_the_daily_quota(create_kma):
    with pytest.raises(WeatherProviderError) as failure:
        create_kma(create_error_response("22"))[0].fetch_forecast(SEOUL_CELL, create_hour(12))

    assert failure.value.is_daily_quota_exceeded


def test_missing_key_names_its_setting(create_http_client):
    kma = KmaClient(create_http_client()[0], "https://kma.test", service_key=None)

    with pytest.raises(WeatherProviderError, match="DATA_PORTAL_SERVICE_KEY"):
        kma.fetch_forecast(SEOUL_CELL, create_hour(12))


@pytest.mark.parametrize(
    ("text", "expected_amount"),
    [
        ("강수없음", 0),
        ("적설없음", 0),
        ("-", 0),
        (None, 0),
        ("1mm 미만", 0.5),
        ("1.0mm 미만", 0.5),
        ("0.5cm 미만", 0.25),
        ("15.0mm", 15),
        ("30.0~50.0mm", 30),
        ("50.0mm 이상", 50),
        ("5.0cm 이상", 5),
        ("0.4", 0.4),
        ("-998.9", None),
    ],
)
def test_amount_text_is_read(text, expected_amount):
    assert parse_amount(text) == expected_amount


@given(st.text())
def test_any_amount_text_gives_a_bounded_number_or_none(text):
    assert abs(parse_amount(text) or 0) < 900


@pytest.mark.parametrize(
    ("code", "expected_type"),
    list(enumerate(["none", "rain", "snow", "snow", "rain", "rain", "snow", "snow"])),
)
def test_precipitation_code_is_read(code, expected_type):
    series = parse_rows(create_rows(TMP="0", PTY=str(code)))

    assert series[create_hour(12)].precipitation_type == expected_type


def test_lightning_current_is_lightning():
    assert parse_rows(create_rows(T1H="25", LGT="31"))[create_hour(12)].has_lightning


def test_recorded_forecast_gives_its_first_48_hours(create_kma, load_recording):
    kma, _ = create_kma(load_recording("kma_vilage_fcst_seoul_20261001_2300_full.json"))

    series = kma.fetch_forecast(SEOUL_CELL, RECORDING_MIDNIGHT)

    assert list(series) == [RECORDING_MIDNIGHT + offset * HOUR for offset in range(48)]
    assert series[RECORDING_MIDNIGHT] == Reading(
        temperature=14,
        humidity=55,
        wind_speed=1.2,
        precipitation_probability=0,
        precipitation=0,
        snowfall=0,
        precipitation_type="none",
        sky="clear",
    )


def test_recorded_nowcast_gives_six_hours_without_lightning(create_kma, load_recording):
    kma, _ = create_kma(load_recording("kma_ultra_srt_fcst_seoul_20261002_0000.json"))

    series = kma.fetch_nowcast(SEOUL_CELL, RECORDING_MIDNIGHT)

    assert [reading.has_lightning for reading in series.values()] == [False] * 6
    assert series[RECORDING_MIDNIGHT + HOUR].temperature == 15


def test_recorded_observation_is_keyed_by_its_observation_time(create_kma, load_recording):
    kma, _ = create_kma(load_recording("kma_ultra_srt_ncst_seoul_20261002_0000.json"))

    assert kma.fetch_observation(SEOUL_CELL, RECORDING_MIDNIGHT + HOUR) == {
        RECORDING_MIDNIGHT: Reading(
            temperature=15.2,
            humidity=37,
            wind_speed=3.7,
            precipitation=0,
            precipitation_type="none",
        )
    }


@pytest.mark.parametrize(
    ("file_name", "status_code", "message"),
    [
        ("kma_ultra_srt_ncst_missing_values.json", 200, "no temperature"),
        ("kma_error_03_no_data.json", 200, "error 03"),
        ("kma_error_10_base_time_too_old.json", 200, "error 10"),
        ("kma_gateway_error_30_http200.xml", 200, "error 30"),
        ("kma_gateway_error_30_http403.json", 403, "error 30"),
        ("kma_apihub_error_http401.json", 401, "HTTP 401"),
    ],
)
def test_recorded_failure_is_reported(create_kma, load_recording, file_name, status_code, message):
    kma, _ = create_kma(load_recording(file_name, status_code))

    with pytest.raises(WeatherProviderError, match=message):
        kma.fetch_observation(SEOUL_CELL, RECORDING_MIDNIGHT)
