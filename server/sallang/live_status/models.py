import uuid
from datetime import date, datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from sallang.core.models import Base
from sallang.push.sender import PushEnvironment


class LiveStatus(Base):
    """The live status that one phone is showing."""

    __tablename__ = "live_statuses"

    credential_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("credentials.id", ondelete="CASCADE"), primary_key=True
    )
    # None counts all of the user's dogs.
    dog_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("dogs.id", ondelete="CASCADE"), index=True
    )
    cell_x: Mapped[int]
    cell_y: Mapped[int]
    # None on Android, which redraws its notification after a silent push.
    activity_token: Mapped[str | None]
    activity_environment: Mapped[PushEnvironment]
    # JSON that the app supplies and the server returns unread in each update.
    appearance: Mapped[str]
    # `LiveValues` as JSON.
    shown_values: Mapped[str]
    next_attempt_at: Mapped[datetime]
    expires_at: Mapped[datetime]


class WidgetRefresh(Base):
    """The last silent push to a phone, and how many teammates' records the day had then."""

    __tablename__ = "widget_refreshes"

    credential_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("credentials.id", ondelete="CASCADE"), primary_key=True
    )
    day: Mapped[date]
    record_count: Mapped[int]
    pushed_at: Mapped[datetime]
