import unicodedata
import uuid
from datetime import datetime

import pytest

from tests.factories.clock import advance_clock
from tests.factories.contributions import post_one_liner
from tests.factories.places import create_place
from tests.support import get_error, get_invalid_fields

SERVICE_DOG = "🐕‍🦺"


def list_one_liners(client, place):
    return client.get(f"/places/{place.id}/oneliners").json()["items"]


def test_no_response_names_the_author(client, other_client, place):
    one_liners = [post_one_liner(client, place).json(), *list_one_liners(other_client, place)]

    assert [set(item) for item in one_liners] == [{"id", "text", "isAuthor", "createdAt"}] * 2


def test_only_the_author_is_told_that_it_is_theirs(client, other_client, place):
    post_one_liner(client, place)

    assert list_one_liners(client, place)[0]["isAuthor"] is True
    assert list_one_liners(other_client, place)[0]["isAuthor"] is False


def test_emoji_sequence_counts_as_one_character(client, place):
    text = "가" * 59 + SERVICE_DOG

    assert post_one_liner(client, place, text).json()["text"] == text


@pytest.mark.parametrize("text", ["가" * 60 + SERVICE_DOG, " ", "a\0b"], ids=["61", "blank", "nul"])
def test_invalid_text_is_refused(client, place, text):
    assert get_invalid_fields(post_one_liner(client, place, text)) == ["text"]


def test_decomposed_text_is_stored_composed(client, place):
    response = post_one_liner(client, place, unicodedata.normalize("NFD", "각" * 60))

    assert response.json()["text"] == "각" * 60


def test_retry_creates_one(client, place):
    one_liner_id = str(uuid.uuid4())

    responses = [post_one_liner(client, place, id=one_liner_id) for _ in range(2)]

    assert [response.status_code for response in responses] == [201, 201]
    assert len(list_one_liners(client, place)) == 1


def test_author_deletes_it(client, place):
    client.delete(f"/oneliners/{post_one_liner(client, place).json()['id']}")

    assert list_one_liners(client, place) == []


def test_another_user_cannot_delete_it(client, other_client, place):
    response = other_client.delete(f"/oneliners/{post_one_liner(client, place).json()['id']}")

    assert response.status_code == 404
    assert len(list_one_liners(client, place)) == 1


def test_unknown_place_is_not_found(client, place):
    response = post_one_liner(client, place, placeId=str(uuid.uuid4()))

    assert get_error(response) == (404, "place_not_found")


def test_retry_saves_an_edit_made_after_a_lost_response(client, place):
    one_liner_id = post_one_liner(client, place, "first").json()["id"]

    post_one_liner(client, place, "edited", id=one_liner_id)

    assert [item["text"] for item in list_one_liners(client, place)] == ["edited"]


def test_repeated_id_cannot_move_it_to_another_place(client, session, place):
    one_liner_id = post_one_liner(client, place).json()["id"]

    response = post_one_liner(client, create_place(session), id=one_liner_id)

    assert get_error(response) == (409, "conflict")


def test_repeated_id_of_another_user_conflicts(client, other_client, place):
    one_liner_id = post_one_liner(client, place).json()["id"]

    assert get_error(post_one_liner(other_client, place, id=one_liner_id)) == (409, "conflict")


def test_time_of_day_is_not_revealed(client, place):
    created_at = datetime.fromisoformat(post_one_liner(client, place).json()["createdAt"])

    assert created_at == datetime.fromisoformat("2027-01-13T00:00+09:00")


def test_newest_is_listed_first(client, place, clock):
    for text in "abcd":
        post_one_liner(client, place, text)
    advance_clock(clock, days=1)
    post_one_liner(client, place, "e")

    assert [item["text"] for item in list_one_liners(client, place)] == list("edcba")
