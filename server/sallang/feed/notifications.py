"""The notification that a post's author gets for a comment."""

import uuid
from collections.abc import Collection

from sqlalchemy import select
from sqlalchemy.orm import Session

from sallang.accounts.models import User
from sallang.core.text import shorten_text
from sallang.feed.models import Comment, Post
from sallang.moderation.visibility import is_visible_to
from sallang.notifications.definition import NotificationContent, NotificationText

EXCERPT_LENGTH = 60


def build_comment_content(
    post_id: uuid.UUID, nickname: str | None, text: str
) -> NotificationContent:
    excerpt = shorten_text(text, EXCERPT_LENGTH)
    return NotificationContent(
        path=f"posts/{post_id}",
        korean=NotificationText(f"{nickname or '이웃'} 님이 댓글을 남겼어요", excerpt),
        english=NotificationText(f"{nickname or 'A neighbour'} commented on your post", excerpt),
    )


def load_comment_contents(
    session: Session, comment_ids: Collection[uuid.UUID]
) -> dict[uuid.UUID, NotificationContent]:
    rows = session.execute(
        select(Comment.id, Comment.post_id, User.nickname, Comment.text)
        .join(Post, Post.id == Comment.post_id)
        .outerjoin(User, User.id == Comment.author_id)
        .where(Comment.id.in_(comment_ids), ~Post.is_hidden)
        .where(is_visible_to(Comment, Post.author_id))
    )
    return {row.id: build_comment_content(row.post_id, row.nickname, row.text) for row in rows}
