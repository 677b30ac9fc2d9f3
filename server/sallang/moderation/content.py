"""The model of each kind of flaggable content."""

from sallang.feed.models import Comment, Post
from sallang.moderation.models import ContentType, FlaggableContent

CONTENT_MODELS: dict[ContentType, type[FlaggableContent]] = {
    ContentType.POST: Post,
    ContentType.COMMENT: Comment,
}
