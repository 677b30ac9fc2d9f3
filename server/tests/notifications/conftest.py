import uuid

import pytest

from sallang.notifications.definition import (
    NotificationContent,
    NotificationDefinition,
    NotificationText,
)
from sallang.notifications.models import NotificationGroup, NotificationKind
from sallang.notifications.queue import notify_users
from sallang.notifications.registry import DEFINITIONS

CONTENT = NotificationContent(
    path="subjects/1",
    korean=NotificationText("제목", "내용"),
    english=NotificationText("Title", "Body"),
)


@pytest.fixture
def contents(monkeypatch):
    """The content of each subject, which replaces the sighting kind's own definition."""
    contents_by_id = {}
    definition = NotificationDefinition(
        NotificationGroup.COMMENTS, lambda session, subject_ids: contents_by_id
    )
    monkeypatch.setitem(DEFINITIONS, NotificationKind.SIGHTING, definition)
    return contents_by_id


@pytest.fixture
def notify(session, clock, contents):
    """Return a function that notifies the given clients' users and returns the subject id."""

    def notify_clients(*clients, subject_id=None, **options):
        subject_id = subject_id or uuid.uuid4()
        contents[subject_id] = CONTENT
        recipient_ids = [client.user.id for client in clients]
        kind = NotificationKind.SIGHTING
        notify_users(session, recipient_ids, kind, subject_id, clock.get_current_time(), **options)
        session.commit()
        return subject_id

    return notify_clients
