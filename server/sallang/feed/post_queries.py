"""Reading posts."""

import uuid
from functools import lru_cache

from sqlalchemy import ColumnElement, any_, bindparam, func, select, true
from sqlalchemy.orm import Session

from sallang.core.pagination import Page, PageRequest, paginate_statement
from sallang.core.rows import AnySelect, read_page
from sallang.feed.authorship import VIEWER_ID, create_not_found_error, select_content
from sallang.feed.models import Comment, Post, PostCategory
from sallang.feed.schemas import FeedScope, PostResponse
from sallang.moderation.visibility import is_visible_to
from sallang.regions.models import Region

# About 2 km, from the centre of the chosen neighbourhood to the edge of a surrounding one.
NEARBY_DISTANCE_DEGREES = 0.02

# Null if the region has no English name.
AREA_EN = func.nullif(Region.region3_en, "")
SELECT_AREA_EN = select(AREA_EN).where(Region.code == Post.region_code)
COMMENT_COUNT = select(func.count()).where(
    Comment.post_id == Post.id, is_visible_to(Comment, VIEWER_ID)
)
SELECT_POSTS = select_content(Post).add_columns(
    Post.category,
    Post.area,
    func.coalesce(SELECT_AREA_EN.scalar_subquery(), Post.area).label("area_en"),
    Post.photo_urls,
    Post.price_krw,
    Post.is_sold,
    COMMENT_COUNT.scalar_subquery().label("comment_count"),
)
SELECT_VISIBLE_POSTS = SELECT_POSTS.where(is_visible_to(Post, VIEWER_ID))
SELECT_POST = SELECT_VISIBLE_POSTS.where(Post.id == bindparam("post_id"))

SELECT_CENTER = (
    select(func.ST_Point(Region.lon, Region.lat, 4326))
    .where(Region.code == bindparam("region_code"))
    .correlate(None)
)
IS_NEARBY = func.ST_DWithin(
    Region.boundary, SELECT_CENTER.scalar_subquery(), NEARBY_DISTANCE_DEGREES
)
SELECT_OWN_POSTS = SELECT_VISIBLE_POSTS.where(Post.author_id == VIEWER_ID)


def select_nearby_posts(filters: list[ColumnElement[bool]], page_request: PageRequest) -> AnySelect:
    """Read at most one page per neighbourhood, so that the cost does not grow with old posts."""
    select_region_ids = (
        select(Post.id, Post.created_at)
        .where(Post.region_code == Region.code, is_visible_to(Post, VIEWER_ID), *filters)
        .correlate(Region)
    )
    region_page = paginate_statement(
        select_region_ids, page_request, Post.created_at, Post.id
    ).lateral()
    select_ids = select(region_page.c.id).select_from(Region).join(region_page, true())
    select_page_ids = paginate_statement(
        select_ids.where(IS_NEARBY), page_request, region_page.c.created_at, region_page.c.id
    )
    return SELECT_POSTS.where(Post.id == any_(func.array(select_page_ids.scalar_subquery())))


@lru_cache(maxsize=128)
def build_feed_statement(
    scope: FeedScope | None, category: PostCategory | None, page_request: PageRequest
) -> AnySelect:
    filters = [Post.category == category] if category else []
    if scope is FeedScope.NEARBY:
        return select_nearby_posts(filters, page_request)
    if scope is FeedScope.NEIGHBORHOOD:
        filters.append(Post.region_code == bindparam("region_code"))
    return SELECT_VISIBLE_POSTS.where(*filters)


def get_post(session: Session, post_id: uuid.UUID, viewer_id: uuid.UUID) -> PostResponse:
    parameters = {"post_id": post_id, "viewer_id": viewer_id}
    row = session.connection().execute(SELECT_POST, parameters).first()
    if row is None:
        raise create_not_found_error(post_id)
    return PostResponse.model_validate(row._asdict())


def list_feed_posts(
    session: Session,
    viewer_id: uuid.UUID,
    page_request: PageRequest,
    *,
    region_code: str | None,
    scope: FeedScope,
    category: PostCategory | None,
) -> Page[PostResponse]:
    statement = build_feed_statement(scope if region_code else None, category, page_request)
    parameters = {"viewer_id": viewer_id, "region_code": region_code}
    return read_page(session, statement, parameters, page_request, PostResponse)


def list_own_posts(
    session: Session, user_id: uuid.UUID, page_request: PageRequest
) -> Page[PostResponse]:
    return read_page(session, SELECT_OWN_POSTS, {"viewer_id": user_id}, page_request, PostResponse)
