import uuid
from datetime import timedelta

import pytest

from sallang.dogs import invites
from tests.factories.accounts import create_user
from tests.factories.dogs import add_member, create_dog
from tests.support import get_error, run_concurrently


@pytest.fixture
def dog(session, client):
    return create_dog(session, client.user)


@pytest.fixture
def invite(client, dog):
    return client.post("/invites", json={"dogId": str(dog.id)}).json()


def accept_code(client, code):
    return client.post("/invites/accept", json={"code": code})


def test_code_has_six_unambiguous_characters(invite):
    assert len(invite["code"]) == 6
    assert not set(invite["code"]) & set("0O1IL")


def test_accepting_adds_a_carer(other_client, invite):
    dog = accept_code(other_client, invite["code"]).json()

    assert (dog["name"], dog["role"], dog["memberCount"]) == ("코코", "carer", 2)


def test_code_ignores_case_spaces_and_hyphens(other_client, invite):
    code = invite["code"].lower()

    assert accept_code(other_client, f" {code[:3]} - {code[3:]} ").status_code == 200


def test_wrong_code_is_refused(other_client):
    assert get_error(accept_code(other_client, "AAAAAA")) == (404, "invite_not_found")


def test_code_is_valid_for_48_hours(other_client, invite, clock):
    clock.set_current_time(clock.get_current_time() + timedelta(hours=47, minutes=59))

    assert accept_code(other_client, invite["code"]).status_code == 200


def test_expired_code_is_refused(other_client, invite, clock):
    clock.set_current_time(clock.get_current_time() + timedelta(hours=48))

    assert get_error(accept_code(other_client, invite["code"])) == (409, "invite_expired")


def test_used_code_is_refused(other_client, sign_in, invite):
    accept_code(other_client, invite["code"])

    assert get_error(accept_code(sign_in(), invite["code"])) == (409, "invite_used")


def test_retry_by_the_new_carer_succeeds(other_client, invite):
    accept_code(other_client, invite["code"])

    assert accept_code(other_client, invite["code"]).json()["memberCount"] == 2


def test_removed_carer_cannot_reuse_the_code(client, other_client, dog, invite):
    accept_code(other_client, invite["code"])
    client.delete(f"/dogs/{dog.id}/members/{other_client.user.id}")

    assert get_error(accept_code(other_client, invite["code"])) == (409, "invite_used")


def test_member_does_not_consume_the_code(client, other_client, invite):
    assert get_error(accept_code(client, invite["code"])) == (409, "already_member")
    assert accept_code(other_client, invite["code"]).status_code == 200


def test_revoked_code_is_refused(client, other_client, invite):
    client.delete(f"/invites/{invite['id']}")

    assert get_error(accept_code(other_client, invite["code"])) == (404, "invite_not_found")


def test_guesses_are_rate_limited(other_client):
    status_codes = [accept_code(other_client, "AAAAAA").status_code for _ in range(11)]

    assert status_codes == [404] * 10 + [429]


def test_guesses_are_rate_limited_per_address(sign_in):
    for _ in range(6):
        guesser = sign_in()
        for _ in range(10):
            accept_code(guesser, "AAAAAA")

    assert accept_code(sign_in(), "AAAAAA").status_code == 429


def test_full_team_takes_no_carer(session, other_client, dog, invite):
    for _ in range(invites.MAX_MEMBERS_PER_DOG - 1):
        add_member(session, dog, create_user(session))

    assert get_error(accept_code(other_client, invite["code"])) == (409, "care_team_full")


def test_id_of_another_dogs_invite_conflicts(session, client, invite):
    body = {"id": invite["id"], "dogId": str(create_dog(session, client.user).id)}

    assert get_error(client.post("/invites", json=body)) == (409, "conflict")


def test_dog_filter_excludes_other_dogs_invites(session, client, invite):
    other_dog = create_dog(session, client.user)

    assert client.get("/invites", params={"dogId": str(other_dog.id)}).json()["items"] == []


def test_carer_cannot_invite(other_client, dog, invite):
    accept_code(other_client, invite["code"])

    response = other_client.post("/invites", json={"dogId": str(dog.id)})

    assert get_error(response) == (403, "dog_owner_required")


def test_repeated_id_returns_the_same_code(client, dog):
    body = {"id": str(uuid.uuid4()), "dogId": str(dog.id)}

    assert len({client.post("/invites", json=body).json()["code"] for _ in range(2)}) == 1


def test_colliding_code_is_generated_again(client, dog, invite, monkeypatch):
    monkeypatch.setattr(invites, "generate_code", iter([invite["code"], "BBBBBB"]).__next__)

    assert client.post("/invites", json={"dogId": str(dog.id)}).json()["code"] == "BBBBBB"


def test_sent_invites_show_who_joined(client, other_client, invite):
    accept_code(other_client, invite["code"])

    [sent_invite] = client.get("/invites").json()["items"]
    assert (sent_invite["status"], sent_invite["usedByNickname"]) == ("used", "루비언니")


@pytest.mark.commits
def test_simultaneous_acceptances_add_one_carer(other_client, sign_in, invite):
    third_client = sign_in()

    responses = run_concurrently(
        [
            lambda: accept_code(other_client, invite["code"]),
            lambda: accept_code(third_client, invite["code"]),
        ]
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
