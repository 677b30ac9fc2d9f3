from functools import partial
from random import Random

import pytest
from sqlalchemy import select

from sallang.places.admission import AdmissionPolicy
from sallang.places.models import Place
from sallang.reviews.aggregates import refresh_review_aggregates
from sallang.reviews.models import Review
from tests.factories.contributions import build_review, get_detail, post_review
from tests.factories.places import create_place
from tests.support import run_concurrently


def get_rating(client, place):
    detail = get_detail(client, place)
    return detail["rating"], detail["reviewCount"]


def test_rating_is_the_mean(client, other_client, place):
    post_review(client, place, rating=5)
    post_review(other_client, place, rating=2)

    assert get_rating(client, place) == (3.5, 2)


def test_rating_follows_an_edit(client, place):
    review_id = post_review(client, place, rating=5).json()["id"]

    client.put(f"/reviews/{review_id}", json=build_review(rating=1))

    assert get_rating(client, place) == (1, 1)


def test_deleting_the_last_review_makes_everything_unknown(client, place):
    client.delete(f"/reviews/{post_review(client, place).json()['id']}")

    detail = get_detail(client, place)

    assert (detail["rating"], detail["allowsSmall"], detail["leashRequired"]) == (None, None, None)


def test_review_proves_only_its_own_size_and_space(client, place):
    post_review(client, place, dogSize="large", space="outdoor")

    detail = get_detail(client, place)

    assert (detail["allowsLarge"], detail["allowsSmall"], detail["indoor"]) == (True, None, None)
    assert "allowsLarge" in detail["conditionsFromReviews"]


@pytest.mark.parametrize(
    ("answers", "expected_value"),
    [([True, True, False], True), ([False], False), ([True, False], None)],
)
def test_leash_follows_the_majority(sign_in, client, place, answers, expected_value):
    for answer in answers:
        post_review(sign_in(), place, leashRequired=answer)

    assert get_detail(client, place)["leashRequired"] is expected_value


def test_stated_policy_outranks_reviews(client, session):
    place = create_place(session, admission_policy=AdmissionPolicy(allows_large=False))

    post_review(client, place, dogSize="large")

    assert get_detail(client, place)["allowsLarge"] is False


def test_review_brings_the_place_into_the_map_filters(client, place):
    params = {"bbox": "127.0,37.5,127.1,37.6", "dogSize": "large", "indoor": True}
    assert client.get("/places", params=params).json()["places"] == []

    post_review(client, place, dogSize="large", space="indoor")

    assert [item["id"] for item in client.get("/places", params=params).json()["places"]] == [
        str(place.id)
    ]


@pytest.fixture
def hidden_review_id(client, other_client, place, session):
    """The review of `other_client`, beside a published one with a rating of 5."""
    post_review(client, place, rating=5)
    review_id = post_review(other_client, place, rating=1).json()["id"]
    session.get_one(Review, review_id).is_hidden = True
    refresh_review_aggregates(session, place.id)
    session.commit()
    return review_id


def test_hidden_review_does_not_count(client, place, hidden_review_id):
    assert get_rating(client, place) == (5, 1)


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_change_of_a_hidden_review_keeps_the_rating(other_client, place, hidden_review_id, method):
    body = build_review(rating=2)

    other_client.request(method, f"/reviews/{hidden_review_id}", json=body).raise_for_status()

    assert get_rating(other_client, place) == (5, 1)


def test_deletion_by_a_suspended_author_keeps_the_rating(
    client, other_client, place, session, clock
):
    post_review(client, place, rating=5)
    review_id = post_review(other_client, place, rating=1).json()["id"]
    other_client.user.suspended_at = clock.get_current_time()
    refresh_review_aggregates(session, place.id)
    session.commit()

    other_client.delete(f"/reviews/{review_id}").raise_for_status()

    assert get_rating(client, place) == (5, 1)


@pytest.mark.parametrize("seed", range(3))
def test_random_writes_leave_the_aggregates_of_a_full_count(sign_in, client, place, session, seed):
    random = Random(seed)

    def choose_content():
        return {
            "rating": random.randint(1, 5),
            "dogSize": random.choice(["small", "medium", "large"]),
            "space": random.choice(["indoor", "outdoor"]),
            "leashRequired": random.choice([True, False]),
        }

    for author in [sign_in() for _ in range(5)]:
        path = f"/reviews/{post_review(author, place, **choose_content()).json()['id']}"
        method = random.choice(["GET", "PUT", "DELETE"])
        author.request(method, path, json=build_review(**choose_content())).raise_for_status()
    select_row = select(Place.__table__).where(Place.id == place.id)
    adjusted_row = session.execute(select_row).one()

    refresh_review_aggregates(session, place.id)

    assert session.execute(select_row).one() == adjusted_row


@pytest.mark.commits
def test_simultaneous_reviews_are_all_counted(sign_in, client, place):
    run_concurrently([partial(post_review, sign_in(), place) for _ in range(8)])

    assert get_rating(client, place) == (5, 8)
