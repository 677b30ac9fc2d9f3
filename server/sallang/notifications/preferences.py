"""Where a user's pushes go, and which groups of them they have turned off."""

import uuid

from sqlalchemy import Uuid, bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from sallang.accounts.models import Credential
from sallang.notifications.models import MutedGroup, NotificationGroup, PushRegistration
from sallang.notifications.schemas import NotificationSetting, PushTokenRequest

CREDENTIAL_ID = bindparam("credential_id", type_=Uuid)
LOCK_CREDENTIAL = select(Credential.id).where(Credential.id == CREDENTIAL_ID).with_for_update()
DELETE_REGISTRATION = delete(PushRegistration).filter_by(credential_id=CREDENTIAL_ID)
INSERT_REGISTRATION = insert(PushRegistration)
UPSERT_REGISTRATION = INSERT_REGISTRATION.on_conflict_do_update(
    index_elements=[PushRegistration.token], set_=INSERT_REGISTRATION.excluded
)

SELECT_MUTED_GROUPS = select(MutedGroup.group).filter_by(user_id=bindparam("user_id"))
MUTE_GROUP = insert(MutedGroup).on_conflict_do_nothing()
UNMUTE_GROUP = delete(MutedGroup).filter_by(user_id=bindparam("user_id"), group=bindparam("group"))


def register_push_token(
    session: Session, credential_id: uuid.UUID, request: PushTokenRequest
) -> None:
    """Make the token this phone's only one, and take it from any account that had it."""
    connection = session.connection()
    values = dict(request, credential_id=credential_id)
    # Serialises the concurrent registrations of one phone.
    connection.execute(LOCK_CREDENTIAL, values)
    connection.execute(DELETE_REGISTRATION, values)
    connection.execute(UPSERT_REGISTRATION, values)


def list_settings(session: Session, user_id: uuid.UUID) -> list[NotificationSetting]:
    muted_groups = set(session.connection().scalars(SELECT_MUTED_GROUPS, {"user_id": user_id}))
    return [
        NotificationSetting(group=group, is_enabled=group not in muted_groups)
        for group in NotificationGroup
    ]


def set_group_enabled(
    session: Session, user_id: uuid.UUID, group: NotificationGroup, *, is_enabled: bool
) -> None:
    statement = UNMUTE_GROUP if is_enabled else MUTE_GROUP
    session.connection().execute(statement, {"user_id": user_id, "group": group})
