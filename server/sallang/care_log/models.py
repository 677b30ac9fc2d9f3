import enum
import uuid
from datetime import datetime

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from sallang.core.models import Entity


class EntryType(enum.StrEnum):
    POOP = "poop"
    PEE = "pee"
    MEAL = "meal"
    WALK = "walk"
    NOTE = "note"
    PHOTO = "photo"


COUNTER_TYPES = (EntryType.POOP, EntryType.PEE, EntryType.MEAL)


class LogEntry(Entity):
    __tablename__ = "log_entries"
    __table_args__ = (
        Index(None, "dog_id", "occurred_at", postgresql_include=["type"]),
        Index(None, "photo_url", postgresql_where=text("photo_url IS NOT NULL")),
    )

    dog_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("dogs.id", ondelete="CASCADE"))
    author_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    type: Mapped[EntryType]
    value: Mapped[str | None]
    photo_url: Mapped[str | None]
    occurred_at: Mapped[datetime]
