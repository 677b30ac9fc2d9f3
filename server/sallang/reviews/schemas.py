import uuid
from datetime import datetime
from typing import Annotated

from pydantic import Field

from sallang.core.idempotency import CreationRequest
from sallang.core.schemas import ApiModel
from sallang.core.text import limit_text
from sallang.media.schemas import PhotoUrls
from sallang.places.admission import DogSize
from sallang.reviews.models import Space


class ReviewContent(ApiModel):
    rating: Annotated[int, Field(ge=1, le=5)]
    dog_size: DogSize
    space: Space
    leash_required: bool
    text: Annotated[str, limit_text(10, 1000, is_multiline=True)]
    photo_urls: PhotoUrls = Field(default_factory=list)


class ReviewRequest(ReviewContent, CreationRequest):
    place_id: uuid.UUID


class ReviewResponse(ApiModel):
    id: uuid.UUID
    place_id: uuid.UUID
    author_id: uuid.UUID | None
    author_nickname: str | None = Field(description="Null for a deleted user.")
    is_author: bool
    has_visited: bool = Field(description="Whether the author has recorded a visit to the place.")
    rating: int
    dog_size: DogSize
    space: Space
    leash_required: bool
    text: str
    photo_urls: list[str]
    is_hidden: bool = Field(description="Only its author can read a hidden review.")
    created_at: datetime
    edited_at: datetime | None
    owner_reply: str | None
    owner_replied_at: datetime | None
