"""Users' reports of content."""

import uuid
from datetime import datetime

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from sallang.core.errors import ConflictError, NotFoundError
from sallang.moderation.content import CONTENT_MODELS
from sallang.moderation.models import Flag
from sallang.moderation.schemas import FlagRequest


def create_flag(
    session: Session, reporter_id: uuid.UUID, request: FlagRequest, current_time: datetime
) -> Flag:
    """Flag content once per reporter. A repeated flag only updates its reason."""
    content = session.get(CONTENT_MODELS[request.content_type], request.content_id)
    if content is None or content.is_hidden:
        raise NotFoundError("not_found", f"No {request.content_type} has this contentId.")
    if content.author_id == reporter_id:
        raise ConflictError("own_content", "A user cannot flag their own content.")
    statement = (
        insert(Flag)
        .values(
            **request.model_dump(by_alias=False), reporter_id=reporter_id, created_at=current_time
        )
        .on_conflict_do_update(
            index_elements=[Flag.reporter_id, Flag.content_type, Flag.content_id],
            set_={"reason": request.reason},
        )
        .returning(Flag)
    )
    return session.scalars(statement).one()
