"""Care-team codes."""

import secrets
import uuid
from datetime import datetime, timedelta

from sqlalchemy import bindparam, case, delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from sallang.accounts.models import User
from sallang.core.errors import ConflictError, NotFoundError
from sallang.core.pagination import Page, PageRequest
from sallang.core.rows import read_page
from sallang.dogs.membership import IS_REQUESTED_DOG, list_member_ids, lock_care_team, require_owner
from sallang.dogs.models import CareMember, CareRole, Dog, Invite
from sallang.dogs.schemas import InviteCreation, InviteResponse, InviteStatus
from sallang.dogs.service import add_member

# Omits 0, O, 1, I and L, which look alike.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_LENGTH = 6
INVITE_LIFETIME = timedelta(hours=48)
MAX_MEMBERS_PER_DOG = 20

STATUS = case(
    (Invite.used_at.is_not(None), InviteStatus.USED.value),
    (Invite.expires_at <= bindparam("current_time"), InviteStatus.EXPIRED.value),
    else_=InviteStatus.PENDING.value,
)
SELECT_SENT_INVITES = (
    select(
        Invite.__table__,
        STATUS.label("status"),
        select(Dog.name).where(Dog.id == Invite.dog_id).label("dog_name"),
        select(User.nickname).where(User.id == Invite.used_by).label("used_by_nickname"),
    )
    .join(CareMember, CareMember.dog_id == Invite.dog_id)
    .where(Invite.created_by == bindparam("user_id"), IS_REQUESTED_DOG)
)
SELECT_SENT_INVITE = SELECT_SENT_INVITES.where(Invite.id == bindparam("id"))
INSERT_INVITE = insert(Invite).on_conflict_do_nothing().returning(Invite.id)
SELECT_INVITE_ID = select(Invite.id).where(Invite.id == bindparam("id"))
DELETE_UNUSED_INVITE = delete(Invite).where(
    Invite.id == bindparam("id"),
    Invite.created_by == bindparam("user_id"),
    Invite.used_at.is_(None),
)
SELECT_INVITE = select(Invite.__table__).where(Invite.code == bindparam("code"))
LOCK_INVITE = SELECT_INVITE.with_for_update()
UPDATE_INVITE = update(Invite).where(Invite.id == bindparam("invite_id"))


def generate_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))


def list_sent_invites(
    session: Session,
    user_id: uuid.UUID,
    dog_id: uuid.UUID | None,
    page_request: PageRequest,
    current_time: datetime,
) -> Page[InviteResponse]:
    parameters = {"user_id": user_id, "dog_id": dog_id, "current_time": current_time}
    return read_page(session, SELECT_SENT_INVITES, parameters, page_request, InviteResponse)


def create_invite(
    session: Session, user_id: uuid.UUID, creation: InviteCreation, current_time: datetime
) -> InviteResponse:
    lock_care_team(session, creation.dog_id)
    require_owner(session, creation.dog_id, user_id)
    connection = session.connection()
    values = dict(creation) | {
        "created_by": user_id,
        "created_at": current_time,
        "expires_at": current_time + INVITE_LIFETIME,
    }
    # A conflict is either a retry of a stored `id`, or a code that collides with a stored one.
    while not connection.scalar(INSERT_INVITE, values | {"code": generate_code()}):
        if connection.scalar(SELECT_INVITE_ID, {"id": creation.id}):
            break
    parameters = dict(creation) | {"user_id": user_id, "current_time": current_time}
    row = connection.execute(SELECT_SENT_INVITE, parameters).first()
    if row is None:
        raise ConflictError("conflict", f"id {creation.id} belongs to another invite.")
    return InviteResponse.model_validate(row._asdict())


def revoke_invite(session: Session, invite_id: uuid.UUID, user_id: uuid.UUID) -> None:
    session.connection().execute(DELETE_UNUSED_INVITE, {"id": invite_id, "user_id": user_id})


def accept_invite(
    session: Session, user_id: uuid.UUID, code: str, current_time: datetime
) -> uuid.UUID:
    """Add the user to the care team and return the dog's id. A retry by that user succeeds."""
    connection = session.connection()
    # The dog is locked before the invite, in the order of every other change to a team.
    if invite := connection.execute(SELECT_INVITE, {"code": code}).first():
        lock_care_team(session, invite.dog_id)
        invite = connection.execute(LOCK_INVITE, {"code": code}).first()
    if invite is None:
        raise NotFoundError("invite_not_found", "No invite has this code.")

    dog_id: uuid.UUID = invite.dog_id
    member_ids = list_member_ids(session, dog_id)
    if user_id in member_ids and invite.used_by == user_id:
        return dog_id
    if invite.used_at is not None:
        raise ConflictError("invite_used", "The code has already been used.")
    if invite.expires_at <= current_time:
        raise ConflictError("invite_expired", f"The code expired at {invite.expires_at}.")
    if user_id in member_ids:
        raise ConflictError("already_member", "The user is already in this care team.")
    if len(member_ids) >= MAX_MEMBERS_PER_DOG:
        raise ConflictError("care_team_full", f"A team has at most {MAX_MEMBERS_PER_DOG} members.")

    add_member(session, dog_id, user_id, CareRole.CARER, current_time)
    connection.execute(
        UPDATE_INVITE, {"invite_id": invite.id, "used_at": current_time, "used_by": user_id}
    )
    return dog_id
