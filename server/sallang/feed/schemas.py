import enum
import uuid
from datetime import datetime
from typing import Annotated

from pydantic import Field, StringConstraints, ValidationInfo, field_validator

from sallang.core.idempotency import CreationRequest
from sallang.core.schemas import ApiModel
from sallang.core.text import limit_text
from sallang.feed.models import PostCategory
from sallang.media.schemas import PhotoUrls

MAX_TRADE_PRICE_KRW = 10_000_000

RegionCode = Annotated[str, StringConstraints(pattern=r"^[0-9]{10}$")]


class FeedScope(enum.StrEnum):
    NEIGHBORHOOD = "neighborhood"
    NEARBY = "nearby"


class PostContent(ApiModel):
    category: PostCategory
    text: Annotated[str, limit_text(2, 2000, is_multiline=True)]
    photo_urls: PhotoUrls = Field(default_factory=list)
    price_krw: int | None = Field(
        default=None,
        ge=0,
        le=MAX_TRADE_PRICE_KRW,
        description="Required for a trade, where 0 gives the item away. Ignored otherwise.",
    )

    @field_validator("price_krw")
    @classmethod
    def discard_price_unless_trade(cls, price_krw: int | None, info: ValidationInfo) -> int | None:
        return price_krw if info.data.get("category") is PostCategory.TRADE else None


class PostRequest(CreationRequest, PostContent):
    region_code: RegionCode


class SoldStateRequest(ApiModel):
    is_sold: bool


class AuthoredResponse(ApiModel):
    """`authorId` and `authorNickname` are null once the author has deleted their account."""

    id: uuid.UUID
    author_id: uuid.UUID | None
    author_nickname: str | None
    is_author: bool
    text: str
    created_at: datetime
    edited_at: datetime | None


class PostResponse(AuthoredResponse):
    category: PostCategory
    area: str
    area_en: str = Field(description="Equal to `area` if there is no English name.")
    photo_urls: list[str]
    price_krw: int | None
    is_sold: bool
    comment_count: int


class CommentContent(ApiModel):
    text: Annotated[str, limit_text(1, 500, is_multiline=True)]


class CommentRequest(CreationRequest, CommentContent):
    post_id: uuid.UUID


class CommentResponse(AuthoredResponse):
    post_id: uuid.UUID
