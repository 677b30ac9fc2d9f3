"""HTML pages. Templates escape every value, and a page can load no script."""

import secrets
from collections.abc import Mapping
from http import HTTPStatus
from typing import Any

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

PRIVATE_HEADERS = {
    "Cache-Control": "no-store",
    "Referrer-Policy": "same-origin",
    "X-Content-Type-Options": "nosniff",
    "X-Robots-Tag": "noindex",
}

templates = Environment(
    loader=PackageLoader("sallang.web"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def render_page(
    template_name: str, values: Mapping[str, Any], status_code: int = HTTPStatus.OK
) -> HTMLResponse:
    """Render a template that extends base.html. The page is neither cached nor indexed."""
    style_nonce = secrets.token_urlsafe(16)
    html = templates.get_template(template_name).render(values, style_nonce=style_nonce)
    policy = (
        f"default-src 'none'; font-src 'self'; img-src 'self'; style-src 'nonce-{style_nonce}'; "
        "base-uri 'none'; form-action 'self'; frame-ancestors 'none'"
    )
    return HTMLResponse(html, status_code, {**PRIVATE_HEADERS, "Content-Security-Policy": policy})
