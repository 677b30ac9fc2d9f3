import enum
import uuid

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from sallang.core.models import Base, Entity
from sallang.places.models import IS_ON_MAP, Place

# Literal SQL, because a prepared statement can use a partial index only through literals.
IS_PHARMACY_ON_MAP = text(f"{IS_ON_MAP} AND places.category = 'pharmacy'")

# Holds every column that the price comparison reads from a nearby pharmacy.
Index(
    "ix_places_pharmacies",
    Place.lat,
    Place.lon,
    postgresql_include=["id", "name", "location", "location_precision"],
    postgresql_where=IS_PHARMACY_ON_MAP,
)


class WeightBand(enum.StrEnum):
    """In kilograms. A band includes its lower bound."""

    UNDER_5 = "under 5"
    FROM_5_TO_10 = "5–10"
    FROM_10_TO_20 = "10–20"
    FROM_20 = "20+"


class Medicine(Base):
    """The first spelling that any user gave to a medicine, which suggestions offer."""

    __tablename__ = "medicines"

    # See `names.get_medicine_key`.
    key: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]


class MedicinePrice(Entity):
    __tablename__ = "medicine_prices"
    __table_args__ = (
        UniqueConstraint(
            "author_id",
            "place_id",
            "medicine_key",
            "weight_band",
            "quantity",
            name="uq_medicine_prices_pack",
        ),
        Index(
            "ix_medicine_prices_group",
            "place_id",
            "medicine_key",
            "weight_band",
            "created_at",
            "id",
        ),
    )

    place_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("places.id"))
    author_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    medicine: Mapped[str]
    medicine_key: Mapped[str]
    weight_band: Mapped[WeightBand]
    quantity: Mapped[int]
    price_krw: Mapped[int]
    prescription: Mapped[bool]


class MedicinePriceSummary(Base):
    """The medians of one medicine and band at one pharmacy. `summaries` maintains it."""

    __tablename__ = "medicine_price_summaries"
    __table_args__ = (Index(None, "medicine_key", "weight_band"),)

    place_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("places.id"), primary_key=True)
    medicine_key: Mapped[str] = mapped_column(primary_key=True)
    weight_band: Mapped[WeightBand] = mapped_column(primary_key=True)
    medicine: Mapped[str]
    median_price: Mapped[int]
    median_unit_price: Mapped[int]
    price_count: Mapped[int]
    prescription_count: Mapped[int]
