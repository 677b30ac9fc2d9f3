"""The members of a dog's care team. A dog has exactly one owner."""

import uuid

from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.orm import Session

from sallang.accounts.models import User
from sallang.core.errors import ConflictError, NotFoundError
from sallang.dogs.membership import (
    create_dog_not_found_error,
    find_role,
    lock_care_team,
    require_member,
    require_owner,
)
from sallang.dogs.models import CareMember, CareRole, Invite
from sallang.dogs.schemas import MemberResponse

SELECT_MEMBERS = (
    select(CareMember.user_id, User.nickname, CareMember.role, CareMember.joined_at)
    .join(User)
    .where(CareMember.dog_id == bindparam("dog_id"))
    .order_by(CareMember.role != CareRole.OWNER, CareMember.joined_at)
)
# A parameter of an UPDATE cannot have the name of a column.
IS_IN_TEAM = CareMember.dog_id == bindparam("team_dog_id")
IS_MEMBER = IS_IN_TEAM & (CareMember.user_id == bindparam("member_id"))
DELETE_MEMBER = delete(CareMember).where(IS_MEMBER)
DEMOTE_OWNER = (
    update(CareMember)
    .where(IS_IN_TEAM, CareMember.role == CareRole.OWNER)
    .values(role=CareRole.CARER)
)
PROMOTE_MEMBER = update(CareMember).where(IS_MEMBER).values(role=CareRole.OWNER)
DELETE_UNUSED_INVITES = delete(Invite).where(
    Invite.dog_id == bindparam("dog_id"), Invite.used_at.is_(None)
)


def list_members(session: Session, dog_id: uuid.UUID, user_id: uuid.UUID) -> list[MemberResponse]:
    rows = session.connection().execute(SELECT_MEMBERS, {"dog_id": dog_id}).all()
    if not any(row.user_id == user_id for row in rows):
        raise create_dog_not_found_error(dog_id)
    return [MemberResponse.model_validate(row._asdict()) for row in rows]


def remove_member(
    session: Session, dog_id: uuid.UUID, user_id: uuid.UUID, member_id: uuid.UUID
) -> None:
    """Remove `member_id`. The owner removes any carer, and a carer only themselves."""
    lock_care_team(session, dog_id)
    if member_id != user_id:
        require_owner(session, dog_id, user_id)
    elif require_member(session, dog_id, user_id) is CareRole.OWNER:
        raise ConflictError("owner_cannot_leave", "The owner must first transfer ownership.")
    session.connection().execute(DELETE_MEMBER, {"team_dog_id": dog_id, "member_id": member_id})


def set_owner(session: Session, dog_id: uuid.UUID, new_owner_id: uuid.UUID) -> None:
    """Make the member `new_owner_id` the owner, and the previous owner a carer."""
    connection = session.connection()
    # A second update of the new owner's row would lock their `users` row, and could deadlock
    # with the deletion of their account.
    connection.execute(DEMOTE_OWNER, {"team_dog_id": dog_id})
    connection.execute(PROMOTE_MEMBER, {"team_dog_id": dog_id, "member_id": new_owner_id})
    # An unused code would let the previous owner rejoin after being removed.
    connection.execute(DELETE_UNUSED_INVITES, {"dog_id": dog_id})


def transfer_ownership(
    session: Session, dog_id: uuid.UUID, user_id: uuid.UUID, new_owner_id: uuid.UUID
) -> None:
    lock_care_team(session, dog_id)
    require_owner(session, dog_id, user_id)
    if find_role(session, dog_id, new_owner_id) is None:
        raise NotFoundError("member_not_found", f"userId {new_owner_id} is not in the care team.")
    set_owner(session, dog_id, new_owner_id)
