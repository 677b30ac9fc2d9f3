"""Builds `PlaceSummary` from a narrow row, which is much cheaper than loading a `Place`."""

from collections.abc import Sequence
from datetime import datetime
from functools import lru_cache
from typing import Any

from sqlalchemy import Label, Text, cast, type_coerce
from sqlalchemy.orm import InstrumentedAttribute

from sallang.places.admission import EffectiveAdmission
from sallang.places.business_status import BusinessStatus, StatusSummary, summarize_status
from sallang.places.dog_admission import build_admission_table
from sallang.places.enums import PlaceSource, PlaceStatus
from sallang.places.models import Place
from sallang.places.schemas import PlaceSummary, SourceBadge
from sallang.places.timetable import decode_timetable


def _as_text(column: InstrumentedAttribute[Any]) -> Label[str]:
    """Leave the conversion of an enum to Pydantic, which is faster at it."""
    return type_coerce(column, Text).label(column.key)


# A statement selects these first, and may add its own columns after them.
SUMMARY_COLUMNS = (
    Place.id,
    Place.name,
    _as_text(Place.category),
    Place.lat,
    Place.lon,
    _as_text(Place.location_precision),
    Place.address,
    Place.region_label,
    _as_text(Place.source),
    _as_text(Place.status),
    Place.pet_policy,
    Place.rating_count.label("review_count"),
    Place.rating_sum,
    Place.verified_owner_id.is_not(None).label("is_owner_verified"),
    Place.left_official_list_at.is_not(None).label("has_left_official_list"),
    cast(Place.effective_admission_json, Text).label("effective_admission"),
    Place.encoded_timetable,
)
_SUMMARY_KEYS = [column.key for column in SUMMARY_COLUMNS]
_PERMANENTLY_CLOSED = StatusSummary(BusinessStatus.CLOSED, None, is_open_all_day=False)

_BADGES_BY_SOURCE = {
    PlaceSource.OFFICIAL: SourceBadge.OFFICIAL,
    PlaceSource.PUBLIC: SourceBadge.PUBLIC,
    PlaceSource.REPORT: SourceBadge.REPORT,
    PlaceSource.OWNER: SourceBadge.REPORT,
}


def _get_source_badge(fields: dict[str, Any]) -> SourceBadge | None:
    source = fields["source"]
    if source == PlaceSource.OFFICIAL and fields["has_left_official_list"]:
        return None
    if source == PlaceSource.OWNER and fields["is_owner_verified"]:
        return None
    return _BADGES_BY_SOURCE[source]


@lru_cache(maxsize=1024)
def _get_admission_fields(admission_json: str, status: str) -> dict[str, Any]:
    """Memoised, because the whole country has only a few hundred distinct policies."""
    admission = EffectiveAdmission.model_validate_json(admission_json)
    return dict(admission, admission=build_admission_table(admission, PlaceStatus(status)))


@lru_cache(maxsize=8192)
def _summarize_encoded_status(encoded_timetable: str | None, minute: datetime) -> StatusSummary:
    """Memoised, because many places have the same hours."""
    timetable = decode_timetable(encoded_timetable) if encoded_timetable else None
    return summarize_status(timetable, minute)


def get_summary_fields(row: Sequence[Any], current_time: datetime) -> dict[str, Any]:
    fields: dict[str, Any] = dict(zip(_SUMMARY_KEYS, row, strict=False))
    if fields["status"] == PlaceStatus.CLOSED:
        status = _PERMANENTLY_CLOSED
    else:
        minute = current_time.replace(second=0, microsecond=0)
        status = _summarize_encoded_status(fields["encoded_timetable"], minute)
    review_count = fields["review_count"]
    fields.update(
        _get_admission_fields(fields["effective_admission"], fields["status"]),
        source_badge=_get_source_badge(fields),
        rating=round(fields["rating_sum"] / review_count, 1) if review_count else None,
        business_status=status.status,
        next_status_change=status.next_change,
        is_open_all_day=status.is_open_all_day,
    )
    return fields


def build_summary(row: Sequence[Any], current_time: datetime) -> PlaceSummary:
    """`row` starts with `SUMMARY_COLUMNS`."""
    return PlaceSummary.model_validate(get_summary_fields(row, current_time))
