import statistics
import uuid
from functools import partial
from random import Random

import pytest

from tests.factories.contributions import get_detail, post_price
from tests.factories.places import create_place
from tests.support import get_invalid_fields, run_concurrently


def get_groups(client, pharmacy, *keys):
    groups = get_detail(client, pharmacy)["medicinePrices"]
    return [tuple(group[key] for key in keys) for group in groups]


def list_prices(client, pharmacy):
    params = {"medicine": "heart gard", "weightBand": "10–20"}
    return client.get(f"/places/{pharmacy.id}/medicine-prices", params=params).json()["items"]


def test_medians_of_different_pack_sizes(sign_in, client, pharmacy):
    for price, quantity in [(9_000, 1), (48_000, 6), (54_000, 6)]:
        post_price(sign_in(), pharmacy, priceKrw=price, quantity=quantity)

    assert get_detail(client, pharmacy)["medicinePrices"] == [
        {
            "medicine": "Heartgard",
            "weightBand": "10–20",
            "median": 48_000,
            "n": 3,
            "medianUnitPrice": 9_000,
            "prescriptionCount": 0,
        }
    ]


@pytest.mark.parametrize("seed", range(5))
def test_medians_match_the_standard_library(client, pharmacy, seed):
    random = Random(seed)
    quantities = random.sample(range(1, 1000), 2 + seed)
    prices = {quantity: random.randint(100, 2_000_000) for quantity in quantities}
    for quantity, price in prices.items():
        post_price(client, pharmacy, priceKrw=price, quantity=quantity)

    [medians] = get_groups(client, pharmacy, "median", "medianUnitPrice")

    unit_prices = [price / quantity for quantity, price in prices.items()]
    expected_medians = (statistics.median(prices.values()), statistics.median(unit_prices))
    assert medians == pytest.approx(expected_medians, abs=0.5)


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("priceKrw", 99),
        ("priceKrw", 2_000_001),
        ("priceKrw", 150.5),
        ("quantity", 0),
        ("quantity", 1000),
        ("weightBand", "30"),
        ("medicine", " "),
    ],
)
def test_invalid_field_is_named(client, pharmacy, field, value):
    assert get_invalid_fields(post_price(client, pharmacy, **{field: value})) == [field]


@pytest.mark.parametrize(("price", "quantity"), [(100, 1), (2_000_000, 999)])
def test_limits_are_inclusive(client, pharmacy, price, quantity):
    assert post_price(client, pharmacy, priceKrw=price, quantity=quantity).status_code == 201


def test_only_a_pharmacy_takes_prices(client, session):
    assert get_invalid_fields(post_price(client, create_place(session))) == ["placeId"]


def test_names_group_under_their_first_spelling(sign_in, client, pharmacy):
    for medicine in ("Heartgard Plus", "HEARTGARDPLUS", " heart gard  plus"):
        post_price(sign_in(), pharmacy, medicine=medicine)

    assert get_groups(client, pharmacy, "medicine", "n") == [("Heartgard Plus", 3)]


def test_strengths_are_separate_medicines(client, pharmacy):
    post_price(client, pharmacy, medicine="Apoquel 3.6mg")
    post_price(client, pharmacy, medicine="Apoquel 36mg")

    assert get_groups(client, pharmacy, "n") == [(1,), (1,)]


def test_bands_are_separate_groups(client, pharmacy):
    post_price(client, pharmacy, weightBand="under 5", priceKrw=7_000)
    post_price(client, pharmacy, weightBand="20+", priceKrw=12_000)

    groups = set(get_groups(client, pharmacy, "weightBand", "median"))

    assert groups == {("under 5", 7_000), ("20+", 12_000)}


def test_newest_price_replaces_the_authors_older_one(client, pharmacy):
    post_price(client, pharmacy, priceKrw=10_000)
    post_price(client, pharmacy, priceKrw=12_000, medicine="heartgard")

    assert get_groups(client, pharmacy, "median", "n") == [(12_000, 1)]


def test_retry_returns_the_stored_price(client, pharmacy):
    price_id = str(uuid.uuid4())

    first_price, second_price = (post_price(client, pharmacy, id=price_id).json() for _ in range(2))

    assert first_price == second_price


@pytest.mark.commits
def test_simultaneous_prices_are_all_counted(sign_in, client, pharmacy):
    run_concurrently([partial(post_price, sign_in(), pharmacy) for _ in range(8)])

    assert get_groups(client, pharmacy, "n") == [(8,)]


def test_individual_prices_are_listed_newest_first(client, other_client, pharmacy):
    post_price(client, pharmacy, priceKrw=10_000)
    post_price(other_client, pharmacy, priceKrw=12_000)

    prices = [(price["priceKrw"], price["isAuthor"]) for price in list_prices(client, pharmacy)]

    assert prices == [(12_000, False), (10_000, True)]


def test_deleting_the_last_price_removes_the_group(client, pharmacy):
    client.delete(f"/medicine-prices/{post_price(client, pharmacy).json()['id']}")

    assert get_groups(client, pharmacy) == []


def test_another_user_cannot_delete_a_price(client, other_client, pharmacy):
    price_id = post_price(client, pharmacy).json()["id"]

    assert other_client.delete(f"/medicine-prices/{price_id}").status_code == 404


def test_retry_saves_an_edit_made_after_a_lost_response(client, pharmacy):
    price_id = post_price(client, pharmacy, medicine="Hartgard", priceKrw=1_500).json()["id"]

    post_price(client, pharmacy, id=price_id, medicine="Heartgard", priceKrw=15_000)

    assert get_groups(client, pharmacy, "medicine", "median", "n") == [("Heartgard", 15_000, 1)]


def test_edited_retry_replaces_the_older_price_of_its_new_pack(client, pharmacy):
    post_price(client, pharmacy, quantity=6, priceKrw=48_000)
    price_id = post_price(client, pharmacy, quantity=1).json()["id"]

    post_price(client, pharmacy, id=price_id, quantity=6, priceKrw=54_000)

    assert get_groups(client, pharmacy, "median", "n") == [(54_000, 1)]
