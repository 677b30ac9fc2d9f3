"""The demo accounts, whose device secrets are public."""

import hashlib
import uuid

from dev.seeds.context import SeedContext
from sallang.accounts.credentials import add_credential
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
