from sallang.core.geography import Coordinate
from sallang.regions.service import find_region
from tests.factories.places import OUTSIDE_KOREA, SEONGSU, create_regions


def set_home_area(client, coordinate):
    home_area = coordinate and coordinate.model_dump()
    return client.patch("/me", json={"homeArea": home_area}).json()


def test_profile_names_the_home_region(client, session):
    create_regions(session)

    set_home_area(client, SEONGSU)

    assert client.get("/me").json()["homeRegion"]["region3"] == "성수동1가"


def test_rounding_does_not_change_the_home_region(client, session):
    create_regions(session)
    # Steps of 0.001 degrees cross the boundary of 성수동1가, and are finer than the rounding.
    for step_index in range(0, 30):
        coordinate = Coordinate(lat=SEONGSU.lat, lon=SEONGSU.lon + step_index / 1000)
        expected_code = find_region(session, coordinate).code

        assert set_home_area(client, coordinate)["homeRegion"]["code"] == expected_code


def test_clearing_the_home_area_clears_its_region(client, session):
    create_regions(session)
    set_home_area(client, SEONGSU)

    assert set_home_area(client, None)["homeRegion"] is None


def test_home_area_outside_korea_has_no_region(client):
    assert set_home_area(client, OUTSIDE_KOREA)["homeRegion"] is None
