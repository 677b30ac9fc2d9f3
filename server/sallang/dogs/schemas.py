import unicodedata
import uuid
from datetime import date, datetime
from enum import StrEnum
from typing import Annotated

from fastapi import Query
from pydantic import AfterValidator, Field

from sallang.core.idempotency import CreationRequest
from sallang.core.schemas import ApiModel, RequestDate
from sallang.core.text import limit_text
from sallang.dogs.models import CareRole
from sallang.media.schemas import PhotoUrl
from sallang.places.admission import DogSize
from sallang.places.dog_admission import WEIGHT_DECIMAL_PLACES


def round_weight(weight_kg: float) -> float:
    return round(weight_kg, WEIGHT_DECIMAL_PLACES)


def normalize_invite_code(code: str) -> str:
    """Ignore letter case, character width, spaces and hyphens."""
    return unicodedata.normalize("NFKC", code).upper().replace(" ", "").replace("-", "")


DogName = Annotated[str, limit_text(1, 20)]
DogIdFilter = Annotated[uuid.UUID | None, Query(alias="dogId")]
Breed = Annotated[str, limit_text(0, 30)]
WeightKg = Annotated[float, Field(ge=0.1, le=120), AfterValidator(round_weight)]


class DogFields(ApiModel):
    name: DogName
    size: DogSize = Field(description="Replaced by the size class of `weightKg`, if that is set.")
    breed: Breed | None = None
    birthday: RequestDate | None = None
    weight_kg: WeightKg | None = None
    photo_url: PhotoUrl | None = None


class DogCreation(DogFields, CreationRequest):
    pass


class DogResponse(ApiModel):
    id: uuid.UUID
    name: str
    size: DogSize
    breed: str | None
    birthday: date | None
    weight_kg: float | None
    photo_url: str | None
    role: CareRole = Field(description="The requesting user's role.")
    member_count: int


class MemberResponse(ApiModel):
    user_id: uuid.UUID
    nickname: str | None
    role: CareRole
    joined_at: datetime


class OwnershipTransfer(ApiModel):
    user_id: uuid.UUID


class InviteCreation(CreationRequest):
    dog_id: uuid.UUID


class InviteAcceptance(ApiModel):
    code: Annotated[str, limit_text(1, 20), AfterValidator(normalize_invite_code)]


class InviteStatus(StrEnum):
    PENDING = "pending"
    USED = "used"
    EXPIRED = "expired"


class InviteResponse(ApiModel):
    id: uuid.UUID
    code: str
    dog_id: uuid.UUID
    dog_name: str
    status: InviteStatus
    created_at: datetime
    expires_at: datetime
    used_by_nickname: str | None
