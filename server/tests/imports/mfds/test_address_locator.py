import pytest

from sallang.imports.addresses import parse_address
from sallang.imports.mfds.address_locator import AddressLocator, KnownPoint, Location

LOCATOR = AddressLocator(
    KnownPoint(parse_address(text), lat, 128.0)
    for text, lat in [
        ("강원도 강릉시 마루로 10(교동)", 37.1),
        ("강원도 강릉시 마루로 500(포남동)", 37.2),
        ("강원도 강릉시 루비로 1(초당동)", 37.3),
        ("강원도 강릉시 연곡면 코코길 1", 37.4),
        ("강원도 강릉시 사천면", 37.5),
    ]
)


@pytest.mark.parametrize(
    ("text", "expected_lat", "expected_precision"),
    [
        pytest.param("마루로 10(2층 교동)", 37.1, "exact", id="same building"),
        pytest.param("마루로 10-1(교동)", 37.1, "approximate", id="next building"),
        pytest.param("마루로 20(초당동)", 37.1, "approximate", id="number within 10"),
        pytest.param("마루로 100(포남동)", 37.2, "approximate", id="same road and neighborhood"),
        pytest.param("마루로 100(초당동)", 37.3, "approximate", id="road in another neighborhood"),
        pytest.param("연곡면 없는길 5", 37.4, "district", id="town"),
        pytest.param("없는길 5", 37.3, "district", id="district"),
    ],
)
def test_first_matching_tier_locates_the_address(text, expected_lat, expected_precision):
    location = LOCATOR.locate_address(parse_address(f"강원특별자치도 강릉시 {text}"))

    assert location == Location(expected_lat, 128.0, expected_precision)


def test_same_road_in_another_city_does_not_match():
    assert LOCATOR.locate_address(parse_address("강원도 속초시 마루로 10(교동)")) is None
