"""The notification that a post's author gets for a comment."""

from sqlalchemy import select

from sallang.accounts.models import User
from sallang.core.text import shorten_text
from sallang.feed.models import Comment, Post
from sallang.moderation.visibility import is_visible_to
from sallang.notifications.definition import (
    EXCERPT_LENGTH,
    NotificationContent,
    NotificationDefinition,
    NotificationText,
    Subject,
)
from sallang.notifications.models import Notification, NotificationGroup

SELECT_COMMENT = (
    select(Comment.id, Comment.post_id, User.nickname, Comment.text)
    .join(Post, Post.id == Comment.post_id)
    .outerjoin(User, User.id == Comment.author_id)
    .where(
        Comment.id == Notification.subject_id,
        ~Post.is_hidden,
        is_visible_to(Comment, Post.author_id),
    )
)


def build_comment_content(comment: Subject) -> NotificationContent:
    nickname, excerpt = comment["nickname"], shorten_text(comment["text"], EXCERPT_LENGTH)
    return NotificationContent(
        path=f"posts/{comment['post_id']}?commentId={comment['id']}",
        korean=NotificationText(f"{nickname or '이웃'} 님이 댓글을 남겼어요", excerpt),
        english=NotificationText(f"{nickname or 'A neighbour'} commented on your post", excerpt),
    )


COMMENT = NotificationDefinition(NotificationGroup.COMMENTS, SELECT_COMMENT, build_comment_content)
