import enum
import uuid
from typing import ClassVar

from sqlalchemy import ForeignKey, Index, UniqueConstraint, false
from sqlalchemy.orm import Mapped, mapped_column

from sallang.core.models import Entity


class ContentType(enum.StrEnum):
    POST = "post"
    COMMENT = "comment"
    REVIEW = "review"
    ONE_LINER = "one_liner"
    LOST_REPORT = "lost_report"
    SIGHTING = "sighting"


class FlaggableContent(Entity):
    """Content that users can flag and a moderator can hide."""

    __abstract__ = True

    content_type: ClassVar[ContentType]

    # Each subclass declares the foreign key, since the account-deletion rule differs.
    author_id: Mapped[uuid.UUID | None]
    is_hidden: Mapped[bool] = mapped_column(server_default=false(), default=False)


class FlagReason(enum.StrEnum):
    SPAM = "spam"
    ABUSE = "abuse"
    FALSE_INFORMATION = "false_information"
    PERSONAL_INFORMATION = "personal_information"
    PROHIBITED_TRADE = "prohibited_trade"
    OTHER = "other"


class FlagStatus(enum.StrEnum):
    PENDING = "pending"
    UPHELD = "upheld"
    DISMISSED = "dismissed"


class Flag(Entity):
    __tablename__ = "flags"
    __table_args__ = (
        UniqueConstraint("reporter_id", "content_type", "content_id"),
        Index(None, "content_id"),
        Index(None, "status", "created_at"),
    )

    reporter_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL")
    )
    content_type: Mapped[ContentType]
    content_id: Mapped[uuid.UUID]
    reason: Mapped[FlagReason]
    status: Mapped[FlagStatus] = mapped_column(default=FlagStatus.PENDING)


class Block(Entity):
    __tablename__ = "blocks"
    __table_args__ = (UniqueConstraint("blocker_id", "blocked_user_id"),)

    blocker_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    blocked_user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
