import uuid

import pytest
from sqlalchemy import update

from sallang.feed.models import Post
from sallang.regions.models import Region
from tests.factories.feed import create_post, get_region_code, list_post_ids, send_post
from tests.factories.media import upload_photo
from tests.factories.places import BUSAN_JUNG_GU
from tests.support import get_error, get_invalid_fields

EDITED_CONTENT = {"category": "news", "text": "공사가 끝났어요"}


def test_post_shows_its_author_and_neighborhood(other_client, post):
    seen_post = other_client.get(f"/posts/{post['id']}").json()

    assert (seen_post["authorNickname"], seen_post["area"], seen_post["isAuthor"]) == (
        "코코엄마",
        "성수동1가",
        False,
    )


def test_feed_lists_the_newest_post_first(client, region_code, post):
    newer_post = create_post(client, region_code)

    assert list_post_ids(client, regionCode=region_code) == [newer_post["id"], post["id"]]


def test_cursor_continues_the_feed(client, region_code, post):
    create_post(client, region_code)

    cursor = client.get("/posts", params={"limit": 1}).json()["nextCursor"]
    assert list_post_ids(client, cursor=cursor) == [post["id"]]


def test_feed_filters_by_category(client, post, trade):
    assert list_post_ids(client, category="trade") == [trade["id"]]


def test_feed_leaves_out_a_distant_neighborhood(client, session, post):
    assert list_post_ids(client, regionCode=get_region_code(session, BUSAN_JUNG_GU)) == []


@pytest.mark.parametrize(("scope", "is_listed"), [("nearby", True), ("neighborhood", False)])
def test_scope_decides_whether_an_adjacent_neighborhood_is_listed(client, post, scope, is_listed):
    (adjacent_region,) = client.get("/regions", params={"q": "성수동2가"}).json()["items"]

    post_ids = list_post_ids(client, regionCode=adjacent_region["code"], scope=scope)
    assert (post["id"] in post_ids) is is_listed


def test_own_posts_leave_out_other_authors(client, other_client, region_code, post):
    create_post(other_client, region_code)

    assert [item["id"] for item in client.get("/me/posts").json()["items"]] == [post["id"]]


def test_retry_with_the_same_id_creates_one_post(client, region_code):
    fields = {"id": str(uuid.uuid4()), "photoUrls": [upload_photo(client)]}
    create_post(client, region_code, **fields)
    create_post(client, region_code, **fields)

    assert list_post_ids(client) == [fields["id"]]


def test_unknown_neighborhood_is_rejected(client):
    assert get_invalid_fields(send_post(client, "0000000000")) == ["regionCode"]


@pytest.mark.parametrize("price_krw", [None, -1, 10_000_001])
def test_trade_needs_a_price_in_range(client, region_code, price_krw):
    response = send_post(client, region_code, category="trade", priceKrw=price_krw)

    assert get_invalid_fields(response) == ["priceKrw"]


def test_price_of_another_category_is_ignored(client, region_code):
    assert create_post(client, region_code, priceKrw=500)["priceKrw"] is None


def test_author_marks_a_trade_sold(client, trade):
    response = client.put(f"/posts/{trade['id']}/sold-state", json={"isSold": True})

    assert response.json()["isSold"] is True


def test_only_a_trade_can_be_sold(client, post):
    assert client.put(f"/posts/{post['id']}/sold-state", json={"isSold": True}).status_code == 409


def test_author_edits_a_post(client, post):
    edited_post = client.put(f"/posts/{post['id']}", json=EDITED_CONTENT).json()

    assert edited_post["text"] == EDITED_CONTENT["text"]
    assert edited_post["editedAt"] is not None


def test_author_deletes_a_post(client, post):
    client.delete(f"/posts/{post['id']}")

    assert client.get(f"/posts/{post['id']}").status_code == 404


def test_deleting_a_post_withdraws_its_photos(client, region_code):
    photo_url = upload_photo(client)
    post = create_post(client, region_code, photoUrls=[photo_url])

    client.delete(f"/posts/{post['id']}")

    assert client.get(photo_url).status_code == 404


