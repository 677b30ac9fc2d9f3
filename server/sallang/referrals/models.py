import uuid

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from sallang.core.models import Entity


class Referral(Entity):
    """A user who entered the referrer's code at sign-up."""

    __tablename__ = "referrals"
    __table_args__ = (Index(None, "referrer_id", "created_at", "id"),)

    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), unique=True
    )
    referrer_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
