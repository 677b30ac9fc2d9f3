from dataclasses import replace

import pytest

from dev.sample.regions import SAMPLE_REGIONS, SAMPLE_STATIONS
from sallang.core.geography import Coordinate
from sallang.regions.service import find_region
from sallang.regions.surroundings import find_surroundings
from sallang.regions.writing import replace_regions, replace_stations
from tests.factories.places import BUSAN_JUNG_GU, OUTSIDE_KOREA, SEONGSU, create_regions
from tests.support import get_error, get_invalid_fields


@pytest.fixture(autouse=True)
def regions(session):
    create_regions(session)


def search_regions(client, query):
    return client.get("/regions", params={"q": query}).json()["items"]


def test_reverse_geocoding_gives_three_levels(client):
    region = client.get("/regions/reverse", params=dict(SEONGSU)).json()

    assert region["address"] == "서울특별시 성동구 성수동1가"


def test_english_name_omits_the_reading_of_its_number(client):
    region = client.get("/regions/reverse", params=dict(SEONGSU)).json()

    assert region["region3En"] == "Seongsu-dong 1-ga"


def test_sejong_has_no_second_level(client):
    region = client.get("/regions/reverse", params={"lat": 36.504, "lon": 127.265}).json()

    assert (region["region2"], region["label"]) == ("", "세종 어진동")


def test_point_at_sea_has_no_region(client):
    response = client.get("/regions/reverse", params=dict(OUTSIDE_KOREA))

    assert get_error(response) == (404, "outside_korea")


def test_impossible_latitude_is_refused(client):
    response = client.get("/regions/reverse", params={"lat": "nan", "lon": 127})

    assert get_invalid_fields(response) == ["lat"]


def test_point_just_off_the_coast_takes_the_nearest_region(session):
    assert find_region(session, Coordinate(lat=35.06, lon=129.03)).region3 == "남포동"


def test_many_points_keep_their_order(session):
    results = find_surroundings(session, [BUSAN_JUNG_GU, OUTSIDE_KOREA, SEONGSU, BUSAN_JUNG_GU])

    names = [result.region and result.region.region3 for result in results]

    assert names == ["남포동", None, "성수동1가", "남포동"]


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ("성수", ["성수동1가", "성수동2가"]),
        ("Seongs", ["성수동1가", "성수동2가"]),
        ("중구 부산", ["남포동"]),
        ("분당", ["정자동"]),
        ("없는동", []),
        ("", []),
    ],
)
def test_search_matches_the_start_of_any_level(client, query, expected_names):
    assert [region["region3"] for region in search_regions(client, query)] == expected_names


def test_center_of_a_search_result_is_inside_the_region(client, session):
    region = search_regions(client, "남포동")[0]

    center = Coordinate(lat=region["lat"], lon=region["lon"])

    assert find_region(session, center).code == region["code"]


def test_replacing_with_equal_records_changes_no_row(session):
    assert replace_regions(session, SAMPLE_REGIONS) == 0
    assert replace_stations(session, SAMPLE_STATIONS) == 0


def test_replacing_counts_a_renamed_and_a_removed_region(session):
    _, renamed_region, *other_regions = SAMPLE_REGIONS

    records = [replace(renamed_region, region3="새이름동"), *other_regions]

    assert replace_regions(session, records) == 2
