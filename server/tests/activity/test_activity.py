from sqlalchemy import update

from sallang.places.enums import PlaceStatus
from sallang.reviews.models import Review
from tests.factories.contributions import post_review
from tests.factories.places import create_place


def test_own_places_include_a_rejected_one_and_no_other_users(session, client, other_client):
    create_place(session, name="내 카페", created_by=client.user.id, status=PlaceStatus.REJECTED)
    create_place(session, name="남의 카페", created_by=other_client.user.id)

    places = client.get("/me/places").json()["items"]

    assert [(place["name"], place["status"]) for place in places] == [("내 카페", "rejected")]


def test_own_reviews_name_their_place(session, client, other_client):
    place = create_place(session, name="마루 카페")
    post_review(client, place)
    post_review(other_client, place)

    reviews = client.get("/me/reviews").json()["items"]

    assert [(item["placeName"], item["isAuthor"]) for item in reviews] == [("마루 카페", True)]


def test_own_reviews_include_a_hidden_one(session, client):
    post_review(client, create_place(session))
    session.execute(update(Review).values(is_hidden=True))
    session.commit()

    assert [item["isHidden"] for item in client.get("/me/reviews").json()["items"]] == [True]
