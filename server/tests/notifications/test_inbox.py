import pytest

from sallang.moderation.models import Block
from sallang.notifications.models import NotificationKind
from sallang.notifications.queue import delete_notifications
from sallang.notifications.registry import DEFINITIONS
from tests.factories.notifications import get_inbox, get_unread_count
from tests.support import get_invalid_fields


def get_disabled_groups(client):
    settings = client.get("/me/notification-settings").json()["items"]
    return [setting["group"] for setting in settings if not setting["isEnabled"]]


def test_every_notification_kind_has_a_definition():
    assert set(DEFINITIONS) == set(NotificationKind)


def test_inbox_lists_only_the_users_notifications(client, other_client, notify):
    notify(client)

    assert [item["title"] for item in get_inbox(client)] == ["마루 주간 리포트가 도착했어요"]
    assert get_inbox(other_client) == []


def test_repeated_cause_adds_nothing(client, notify):
    notify(client, shop=notify(client))

    assert len(get_inbox(client)) == 1


def test_another_occurrence_of_a_subject_is_added(client, notify):
    notify(client, shop=notify(client), occurrence_key="2027-01-18")

    assert len(get_inbox(client)) == 2


def test_actor_is_not_notified(client, notify):
    notify(client, actor_id=client.user.id)

    assert get_inbox(client) == []


def test_blocked_actor_does_not_notify(client, other_client, notify, session, clock):
    actor_id = other_client.user.id
    created_at = clock.get_current_time()
    session.add(Block(blocker_id=client.user.id, blocked_user_id=actor_id, created_at=created_at))

    notify(client, actor_id=actor_id)

    assert get_inbox(client) == []


def test_paging_continues_past_a_deleted_subject(client, notify, session):
    notify(client)
    session.delete(notify(client))
    session.commit()

    first_page = client.get("/notifications", params={"limit": 1}).json()
    second_page = client.get("/notifications", params={"cursor": first_page["nextCursor"]}).json()

    assert (len(first_page["items"]), len(second_page["items"])) == (0, 1)


def test_marking_read_clears_only_the_users_count(client, other_client, notify):
    notify(client, other_client)

    client.post("/notifications/read")

    assert (get_unread_count(client), get_unread_count(other_client)) == (0, 1)


def test_withdrawn_notification_does_not_count_as_unread(client, notify, session):
    delete_notifications(session, notify(client).id)

    assert get_unread_count(client) == 0


def test_group_can_be_disabled_and_enabled_again(client):
    client.put("/me/notification-settings/shop", json={"isEnabled": False})
    assert get_disabled_groups(client) == ["shop"]

    client.put("/me/notification-settings/shop", json={"isEnabled": True})
    assert get_disabled_groups(client) == []


@pytest.mark.parametrize("token", ["", "two words", "\0", "a" * 1025])
def test_malformed_push_token_is_rejected(client, token):
    response = client.put("/me/push-token", json={"token": token, "platform": "ios"})

    assert get_invalid_fields(response) == ["token"]
