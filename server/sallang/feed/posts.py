"""Writing posts."""

import uuid
from datetime import datetime

from sqlalchemy import bindparam, delete, func, select
from sqlalchemy.orm import Session

from sallang.accounts.author import Author
from sallang.core.errors import ConflictError, FieldError
from sallang.core.idempotency import insert_once
from sallang.core.models import get_column_values
from sallang.core.rows import is_different, update_row
from sallang.feed.authorship import build_lock, lock_own_content, select_content
from sallang.feed.models import Comment, Post, PostCategory
from sallang.feed.post_queries import AREA_EN, SELECT_VISIBLE_POSTS
from sallang.feed.schemas import PostContent, PostRequest, PostResponse
from sallang.media.service import attach_media, release_media
from sallang.notifications.queue import delete_notifications
from sallang.regions.models import Region

SELECT_AREA = select(Region.region3, func.coalesce(AREA_EN, Region.region3)).where(
    Region.code == bindparam("region_code")
)
# Its author can delete a hidden post, and cannot edit it.
LOCK_POST = build_lock(Post, select_content(Post).add_columns(Post.photo_urls))
LOCK_VISIBLE_POST = build_lock(Post, SELECT_VISIBLE_POSTS)
SELECT_COMMENT_IDS = select(Comment.id).where(Comment.post_id == bindparam("post_id"))
# The foreign key deletes the comments.
DELETE_POST = (
    delete(Post)
    .where(Post.id == bindparam("post_id"))
    .returning(func.array(SELECT_COMMENT_IDS.scalar_subquery()))
)


def require_trade_price(content: PostContent) -> None:
    if content.category is PostCategory.TRADE and content.price_krw is None:
        raise FieldError("priceKrw", "missing", "priceKrw is required when category is trade.")


def create_post(
    session: Session, author: Author, request: PostRequest, current_time: datetime
) -> PostResponse:
    """Store the post. A retry with the same `id` replaces its content and neighbourhood."""
    require_trade_price(request)
    region = session.connection().execute(SELECT_AREA, {"region_code": request.region_code}).first()
    if region is None:
        raise FieldError("regionCode", "not_found", "regionCode matches no neighbourhood.")
    area, area_en = region
    values = dict(request, author_id=author.id, area=area, created_at=current_time)
    post, is_created = insert_once(session, Post, values, owner_column="author_id")
    if not is_created:
        update_row(session, Post, post.id, {"region_code": request.region_code, "area": area})
        return update_post(session, post.id, author.id, request, current_time)
    attach_media(session, author.id, request.photo_urls)
    return PostResponse(
        **get_column_values(post),
        area_en=area_en,
        author_nickname=author.nickname,
        is_author=True,
        comment_count=0,
    )


def update_post(
    session: Session,
    post_id: uuid.UUID,
    user_id: uuid.UUID,
    content: PostContent,
    current_time: datetime,
) -> PostResponse:
    require_trade_price(content)
    post = lock_own_content(session, LOCK_VISIBLE_POST, post_id, user_id)
    values = {name: getattr(content, name) for name in PostContent.model_fields}
    if is_different(post, values):
        attach_media(session, user_id, content.photo_urls, previous_urls=post.photo_urls)
        values["is_sold"] = post.is_sold and content.category is PostCategory.TRADE
        values["edited_at"] = current_time
        update_row(session, Post, post_id, values)
    return PostResponse.model_validate(post._asdict() | values)


def set_sold_state(
    session: Session, post_id: uuid.UUID, user_id: uuid.UUID, *, is_sold: bool
) -> PostResponse:
    post = lock_own_content(session, LOCK_VISIBLE_POST, post_id, user_id)
    if post.category is not PostCategory.TRADE:
        raise ConflictError("conflict", "Only a post with category trade has a sold state.")
    values = {"is_sold": is_sold}
    update_row(session, Post, post_id, values)
    return PostResponse.model_validate(post._asdict() | values)


def delete_post(session: Session, post_id: uuid.UUID, user_id: uuid.UUID) -> None:
    post = lock_own_content(session, LOCK_POST, post_id, user_id)
    comment_ids = session.connection().execute(DELETE_POST, {"post_id": post_id}).scalar_one()
    delete_notifications(session, *comment_ids)
    release_media(session, post.photo_urls)
