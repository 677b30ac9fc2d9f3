import uuid
from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator, Field

from sallang.care_log.models import EntryType
from sallang.core.idempotency import CreationRequest
from sallang.core.pagination import Page
from sallang.core.schemas import ApiModel, RequestTime
from sallang.core.text import limit_text
from sallang.media.schemas import PhotoUrl

EntryValue = Annotated[
    str, limit_text(0, 500, is_multiline=True), AfterValidator(lambda text: text or None)
]


class EntryFields(ApiModel):
    value: EntryValue | None = None
    occurred_at: RequestTime = Field(alias="at")


class EntryCreation(EntryFields, CreationRequest):
    dog_id: uuid.UUID
    type: EntryType
    photo_url: PhotoUrl | None = Field(default=None, description="A `log_photo` upload.")


class EntryOccurrence(ApiModel):
    dog_id: uuid.UUID
    type: EntryType
    occurred_at: datetime = Field(alias="at")


class EntryResponse(EntryOccurrence):
    id: uuid.UUID
    value: str | None
    photo_url: str | None
    author_id: uuid.UUID | None
    author_nickname: str | None


class LogDay(Page[EntryResponse]):
    """One day's entries, newest first."""

    previous_entries: list[EntryOccurrence] = Field(
        description="Each dog's last poop, pee and meal in the 7 days before the day."
    )
