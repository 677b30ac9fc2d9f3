import uuid
from datetime import date, datetime
from enum import StrEnum

from pydantic import Field

from sallang.core.schemas import ApiModel, ListItemModel
from sallang.medicine_prices.schemas import MedicinePriceGroup
from sallang.places.admission import AdmissionPolicy, Condition, WeightLimit
from sallang.places.business_status import BusinessStatus, StatusChange
from sallang.places.dog_admission import AdmissionTable
from sallang.places.enums import Category, LocationPrecision, Parking, PlaceSource, PlaceStatus
from sallang.places.hours import ClockTime, ClosureRule, HolidayHours, WeeklyHours


class SourceBadge(StrEnum):
    OFFICIAL = "official"
    PUBLIC = "public"
    REPORT = "report"


class PlaceSummary(ListItemModel):
    """What a marker, a popup and a list row show. A null condition is unknown."""

    id: uuid.UUID
    name: str
    category: Category
    lat: float
    lon: float
    location_precision: LocationPrecision
    address: str
    region_label: str
    source: PlaceSource
    status: PlaceStatus
    source_badge: SourceBadge | None
    is_owner_verified: bool
    rating: float | None
    review_count: int
    business_status: BusinessStatus
    next_status_change: StatusChange | None = Field(
        description="When an open place stops being open, or when any other place opens."
    )
    is_open_all_day: bool
    allows_small: bool | None
    allows_medium: bool | None
    allows_large: bool | None
    indoor: bool | None
    leash_required: bool | None
    weight_limit: WeightLimit | None
    conditions_from_reviews: list[Condition]
    admission: AdmissionTable
    pet_policy: str | None


class PlaceDetail(PlaceSummary):
    region1: str
    region2: str
    region3: str
    phone: str | None
    parking: Parking
    photo_urls: list[str]
    admission_policy: AdmissionPolicy = Field(description="The stated policy, without reviews.")
    hours: WeeklyHours | None
    holiday_hours: HolidayHours | None
    closure_rules: list[ClosureRule]
    hours_text: str | None = Field(description="The source's wording, if it could not be parsed.")
    today_hours: HolidayHours = Field(description="After public holidays and closure rules.")
    is_public_holiday: bool
    check_in_time: ClockTime | None
    check_out_time: ClockTime | None
    status_changes: list[StatusChange] = Field(
        description="Every change in the next 7 days. The last one is to `unknown`."
    )
    source_date: date | None
    last_confirmed_at: datetime | None
    confirmation_count: int
    is_saved: bool
    is_creator: bool
    is_owner: bool
    own_review_id: uuid.UUID | None
    own_confirmed_at: datetime | None
    medicine_prices: list[MedicinePriceGroup]


class Cluster(ApiModel):
    lat: float
    lon: float
    place_count: int
    bbox: tuple[float, float, float, float] = Field(
        description="minLon, minLat, maxLon and maxLat of the area that the cluster counts."
    )


class Viewport(ApiModel):
    places: list[PlaceSummary]
    clusters: list[Cluster]
