import threading
from datetime import timedelta
from unittest.mock import DEFAULT, Mock

import pytest
from sqlalchemy import select

from sallang.core.database import MAX_CONCURRENT_REQUEST_SESSIONS
from sallang.core.rate_limits import RateLimit
from sallang.weather import service
from sallang.weather.grid import GridCell, get_cell_center
from sallang.weather.models import CellFeed
from sallang.weather.providers import WeatherProviderError
from sallang.weather.refresh import prune_forecasts, refresh_forecasts
from tests.factories.weather import BUSAN, SEONGSU, create_hour, get_forecast, set_weather
from tests.support import get_error, get_invalid_fields, run_concurrently

# Feeds are fetched in other threads, which need connections of their own.
pytestmark = pytest.mark.commits


@pytest.fixture(autouse=True)
def _wait_for_every_fetch(monkeypatch):
    """Make the results independent of the machine's load."""
    monkeypatch.setattr(service, "MAX_FETCH_WAIT", timedelta(seconds=30))


@pytest.fixture
def fetch_kma_forecast(services):
    provider = services.kma_provider
    provider.fetch_forecast = Mock(wraps=provider.fetch_forecast)
    return provider.fetch_forecast


@pytest.fixture
def fetch_model_forecast(services):
    provider = services.global_model_provider
    provider.fetch_model_forecast = Mock(wraps=provider.fetch_model_forecast)
    return provider.fetch_model_forecast


def get_unavailable_sources(forecast):
    return [source["source"] for source in forecast["sources"] if not source["isAvailable"]]


def test_34_degrees_at_noon_is_a_heat_wave_with_the_evening_suggested(client):
    set_weather(client, temperatures=[34 if hour == 12 else 24 for hour in range(24)])

    advice = get_forecast(client)["walkAdvice"]

    assert advice["situation"] == "heat_wave"
    assert advice["hasAsphaltWarning"]
    assert advice["recommendedWindow"] == {"startTime": "17:00", "endTime": "20:00"}


def test_five_sources_have_24_hours_each(client):
    sources = get_forecast(client)["sources"]

    hour_counts = {source["source"]: len(source["hourlyForecasts"]) for source in sources}
    assert hour_counts == {"kma": 24, "ecmwf": 24, "gfs": 24, "icon": 24, "jma": 24}


def test_missing_probability_stays_null(client):
    set_weather(client, 7)

    assert get_forecast(client)["sources"][4]["hourlyForecasts"][0] == {
        "time": "2027-01-13T12:00:00+09:00",
        "temperature": 7,
        "precipitationProbability": None,
    }


def test_observation_has_its_time(client, clock):
    clock.set_current_time(create_hour(12, 40))
    set_weather(client, 7)

    observation = get_forecast(client)["observation"]

    assert observation == {"temperature": 7, "observedAt": "2027-01-13T12:00:00+09:00"}


@pytest.mark.parametrize("source", ["kma", "icon"])
def test_failed_source_leaves_the_others_and_the_advice(client, source):
    set_weather(client, failingSources=[source])

    forecast = get_forecast(client)

    assert get_unavailable_sources(forecast) == [source]
    assert forecast["walkAdvice"]["situation"] == "fair"


def test_no_source_gives_no_advice(client):
    set_weather(client, failingSources=["kma", "ecmwf", "gfs", "icon", "jma"])

    assert get_forecast(client)["walkAdvice"] is None


def test_request_does_not_wait_for_a_slow_source(client, fetch_kma_forecast, monkeypatch, clock):
    get_forecast(client)
    clock.set_current_time(create_hour(20))
    release = threading.Event()
    fetch_kma_forecast.side_effect = lambda *_: release.wait() and {}
    monkeypatch.setattr(service, "MAX_FETCH_WAIT", timedelta())

    forecast = get_forecast(client)
    release.set()

    assert "kma" in get_unavailable_sources(forecast)
    assert forecast["isPending"]


def test_slow_model_leaves_the_other_models(client, fetch_model_forecast, monkeypatch):
    release = threading.Event()
    fetch_model_forecast.side_effect = lambda source, _: (
        release.wait() and {} if source == "icon" else DEFAULT
    )
    monkeypatch.setattr(service, "MAX_FETCH_WAIT", timedelta())

    for _attempt in range(1000):
        unavailable_sources = get_unavailable_sources(get_forecast(client))
        if unavailable_sources == ["icon"]:
            break
    release.set()

    assert unavailable_sources == ["icon"]


def test_waiting_request_holds_no_database_slot(client, fetch_kma_forecast, database):
    free_slot_counts = []

    def count_free_slots(*_):
        for _attempt in range(3000):
            free_slot_counts.append(database.request_semaphore._value)
            if free_slot_counts[-1] == MAX_CONCURRENT_REQUEST_SESSIONS:
                break
            threading.Event().wait(0.01)
        return {}

    fetch_kma_forecast.side_effect = count_free_slots

    assert not get_forecast(client)["isPending"]
    assert free_slot_counts[-1] == MAX_CONCURRENT_REQUEST_SESSIONS


