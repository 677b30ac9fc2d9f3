"""The notification that a post's author gets for a comment."""

import uuid
from collections.abc import Collection

from sqlalchemy import select
from sqlalchemy.orm import Session

from sallang.accounts.models import User
from sallang.core.rows import AnyRow
from sallang.core.text import shorten_text
from sallang.feed.models import Comment, Post
from sallang.moderation.visibility import is_visible_to
from sallang.notifications.definition import (
    EXCERPT_LENGTH,
    NotificationContent,
    NotificationDefinition,
    NotificationText,
    execute_for_subjects,
    is_requested_subject,
)
from sallang.notifications.models import NotificationGroup

SELECT_COMMENTS = (
    select(Comment.id, Comment.post_id, User.nickname, Comment.text)
    .join(Post, Post.id == Comment.post_id)
    .outerjoin(User, User.id == Comment.author_id)
    .where(
        is_requested_subject(Comment.id), ~Post.is_hidden, is_visible_to(Comment, Post.author_id)
    )
)


def build_comment_content(comment: AnyRow) -> NotificationContent:
    nickname, excerpt = comment.nickname, shorten_text(comment.text, EXCERPT_LENGTH)
    return NotificationContent(
        path=f"posts/{comment.post_id}?commentId={comment.id}",
        korean=NotificationText(f"{nickname or '이웃'} 님이 댓글을 남겼어요", excerpt),
        english=NotificationText(f"{nickname or 'A neighbour'} commented on your post", excerpt),
    )


def load_comment_contents(
    session: Session, comment_ids: Collection[uuid.UUID]
) -> dict[uuid.UUID, NotificationContent]:
    comments = execute_for_subjects(session, SELECT_COMMENTS, comment_ids)
    return {comment.id: build_comment_content(comment) for comment in comments}


COMMENT = NotificationDefinition(NotificationGroup.COMMENTS, load_comment_contents)
