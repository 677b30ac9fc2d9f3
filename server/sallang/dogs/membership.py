"""The guard of every dog's data. Membership is read per request, so a removal applies at once."""

import uuid

from sqlalchemy import Exists, SQLColumnExpression, Uuid, and_, bindparam, exists, or_, select
from sqlalchemy.orm import Session

from sallang.core.errors import ForbiddenError, NotFoundError
from sallang.dogs.models import CareMember, CareRole, Dog

SELECT_ROLE = select(CareMember.role).where(
    CareMember.dog_id == bindparam("dog_id"), CareMember.user_id == bindparam("user_id")
)
LOCK_DOG = select(Dog.id).where(Dog.id == bindparam("dog_id")).with_for_update(key_share=True)
SELECT_MEMBER_IDS = (
    select(CareMember.user_id)
    .where(CareMember.dog_id == bindparam("dog_id"))
    .order_by(CareMember.joined_at)
)
DOG_ID_FILTER = bindparam("dog_id", type_=Uuid)
# Matches the membership of `user_id` in the team of `dog_id`, or in every team if that is None.
IS_REQUESTED_DOG = and_(
    CareMember.user_id == bindparam("user_id"),
    or_(CareMember.dog_id == DOG_ID_FILTER, DOG_ID_FILTER.is_(None)),
)


def create_dog_not_found_error(dog_id: uuid.UUID) -> NotFoundError:
    return NotFoundError("dog_not_found", f"The user is in no care team with dogId {dog_id}.")


def has_membership(
    dog_id: SQLColumnExpression[uuid.UUID], user_id: uuid.UUID | SQLColumnExpression[uuid.UUID]
) -> Exists:
    """Return the SQL condition that `user_id` is in the care team of `dog_id`."""
    return exists().where(CareMember.dog_id == dog_id, CareMember.user_id == user_id)


def find_role(session: Session, dog_id: uuid.UUID, user_id: uuid.UUID) -> CareRole | None:
    return session.connection().scalar(SELECT_ROLE, {"dog_id": dog_id, "user_id": user_id})


def require_member(session: Session, dog_id: uuid.UUID, user_id: uuid.UUID) -> CareRole:
    """Return the user's role. Another team's dog and a missing dog both raise the same 404."""
    role = find_role(session, dog_id, user_id)
    if role is None:
        raise create_dog_not_found_error(dog_id)
    return role


def require_owner(session: Session, dog_id: uuid.UUID, user_id: uuid.UUID) -> None:
    if require_member(session, dog_id, user_id) is not CareRole.OWNER:
        raise ForbiddenError("dog_owner_required", f"The user does not own dogId {dog_id}.")


def lock_care_team(session: Session, dog_id: uuid.UUID) -> None:
    """Serialise changes to the team of `dog_id` until commit. Log writes are not blocked."""
    session.connection().execute(LOCK_DOG, {"dog_id": dog_id})


def list_member_ids(session: Session, dog_id: uuid.UUID) -> list[uuid.UUID]:
    """Return the user ids of the care team, the longest-standing member first."""
    return list(session.connection().scalars(SELECT_MEMBER_IDS, {"dog_id": dog_id}))
