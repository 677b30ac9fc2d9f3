"""Writing posts."""

import uuid
from datetime import datetime

from sqlalchemy import bindparam, delete, select
from sqlalchemy.orm import Session

from sallang.accounts.author import Author
from sallang.core.errors import ConflictError, FieldError
from sallang.core.idempotency import insert_once
from sallang.core.models import get_column_values
from sallang.feed.authorship import lock_own_content
from sallang.feed.models import Comment, Post, PostCategory
from sallang.feed.post_queries import get_post
from sallang.feed.schemas import PostContent, PostRequest, PostResponse
from sallang.media.service import attach_media, release_media
from sallang.notifications.queue import delete_notifications
from sallang.regions.models import Region

SELECT_AREA = select(Region.region3).where(Region.code == bindparam("region_code"))


def require_trade_price(content: PostContent) -> None:
    if content.category is PostCategory.TRADE and content.price_krw is None:
        raise FieldError("priceKrw", "missing", "priceKrw is required when category is trade.")


def create_post(
    session: Session, author: Author, request: PostRequest, current_time: datetime
) -> PostResponse:
    """Store the post. A retry with the same `id` replaces its content."""
    require_trade_price(request)
    area = session.connection().scalar(SELECT_AREA, {"region_code": request.region_code})
    if area is None:
        raise FieldError("regionCode", "not_found", "regionCode matches no neighbourhood.")
    values = {
        **request.model_dump(by_alias=False),
        "author_id": author.id,
        "area": area,
        "created_at": current_time,
    }
    post, is_created = insert_once(session, Post, values, owner_column="author_id")
    if not is_created:
        if any(getattr(post, name) != values[name] for name in PostContent.model_fields):
            update_post(session, post.id, author.id, request, current_time)
        return get_post(session, post.id, author.id)
    attach_media(session, author.id, request.photo_urls)
    return PostResponse(
        **get_column_values(post), author_nickname=author.nickname, is_author=True, comment_count=0
    )


def update_post(
    session: Session,
    post_id: uuid.UUID,
    user_id: uuid.UUID,
    content: PostContent,
    current_time: datetime,
) -> None:
    require_trade_price(content)
    post = lock_own_content(session, Post, post_id, user_id)
    attach_media(session, user_id, content.photo_urls, previous_urls=post.photo_urls)
    post.category = content.category
    post.text = content.text
    post.photo_urls = content.photo_urls
    post.price_krw = content.price_krw
    post.is_sold = post.is_sold and content.category is PostCategory.TRADE
    post.edited_at = current_time
    session.flush()


def set_sold_state(session: Session, post_id: uuid.UUID, user_id: uuid.UUID, is_sold: bool) -> None:
    post = lock_own_content(session, Post, post_id, user_id)
    if post.category is not PostCategory.TRADE:
        raise ConflictError("conflict", "Only a post with category trade has a sold state.")
    post.is_sold = is_sold
    session.flush()


def delete_post(session: Session, post_id: uuid.UUID, user_id: uuid.UUID) -> None:
    post = lock_own_content(session, Post, post_id, user_id)
    comment_ids = session.scalars(
        delete(Comment).where(Comment.post_id == post_id).returning(Comment.id)
    )
    delete_notifications(session, *comment_ids)
    release_media(session, post.photo_urls)
    session.delete(post)
