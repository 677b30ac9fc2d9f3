"""The demo accounts, whose device secrets are public."""

import hashlib
import uuid
from datetime import datetime

from sqlalchemy.orm import Session

from dev.seeds.context import SeedContext
from sallang.accounts.credentials import add_credential, find_credential
from sallang.accounts.models import User
from sallang.accounts.service import set_home_area, set_nickname
from sallang.core.geography import Coordinate
from sallang.core.schemas import ApiModel

DEMO_HOME_AREA = Coordinate(lat=37.5444, lon=127.0440)


class DemoAccount(ApiModel):
    id: uuid.UUID
    role: str
    nickname: str
    device_secret: str


def define_account(role: str, nickname: str) -> DemoAccount:
    digest = hashlib.sha256(nickname.encode()).digest()
    return DemoAccount(
        id=uuid.UUID(bytes=digest[:16], version=4),
        role=role,
        nickname=nickname,
        device_secret=digest.hex(),
    )


GUARDIAN = define_account("guardian", "코코엄마")
CARER = define_account("carer", "루비언니")
OWNER = define_account("owner", "마루사장")
NEIGHBORS = [define_account("neighbor", name) for name in ("두부아빠", "콩이네", "호두형")]
DEMO_ACCOUNTS = [GUARDIAN, CARER, OWNER, *NEIGHBORS]


def seed_accounts(context: SeedContext) -> None:
    for account in DEMO_ACCOUNTS:
        user = User(id=account.id, created_at=context.current_time)
        context.session.add(user)
        context.session.flush()
        set_nickname(context.session, user.id, account.nickname)
        set_home_area(context.session, user, DEMO_HOME_AREA)
        add_credential(context.session, user, account.device_secret, context.current_time)


def restore_demo_credentials(session: Session, current_time: datetime) -> list[DemoAccount]:
    """Rebind the secrets that a sign-out revoked, and return the accounts that still exist."""
    accounts = []
    for account in DEMO_ACCOUNTS:
        if user := session.get(User, account.id):
            credential = find_credential(session, account.device_secret) or add_credential(
                session, user, account.device_secret, current_time
            )
            credential.user_id = user.id
            accounts.append(account)
    return accounts
