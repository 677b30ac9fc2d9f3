import enum
import uuid
from datetime import datetime

from geoalchemy2 import WKBElement
from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sallang.accounts.codes import generate_referral_code
from sallang.core.geography import Coordinate, create_point_column
from sallang.core.models import Entity
from sallang.regions.models import Region


class Language(enum.StrEnum):
    KOREAN = "ko"
    ENGLISH = "en"


class User(Entity):
    __tablename__ = "users"
    __table_args__ = (
        Index(None, "home_location", postgresql_using="gist"),
        # Every list of user content looks up the suspended authors.
        Index("ix_users_suspended", "id", postgresql_where=text("suspended_at IS NOT NULL")),
    )

    nickname: Mapped[str | None]
    # The case-folded nickname. SQL `lower()` would depend on the database's locale.
    nickname_key: Mapped[str | None] = mapped_column(unique=True)
    language: Mapped[Language] = mapped_column(default=Language.KOREAN)
    recovery_code_hash: Mapped[bytes | None] = mapped_column(unique=True)
    referral_code: Mapped[str] = mapped_column(unique=True, default=generate_referral_code)
    home_lat: Mapped[float | None]
    home_lon: Mapped[float | None]
    home_location: Mapped[WKBElement | None] = create_point_column("home_lat", "home_lon")
    # The neighbourhood of the chosen point. The rounded point may lie in the one next to it.
    home_region_code: Mapped[str | None]
    home_region: Mapped[Region | None] = relationship(
        primaryjoin="foreign(User.home_region_code) == Region.code"
    )
    suspended_at: Mapped[datetime | None]

    @property
    def home_area(self) -> Coordinate | None:
        if self.home_lat is None or self.home_lon is None:
            return None
        return Coordinate(lat=self.home_lat, lon=self.home_lon)


class Credential(Entity):
    """One phone's device secret. Deleting the row revokes every token issued for it."""

    __tablename__ = "credentials"

    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    secret_hash: Mapped[bytes] = mapped_column(unique=True)
