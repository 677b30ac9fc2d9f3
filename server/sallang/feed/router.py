import uuid
from datetime import timedelta
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query

from sallang.accounts.authentication import CurrentUser, UnsuspendedUser
from sallang.context import Context
from sallang.core.clock import CurrentTime
from sallang.core.database import DatabaseSession
from sallang.core.pagination import Page, Pagination
from sallang.core.rate_limits import RateLimit, consume_rate_limit
from sallang.core.routing import BlockingRoute
from sallang.feed import comments, post_queries, posts
from sallang.feed.models import PostCategory
from sallang.feed.schemas import (
    CommentContent,
    CommentRequest,
    CommentResponse,
    FeedScope,
    PostContent,
    PostRequest,
    PostResponse,
    RegionCode,
    SoldStateRequest,
)

POST_LIMIT = RateLimit("post_creation", 10, timedelta(hours=1))
COMMENT_LIMIT = RateLimit("comment_creation", 60, timedelta(hours=1))

router = APIRouter(tags=["feed"], route_class=BlockingRoute)


@router.get("/posts")
def list_posts(
    user: CurrentUser,
    session: DatabaseSession,
    page_request: Pagination,
    region_code: Annotated[RegionCode | None, Query(alias="regionCode")] = None,
    scope: FeedScope = FeedScope.NEARBY,
    category: PostCategory | None = None,
) -> Page[PostResponse]:
    """List posts, newest first. Without `regionCode`, the list covers the whole country."""
    return post_queries.list_feed_posts(
        session, user.id, page_request, region_code=region_code, scope=scope, category=category
    )


@router.get("/me/posts")
def list_own_posts(
    user: CurrentUser, session: DatabaseSession, page_request: Pagination
) -> Page[PostResponse]:
    return post_queries.list_own_posts(session, user.id, page_request)


@router.post("/posts", status_code=HTTPStatus.CREATED)
def create_post(
    body: PostRequest,
    user: UnsuspendedUser,
    session: DatabaseSession,
    context: Context,
    current_time: CurrentTime,
) -> PostResponse:
    consume_rate_limit(session, context.settings, POST_LIMIT, str(user.id), current_time)
    return posts.create_post(session, user, body, current_time)


@router.get("/posts/{post_id}")
def get_post(post_id: uuid.UUID, user: CurrentUser, session: DatabaseSession) -> PostResponse:
    return post_queries.get_post(session, post_id, user.id)


@router.put("/posts/{post_id}")
def update_post(
    post_id: uuid.UUID,
    body: PostContent,
    user: UnsuspendedUser,
    session: DatabaseSession,
    current_time: CurrentTime,
) -> PostResponse:
    return posts.update_post(session, post_id, user.id, body, current_time)


@router.put("/posts/{post_id}/sold-state")
def set_sold_state(
    post_id: uuid.UUID, body: SoldStateRequest, user: UnsuspendedUser, session: DatabaseSession
) -> PostResponse:
    return posts.set_sold_state(session, post_id, user.id, is_sold=body.is_sold)


@router.delete("/posts/{post_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_post(post_id: uuid.UUID, user: CurrentUser, session: DatabaseSession) -> None:
    posts.delete_post(session, post_id, user.id)


@router.get("/posts/{post_id}/comments")
def list_comments(
    post_id: uuid.UUID, user: CurrentUser, session: DatabaseSession, page_request: Pagination
) -> Page[CommentResponse]:
    """List a post's comments, oldest first."""
    return comments.list_comments(session, post_id, user.id, page_request)


@router.post("/comments", status_code=HTTPStatus.CREATED)
def create_comment(
    body: CommentRequest,
    user: UnsuspendedUser,
    session: DatabaseSession,
    context: Context,
    current_time: CurrentTime,
) -> CommentResponse:
    consume_rate_limit(session, context.settings, COMMENT_LIMIT, str(user.id), current_time)
    return comments.create_comment(session, user, body, current_time)


@router.put("/comments/{comment_id}")
def update_comment(
    comment_id: uuid.UUID,
    body: CommentContent,
    user: UnsuspendedUser,
    session: DatabaseSession,
    current_time: CurrentTime,
) -> CommentResponse:
    return comments.update_comment(session, comment_id, user.id, body, current_time)


@router.delete("/comments/{comment_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_comment(comment_id: uuid.UUID, user: CurrentUser, session: DatabaseSession) -> None:
    comments.delete_comment(session, comment_id, user.id)
