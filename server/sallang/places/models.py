import uuid
from datetime import date, datetime
from typing import Any

from geoalchemy2 import WKBElement
from pydantic import TypeAdapter
from sqlalchemy import BigInteger, Computed, ForeignKey, Identity, Index, SmallInteger, Text, text
from sqlalchemy.dialects.postgresql import ARRAY, INT4MULTIRANGE, JSONB, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from sallang.core.geography import create_point_column
from sallang.core.models import Base, Entity
from sallang.places.admission import AdmissionPolicy, Conditions, EffectiveAdmission
from sallang.places.enums import Category, LocationPrecision, Parking, PlaceSource, PlaceStatus
from sallang.places.grid import CELL_NUMBER_SQL
from sallang.places.hours import ClosureRule, HolidayHours, WeeklyHours
from sallang.places.json_attribute import JsonAttribute

NULLABLE_JSON = JSONB(none_as_null=True)

# Literal SQL, because a prepared statement can use a partial index only through literals.
IS_LISTED = text("places.status IN ('pending', 'active')")
IS_ON_MAP = text(f"{IS_LISTED} AND places.location_precision <> 'district'")
IS_LISTED_BY_CATEGORY = {
    category: text(f"{IS_LISTED} AND places.category = '{category}'") for category in Category
}


