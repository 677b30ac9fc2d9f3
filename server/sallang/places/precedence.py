"""Field precedence: an owner, then an accepted error report, then an import."""

from enum import StrEnum
from typing import TypedDict

from sallang.places.admission import AdmissionPolicy
from sallang.places.enums import Category, LocationPrecision, Parking
from sallang.places.hours import ClosureRule, HolidayHours, WeeklyHours
from sallang.places.models import Place


class Authority(StrEnum):
    """In ascending order of precedence."""

    IMPORT = "import"
    ERROR_REPORT = "error_report"
    OWNER = "owner"


class PlaceChanges(TypedDict, total=False):
    name: str
    category: Category
    lat: float
    lon: float
    location_precision: LocationPrecision
    address: str
    phone: str | None
    parking: Parking
    photo_urls: list[str]
    pet_policy: str | None
    admission_policy: AdmissionPolicy
    hours: WeeklyHours | None
    holiday_hours: HolidayHours | None
    closure_rules: list[ClosureRule]
    hours_text: str | None
    check_in_time: str | None
    check_out_time: str | None


# Fields that describe one fact share an authority. Any other field is a group of its own.
_GROUPS_BY_FIELD = {
    "lat": "location",
    "lon": "location",
    "location_precision": "location",
    "hours_text": "hours",
}
_RANKS = {authority: rank for rank, authority in enumerate(Authority)}


def _get_group(field: str) -> str:
    return _GROUPS_BY_FIELD.get(field, field)


def can_change_field(place: Place, field: str, authority: Authority) -> bool:
    current_authority = (place.field_authorities or {}).get(_get_group(field), Authority.IMPORT)
    return _RANKS[authority] >= _RANKS[Authority(current_authority)]


def apply_changes(place: Place, changes: PlaceChanges, authority: Authority) -> bool:
    """Assign each field that no higher authority has set, and return whether a value changed.

    The caller then passes the place to `save_place` or `save_places`.
    """
    if "hours" in changes:
        changes = {"hours_text": None, **changes}
    is_unrestricted = not place.field_authorities
    permitted_changes = {
        field: value
        for field, value in changes.items()
        if is_unrestricted or can_change_field(place, field, authority)
    }
    if authority is not Authority.IMPORT:
        new_authorities = {_get_group(field): authority.value for field in permitted_changes}
        place.field_authorities = (place.field_authorities or {}) | new_authorities

    is_changed = False
    for field, value in permitted_changes.items():
        if getattr(place, field) != value:
            setattr(place, field, value)
            is_changed = True
    return is_changed


def release_owner_fields(place: Place) -> None:
    """Keep a former owner's values, and let error reports and imports replace them."""
    place.field_authorities = {
        group: authority
        for group, authority in place.field_authorities.items()
        if authority != Authority.OWNER
    }
