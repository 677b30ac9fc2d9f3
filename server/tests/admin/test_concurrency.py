from concurrent.futures import ThreadPoolExecutor
from functools import partial

import pytest
from sqlalchemy import func, select

from sallang.admin.audit import DecisionContext
from sallang.admin.decisions.content import hide_content, lock_content
from sallang.admin.merging import lock_places, merge_places
from sallang.admin.models import AuditEntry, Moderator
from sallang.moderation.models import ContentType
from sallang.places.enums import PlaceStatus
from sallang.reviews.schemas import ReviewRequest
from sallang.reviews.service import create_review
from tests.factories.admin import ModeratorClient, flag_content
from tests.factories.contributions import (
    build_review,
    get_detail,
    post_error_report,
    post_one_liner,
    post_review,
)
from tests.factories.owners import file_claim
from tests.factories.places import CREATION_TIME, create_place
from tests.support import run_concurrently, wait_until_blocking

pytestmark = pytest.mark.commits


@pytest.fixture
def decision_context(session, moderator):
    return DecisionContext(session, session.scalar(select(Moderator.id)), CREATION_TIME)


@pytest.fixture
def assert_one_decision(app, session, moderator):
    moderators = [moderator, ModeratorClient(app, session, "jisu")]

    def submit_together(*paths):
        submissions = zip(moderators, paths, strict=True)
        responses = run_concurrently([partial(m.submit_form, path) for m, path in submissions])
        assert sorted(response.status_code for response in responses) == [303, 409]
        assert session.scalar(select(func.count(AuditEntry.id))) == 1

    return submit_together


def test_a_claim_is_decided_once(assert_one_decision, client, place):
    path = f"claims/{file_claim(client, place)['id']}"

    assert_one_decision(f"{path}/approve", f"{path}/reject")


def test_a_pending_place_is_decided_once(assert_one_decision, session):
    path = f"places/{create_place(session, status=PlaceStatus.PENDING).id}"

    assert_one_decision(f"{path}/approve", f"{path}/reject")


@pytest.mark.parametrize(
    ("queue", "column"),
    [("suspect-places", "suspect_since"), ("delisted-places", "left_official_list_at")],
)
def test_a_queued_place_is_decided_once(assert_one_decision, session, queue, column):
    path = f"places/{create_place(session, **{column: CREATION_TIME}).id}"

    assert_one_decision(f"{path}/keep?queue={queue}", f"{path}/close?queue={queue}")


def test_an_error_report_is_decided_once(assert_one_decision, client, place):
    path = f"error-reports/{post_error_report(client, place, {'field': 'no_dogs'}).json()['id']}"

    assert_one_decision(f"{path}/accept", f"{path}/reject")


def test_flagged_content_is_decided_once(assert_one_decision, client, other_client, place):
    review = post_review(client, place).json()
    flag_content(other_client, "review", review)
    path = f"content/review/{review['id']}"

    assert_one_decision(f"{path}/hide?queue=flagged-content", f"{path}/dismiss")


def test_a_user_is_suspended_once(assert_one_decision, client):
    assert_one_decision(*[f"users/{client.user.id}/suspend"] * 2)


def test_one_of_two_opposite_merges_succeeds(assert_one_decision, session, place):
    first_id, second_id = place.id, create_place(session).id

    assert_one_decision(
        f"places/{first_id}/merge/{second_id}", f"places/{second_id}/merge/{first_id}"
    )


@pytest.mark.parametrize(
    ("content_type", "post_content"), [("review", post_review), ("one_liner", post_one_liner)]
)
def test_hiding_content_during_its_places_merge_does_not_deadlock(
    session, moderator, decision_context, client, other_client, place, content_type, post_content
):
    content = post_content(client, place).json()
    flag_content(other_client, content_type, content)
    survivor = create_place(session)

    with ThreadPoolExecutor(1) as executor:
        lock_places(session, place.id, survivor.id)
        hiding = executor.submit(
            moderator.submit_form, f"content/{content_type}/{content['id']}/hide"
        )
        wait_until_blocking(session)
        merge_places(decision_context, place.id, survivor.id)
        session.commit()

    assert hiding.result().status_code == 303


def test_a_review_written_during_its_authors_suspension_is_not_counted(
    session, moderator, client, place
):
    request = ReviewRequest.model_validate(build_review(placeId=place.id))

    with ThreadPoolExecutor(1) as executor:
        create_review(session, client.user.id, request, CREATION_TIME)
        suspension = executor.submit(moderator.make_decision, f"users/{client.user.id}/suspend")
        wait_until_blocking(session)
        session.commit()
        suspension.result()

    assert get_detail(client, place)["reviewCount"] == 0


def test_a_review_merged_during_its_authors_suspension_is_not_counted(
    session, moderator, decision_context, client, place
):
    post_review(client, place)
    survivor = create_place(session)

    with ThreadPoolExecutor(1) as executor:
        merge_places(decision_context, place.id, survivor.id)
        suspension = executor.submit(moderator.make_decision, f"users/{client.user.id}/suspend")
        wait_until_blocking(session)
        session.commit()
        suspension.result()

    assert get_detail(client, survivor)["reviewCount"] == 0


def test_hiding_a_review_during_its_authors_suspension_does_not_deadlock(
    session, moderator, decision_context, client, place
):
    review_id = post_review(client, place).json()["id"]

    with ThreadPoolExecutor(1) as executor:
        lock_content(decision_context, ContentType.REVIEW, review_id)
        suspension = executor.submit(moderator.submit_form, f"users/{client.user.id}/suspend")
        wait_until_blocking(session)
        hide_content(decision_context, ContentType.REVIEW, review_id, "규칙 위반", queue=None)
        session.commit()

    assert suspension.result().status_code == 303
