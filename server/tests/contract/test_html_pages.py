"""The HTML pages, which the OpenAPI file leaves out, answer malformed input without a 5xx."""

from urllib.parse import quote

import pytest

from tests.factories.admin import ModeratorClient

pytestmark = pytest.mark.parametrize("text", ["a\0b", "%_\\'", "가" * 2001, "9" * 30], ids=range(4))


@pytest.fixture
def moderator(app, session):
    return ModeratorClient(app, session, "mina")


@pytest.mark.parametrize(
    "url_template",
    [
        "/lost/{}",
        "/lost/{}/flyer.jpg",
        "/admin/places?query={}",
        "/admin/users?query={}",
        "/admin/queues/{}",
        "/admin/audit-log?cursor={}",
    ],
)
def test_malformed_url_causes_no_server_error(moderator, url_template, text):
    assert not moderator.get(url_template.format(quote(text))).is_server_error


@pytest.mark.parametrize("field", ["username", "password"])
def test_malformed_sign_in_is_refused(moderator, field, text):
    form = {"username": "mina", "password": "password", field: text}

    assert moderator.submit_form("sign-in", **form).status_code in (401, 422)


def test_malformed_csrf_token_is_refused(moderator, text):
    assert moderator.submit_form("sign-out", csrf_token=text).is_client_error


def test_malformed_referrer_does_not_break_the_error_page(moderator, text):
    response = moderator.get("/admin/missing", headers={"Referer": f"http://[{quote(text)}"})

    assert response.status_code == 404


def test_malformed_recovery_code_is_refused_on_the_deletion_page(anonymous_client, text):
    form = {"recovery_code": text, "is_confirmed": True}

    assert anonymous_client.post("/account-deletion", data=form).is_client_error
