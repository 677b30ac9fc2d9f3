import uuid

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from sallang.moderation.models import ContentType, FlaggableContent


class OneLiner(FlaggableContent):
    """An anonymous tip. `author_id` exists only so that its author can delete it."""

    __tablename__ = "one_liners"
    __table_args__ = (Index(None, "place_id", "created_at", "id"),)

    content_type = ContentType.ONE_LINER

    place_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("places.id"))
    author_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    text: Mapped[str]
