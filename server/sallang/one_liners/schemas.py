import uuid
from datetime import datetime
from typing import Annotated

from pydantic import Field

from sallang.core.idempotency import CreationRequest
from sallang.core.schemas import ApiModel
from sallang.core.text import limit_text


class OneLinerRequest(CreationRequest):
    place_id: uuid.UUID
    text: Annotated[str, limit_text(1, 60)]


class OneLinerResponse(ApiModel):
    id: uuid.UUID
    text: str
    is_author: bool
    created_at: datetime = Field(description="Only its day in Asia/Seoul is meaningful.")