def test_concurrent_first_requests_fetch_once(client, fetch_kma_forecast):
    forecasts = run_concurrently([lambda: get_forecast(client)] * 8)

    assert fetch_kma_forecast.call_count == 1
    assert [get_unavailable_sources(forecast) for forecast in forecasts] == [[]] * 8


def test_provider_sees_only_the_cell_center(client, fetch_model_forecast):
    get_forecast(client)

    coordinates = [call.args[1] for call in fetch_model_forecast.call_args_list]
    assert coordinates == [get_cell_center(GridCell(61, 126))] * 4


@pytest.mark.parametrize(("hour", "expected_sources"), [(15, []), (19, ["kma"])])
def test_failing_source_is_served_until_it_is_stale(
    client, clock, fetch_kma_forecast, hour, expected_sources
):
    get_forecast(client)
    fetch_kma_forecast.side_effect = WeatherProviderError("failure")
    clock.set_current_time(create_hour(hour))

    assert get_unavailable_sources(get_forecast(client)) == expected_sources


@pytest.mark.parametrize(("minute", "expected_call_count"), [(1, 1), (3, 2)])
def test_failed_fetch_is_retried_after_a_delay(
    client, clock, fetch_kma_forecast, minute, expected_call_count
):
    fetch_kma_forecast.side_effect = WeatherProviderError("failure")
    get_forecast(client)
    clock.set_current_time(create_hour(12, minute))

    get_forecast(client)

    assert fetch_kma_forecast.call_count == expected_call_count


def test_clock_that_is_set_back_fetches_again(client, clock):
    get_forecast(client)
    clock.set_current_time(create_hour(-240))

    assert get_unavailable_sources(get_forecast(client)) == []


@pytest.mark.parametrize(
    ("current_time", "expected_call_count"),
    [(create_hour(14, 9), 1), (create_hour(14, 10), 2), (create_hour(15, 10), 1)],
    ids=["before the next issue", "at the next issue", "cell no longer in use"],
)
def test_schedule_refreshes_due_cells_in_recent_use(
    client, clock, context, fetch_kma_forecast, current_time, expected_call_count
):
    get_forecast(client)
    clock.set_current_time(current_time)

    refresh_forecasts(context)

    assert fetch_kma_forecast.call_count == expected_call_count


def test_slow_feed_ends_its_scheduled_run(client, clock, context, fetch_kma_forecast):
    get_forecast(client)
    get_forecast(client, BUSAN)
    clock.set_current_time(create_hour(14, 10))
    fetch_kma_forecast.reset_mock()
    fetch_kma_forecast.side_effect = lambda *_: clock.set_current_time(create_hour(14, 12)) or {}

    refresh_forecasts(context)

    assert fetch_kma_forecast.call_count == 1


def test_daily_call_limit_stops_fetches(client, settings, fetch_model_forecast):
    settings.open_meteo_daily_call_limit = 5
    get_forecast(client)

    forecast = get_forecast(client, BUSAN)

    assert fetch_model_forecast.call_count == 4
    assert get_unavailable_sources(forecast) == ["ecmwf", "gfs", "icon", "jma"]


def test_open_meteo_quota_resets_at_midnight_utc(client, clock, fetch_model_forecast):
    clock.set_current_time(create_hour(8, 50))
    fetch_model_forecast.side_effect = WeatherProviderError("429", is_daily_quota_exceeded=True)
    get_forecast(client)
    fetch_model_forecast.side_effect = None
    clock.set_current_time(create_hour(9, 10))

    assert get_unavailable_sources(get_forecast(client, BUSAN)) == []


def test_reported_daily_quota_stops_fetches(client, fetch_kma_forecast):
    fetch_kma_forecast.side_effect = WeatherProviderError("22", is_daily_quota_exceeded=True)
    get_forecast(client)

    get_forecast(client, BUSAN)

    assert fetch_kma_forecast.call_count == 1


def test_unused_cell_is_pruned(client, clock, context, session):
    get_forecast(client)
    clock.set_current_time(create_hour(12 + 49))

    prune_forecasts(context)

    assert session.scalars(select(CellFeed)).all() == []


def test_new_cells_are_rate_limited_per_user(client, monkeypatch):
    monkeypatch.setattr(service, "NEW_CELL_LIMIT", RateLimit("cells", 1, timedelta(hours=1)))
    get_forecast(client)

    assert get_error(client.get("/forecast", params=BUSAN)) == (429, "rate_limited")
    assert client.get("/forecast", params=SEONGSU).status_code == 200


def test_coordinate_outside_the_grid_is_refused(client):
    assert get_invalid_fields(client.get("/forecast", params={"lat": 51.5, "lon": 0})) == ["lat"]


@pytest.mark.parametrize("parameters", [SEONGSU, {"lat": 51.5, "lon": 0}, {}])
def test_invalid_token_is_refused_before_validation(anonymous_client, parameters):
    response = anonymous_client.get(
        "/forecast", params=parameters, headers={"Authorization": "Bearer invalid"}
    )

    assert response.status_code == 401
