from datetime import timedelta

import pytest
from sqlalchemy import delete, select

from sallang.dogs.models import CareMember
from sallang.live_status.models import LiveStatus
from sallang.live_status.status_updates import push_live_statuses
from sallang.push.sender import InvalidPushTokenError, PushError, RejectedPushError
from sallang.weather import service as weather_service
from tests.factories.dogs import create_dog
from tests.factories.weather import SEONGSU, create_hour, get_forecast, set_weather
from tests.support import get_error, get_invalid_fields

ACTIVITY = {"token": "activity-token", "environment": "sandbox", "appearance": {"title": "코코"}}
NO_ENTRIES = {"poopCount": 0, "peeCount": 0, "mealCount": 0, "weather": None}


def register_status(client, **fields):
    body = {"dogId": None, "coordinate": SEONGSU, "shownValues": NO_ENTRIES, "activity": ACTIVITY}
    return client.put("/me/live-status", json=body | fields)


@pytest.fixture
def push_values(context, sender):
    """Run the job, and return the values of every activity update so far."""

    def run_job():
        push_live_statuses(context)
        return [props["values"] for _, props in sender.activity_updates]

    return run_job


def test_teammate_entry_is_pushed_with_the_appearance(
    client, other_client, add_entry, context, sender
):
    register_status(client)
    add_entry(other_client)

    push_live_statuses(context)

    expected_props = {"appearance": {"title": "코코"}, "values": NO_ENTRIES | {"peeCount": 1}}
    assert sender.activity_updates == [("activity-token", expected_props)]


def test_change_is_pushed_once(client, other_client, add_entry, push_values):
    register_status(client)
    add_entry(other_client)
    push_values()

    assert len(push_values()) == 1


def test_deleted_entry_is_pushed(client, other_client, add_entry, push_values):
    entry = add_entry(other_client)
    register_status(client, shownValues=NO_ENTRIES | {"peeCount": 1})
    other_client.delete(f"/log/{entry['id']}")

    assert push_values() == [NO_ENTRIES]


def test_counts_return_to_zero_at_midnight(client, add_entry, clock, push_values):
    clock.set_current_time(create_hour(23))
    add_entry(client, "meal")
    register_status(client, shownValues=NO_ENTRIES | {"mealCount": 1})
    clock.set_current_time(create_hour(24, 5))

    assert push_values() == [NO_ENTRIES]


def test_entry_of_an_unselected_dog_is_not_counted(client, session, add_entry, push_values):
    register_status(client, dogId=str(create_dog(session, client.user).id))
    add_entry(client)

    assert push_values() == []


def test_removed_carer_gets_no_counts(client, other_client, dog, session, add_entry, push_values):
    register_status(other_client, dogId=str(dog.id))
    session.execute(delete(CareMember).where(CareMember.user_id == other_client.user.id))
    session.commit()
    add_entry(client)

    assert push_values() == []


@pytest.mark.commits
def test_weather_change_is_pushed_with_its_observation_time(client, push_values, monkeypatch):
    monkeypatch.setattr(weather_service, "MAX_FETCH_WAIT", timedelta(seconds=30))
    register_status(client)
    set_weather(client, 32.5)
    get_forecast(client)

    (values,) = push_values()

    expected = {"condition": "clear", "temperature": 33, "time": "12:00", "isObserved": True}
    assert values["weather"] == expected


def test_android_gets_a_silent_push(client, other_client, add_entry, context, sender):
    client.put("/me/push-token", json={"token": "android-token", "platform": "android"})
    register_status(client, activity=None)
    add_entry(other_client)

    push_live_statuses(context)

    assert sender.refreshed_tokens == ["android-token"]


def test_android_that_shows_other_values_is_not_woken_again(client, context, sender):
    client.put("/me/push-token", json={"token": "android-token", "platform": "android"})
    register_status(client, activity=None)
    register_status(client, activity=None, shownValues=NO_ENTRIES | {"peeCount": 1})

    push_live_statuses(context)

    assert sender.refreshed_tokens == []


def test_failed_push_is_retried_after_a_delay(client, add_entry, sender, clock, push_values):
    register_status(client)
    add_entry(client)
    sender.error = PushError("failure")
    push_values()
    sender.error = None

    assert push_values() == []
    clock.set_current_time(create_hour(12, 3))
    assert len(push_values()) == 1


def test_retry_waits_as_long_as_the_gateway_asks(client, add_entry, sender, clock, push_values):
    register_status(client)
    add_entry(client)
    sender.error = PushError("failure", min_retry_delay=timedelta(minutes=15))
    push_values()
    sender.error = None

    clock.set_current_time(create_hour(12, 14))
    assert push_values() == []
    clock.set_current_time(create_hour(12, 16))
    assert len(push_values()) == 1


def test_rejected_push_is_not_retried(client, add_entry, sender, clock, push_values):
    register_status(client)
    add_entry(client)
    sender.error = RejectedPushError("failure")
    push_values()
    sender.error = None
    clock.set_current_time(create_hour(12, 3))

    assert push_values() == []


def test_invalid_token_ends_the_registration(client, add_entry, sender, context, session):
    register_status(client)
    add_entry(client)
    sender.error = InvalidPushTokenError("failure")

    push_live_statuses(context)

    assert session.scalars(select(LiveStatus)).all() == []


def test_registration_expires_after_eight_hours(client, add_entry, clock, push_values):
    register_status(client)
    add_entry(client)
    clock.set_current_time(create_hour(20, 1))

    assert push_values() == []


def test_stopped_status_gets_no_push(client, add_entry, push_values):
    register_status(client)
    client.delete("/me/live-status").raise_for_status()
    add_entry(client)

    assert push_values() == []


def test_dog_of_another_team_is_refused(sign_in, dog):
    response = register_status(sign_in(nickname="이웃"), dogId=str(dog.id))

    assert get_error(response) == (404, "dog_not_found")


def test_appearance_that_exceeds_a_push_is_refused(client):
    response = register_status(client, activity=ACTIVITY | {"appearance": {"title": "가" * 600}})

    assert get_invalid_fields(response) == ["appearance"]
