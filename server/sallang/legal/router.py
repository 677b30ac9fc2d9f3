"""The terms and the privacy policy as web pages. The app bundles the same JSON files."""

import json
from importlib.resources import files

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from sallang.accounts.models import Language
from sallang.context import Context
from sallang.core.settings import Settings
from sallang.web.rendering import render_page

DOCUMENTS_BY_LANGUAGE = {
    language: json.loads((files("sallang.legal") / "documents" / f"{language}.json").read_bytes())
    for language in Language
}

router = APIRouter(include_in_schema=False)


def render_document(name: str, language: Language, settings: Settings) -> HTMLResponse:
    values = {
        "language": language.value,
        "document": DOCUMENTS_BY_LANGUAGE[language][name],
        "operator_name": settings.operator_name,
        "contact_email": settings.contact_email,
    }
    return render_page("legal/document.html", values)


@router.get("/terms")
async def get_terms_page(context: Context, language: Language = Language.KOREAN) -> HTMLResponse:
    return render_document("terms", language, context.settings)


@router.get("/privacy")
async def get_privacy_page(context: Context, language: Language = Language.KOREAN) -> HTMLResponse:
    return render_document("privacy", language, context.settings)
