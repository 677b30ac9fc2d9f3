"""How far the sources agree."""

from sallang.weather.schemas import HourlyForecast, SourceAgreement, SourceForecast

LIKELY_PRECIPITATION_PERCENT = 50


def _get_temperature_spread(forecasts: tuple[HourlyForecast, ...]) -> float:
    temperatures = [item.temperature for item in forecasts if item.temperature is not None]
    return max(temperatures, default=0) - min(temperatures, default=0)


def _count_likely_precipitation(forecasts: tuple[HourlyForecast, ...]) -> int:
    return sum(
        (item.precipitation_probability or 0) >= LIKELY_PRECIPITATION_PERCENT for item in forecasts
    )


def summarize_agreement(sources: list[SourceForecast]) -> SourceAgreement | None:
    rows = [source.hourly_forecasts for source in sources if source.is_available]
    if len(rows) < 2:
        return None
    columns = list(zip(*rows, strict=True))
    wettest_column = max(columns, key=_count_likely_precipitation)
    precipitation_source_count = _count_likely_precipitation(wettest_column)
    return SourceAgreement(
        source_count=len(rows),
        max_temperature_spread=round(max(map(_get_temperature_spread, columns)), 1),
        precipitation_time=wettest_column[0].time if precipitation_source_count else None,
        precipitation_source_count=precipitation_source_count,
        probability_source_count=sum(
            any(item.precipitation_probability is not None for item in row) for row in rows
        ),
    )
