import uuid
from datetime import datetime

from sallang.core.schemas import ApiModel
from sallang.moderation.models import ContentType, FlagReason


class FlagRequest(ApiModel):
    content_type: ContentType
    content_id: uuid.UUID
    reason: FlagReason


class FlagResponse(FlagRequest):
    id: uuid.UUID


class BlockResponse(ApiModel):
    id: uuid.UUID
    user_id: uuid.UUID
    nickname: str | None
    created_at: datetime
