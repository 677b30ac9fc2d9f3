import enum
from datetime import date, datetime

from sqlalchemy.orm import Mapped, mapped_column

from sallang.core.models import Base


class Provider(enum.StrEnum):
    KMA = "kma"
    OPEN_METEO = "open_meteo"


class Feed(enum.StrEnum):
    """A product that one request to a provider returns."""

    KMA_FORECAST = "kma_forecast"
    KMA_OBSERVATION = "kma_observation"
    KMA_NOWCAST = "kma_nowcast"
    ECMWF = "ecmwf"
    GFS = "gfs"
    ICON = "icon"
    JMA = "jma"
    AIR_QUALITY = "air_quality"


class CellFeed(Base):
    """The latest data of one feed for one grid cell. It records nothing about who asked."""

    __tablename__ = "weather_cell_feeds"

    cell_x: Mapped[int] = mapped_column(primary_key=True)
    cell_y: Mapped[int] = mapped_column(primary_key=True)
    feed: Mapped[Feed] = mapped_column(primary_key=True)
    # From `encode_series`. The read path uses it as a cache key without decoding it.
    payload: Mapped[bytes | None]
    fetched_at: Mapped[datetime | None]
    attempted_at: Mapped[datetime]
    # During a fetch, the time at which its claim lapses.
    next_attempt_at: Mapped[datetime]
    is_fetching: Mapped[bool]
    failure_count: Mapped[int]
    requested_at: Mapped[datetime]


class ProviderUsage(Base):
    __tablename__ = "weather_provider_usage"

    provider: Mapped[Provider] = mapped_column(primary_key=True)
    day: Mapped[date] = mapped_column(primary_key=True)
    call_count: Mapped[int]
