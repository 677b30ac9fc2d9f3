import uuid

import pytest

from sallang.reviews.models import Review
from sallang.reviews.schemas import ReviewContent
from tests.factories.contributions import build_review, post_review
from tests.factories.notifications import (
    deliver_pushes,
    get_inbox,
    get_unread_count,
    register_phone,
)
from tests.factories.owners import list_shops
from tests.support import get_error


@pytest.fixture
def review(client, place):
    return post_review(client, place).json()


def put_reply(client, review, text="또 오세요"):
    return client.put(f"/reviews/{review['id']}/reply", json={"text": text})


def list_replies(client, place):
    reviews = client.get(f"/places/{place.id}/reviews").json()["items"]
    return [review["ownerReply"] for review in reviews]


def test_a_second_reply_replaces_the_first(owner_client, other_client, place, review):
    put_reply(owner_client, review, "첫 답글")
    put_reply(owner_client, review, "고친 답글")

    assert list_replies(other_client, place) == ["고친 답글"]


def test_only_the_owner_replies(owner_client, other_client, review):
    assert get_error(put_reply(other_client, review)) == (403, "not_shop_owner")


def test_the_owner_deletes_their_reply(owner_client, place, review):
    put_reply(owner_client, review)

    owner_client.delete(f"/reviews/{review['id']}/reply").raise_for_status()

    assert list_replies(owner_client, place) == [None]


def test_the_owner_cannot_delete_a_review(owner_client, review):
    assert owner_client.delete(f"/reviews/{review['id']}").status_code == 403


def test_an_answered_review_leaves_the_unanswered_ones(owner_client, other_client, place, review):
    unanswered_review = post_review(other_client, place).json()

    put_reply(owner_client, review)

    page = owner_client.get(f"/shops/{place.id}/reviews", params={"unanswered": True}).json()
    assert [item["id"] for item in page["items"]] == [unanswered_review["id"]]
    assert list_shops(owner_client)[0]["unansweredReviewCount"] == 1


def test_a_new_review_is_pushed_to_the_owner(owner_client, client, place, context):
    register_phone(owner_client)

    post_review(client, place)

    [message] = deliver_pushes(context)
    assert message.data["path"] == f"shops/{place.id}/reviews"


def test_the_author_is_notified_of_a_reply_once(owner_client, client, review):
    put_reply(owner_client, review, "첫 답글")
    put_reply(owner_client, review, "고친 답글")

    assert [item["body"] for item in get_inbox(client)] == ["고친 답글"]


def test_a_deleted_reply_is_not_unread(owner_client, client, review):
    put_reply(owner_client, review)

    owner_client.delete(f"/reviews/{review['id']}/reply").raise_for_status()

    assert get_unread_count(client) == 0


def test_reply_to_a_missing_review_is_not_found(owner_client):
    assert get_error(put_reply(owner_client, {"id": uuid.uuid4()})) == (404, "not_found")


def test_only_the_owner_lists_the_shops_reviews(owner_client, client, place, review):
    assert get_error(client.get(f"/shops/{place.id}/reviews")) == (403, "not_shop_owner")


def test_a_shop_without_reviews_has_an_empty_list(owner_client, place):
    assert owner_client.get(f"/shops/{place.id}/reviews").json()["items"] == []


def test_unanswered_reviews_are_counted_up_to_100(owner_client, place, session, clock):
    content = dict(ReviewContent(**build_review()), created_at=clock.get_current_time())
    session.add_all(Review(place_id=place.id, **content) for _ in range(101))
    session.commit()

    assert list_shops(owner_client)[0]["unansweredReviewCount"] == 100


def test_a_blocked_authors_review_is_not_unanswered(owner_client, client, review):
    owner_client.put(f"/me/blocks/{client.user.id}").raise_for_status()

    assert list_shops(owner_client)[0]["unansweredReviewCount"] == 0


def test_a_deleted_review_is_not_unread(owner_client, client, place):
    client.delete(f"/reviews/{post_review(client, place).json()['id']}")

    assert get_unread_count(owner_client) == 0
