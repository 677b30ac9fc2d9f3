import enum
import uuid
from datetime import date, datetime

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from sallang.core.models import Base, Entity
from sallang.places.admission import DogSize


class CareRole(enum.StrEnum):
    OWNER = "owner"
    CARER = "carer"


class Dog(Entity):
    __tablename__ = "dogs"

    name: Mapped[str]
    size: Mapped[DogSize]
    breed: Mapped[str | None]
    birthday: Mapped[date | None]
    weight_kg: Mapped[float | None]
    photo_url: Mapped[str | None]
    created_by: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )


class CareMember(Base):
    __tablename__ = "care_members"
    __table_args__ = (
        Index(
            "ix_care_members_owner", "dog_id", unique=True, postgresql_where=text("role = 'owner'")
        ),
    )

    dog_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("dogs.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    role: Mapped[CareRole]
    joined_at: Mapped[datetime]


class Invite(Entity):
    """A single-use code that adds a carer to a dog's care team."""

    __tablename__ = "invites"

    code: Mapped[str] = mapped_column(unique=True)
    dog_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("dogs.id", ondelete="CASCADE"), index=True)
    created_by: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    expires_at: Mapped[datetime]
    # Set independently of `used_by`, so that a code stays used after that account is deleted.
    used_at: Mapped[datetime | None]
    used_by: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