@pytest.mark.parametrize(
    ("method", "suffix", "body"),
    [("PUT", "", EDITED_CONTENT), ("PUT", "/sold-state", {"isSold": True}), ("DELETE", "", None)],
)
def test_another_user_cannot_change_a_post(other_client, trade, method, suffix, body):
    response = other_client.request(method, f"/posts/{trade['id']}{suffix}", json=body)

    assert response.status_code == 403


def test_suspended_user_cannot_post(sign_in, clock, region_code):
    suspended_client = sign_in(suspended_at=clock.get_current_time())

    assert get_error(send_post(suspended_client, region_code)) == (403, "account_suspended")


def test_created_post_equals_the_stored_one(client, post):
    assert client.get(f"/posts/{post['id']}").json() == post


def test_retry_with_edited_content_stores_the_edit(client, region_code, post):
    create_post(client, region_code, id=post["id"], **EDITED_CONTENT)

    assert client.get(f"/posts/{post['id']}").json()["text"] == EDITED_CONTENT["text"]


def test_unchanged_retry_is_not_marked_edited(client, region_code, post):
    assert create_post(client, region_code, id=post["id"])["editedAt"] is None


def test_nearby_pages_interleave_the_neighborhoods(client, region_code):
    (adjacent_region,) = client.get("/regions", params={"q": "성수동2가"}).json()["items"]
    codes = [region_code, adjacent_region["code"], region_code, region_code, region_code]
    newest_first_ids = [create_post(client, code)["id"] for code in codes][::-1]
    query = {"regionCode": region_code, "limit": 2}

    cursor = client.get("/posts", params=query).json()["nextCursor"]

    assert list_post_ids(client, **query, cursor=cursor) == newest_first_ids[2:4]


def test_nearby_feed_finds_a_category_behind_newer_posts(client, region_code, trade):
    for _ in range(2):
        create_post(client, region_code)

    assert list_post_ids(client, regionCode=region_code, category="trade", limit=1) == [trade["id"]]


def test_nearby_feed_finds_a_post_behind_a_blocked_authors(client, other_client, region_code, post):
    for _ in range(2):
        create_post(other_client, region_code)
    client.put(f"/me/blocks/{other_client.user.id}").raise_for_status()

    assert list_post_ids(client, regionCode=region_code, limit=1) == [post["id"]]


def test_eleventh_post_of_an_hour_is_refused(client, region_code):
    for _ in range(10):
        create_post(client, region_code)

    assert get_error(send_post(client, region_code)) == (429, "rate_limited")


@pytest.mark.parametrize(
    ("english_name", "expected_area"), [("Seongsu-dong", "Seongsu-dong"), ("", "성수동1가")]
)
def test_english_area_falls_back_to_the_korean_one(
    client, session, post, english_name, expected_area
):
    session.execute(update(Region).values(region3_en=english_name))

    assert client.get(f"/posts/{post['id']}").json()["areaEn"] == expected_area


def test_edited_post_equals_the_stored_one(client, trade):
    client.put(f"/posts/{trade['id']}/sold-state", json={"isSold": True})

    edited_post = client.put(f"/posts/{trade['id']}", json=EDITED_CONTENT).json()

    assert client.get(f"/posts/{trade['id']}").json() == edited_post


def test_author_deletes_a_hidden_post(client, session, post):
    session.execute(update(Post).values(is_hidden=True))

    assert client.delete(f"/posts/{post['id']}").status_code == 204


def test_retry_with_another_neighborhood_moves_the_post(client, session, post):
    other_code = get_region_code(session, BUSAN_JUNG_GU)

    create_post(client, other_code, id=post["id"])

    assert list_post_ids(client, regionCode=other_code) == [post["id"]]


def test_sold_trade_that_changes_its_category_is_not_sold(client, trade):
    client.put(f"/posts/{trade['id']}/sold-state", json={"isSold": True})

    assert client.put(f"/posts/{trade['id']}", json=EDITED_CONTENT).json()["isSold"] is False
