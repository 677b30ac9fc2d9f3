import pytest


@pytest.mark.parametrize(
    ("url", "heading"),
    [
        ("/terms", "이용약관"),
        ("/terms?language=en", "What is not allowed"),
        ("/privacy", "개인정보"),
        ("/privacy?language=en", "What we store"),
    ],
)
def test_document_is_public_in_both_languages(anonymous_client, url, heading):
    assert heading in anonymous_client.get(url).raise_for_status().text


def test_privacy_policy_names_the_contact_address(anonymous_client, settings):
    assert settings.contact_email in anonymous_client.get("/privacy").text
