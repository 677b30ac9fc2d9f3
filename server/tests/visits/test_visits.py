from datetime import datetime

import pytest

from sallang.places.enums import PlaceStatus
from tests.factories.dogs import create_dog
from tests.factories.places import create_place
from tests.support import get_error, run_concurrently


@pytest.fixture
def dog(session, client, other_client):
    return create_dog(session, client.user, [other_client.user])


@pytest.fixture
def place(session):
    return create_place(session)


def post_visit(client, place, dog):
    return client.post("/visits", json={"placeId": str(place.id), "dogId": str(dog.id)})


@pytest.mark.parametrize(
    ("first_time", "second_time", "expected_count"),
    [
        # 09:00 in Seoul is midnight in UTC.
        ("2027-01-13T08:50", "2027-01-13T09:10", 1),
        ("2027-01-13T23:50", "2027-01-14T00:10", 2),
    ],
)
def test_visits_count_once_per_seoul_day(
    client, clock, place, dog, first_time, second_time, expected_count
):
    for local_time in (first_time, second_time):
        clock.set_current_time(datetime.fromisoformat(f"{local_time}+09:00"))
        response = post_visit(client, place, dog)

    assert (response.status_code, response.json()["visitCount"]) == (201, expected_count)


def test_teammates_visit_on_the_same_day_does_not_count(client, other_client, place, dog):
    post_visit(client, place, dog)

    assert post_visit(other_client, place, dog).json()["isCounted"] is False


def test_each_dog_counts_separately(client, session, place, dog):
    post_visit(client, place, dog)

    assert post_visit(client, place, create_dog(session, client.user)).json()["isCounted"] is True


def test_closed_place_takes_no_visit(client, session, dog):
    place = create_place(session, status=PlaceStatus.CLOSED)

    assert get_error(post_visit(client, place, dog)) == (404, "place_not_found")


def test_summary_covers_only_the_users_dogs(client, other_client, sign_in, place, dog):
    post_visit(client, place, dog)

    assert other_client.get(f"/places/{place.id}/visits").json()["items"] == [
        {"dogId": str(dog.id), "visitCount": 1, "hasVisitedToday": True}
    ]
    assert sign_in().get(f"/places/{place.id}/visits").json()["items"] == []


@pytest.mark.commits
def test_simultaneous_visits_count_once(client, other_client, place, dog):
    responses = run_concurrently(
        [lambda: post_visit(client, place, dog), lambda: post_visit(other_client, place, dog)]
    )

    assert sorted(response.json()["isCounted"] for response in responses) == [False, True]
