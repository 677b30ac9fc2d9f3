import uuid
from datetime import datetime

from pydantic import Field

from sallang.core.schemas import ApiModel


class ReferralResponse(ApiModel):
    id: uuid.UUID
    nickname: str = Field(description="The user who signed up.")
    created_at: datetime
