"""Flaggable content as a moderator sees it, which for a one-liner is without its author."""

import uuid
from collections import Counter
from dataclasses import dataclass, field
from datetime import datetime

from sqlalchemy import exists, func, literal, or_, select, union_all
from sqlalchemy.orm import Session

from sallang.accounts.models import User
from sallang.admin.models import AuditAction, AuditEntry
from sallang.core.rows import AnySelect
from sallang.dogs.models import Dog
from sallang.feed.models import Comment, Post
from sallang.lost_reports.models import LostReport, Sighting
from sallang.moderation.content import CONTENT_MODELS
from sallang.moderation.models import ContentType, Flag, FlaggableContent, FlagReason, FlagStatus
from sallang.one_liners.models import OneLiner
from sallang.places.models import Place
from sallang.reviews.models import Review

IS_STILL_HIDDEN = or_(
    *(
        exists().where(model.id == AuditEntry.target_id, model.is_hidden)
        for model in CONTENT_MODELS.values()
    )
)
# It has the columns of the queue of flagged content.
SELECT_HIDDEN_CONTENT = select(
    select(
        func.max(AuditEntry.created_at).label("queued_at"),
        AuditEntry.target_id.label("item_id"),
        AuditEntry.content_type,
    )
    .where(AuditEntry.action == AuditAction.HIDE_CONTENT, IS_STILL_HIDDEN)
    .group_by(AuditEntry.target_id, AuditEntry.content_type)
    .subquery()
)


@dataclass(frozen=True)
class ContentBody:
    text: str
    photo_urls: list[str] = field(default_factory=list)
    # The post that a comment answers.
    parent_text: str | None = None
    rating: int | None = None
    owner_reply: str | None = None


@dataclass(frozen=True)
class ContentItem:
    id: uuid.UUID
    content_type: ContentType
    created_at: datetime
    body: ContentBody
    author: User | None
    place: Place | None
    flag_counts: Counter[FlagReason]
    is_hidden: bool
    # None also for content that was hidden without a decision, such as an owner's own review.
    hiding_decision: AuditEntry | None


def select_named_content(author_id: uuid.UUID) -> AnySelect:
    """Select what the user has published under their nickname, with the columns of a queue."""
    statements = [
        select(
            model.created_at.label("queued_at"),
            model.id.label("item_id"),
            literal(model.content_type, Flag.content_type.type).label("content_type"),
        ).where(model.author_id == author_id)
        for model in (Post, Comment, Review)
    ]
    return select(union_all(*statements).subquery())


def get_named_author_id(content: FlaggableContent) -> uuid.UUID | None:
    return None if isinstance(content, OneLiner) else content.author_id


def get_place_id(content: FlaggableContent) -> uuid.UUID | None:
    return content.place_id if isinstance(content, Review | OneLiner) else None


def load_body(session: Session, content: FlaggableContent) -> ContentBody:
    match content:
        case Post():
            return ContentBody(content.text, content.photo_urls)
        case Comment():
            parent_text = session.get_one(Post, content.post_id).text
            return ContentBody(content.text, parent_text=parent_text)
        case Review():
            return ContentBody(
                content.text,
                content.photo_urls,
                rating=content.rating,
                owner_reply=content.owner_reply,
            )
        case OneLiner():
            return ContentBody(content.text)
        case LostReport():
            dog = session.get_one(Dog, content.dog_id)
            lines = [dog.name, content.landmark, content.description, content.contact]
            photo_urls = [dog.photo_url] if dog.photo_url else []
            return ContentBody("\n".join(filter(None, lines)), photo_urls)
        case Sighting():
            return ContentBody(f"{content.region_label}\n{content.note}")
    raise TypeError(f"load_body has no case for {type(content).__name__}.")


def load_content_item(
    session: Session, content_type: ContentType, content_id: uuid.UUID
) -> ContentItem | None:
    content = session.get(CONTENT_MODELS[content_type], content_id)
    if content is None:
        return None
    author_id, place_id = get_named_author_id(content), get_place_id(content)
    reasons = select(Flag.reason).where(
        Flag.content_id == content_id, Flag.status != FlagStatus.DISMISSED
    )
    hiding_decisions = (
        select(AuditEntry)
        .filter_by(action=AuditAction.HIDE_CONTENT, target_id=content_id)
        .order_by(AuditEntry.created_at.desc())
    )
    return ContentItem(
        id=content.id,
        content_type=content_type,
        created_at=content.created_at,
        body=load_body(session, content),
        author=session.get(User, author_id) if author_id else None,
        place=session.get(Place, place_id) if place_id else None,
        flag_counts=Counter(session.scalars(reasons)),
        is_hidden=content.is_hidden,
        hiding_decision=session.scalar(hiding_decisions.limit(1)) if content.is_hidden else None,
    )
