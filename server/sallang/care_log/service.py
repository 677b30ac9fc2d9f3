"""Writing log entries. Every operation can be repeated, because the app replays its queue."""

import uuid
from datetime import datetime

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from sallang.accounts.authentication import AuthenticatedUser
from sallang.care_log.client_time import reject_future_time
from sallang.care_log.models import EntryType, LogEntry
from sallang.care_log.schemas import EntryCreation, EntryFields, EntryResponse
from sallang.core.errors import ConflictError, FieldError, ForbiddenError, NotFoundError
from sallang.dogs.membership import has_membership, require_member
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


def to_response(entry: LogEntry, author: AuthenticatedUser) -> EntryResponse:
    columns = {name: getattr(entry, name) for name in ENTRY_PARAMETERS}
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
        return EntryResponse.model_validate(values | {"author_nickname": user.nickname})

    require_member(session, creation.dog_id, user.id)
    stored_entry = session.get(LogEntry, creation.id)
    if not stored_entry or (stored_entry.author_id, stored_entry.dog_id) != (
        user.id,
        creation.dog_id,
    ):
        raise ConflictError("conflict", f"id {creation.id} belongs to another entry.")
    return to_response(stored_entry, user)


def find_own_entry(session: Session, entry_id: uuid.UUID, user_id: uuid.UUID) -> LogEntry | None:
    entry = session.get(LogEntry, entry_id, with_for_update=True)
    if entry is None:
        return None
    require_member(session, entry.dog_id, user_id)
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
    entry = find_own_entry(session, entry_id, user.id)
    if entry is None:
        raise NotFoundError("not_found", f"No entry has the id {entry_id}.")
    validate_fields(entry.type, fields, current_time)
    entry.value, entry.occurred_at = fields.value, fields.occurred_at
    return to_response(entry, user)


def delete_entry(session: Session, user_id: uuid.UUID, entry_id: uuid.UUID) -> None:
    entry = find_own_entry(session, entry_id, user_id)
    if entry is None:
        return
    release_media(session, [entry.photo_url])
    session.delete(entry)
