def test_operator_comes_from_the_settings(anonymous_client, settings):
    settings.operator_name, settings.contact_email = "주식회사 꼬리", "help@example.org"

    operator = anonymous_client.get("/operator").json()

    assert operator == {"name": "주식회사 꼬리", "contactEmail": "help@example.org"}
