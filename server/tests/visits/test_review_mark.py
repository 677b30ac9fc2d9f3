from tests.factories.contributions import post_review
from tests.factories.dogs import create_dog, create_visit
from tests.factories.places import create_place


def get_visit_marks(client, place):
    reviews = client.get(f"/places/{place.id}/reviews").json()["items"]
    return {review["authorNickname"]: review["hasVisited"] for review in reviews}


def test_only_the_review_of_the_visitor_is_marked(client, other_client, session, clock):
    place = create_place(session)
    dog = create_dog(session, client.user, [other_client.user])
    post_review(client, place)
    post_review(other_client, place)

    create_visit(session, place, dog, client.user, clock.get_current_time())

    assert get_visit_marks(client, place) == {"코코엄마": True, "루비언니": False}


def test_visit_to_another_place_does_not_mark_the_review(client, session, clock):
    place = create_place(session)
    post_review(client, place)
    dog = create_dog(session, client.user)

    create_visit(session, create_place(session), dog, client.user, clock.get_current_time())

    assert get_visit_marks(client, place) == {"코코엄마": False}
