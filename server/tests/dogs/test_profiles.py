import uuid

import pytest

from sallang.dogs.service import MAX_DOGS_PER_USER
from tests.factories.dogs import create_dog
from tests.factories.media import upload_photo
from tests.support import get_error, get_invalid_fields

KOKO = {"name": "코코", "size": "small"}


def test_creator_owns_the_new_dog(client):
    client.post("/dogs", json=KOKO | {"breed": " 말티즈 "})

    [dog] = client.get("/dogs").json()["items"]
    assert (dog["name"], dog["breed"], dog["role"]) == ("코코", "말티즈", "owner")


def test_repeated_id_adds_no_dog(client):
    body = KOKO | {"id": str(uuid.uuid4())}

    assert [client.post("/dogs", json=body).status_code for _ in range(2)] == [201, 201]
    assert len(client.get("/dogs").json()["items"]) == 1


@pytest.mark.parametrize(
    ("weight_kg", "expected_size"), [(9.99, "small"), (10, "medium"), (25, "large")]
)
def test_weight_sets_the_size(client, weight_kg, expected_size):
    assert client.post("/dogs", json=KOKO | {"weightKg": weight_kg}).json()["size"] == expected_size


@pytest.mark.parametrize(
    ("field", "value"),
    [("name", " "), ("name", "가" * 21), ("weightKg", 0), ("birthday", "2027-01-14")],
)
def test_invalid_field_is_named(client, field, value):
    assert get_invalid_fields(client.post("/dogs", json=KOKO | {field: value})) == [field]


def test_dog_count_is_limited(client, session):
    for _ in range(MAX_DOGS_PER_USER):
        create_dog(session, client.user)

    assert get_error(client.post("/dogs", json=KOKO)) == (409, "dog_limit_reached")


def test_carer_edit_keeps_the_owners_photo(client, other_client, session):
    dog = create_dog(session, client.user, [other_client.user])
    body = KOKO | {"photoUrl": upload_photo(client)}
    client.put(f"/dogs/{dog.id}", json=body)

    response = other_client.put(f"/dogs/{dog.id}", json=body | {"weightKg": 4.2})

    assert (response.json()["weightKg"], response.json()["photoUrl"]) == (4.2, body["photoUrl"])


def test_another_users_upload_is_rejected(client, other_client):
    response = client.post("/dogs", json=KOKO | {"photoUrl": upload_photo(other_client)})

    assert get_invalid_fields(response) == ["photoUrl"]


def test_carer_cannot_delete_the_dog(client, other_client, session):
    dog = create_dog(session, client.user, [other_client.user])

    assert get_error(other_client.delete(f"/dogs/{dog.id}")) == (403, "dog_owner_required")


def test_deletion_withdraws_the_photo(client):
    photo_url = upload_photo(client)
    dog = client.post("/dogs", json=KOKO | {"photoUrl": photo_url}).json()

    client.delete(f"/dogs/{dog['id']}")

    assert client.get("/dogs").json()["items"] == []
    assert client.get(photo_url).status_code == 404


def test_retry_with_an_edited_form_keeps_the_edit(client):
    body = KOKO | {"id": str(uuid.uuid4())}
    client.post("/dogs", json=body)

    assert client.post("/dogs", json=body | {"name": "루비"}).json()["name"] == "루비"
