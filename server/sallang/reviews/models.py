import enum
import uuid
from datetime import datetime

from sqlalchemy import (
    CheckConstraint,
    ForeignKey,
    Index,
    SmallInteger,
    Text,
    UniqueConstraint,
    text,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from sallang.moderation.models import ContentType, FlaggableContent
from sallang.places.admission import DogSize


class Space(enum.StrEnum):
    INDOOR = "indoor"
    OUTDOOR = "outdoor"


class Review(FlaggableContent):
    """After hiding or moving a review, call `aggregates.refresh_review_aggregates`."""

    __tablename__ = "reviews"
    __table_args__ = (
        UniqueConstraint("author_id", "place_id", "merge_rank"),
        CheckConstraint("rating BETWEEN 1 AND 5", name="rating_range"),
        Index(None, "place_id", "created_at", "id", postgresql_include=["author_id", "is_hidden"]),
        Index(
            "ix_reviews_unanswered",
            "place_id",
            "created_at",
            "id",
            postgresql_include=["author_id", "is_hidden"],
            postgresql_where=text("owner_reply IS NULL"),
        ),
        Index(
            "ix_reviews_filters",
            "place_id",
            "dog_size",
            "space",
            "created_at",
            "id",
            postgresql_include=["rating", "leash_required", "author_id", "is_hidden"],
        ),
    )

    content_type = ContentType.REVIEW

    place_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("places.id"))
    author_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    rating: Mapped[int] = mapped_column(SmallInteger)
    dog_size: Mapped[DogSize]
    space: Mapped[Space]
    leash_required: Mapped[bool]
    text: Mapped[str]
    photo_urls: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    edited_at: Mapped[datetime | None]
    # Above 0 only if a merge of places brought two reviews of one author together.
    merge_rank: Mapped[int] = mapped_column(SmallInteger, server_default="0")
    owner_reply: Mapped[str | None]
    owner_replied_at: Mapped[datetime | None]
