"""Moderator accounts, their passwords and their sessions."""

import hashlib
import re
import secrets
import uuid
from datetime import datetime, timedelta
from functools import cache

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from sallang.admin.models import Moderator, ModeratorSession

USERNAME_PATTERN = re.compile(r"[a-z0-9._@-]{3,64}")
MIN_PASSWORD_LENGTH = 12
MAX_PASSWORD_LENGTH = 256
SESSION_LIFETIME = timedelta(hours=12)

password_hasher = PasswordHasher()


class ModeratorError(Exception):
    """An account operation that cannot be done. The message is for the operator."""


def normalize_username(username: str) -> str:
    return username.strip().lower()


def hash_password(password: str) -> str:
    if not MIN_PASSWORD_LENGTH <= len(password) <= MAX_PASSWORD_LENGTH:
        raise ModeratorError(
            f"The password must have {MIN_PASSWORD_LENGTH} to {MAX_PASSWORD_LENGTH} characters."
        )
    return password_hasher.hash(password)


def find_moderator(session: Session, username: str) -> Moderator | None:
    normalized_username = normalize_username(username)
    if not USERNAME_PATTERN.fullmatch(normalized_username):
        return None
    return session.scalar(select(Moderator).where(Moderator.username == normalized_username))


def create_moderator(
    session: Session, username: str, password: str, current_time: datetime
) -> Moderator:
    normalized_username = normalize_username(username)
    if not USERNAME_PATTERN.fullmatch(normalized_username):
        raise ModeratorError("The username must have 3 to 64 letters, digits or any of . _ @ -")
    if find_moderator(session, username):
        raise ModeratorError(f"The moderator {normalized_username} already exists.")
    moderator = Moderator(
        username=normalized_username, password_hash=hash_password(password), created_at=current_time
    )
    session.add(moderator)
    session.flush()
    return moderator


def replace_password(session: Session, username: str, password: str | None) -> None:
    """End the moderator's sessions and set `password`. None disables the account."""
    moderator = find_moderator(session, username)
    if moderator is None:
        raise ModeratorError(f"No moderator has the username {username!r}.")
    moderator.password_hash = None if password is None else hash_password(password)
    session.execute(delete(ModeratorSession).where(ModeratorSession.moderator_id == moderator.id))


@cache
def get_dummy_hash() -> str:
    return password_hasher.hash(secrets.token_hex())


def verify_credentials(session: Session, username: str, password: str) -> Moderator | None:
    """An unknown or disabled account takes as long to refuse as a wrong password."""
    moderator = find_moderator(session, username)
    password_hash = moderator.password_hash if moderator else None
    try:
        password_hasher.verify(password_hash or get_dummy_hash(), password)
    except VerifyMismatchError:
        return None
    return moderator


def create_token() -> str:
    return secrets.token_urlsafe(32)


def hash_token(token: str) -> bytes:
    return hashlib.sha256(token.encode()).digest()


def start_session(session: Session, moderator_id: uuid.UUID, current_time: datetime) -> str:
    """Return the token of a new session, and delete the expired ones."""
    session.execute(delete(ModeratorSession).where(ModeratorSession.expires_at <= current_time))
    token = create_token()
    session.add(
        ModeratorSession(
            token_hash=hash_token(token),
            moderator_id=moderator_id,
            expires_at=current_time + SESSION_LIFETIME,
        )
    )
    return token


def find_session_moderator(
    session: Session, token: str, current_time: datetime
) -> Moderator | None:
    return session.scalar(
        select(Moderator)
        .join(ModeratorSession)
        .where(
            ModeratorSession.token_hash == hash_token(token),
            ModeratorSession.expires_at > current_time,
        )
    )


def end_session(session: Session, token: str) -> None:
    session.execute(delete(ModeratorSession).filter_by(token_hash=hash_token(token)))
