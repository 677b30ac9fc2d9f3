import uuid

import pytest

from sallang.walk_pins.models import WalkPin
from sallang.walk_pins.service import MAX_PIN_COUNT
from tests.factories.places import CREATION_TIME, SEONGSU, create_regions
from tests.support import get_error


def drop_pin(client, **fields):
    return client.post("/walk-pins", json=SEONGSU.model_dump() | fields)


def list_pins(client):
    return client.get("/walk-pins").json()["items"]


def test_only_its_owner_sees_a_pin(client, other_client):
    pin = drop_pin(client).json()

    assert (list_pins(client), list_pins(other_client)) == ([pin], [])


@pytest.mark.parametrize(
    ("path", "key"), [("/places", "places"), ("/places/nearest", "items"), ("/search", "items")]
)
def test_no_place_query_returns_a_pin(client, session, path, key):
    create_regions(session)
    drop_pin(client)

    response = client.get(path, params={"bbox": "127.0,37.5,127.1,37.6", "q": "성수"})

    assert response.json()[key] == []


def test_retry_creates_one_pin(client):
    pin_id = str(uuid.uuid4())
    drop_pin(client, id=pin_id)
    drop_pin(client, id=pin_id)

    assert len(list_pins(client)) == 1


def test_owner_deletes_a_pin(client):
    client.delete(f"/walk-pins/{drop_pin(client).json()['id']}")

    assert list_pins(client) == []


def test_another_user_cannot_delete_a_pin(client, other_client):
    assert other_client.delete(f"/walk-pins/{drop_pin(client).json()['id']}").status_code == 404


def test_pin_past_the_limit_is_refused(client, session):
    session.add_all(
        WalkPin(user_id=client.user.id, created_at=CREATION_TIME, **SEONGSU.model_dump())
        for _ in range(MAX_PIN_COUNT)
    )
    session.commit()

    assert get_error(drop_pin(client)) == (409, "too_many_walk_pins")


def test_retry_saves_a_point_moved_after_a_lost_response(client):
    pin_id = drop_pin(client).json()["id"]

    drop_pin(client, id=pin_id, lat=37.5)

    assert [pin["lat"] for pin in list_pins(client)] == [37.5]
