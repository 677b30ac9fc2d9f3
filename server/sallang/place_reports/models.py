import enum
import uuid
from datetime import datetime
from typing import Any

from pydantic import TypeAdapter
from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from sallang.core.models import Base, Entity
from sallang.place_reports.proposals import Proposal, ReportedField
from sallang.places.json_attribute import JsonAttribute


class PlaceConfirmation(Base):
    """A user's latest statement that a place is correct."""

    __tablename__ = "place_confirmations"

    place_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("places.id"), primary_key=True)
    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    confirmed_at: Mapped[datetime]


class ErrorReportStatus(enum.StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    REJECTED = "rejected"


# Literal SQL, because a prepared statement can use a partial index only through literals.
IS_PENDING = text("status = 'pending'")


class ErrorReport(Entity):
    __tablename__ = "error_reports"
    __table_args__ = (
        Index(
            "uq_error_reports_pending",
            "place_id",
            "field",
            "reporter_id",
            unique=True,
            postgresql_where=IS_PENDING,
        ),
        Index(None, "status", "created_at"),
    )

    place_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("places.id"), index=True)
    reporter_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    field: Mapped[ReportedField]
    proposal_json: Mapped[Any] = mapped_column("proposal", JSONB)
    proposal = JsonAttribute(TypeAdapter[Proposal](Proposal))
    note: Mapped[str | None]
    status: Mapped[ErrorReportStatus] = mapped_column(default=ErrorReportStatus.PENDING)
    decided_at: Mapped[datetime | None]
