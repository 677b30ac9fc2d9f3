import enum
import uuid
from datetime import date, datetime

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from sallang.core.models import Base, Entity


class ClaimStatus(enum.StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    REVOKED = "revoked"


class OwnerClaim(Entity):
    """A user's latest claim to a place. `Place.verified_owner_id` mirrors the approved one."""

    __tablename__ = "owner_claims"
    __table_args__ = (
        UniqueConstraint("user_id", "place_id"),
        CheckConstraint("(status = 'pending') = (document_url IS NOT NULL)", "pending_document"),
        Index(
            "uq_owner_claims_approved",
            "place_id",
            unique=True,
            postgresql_where=text("status = 'approved'"),
        ),
        Index(None, "status", "created_at"),
    )

    place_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("places.id"), index=True)
    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    status: Mapped[ClaimStatus] = mapped_column(default=ClaimStatus.PENDING)
    # The document and the note are erased by the decision.
    document_url: Mapped[str | None]
    note: Mapped[str | None]
    # The moderator's reason for a rejection or a revocation.
    reason: Mapped[str | None]
    decided_at: Mapped[datetime | None]


class PlaceViewCount(Base):
    """How often a place's detail was opened on a day in Asia/Seoul. It refers to no user."""

    __tablename__ = "place_view_counts"

    place_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("places.id"), primary_key=True)
    day: Mapped[date] = mapped_column(primary_key=True)
    view_count: Mapped[int]
