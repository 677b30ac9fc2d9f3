import enum
import uuid
from datetime import datetime

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from sallang.moderation.models import ContentType, FlaggableContent


class PostCategory(enum.StrEnum):
    WALK_MATE = "walkmate"
    TRADE = "trade"
    NEWS = "news"


class Post(FlaggableContent):
    __tablename__ = "posts"
    __table_args__ = (
        CheckConstraint("(category = 'trade') = (price_krw IS NOT NULL)", "only_trades_have_price"),
        Index(
            None,
            "region_code",
            "created_at",
            "id",
            postgresql_include=["category", "author_id", "is_hidden"],
        ),
        Index(None, "author_id", "created_at", "id"),
        Index(None, "created_at", "id"),
    )
    content_type = ContentType.POST

    author_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    category: Mapped[PostCategory]
    region_code: Mapped[str]
    # The neighbourhood's name, which outlives a retired `region_code`.
    area: Mapped[str]
    text: Mapped[str]
    photo_urls: Mapped[list[str]] = mapped_column(ARRAY(Text))
    price_krw: Mapped[int | None]
    is_sold: Mapped[bool] = mapped_column(default=False)
    edited_at: Mapped[datetime | None]


class Comment(FlaggableContent):
    __tablename__ = "comments"
    __table_args__ = (
        Index(None, "post_id", "created_at", "id", postgresql_include=["author_id", "is_hidden"]),
    )
    content_type = ContentType.COMMENT

    author_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    post_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("posts.id", ondelete="CASCADE"))
    text: Mapped[str]
    edited_at: Mapped[datetime | None]
