from datetime import timedelta
from http import HTTPStatus
from typing import Annotated, Literal

from fastapi import APIRouter, BackgroundTasks, Form, Request
from fastapi.responses import HTMLResponse

from sallang.account_deletion import service
from sallang.account_deletion.page_texts import PAGE_TEXTS
from sallang.accounts.authentication import CurrentUser
from sallang.accounts.credentials import lock_user_by_recovery_code
from sallang.accounts.models import Language
from sallang.context import AppContext, Context
from sallang.core.database import DatabaseSession
from sallang.core.errors import RateLimitError
from sallang.core.rate_limits import RateLimit, enforce_rate_limit, get_client_network
from sallang.core.routing import BlockingRoute
from sallang.media.service import delete_unused_media
from sallang.web.rendering import render_page

PAGE_PATH = "/account-deletion"
WEB_DELETION_LIMIT = RateLimit("web_account_deletion", 10, timedelta(hours=1))

FormOutcome = Literal["deleted", "invalid_code", "unconfirmed", "rate_limited"]
STATUS_BY_OUTCOME: dict[FormOutcome | None, HTTPStatus] = {
    None: HTTPStatus.OK,
    "deleted": HTTPStatus.OK,
    "invalid_code": HTTPStatus.UNPROCESSABLE_ENTITY,
    "unconfirmed": HTTPStatus.UNPROCESSABLE_ENTITY,
    "rate_limited": HTTPStatus.TOO_MANY_REQUESTS,
}

router = APIRouter(tags=["accounts"], route_class=BlockingRoute)


@router.delete("/me", status_code=HTTPStatus.NO_CONTENT)
def delete_account(
    user: CurrentUser, session: DatabaseSession, context: Context, tasks: BackgroundTasks
) -> None:
    """Delete the account. Reviews, posts and the records of a shared dog stay, without a name."""
    service.delete_account(session, user.id, context.services.clock.get_current_time())
    tasks.add_task(delete_unused_media, context)


def render_deletion_page(
    context: AppContext, language: Language, outcome: FormOutcome | None = None
) -> HTMLResponse:
    values = {
        "language": language.value,
        "texts": PAGE_TEXTS[language],
        "operator_name": context.settings.operator_name,
        "contact_email": context.settings.contact_email,
        "outcome": outcome,
    }
    return render_page("account_deletion/page.html", values, STATUS_BY_OUTCOME[outcome])


@router.get(PAGE_PATH, include_in_schema=False)
def get_deletion_page(context: Context, language: Language = Language.KOREAN) -> HTMLResponse:
    return render_deletion_page(context, language)


@router.post(PAGE_PATH, include_in_schema=False)
def delete_account_by_recovery_code(
    request: Request,
    session: DatabaseSession,
    context: Context,
    tasks: BackgroundTasks,
    recovery_code: Annotated[str, Form()] = "",
    is_confirmed: Annotated[bool, Form()] = False,
    language: Language = Language.KOREAN,
) -> HTMLResponse:
    network, current_time = get_client_network(request), context.services.clock.get_current_time()
    try:
        enforce_rate_limit(session, context.settings, WEB_DELETION_LIMIT, network, current_time)
    except RateLimitError as error:
        page = render_deletion_page(context, language, "rate_limited")
        page.headers.update(error.headers or {})
        return page
    if not is_confirmed:
        return render_deletion_page(context, language, "unconfirmed")
    user = lock_user_by_recovery_code(session, recovery_code)
    if user is None:
        return render_deletion_page(context, language, "invalid_code")
    service.delete_account(session, user.id, current_time)
    tasks.add_task(delete_unused_media, context)
    return render_deletion_page(context, language, "deleted")
