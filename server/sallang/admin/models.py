import enum
import uuid
from datetime import datetime

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sallang.accounts.models import User
from sallang.core.models import Base, Entity
from sallang.moderation.models import ContentType
from sallang.places.enums import PlaceStatus
from sallang.places.models import Place


class Moderator(Entity):
    """A staff account of the admin view. It is not a user of the app."""

    __tablename__ = "moderators"

    username: Mapped[str] = mapped_column(unique=True)
    # Null while the account is disabled.
    password_hash: Mapped[str | None]


class ModeratorSession(Base):
    __tablename__ = "moderator_sessions"

    token_hash: Mapped[bytes] = mapped_column(primary_key=True)
    moderator_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("moderators.id"), index=True)
    expires_at: Mapped[datetime]


class AuditAction(enum.StrEnum):
    APPROVE_PLACE = "approve_place"
    REJECT_PLACE = "reject_place"
    KEEP_PLACE = "keep_place"
    CLOSE_PLACE = "close_place"
    REOPEN_PLACE = "reopen_place"
    MERGE_PLACE = "merge_place"
    ACCEPT_ERROR_REPORT = "accept_error_report"
    REJECT_ERROR_REPORT = "reject_error_report"
    APPROVE_CLAIM = "approve_claim"
    REJECT_CLAIM = "reject_claim"
    REVOKE_OWNER = "revoke_owner"
    HIDE_CONTENT = "hide_content"
    RESTORE_CONTENT = "restore_content"
    DISMISS_FLAGS = "dismiss_flags"
    REMOVE_REPLY = "remove_reply"
    SUSPEND_USER = "suspend_user"
    REINSTATE_USER = "reinstate_user"


class AuditEntry(Entity):
    """One decision, which is also the subject of the notification about it."""

    __tablename__ = "audit_entries"
    __table_args__ = (Index(None, "created_at", "id"), Index(None, "action", "target_id"))

    moderator_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("moderators.id"))
    action: Mapped[AuditAction]
    # The decided row. `action` and `content_type` determine its table.
    target_id: Mapped[uuid.UUID]
    content_type: Mapped[ContentType | None]
    place_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("places.id"), index=True)
    # The user whom the decision concerns. It is never the author of a one-liner.
    user_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    reason: Mapped[str | None]

    moderator: Mapped[Moderator] = relationship(lazy="joined")
    place: Mapped[Place | None] = relationship(lazy="joined")
    user: Mapped[User | None] = relationship(lazy="joined")


LISTED_STATUSES = (PlaceStatus.PENDING, PlaceStatus.ACTIVE)
# Literal SQL, because a prepared statement can use a partial index only through literals.
IS_PENDING_PLACE = text("places.status = 'pending'")

# Every admin page counts the three queues of places.
Index(
    "ix_places_queued",
    Place.status,
    postgresql_where=text(
        "status = 'pending' OR suspect_since IS NOT NULL OR left_official_list_at IS NOT NULL"
    ),
)
