import unicodedata

import pytest

from tests.support import get_error, get_invalid_fields

HOME_AREA = {"lat": 37.545, "lon": 127.035}


def set_nickname(client, nickname):
    return client.post("/me/nickname", json={"nickname": nickname})


@pytest.mark.parametrize("nickname", ["두부", "가" * 12, "가" * 11 + "🐕‍🦺"])
def test_nickname_of_2_to_12_characters_is_saved(client, nickname):
    set_nickname(client, nickname)

    assert client.get("/me").json()["nickname"] == nickname


@pytest.mark.parametrize("nickname", ["두", "가" * 13, " 두 ", "\u3164\u3164"])
def test_nickname_of_another_length_is_rejected(client, nickname):
    assert get_invalid_fields(set_nickname(client, nickname)) == ["nickname"]


@pytest.mark.parametrize("nickname", ["Koko맘", "KOKO맘", unicodedata.normalize("NFD", "koko맘")])
def test_nickname_is_unique_in_any_case_or_unicode_form(client, sign_in, nickname):
    sign_in(nickname="Koko맘")

    assert get_error(set_nickname(client, nickname)) == (409, "nickname_taken")


def test_user_can_submit_their_own_nickname_again(client):
    assert set_nickname(client, client.user.nickname).status_code == 200


def test_home_area_is_rounded_to_about_500_metres(client):
    client.patch("/me", json={"homeArea": {"lat": 37.54441, "lon": 127.03742}})

    assert client.get("/me").json()["homeArea"] == HOME_AREA


def test_null_clears_the_home_area(client):
    client.patch("/me", json={"homeArea": HOME_AREA})

    assert client.patch("/me", json={"homeArea": None}).json()["homeArea"] is None


def test_changing_the_language_keeps_the_home_area(client):
    client.patch("/me", json={"homeArea": HOME_AREA})

    profile = client.patch("/me", json={"language": "en"}).json()
    assert (profile["language"], profile["homeArea"]) == ("en", HOME_AREA)
