"""Reading one place."""

import uuid
from datetime import datetime
from typing import Any, NamedTuple

from sqlalchemy import bindparam, exists, or_, select
from sqlalchemy.orm import Session

from sallang.core.clock import to_seoul_date
from sallang.core.errors import NotFoundError
from sallang.medicine_prices.summaries import select_price_groups
from sallang.place_reports.models import PlaceConfirmation
from sallang.places.business_status import list_status_changes
from sallang.places.day_types import WEEKDAYS, get_day_closure_mask, is_public_holiday
from sallang.places.enums import Category, PlaceStatus
from sallang.places.hours import HolidayHours
from sallang.places.models import IS_LISTED, Place
from sallang.places.schemas import PlaceDetail
from sallang.places.summaries import SUMMARY_COLUMNS, get_summary_fields
from sallang.places.timetable import decode_timetable, select_day_hours
from sallang.reviews.models import Review
from sallang.saved_places.models import SavedPlace

_user_id = bindparam("user_id", type_=Place.created_by.type)
_SELECT_DETAIL = select(
    *SUMMARY_COLUMNS,
    Place.region1,
    Place.region2,
    Place.region3,
    Place.phone,
    Place.parking,
    Place.photo_urls,
    Place.admission_policy_json.label("admission_policy"),
    Place.hours_json.label("hours"),
    Place.holiday_hours_json.label("holiday_hours"),
    Place.closure_rules_json.label("closure_rules"),
    Place.closure_mask,
    Place.hours_text,
    Place.check_in_time,
    Place.check_out_time,
    Place.source_date,
    Place.last_confirmed_at,
    Place.confirmation_count,
    exists()
    .where(SavedPlace.user_id == _user_id, SavedPlace.place_id == Place.id)
    .label("is_saved"),
    Place.created_by.is_not_distinct_from(_user_id).label("is_creator"),
    Place.verified_owner_id.is_not_distinct_from(_user_id).label("is_owner"),
    select(Review.id)
    .where(Review.author_id == _user_id, Review.place_id == Place.id, Review.merge_rank == 0)
    .label("own_review_id"),
    select(PlaceConfirmation.confirmed_at)
    .where(PlaceConfirmation.user_id == _user_id, PlaceConfirmation.place_id == Place.id)
    .label("own_confirmed_at"),
    select_price_groups(Place.id).label("medicine_prices"),
).where(
    Place.id == bindparam("place_id"),
    or_(Place.status != PlaceStatus.REJECTED, Place.created_by == _user_id),
)
_SELECT_LISTED_PLACE = select(Place).where(Place.id == bindparam("place_id"), IS_LISTED)
_SELECT_LISTED_COLUMNS = _SELECT_LISTED_PLACE.with_only_columns(
    Place.category, Place.created_by, Place.verified_owner_id
)
# FOR NO KEY UPDATE, which does not block inserts that refer to the place.
_LOCK_LISTED_PLACE = _SELECT_LISTED_PLACE.with_for_update(key_share=True).execution_options(
    populate_existing=True
)
_LOCK_LISTED_COLUMNS = _SELECT_LISTED_COLUMNS.with_for_update(key_share=True)


class ListedPlace(NamedTuple):
    category: Category
    created_by: uuid.UUID | None
    verified_owner_id: uuid.UUID | None


def _create_not_found_error(place_id: uuid.UUID) -> NotFoundError:
    return NotFoundError("place_not_found", f"No place has the id {place_id}.")


def get_listed_place(session: Session, place_id: uuid.UUID, *, lock: bool = False) -> Place:
    """Return a pending or active place, or raise a 404. `lock` takes its row lock."""
    statement = _LOCK_LISTED_PLACE if lock else _SELECT_LISTED_PLACE
    place = session.scalar(statement, {"place_id": place_id})
    if place is None:
        raise _create_not_found_error(place_id)
    return place


def require_listed_place(
    session: Session, place_id: uuid.UUID, *, lock: bool = False
) -> ListedPlace:
    """Like `get_listed_place`, for a write that does not need the cost of the whole entity."""
    statement = _LOCK_LISTED_COLUMNS if lock else _SELECT_LISTED_COLUMNS
    row = session.connection().execute(statement, {"place_id": place_id}).first()
    if row is None:
        raise _create_not_found_error(place_id)
    return ListedPlace(*row)


def _get_today_hours(fields: dict[str, Any], current_time: datetime) -> HolidayHours:
    today = to_seoul_date(current_time)
    if fields["status"] == PlaceStatus.CLOSED:
        return "closed"
    if not fields["hours"]:
        return "unknown"
    if fields["closure_mask"] & get_day_closure_mask(today):
        return "closed"
    return select_day_hours(
        fields["hours"],
        fields["holiday_hours"],
        WEEKDAYS[today.weekday()],
        is_holiday=is_public_holiday(today),
    )


def get_place_detail(
    session: Session, place_id: uuid.UUID, user_id: uuid.UUID, current_time: datetime
) -> PlaceDetail:
    """Return the place as `user_id` sees it. Only its creator sees a rejected place."""
    parameters = {"place_id": place_id, "user_id": user_id}
    row = session.connection().execute(_SELECT_DETAIL, parameters).first()
    if row is None:
        raise _create_not_found_error(place_id)
    fields = row._asdict() | get_summary_fields(row, current_time)
    has_timetable = row.encoded_timetable and row.status != PlaceStatus.CLOSED
    timetable = decode_timetable(row.encoded_timetable) if has_timetable else None
    fields.update(
        admission_policy=row.admission_policy or {},
        closure_rules=row.closure_rules or [],
        today_hours=_get_today_hours(fields, current_time),
        is_public_holiday=is_public_holiday(to_seoul_date(current_time)),
        status_changes=list_status_changes(timetable, current_time),
    )
    return PlaceDetail.model_validate(fields)
