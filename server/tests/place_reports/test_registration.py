import uuid

import pytest

from tests.factories.media import upload_photo
from tests.factories.places import OUTSIDE_KOREA, SEONGSU, create_regions
from tests.support import get_error, get_invalid_fields, run_concurrently


@pytest.fixture(autouse=True)
def regions(session):
    create_regions(session)


def register_place(client, **fields):
    body = {"name": "꼬리 카페", "category": "cafe", **SEONGSU.model_dump()}
    return client.post("/places", json=body | fields)


def search_places(client):
    return client.get("/search", params={"q": "꼬리"}).json()["items"]


def find_similar_names(client, name, lat_offset):
    params = {"name": name, "lat": SEONGSU.lat + lat_offset, "lon": SEONGSU.lon}
    return [item["name"] for item in client.get("/similar-places", params=params).json()["items"]]


def test_others_find_the_place_as_a_pending_report(client, other_client):
    register_place(client)

    [place] = search_places(other_client)

    assert (place["status"], place["sourceBadge"]) == ("pending", "report")


def test_address_defaults_to_the_region(client):
    assert register_place(client).json()["address"] == "서울특별시 성동구 성수동1가"


def test_every_described_field_is_stored(client):
    fields = {
        "address": "서울숲길 00",
        "phone": "02-000-0000",
        "parking": "free",
        "petPolicy": "매너벨트 필수",
        "holidayHours": "closed",
        "closureRules": [{"kind": "monthly", "weekday": "mon", "week": 2}],
        "photoUrls": [upload_photo(client)],
    }

    assert register_place(client, **fields).json().items() >= fields.items()


def test_hours_decide_the_business_status(client):
    day_hours = {"open": "09:00", "close": "21:00", "breakStart": "11:30", "breakEnd": "13:00"}

    assert register_place(client, hours={"wed": day_hours}).json()["businessStatus"] == "break"


def test_client_cannot_choose_the_status_or_the_source(client):
    place = register_place(client, status="active", source="official").json()

    assert (place["status"], place["source"]) == ("pending", "report")


@pytest.mark.parametrize("address", ["", "바다 한가운데"])
def test_point_outside_korea_is_refused(client, address):
    response = register_place(client, address=address, **OUTSIDE_KOREA.model_dump())

    assert get_invalid_fields(response) == ["lat"]
    assert response.json()["detail"][0]["type"] == "outside_korea"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", " "),
        ("name", "가" * 61),
        ("category", "bar"),
        ("phone", "전화 주세요"),
        ("lat", 91),
    ],
)
def test_invalid_field_is_named(client, field, value):
    assert get_invalid_fields(register_place(client, **{field: value})) == [field]


@pytest.mark.parametrize("phone", ["0200000000", "(02) 000.0000", "+82 2-000-0000", "1500-0000"])
def test_phone_is_accepted_as_people_type_it(client, phone):
    assert register_place(client, phone=phone).json()["phone"] == phone


@pytest.mark.commits
def test_simultaneous_retries_create_one_place(client):
    fields = {"id": str(uuid.uuid4()), "photoUrls": [upload_photo(client)]}

    responses = run_concurrently([lambda: register_place(client, **fields)] * 5)

    assert {response.status_code for response in responses} == {201}
    assert len(search_places(client)) == 1


def test_id_of_another_place_conflicts(client, place):
    assert get_error(register_place(client, id=str(place.id))) == (409, "conflict")


@pytest.mark.parametrize(
    ("name", "lat_offset", "expected_names"),
    [
        ("마루카페", 0.0008, ["마루 카페"]),
        ("카페 마루", 0, ["마루 카페"]),
        ("마루 카페", 0.001, []),
        ("꼬리 카페", 0, []),
    ],
    ids=["89 m", "word order", "111 m", "other name"],
)
def test_similar_name_within_100_meters_is_found(client, place, name, lat_offset, expected_names):
    assert find_similar_names(client, name, lat_offset) == expected_names


def test_similar_name_does_not_block_registration(client, place):
    assert register_place(client, name=place.name).status_code == 201


def test_retry_saves_an_edit_made_after_a_lost_response(client):
    place_id = register_place(client).json()["id"]

    place = register_place(client, id=place_id, name="살랑 식당", parking="free").json()

    assert (place["id"], place["name"], place["parking"]) == (place_id, "살랑 식당", "free")


def test_retry_releases_a_removed_photo(client):
    photo_url = upload_photo(client)
    place_id = register_place(client, photoUrls=[photo_url]).json()["id"]

    register_place(client, id=place_id, photoUrls=[])

    assert client.get(photo_url).status_code == 404


def test_retry_cannot_change_a_confirmed_place(client, other_client):
    place = register_place(client).json()
    other_client.post(f"/places/{place['id']}/confirm")

    response = register_place(client, id=place["id"], name="살랑 식당")

    assert get_error(response) == (409, "place_already_confirmed")
    assert client.get(f"/places/{place['id']}").json()["name"] == place["name"]


def test_unchanged_retry_of_a_confirmed_place_succeeds(client, other_client):
    place_id = register_place(client).json()["id"]
    other_client.post(f"/places/{place_id}/confirm")

    assert register_place(client, id=place_id).status_code == 201
