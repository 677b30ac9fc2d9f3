import uuid

from sallang.places.enums import PlaceStatus
from tests.factories.places import create_place
from tests.support import get_error


def save_place(client, place):
    assert client.put(f"/me/saved-places/{place.id}").status_code == 204


def list_names(client):
    return [place["name"] for place in client.get("/me/saved-places").json()["items"]]


def test_saved_place_is_marked_for_that_user_only(client, other_client, session):
    place = create_place(session)

    save_place(client, place)

    assert client.get(f"/places/{place.id}").json()["isSaved"] is True
    assert other_client.get(f"/places/{place.id}").json()["isSaved"] is False


def test_saving_twice_lists_the_place_once(client, session):
    place = create_place(session)

    save_place(client, place)
    save_place(client, place)

    assert list_names(client) == [place.name]


def test_pages_start_with_the_last_saved_place(client, session):
    for name in "가나다":
        save_place(client, create_place(session, name=name))

    first_page = client.get("/me/saved-places", params={"limit": 2}).json()
    last_page = client.get("/me/saved-places", params={"cursor": first_page["nextCursor"]}).json()

    assert [place["name"] for place in first_page["items"] + last_page["items"]] == list("다나가")


def test_removing_leaves_the_bookmark_of_another_user(client, other_client, session):
    place = create_place(session)
    save_place(client, place)
    save_place(other_client, place)

    client.delete(f"/me/saved-places/{place.id}")

    assert (list_names(client), list_names(other_client)) == ([], [place.name])


def test_place_that_closed_stays_in_the_list(client, session):
    place = create_place(session)
    save_place(client, place)
    place.status = PlaceStatus.CLOSED
    session.commit()

    assert client.get("/me/saved-places").json()["items"][0]["status"] == "closed"


def test_unknown_place_cannot_be_saved(client):
    assert get_error(client.put(f"/me/saved-places/{uuid.uuid4()}")) == (404, "place_not_found")
