import uuid

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from sallang.core.models import Entity


class WalkPin(Entity):
    """A private point. It is not a place, and no place query reads this table."""

    __tablename__ = "walk_pins"
    __table_args__ = (Index(None, "user_id", "created_at", "id"),)

    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    lat: Mapped[float]
    lon: Mapped[float]
