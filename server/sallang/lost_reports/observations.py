"""The location and time of an observation, which reports and sightings share."""

from datetime import datetime, timedelta
from typing import Any

from sallang.core.errors import FieldError
from sallang.core.geography import Coordinate
from sallang.regions.models import Region
from sallang.regions.service import create_outside_korea_error

MAX_CLOCK_SKEW = timedelta(minutes=5)


def require_past_time(observed_at: datetime, current_time: datetime, field: str) -> None:
    if observed_at > current_time + MAX_CLOCK_SKEW:
        raise FieldError(field, "observed_in_future", f"{field} must not be in the future.")


def get_location_columns(
    coordinate: Coordinate, region: Region | None, field: str
) -> dict[str, Any]:
    """Raises a 422 on `field` if `coordinate` has no `region`."""
    if region is None:
        raise create_outside_korea_error(field, field)
    english_label = ", ".join(filter(None, (region.region3_en, region.region2_en)))
    return {
        "lat": coordinate.lat,
        "lon": coordinate.lon,
        "region_label": region.label,
        "region_label_en": english_label or region.label,
    }
