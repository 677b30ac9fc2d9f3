from geoalchemy2 import Geometry, WKBElement
from sqlalchemy import Computed, Index, Text
from sqlalchemy.dialects.postgresql import ARRAY, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from sallang.core.geography import create_point_column
from sallang.core.models import Base
from sallang.regions.provinces import get_province_aliases

# The first five digits of a region code identify its district.
DISTRICT_CODE_LENGTH = 5


class Region(Base):
    """A neighbourhood. An import may retire a code, so no foreign key refers to one."""

    __tablename__ = "regions"

    code: Mapped[str] = mapped_column(primary_key=True)
    region1: Mapped[str]
    # Empty in 세종, and two words in a city with districts.
    region2: Mapped[str]
    region3: Mapped[str]
    # The English names are empty when the source has none.
    region1_en: Mapped[str]
    region2_en: Mapped[str]
    region3_en: Mapped[str]
    region3_aliases: Mapped[list[str]] = mapped_column(ARRAY(Text))
    boundary: Mapped[WKBElement] = mapped_column(
        Geometry("MULTIPOLYGON", srid=4326, spatial_index=False), deferred=True
    )
    # The centre, which is inside the boundary.
    lat: Mapped[float] = mapped_column(
        Computed("ST_Y(ST_PointOnSurface(boundary))", persisted=True)
    )
    lon: Mapped[float] = mapped_column(
        Computed("ST_X(ST_PointOnSurface(boundary))", persisted=True)
    )
    search_vector: Mapped[str] = mapped_column(TSVECTOR, deferred=True)

    __table_args__ = (
        Index("ix_regions_boundary", "boundary", postgresql_using="gist"),
        Index(
            "ix_regions_search_vector",
            "search_vector",
            postgresql_using="gin",
            postgresql_with={"fastupdate": "off"},
        ),
    )

    @property
    def label(self) -> str:
        """The three levels with the province's short name: 서울 성동구 성수동1가."""
        province = get_province_aliases(self.region1, self.code)[0]
        return " ".join(name for name in (province, self.region2, self.region3) if name)

    @property
    def address(self) -> str:
        return " ".join(name for name in (self.region1, self.region2, self.region3) if name)

    def copy_without_neighborhood(self) -> "Region":
        """Return a transient region, for a location that is known only to the district."""
        return Region(
            code=self.code,
            region1=self.region1,
            region2=self.region2,
            region3="",
            region1_en=self.region1_en,
            region2_en=self.region2_en,
            region3_en="",
            region3_aliases=[],
        )


class Station(Base):
    __tablename__ = "stations"

    name: Mapped[str] = mapped_column(primary_key=True)
    lat: Mapped[float] = mapped_column(primary_key=True)
    lon: Mapped[float] = mapped_column(primary_key=True)
    name_en: Mapped[str]
    aliases: Mapped[list[str]] = mapped_column(ARRAY(Text))
    location: Mapped[WKBElement | None] = create_point_column()

    __table_args__ = (Index("ix_stations_location", "location", postgresql_using="gist"),)
