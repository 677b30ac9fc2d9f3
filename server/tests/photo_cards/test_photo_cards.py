from datetime import timedelta

import pytest

from tests.factories.dogs import create_dog, create_visit
from tests.factories.places import create_place
from tests.factories.ranking import post_visit


@pytest.fixture
def place(session):
    return create_place(session, name="마루 카페")


@pytest.fixture
def dog(session, client, other_client):
    return create_dog(session, client.user, carers=[other_client.user])


@pytest.fixture
def add_past_visits(session, client, dog, clock):
    def add_visits(place, day_count):
        for age in range(1, day_count + 1):
            visited_at = clock.get_current_time() - timedelta(days=age)
            create_visit(session, place, dog, client.user, visited_at)

    return add_visits


@pytest.mark.parametrize(
    ("visit_count", "expected_title", "expected_next_title"),
    [
        (1, "first_sniff", {"title": "regular", "requiredVisitCount": 3}),
        (2, "first_sniff", {"title": "regular", "requiredVisitCount": 3}),
        (3, "regular", {"title": "local_legend", "requiredVisitCount": 10}),
        (9, "regular", {"title": "local_legend", "requiredVisitCount": 10}),
        (10, "local_legend", None),
    ],
)
def test_title_follows_the_visit_count(
    client, place, dog, add_past_visits, visit_count, expected_title, expected_next_title
):
    add_past_visits(place, visit_count)

    card = client.get(f"/photo-cards/{dog.id}/{place.id}").json()

    assert card["visitCount"] == visit_count
    assert (card["title"], card["nextTitle"]) == (expected_title, expected_next_title)


@pytest.mark.parametrize(
    ("past_count", "expected_title"),
    [(0, "first_sniff"), (1, None), (2, "regular"), (9, "local_legend"), (10, None)],
)
def test_visit_names_the_title_that_it_earns(
    client, place, dog, add_past_visits, past_count, expected_title
):
    add_past_visits(place, past_count)

    assert post_visit(client, place, dog)["newTitle"] == expected_title


def test_repeated_visit_earns_no_title(client, place, dog):
    post_visit(client, place, dog)

    assert post_visit(client, place, dog)["newTitle"] is None


def test_card_counts_the_visits_of_the_whole_care_team(other_client, place, dog, add_past_visits):
    add_past_visits(place, 2)
    post_visit(other_client, place, dog)

    cards = other_client.get("/photo-cards").json()["items"]

    assert [card["visitCount"] for card in cards] == [3]


def test_cards_are_paged_by_latest_visit(session, client, place, dog, add_past_visits):
    add_past_visits(place, 2)
    post_visit(client, create_place(session, name="서울숲"), dog)

    first_page = client.get("/photo-cards", params={"limit": 1}).json()
    second_page = client.get("/photo-cards", params={"cursor": first_page["nextCursor"]}).json()

    cards = first_page["items"] + second_page["items"]
    assert [card["placeName"] for card in cards] == ["서울숲", "마루 카페"]


def test_each_dog_has_its_own_card(session, client, place, add_past_visits):
    add_past_visits(place, 2)
    post_visit(client, place, create_dog(session, client.user, name="루비"))

    cards = client.get("/photo-cards").json()["items"]

    assert [(card["dogName"], card["visitCount"]) for card in cards] == [("루비", 1), ("코코", 2)]


def test_card_is_private_to_the_care_team(sign_in, place, dog, add_past_visits):
    add_past_visits(place, 1)

    assert sign_in().get(f"/photo-cards/{dog.id}/{place.id}").status_code == 404
