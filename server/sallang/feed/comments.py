"""Reading and writing comments."""

import uuid
from datetime import datetime

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from sallang.accounts.author import Author
from sallang.core.idempotency import insert_once
from sallang.core.models import get_column_values
from sallang.core.pagination import Page, PageRequest, create_page, paginate_statement
from sallang.feed.authorship import (
    VIEWER_ID,
    create_not_found_error,
    lock_own_content,
    select_visible_content,
)
from sallang.feed.models import Comment, Post
from sallang.feed.schemas import CommentContent, CommentRequest, CommentResponse
from sallang.moderation.visibility import is_visible_to
from sallang.notifications.models import NotificationKind
from sallang.notifications.queue import delete_notifications, notify_users

SELECT_POST_AUTHOR = select(Post.author_id).where(
    Post.id == bindparam("post_id"), is_visible_to(Post, VIEWER_ID)
)
# The lock keeps the post from being deleted before the comment is inserted.
LOCK_POST = SELECT_POST_AUTHOR.with_for_update(read=True, key_share=True, of=Post)

SELECT_COMMENTS = select_visible_content(Comment).add_columns(Comment.post_id)
SELECT_COMMENT = SELECT_COMMENTS.where(Comment.id == bindparam("comment_id"))
SELECT_POST_COMMENTS = SELECT_COMMENTS.where(
    Comment.post_id == bindparam("post_id"), SELECT_POST_AUTHOR.exists()
)


def get_comment(session: Session, comment_id: uuid.UUID, viewer_id: uuid.UUID) -> CommentResponse:
    parameters = {"comment_id": comment_id, "viewer_id": viewer_id}
    row = session.connection().execute(SELECT_COMMENT, parameters).first()
    if row is None:
        raise create_not_found_error(Comment, comment_id)
    return CommentResponse.model_validate(row._asdict())


def list_comments(
    session: Session, post_id: uuid.UUID, viewer_id: uuid.UUID, page_request: PageRequest
) -> Page[CommentResponse]:
    statement = paginate_statement(
        SELECT_POST_COMMENTS, page_request, Comment.created_at, Comment.id, is_oldest_first=True
    )
    rows = session.connection().execute(statement, {"post_id": post_id, "viewer_id": viewer_id})
    comments = [CommentResponse.model_validate(row._asdict()) for row in rows]
    return create_page(comments, page_request, lambda comment: (comment.created_at, comment.id))


def create_comment(
    session: Session, author: Author, request: CommentRequest, current_time: datetime
) -> CommentResponse:
    """Store the comment. A retry with the same `id` replaces its text."""
    parameters = {"post_id": request.post_id, "viewer_id": author.id}
    post = session.connection().execute(LOCK_POST, parameters).first()
    if post is None:
        raise create_not_found_error(Post, request.post_id)
    values = {
        **request.model_dump(by_alias=False),
        "author_id": author.id,
        "created_at": current_time,
    }
    comment, is_created = insert_once(session, Comment, values, owner_column="author_id")
    if is_created and post.author_id not in (None, author.id):
        kind = NotificationKind.COMMENT
        notify_users(session, [post.author_id], kind, comment.id, current_time, actor_id=author.id)
    if comment.text != request.text:
        update_comment(session, comment.id, author.id, request, current_time)
    return CommentResponse(
        **get_column_values(comment), author_nickname=author.nickname, is_author=True
    )


def update_comment(
    session: Session,
    comment_id: uuid.UUID,
    user_id: uuid.UUID,
    content: CommentContent,
    current_time: datetime,
) -> None:
    comment = lock_own_content(session, Comment, comment_id, user_id)
    comment.text = content.text
    comment.edited_at = current_time
    session.flush()


def delete_comment(session: Session, comment_id: uuid.UUID, user_id: uuid.UUID) -> None:
    session.delete(lock_own_content(session, Comment, comment_id, user_id))
    delete_notifications(session, comment_id)
