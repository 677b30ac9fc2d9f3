import uuid

import pytest

from tests.factories.feed import (
    create_comment,
    create_post,
    get_region_code,
    list_comments,
    list_post_ids,
)
from tests.factories.notifications import get_inbox


@pytest.fixture
def region_code(session):
    return get_region_code(session)


@pytest.fixture
def blocked_client(client, other_client):
    client.put(f"/me/blocks/{other_client.user.id}").raise_for_status()
    return other_client


def test_blocked_users_are_listed_once(client, blocked_client):
    client.put(f"/me/blocks/{blocked_client.user.id}").raise_for_status()

    assert [block["nickname"] for block in client.get("/me/blocks").json()["items"]] == ["루비언니"]


def test_block_hides_the_authors_posts(client, blocked_client, region_code):
    create_post(blocked_client, region_code)

    assert list_post_ids(client) == []


def test_block_affects_only_the_blocker(sign_in, blocked_client, region_code):
    post = create_post(blocked_client, region_code)

    assert list_post_ids(sign_in()) == [post["id"]]


def test_block_removes_comments_from_the_list_and_the_count(client, blocked_client, region_code):
    post = create_post(client, region_code)
    create_comment(blocked_client, post)

    assert list_comments(client, post) == []
    assert client.get(f"/posts/{post['id']}").json()["commentCount"] == 0


def test_blocked_commenter_causes_no_notification(client, blocked_client, region_code):
    create_comment(blocked_client, create_post(client, region_code))

    assert get_inbox(client) == []


def test_block_clears_the_unread_count_of_earlier_comments(client, other_client, region_code):
    create_comment(other_client, create_post(client, region_code))

    client.put(f"/me/blocks/{other_client.user.id}")

    assert client.get("/notifications/unread-count").json()["unreadCount"] == 0


def test_unblocking_shows_the_posts_again(client, blocked_client, region_code):
    post = create_post(blocked_client, region_code)

    client.delete(f"/me/blocks/{blocked_client.user.id}")

    assert list_post_ids(client) == [post["id"]]


def test_user_cannot_block_themselves(client):
    assert client.put(f"/me/blocks/{client.user.id}").status_code == 409


def test_unknown_user_cannot_be_blocked(client):
    assert client.put(f"/me/blocks/{uuid.uuid4()}").status_code == 404


def test_suspension_hides_the_authors_posts(client, other_client, session, clock, region_code):
    create_post(other_client, region_code)

    other_client.user.suspended_at = clock.get_current_time()
    session.commit()

    assert list_post_ids(client) == []
