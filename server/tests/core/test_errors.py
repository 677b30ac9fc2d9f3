import dataclasses

from sallang.core.body_limit import DEFAULT_MAX_BODY_BYTES
from sallang.core.database import connect_database
from tests.support import get_error, get_invalid_fields

JSON_HEADERS = {"Content-Type": "application/json"}
OVERSIZED_BODY = b" " * (DEFAULT_MAX_BODY_BYTES + 1)


def test_unknown_route_has_the_error_shape(client):
    assert get_error(client.get("/unknown")) == (404, "not_found")


def test_oversized_body_is_refused(client):
    response = client.post("/me/nickname", content=OVERSIZED_BODY, headers=JSON_HEADERS)

    assert get_error(response) == (413, "payload_too_large")


def test_oversized_body_without_a_declared_length_is_refused(client):
    response = client.post("/me/nickname", content=iter([OVERSIZED_BODY]), headers=JSON_HEADERS)

    assert get_error(response) == (413, "payload_too_large")


def test_nan_is_a_field_error(client):
    body = b'{"homeArea": {"lat": NaN, "lon": 127}}'

    assert get_invalid_fields(client.patch("/me", content=body, headers=JSON_HEADERS)) == ["lat"]


def test_unreachable_database_is_a_503(app, client, context, tmp_path):
    database = connect_database(f"postgresql:///sallang?host={tmp_path}")
    app.state.context = dataclasses.replace(context, database=database)

    assert get_error(client.get("/me")) == (503, "service_unavailable")


def test_health_needs_no_token_or_database(app, anonymous_client):
    app.state.context = None

    assert anonymous_client.get("/health").status_code == 200


def test_field_error_states_the_limit(client):
    (problem,) = client.post("/me/nickname", json={"nickname": "가"}).json()["detail"]

    assert problem["ctx"] == {"min_length": 2}
