"""The session cookie and the CSRF token, which is an HMAC of the cookie's value."""

import hmac
from typing import Annotated

from fastapi import Cookie, Depends, Form, Response

from sallang.admin.models import Moderator
from sallang.admin.moderators import find_session_moderator
from sallang.context import Context
from sallang.core.clock import CurrentTime
from sallang.core.database import DatabaseSession
from sallang.core.errors import ForbiddenError
from sallang.core.settings import Settings

ADMIN_PATH = "/admin"
COOKIE_NAME = "sallang_admin"

# Before sign-in the cookie holds a random token without a session, which protects that form too.
CookieToken = Annotated[str, Cookie(alias=COOKIE_NAME)]


class SignInRequiredError(Exception):
    pass


def set_token_cookie(response: Response, token: str, settings: Settings) -> None:
    response.set_cookie(
        COOKIE_NAME,
        token,
        path=ADMIN_PATH,
        secure=settings.admin_cookie_secure,
        httponly=True,
        samesite="lax",
    )


def derive_csrf_token(cookie_token: str, settings: Settings) -> str:
    key = settings.secret_key.get_secret_value().encode()
    return hmac.digest(key, f"csrf:{cookie_token}".encode(), "sha256").hex()


async def verify_csrf_token(
    context: Context, cookie_token: CookieToken = "", csrf_token: Annotated[str, Form()] = ""
) -> None:
    expected_token = derive_csrf_token(cookie_token, context.settings)
    if not cookie_token or not hmac.compare_digest(csrf_token.encode(), expected_token.encode()):
        raise ForbiddenError("invalid_csrf_token", "csrf_token does not match the cookie.")


def authenticate_moderator(
    session: DatabaseSession, current_time: CurrentTime, cookie_token: CookieToken = ""
) -> Moderator:
    moderator = find_session_moderator(session, cookie_token, current_time)
    if moderator is None:
        raise SignInRequiredError
    return moderator


CurrentModerator = Annotated[Moderator, Depends(authenticate_moderator)]
