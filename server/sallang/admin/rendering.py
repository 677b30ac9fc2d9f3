"""Admin pages, in Korean if the browser prefers it and in English otherwise."""

from dataclasses import dataclass
from datetime import datetime
from functools import partial
from http import HTTPStatus
from typing import Annotated, Any

from fastapi import Depends, Request
from fastapi.responses import HTMLResponse
from sqlalchemy.orm import Session

from sallang.accounts.models import Language
from sallang.admin.authentication import CookieToken, CurrentModerator, derive_csrf_token
from sallang.admin.labels import get_label, select_text
from sallang.admin.lookups import MAX_RESULT_COUNT
from sallang.admin.models import AuditAction
from sallang.admin.queues import count_queues
from sallang.context import Context
from sallang.core.clock import SEOUL_TIME_ZONE
from sallang.core.database import DatabaseSession
from sallang.place_reports.proposals import ReportedField
from sallang.places.hours import Weekday
from sallang.web.rendering import render_page

MAX_REASON_LENGTH = 300


def format_time(instant: datetime) -> str:
    return f"{instant.astimezone(SEOUL_TIME_ZONE):%Y-%m-%d %H:%M}"


def format_distance(meters: float) -> str:
    return f"{meters:.0f} m" if meters < 1000 else f"{meters / 1000:,.1f} km"


def render_admin_page(
    request: Request, template_name: str, status_code: int = HTTPStatus.OK, **values: Any
) -> HTMLResponse:
    """Templates write their text as `t(korean, english)`, and name a member with `label`."""
    prefers_korean = request.headers.get("accept-language", "ko").lower().startswith("ko")
    language = Language.KOREAN if prefers_korean else Language.ENGLISH
    shared_values = {
        "language": language.value,
        "t": partial(select_text, language=language),
        "label": partial(get_label, language=language),
        "format_time": format_time,
        "format_distance": format_distance,
    }
    return render_page(f"admin/{template_name}.html", shared_values | values, status_code)


@dataclass(frozen=True)
class AdminView:
    """Renders the pages of a signed-in moderator, inside the navigation."""

    request: Request
    session: Session
    layout_values: dict[str, Any]

    def render_page(self, template_name: str, **values: Any) -> HTMLResponse:
        return render_admin_page(
            self.request,
            template_name,
            queue_counts=count_queues(self.session),
            max_reason_length=MAX_REASON_LENGTH,
            max_result_count=MAX_RESULT_COUNT,
            Weekday=Weekday,
            ReportedField=ReportedField,
            **self.layout_values,
            **values,
        )


async def create_view(
    request: Request,
    moderator: CurrentModerator,
    session: DatabaseSession,
    context: Context,
    cookie_token: CookieToken = "",
    done: AuditAction | None = None,
) -> AdminView:
    layout_values = {
        "moderator": moderator,
        "csrf_token": derive_csrf_token(cookie_token, context.settings),
        "current_path": request.url.path,
        "completed_action": done,
    }
    return AdminView(request, session, layout_values)


View = Annotated[AdminView, Depends(create_view)]
