import enum
import uuid

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from sallang.core.models import Entity


class MediaPurpose(enum.StrEnum):
    PUBLIC = "public"
    LOG_PHOTO = "log_photo"
    CLAIM_DOCUMENT = "claim_document"


class MediaStatus(enum.StrEnum):
    UPLOADED = "uploaded"
    ATTACHED = "attached"
    # No longer served. A job deletes its files and its row.
    RELEASED = "released"


class MediaSize(enum.StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"


class Media(Entity):
    """An uploaded image. Content refers to it by `url`, and it belongs to one piece of content."""

    __tablename__ = "media"
    __table_args__ = (Index(None, "created_at", postgresql_where=text("status <> 'attached'")),)

    # Relative to the API's address, so that stored content survives a change of host.
    url: Mapped[str] = mapped_column(unique=True)
    uploader_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    purpose: Mapped[MediaPurpose]
    status: Mapped[MediaStatus] = mapped_column(default=MediaStatus.UPLOADED)
