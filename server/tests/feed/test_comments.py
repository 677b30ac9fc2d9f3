import uuid

import pytest

from tests.factories.feed import create_comment, list_comments, send_comment
from tests.factories.notifications import (
    deliver_pushes,
    get_inbox,
    get_unread_count,
    register_phone,
)
from tests.support import get_invalid_fields


def test_comments_are_listed_oldest_first(client, other_client, post):
    create_comment(other_client, post, text="첫째")
    create_comment(client, post, text="둘째")

    assert [comment["text"] for comment in list_comments(client, post)] == ["첫째", "둘째"]


def test_post_counts_its_comments(client, other_client, post):
    create_comment(other_client, post)

    assert client.get(f"/posts/{post['id']}").json()["commentCount"] == 1


def test_comment_pushes_its_text_to_the_author_of_the_post(client, other_client, context, post):
    register_phone(client)

    create_comment(other_client, post, text="저도 갈게요")

    (message,) = deliver_pushes(context)
    assert (message.title, message.body) == ("루비언니 님이 댓글을 남겼어요", "저도 갈게요")


def test_own_comment_notifies_nobody(client, post):
    create_comment(client, post)

    assert get_inbox(client) == []


def test_deleted_comment_leaves_the_inbox(client, other_client, post):
    comment = create_comment(other_client, post)

    other_client.delete(f"/comments/{comment['id']}").raise_for_status()

    assert get_inbox(client) == []


def test_retry_with_the_same_id_creates_one_comment(client, post):
    comment_id = str(uuid.uuid4())
    create_comment(client, post, id=comment_id)
    create_comment(client, post, id=comment_id)

    assert len(list_comments(client, post)) == 1


@pytest.mark.parametrize("text", [" ", "가" * 501])
def test_comment_length_is_limited(client, post, text):
    assert get_invalid_fields(send_comment(client, post, text=text)) == ["text"]


def test_deleted_post_takes_no_comment(client, other_client, post):
    client.delete(f"/posts/{post['id']}")

    assert send_comment(other_client, post).status_code == 404


def test_author_edits_a_comment(client, post):
    comment = create_comment(client, post)

    client.put(f"/comments/{comment['id']}", json={"text": "고쳤어요"})

    assert list_comments(client, post)[0]["text"] == "고쳤어요"


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_another_user_cannot_change_a_comment(client, other_client, post, method):
    comment = create_comment(client, post)

    response = other_client.request(method, f"/comments/{comment['id']}", json={"text": "x"})
    assert response.status_code == 403


def test_retry_with_an_edited_text_stores_the_edit(client, post):
    comment = create_comment(client, post, text="처음")

    create_comment(client, post, id=comment["id"], text="고친 글")

    assert [item["text"] for item in list_comments(client, post)] == ["고친 글"]


def test_created_comment_equals_the_listed_one(client, post):
    assert [create_comment(client, post)] == list_comments(client, post)


def test_sixty_first_comment_of_an_hour_is_refused(client, post):
    for _ in range(60):
        create_comment(client, post)

    assert send_comment(client, post).status_code == 429


def test_notification_links_to_the_comment(client, other_client, post):
    comment = create_comment(other_client, post)

    assert get_inbox(client)[0]["path"] == f"posts/{post['id']}?commentId={comment['id']}"


def test_deleted_comment_is_not_unread(client, other_client, post):
    other_client.delete(f"/comments/{create_comment(other_client, post)['id']}")

    assert get_unread_count(client) == 0


def test_comments_of_a_deleted_post_are_not_unread(client, other_client, post):
    create_comment(other_client, post)

    client.delete(f"/posts/{post['id']}")

    assert get_unread_count(client) == 0


def test_repeated_id_cannot_comment_on_another_post(client, post, trade):
    comment = create_comment(client, post)

    assert send_comment(client, trade, id=comment["id"]).status_code == 409