class Place(Entity):
    """A venue. After changing a described field, call `sallang.places.writing.save_place`."""

    __tablename__ = "places"

    # Described fields: what a source, a reporter or an owner states.
    name: Mapped[str]
    category: Mapped[Category]
    lat: Mapped[float]
    lon: Mapped[float]
    location_precision: Mapped[LocationPrecision] = mapped_column(default=LocationPrecision.EXACT)
    address: Mapped[str] = mapped_column(default="")
    phone: Mapped[str | None]
    parking: Mapped[Parking] = mapped_column(default=Parking.UNKNOWN)
    photo_urls: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    # Free-text restrictions, such as breeds and carriers.
    pet_policy: Mapped[str | None]
    admission_policy_json: Mapped[Any | None] = mapped_column("admission_policy", NULLABLE_JSON)
    admission_policy = JsonAttribute(TypeAdapter(AdmissionPolicy), default={})
    hours_json: Mapped[Any | None] = mapped_column("hours", NULLABLE_JSON)
    hours = JsonAttribute(TypeAdapter[WeeklyHours | None](WeeklyHours | None))
    holiday_hours_json: Mapped[Any | None] = mapped_column("holiday_hours", NULLABLE_JSON)
    holiday_hours = JsonAttribute(TypeAdapter[HolidayHours | None](HolidayHours | None))
    closure_rules_json: Mapped[Any | None] = mapped_column("closure_rules", NULLABLE_JSON)
    closure_rules = JsonAttribute(TypeAdapter(list[ClosureRule]), default=[])
    # The source's wording of hours or days off that could not be parsed.
    hours_text: Mapped[str | None]
    check_in_time: Mapped[str | None]
    check_out_time: Mapped[str | None]
    # The `Authority` of each field group that an error report or an owner has set.
    field_authorities: Mapped[dict[str, str]] = mapped_column(JSONB, default=dict)

    # Provenance and moderation. No derived column depends on these, so assign them directly.
    source: Mapped[PlaceSource]
    status: Mapped[PlaceStatus]
    official_external_id: Mapped[str | None] = mapped_column(unique=True)
    public_external_id: Mapped[str | None] = mapped_column(unique=True)
    source_date: Mapped[date | None]
    left_official_list_at: Mapped[datetime | None]
    # Set while the place is closed because its row left the public facility file.
    left_public_data_at: Mapped[datetime | None]
    suspect_since: Mapped[datetime | None]
    last_confirmed_at: Mapped[datetime | None]
    confirmation_count: Mapped[int] = mapped_column(default=0)
    created_by: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    verified_owner_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    updated_at: Mapped[datetime]

    # Aggregates of visible reviews, written by `set_review_aggregates`.
    rating_count: Mapped[int] = mapped_column(default=0)
    rating_sum: Mapped[int] = mapped_column(default=0)
    leash_count: Mapped[int] = mapped_column(server_default="0")
    review_conditions_json: Mapped[Any | None] = mapped_column("review_conditions", NULLABLE_JSON)
    review_conditions = JsonAttribute(TypeAdapter(Conditions), default={})

    # Derived by `sallang.places.writing`.
    region_code: Mapped[str]
    region1: Mapped[str]
    region2: Mapped[str]
    region3: Mapped[str]
    region_label: Mapped[str]
    effective_admission_json: Mapped[Any] = mapped_column("effective_admission", JSONB)
    effective_admission = JsonAttribute(TypeAdapter(EffectiveAdmission))
    admission_mask: Mapped[int] = mapped_column(SmallInteger)
    encoded_timetable: Mapped[str | None]
    # Written as a literal, and read only in SQL.
    open_minutes: Mapped[str] = mapped_column(INT4MULTIRANGE, deferred=True)
    closure_mask: Mapped[int] = mapped_column(BigInteger)
    has_irregular_hours: Mapped[bool]
    name_length: Mapped[int]
    search_vector: Mapped[str] = mapped_column(TSVECTOR, deferred=True)

    # Derived by the database.
    sequence_number: Mapped[int] = mapped_column(Identity(), unique=True)
    cell_number: Mapped[int] = mapped_column(Computed(CELL_NUMBER_SQL, persisted=True))
    location: Mapped[WKBElement | None] = create_point_column()

    __table_args__ = (
        Index(
            "ix_places_viewport",
            "cell_number",
            "lat",
            "lon",
            postgresql_include=[
                "sequence_number",
                "category",
                "admission_mask",
                "closure_mask",
                "open_minutes",
            ],
            postgresql_where=IS_ON_MAP,
        ),
        Index(
            "ix_places_irregular_hours",
            "lat",
            "lon",
            postgresql_include=[
                "cell_number",
                "sequence_number",
                "category",
                "admission_mask",
                "closure_mask",
                "open_minutes",
            ],
            postgresql_where=text(f"{IS_ON_MAP} AND places.has_irregular_hours"),
        ),
        Index("ix_places_location", "location", postgresql_using="gist"),
        # For the nearest places of a sparse category, the index above passes thousands of others.
        *(
            Index(
                f"ix_places_location_{name}",
                "location",
                postgresql_using="gist",
                postgresql_where=condition,
            )
            for name, condition in IS_LISTED_BY_CATEGORY.items()
        ),
        Index("ix_places_province_location", "region1", "location", postgresql_using="gist"),
        # Every search scans the pending list, so it has the minimum size of 64 kB.
        Index(
            "ix_places_search_vector",
            "search_vector",
            postgresql_using="gin",
            postgresql_with={"gin_pending_list_limit": 64},
        ),
    )


class PlaceCellCount(Base):
    """Sums over the places on the map, per grid cell and filter value. Triggers maintain them.

    Rows at `ALL_PLACES_MINUTE` count every place. The other rows hold the change in the sums
    over open places at a minute of the timetable axis, and omit places with irregular hours.
    """

    __tablename__ = "place_cell_counts"

    axis_minute: Mapped[int] = mapped_column(primary_key=True)
    cell_number: Mapped[int] = mapped_column(primary_key=True)
    category: Mapped[Category] = mapped_column(primary_key=True)
    admission_mask: Mapped[int] = mapped_column(SmallInteger, primary_key=True)
    place_count: Mapped[int]
    lat_sum: Mapped[float]
    lon_sum: Mapped[float]
    # Identifies the place of a cluster of one.
    sequence_number_sum: Mapped[int] = mapped_column(BigInteger)


ALL_PLACES_MINUTE = -1
