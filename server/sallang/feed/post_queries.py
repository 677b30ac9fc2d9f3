"""Reading posts."""

import uuid
from functools import cache
from typing import Any

from sqlalchemy import Select, bindparam, func, select
from sqlalchemy.orm import Session

from sallang.core.pagination import Page, PageRequest, create_page, paginate_statement
from sallang.feed.authorship import VIEWER_ID, create_not_found_error, select_visible_content
from sallang.feed.models import Comment, Post, PostCategory
from sallang.feed.schemas import FeedScope, PostResponse
from sallang.moderation.visibility import is_visible_to
from sallang.regions.models import Region

# About 2 km, from the centre of the chosen neighbourhood to the edge of a surrounding one.
NEARBY_DISTANCE_DEGREES = 0.02

COMMENT_COUNT = select(func.count()).where(
    Comment.post_id == Post.id, is_visible_to(Comment, VIEWER_ID)
)
SELECT_POSTS = select_visible_content(Post).add_columns(
    Post.category,
    Post.area,
    Post.photo_urls,
    Post.price_krw,
    Post.is_sold,
    COMMENT_COUNT.scalar_subquery().label("comment_count"),
)
SELECT_POST = SELECT_POSTS.where(Post.id == bindparam("post_id"))

SELECT_CENTER = (
    select(func.ST_Point(Region.lon, Region.lat, 4326))
    .where(Region.code == bindparam("region_code"))
    .correlate(None)
)
SELECT_NEARBY_REGION_CODES = select(Region.code).where(
    func.ST_DWithin(Region.boundary, SELECT_CENTER.scalar_subquery(), NEARBY_DISTANCE_DEGREES)
)
SELECT_POSTS_BY_SCOPE = {
    FeedScope.NEIGHBORHOOD: SELECT_POSTS.where(Post.region_code == bindparam("region_code")),
    FeedScope.NEARBY: SELECT_POSTS.where(Post.region_code.in_(SELECT_NEARBY_REGION_CODES)),
}


SELECT_OWN_POSTS = SELECT_POSTS.where(Post.author_id == VIEWER_ID)


@cache
def build_feed_statement(
    scope: FeedScope | None, category: PostCategory | None
) -> Select[*tuple[Any, ...]]:
    statement = SELECT_POSTS_BY_SCOPE[scope] if scope else SELECT_POSTS
    return statement.where(Post.category == category) if category else statement


def get_post(session: Session, post_id: uuid.UUID, viewer_id: uuid.UUID) -> PostResponse:
    row = (
        session.connection()
        .execute(SELECT_POST, {"post_id": post_id, "viewer_id": viewer_id})
        .first()
    )
    if row is None:
        raise create_not_found_error(Post, post_id)
    return PostResponse.model_validate(row._asdict())


def read_post_page(
    session: Session,
    statement: Select[*tuple[Any, ...]],
    parameters: dict[str, Any],
    page_request: PageRequest,
) -> Page[PostResponse]:
    page_statement = paginate_statement(statement, page_request, Post.created_at, Post.id)
    rows = session.connection().execute(page_statement, parameters)
    posts = [PostResponse.model_validate(row._asdict()) for row in rows]
    return create_page(posts, page_request, lambda post: (post.created_at, post.id))


def list_feed_posts(
    session: Session,
    viewer_id: uuid.UUID,
    page_request: PageRequest,
    *,
    region_code: str | None,
    scope: FeedScope,
    category: PostCategory | None,
) -> Page[PostResponse]:
    statement = build_feed_statement(scope if region_code else None, category)
    parameters = {"viewer_id": viewer_id, "region_code": region_code}
    return read_post_page(session, statement, parameters, page_request)


def list_own_posts(
    session: Session, user_id: uuid.UUID, page_request: PageRequest
) -> Page[PostResponse]:
    return read_post_page(session, SELECT_OWN_POSTS, {"viewer_id": user_id}, page_request)
