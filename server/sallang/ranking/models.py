import enum
import uuid
from datetime import date, datetime

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ForeignKey,
    Identity,
    Index,
    UniqueConstraint,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column

from sallang.core.models import Base, Entity

# The trigger of the migration `maintain_score_buckets` has the same value.
SCORE_BUCKET_SIZE = 512


class Board(enum.StrEnum):
    FOOTPRINTS = "footprints"
    INVITES = "invites"


class RankingEvent(Entity):
    """The period from `starts_at` up to, and excluding, `ends_at`. Events do not overlap."""

    __tablename__ = "ranking_events"
    __table_args__ = (CheckConstraint("starts_at < ends_at", "period_order"),)

    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]


class Score(Base):
    """A user's points on one board. The order is most `points`, then lowest `arrival_index`."""

    __tablename__ = "scores"
    __table_args__ = (
        UniqueConstraint("user_id", "event_id", "board"),
        Index(
            "ix_scores_order",
            "event_id",
            "board",
            text("points DESC"),
            "arrival_index",
            "id",
            postgresql_include=["user_id"],
        ),
    )

    # Orders the scores that reached their points simultaneously, and so share an `arrival_index`.
    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    # None for an account that was deleted after the event had ended.
    user_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    event_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("ranking_events.id", ondelete="CASCADE"))
    board: Mapped[Board]
    points: Mapped[int]
    # Higher than that of every user who already had `points` when this user reached it.
    arrival_index: Mapped[int]
    # The latest day with a point, in Asia/Seoul, and that day's points.
    day: Mapped[date]
    day_points: Mapped[int]


class ScoreBucket(Base):
    """The number of scores with equal points and equal `arrival_index // SCORE_BUCKET_SIZE`.

    A trigger on `scores` maintains it. A rank is the sum of the buckets ahead plus a count inside
    one bucket, so it does not read every score ahead.
    """

    __tablename__ = "score_buckets"

    event_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("ranking_events.id", ondelete="CASCADE"), primary_key=True
    )
    board: Mapped[Board] = mapped_column(primary_key=True)
    points: Mapped[int] = mapped_column(primary_key=True)
    bucket_index: Mapped[int] = mapped_column(primary_key=True)
    score_count: Mapped[int]
