"""Sign-up, sign-in, sign-out and recovery. Only hashes of secrets and codes are stored."""

import hashlib
import uuid
from datetime import datetime

from sqlalchemy import BigInteger, bindparam, delete, func, or_, select, update
from sqlalchemy.orm import Session

from sallang.accounts.codes import generate_recovery_code, normalize_code
from sallang.accounts.models import Credential, User
from sallang.core.errors import FieldError

_HAS_SECRET = Credential.secret_hash == bindparam("secret_hash")
_SELECT_CREDENTIAL = select(Credential).where(_HAS_SECRET)
_LOCK_SECRET = select(func.pg_advisory_xact_lock(bindparam("lock_key", type_=BigInteger)))
_DELETE_REPLACED_CREDENTIALS = delete(Credential).where(
    or_(Credential.user_id == bindparam("user_id"), _HAS_SECRET)
)
_LOCK_USER_BY_RECOVERY_CODE = (
    select(User).where(User.recovery_code_hash == bindparam("code_hash")).with_for_update()
)
_SET_RECOVERY_CODE = (
    update(User)
    .where(User.id == bindparam("user_id"))
    .values(recovery_code_hash=bindparam("code_hash"))
)


def hash_secret(secret: str) -> bytes:
    # Secrets have at least 128 random bits, so a slow password hash would add nothing.
    return hashlib.sha256(secret.encode()).digest()


def find_credential(session: Session, device_secret: str) -> Credential | None:
    return session.scalar(_SELECT_CREDENTIAL, {"secret_hash": hash_secret(device_secret)})


def add_credential(
    session: Session, user: User, device_secret: str, current_time: datetime
) -> Credential:
    credential = Credential(
        user_id=user.id, secret_hash=hash_secret(device_secret), created_at=current_time
    )
    session.add(credential)
    session.flush()
    return credential


def create_account(session: Session, device_secret: str, current_time: datetime) -> Credential:
    """Create a user for `device_secret`. Concurrent calls with one secret create one user."""
    lock_key = int.from_bytes(hash_secret(device_secret)[:8], signed=True)
    session.connection().execute(_LOCK_SECRET, {"lock_key": lock_key})
    if credential := find_credential(session, device_secret):
        return credential
    user = User(created_at=current_time)
    session.add(user)
    session.flush()
    return add_credential(session, user, device_secret, current_time)


def revoke_credential(session: Session, credential_id: uuid.UUID) -> None:
    session.execute(delete(Credential).where(Credential.id == credential_id))


def replace_recovery_code(session: Session, user_id: uuid.UUID) -> str:
    recovery_code = generate_recovery_code()
    code_hash = hash_secret(normalize_code(recovery_code))
    session.connection().execute(_SET_RECOVERY_CODE, {"user_id": user_id, "code_hash": code_hash})
    return recovery_code


def lock_user_by_recovery_code(session: Session, recovery_code: str) -> User | None:
    code_hash = hash_secret(normalize_code(recovery_code))
    return session.scalar(_LOCK_USER_BY_RECOVERY_CODE, {"code_hash": code_hash})


def recover_account(
    session: Session, recovery_code: str, device_secret: str, current_time: datetime
) -> tuple[Credential, str]:
    """Make `device_secret` the account's only credential. Return it and the next recovery code."""
    user = lock_user_by_recovery_code(session, recovery_code)
    if user is None:
        raise FieldError(
            "recoveryCode", "invalid_recovery_code", "recoveryCode matches no account."
        )
    parameters = {"user_id": user.id, "secret_hash": hash_secret(device_secret)}
    session.connection().execute(_DELETE_REPLACED_CREDENTIALS, parameters)
    credential = add_credential(session, user, device_secret, current_time)
    return credential, replace_recovery_code(session, user.id)
