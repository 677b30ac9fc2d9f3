import uuid

import pytest

from sallang.reviews.models import Review
from tests.factories.contributions import build_review, get_detail, post_review
from tests.factories.media import upload_photo
from tests.factories.places import create_place
from tests.support import get_error, get_invalid_fields, run_concurrently


def list_reviews(client, place, **params):
    return client.get(f"/places/{place.id}/reviews", params=params).json()


def test_other_users_see_the_review_and_its_author(client, other_client, place):
    post_review(client, place)

    [review] = list_reviews(other_client, place)["items"]

    assert review.items() >= build_review(authorNickname="코코엄마", isAuthor=False).items()


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("rating", 0),
        ("rating", 6),
        ("text", "가" * 9),
        ("text", "가" * 1001),
        ("text", " " * 20),
        ("dogSize", "huge"),
        ("space", "terrace"),
        ("photoUrls", [f"/media/{index:032x}.jpg" for index in range(6)]),
    ],
    ids=lambda value: str(value)[:12],
)
def test_invalid_field_is_named(client, place, field, value):
    assert get_invalid_fields(post_review(client, place, **{field: value})) == [field]


def test_filters_keep_only_the_matching_size_and_space(sign_in, client, place):
    for dog_size in ("small", "large"):
        for space in ("indoor", "outdoor"):
            post_review(sign_in(), place, dogSize=dog_size, space=space)

    reviews = list_reviews(client, place, dogSize="large", space="indoor")["items"]

    assert [(review["dogSize"], review["space"]) for review in reviews] == [("large", "indoor")]


def test_pages_run_from_newest_to_oldest(sign_in, client, place):
    for rating in (1, 2, 3):
        post_review(sign_in(), place, rating=rating)

    first_page = list_reviews(client, place, limit=2)
    second_page = list_reviews(client, place, limit=2, cursor=first_page["nextCursor"])

    assert [review["rating"] for review in first_page["items"] + second_page["items"]] == [3, 2, 1]


def test_second_review_of_a_place_conflicts(client, place):
    post_review(client, place)

    assert get_error(post_review(client, place)) == (409, "review_exists")


@pytest.mark.commits
def test_simultaneous_retries_create_one_review(client, place):
    fields = {"id": str(uuid.uuid4()), "photoUrls": [upload_photo(client)]}

    responses = run_concurrently([lambda: post_review(client, place, **fields)] * 5)

    assert {response.status_code for response in responses} == {201}
    assert get_detail(client, place)["reviewCount"] == 1


def test_detail_names_the_own_review(client, other_client, place):
    review_id = post_review(client, place).json()["id"]

    assert get_detail(client, place)["ownReviewId"] == review_id
    assert get_detail(other_client, place)["ownReviewId"] is None


def test_owner_cannot_review_their_shop(client, session):
    shop = create_place(session, verified_owner_id=client.user.id)

    assert get_error(post_review(client, shop)) == (403, "owner_cannot_review")


def test_photo_of_another_user_is_refused(client, other_client, place):
    response = post_review(client, place, photoUrls=[upload_photo(other_client)])

    assert get_invalid_fields(response) == ["photoUrls"]
    assert list_reviews(client, place)["items"] == []


def test_edit_replaces_the_content_and_is_dated(client, place):
    review_id = post_review(client, place).json()["id"]

    review = client.put(f"/reviews/{review_id}", json=build_review(rating=2)).json()

    assert review["rating"] == 2
    assert review["editedAt"] is not None


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_only_the_author_changes_a_review(client, other_client, place, method):
    review_id = post_review(client, place).json()["id"]

    response = other_client.request(method, f"/reviews/{review_id}", json=build_review())

    assert get_error(response) == (403, "forbidden")


def test_deletion_releases_the_photos(client, place):
    photo_url = upload_photo(client)
    review_id = post_review(client, place, photoUrls=[photo_url]).json()["id"]

    client.delete(f"/reviews/{review_id}")

    assert client.get(photo_url).status_code == 404


def test_hidden_review_is_readable_only_by_its_author(client, other_client, place, session):
    review_id = post_review(client, place).json()["id"]
    session.get_one(Review, review_id).is_hidden = True
    session.commit()

    assert client.get(f"/reviews/{review_id}").json()["isHidden"] is True
    assert other_client.get(f"/reviews/{review_id}").status_code == 404


def test_review_of_a_deleted_account_stays_without_a_name(client, other_client, place, session):
    post_review(client, place)
    session.delete(client.user)
    session.commit()

    [review] = list_reviews(other_client, place)["items"]

    assert (review["authorId"], review["authorNickname"]) == (None, None)


def test_retry_saves_an_edit_made_after_a_lost_response(client, place):
    review_id = post_review(client, place, rating=5).json()["id"]
    photo_url = upload_photo(client)

    review = post_review(client, place, id=review_id, rating=2, photoUrls=[photo_url]).json()

    assert review["photoUrls"] == [photo_url]
    assert get_detail(client, place)["rating"] == 2


def test_unchanged_retry_is_not_an_edit(client, place):
    review_id = post_review(client, place).json()["id"]

    assert post_review(client, place, id=review_id).json()["editedAt"] is None


def test_created_review_equals_the_stored_one(client, place):
    review = post_review(client, place).json()

    assert client.get(f"/reviews/{review['id']}").json() == review


def test_repeated_id_of_another_user_conflicts(client, other_client, place):
    review_id = post_review(client, place).json()["id"]

    assert post_review(other_client, place, id=review_id).status_code == 409


def test_repeated_id_cannot_review_another_place(client, session, place):
    review_id = post_review(client, place).json()["id"]

    assert post_review(client, create_place(session), id=review_id).status_code == 409
