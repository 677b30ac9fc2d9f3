from datetime import timedelta
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends, Form, Request, Response
from fastapi.responses import RedirectResponse

from sallang.admin import moderators
from sallang.admin.authentication import (
    ADMIN_PATH,
    COOKIE_NAME,
    CookieToken,
    derive_csrf_token,
    set_token_cookie,
    verify_csrf_token,
)
from sallang.admin.rendering import render_admin_page
from sallang.context import Context
from sallang.core.clock import CurrentTime
from sallang.core.database import DatabaseSession
from sallang.core.rate_limits import RateLimit, enforce_rate_limit, limit_per_address

ADDRESS_LIMIT = RateLimit("admin_sign_in_address", 10, timedelta(minutes=15))
# Higher than the limit of one address, which therefore cannot lock a moderator out.
ACCOUNT_LIMIT = RateLimit("admin_sign_in_account", 30, timedelta(minutes=15))

FormText = Annotated[str, Form(max_length=moderators.MAX_PASSWORD_LENGTH)]

router = APIRouter()


@router.get("/sign-in")
def show_sign_in(request: Request, context: Context, cookie_token: CookieToken = "") -> Response:
    token = cookie_token or moderators.create_token()
    csrf_token = derive_csrf_token(token, context.settings)
    response = render_admin_page(request, "sign-in", csrf_token=csrf_token, refused_username=None)
    set_token_cookie(response, token, context.settings)
    return response


@router.post(
    "/sign-in", dependencies=[Depends(verify_csrf_token), limit_per_address(ADDRESS_LIMIT)]
)
def sign_in(
    request: Request,
    session: DatabaseSession,
    context: Context,
    current_time: CurrentTime,
    cookie_token: CookieToken,
    username: FormText,
    password: FormText,
) -> Response:
    account_key = moderators.normalize_username(username)
    enforce_rate_limit(session, context.settings, ACCOUNT_LIMIT, account_key, current_time)
    moderator = moderators.verify_credentials(session, username, password)
    if moderator is None:
        return render_admin_page(
            request,
            "sign-in",
            HTTPStatus.UNAUTHORIZED,
            csrf_token=derive_csrf_token(cookie_token, context.settings),
            refused_username=username,
        )
    response = RedirectResponse(f"{ADMIN_PATH}/", HTTPStatus.SEE_OTHER)
    token = moderators.start_session(session, moderator.id, current_time)
    set_token_cookie(response, token, context.settings)
    return response


@router.post("/sign-out", dependencies=[Depends(verify_csrf_token)])
def sign_out(session: DatabaseSession, cookie_token: CookieToken) -> Response:
    moderators.end_session(session, cookie_token)
    response = RedirectResponse(f"{ADMIN_PATH}/sign-in", HTTPStatus.SEE_OTHER)
    response.delete_cookie(COOKIE_NAME, path=ADMIN_PATH)
    return response
