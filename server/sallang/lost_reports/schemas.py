import uuid
from datetime import datetime
from typing import Annotated, Literal

from pydantic import Field

from sallang.core.geography import Coordinate
from sallang.core.idempotency import CreationRequest
from sallang.core.schemas import ApiModel, RequestTime
from sallang.core.text import limit_text
from sallang.lost_reports.models import LostReportStatus
from sallang.media.schemas import PhotoUrl
from sallang.places.admission import DogSize


class LostReportTexts(ApiModel):
    landmark: Annotated[str, limit_text(0, 40)] = ""
    description: Annotated[str, limit_text(0, 1000, is_multiline=True)] = ""
    contact: Annotated[str, limit_text(1, 80)]


class LostReportCreation(LostReportTexts, CreationRequest):
    dog_id: uuid.UUID
    last_seen: Coordinate
    last_seen_at: RequestTime
    photo_url: PhotoUrl | None = Field(None, description="Becomes the dog's profile photo.")


class LostReportResolution(ApiModel):
    status: Literal["found", "closed"]


class LostDog(ApiModel):
    id: uuid.UUID
    name: str
    size: DogSize
    breed: str | None
    weight_kg: float | None
    photo_url: str | None


class LostReportResponse(ApiModel):
    id: uuid.UUID
    status: LostReportStatus
    dog: LostDog
    last_seen: Coordinate = Field(description="Rounded to about 100 m, except for the care team.")
    last_seen_at: datetime
    region_label: str
    region_label_en: str
    landmark: str
    description: str
    contact: str
    phone_number: str | None = Field(description="The dialable number in `contact`.")
    flyer_url: str | None = Field(description="Relative to the API's address. Null once ended.")
    page_url: str
    author_id: uuid.UUID
    author_nickname: str | None
    is_author: bool
    is_care_team: bool
    is_hidden: bool
    created_at: datetime
    expires_at: datetime


class SightingCreation(CreationRequest):
    location: Coordinate
    seen_at: RequestTime
    note: Annotated[str, limit_text(0, 200, is_multiline=True)] = ""


class SightingResponse(ApiModel):
    id: uuid.UUID
    lat: float
    lon: float
    region_label: str
    region_label_en: str
    seen_at: datetime
    note: str
    author_id: uuid.UUID
    author_nickname: str | None
    is_author: bool
