import uuid
from datetime import datetime

from pydantic import Field

from sallang.core.geography import Coordinate
from sallang.core.idempotency import CreationRequest
from sallang.core.schemas import ApiModel
from sallang.media.schemas import PhotoUrls
from sallang.place_reports.fields import Address, ClosureRules, FreeText, Phone, PlaceName
from sallang.place_reports.models import ErrorReportStatus
from sallang.place_reports.proposals import Proposal
from sallang.places.admission import AdmissionPolicy
from sallang.places.enums import Category, Parking, PlaceStatus
from sallang.places.hours import HolidayHours, WeeklyHours
from sallang.places.schemas import PlaceSummary


class PlaceDescription(Coordinate):
    """Each attribute is an attribute of `Place`."""

    name: PlaceName
    category: Category
    address: Address = Field(default="", description="Empty stands for the point's region.")
    phone: Phone | None = None
    parking: Parking = Parking.UNKNOWN
    pet_policy: FreeText | None = None
    admission_policy: AdmissionPolicy = Field(default_factory=AdmissionPolicy)
    hours: WeeklyHours | None = None
    holiday_hours: HolidayHours | None = None
    closure_rules: ClosureRules = Field(default_factory=list)
    photo_urls: PhotoUrls = Field(default_factory=list)


class PlaceRegistration(PlaceDescription, CreationRequest):
    pass


class SimilarPlaceQuery(Coordinate):
    name: PlaceName


class SimilarPlaces(ApiModel):
    items: list[PlaceSummary]


class ConfirmationResponse(ApiModel):
    status: PlaceStatus
    confirmation_count: int
    last_confirmed_at: datetime | None


class ErrorReportRequest(CreationRequest):
    place_id: uuid.UUID
    proposal: Proposal
    note: FreeText | None = None


class ErrorReportResponse(ApiModel):
    id: uuid.UUID
    place_id: uuid.UUID
    proposal: Proposal
    note: str | None
    status: ErrorReportStatus
    created_at: datetime
