from datetime import timedelta

import pytest

from sallang.ranking.events import InvalidPeriodError
from sallang.ranking.models import Board
from sallang.ranking.scoring import add_point
from tests.factories.dogs import create_dog, create_visit
from tests.factories.places import create_place
from tests.factories.ranking import (
    EVENT_END,
    EVENT_START,
    create_ranking_event,
    get_ranking,
    list_leaders,
    post_visit,
)
from tests.support import run_concurrently

DAY = timedelta(days=1)


@pytest.fixture
def place(session):
    return create_place(session)


@pytest.fixture
def dog(session, client, other_client):
    return create_dog(session, client.user, carers=[other_client.user])


def add_points(session, board, user, count, scored_at=EVENT_START):
    for _ in range(count):
        add_point(session, board, user.id, scored_at)
    session.commit()


def test_counted_visit_scores_one_footprint(session, client, place, dog):
    create_ranking_event(session)

    post_visit(client, place, dog)
    post_visit(client, place, dog)

    assert list_leaders(client) == [("코코엄마", 1)]


def test_visit_before_the_start_does_not_score(session, client, place, dog, clock):
    create_ranking_event(session)
    clock.set_current_time(EVENT_START - timedelta(minutes=1))

    post_visit(client, place, dog)

    assert list_leaders(client) == []


def test_visit_after_the_end_changes_no_rank(session, client, other_client, place, dog, clock):
    create_ranking_event(session)
    add_points(session, Board.FOOTPRINTS, other_client.user, 1)
    post_visit(client, place, dog)
    final_ranking = get_ranking(client)
    clock.set_current_time(EVENT_END)

    post_visit(client, place, dog)

    assert get_ranking(client) == final_ranking


def test_at_most_20_footprints_score_in_a_day(session, client):
    create_ranking_event(session)

    add_points(session, Board.FOOTPRINTS, client.user, 21)

    assert list_leaders(client) == [("코코엄마", 20)]


def test_daily_limit_resets_at_midnight_in_seoul(session, client):
    create_ranking_event(session)
    midnight = EVENT_START + DAY
    add_points(session, Board.FOOTPRINTS, client.user, 20, midnight - timedelta(seconds=1))

    add_points(session, Board.FOOTPRINTS, client.user, 2, midnight)

    assert list_leaders(client) == [("코코엄마", 22)]


def test_invites_have_no_daily_limit(session, client):
    create_ranking_event(session)

    add_points(session, Board.INVITES, client.user, 21)

    assert list_leaders(client, "invites") == [("코코엄마", 21)]


def test_event_that_starts_in_the_past_scores_the_visits_inside_it(session, client, place, dog):
    for visited_at in (EVENT_START - DAY, EVENT_START, EVENT_START + DAY, EVENT_END):
        create_visit(session, place, dog, client.user, visited_at)

    create_ranking_event(session)

    assert list_leaders(client) == [("코코엄마", 2)]


def test_next_event_starts_from_zero(session, client, place, dog, clock):
    create_ranking_event(session)
    post_visit(client, place, dog)
    create_ranking_event(session, EVENT_END, EVENT_END + DAY)

    clock.set_current_time(EVENT_END)

    assert list_leaders(client) == []


def test_events_cannot_overlap(session):
    create_ranking_event(session)

    with pytest.raises(InvalidPeriodError, match="overlaps"):
        create_ranking_event(session, EVENT_END - DAY, EVENT_END + DAY)


@pytest.mark.commits
def test_concurrent_visits_all_score(session, client, place):
    create_ranking_event(session)
    dogs = [create_dog(session, client.user) for _ in range(6)]

    run_concurrently([lambda dog=dog: post_visit(client, place, dog) for dog in dogs])

    assert get_ranking(client)["ownStanding"] == {"rank": 1, "points": 6}
