"""The definition of every kind of notification."""

from collections import defaultdict

from sqlalchemy import Label, case, func, or_, select

from sallang.admin.notifications import MODERATOR_DECISION
from sallang.feed import notifications as feed
from sallang.lost_reports import notifications as lost_reports
from sallang.notifications.definition import NotificationDefinition, Subject
from sallang.notifications.models import Notification, NotificationKind
from sallang.owners import notifications as owners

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


def build_subject_column() -> Label[Subject | None]:
    """Return the subject of a selected `Notification`, or null if it is deleted or hidden."""
    kind_conditions = defaultdict(list)
    for kind, definition in DEFINITIONS.items():
        kind_conditions[definition.subject_statement].append(Notification.kind == kind)
    branches = []
    for statement, conditions in kind_conditions.items():
        row = statement.correlate(Notification).subquery().table_valued()
        branches.append((or_(*conditions), select(func.to_json(row)).scalar_subquery()))
    return case(*branches).label("subject")


SUBJECT_COLUMN = build_subject_column()
