"""Care-team codes."""

import secrets
import uuid
from datetime import datetime, timedelta
from typing import Any

from sqlalchemy import Select, case, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from sallang.accounts.models import User
from sallang.core.errors import ConflictError, NotFoundError
from sallang.core.pagination import Page, PageRequest, create_page, paginate_statement
from sallang.dogs.membership import has_membership, list_member_ids, lock_care_team, require_owner
from sallang.dogs.models import CareRole, Dog, Invite
from sallang.dogs.schemas import InviteCreation, InviteResponse, InviteStatus
from sallang.dogs.service import add_member

# Omits 0, O, 1, I and L, which look alike.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_LENGTH = 6
INVITE_LIFETIME = timedelta(hours=48)
MAX_MEMBERS_PER_DOG = 20


def generate_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))


def select_sent_invites(user_id: uuid.UUID, current_time: datetime) -> Select[*tuple[Any, ...]]:
    status = case(
        (Invite.used_at.is_not(None), InviteStatus.USED.value),
        (Invite.expires_at <= current_time, InviteStatus.EXPIRED.value),
        else_=InviteStatus.PENDING.value,
    )
    return (
        select(
            Invite.__table__,
            status.label("status"),
            Dog.name.label("dog_name"),
            User.nickname.label("used_by_nickname"),
        )
        .join(Dog, Dog.id == Invite.dog_id)
        .outerjoin(User, User.id == Invite.used_by)
        .where(Invite.created_by == user_id, has_membership(Invite.dog_id, user_id))
    )


def list_sent_invites(
    session: Session,
    user_id: uuid.UUID,
    dog_id: uuid.UUID | None,
    page_request: PageRequest,
    current_time: datetime,
) -> Page[InviteResponse]:
    statement = select_sent_invites(user_id, current_time)
    if dog_id is not None:
        statement = statement.where(Invite.dog_id == dog_id)
    rows = session.execute(
        paginate_statement(statement, page_request, Invite.created_at, Invite.id)
    )
    invites = [InviteResponse.model_validate(row) for row in rows]
    return create_page(invites, page_request, lambda invite: (invite.created_at, invite.id))


def create_invite(
    session: Session, user_id: uuid.UUID, creation: InviteCreation, current_time: datetime
) -> InviteResponse:
    lock_care_team(session, creation.dog_id)
    require_owner(session, creation.dog_id, user_id)
    insert_invite = (
        insert(Invite)
        .on_conflict_do_nothing()
        .values(
            id=creation.id,
            dog_id=creation.dog_id,
            created_by=user_id,
            created_at=current_time,
            expires_at=current_time + INVITE_LIFETIME,
        )
    )
    # Repeats when the generated code collides with a stored one.
    while session.get(Invite, creation.id) is None:
        session.execute(insert_invite.values(code=generate_code()))
    statement = select_sent_invites(user_id, current_time).where(Invite.id == creation.id)
    row = session.execute(statement).first()
    if row is None:
        raise ConflictError("conflict", f"id {creation.id} belongs to another user's invite.")
    return InviteResponse.model_validate(row)


def revoke_invite(session: Session, invite_id: uuid.UUID, user_id: uuid.UUID) -> None:
    session.execute(
        delete(Invite).where(
            Invite.id == invite_id, Invite.created_by == user_id, Invite.used_at.is_(None)
        )
    )


def accept_invite(
    session: Session, user_id: uuid.UUID, code: str, current_time: datetime
) -> uuid.UUID:
    """Add the user to the care team and return the dog's id. A retry by that user succeeds."""
    # The dog is locked before the invite, in the order of every other change to a team.
    if dog_id := session.scalar(select(Invite.dog_id).where(Invite.code == code)):
        lock_care_team(session, dog_id)
    invite = session.scalar(select(Invite).where(Invite.code == code).with_for_update())
    if invite is None:
        raise NotFoundError("invite_not_found", "No invite has this code.")

    member_ids = list_member_ids(session, invite.dog_id)
    if user_id in member_ids and invite.used_by == user_id:
        return invite.dog_id
    if invite.used_at is not None:
        raise ConflictError("invite_used", "The code has already been used.")
    if invite.expires_at <= current_time:
        raise ConflictError("invite_expired", f"The code expired at {invite.expires_at}.")
    if user_id in member_ids:
        raise ConflictError("already_member", "The user is already in this care team.")
    if len(member_ids) >= MAX_MEMBERS_PER_DOG:
        raise ConflictError("care_team_full", f"A team has at most {MAX_MEMBERS_PER_DOG} members.")

    add_member(session, invite.dog_id, user_id, CareRole.CARER, current_time)
    invite.used_at, invite.used_by = current_time, user_id
    return invite.dog_id
