import uuid

import pytest

from sallang.medications.service import MAX_MEDICATIONS_PER_DOG
from tests.factories.dogs import create_medication
from tests.support import get_error, get_invalid_fields

FIELDS = {"name": "심장약", "dose": "반 알", "times": ["20:00", "08:00", "08:00"]}


def test_default_schedule_is_daily_from_today(client, dog):
    medication = client.post("/medications", json=FIELDS | {"dogId": str(dog.id)}).json()

    assert (medication["startDate"], medication["intervalUnit"]) == ("2027-01-13", "day")


def test_times_are_sorted_and_unique(client, dog):
    medication = client.post("/medications", json=FIELDS | {"dogId": str(dog.id)}).json()

    assert medication["times"] == ["08:00", "20:00"]


@pytest.mark.parametrize(
    ("field", "value"), [("times", []), ("intervalCount", 0), ("endDate", "2027-01-12")]
)
def test_invalid_field_is_named(client, dog, field, value):
    response = client.post("/medications", json=FIELDS | {"dogId": str(dog.id), field: value})

    assert get_invalid_fields(response) == [field]


def test_carer_edits_the_schedule_for_the_team(client, other_client, session, dog):
    medication = create_medication(session, dog)

    other_client.put(f"/medications/{medication.id}", json=FIELDS)

    [listed_medication] = client.get("/medications").json()["items"]
    assert listed_medication["times"] == ["08:00", "20:00"]


def test_medication_count_is_limited(client, session, dog):
    for _ in range(MAX_MEDICATIONS_PER_DOG):
        create_medication(session, dog)

    response = client.post("/medications", json=FIELDS | {"dogId": str(dog.id)})

    assert get_error(response) == (409, "medication_limit_reached")


def test_deleted_medication_is_not_listed(client, session, dog):
    client.delete(f"/medications/{create_medication(session, dog).id}")

    assert client.get("/medications").json()["items"] == []


def test_retry_with_an_edited_form_keeps_the_edit(client, dog):
    body = FIELDS | {"id": str(uuid.uuid4()), "dogId": str(dog.id)}
    client.post("/medications", json=body)

    client.post("/medications", json=body | {"times": ["09:00"]})

    [medication] = client.get("/medications").json()["items"]
    assert medication["times"] == ["09:00"]
