import uuid
from datetime import datetime

import pytest

from sallang.core.clock import SEOUL_TIME_ZONE
from tests.factories.dogs import create_medication
from tests.support import get_error, get_invalid_fields, run_concurrently

MORNING_SLOT = "2027-01-13T08:00+09:00"


@pytest.fixture
def medication(session, dog):
    return create_medication(session, dog)


def give_dose(client, medication, **fields):
    body = {"medicationId": str(medication.id), "scheduledAt": MORNING_SLOT, "at": MORNING_SLOT}
    return client.post("/doses", json=body | fields)


def get_givers_by_slot(client):
    [medication] = client.get("/medications").json()["items"]
    return {
        f"{datetime.fromisoformat(slot['scheduledAt']).astimezone(SEOUL_TIME_ZONE):%d %H:%M}": [
            dose["giverNickname"] for dose in slot["doses"]
        ]
        for slot in medication["slots"]
    }


def set_times(client, medication, times):
    client.put(f"/medications/{medication.id}", json={"name": medication.name, "times": times})


def test_slot_shows_who_gave_the_dose(client, other_client, medication):
    give_dose(other_client, medication)

    assert get_givers_by_slot(client)["13 08:00"] == ["루비언니"]


def test_second_dose_needs_confirmation(client, other_client, medication):
    give_dose(other_client, medication)

    assert get_error(give_dose(client, medication)) == (409, "dose_already_given")


def test_two_offline_doses_are_both_kept(client, other_client, medication):
    give_dose(client, medication, allowsDuplicate=True, at="2027-01-13T08:10+09:00")
    give_dose(other_client, medication, allowsDuplicate=True)

    assert get_givers_by_slot(client)["13 08:00"] == ["루비언니", "코코엄마"]


def test_retry_is_not_a_second_dose(client, medication):
    dose_id = str(uuid.uuid4())

    assert [give_dose(client, medication, id=dose_id).status_code for _ in range(2)] == [201, 201]
    assert get_givers_by_slot(client)["13 08:00"] == ["코코엄마"]


def test_id_of_a_teammates_dose_is_a_conflict(client, other_client, medication):
    dose_id = give_dose(other_client, medication).json()["id"]

    assert get_error(give_dose(client, medication, id=dose_id)) == (409, "conflict")


def test_another_medications_dose_does_not_fill_the_slot(client, session, dog, medication):
    give_dose(client, create_medication(session, dog))

    assert give_dose(client, medication).status_code == 201


def test_each_medication_lists_only_its_own_doses(client, session, dog, medication):
    create_medication(session, dog)
    give_dose(client, medication)

    items = client.get("/medications").json()["items"]
    assert [item["id"] for item in items if item["slots"][0]["doses"]] == [str(medication.id)]


@pytest.mark.commits
def test_simultaneous_doses_give_one_dose_and_one_warning(client, other_client, medication):
    responses = run_concurrently(
        [lambda: give_dose(client, medication), lambda: give_dose(other_client, medication)]
    )

    assert sorted(map(get_error, responses)) == [(201, None), (409, "dose_already_given")]
    assert len(get_givers_by_slot(client)["13 08:00"]) == 1


def test_2300_dose_given_at_0020_leaves_the_next_one_due(client, session, clock, dog):
    medication = create_medication(session, dog, times=["23:00"])
    clock.set_current_time(datetime.fromisoformat("2027-01-14T00:20+09:00"))

    give_dose(client, medication, scheduledAt="2027-01-13T23:00+09:00", at="2027-01-14T00:20+09:00")

    givers_by_slot = get_givers_by_slot(client)
    assert (givers_by_slot["13 23:00"], givers_by_slot["14 23:00"]) == (["코코엄마"], [])


def test_moving_a_time_keeps_its_dose_given(client, other_client, medication):
    give_dose(client, medication)

    set_times(client, medication, ["09:00"])

    response = give_dose(other_client, medication, scheduledAt="2027-01-13T09:00+09:00")
    assert get_error(response) == (409, "dose_already_given")


def test_adding_a_time_leaves_it_due(client, medication):
    give_dose(client, medication)

    set_times(client, medication, ["07:00", "08:00"])

    assert get_givers_by_slot(client)["13 07:00"] == []


def test_dose_needs_a_scheduled_slot(client, medication):
    response = give_dose(client, medication, scheduledAt="2027-01-13T08:01+09:00")

    assert get_invalid_fields(response) == ["scheduledAt"]


def test_offline_dose_survives_a_schedule_edit(client, medication):
    set_times(client, medication, ["09:00"])

    give_dose(client, medication, allowsDuplicate=True)

    assert get_givers_by_slot(client)["13 09:00"] == ["코코엄마"]


def test_undo_makes_the_slot_due_again(client, medication):
    client.delete(f"/doses/{give_dose(client, medication).json()['id']}")

    assert get_givers_by_slot(client)["13 08:00"] == []


def test_teammate_cannot_undo_a_dose(client, other_client, medication):
    response = other_client.delete(f"/doses/{give_dose(client, medication).json()['id']}")

    assert get_error(response) == (403, "author_required")


def test_history_is_newest_first(client, other_client, medication):
    give_dose(client, medication, scheduledAt="2027-01-12T08:00+09:00")
    give_dose(other_client, medication)

    history = client.get(f"/medications/{medication.id}/doses").json()["items"]
    assert [dose["giverNickname"] for dose in history] == ["루비언니", "코코엄마"]
