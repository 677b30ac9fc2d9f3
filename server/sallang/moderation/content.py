"""The model of each kind of flaggable content."""

from sallang.feed.models import Comment, Post
from sallang.lost_reports.models import LostReport, Sighting
from sallang.moderation.models import ContentType, FlaggableContent
from sallang.one_liners.models import OneLiner
from sallang.reviews.models import Review

CONTENT_MODELS: dict[ContentType, type[FlaggableContent]] = {
    ContentType.POST: Post,
    ContentType.COMMENT: Comment,
    ContentType.REVIEW: Review,
    ContentType.ONE_LINER: OneLiner,
    ContentType.LOST_REPORT: LostReport,
    ContentType.SIGHTING: Sighting,
}
