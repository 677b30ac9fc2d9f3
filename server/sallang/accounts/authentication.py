"""The dependencies that guard routes.

They read the context from the request, since FastAPI resolves each further dependency per use.
"""

import uuid
from collections.abc import Callable
from dataclasses import dataclass
from functools import partial
from typing import Annotated, Any

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from sallang.accounts.models import Credential, User
from sallang.accounts.tokens import read_credential_id
from sallang.context import AppContext
from sallang.core.database import DatabaseSession
from sallang.core.errors import ForbiddenError, UnauthorizedError
from sallang.core.rate_limits import RateLimit, enforce_rate_limit
from sallang.core.routing import DeferredArgument


@dataclass(frozen=True)
class AuthenticatedUser:
    id: uuid.UUID
    nickname: str | None
    is_suspended: bool
    credential_id: uuid.UUID


SELECT_AUTHENTICATED_USER = (
    select(User.id, User.nickname, User.suspended_at.is_not(None), Credential.id)
    .join(Credential)
    .where(Credential.id == bindparam("credential_id"))
)


BearerAuthorization = Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())]


def create_revoked_token_error() -> UnauthorizedError:
    return UnauthorizedError("The bearer token has been revoked.")


def load_authenticated_user(session: Session, credential_id: uuid.UUID) -> AuthenticatedUser:
    parameters = {"credential_id": credential_id}
    row = session.connection().execute(SELECT_AUTHENTICATED_USER, parameters).first()
    if row is None:
        raise create_revoked_token_error()
    return AuthenticatedUser(*row)


def load_unsuspended_user(session: Session, credential_id: uuid.UUID) -> AuthenticatedUser:
    user = load_authenticated_user(session, credential_id)
    if user.is_suspended:
        raise ForbiddenError("account_suspended", "A suspended account cannot publish content.")
    return user


def verify_token(authorization: HTTPAuthorizationCredentials, request: Request) -> uuid.UUID:
    """Return the id of the token's credential, which may have been revoked."""
    context: AppContext = request.app.state.context
    return read_credential_id(authorization.credentials, context.settings.secret_key)


def authenticate_user(
    authorization: BearerAuthorization, session: DatabaseSession, request: Request
) -> AuthenticatedUser:
    return load_authenticated_user(session, verify_token(authorization, request))


def _defer_user(load_user: Callable[[Session, uuid.UUID], AuthenticatedUser]) -> Any:
    async def create_argument(
        authorization: BearerAuthorization, session: DatabaseSession, request: Request
    ) -> DeferredArgument:
        return DeferredArgument(partial(load_user, session, verify_token(authorization, request)))

    return Depends(create_argument)


# These two are parameters of a synchronous endpoint on a `BlockingRoute`.
CurrentUser = Annotated[AuthenticatedUser, _defer_user(load_authenticated_user)]
# For routes that publish to other users. A suspended user can still read and care for their dogs.
UnsuspendedUser = Annotated[AuthenticatedUser, _defer_user(load_unsuspended_user)]


def limit_per_user(limit: RateLimit) -> Any:
    """Return a route dependency that applies `limit` to each user, failed requests included."""

    def count_request(
        authorization: BearerAuthorization, session: DatabaseSession, request: Request
    ) -> None:
        user = authenticate_user(authorization, session, request)
        context: AppContext = request.app.state.context
        current_time = context.services.clock.get_current_time()
        enforce_rate_limit(session, context.settings, limit, str(user.id), current_time)

    return Depends(count_request)
