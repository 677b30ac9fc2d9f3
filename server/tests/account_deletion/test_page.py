import pytest


@pytest.fixture
def recovery_code(client):
    return client.post("/me/recovery-code").json()["recoveryCode"]


def submit_form(client, **fields):
    return client.post("/account-deletion?language=en", data=fields)


def test_page_names_the_contact_address(anonymous_client, settings):
    assert settings.contact_email in anonymous_client.get("/account-deletion").text


def test_recovery_code_deletes_its_account(anonymous_client, client, recovery_code):
    response = submit_form(anonymous_client, recovery_code=recovery_code.lower(), is_confirmed="on")

    assert "Your account was deleted" in response.text
    assert client.get("/me").status_code == 401


def test_unconfirmed_form_deletes_nothing(anonymous_client, client, recovery_code):
    assert submit_form(anonymous_client, recovery_code=recovery_code).status_code == 422
    assert client.get("/me").status_code == 200


@pytest.mark.parametrize("typed_code", ["", "ABCD-1234", "\0"])
def test_unknown_code_is_explained(anonymous_client, client, typed_code):
    response = submit_form(anonymous_client, recovery_code=typed_code, is_confirmed="on")

    assert "No account has this recovery code" in response.text


@pytest.fixture
def rate_limited_response(anonymous_client, recovery_code):
    for _ in range(10):
        submit_form(anonymous_client, is_confirmed="on")
    return submit_form(anonymous_client, recovery_code=recovery_code, is_confirmed="on")


def test_guesses_are_rate_limited(rate_limited_response):
    assert rate_limited_response.status_code == 429
    assert "Retry-After" in rate_limited_response.headers


def test_rate_limit_is_explained_on_the_page(rate_limited_response):
    assert "Too many attempts" in rate_limited_response.text


def test_rate_limited_form_deletes_nothing(client, rate_limited_response):
    assert client.get("/me").status_code == 200
