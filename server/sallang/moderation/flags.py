"""Users' reports of content."""

import uuid
from datetime import datetime

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from sallang.core.errors import ConflictError, NotFoundError
from sallang.moderation.content import CONTENT_MODELS
from sallang.moderation.models import Flag
from sallang.moderation.schemas import FlagRequest, FlagResponse

SELECT_AUTHOR_BY_TYPE = {
    content_type: select(model.author_id).where(model.id == bindparam("id"), ~model.is_hidden)
    for content_type, model in CONTENT_MODELS.items()
}
_insertion = insert(Flag)
UPSERT_FLAG = _insertion.on_conflict_do_update(
    index_elements=[Flag.reporter_id, Flag.content_type, Flag.content_id],
    set_={"reason": _insertion.excluded.reason},
).returning(Flag.id, Flag.content_type, Flag.content_id, Flag.reason)


def create_flag(
    session: Session, reporter_id: uuid.UUID, request: FlagRequest, current_time: datetime
) -> FlagResponse:
    """Flag content once per reporter. A repeated flag only updates its reason."""
    connection = session.connection()
    statement = SELECT_AUTHOR_BY_TYPE[request.content_type]
    content = connection.execute(statement, {"id": request.content_id}).first()
    if content is None:
        raise NotFoundError("not_found", f"No {request.content_type} has this contentId.")
    if content.author_id == reporter_id:
        raise ConflictError("own_content", "A user cannot flag their own content.")
    values = dict(request) | {"reporter_id": reporter_id, "created_at": current_time}
    return FlagResponse.model_validate(connection.execute(UPSERT_FLAG, values).one())
