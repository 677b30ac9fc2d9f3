from datetime import datetime
from enum import StrEnum

from sqlalchemy import Index, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from sallang.core.models import Base, Entity


class ImportKind(StrEnum):
    REGIONS = "regions"
    STATIONS = "stations"
    PUBLIC_FACILITIES = "public_facilities"
    OFFICIAL_LIST = "official_list"


class ImportStatus(StrEnum):
    RUNNING = "running"
    SUCCEEDED = "succeeded"
    FAILED = "failed"


class ImportRun(Entity):
    """One attempt, which started at `created_at`. A failed run changed nothing."""

    __tablename__ = "import_runs"

    kind: Mapped[ImportKind]
    # A file name, or "download".
    input_name: Mapped[str]
    status: Mapped[ImportStatus]
    finished_at: Mapped[datetime | None]
    # Distinct usable records in the input.
    record_count: Mapped[int] = mapped_column(default=0)
    created_count: Mapped[int] = mapped_column(default=0)
    updated_count: Mapped[int] = mapped_column(default=0)
    removed_count: Mapped[int] = mapped_column(default=0)
    skipped_count: Mapped[int] = mapped_column(default=0)
    warnings: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    error_message: Mapped[str | None]

    __table_args__ = (Index("ix_import_runs_created_at", "created_at", "id"),)


class AddressPoint(Base):
    """The coordinate of an address in the facility file, for locating the official list."""

    __tablename__ = "address_points"

    address: Mapped[str] = mapped_column(primary_key=True)
    # The 동, which a road address does not name.
    neighborhood: Mapped[str]
    lat: Mapped[float]
    lon: Mapped[float]
