import enum
import uuid
from datetime import date, datetime

from sqlalchemy import ForeignKey, Index, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from sallang.core.models import Entity


class IntervalUnit(enum.StrEnum):
    DAY = "day"
    MONTH = "month"


class Medication(Entity):
    """Due at `times`, every `interval_count` days or months from `start_date`."""

    __tablename__ = "medications"

    dog_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("dogs.id", ondelete="CASCADE"), index=True)
    name: Mapped[str]
    # The amount to give, as free text.
    dose: Mapped[str]
    # Sorted HH:MM values in Asia/Seoul.
    times: Mapped[list[str]] = mapped_column(ARRAY(Text))
    interval_unit: Mapped[IntervalUnit]
    interval_count: Mapped[int]
    start_date: Mapped[date]
    end_date: Mapped[date | None]
    is_active: Mapped[bool]


class Dose(Entity):
    """One administration. `scheduled_at` identifies its slot, which may hold several doses."""

    __tablename__ = "doses"
    __table_args__ = (Index(None, "medication_id", "scheduled_at"),)

    medication_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("medications.id", ondelete="CASCADE")
    )
    scheduled_at: Mapped[datetime]
    given_at: Mapped[datetime]
    given_by: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
