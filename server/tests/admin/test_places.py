from datetime import timedelta

import pytest

from sallang.admin.queues import Queue, count_queues
from sallang.places.enums import PlaceStatus
from tests.factories.contributions import get_detail, post_error_report
from tests.factories.notifications import get_inbox
from tests.factories.places import CREATION_TIME, create_place


@pytest.fixture
def pending_place(session, client):
    return create_place(session, status=PlaceStatus.PENDING, created_by=client.user.id)


@pytest.fixture
def suspect_place(place, sign_in):
    for _ in range(3):
        post_error_report(sign_in(), place, {"field": "closed"})
    return place


def test_an_approved_place_is_active(moderator, client, pending_place):
    moderator.make_decision(f"places/{pending_place.id}/approve")

    assert get_detail(client, pending_place)["status"] == "active"


def test_an_approval_links_the_reporter_to_the_place(moderator, client, pending_place):
    moderator.make_decision(f"places/{pending_place.id}/approve")

    assert get_inbox(client)[0]["path"] == f"places/{pending_place.id}"


def test_a_rejected_place_leaves_the_app(moderator, other_client, pending_place):
    moderator.make_decision(f"places/{pending_place.id}/reject")

    assert other_client.get(f"/places/{pending_place.id}").status_code == 404


def test_the_reporter_learns_why_a_place_was_rejected(moderator, client, pending_place):
    moderator.make_decision(f"places/{pending_place.id}/reject", reason="가정집이에요")

    assert "가정집이에요" in get_inbox(client)[0]["body"]


@pytest.mark.parametrize(("decision", "status"), [("close", "closed"), ("keep", "active")])
def test_deciding_a_suspect_place_settles_its_reports(
    moderator, client, session, suspect_place, decision, status
):
    assert count_queues(session)[Queue.SUSPECT_PLACES] == 1

    moderator.make_decision(f"places/{suspect_place.id}/{decision}?queue=suspect-places")

    assert get_detail(client, suspect_place)["status"] == status
    assert set(count_queues(session).values()) == {0}


def test_a_kept_place_leaves_the_delisted_queue(moderator, session):
    place = create_place(session, left_official_list_at=CREATION_TIME)
    assert place.name in moderator.read_page("queues/delisted-places")

    moderator.make_decision(f"places/{place.id}/keep?queue=delisted-places")

    assert place.name not in moderator.read_page("queues/delisted-places")


def test_a_closed_place_can_be_reopened(moderator, client, place):
    moderator.make_decision(f"places/{place.id}/close")

    moderator.make_decision(f"places/{place.id}/reopen")

    assert get_detail(client, place)["status"] == "active"


def test_an_accepted_report_notifies_each_reporter(moderator, client, other_client, place):
    proposal = {"field": "name", "name": "새 이름"}
    report = post_error_report(client, place, proposal).json()
    post_error_report(other_client, place, proposal)

    moderator.make_decision(f"error-reports/{report['id']}/accept")

    assert [get_inbox(reporter)[0]["body"] for reporter in (client, other_client)] == [
        "새 이름"
    ] * 2


def test_a_rejected_report_changes_nothing(moderator, client, place):
    report = post_error_report(client, place, {"field": "name", "name": "새 이름"}).json()

    moderator.make_decision(f"error-reports/{report['id']}/reject")

    assert get_detail(client, place)["name"] == place.name


def test_a_queue_pages_from_its_oldest_item(moderator, session):
    for name, age_days in (("새 장소", 1), ("오래된 장소", 2)):
        created_at = CREATION_TIME - timedelta(days=age_days)
        create_place(session, name=name, status=PlaceStatus.PENDING, created_at=created_at)

    first_page = moderator.read_page("queues/pending-places?limit=1")

    assert ("오래된 장소" in first_page, "새 장소" in first_page) == (True, False)
    assert "Next page" in first_page


def test_a_form_cannot_redirect_outside_the_admin_view(moderator, place):
    response = moderator.submit_form(f"places/{place.id}/close", return_path="//example.invalid/")

    assert response.status_code == 422
