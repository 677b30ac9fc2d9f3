import enum
import uuid
from datetime import date, datetime

from geoalchemy2 import WKBElement
from sqlalchemy import ForeignKey, Index, literal_column, text
from sqlalchemy.orm import Mapped, mapped_column

from sallang.core.geography import create_point_column
from sallang.core.models import Base
from sallang.moderation.models import ContentType, FlaggableContent

ALERT_RADIUS_METERS = 3000
OPEN_CONDITION = text("status = 'open'")


class LostReportStatus(enum.StrEnum):
    OPEN = "open"
    FOUND = "found"
    CLOSED = "closed"


class LostReport(FlaggableContent):
    __tablename__ = "lost_reports"
    __table_args__ = (
        Index("ix_lost_reports_open_dog", "dog_id", unique=True, postgresql_where=OPEN_CONDITION),
        Index(None, "location", postgresql_using="gist", postgresql_where=OPEN_CONDITION),
        Index(None, "expires_at", postgresql_where=OPEN_CONDITION),
        Index(None, "created_at", postgresql_where=text("is_alert_pending")),
    )

    content_type = ContentType.LOST_REPORT

    author_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True, nullable=False
    )
    dog_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("dogs.id", ondelete="CASCADE"), index=True)
    status: Mapped[LostReportStatus]
    # The unguessable part of the public page's address.
    public_token: Mapped[str] = mapped_column(unique=True)
    lat: Mapped[float]
    lon: Mapped[float]
    location: Mapped[WKBElement | None] = create_point_column()
    region_label: Mapped[str]
    region_label_en: Mapped[str]
    last_seen_at: Mapped[datetime]
    # The three texts are erased when the report ends, since each can hold contact details.
    landmark: Mapped[str]
    description: Mapped[str]
    contact: Mapped[str]
    expires_at: Mapped[datetime]
    is_alert_pending: Mapped[bool]


# A literal, so that a prepared statement's generic plan can use the partial indexes.
IS_OPEN = LostReport.status == literal_column("'open'")


class LostReportQuota(Base):
    """A user's reports on their latest reporting day. Deleting a dog does not reset it."""

    __tablename__ = "lost_report_quotas"

    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    day: Mapped[date]
    report_count: Mapped[int]


class Sighting(FlaggableContent):
    __tablename__ = "sightings"
    __table_args__ = (Index(None, "report_id", "seen_at", "id"),)

    content_type = ContentType.SIGHTING

    author_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True, nullable=False
    )
    report_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("lost_reports.id", ondelete="CASCADE"))
    lat: Mapped[float]
    lon: Mapped[float]
    region_label: Mapped[str]
    region_label_en: Mapped[str]
    seen_at: Mapped[datetime]
    note: Mapped[str]
