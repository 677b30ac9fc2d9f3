import pytest

from tests.factories.dogs import create_dog, create_dose, create_log_entry, create_medication
from tests.factories.places import create_place
from tests.support import get_error


@pytest.fixture
def dog(session, client, other_client):
    return create_dog(session, client.user, [other_client.user])


def list_roles(client, dog):
    members = client.get(f"/dogs/{dog.id}/members").json()["items"]
    return [(member["nickname"], member["role"]) for member in members]


def transfer_dog(client, dog, user):
    return client.put(f"/dogs/{dog.id}/owner", json={"userId": str(user.id)})


def test_members_list_the_owner_first(other_client, dog):
    assert list_roles(other_client, dog) == [("코코엄마", "owner"), ("루비언니", "carer")]


def test_carer_leaves(client, other_client, dog):
    other_client.delete(f"/dogs/{dog.id}/members/{other_client.user.id}")

    assert list_roles(client, dog) == [("코코엄마", "owner")]


def test_owner_cannot_leave(client, dog):
    response = client.delete(f"/dogs/{dog.id}/members/{client.user.id}")

    assert get_error(response) == (409, "owner_cannot_leave")


def test_carer_cannot_remove_the_owner(client, other_client, dog):
    response = other_client.delete(f"/dogs/{dog.id}/members/{client.user.id}")

    assert get_error(response) == (403, "dog_owner_required")


def test_transfer_swaps_the_roles(client, other_client, dog):
    transfer_dog(client, dog, other_client.user)

    assert list_roles(client, dog) == [("루비언니", "owner"), ("코코엄마", "carer")]


def test_transfer_requires_a_member(client, sign_in, dog):
    assert get_error(transfer_dog(client, dog, sign_in().user)) == (404, "member_not_found")


def test_transfer_revokes_unused_codes(client, other_client, sign_in, dog):
    code = client.post("/invites", json={"dogId": str(dog.id)}).json()["code"]

    transfer_dog(client, dog, other_client.user)

    assert sign_in().post("/invites/accept", json={"code": code}).status_code == 404


def test_removed_carer_loses_every_route_at_once(client, other_client, session, clock, dog):
    current_time = clock.get_current_time()
    entry = create_log_entry(session, dog, other_client.user, current_time)
    medication = create_medication(session, dog)
    dose = create_dose(session, medication, other_client.user, current_time)
    dog_id, at = str(dog.id), current_time.isoformat()
    medication_fields = {"name": "약", "times": ["08:00"]}
    requests = [
        ("PUT", f"/dogs/{dog_id}", {"name": "별", "size": "small"}),
        ("DELETE", f"/dogs/{dog_id}", None),
        ("GET", f"/dogs/{dog_id}/members", None),
        ("POST", "/invites", {"dogId": dog_id}),
        ("POST", "/visits", {"dogId": dog_id, "placeId": str(create_place(session).id)}),
        ("GET", f"/log?dogId={dog_id}", None),
        ("POST", "/log", {"dogId": dog_id, "type": "pee", "at": at}),
        ("POST", "/log", {"id": str(entry.id), "dogId": dog_id, "type": "pee", "at": at}),
        ("PUT", f"/log/{entry.id}", {"at": at}),
        ("DELETE", f"/log/{entry.id}", None),
        ("GET", f"/medications?dogId={dog_id}", None),
        ("POST", "/medications", medication_fields | {"dogId": dog_id}),
        ("PUT", f"/medications/{medication.id}", medication_fields),
        ("DELETE", f"/medications/{medication.id}", None),
        ("GET", f"/medications/{medication.id}/doses", None),
        ("POST", "/doses", {"medicationId": str(medication.id), "scheduledAt": at, "at": at}),
        ("DELETE", f"/doses/{dose.id}", None),
    ]

    client.delete(f"/dogs/{dog_id}/members/{other_client.user.id}")

    for method, path, body in requests:
        assert other_client.request(method, path, json=body).status_code == 404, (method, path)
    for path in ("/dogs", "/log", "/medications"):
        assert other_client.get(path).json()["items"] == [], path
