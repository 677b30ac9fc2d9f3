"""The members of a dog's care team. A dog has exactly one owner."""

import uuid

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from sallang.accounts.models import User
from sallang.core.errors import ConflictError, NotFoundError
from sallang.dogs.membership import find_role, lock_care_team, require_member, require_owner
from sallang.dogs.models import CareMember, CareRole, Invite
from sallang.dogs.schemas import MemberResponse


def list_members(session: Session, dog_id: uuid.UUID, user_id: uuid.UUID) -> list[MemberResponse]:
    require_member(session, dog_id, user_id)
    rows = session.execute(
        select(CareMember.user_id, User.nickname, CareMember.role, CareMember.joined_at)
        .join(User)
        .where(CareMember.dog_id == dog_id)
        .order_by(CareMember.role != CareRole.OWNER, CareMember.joined_at)
    )
    return [MemberResponse.model_validate(row) for row in rows]


def remove_member(
    session: Session, dog_id: uuid.UUID, user_id: uuid.UUID, member_id: uuid.UUID
) -> None:
    """Remove `member_id`. The owner removes any carer, and a carer only themselves."""
    lock_care_team(session, dog_id)
    if member_id != user_id:
        require_owner(session, dog_id, user_id)
    elif require_member(session, dog_id, user_id) is CareRole.OWNER:
        raise ConflictError("owner_cannot_leave", "The owner must first transfer ownership.")
    session.execute(
        delete(CareMember).where(CareMember.dog_id == dog_id, CareMember.user_id == member_id)
    )


def set_owner(session: Session, dog_id: uuid.UUID, new_owner_id: uuid.UUID) -> None:
    """Make the member `new_owner_id` the owner, and the previous owner a carer."""
    update_members = update(CareMember).where(CareMember.dog_id == dog_id)
    # A second update of the new owner's row would lock their `users` row, and could deadlock
    # with the deletion of their account.
    session.execute(update_members.filter_by(role=CareRole.OWNER).values(role=CareRole.CARER))
    session.execute(
        update_members.where(CareMember.user_id == new_owner_id).values(role=CareRole.OWNER)
    )
    # An unused code would let the previous owner rejoin after being removed.
    session.execute(delete(Invite).where(Invite.dog_id == dog_id, Invite.used_at.is_(None)))


def transfer_ownership(
    session: Session, dog_id: uuid.UUID, user_id: uuid.UUID, new_owner_id: uuid.UUID
) -> None:
    lock_care_team(session, dog_id)
    require_owner(session, dog_id, user_id)
    if find_role(session, dog_id, new_owner_id) is None:
        raise NotFoundError("member_not_found", f"userId {new_owner_id} is not in the care team.")
    set_owner(session, dog_id, new_owner_id)
