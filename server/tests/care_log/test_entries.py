import uuid
from datetime import datetime, timedelta

import pytest

from sallang.care_log.models import EntryType, LogEntry
from sallang.care_log.reading import DAY_PAGE_SIZE
from tests.factories.dogs import create_dog, create_log_entry
from tests.support import get_error, get_invalid_fields, run_concurrently


def list_entries(client, **params):
    return client.get("/log", params=params).json()["items"]


def test_timeline_names_the_teammate(client, other_client, dog, post_entry):
    post_entry(other_client)

    [entry] = list_entries(client, dogId=str(dog.id), date="2027-01-13")
    assert (entry["type"], entry["authorNickname"]) == ("pee", "루비언니")


def test_repeated_id_adds_nothing(client, post_entry):
    entry_id = str(uuid.uuid4())

    assert [post_entry(client, id=entry_id).status_code for _ in range(2)] == [201, 201]
    assert len(list_entries(client)) == 1


@pytest.mark.commits
def test_simultaneous_repeats_add_one_row(client, post_entry):
    entry_id = str(uuid.uuid4())

    responses = run_concurrently([lambda: post_entry(client, id=entry_id)] * 2)

    assert [response.status_code for response in responses] == [201, 201]
    assert len(list_entries(client)) == 1


def test_id_of_another_authors_entry_conflicts(client, other_client, post_entry):
    entry_id = post_entry(client).json()["id"]

    assert get_error(post_entry(other_client, id=entry_id)) == (409, "conflict")


def test_time_90_seconds_ahead_is_accepted(client, clock, post_entry):
    at = clock.get_current_time() + timedelta(seconds=90)

    assert post_entry(client, at=at.isoformat()).status_code == 201


def test_time_one_day_ahead_is_rejected(client, clock, post_entry):
    at = clock.get_current_time() + timedelta(days=1)

    assert get_invalid_fields(post_entry(client, at=at.isoformat())) == ["at"]


def test_entry_synced_after_midnight_stays_on_its_day(client, clock, post_entry):
    clock.set_current_time(datetime.fromisoformat("2027-01-14T00:10+09:00"))

    post_entry(client, at="2027-01-13T23:50+09:00")

    assert len(list_entries(client, date="2027-01-13")) == 1
    assert list_entries(client, date="2027-01-14") == []


def test_entries_are_newest_first(client, post_entry):
    for hour in ("09", "11", "10"):
        post_entry(client, at=f"2027-01-13T{hour}:00+09:00", value=hour)

    assert [entry["value"] for entry in list_entries(client)] == ["11", "10", "09"]


def test_dog_filter_excludes_other_dogs(client, session, dog, post_entry):
    post_entry(client)
    post_entry(client, dogId=str(create_dog(session, client.user).id))

    assert len(list_entries(client)) == 2
    assert len(list_entries(client, dogId=str(dog.id))) == 1


def test_previous_entries_hold_the_last_of_each_counter(client, post_entry):
    post_entry(client, type="meal", at="2027-01-11T08:00Z")
    post_entry(client, type="meal", at="2027-01-12T10:00Z")
    post_entry(client, type="walk", at="2027-01-12T11:00Z")
    post_entry(client, type="meal")

    [previous_entry] = client.get("/log").json()["previousEntries"]
    assert (previous_entry["type"], previous_entry["at"]) == ("meal", "2027-01-12T10:00:00Z")


def test_long_day_continues_on_a_second_page(client, session, clock, dog):
    at = clock.get_current_time()
    session.add_all(
        LogEntry(dog_id=dog.id, type=EntryType.PEE, occurred_at=at, created_at=at)
        for _ in range(DAY_PAGE_SIZE + 1)
    )
    session.commit()

    first_page = client.get("/log").json()
    entries = first_page["items"] + list_entries(client, cursor=first_page["nextCursor"])

    assert len(entries) == len({entry["id"] for entry in entries}) == DAY_PAGE_SIZE + 1


@pytest.mark.parametrize("value", [None, "  ", "가" * 501])
def test_note_needs_text_within_the_limit(client, post_entry, value):
    assert get_invalid_fields(post_entry(client, type="note", value=value)) == ["value"]


def test_author_moves_an_entry_to_another_day(client, post_entry):
    entry_id = post_entry(client, type="meal").json()["id"]

    client.put(f"/log/{entry_id}", json={"at": "2027-01-12T19:00+09:00", "value": "60g"})

    assert [entry["value"] for entry in list_entries(client, date="2027-01-12")] == ["60g"]


def test_teammate_cannot_change_an_entry(client, other_client, session, clock, dog):
    entry = create_log_entry(session, dog, client.user, clock.get_current_time())
    edit = other_client.put(f"/log/{entry.id}", json={"at": "2027-01-12T19:00+09:00"})

    assert get_error(edit) == (403, "author_required")
    assert get_error(other_client.delete(f"/log/{entry.id}")) == (403, "author_required")


def test_deletion_can_be_repeated(client, post_entry):
    entry_id = post_entry(client).json()["id"]

    assert [client.delete(f"/log/{entry_id}").status_code for _ in range(2)] == [204, 204]
    assert list_entries(client) == []
