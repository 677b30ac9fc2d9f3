import uuid
from datetime import datetime

from sallang.core.geography import Coordinate
from sallang.core.idempotency import CreationRequest


class WalkPinRequest(Coordinate, CreationRequest):
    pass


class WalkPinResponse(Coordinate):
    id: uuid.UUID
    created_at: datetime
