"""Writing log entries. Every operation can be repeated, because the app replays its queue."""

import uuid
from datetime import datetime
from typing import Any

from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from sallang.accounts.authentication import AuthenticatedUser
from sallang.care_log.client_time import reject_future_time
from sallang.care_log.models import EntryType, LogEntry
from sallang.care_log.schemas import EntryCreation, EntryFields, EntryResponse
from sallang.core.errors import ConflictError, FieldError, ForbiddenError, NotFoundError
from sallang.core.rows import AnyRow
from sallang.dogs.membership import create_dog_not_found_error, has_membership, require_member
from sallang.media.models import MediaPurpose
from sallang.media.service import attach_media, release_media

ENTRY_PARAMETERS = {
    column.name: bindparam(column.name, type_=column.type) for column in LogEntry.__table__.columns
}
# Checks membership and inserts in one round trip.
INSERT_ENTRY_OF_MEMBER = (
    insert(LogEntry)
    .from_select(
        list(ENTRY_PARAMETERS),
        select(*ENTRY_PARAMETERS.values()).where(
            has_membership(ENTRY_PARAMETERS["dog_id"], ENTRY_PARAMETERS["author_id"])
        ),
    )
    .on_conflict_do_nothing()
    .returning(LogEntry.id)
)
IS_REQUESTED_ENTRY = LogEntry.id == bindparam("entry_id")
SELECT_ENTRY = select(LogEntry.__table__).where(IS_REQUESTED_ENTRY)
LOCK_ENTRY = SELECT_ENTRY.add_columns(
    has_membership(LogEntry.dog_id, bindparam("user_id")).label("is_member")
).with_for_update()
UPDATE_ENTRY = update(LogEntry).where(IS_REQUESTED_ENTRY)
DELETE_ENTRY = delete(LogEntry).where(IS_REQUESTED_ENTRY)


def build_response(columns: dict[str, Any], author: AuthenticatedUser) -> EntryResponse:
    return EntryResponse.model_validate(columns | {"author_nickname": author.nickname})


def validate_fields(entry_type: EntryType, fields: EntryFields, current_time: datetime) -> None:
    reject_future_time(fields.occurred_at, current_time)
    if entry_type is EntryType.NOTE and fields.value is None:
        raise FieldError("value", "missing", "An entry of type note must have a value.")


def create_entry(
    session: Session, user: AuthenticatedUser, creation: EntryCreation, current_time: datetime
) -> EntryResponse:
    validate_fields(creation.type, creation, current_time)
    if (creation.type is EntryType.PHOTO) != (creation.photo_url is not None):
        message = "photoUrl must be set for an entry of type photo, and for no other."
        raise FieldError("photoUrl", "invalid_photo", message)

    values = dict(creation) | {"author_id": user.id, "created_at": current_time}
    if session.connection().scalar(INSERT_ENTRY_OF_MEMBER, values):
        attach_media(
            session, user.id, [creation.photo_url], purpose=MediaPurpose.LOG_PHOTO, field="photoUrl"
        )
        return build_response(values, user)

    require_member(session, creation.dog_id, user.id)
    entry = session.connection().execute(SELECT_ENTRY, {"entry_id": creation.id}).first()
    if entry is None or entry.author_id != user.id or entry.dog_id != creation.dog_id:
        raise ConflictError("conflict", f"id {creation.id} belongs to another entry.")
    return build_response(entry._asdict(), user)


def lock_own_entry(session: Session, entry_id: uuid.UUID, user_id: uuid.UUID) -> AnyRow | None:
    parameters = {"entry_id": entry_id, "user_id": user_id}
    entry = session.connection().execute(LOCK_ENTRY, parameters).first()
    if entry is None:
        return None
    if not entry.is_member:
        raise create_dog_not_found_error(entry.dog_id)
    if entry.author_id != user_id:
        raise ForbiddenError("author_required", f"The user did not write the entry {entry_id}.")
    return entry


def update_entry(
    session: Session,
    user: AuthenticatedUser,
    entry_id: uuid.UUID,
    fields: EntryFields,
    current_time: datetime,
) -> EntryResponse:
    entry = lock_own_entry(session, entry_id, user.id)
    if entry is None:
        raise NotFoundError("not_found", f"No entry has the id {entry_id}.")
    validate_fields(entry.type, fields, current_time)
    session.connection().execute(UPDATE_ENTRY, dict(fields) | {"entry_id": entry_id})
    return build_response(entry._asdict() | dict(fields), user)


def delete_entry(session: Session, user_id: uuid.UUID, entry_id: uuid.UUID) -> None:
    if entry := lock_own_entry(session, entry_id, user_id):
        release_media(session, [entry.photo_url])
        session.connection().execute(DELETE_ENTRY, {"entry_id": entry_id})
