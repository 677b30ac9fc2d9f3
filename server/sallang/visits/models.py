import uuid
from datetime import date, datetime

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from sallang.core.models import Base


class Visit(Base):
    """A counted visit. A repeat by the same dog at the same place and day stores no row."""

    __tablename__ = "visits"
    __table_args__ = (
        UniqueConstraint("dog_id", "place_id", "visit_date"),
        Index(None, "place_id", "user_id"),
        Index(None, "user_id", "visited_at"),
    )

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    place_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("places.id", ondelete="CASCADE"))
    dog_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("dogs.id", ondelete="CASCADE"))
    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    visited_at: Mapped[datetime]
    # The day of `visited_at` in Asia/Seoul.
    visit_date: Mapped[date]
