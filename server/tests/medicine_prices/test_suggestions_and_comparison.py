import pytest
from hypothesis import given
from hypothesis import strategies as st

from sallang.core.geography import Coordinate
from sallang.medicine_prices.names import get_medicine_key
from sallang.places.enums import Category, LocationPrecision, PlaceStatus
from tests.factories.contributions import post_price
from tests.factories.places import GANGNAM, SEONGSU, create_place

NEXT_BLOCK = Coordinate(lat=SEONGSU.lat + 0.001, lon=SEONGSU.lon)


def suggest_names(client, query):
    return client.get("/medicines", params={"q": query}).json()["items"]


def compare_prices(client, pharmacy):
    params = {"medicine": "Heartgard", "weightBand": "10–20"}
    response = client.get(f"/places/{pharmacy.id}/medicine-prices/nearby", params=params)
    return response.json()["items"]


def create_pharmacy(session, coordinate=NEXT_BLOCK, **columns):
    return create_place(session, coordinate, category=Category.PHARMACY, **columns)


@given(st.text(alphabet="abcXYZ하트가드 .5", min_size=1))
def test_key_ignores_case_and_spacing(name):
    assert get_medicine_key(" ".join(name.swapcase())) == get_medicine_key(name)


@pytest.mark.parametrize("query", ["하트", "하트ㄱ", "가드 플", "하트가드플러스"])
def test_suggestions_match_while_typing(client, pharmacy, query):
    post_price(client, pharmacy, medicine="하트가드 플러스")
    post_price(client, pharmacy, medicine="넥스가드")

    assert suggest_names(client, query) == ["하트가드 플러스"]


def test_wildcard_characters_are_literal(client, pharmacy):
    post_price(client, pharmacy)

    assert suggest_names(client, "%") == []


def test_name_without_a_price_is_not_suggested(client, pharmacy):
    client.delete(f"/medicine-prices/{post_price(client, pharmacy).json()['id']}")

    assert suggest_names(client, "heart") == []


def test_other_pharmacies_are_listed_cheapest_per_unit_first(client, pharmacy, session):
    post_price(client, pharmacy)
    post_price(client, create_pharmacy(session, name="낱개"), priceKrw=9_000)
    post_price(client, create_pharmacy(session, name="묶음"), priceKrw=48_000, quantity=6)

    items = compare_prices(client, pharmacy)

    assert [(item["placeName"], item["medianUnitPrice"]) for item in items] == [
        ("묶음", 8_000),
        ("낱개", 9_000),
    ]
    assert items[0]["distanceMeters"] == 111


@pytest.mark.parametrize(
    ("coordinate", "fields"),
    [(GANGNAM, {}), (NEXT_BLOCK, {"weightBand": "20+"}), (NEXT_BLOCK, {"medicine": "NexGard"})],
    ids=["distant", "other band", "other medicine"],
)
def test_unrelated_price_is_not_compared(client, pharmacy, session, coordinate, fields):
    post_price(client, create_pharmacy(session, coordinate), **fields)

    assert compare_prices(client, pharmacy) == []


def test_closed_pharmacy_is_not_compared(client, pharmacy, session):
    other_pharmacy = create_pharmacy(session)
    post_price(client, other_pharmacy)
    other_pharmacy.status = PlaceStatus.CLOSED
    session.commit()

    assert compare_prices(client, pharmacy) == []


@pytest.mark.parametrize(
    ("lat_offset", "lon_offset", "expected_count"),
    [(0.0269, 0, 1), (0.0271, 0, 0), (0, 0.0339, 1), (0, 0.0342, 0), (0.02, 0.025, 0)],
    ids=["2991 m north", "3013 m north", "2989 m east", "3015 m east", "3131 m north-east"],
)
def test_comparison_radius_is_3_km(
    client, pharmacy, session, lat_offset, lon_offset, expected_count
):
    other_pharmacy = create_pharmacy(session)
    other_pharmacy.lat, other_pharmacy.lon = SEONGSU.lat + lat_offset, SEONGSU.lon + lon_offset
    session.commit()
    post_price(client, other_pharmacy)

    assert len(compare_prices(client, pharmacy)) == expected_count


def test_approximate_pharmacy_has_no_distance(client, pharmacy, session):
    post_price(client, create_pharmacy(session, location_precision=LocationPrecision.APPROXIMATE))

    assert compare_prices(client, pharmacy)[0]["distanceMeters"] is None
