import enum
import uuid
from datetime import datetime

from sqlalchemy import ForeignKey, Index, UniqueConstraint, false, text
from sqlalchemy.orm import Mapped, mapped_column

from sallang.core.models import Base, Entity
from sallang.push.sender import PushEnvironment, PushPlatform


class NotificationGroup(enum.StrEnum):
    """One switch in the notification settings, and one Android channel."""

    LOST_DOG_ALERTS = "lost_dog_alerts"
    LOST_REPORT_UPDATES = "lost_report_updates"
    COMMENTS = "comments"
    SHOP = "shop"
    MODERATION = "moderation"


class NotificationKind(enum.StrEnum):
    """Each member has an entry in `registry.DEFINITIONS`."""

    LOST_DOG_ALERT = "lost_dog_alert"
    LOST_REPORT_FILED = "lost_report_filed"
    LOST_REPORT_EXPIRING = "lost_report_expiring"
    SIGHTING = "sighting"
    COMMENT = "comment"
    MODERATOR_DECISION = "moderator_decision"
    NEW_REVIEW = "new_review"
    OWNER_REPLY = "owner_reply"
    WEEKLY_REPORT = "weekly_report"


class Notification(Entity):
    """An inbox item, which is also queued for a push while `next_attempt_at` is set."""

    __tablename__ = "notifications"
    __table_args__ = (
        UniqueConstraint("subject_id", "kind", "occurrence_key", "recipient_id"),
        Index(None, "recipient_id", "created_at", "id"),
        Index(None, "created_at"),
        Index(None, "next_attempt_at", postgresql_where=text("next_attempt_at IS NOT NULL")),
    )

    recipient_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    kind: Mapped[NotificationKind]
    # The row that the notification is about. `kind` determines its table.
    subject_id: Mapped[uuid.UUID]
    # Distinguishes recurring notifications about one subject, such as a week's first day.
    occurrence_key: Mapped[str]
    is_read: Mapped[bool] = mapped_column(server_default=false())
    next_attempt_at: Mapped[datetime | None]
    failed_attempt_count: Mapped[int] = mapped_column(server_default="0")


class PushRegistration(Base):
    """The push token of one signed-in phone."""

    __tablename__ = "push_registrations"

    token: Mapped[str] = mapped_column(primary_key=True)
    credential_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("credentials.id", ondelete="CASCADE"), unique=True
    )
    platform: Mapped[PushPlatform]
    environment: Mapped[PushEnvironment]


class MutedGroup(Base):
    """A group whose notifications reach the user's inbox without a push."""

    __tablename__ = "muted_notification_groups"

    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    group: Mapped[NotificationGroup] = mapped_column(primary_key=True)
