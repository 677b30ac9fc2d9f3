import json
import uuid
from datetime import datetime, timedelta

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.orm import Session

from sallang.accounts.authentication import AuthenticatedUser
from sallang.dogs.membership import require_member
from sallang.live_status.models import LiveStatus
from sallang.live_status.schemas import LiveStatusRegistration
from sallang.push.sender import PushEnvironment
from sallang.weather.grid import require_grid_cell

# The lifetime of a Live Activity. A phone registers again whenever it redraws.
REGISTRATION_LIFETIME = timedelta(hours=8)


def _build_upsert(*kept_column_names: str) -> Insert:
    statement = insert(LiveStatus)
    changes = {
        column.name: column for column in statement.excluded if column.name not in kept_column_names
    }
    return statement.on_conflict_do_update(index_elements=[LiveStatus.credential_id], set_=changes)


UPSERT_ACTIVITY_STATUS = _build_upsert("credential_id")
# Android registers again after each silent push. If it then reported other values than the
# server's, because of a queued entry, the two would wake each other without end.
UPSERT_NOTIFICATION_STATUS = _build_upsert("credential_id", "shown_values")


def register_live_status(
    session: Session,
    user: AuthenticatedUser,
    registration: LiveStatusRegistration,
    current_time: datetime,
) -> None:
    cell = require_grid_cell(registration.coordinate, "body")
    if registration.dog_id is not None:
        require_member(session, registration.dog_id, user.id)
    activity = registration.activity
    columns = {
        "credential_id": user.credential_id,
        "dog_id": registration.dog_id,
        "cell_x": cell.x,
        "cell_y": cell.y,
        "activity_token": activity.token if activity else None,
        "activity_environment": activity.environment if activity else PushEnvironment.PRODUCTION,
        "appearance": json.dumps(activity.appearance if activity else {}),
        "shown_values": registration.shown_values.model_dump_json(),
        "next_attempt_at": current_time,
        "expires_at": current_time + REGISTRATION_LIFETIME,
    }
    statement = UPSERT_ACTIVITY_STATUS if activity else UPSERT_NOTIFICATION_STATUS
    session.connection().execute(statement, columns)


def unregister_live_status(session: Session, credential_id: uuid.UUID) -> None:
    session.execute(delete(LiveStatus).where(LiveStatus.credential_id == credential_id))
