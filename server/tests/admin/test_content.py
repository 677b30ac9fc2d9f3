import pytest

from sallang.admin.queues import Queue, count_queues
from tests.factories import feed
from tests.factories.admin import flag_content
from tests.factories.contributions import get_detail, post_one_liner, post_review
from tests.factories.dogs import create_dog
from tests.factories.lost_reports import file_report, post_sighting
from tests.factories.notifications import get_inbox
from tests.factories.owners import file_claim, list_shops, set_owner


@pytest.fixture
def owner_client(sign_in, session, place):
    client = sign_in()
    set_owner(session, place, client.user)
    return client


@pytest.fixture
def review(client, place, owner_client):
    return post_review(client, place, rating=1).json()


@pytest.fixture
def hide_content(moderator, other_client):
    def flag_and_hide(content_type, content):
        flag_content(other_client, content_type, content)
        moderator.make_decision(f"content/{content_type}/{content['id']}/hide")

    return flag_and_hide


def get_unread_count(client):
    return client.get("/notifications/unread-count").json()["unreadCount"]


def count_review_appearances(owner_client, place):
    """Return the number of reviews in each list, count and rating that has them."""
    return {
        len(owner_client.get(f"/places/{place.id}/reviews").json()["items"]),
        len(owner_client.get(f"/shops/{place.id}/reviews").json()["items"]),
        len(get_inbox(owner_client)),
        get_detail(owner_client, place)["reviewCount"],
        get_detail(owner_client, place)["rating"] or 0,
        list_shops(owner_client)[0]["unansweredReviewCount"],
        owner_client.get(f"/shops/{place.id}/report").json()["totals"]["reviewCount"],
    }


def test_a_hidden_review_leaves_every_list_and_count(hide_content, owner_client, place, review):
    assert count_review_appearances(owner_client, place) == {1}

    hide_content("review", review)

    assert count_review_appearances(owner_client, place) == {0}


def test_a_restored_review_counts_again(hide_content, moderator, client, place, review):
    hide_content("review", review)

    moderator.make_decision(f"content/review/{review['id']}/restore")

    assert get_detail(client, place)["reviewCount"] == 1


def test_a_restored_review_leaves_the_hidden_content(hide_content, moderator, review):
    hide_content("review", review)
    assert review["text"] in moderator.read_page("hidden-content")

    moderator.make_decision(f"content/review/{review['id']}/restore")

    assert review["text"] not in moderator.read_page("hidden-content")


def test_suspension_withholds_a_review_until_reinstatement(
    moderator, client, owner_client, place, review
):
    moderator.make_decision(f"users/{client.user.id}/suspend")
    assert count_review_appearances(owner_client, place) == {0}

    moderator.make_decision(f"users/{client.user.id}/reinstate")
    assert count_review_appearances(owner_client, place) == {1}


def test_a_suspended_users_review_is_not_unread(moderator, client, owner_client, review):
    assert get_unread_count(owner_client) == 1

    moderator.make_decision(f"users/{client.user.id}/suspend")

    assert get_unread_count(owner_client) == 0


def test_a_suspended_users_comment_is_not_unread(moderator, client, other_client, session):
    feed.create_comment(client, feed.create_post(other_client, feed.get_region_code(session)))
    assert get_unread_count(other_client) == 1

    moderator.make_decision(f"users/{client.user.id}/suspend")

    assert get_unread_count(other_client) == 0


def test_an_owners_review_cannot_be_restored(hide_content, moderator, client, place):
    review = post_review(client, place).json()
    hide_content("review", review)
    moderator.make_decision(f"claims/{file_claim(client, place)['id']}/approve")

    assert moderator.submit_form(f"content/review/{review['id']}/restore").status_code == 409


def test_a_hidden_post_leaves_the_feed(hide_content, client, other_client, session):
    region_code = feed.get_region_code(session)

    hide_content("post", feed.create_post(client, region_code))

    assert feed.list_post_ids(other_client, regionCode=region_code) == []


def test_a_hidden_comment_leaves_its_post(hide_content, client, other_client, session):
    post = feed.create_post(other_client, feed.get_region_code(session))

    hide_content("comment", feed.create_comment(client, post))

    assert feed.list_comments(other_client, post) == []
    assert other_client.get(f"/posts/{post['id']}").json()["commentCount"] == 0


