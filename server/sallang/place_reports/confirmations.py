"""Guardians' statements that a place is correct."""

import uuid
from datetime import datetime

from sqlalchemy import Integer, bindparam, case, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from sallang.place_reports.models import PlaceConfirmation
from sallang.place_reports.schemas import ConfirmationResponse
from sallang.places.enums import PlaceStatus
from sallang.places.models import Place
from sallang.places.service import require_listed_place

REQUIRED_CONFIRMATION_COUNT = 3

IS_CONFIRMED_PLACE = Place.id == bindparam("confirmed_place_id")
RESPONSE_COLUMNS = (Place.status, Place.confirmation_count, Place.last_confirmed_at)
SELECT_RESPONSE = select(*RESPONSE_COLUMNS).where(IS_CONFIRMED_PLACE)

INSERT_CONFIRMATION = (
    insert(PlaceConfirmation)
    .values(
        place_id=bindparam("confirmed_place_id"),
        user_id=bindparam("confirmer_id"),
        confirmed_at=bindparam("current_time"),
    )
    .on_conflict_do_nothing()
    .returning(PlaceConfirmation.user_id)
)
RENEW_CONFIRMATION = (
    update(PlaceConfirmation)
    .where(
        PlaceConfirmation.place_id == bindparam("confirmed_place_id"),
        PlaceConfirmation.user_id == bindparam("confirmer_id"),
    )
    .values(confirmed_at=bindparam("current_time"))
)

NEW_COUNT = Place.confirmation_count + bindparam("added_count", type_=Integer)
IS_VERIFIED = NEW_COUNT >= REQUIRED_CONFIRMATION_COUNT
COUNT_CONFIRMATION = (
    update(Place)
    .where(IS_CONFIRMED_PLACE)
    .values(
        confirmation_count=NEW_COUNT,
        last_confirmed_at=bindparam("current_time"),
        status=case((IS_VERIFIED, PlaceStatus.ACTIVE.value), else_=Place.status),
    )
    .returning(*RESPONSE_COLUMNS)
)


def confirm_place(
    session: Session, place_id: uuid.UUID, user_id: uuid.UUID, current_time: datetime
) -> ConfirmationResponse:
    """Count each user once, and renew the date on a repeat. The creator's has no effect."""
    # The row lock keeps a moderator from closing the place before its status is written.
    place = require_listed_place(session, place_id, lock=True)
    connection = session.connection()
    parameters = {
        "confirmed_place_id": place_id,
        "confirmer_id": user_id,
        "current_time": current_time,
    }
    if place.created_by == user_id:
        row = connection.execute(SELECT_RESPONSE, parameters).one()
    elif connection.scalar(INSERT_CONFIRMATION, parameters):
        row = connection.execute(COUNT_CONFIRMATION, parameters | {"added_count": 1}).one()
    else:
        connection.execute(RENEW_CONFIRMATION, parameters)
        row = connection.execute(COUNT_CONFIRMATION, parameters | {"added_count": 0}).one()
    return ConfirmationResponse.model_validate(row._asdict())
