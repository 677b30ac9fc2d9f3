"""Reading and writing comments."""

import uuid
from datetime import datetime
from typing import Any

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from sallang.accounts.author import Author
from sallang.core.errors import ConflictError
from sallang.core.idempotency import insert_once
from sallang.core.models import get_column_values
from sallang.core.pagination import Page, PageRequest
from sallang.core.rows import is_different, read_page, update_row
from sallang.feed.authorship import (
    VIEWER_ID,
    build_lock,
    create_not_found_error,
    lock_own_content,
    select_content,
)
from sallang.feed.models import Comment, Post
from sallang.feed.schemas import CommentContent, CommentRequest, CommentResponse
from sallang.moderation.visibility import is_visible_to
from sallang.notifications.models import NotificationKind
from sallang.notifications.queue import delete_subject, notify_users

SELECT_POST_AUTHOR = select(Post.author_id).where(
    Post.id == bindparam("post_id"), is_visible_to(Post, VIEWER_ID)
)
# The lock keeps the post from being deleted before the comment is inserted.
LOCK_POST = SELECT_POST_AUTHOR.with_for_update(read=True, key_share=True, of=Post)

SELECT_COMMENTS = select_content(Comment).add_columns(Comment.post_id)
SELECT_VISIBLE_COMMENTS = SELECT_COMMENTS.where(is_visible_to(Comment, VIEWER_ID))
SELECT_POST_COMMENTS = SELECT_VISIBLE_COMMENTS.where(
    Comment.post_id == bindparam("post_id"), SELECT_POST_AUTHOR.exists()
)
# Its author can delete a hidden comment, and cannot edit it.
LOCK_COMMENT = build_lock(Comment, SELECT_COMMENTS)
LOCK_VISIBLE_COMMENT = build_lock(Comment, SELECT_VISIBLE_COMMENTS)


def list_comments(
    session: Session, post_id: uuid.UUID, viewer_id: uuid.UUID, page_request: PageRequest
) -> Page[CommentResponse]:
    parameters = {"post_id": post_id, "viewer_id": viewer_id}
    return read_page(
        session,
        SELECT_POST_COMMENTS,
        parameters,
        page_request,
        CommentResponse,
        is_oldest_first=True,
    )


def create_comment(
    session: Session, author: Author, request: CommentRequest, current_time: datetime
) -> CommentResponse:
    """Store the comment. A retry with the same `id` replaces its text."""
    parameters = {"post_id": request.post_id, "viewer_id": author.id}
    post = session.connection().execute(LOCK_POST, parameters).first()
    if post is None:
        raise create_not_found_error(request.post_id)
    values = dict(request, author_id=author.id, created_at=current_time)
    comment, is_created = insert_once(session, Comment, values, owner_column="author_id")
    if comment.post_id != request.post_id:
        raise ConflictError("conflict", f"The comment with the id {comment.id} has another postId.")
    if not is_created:
        return update_comment(session, comment.id, author.id, request, current_time)
    if post.author_id not in (None, author.id):
        kind = NotificationKind.COMMENT
        notify_users(session, [post.author_id], kind, comment.id, current_time, actor_id=author.id)
    return CommentResponse(
        **get_column_values(comment), author_nickname=author.nickname, is_author=True
    )


def update_comment(
    session: Session,
    comment_id: uuid.UUID,
    user_id: uuid.UUID,
    content: CommentContent,
    current_time: datetime,
) -> CommentResponse:
    comment = lock_own_content(session, LOCK_VISIBLE_COMMENT, comment_id, user_id)
    values: dict[str, Any] = {"text": content.text}
    if is_different(comment, values):
        values["edited_at"] = current_time
        update_row(session, Comment, comment_id, values)
    return CommentResponse.model_validate(comment._asdict() | values)


def delete_comment(session: Session, comment_id: uuid.UUID, user_id: uuid.UUID) -> None:
    lock_own_content(session, LOCK_COMMENT, comment_id, user_id)
    delete_subject(session, Comment, comment_id)
