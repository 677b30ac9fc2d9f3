import pytest

from dev.seeds.accounts import GUARDIAN, seed_accounts
from dev.seeds.context import SeedContext


@pytest.fixture(autouse=True)
def demo_accounts(session, settings, context, clock):
    seed_accounts(SeedContext(session, settings, context, clock.get_current_time()))
    session.commit()


def sign_in_as_guardian(client):
    token = client.post("/auth/session", json={"deviceSecret": GUARDIAN.device_secret}).json()
    return {"Authorization": f"Bearer {token['token']}"}


def test_demo_login_opens_its_account_after_a_sign_out(anonymous_client):
    anonymous_client.delete("/auth/session", headers=sign_in_as_guardian(anonymous_client))

    anonymous_client.get("/dev/accounts")

    profile = anonymous_client.get("/me", headers=sign_in_as_guardian(anonymous_client)).json()
    assert profile["id"] == str(GUARDIAN.id)
