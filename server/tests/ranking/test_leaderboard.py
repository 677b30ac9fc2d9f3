import json
from collections import Counter
from datetime import datetime, timedelta
from random import Random

import pytest

from sallang.accounts.models import User
from sallang.ranking import leaderboard
from sallang.ranking.models import SCORE_BUCKET_SIZE, Board
from sallang.ranking.schemas import Ranking
from sallang.ranking.scoring import add_point, withdraw_from_events
from tests.factories.accounts import CREATION_TIME
from tests.factories.ranking import (
    EVENT_END,
    EVENT_START,
    create_ranking_event,
    get_ranking,
    list_leaders,
)

DAY = timedelta(days=1)


def create_user_ids(session, count):
    users = [User(created_at=CREATION_TIME) for _ in range(count)]
    session.add_all(users)
    session.flush()
    return [user.id for user in users]


def score_in_order(session, user_ids):
    for user_id in user_ids:
        add_point(session, Board.INVITES, user_id, EVENT_START)
    session.commit()


def test_ranking_is_empty_without_an_event(client):
    ranking = get_ranking(client)

    assert (ranking["event"], ranking["leaders"], ranking["ownStanding"]) == (None, [], None)


def test_response_matches_the_declared_schema(session, client):
    create_ranking_event(session)
    score_in_order(session, [client.user.id])

    ranking = get_ranking(client, "invites")

    event = {name: datetime.fromisoformat(value) for name, value in ranking["event"].items()}
    assert Ranking.model_validate(ranking).model_dump() == ranking | {"event": event}


@pytest.mark.parametrize(("board", "expected_limit"), [("footprints", 20), ("invites", None)])
def test_ranking_states_the_daily_limit(client, board, expected_limit):
    assert get_ranking(client, board)["dailyLimit"] == expected_limit


@pytest.mark.parametrize(
    ("day_offset", "expected_start_offset"), [(-5, 0), (9, 0), (11, 0), (19, 20), (400, 20)]
)
def test_ranking_shows_the_nearest_event(session, client, clock, day_offset, expected_start_offset):
    create_ranking_event(session)
    create_ranking_event(session, EVENT_END + 10 * DAY, EVENT_END + 20 * DAY)

    clock.set_current_time(EVENT_START + day_offset * DAY)

    starts_at = datetime.fromisoformat(get_ranking(client)["event"]["startsAt"])
    assert starts_at == EVENT_START + expected_start_offset * DAY


def test_tie_goes_to_the_user_who_reached_the_score_first(session, client, other_client):
    create_ranking_event(session)
    first_id, second_id = client.user.id, other_client.user.id

    score_in_order(session, [first_id, second_id, second_id, first_id])

    assert list_leaders(client, "invites") == [("루비언니", 2), ("코코엄마", 2)]


def test_own_rank_is_given_below_the_top_50(session, client):
    create_ranking_event(session)

    score_in_order(session, [*create_user_ids(session, 60), client.user.id])

    ranking = get_ranking(client, "invites")
    assert [leader["rank"] for leader in ranking["leaders"]] == list(range(1, 51))
    assert ranking["ownStanding"] == {"rank": 61, "points": 1}


def test_suspended_leader_has_no_nickname(session, client, sign_in):
    create_ranking_event(session)

    score_in_order(session, [sign_in(suspended_at=EVENT_START).user.id])

    assert list_leaders(client, "invites") == [(None, 1)]


def test_account_deleted_during_the_event_leaves_the_board(session, client, other_client):
    create_ranking_event(session)
    score_in_order(session, [other_client.user.id, client.user.id])

    other_client.delete("/me").raise_for_status()

    assert list_leaders(client, "invites") == [("코코엄마", 1)]


def test_account_deleted_after_the_end_changes_no_rank(session, client, other_client, clock):
    create_ranking_event(session)
    score_in_order(session, [other_client.user.id, client.user.id])
    clock.set_current_time(EVENT_END)

    other_client.delete("/me").raise_for_status()

    assert list_leaders(client, "invites") == [(None, 1), ("코코엄마", 1)]
    assert get_ranking(client, "invites")["ownStanding"]["rank"] == 2


def test_ranks_equal_a_full_sort_across_buckets_and_deletions(session):
    create_ranking_event(session)
    random = Random(0)
    user_ids = create_user_ids(session, 2 * SCORE_BUCKET_SIZE + 50)
    scorer_ids = user_ids + random.choices(user_ids, k=len(user_ids))
    deleted_ids = set(random.sample(user_ids, 30))

    score_in_order(session, scorer_ids)
    for user_id in deleted_ids:
        withdraw_from_events(session, user_id, EVENT_START)

    points = Counter(scorer_ids)
    last_indexes = {user_id: index for index, user_id in enumerate(scorer_ids)}
    expected_order = sorted(
        set(user_ids) - deleted_ids, key=lambda user_id: (-points[user_id], last_indexes[user_id])
    )
    for index, user_id in list(enumerate(expected_order))[::10]:
        body = leaderboard.get_ranking_json(session, Board.INVITES, user_id, EVENT_START)
        assert json.loads(body)["ownStanding"]["rank"] == index + 1
