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


def test_guesses_are_rate_limited(anonymous_client):
    responses = [submit_form(anonymous_client, is_confirmed="on") for _ in range(11)]

    assert responses[-1].status_code == 429
