"""The page and the flyer, which need only the report's unguessable address."""

from http import HTTPStatus
from urllib.parse import quote

from fastapi import APIRouter, Response
from fastapi.responses import HTMLResponse

from sallang.accounts.models import Language
from sallang.context import Context
from sallang.core.database import DatabaseSession
from sallang.core.errors import ServiceUnavailableError
from sallang.core.routing import BlockingRoute
from sallang.lost_reports.flyer import FlyerContent, draw_flyer
from sallang.lost_reports.models import LostReportStatus
from sallang.lost_reports.page_texts import PAGE_TEXTS
from sallang.lost_reports.queries import create_report_not_found_error, find_public_report
from sallang.lost_reports.wording import summarize_report
from sallang.media.storage import get_file_path
from sallang.web.rendering import PRIVATE_HEADERS, render_page

FLYER_FONT_NOT_CONFIGURED = "Flyers need FLYER_FONT_FILE, the path of a bold Korean font."

router = APIRouter(
    prefix="/lost/{public_token}", include_in_schema=False, route_class=BlockingRoute
)


@router.get("")
def get_lost_report_page(
    public_token: str,
    session: DatabaseSession,
    context: Context,
    language: Language = Language.KOREAN,
) -> HTMLResponse:
    report = find_public_report(session, public_token, context.settings.public_url)
    values = {"language": language.value, "texts": PAGE_TEXTS[language]}
    if report is None:
        return render_page(
            "lost_reports/notice.html", values | {"notice": "missing"}, HTTPStatus.NOT_FOUND
        )
    if report.status is not LostReportStatus.OPEN:
        return render_page("lost_reports/notice.html", values | {"notice": report.status.value})
    map_point = f"{quote(report.region_label)},{report.last_seen.lat},{report.last_seen.lon}"
    return render_page(
        "lost_reports/open.html",
        {
            **values,
            "report": report,
            "summary": summarize_report(report, language),
            "flyer_url": f"{context.settings.public_url}{report.flyer_url}",
            "map_url": f"https://map.kakao.com/link/map/{map_point}",
        },
    )


@router.get("/flyer.jpg")
def get_lost_report_flyer(
    public_token: str, session: DatabaseSession, context: Context
) -> Response:
    settings = context.settings
    report = find_public_report(session, public_token, settings.public_url)
    if report is None or report.flyer_url is None:
        raise create_report_not_found_error()
    if settings.flyer_font_file is None:
        raise ServiceUnavailableError("service_unavailable", FLYER_FONT_NOT_CONFIGURED)
    photo_url = report.dog.photo_url
    content = FlyerContent(
        dog_name=report.dog.name,
        photo_file=get_file_path(settings.media_directory, photo_url) if photo_url else None,
        summary=summarize_report(report, Language.KOREAN),
        description=report.description,
        contact=report.contact,
        page_url=report.page_url,
    )
    image = draw_flyer(content, settings.flyer_font_file)
    return Response(image, media_type="image/jpeg", headers=PRIVATE_HEADERS)
