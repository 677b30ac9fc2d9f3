import re
from datetime import timedelta

import pytest
from fastapi.testclient import TestClient
from typer.testing import CliRunner

from sallang.admin import moderators
from sallang.admin.routes import actions, pages
from sallang.admin.routes.sign_in import ADDRESS_LIMIT
from sallang.application import create_api
from sallang.cli import cli
from sallang.core.settings import Settings

PASSWORD = "correct horse battery"
SAMPLE_ID = "00000000-0000-4000-8000-000000000001"


def list_paths(router):
    return ["/admin" + re.sub(r"\{\w+\}", SAMPLE_ID, route.path) for route in router.routes]


@pytest.fixture
def browser(app, settings):
    settings.admin_cookie_secure = Settings.model_fields["admin_cookie_secure"].default
    return TestClient(
        app, "https://testserver", client=("127.0.0.1", 50000), follow_redirects=False
    )


@pytest.fixture
def account(session, clock):
    moderators.create_moderator(session, "jisu", PASSWORD, clock.get_current_time())
    session.commit()


def get_csrf_token(browser):
    return re.search(r'name="csrf_token" value="(\w+)"', browser.get("/admin/sign-in").text)[1]


def post_credentials(browser, username="jisu", password=PASSWORD):
    form = {"username": username, "password": password, "csrf_token": get_csrf_token(browser)}
    return browser.post("/admin/sign-in", data=form)


def is_signed_in(browser):
    return browser.get("/admin/").status_code == 200


def test_the_username_ignores_case_and_spaces(browser, account):
    post_credentials(browser, " Jisu ")

    assert is_signed_in(browser)


def test_the_cookie_is_secure_and_out_of_reach_of_scripts(browser, account):
    attributes = post_credentials(browser).headers["set-cookie"].split("; ")[1:]

    assert set(attributes) == {"HttpOnly", "Path=/admin", "SameSite=lax", "Secure"}


def test_signing_in_replaces_the_cookie(browser, account):
    token_before_sign_in = get_csrf_token(browser)

    post_credentials(browser)

    assert get_csrf_token(browser) != token_before_sign_in


@pytest.mark.parametrize("credentials", [("jisu", "wrong"), ("nobody", PASSWORD), ("\0", PASSWORD)])
def test_wrong_credentials_are_refused(browser, account, credentials):
    assert post_credentials(browser, *credentials).status_code == 401
    assert not is_signed_in(browser)


def test_attempts_are_rate_limited(browser, account):
    for _ in range(ADDRESS_LIMIT.max_request_count):
        post_credentials(browser, password="wrong")

    assert post_credentials(browser).status_code == 429


def test_sign_in_needs_the_csrf_token(browser, account):
    browser.get("/admin/sign-in")

    response = browser.post("/admin/sign-in", data={"username": "jisu", "password": PASSWORD})

    assert response.status_code == 403


def test_a_session_expires(moderator, clock):
    clock.set_current_time(clock.get_current_time() + timedelta(hours=13))

    assert not is_signed_in(moderator)


def test_signing_out_ends_the_session_on_the_server(moderator):
    cookies = dict(moderator.cookies)

    moderator.make_decision("sign-out")
    moderator.cookies = cookies

    assert not is_signed_in(moderator)


def test_no_page_or_action_answers_an_app_user(client):
    responses = [client.get(path, follow_redirects=False) for path in list_paths(pages.router)]
    responses += [client.post(path, follow_redirects=False) for path in list_paths(actions.router)]

    assert {response.headers.get("location") for response in responses} == {"/admin/sign-in"}


def test_every_action_needs_the_csrf_token(moderator):
    form = {"csrf_token": "틀린 값"}
    responses = [moderator.post(path, data=form) for path in list_paths(actions.router)]

    assert {response.status_code for response in responses} == {403}


def test_the_dev_admin_view_refuses_other_hosts(app):
    assert TestClient(app, client=("192.0.2.1", 50000)).get("/admin/sign-in").status_code == 403


def test_the_openapi_document_has_no_admin_route():
    assert not [path for path in create_api().openapi()["paths"] if path.startswith("/admin")]


@pytest.mark.commits
class TestCommands:
    @pytest.fixture
    def run_command(self, database_url):
        def invoke_cli(command, password=PASSWORD):
            arguments, answers = ["moderator", command, "jisu"], f"{password}\n{password}\n"
            return CliRunner().invoke(cli, arguments, answers, {"DATABASE_URL": database_url})

        return invoke_cli

    def test_a_created_moderator_signs_in(self, run_command, browser):
        run_command("create")

        assert post_credentials(browser).status_code == 303

    def test_a_short_password_is_refused(self, run_command, browser):
        assert "12 to 256 characters" in run_command("create", "short").output

    def test_a_reset_ends_the_sessions(self, run_command, browser, account):
        post_credentials(browser)

        run_command("reset-password", "another long password")

        assert not is_signed_in(browser)
        assert post_credentials(browser, password="another long password").status_code == 303

    def test_a_disabled_moderator_cannot_sign_in(self, run_command, browser, account):
        run_command("disable")

        assert post_credentials(browser).status_code == 401
