"""Assembly of a cell's forecast and walk advice from its feeds."""

from collections.abc import Mapping
from datetime import datetime

from sallang.weather.agreement import summarize_agreement
from sallang.weather.feeds import SOURCE_BY_MODEL_FEED
from sallang.weather.models import Feed
from sallang.weather.readings import HOUR, ForecastSource, Reading, Series, combine_series
from sallang.weather.schemas import (
    ForecastResponse,
    HourlyForecast,
    Observation,
    SourceForecast,
    WalkAdvice,
    WalkWindow,
)
from sallang.weather.situations import assess_hours
from sallang.weather.walk_window import find_walk_window, is_advice_for_tomorrow

FORECAST_HOUR_COUNT = 24
MAX_OBSERVATION_AGE = 2 * HOUR
KMA_FEEDS_BY_PRECEDENCE = [Feed.KMA_OBSERVATION, Feed.KMA_NOWCAST, Feed.KMA_FORECAST]


def _get_probability(reading: Reading) -> int | None:
    probability = reading.precipitation_probability
    return None if probability is None else round(probability)


def _build_source_forecast(
    source: ForecastSource, series: Series, hours: list[datetime]
) -> SourceForecast:
    if not any(hour in series for hour in hours):
        return SourceForecast(source=source, is_available=False, hourly_forecasts=[])
    readings = [series.get(hour, Reading()) for hour in hours]
    hourly_forecasts = [
        HourlyForecast(
            time=hour,
            temperature=reading.temperature,
            precipitation_probability=_get_probability(reading),
        )
        for hour, reading in zip(hours, readings, strict=True)
    ]
    return SourceForecast(source=source, is_available=True, hourly_forecasts=hourly_forecasts)


def _find_observation(series: Series, current_hour: datetime) -> Observation | None:
    observations = (
        Observation(temperature=reading.temperature, observed_at=hour)
        for hour, reading in series.items()
        if reading.temperature is not None
        and current_hour - MAX_OBSERVATION_AGE <= hour <= current_hour
    )
    return max(observations, key=lambda observation: observation.observed_at, default=None)


def _to_walk_window(window: range | None) -> WalkWindow | None:
    if window is None:
        return None
    return WalkWindow(start_time=f"{window.start:02}:00", end_time=f"{window.stop:02}:00")


def _find_temperature_source(
    series_by_source: Mapping[ForecastSource, Series], hour: datetime
) -> ForecastSource:
    return next(
        source
        for source, series in series_by_source.items()
        if hour in series and series[hour].temperature is not None
    )


def _build_hourly_advice(
    series_by_source: Mapping[ForecastSource, Series], air_quality: Series, hours: list[datetime]
) -> list[WalkAdvice]:
    combined_series = combine_series([*series_by_source.values(), air_quality])
    assessments = assess_hours(combined_series)
    return [
        WalkAdvice(
            time=hour,
            source=_find_temperature_source(series_by_source, hour),
            temperature=assessment.temperature,
            precipitation_probability=_get_probability(combined_series[hour]),
            condition=assessment.condition,
            situation=assessment.situation,
            rating=assessment.rating,
            has_asphalt_warning=assessment.has_asphalt_warning,
            recommended_window=_to_walk_window(find_walk_window(assessments, hour)),
            is_window_tomorrow=is_advice_for_tomorrow(hour),
        )
        for hour in hours
        if (assessment := assessments.get(hour))
    ]


def build_forecast(
    series_by_feed: Mapping[Feed, Series], current_hour: datetime, *, is_pending: bool
) -> ForecastResponse:
    """`series_by_feed` holds only the feeds that are not stale. `current_hour` is in Seoul."""
    hours = [current_hour + offset * HOUR for offset in range(FORECAST_HOUR_COUNT)]
    kma_series = combine_series([series_by_feed.get(feed, {}) for feed in KMA_FEEDS_BY_PRECEDENCE])
    series_by_source = {ForecastSource.KMA: kma_series} | {
        source: series_by_feed.get(feed, {}) for feed, source in SOURCE_BY_MODEL_FEED.items()
    }
    # An observation alone is not a forecast to compare or to choose a window from.
    compared_series = dict(series_by_source)
    if Feed.KMA_FORECAST not in series_by_feed:
        compared_series[ForecastSource.KMA] = {}
    sources = [_build_source_forecast(*item, hours) for item in compared_series.items()]

    hourly_advice = []
    if any(source.is_available for source in sources):
        air_quality = series_by_feed.get(Feed.AIR_QUALITY, {})
        hourly_advice = _build_hourly_advice(series_by_source, air_quality, hours)
    observations = series_by_feed.get(Feed.KMA_OBSERVATION, {})
    return ForecastResponse(
        start_time=current_hour,
        sources=sources,
        agreement=summarize_agreement(sources),
        observation=_find_observation(observations, current_hour),
        walk_advice=next((item for item in hourly_advice if item.time == current_hour), None),
        hourly_advice=hourly_advice,
        is_pending=is_pending,
    )
