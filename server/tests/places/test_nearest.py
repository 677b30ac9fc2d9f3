from sallang.core.geography import Coordinate
from sallang.places.enums import Category
from tests.factories.places import build_place, create_place, create_places
from tests.support import get_invalid_fields

BBOX = "127.02,37.53,127.06,37.56"


def get_page(client, **parameters):
    response = client.get("/places/nearest", params={"bbox": BBOX, **parameters})
    assert response.status_code == 200, response.text
    return response.json()


def get_names(page):
    return [place["name"] for place in page["items"]]


def create_row_of_places(session):
    for name, lon in [("서쪽", 127.021), ("가운데", 127.04), ("동쪽", 127.055)]:
        create_place(session, Coordinate(lat=37.545, lon=lon), name=name)


def test_list_starts_at_the_given_origin(client, session):
    create_row_of_places(session)

    assert get_names(get_page(client, lat=37.545, lon=127.0)) == ["서쪽", "가운데", "동쪽"]


def test_list_starts_at_the_center_by_default(client, session):
    create_row_of_places(session)

    assert get_names(get_page(client)) == ["가운데", "동쪽", "서쪽"]


def test_pages_of_places_on_one_spot_neither_repeat_nor_skip(client, session):
    create_places(session, [build_place(name=name) for name in "가나다"])

    first_page = get_page(client, limit=2)
    second_page = get_page(client, limit=2, cursor=first_page["nextCursor"])

    assert get_names(first_page) + get_names(second_page) == ["가", "나", "다"]
    assert second_page["nextCursor"] is None


def test_list_applies_the_map_filters(client, session):
    create_place(session, name="카페")
    create_place(session, name="공원", category=Category.PARK)

    assert get_names(get_page(client, category="park")) == ["공원"]


def test_invalid_cursor_is_refused(client):
    response = client.get("/places/nearest", params={"bbox": BBOX, "cursor": "nan_1"})

    assert get_invalid_fields(response) == ["cursor"]
