import pytest

from sallang.live_status.widget_refreshes import push_widget_refreshes
from sallang.push.sender import PushError
from tests.factories.weather import create_hour


@pytest.fixture
def count_pushes(client, context, sender):
    """Run the job, and return how many pushes the owner's phone has had."""
    client.put("/me/push-token", json={"token": "ios-token", "platform": "ios"})

    def run_job():
        push_widget_refreshes(context)
        return sender.refreshed_tokens.count("ios-token")

    return run_job


def test_teammate_entry_wakes_the_phone(other_client, add_entry, count_pushes):
    add_entry(other_client)

    assert count_pushes() == 1


def test_teammate_dose_wakes_the_phone(other_client, dog, count_pushes):
    body = {"dogId": str(dog.id), "name": "영양제", "times": ["12:00"]}
    medication = other_client.post("/medications", json=body).json()
    noon = str(create_hour(12))
    dose = {"medicationId": medication["id"], "scheduledAt": noon, "at": noon}
    other_client.post("/doses", json=dose).raise_for_status()

    assert count_pushes() == 1


def test_own_entry_sends_nothing(client, add_entry, count_pushes):
    add_entry(client)

    assert count_pushes() == 0


@pytest.mark.parametrize(("minute", "expected_count"), [(19, 1), (21, 2)])
def test_pushes_are_twenty_minutes_apart(
    other_client, add_entry, clock, count_pushes, minute, expected_count
):
    add_entry(other_client)
    count_pushes()
    add_entry(other_client)
    clock.set_current_time(create_hour(12, minute))

    assert count_pushes() == expected_count


def test_new_day_alone_sends_nothing(other_client, add_entry, clock, count_pushes):
    add_entry(other_client)
    count_pushes()
    clock.set_current_time(create_hour(25))

    assert count_pushes() == 1


def test_failed_push_is_retried_after_the_interval(
    other_client, add_entry, sender, clock, count_pushes
):
    add_entry(other_client)
    sender.error = PushError("failure")
    count_pushes()
    sender.error = None

    assert count_pushes() == 0
    clock.set_current_time(create_hour(12, 21))
    assert count_pushes() == 1
