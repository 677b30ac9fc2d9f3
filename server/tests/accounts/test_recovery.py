import pytest

from sallang.accounts.codes import normalize_code
from sallang.accounts.router import ACCOUNT_RECOVERY_LIMIT
from tests.support import get_invalid_fields


@pytest.fixture
def recovery_code(client):
    return client.post("/me/recovery-code").json()["recoveryCode"]


def recover_account(client, recovery_code):
    body = {"recoveryCode": recovery_code, "deviceSecret": "cd" * 32}
    return client.post("/auth/recovery", json=body)


def test_code_restores_the_account_on_another_phone(anonymous_client, client, recovery_code):
    token = recover_account(anonymous_client, recovery_code).json()["token"]

    profile = anonymous_client.get("/me", headers={"Authorization": f"Bearer {token}"}).json()
    assert profile["id"] == str(client.user.id)


def test_recovery_revokes_older_tokens(anonymous_client, client, recovery_code):
    recover_account(anonymous_client, recovery_code)

    assert client.get("/me").status_code == 401


def test_used_code_is_rejected(anonymous_client, recovery_code):
    recover_account(anonymous_client, recovery_code)

    assert get_invalid_fields(recover_account(anonymous_client, recovery_code)) == ["recoveryCode"]


def test_recovery_returns_a_valid_replacement_code(anonymous_client, recovery_code):
    replacement_code = recover_account(anonymous_client, recovery_code).json()["recoveryCode"]

    assert recover_account(anonymous_client, replacement_code).status_code == 200


def test_new_code_invalidates_the_previous_one(anonymous_client, client, recovery_code):
    client.post("/me/recovery-code")

    assert recover_account(anonymous_client, recovery_code).status_code == 422


@pytest.mark.parametrize(
    "typed_code", ["a0b1 c2d3", " AOBI–C2D3\n", "Ａ０Ｂ１Ｃ２Ｄ３", "aobl-c2d3"]
)
def test_code_is_read_as_people_type_it(typed_code):
    assert normalize_code(typed_code) == "A0B1C2D3"


def test_failed_attempts_count_towards_the_rate_limit(anonymous_client, recovery_code):
    for _ in range(ACCOUNT_RECOVERY_LIMIT.max_request_count):
        recover_account(anonymous_client, "0000")

    assert recover_account(anonymous_client, recovery_code).status_code == 429
