from datetime import datetime, timedelta

from sqlalchemy import select, update

from sallang.core.clock import SEOUL_TIME_ZONE
from sallang.owners.jobs import announce_weekly_reports, prune_view_counts
from sallang.owners.models import PlaceViewCount
from sallang.reviews.models import Review
from tests.factories.contributions import post_review
from tests.factories.dogs import create_dog, create_visit
from tests.factories.notifications import get_inbox
from tests.support import get_error


def get_time(day, hour=12, minute=0):
    return datetime(2027, 1, day, hour, minute, tzinfo=SEOUL_TIME_ZONE)


def get_report(client, place, **parameters):
    return client.get(f"/shops/{place.id}/report", params=parameters).raise_for_status().json()


def post_view(client, place):
    client.post(f"/places/{place.id}/views").raise_for_status()


def test_the_last_day_has_todays_activity(owner_client, client, other_client, session, place):
    post_view(client, place)
    post_view(other_client, place)
    create_visit(session, place, create_dog(session, client.user), client.user, get_time(13))
    post_review(client, place)

    days = get_report(owner_client, place)["days"]

    assert len(days) == 7
    assert days[-1] == {"day": "2027-01-13", "viewCount": 2, "visitCount": 1, "reviewCount": 1}


def test_the_weeks_divide_at_midnight_in_seoul(owner_client, client, other_client, place, clock):
    clock.set_current_time(get_time(6, 23, 58))
    post_review(client, place)
    clock.set_current_time(get_time(7, 0, 1))
    post_review(other_client, place)

    report = get_report(owner_client, place, endDate="2027-01-13")

    assert (report["previousTotals"]["reviewCount"], report["totals"]["reviewCount"]) == (1, 1)


def test_the_owners_own_view_does_not_count(owner_client, place):
    post_view(owner_client, place)

    assert get_report(owner_client, place)["totals"]["viewCount"] == 0


def test_only_the_owner_reads_the_report(owner_client, client, place):
    post_view(client, place)

    assert get_error(client.get(f"/shops/{place.id}/report")) == (403, "not_shop_owner")


def test_the_report_is_announced_once_a_week(owner_client, context, clock):
    for day in (18, 18, 25):
        clock.set_current_time(get_time(day, 9))
        announce_weekly_reports(context)

    assert [item["kind"] for item in get_inbox(owner_client)] == ["weekly_report"] * 2


def test_old_view_counts_are_pruned(client, place, context, clock, session):
    post_view(client, place)
    clock.set_current_time(get_time(13) + timedelta(weeks=14))
    post_view(client, place)

    prune_view_counts(context)

    assert [day.month for day in session.scalars(select(PlaceViewCount.day))] == [4]


def test_a_hidden_review_does_not_count(owner_client, client, place, session):
    post_review(client, place)
    session.execute(update(Review).values(is_hidden=True))

    assert get_report(owner_client, place)["totals"]["reviewCount"] == 0