def test_a_hidden_one_liner_leaves_its_place(hide_content, client, place):
    hide_content("one_liner", post_one_liner(client, place).json())

    assert client.get(f"/places/{place.id}/oneliners").json()["items"] == []


def test_a_hidden_lost_report_loses_its_flyer(hide_content, client, other_client, session, place):
    report = file_report(client, create_dog(session, client.user))

    hide_content("lost_report", report)

    assert other_client.get(f"/lost-reports/{report['id']}").status_code == 404
    assert other_client.get(report["flyerUrl"]).status_code == 404


def test_a_hidden_sighting_leaves_its_report(hide_content, client, other_client, session, place):
    report = file_report(other_client, create_dog(session, other_client.user))

    hide_content("sighting", post_sighting(client, report).json())

    assert other_client.get(f"/lost-reports/{report['id']}/sightings").json()["items"] == []


def test_the_author_learns_why_content_was_hidden(hide_content, client, review):
    hide_content("review", review)

    assert get_inbox(client)[0]["body"] == "마루 카페 · 후기 · 규칙 위반"


def test_the_author_does_not_learn_of_dismissed_flags(moderator, client, owner_client, review):
    flag_content(owner_client, "review", review)

    moderator.make_decision(f"content/review/{review['id']}/dismiss")

    assert get_inbox(client) == []


def test_removing_a_reply_keeps_the_review(moderator, other_client, owner_client, review):
    owner_client.put(f"/reviews/{review['id']}/reply", json={"text": "다시는 오지 마세요"})
    flag_content(other_client, "review", review)

    moderator.make_decision(f"content/review/{review['id']}/remove-reply")

    assert other_client.get(f"/reviews/{review['id']}").json()["ownerReply"] is None


def test_flags_on_one_item_count_once(owner_client, other_client, session, review):
    for reporter in (owner_client, other_client):
        flag_content(reporter, "review", review)

    assert count_queues(session)[Queue.FLAGGED_CONTENT] == 1


def test_deleted_content_leaves_the_queue(client, owner_client, session, review):
    flag_content(owner_client, "review", review)

    client.delete(f"/reviews/{review['id']}")

    assert count_queues(session)[Queue.FLAGGED_CONTENT] == 0


def test_no_page_links_a_one_liner_to_its_author(moderator, client, other_client, place):
    one_liner = post_one_liner(client, place).json()
    flag_content(other_client, "one_liner", one_liner)
    html = moderator.read_page("queues/flagged-content")
    moderator.make_decision(f"content/one_liner/{one_liner['id']}/hide")

    for path in ("", "hidden-content", "audit-log", f"places/{place.id}"):
        html += moderator.read_page(path)

    assert one_liner["text"] in html
    assert client.user.nickname not in html
    assert str(client.user.id) not in html
    assert "No decisions yet" in moderator.read_page(f"users/{client.user.id}")


def test_a_users_page_lists_their_named_content(moderator, client, session, review):
    post = feed.create_post(client, feed.get_region_code(session), text="하네스 드려요")
    comment = feed.create_comment(client, post, text="아직 있어요")

    html = moderator.read_page(f"users/{client.user.id}")

    assert all(f"{content['id']}/hide" in html for content in (review, post, comment))


def test_a_users_page_omits_their_one_liners(moderator, client, place):
    one_liner = post_one_liner(client, place).json()

    assert one_liner["text"] not in moderator.read_page(f"users/{client.user.id}")


def test_content_without_a_flag_can_be_hidden(moderator, client, place, review):
    moderator.make_decision(f"content/review/{review['id']}/hide")

    assert get_detail(client, place)["reviewCount"] == 0


def test_hidden_content_cannot_be_hidden_again(hide_content, moderator, review):
    hide_content("review", review)

    assert moderator.submit_form(f"content/review/{review['id']}/hide").status_code == 409


def test_hidden_content_shows_the_reason(moderator, review):
    moderator.make_decision(f"content/review/{review['id']}/hide", reason="광고예요")

    assert "광고예요" in moderator.read_page("hidden-content")
