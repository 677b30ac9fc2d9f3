"""The definition of every kind of notification."""

import uuid
from collections import defaultdict
from collections.abc import Iterable

from sqlalchemy.orm import Session

from sallang.admin.notifications import MODERATOR_DECISION
from sallang.feed import notifications as feed
from sallang.lost_reports import notifications as lost_reports
from sallang.notifications.definition import NotificationContent, NotificationDefinition
from sallang.notifications.models import NotificationKind
from sallang.owners import notifications as owners

SubjectKey = tuple[NotificationKind, uuid.UUID]

DEFINITIONS: dict[NotificationKind, NotificationDefinition] = {
    NotificationKind.LOST_DOG_ALERT: lost_reports.LOST_DOG_ALERT,
    NotificationKind.LOST_REPORT_FILED: lost_reports.LOST_REPORT_FILED,
    NotificationKind.LOST_REPORT_EXPIRING: lost_reports.LOST_REPORT_EXPIRING,
    NotificationKind.SIGHTING: lost_reports.SIGHTING,
    NotificationKind.MODERATOR_DECISION: MODERATOR_DECISION,
    NotificationKind.NEW_REVIEW: owners.NEW_REVIEW,
    NotificationKind.OWNER_REPLY: owners.OWNER_REPLY,
    NotificationKind.WEEKLY_REPORT: owners.WEEKLY_REPORT,
    NotificationKind.COMMENT: feed.COMMENT,
}


def load_contents(
    session: Session, subject_keys: Iterable[SubjectKey]
) -> dict[SubjectKey, NotificationContent]:
    """Load the content of the subjects that still exist, with one call per kind."""
    subject_ids_by_kind: dict[NotificationKind, set[uuid.UUID]] = defaultdict(set)
    for kind, subject_id in subject_keys:
        subject_ids_by_kind[kind].add(subject_id)
    return {
        (kind, subject_id): content
        for kind, subject_ids in subject_ids_by_kind.items()
        for subject_id, content in DEFINITIONS[kind].load_contents(session, subject_ids).items()
    }
