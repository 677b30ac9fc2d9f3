import secrets
from datetime import UTC, datetime

from fastapi.testclient import TestClient

from sallang.accounts.credentials import add_credential
from sallang.accounts.guarded_reader import GuardedReader
from sallang.accounts.models import User
from sallang.accounts.service import set_home_area, set_nickname
from sallang.accounts.tokens import issue_token

CREATION_TIME = datetime(2027, 1, 1, tzinfo=UTC)


def create_user(session, nickname=None, home_area=None, **columns):
    user = User(**{"created_at": CREATION_TIME, **columns})
    session.add(user)
    session.flush()
    set_home_area(session, user, home_area)
    return set_nickname(session, user.id, nickname or secrets.token_hex(6))


def create_reader(session):
    credential = add_credential(session, create_user(session), secrets.token_hex(32), CREATION_TIME)
    return GuardedReader(session, credential.id)


class UserClient(TestClient):
    """A client that sends the token of `user`."""

    def __init__(self, app, session, settings, user):
        self.user = user
        self.device_secret = secrets.token_hex(32)
        self.credential = add_credential(session, user, self.device_secret, CREATION_TIME)
        token = issue_token(self.credential.id, settings.secret_key)
        super().__init__(
            app, client=("127.0.0.1", 50000), headers={"Authorization": f"Bearer {token}"}
        )
