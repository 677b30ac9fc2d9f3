import uuid
from datetime import datetime

from sqlalchemy import bindparam, delete, func, select
from sqlalchemy.orm import Session

from sallang.core.errors import ConflictError, NotFoundError
from sallang.core.idempotency import upsert_once
from sallang.core.pagination import (
    MAX_PAGE_SIZE,
    Page,
    PageRequest,
)
from sallang.core.rows import read_page
from sallang.walk_pins.models import WalkPin
from sallang.walk_pins.schemas import WalkPinRequest, WalkPinResponse

# One page holds all of a user's pins, so the map needs one request.
MAX_PIN_COUNT = MAX_PAGE_SIZE

IS_OWN_PIN = WalkPin.user_id == bindparam("user_id")
SELECT_PINS = select(WalkPin.id, WalkPin.lat, WalkPin.lon, WalkPin.created_at).where(IS_OWN_PIN)
COUNT_PINS = select(func.count()).where(IS_OWN_PIN)
DELETE_PIN = delete(WalkPin).where(WalkPin.id == bindparam("pin_id"), IS_OWN_PIN)


def list_pins(
    session: Session, user_id: uuid.UUID, page_request: PageRequest
) -> Page[WalkPinResponse]:
    return read_page(session, SELECT_PINS, {"user_id": user_id}, page_request, WalkPinResponse)


def create_pin(
    session: Session, user_id: uuid.UUID, request: WalkPinRequest, current_time: datetime
) -> WalkPin:
    values = dict(request) | {"user_id": user_id, "created_at": current_time}
    pin, _ = upsert_once(session, WalkPin, values, owner_column="user_id")
    if session.connection().execute(COUNT_PINS, {"user_id": user_id}).scalar_one() > MAX_PIN_COUNT:
        raise ConflictError("too_many_walk_pins", f"A user has at most {MAX_PIN_COUNT} walk pins.")
    return pin


def delete_pin(session: Session, pin_id: uuid.UUID, user_id: uuid.UUID) -> None:
    result = session.connection().execute(DELETE_PIN, {"pin_id": pin_id, "user_id": user_id})
    if result.rowcount == 0:
        raise NotFoundError("not_found", f"You have no walk pin with the id {pin_id}.")
