import uuid
from datetime import date, datetime
from typing import Annotated

from pydantic import Field

from sallang.core.idempotency import CreationRequest
from sallang.core.schemas import ApiModel
from sallang.core.text import limit_text
from sallang.media.schemas import PhotoUrl
from sallang.owners.models import ClaimStatus
from sallang.place_reports.fields import FreeText
from sallang.place_reports.schemas import PlaceDescription, PlaceRegistration
from sallang.places.schemas import PlaceSummary

MAX_UNANSWERED_REVIEW_COUNT = 100


class ClaimEvidence(ApiModel):
    document_url: PhotoUrl = Field(description="An upload with the purpose `claim_document`.")
    note: FreeText | None = None


class ClaimRequest(ClaimEvidence, CreationRequest):
    place_id: uuid.UUID


class ShopRegistration(PlaceRegistration, ClaimEvidence):
    """`id` becomes the id of both the place and the claim."""


class ShopUpdate(PlaceDescription):
    admits_dogs: bool = Field(
        default=True, description="False refuses every dog size and clears `petPolicy`."
    )


class ClaimResponse(ApiModel):
    id: uuid.UUID
    place_id: uuid.UUID
    status: ClaimStatus
    reason: str | None
    created_at: datetime
    decided_at: datetime | None


class Shop(ApiModel):
    place: PlaceSummary
    claim: ClaimResponse
    unanswered_review_count: int = Field(
        description=f"Counted up to {MAX_UNANSWERED_REVIEW_COUNT}."
    )


class ReplyRequest(ApiModel):
    text: Annotated[str, limit_text(1, 500, is_multiline=True)]


class ActivityCounts(ApiModel):
    view_count: int
    visit_count: int
    review_count: int


class DailyActivity(ActivityCounts):
    day: date


class WeeklyReport(ApiModel):
    days: list[DailyActivity] = Field(description="The 7 days up to `endDate`, oldest first.")
    totals: ActivityCounts
    previous_totals: ActivityCounts = Field(description="Of the 7 days before `days`.")
