import secrets
import time
from datetime import timedelta
from types import SimpleNamespace

import pytest
from sqlalchemy import func, select

from sallang.accounts import tokens
from sallang.accounts.models import Credential, User
from sallang.accounts.router import ACCOUNT_CREATION_LIMIT
from tests.support import get_error, get_invalid_fields, run_concurrently

DEVICE_SECRET = "ab" * 32


def create_session(client, device_secret=DEVICE_SECRET):
    return client.post("/auth/session", json={"deviceSecret": device_secret})


def get_profile(client, token):
    return client.get("/me", headers={"Authorization": f"Bearer {token}"})


def exhaust_account_creation_limit(client):
    for _ in range(ACCOUNT_CREATION_LIMIT.max_request_count):
        create_session(client, secrets.token_hex(32)).raise_for_status()


def test_unknown_secret_creates_an_account_without_a_nickname(anonymous_client):
    token = create_session(anonymous_client).json()["token"]

    assert get_profile(anonymous_client, token).json()["nickname"] is None


def test_known_secret_signs_in_to_its_account(anonymous_client, client):
    token = create_session(anonymous_client, client.device_secret).json()["token"]

    assert get_profile(anonymous_client, token).json()["id"] == str(client.user.id)


@pytest.mark.commits
def test_concurrent_sign_ups_with_one_secret_create_one_account(anonymous_client, session):
    responses = run_concurrently([lambda: create_session(anonymous_client)] * 5)

    assert [response.status_code for response in responses] == [200] * 5
    assert session.scalar(select(func.count(User.id))) == 1


def test_secret_is_stored_only_as_a_hash(anonymous_client, session):
    create_session(anonymous_client)

    stored_value = session.scalars(select(Credential.secret_hash)).one()
    assert stored_value not in (DEVICE_SECRET.encode(), bytes.fromhex(DEVICE_SECRET))


@pytest.mark.parametrize("device_secret", ["", "ab" * 31, "zz" * 32])
def test_malformed_secret_is_rejected(anonymous_client, device_secret):
    assert get_invalid_fields(create_session(anonymous_client, device_secret)) == ["deviceSecret"]


def test_missing_token_is_unauthorized(anonymous_client):
    assert get_error(anonymous_client.get("/me")) == (401, "unauthorized")


def test_malformed_token_is_unauthorized(anonymous_client):
    assert get_error(get_profile(anonymous_client, "not-a-token")) == (401, "unauthorized")


def test_expired_token_is_unauthorized(anonymous_client, monkeypatch):
    monkeypatch.setattr(tokens, "TOKEN_LIFETIME", timedelta(seconds=-1))
    token = create_session(anonymous_client).json()["token"]

    assert get_profile(anonymous_client, token).status_code == 401


def test_token_in_use_still_expires(client, monkeypatch):
    client.get("/me").raise_for_status()
    expiry_timestamp = time.time() + tokens.TOKEN_LIFETIME.total_seconds()

    monkeypatch.setattr(tokens, "time", SimpleNamespace(time=lambda: expiry_timestamp))

    assert client.get("/me").status_code == 401


def test_sign_out_revokes_the_token(client):
    client.delete("/auth/session").raise_for_status()

    assert client.get("/me").status_code == 401


def test_sign_out_revokes_the_secret(anonymous_client, client):
    client.delete("/auth/session")

    token = create_session(anonymous_client, client.device_secret).json()["token"]
    assert get_profile(anonymous_client, token).json()["id"] != str(client.user.id)


def test_account_creation_is_rate_limited(anonymous_client):
    exhaust_account_creation_limit(anonymous_client)

    assert get_error(create_session(anonymous_client)) == (429, "rate_limited")


def test_account_creation_limit_spares_existing_accounts(anonymous_client, client):
    exhaust_account_creation_limit(anonymous_client)

    assert create_session(anonymous_client, client.device_secret).status_code == 200
