"""Conversion of the rows of KMA's VilageFcstInfoService_2.0."""

import re
from collections.abc import Iterable, Mapping
from datetime import datetime
from typing import Any

from sallang.core.clock import SEOUL_TIME_ZONE
from sallang.weather.readings import HOUR, PrecipitationType, Reading, Series, Sky

MISSING_VALUE_MAGNITUDE = 900
# Later hours hold category codes in the fields of the amounts.
FORECAST_HORIZON = 48 * HOUR
NO_AMOUNT_TEXTS = frozenset({"강수없음", "적설없음", "-", None})
NUMBER_PATTERN = re.compile(r"[-+]?[0-9]+(\.[0-9]+)?")

SKY_BY_CODE = {"1": Sky.CLEAR, "3": Sky.PARTLY_CLOUDY, "4": Sky.OVERCAST}
PRECIPITATION_TYPE_BY_CODE = {
    "0": PrecipitationType.NONE,
    **dict.fromkeys(["1", "4", "5"], PrecipitationType.RAIN),
    **dict.fromkeys(["2", "3", "6", "7"], PrecipitationType.SNOW),
}


def parse_number(text: str | None) -> float | None:
    """Return the number that starts `text`, or None for KMA's missing-value markers."""
    match = NUMBER_PATTERN.match(text or "")
    if match is None or abs(float(match[0])) >= MISSING_VALUE_MAGNITUDE:
        return None
    return float(match[0])


def parse_amount(text: str | None) -> float | None:
    """Read a rain or snow amount. A range gives its lower bound, and "under N" half of N."""
    if text in NO_AMOUNT_TEXTS:
        return 0
    amount = parse_number(text)
    return amount / 2 if amount and "미만" in str(text) else amount


def _parse_reading(values: Mapping[str, str | None]) -> Reading:
    rain_category = "PCP" if "PCP" in values else "RN1"
    lightning_current = parse_number(values.get("LGT"))
    return Reading(
        temperature=parse_number(values.get("TMP") or values.get("T1H")),
        humidity=parse_number(values.get("REH")),
        wind_speed=parse_number(values.get("WSD")),
        precipitation_probability=parse_number(values.get("POP")),
        precipitation=parse_amount(values.get(rain_category, "")),
        snowfall=parse_amount(values.get("SNO", "")),
        precipitation_type=PRECIPITATION_TYPE_BY_CODE.get(values.get("PTY") or ""),
        sky=SKY_BY_CODE.get(values.get("SKY") or ""),
        has_lightning=None if lightning_current is None else lightning_current != 0,
    )


def _parse_time(date_text: str, time_text: str) -> datetime:
    return datetime.strptime(date_text + time_text, "%Y%m%d%H%M").replace(tzinfo=SEOUL_TIME_ZONE)


def parse_rows(rows: Iterable[Mapping[str, Any]]) -> Series:
    """Read forecast or observation rows. An hour without a temperature is left out."""
    values_by_hour: dict[datetime, dict[str, str | None]] = {}
    for row in rows:
        base_time = _parse_time(row["baseDate"], row["baseTime"])
        if "obsrValue" in row:
            hour, value = base_time, row["obsrValue"]
        else:
            hour, value = _parse_time(row["fcstDate"], row["fcstTime"]), row["fcstValue"]
        if hour - base_time <= FORECAST_HORIZON:
            values_by_hour.setdefault(hour, {})[row["category"]] = value
    series = {hour: _parse_reading(values) for hour, values in values_by_hour.items()}
    return {hour: reading for hour, reading in series.items() if reading.temperature is not None}
