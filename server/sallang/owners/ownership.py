"""The guard of a shop's dashboard."""

import uuid

from sqlalchemy import bindparam, exists, select
from sqlalchemy.orm import Session

from sallang.core.errors import ForbiddenError
from sallang.places.models import Place

# A read adds this to its own statement, and calls `require_owner` only if that returns no row.
IS_OWNER = exists().where(
    Place.id == bindparam("place_id"), Place.verified_owner_id == bindparam("viewer_id")
)
SELECT_IS_OWNER = select(IS_OWNER)


def create_not_owner_error(subject_id: uuid.UUID) -> ForbiddenError:
    return ForbiddenError("not_shop_owner", f"{subject_id} belongs to no shop that you own.")


def require_owner(session: Session, place_id: uuid.UUID, user_id: uuid.UUID) -> None:
    parameters = {"place_id": place_id, "viewer_id": user_id}
    if not session.connection().scalar(SELECT_IS_OWNER, parameters):
        raise create_not_owner_error(place_id)
