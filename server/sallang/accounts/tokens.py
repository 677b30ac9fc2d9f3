"""Session tokens: JWTs that name a `Credential`."""

import uuid
from datetime import UTC, datetime, timedelta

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


def read_credential_id(token: str, secret_key: SecretStr) -> uuid.UUID:
    try:
        claims = jwt.decode(
            token, load_signing_key(secret_key), [ALGORITHM], {"require": ["sub", "exp"]}
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("The bearer token is invalid or expired.") from error
    return uuid.UUID(claims["sub"])
