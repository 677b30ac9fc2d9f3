import secrets

import pytest
from fastapi.testclient import TestClient
from hypothesis import given
from hypothesis import strategies as st

from sallang.accounts.codes import ALPHABET, normalize_code
from tests.factories.ranking import EVENT_END, create_ranking_event, list_leaders, post_nickname
from tests.support import run_concurrently


@pytest.fixture
def newcomer(app, anonymous_client):
    body = {"deviceSecret": secrets.token_hex(32)}
    token = anonymous_client.post("/auth/session", json=body).json()["token"]
    return TestClient(app, headers={"Authorization": f"Bearer {token}"})


@pytest.fixture
def referral_code(session, client):
    create_ranking_event(session)
    return client.get("/me").json()["referralCode"]


def get_problem(response):
    (problem,) = response.json()["detail"]
    return problem["loc"][-1], problem["type"]


def test_sign_up_with_a_code_scores_one_invite(client, newcomer, referral_code):
    post_nickname(newcomer, f" {referral_code[:4]}-{referral_code[4:]} ".lower())

    assert list_leaders(client, "invites") == [("코코엄마", 1)]


def test_referrer_sees_who_signed_up(client, newcomer, referral_code):
    post_nickname(newcomer, referral_code, nickname="새친구")

    assert [item["nickname"] for item in client.get("/me/referrals").json()["items"]] == ["새친구"]


def test_retry_succeeds_and_counts_once(client, newcomer, referral_code):
    post_nickname(newcomer, referral_code)

    assert post_nickname(newcomer, referral_code).status_code == 200
    assert list_leaders(client, "invites") == [("코코엄마", 1)]


@pytest.mark.commits
def test_concurrent_requests_count_once(client, newcomer, referral_code):
    run_concurrently([lambda: post_nickname(newcomer, referral_code).raise_for_status()] * 4)

    assert list_leaders(client, "invites") == [("코코엄마", 1)]


def test_existing_user_cannot_use_a_code(other_client, referral_code):
    response = post_nickname(other_client, referral_code)

    assert get_problem(response) == ("referralCode", "referral_too_late")


def test_own_code_is_refused(newcomer):
    response = post_nickname(newcomer, newcomer.get("/me").json()["referralCode"])

    assert get_problem(response) == ("referralCode", "own_referral_code")


def test_unknown_code_is_refused(newcomer):
    response = post_nickname(newcomer, "ZZZZZZZZ")

    assert get_problem(response) == ("referralCode", "invalid_referral_code")


def test_blank_code_is_ignored(newcomer):
    assert post_nickname(newcomer, " ").status_code == 200


def test_taken_nickname_scores_no_invite(client, newcomer, referral_code):
    assert post_nickname(newcomer, referral_code, nickname="코코엄마").status_code == 409
    assert list_leaders(client, "invites") == []


def test_sign_up_after_the_end_changes_no_rank(client, newcomer, referral_code, clock):
    clock.set_current_time(EVENT_END)

    post_nickname(newcomer, referral_code).raise_for_status()

    assert list_leaders(client, "invites") == []


@given(st.text(ALPHABET, min_size=8, max_size=8), st.sampled_from(["", " ", "-"]))
def test_code_survives_case_separators_and_confusable_letters(code, separator):
    typed_code = separator.join(code).lower().replace("0", "o").replace("1", "l")

    assert normalize_code(typed_code) == code
