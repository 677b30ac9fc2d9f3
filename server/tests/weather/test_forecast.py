from sallang.weather.forecast import build_forecast
from sallang.weather.models import Feed
from sallang.weather.readings import Reading, keep_recent_hours
from tests.factories.weather import create_hour


def create_series(hours=range(12, 60), **values):
    return {create_hour(hour): Reading(**values) for hour in hours}


def build_noon_forecast(kma=None, observation=None, **global_models):
    series_by_feed = {Feed(name): series for name, series in global_models.items()}
    if kma:
        series_by_feed[Feed.KMA_FORECAST] = kma
    if observation:
        series_by_feed[Feed.KMA_OBSERVATION] = observation
    return build_forecast(series_by_feed, create_hour(12), is_pending=False)


def test_advice_credits_the_source_of_its_temperature():
    forecast = build_noon_forecast(
        observation=create_series([12], humidity=40), gfs=create_series(temperature=21)
    )

    assert forecast.walk_advice.source == "gfs"


def test_kma_value_wins_over_other_sources():
    forecast = build_noon_forecast(
        kma=create_series(temperature=20), ecmwf=create_series(temperature=35)
    )

    assert (forecast.walk_advice.situation, forecast.walk_advice.source) == ("fair", "kma")


def test_value_that_kma_lacks_comes_from_another_source():
    forecast = build_noon_forecast(
        kma=create_series(temperature=20), gfs=create_series(temperature=21, weather_code=95)
    )

    assert forecast.walk_advice.situation == "thunderstorm"


def test_observation_supplies_the_hour_that_the_newest_forecast_lacks():
    forecast = build_noon_forecast(
        kma=create_series(range(13, 60), temperature=20),
        observation=create_series([12], temperature=19.5),
    )

    assert forecast.sources[0].hourly_forecasts[0].temperature == 19.5


def test_observation_alone_gives_no_advice():
    forecast = build_noon_forecast(observation=create_series([12], temperature=20))

    assert forecast.walk_advice is None
    assert not forecast.sources[0].is_available


def test_forecast_without_the_current_hour_gives_no_advice():
    assert build_noon_forecast(kma=create_series(range(13, 60), temperature=20)).walk_advice is None


def test_old_observation_is_not_reported():
    assert build_noon_forecast(observation=create_series([9], temperature=20)).observation is None


def test_advice_from_20_00_is_for_tomorrow():
    hourly_advice = build_noon_forecast(kma=create_series(temperature=20)).hourly_advice

    assert [item.time.hour for item in hourly_advice if item.is_window_tomorrow] == [20, 21, 22, 23]


def test_agreement_names_the_hour_at_which_most_sources_expect_precipitation():
    dry_series = create_series(temperature=20, precipitation_probability=10)
    forecast = build_noon_forecast(
        kma=dry_series | create_series([14, 16], temperature=20, precipitation_probability=60),
        ecmwf=dry_series | create_series([16], temperature=20, precipitation_probability=50),
        gfs=dry_series,
        jma=create_series(temperature=22.5),
    )

    assert forecast.agreement.model_dump(by_alias=False) == {
        "source_count": 4,
        "max_temperature_spread": 2.5,
        "precipitation_time": create_hour(16),
        "precipitation_source_count": 2,
        "probability_source_count": 3,
    }


def test_single_source_has_no_agreement():
    assert build_noon_forecast(kma=create_series(temperature=20)).agreement is None


def test_new_issue_keeps_the_last_six_hours_of_the_old_one():
    old_series = create_series(range(24), temperature=1)
    new_series = create_series([15], temperature=2)

    series = keep_recent_hours(old_series, new_series, create_hour(14, 10))

    assert [hour.hour for hour in series] == list(range(8, 16))
