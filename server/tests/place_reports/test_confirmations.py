from datetime import datetime, timedelta
from functools import partial

import pytest

from sallang.places.enums import PlaceStatus
from tests.factories.contributions import get_detail
from tests.factories.places import create_place
from tests.support import get_error, run_concurrently


@pytest.fixture
def pending_place(session, client):
    return create_place(session, status=PlaceStatus.PENDING, created_by=client.user.id)


def confirm_place(client, place):
    return client.post(f"/places/{place.id}/confirm")


def get_progress(client, place):
    detail = get_detail(client, place)
    return detail["status"], detail["confirmationCount"]


def test_third_confirmation_activates_the_place(sign_in, pending_place):
    statuses = [confirm_place(sign_in(), pending_place).json()["status"] for _ in range(3)]

    assert statuses == ["pending", "pending", "active"]


def test_confirmation_of_the_creator_does_not_count(client, pending_place):
    confirm_place(client, pending_place)

    assert get_progress(client, pending_place) == ("pending", 0)


@pytest.mark.commits
def test_ten_simultaneous_confirmations_by_one_user_count_once(other_client, pending_place):
    responses = run_concurrently([partial(confirm_place, other_client, pending_place)] * 10)

    assert {response.status_code for response in responses} == {200}
    assert get_progress(other_client, pending_place) == ("pending", 1)


@pytest.mark.commits
def test_simultaneous_confirmations_by_three_users_all_count(sign_in, client, pending_place):
    run_concurrently([partial(confirm_place, sign_in(), pending_place) for _ in range(3)])

    assert get_progress(client, pending_place) == ("active", 3)


def test_repeated_confirmation_renews_the_date(client, place, clock):
    confirm_place(client, place)
    later_time = clock.get_current_time() + timedelta(days=40)
    clock.set_current_time(later_time)

    confirm_place(client, place)

    assert datetime.fromisoformat(get_detail(client, place)["lastConfirmedAt"]) >= later_time


def test_detail_has_the_time_of_the_own_confirmation(client, other_client, place):
    confirmed_at = confirm_place(client, place).json()["lastConfirmedAt"]

    own_time = get_detail(client, place)["ownConfirmedAt"]
    assert datetime.fromisoformat(own_time) == datetime.fromisoformat(confirmed_at)
    assert get_detail(other_client, place)["ownConfirmedAt"] is None


def test_rejected_place_cannot_be_confirmed(client, session):
    rejected_place = create_place(session, status=PlaceStatus.REJECTED)

    assert get_error(confirm_place(client, rejected_place)) == (404, "place_not_found")
