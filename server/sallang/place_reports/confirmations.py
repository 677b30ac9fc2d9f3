"""Guardians' statements that a place is correct."""

import uuid
from datetime import datetime

from sqlalchemy.orm import Session

from sallang.place_reports.models import PlaceConfirmation
from sallang.places.enums import PlaceStatus
from sallang.places.models import Place
from sallang.places.service import get_listed_place

REQUIRED_CONFIRMATION_COUNT = 3


def confirm_place(
    session: Session, place_id: uuid.UUID, user_id: uuid.UUID, current_time: datetime
) -> Place:
    """Count each user once, and renew the date on a repeat. The creator's has no effect."""
    # The row lock serialises simultaneous confirmations.
    place = get_listed_place(session, place_id, lock=True)
    if place.created_by == user_id:
        return place
    confirmation = session.get(PlaceConfirmation, (place_id, user_id))
    if confirmation is None:
        confirmation = PlaceConfirmation(place_id=place_id, user_id=user_id)
        session.add(confirmation)
        place.confirmation_count += 1
    confirmation.confirmed_at = place.last_confirmed_at = current_time
    if place.confirmation_count >= REQUIRED_CONFIRMATION_COUNT:
        place.status = PlaceStatus.ACTIVE
    return place
