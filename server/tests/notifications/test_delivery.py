from datetime import timedelta
from unittest.mock import patch

import pytest
from sqlalchemy import func, select

from sallang.notifications import delivery
from sallang.notifications.models import PushRegistration
from sallang.push.sender import PushError, RejectedPushError
from tests.factories.clock import advance_clock
from tests.factories.notifications import deliver_pushes, get_inbox, register_phone


@pytest.fixture
def token(client):
    return register_phone(client)


@pytest.fixture
def sender(services):
    return services.push_sender


def test_push_carries_the_text_and_the_deep_link(client, token, notify, context):
    shop = notify(client)

    (message,) = deliver_pushes(context)

    assert (message.token, message.title) == (token, "마루 주간 리포트가 도착했어요")
    assert message.data["path"] == f"shops/{shop.id}?period=lastWeek"


def test_push_is_written_in_the_recipients_language(client, token, notify, context):
    client.patch("/me", json={"language": "en"})
    notify(client)

    assert deliver_pushes(context)[0].title == "Weekly report for 마루"


def test_delivered_push_is_not_sent_again(client, token, notify, context, clock):
    notify(client)
    deliver_pushes(context)
    advance_clock(clock, hours=1)

    assert len(deliver_pushes(context)) == 1


def test_muted_group_reaches_the_inbox_without_a_push(client, token, notify, context):
    client.put("/me/notification-settings/shop", json={"isEnabled": False})
    notify(client)

    assert deliver_pushes(context) == []
    assert len(get_inbox(client)) == 1


def test_deleted_subject_is_not_pushed(client, token, notify, session, context):
    session.delete(notify(client))
    session.commit()

    assert deliver_pushes(context) == []


def test_retry_delay_doubles(client, token, notify, context, sender, clock):
    notify(client)
    sender.is_failing = True
    for delay_seconds in (2, 4, 8, 16, 32, 64):
        deliver_pushes(context)
        advance_clock(clock, seconds=delay_seconds)
    deliver_pushes(context)
    sender.is_failing = False

    advance_clock(clock, seconds=100)
    assert len(deliver_pushes(context)) == 0
    advance_clock(clock, seconds=28)
    assert len(deliver_pushes(context)) == 1


def test_retry_waits_as_long_as_the_gateway_asks(client, token, notify, context, sender, clock):
    notify(client)
    error = PushError("busy", min_retry_delay=timedelta(minutes=15))
    with patch.object(sender, "send", side_effect=error):
        deliver_pushes(context)

    advance_clock(clock, minutes=14)
    assert len(deliver_pushes(context)) == 0
    advance_clock(clock, minutes=1)
    assert len(deliver_pushes(context)) == 1


def test_rejected_push_is_not_retried(client, token, notify, context, sender, clock):
    notify(client)
    with patch.object(sender, "send", side_effect=RejectedPushError("too large")):
        deliver_pushes(context)
    advance_clock(clock, hours=1)

    assert deliver_pushes(context) == []


def test_failed_push_is_not_retried_after_30_days(client, token, notify, context, sender, clock):
    notify(client)
    sender.is_failing = True
    deliver_pushes(context)
    sender.is_failing = False
    advance_clock(clock, days=30)

    assert deliver_pushes(context) == []


def test_unexpected_sender_error_does_not_repeat_the_other_pushes(
    client, token, other_client, notify, context, sender, clock, monkeypatch
):
    other_token = register_phone(other_client)
    record_message = sender.send

    def send(push_token, *arguments):
        if push_token.value == token:
            raise RuntimeError
        record_message(push_token, *arguments)

    monkeypatch.setattr(sender, "send", send)
    notify(client, other_client)
    deliver_pushes(context)
    advance_clock(clock, minutes=1)

    assert [message.token for message in deliver_pushes(context)] == [other_token]


def test_invalid_token_is_deleted(client, token, notify, context, sender, session):
    sender.invalid_tokens.add(token)
    notify(client)

    deliver_pushes(context)

    assert session.scalar(select(func.count()).select_from(PushRegistration)) == 0


def test_token_moves_to_the_account_that_registered_it_last(
    client, token, other_client, notify, context
):
    other_client.put("/me/push-token", json={"token": token, "platform": "ios"})
    notify(client)
    other_shop = notify(other_client)

    (message,) = deliver_pushes(context)

    assert message.data["subjectId"] == str(other_shop.id)


def test_new_token_replaces_the_phones_previous_one(client, token, notify, context):
    client.put("/me/push-token", json={"token": "renewed", "platform": "ios"})
    notify(client)

    assert [message.token for message in deliver_pushes(context)] == ["renewed"]


def test_signing_out_stops_pushes(client, token, notify, context):
    client.delete("/auth/session")
    notify(client)

    assert deliver_pushes(context) == []


def test_notifications_are_pruned_after_90_days(client, notify, context, clock):
    notify(client)
    advance_clock(clock, days=2)
    notify(client)
    advance_clock(clock, days=89)

    delivery.prune_notifications(context)

    assert len(get_inbox(client)) == 1
