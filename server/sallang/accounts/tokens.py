"""Session tokens: JWTs that name a `Credential`."""

import time
import uuid
from datetime import UTC, datetime, timedelta
from functools import lru_cache

import jwt
from pydantic import SecretStr

from sallang.core.errors import UnauthorizedError

TOKEN_LIFETIME = timedelta(days=180)
ALGORITHM = "HS256"


def load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.from_secret(secret_key.get_secret_value(), ALGORITHM)


def issue_token(credential_id: uuid.UUID, secret_key: SecretStr) -> str:
    # PyJWT checks `exp` against system time, so it does not come from the injected clock.
    claims = {"sub": str(credential_id), "exp": datetime.now(UTC) + TOKEN_LIFETIME}
    return jwt.encode(claims, load_signing_key(secret_key), ALGORITHM)


# A phone repeats its token on every request. Expiry and revocation are still checked each time.
@lru_cache(maxsize=10_000)
def verify_signature(token: str, secret_key: SecretStr) -> tuple[uuid.UUID, int]:
    """Return the credential id and the expiry timestamp of a token that we signed."""
    try:
        claims = jwt.decode(
            token, load_signing_key(secret_key), [ALGORITHM], {"require": ["sub", "exp"]}
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("The bearer token is invalid or expired.") from error
    return uuid.UUID(claims["sub"]), claims["exp"]


def read_credential_id(token: str, secret_key: SecretStr) -> uuid.UUID:
    credential_id, expiry_timestamp = verify_signature(token, secret_key)
    if expiry_timestamp <= time.time():
        raise UnauthorizedError("The bearer token has expired.")
    return credential_id
