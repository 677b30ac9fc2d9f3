"""Reading a board: its leaders, and one user's rank at any depth."""

import uuid
from datetime import datetime

from sqlalchemy import text
from sqlalchemy.orm import Session

from sallang.ranking.models import SCORE_BUCKET_SIZE, Board
from sallang.ranking.scoring import DAILY_LIMITS

LEADER_COUNT = 50

SELECT_LEADERS = f"""
    SELECT row_number() OVER (ORDER BY points DESC, arrival_index, id) AS rank,
           points,
           (SELECT nickname FROM users WHERE users.id = user_id AND suspended_at IS NULL)
    FROM scores WHERE event_id = event.id AND board = :board
    ORDER BY points DESC, arrival_index, id LIMIT {LEADER_COUNT}
"""
# The rank is the size of the buckets ahead, plus the position inside the user's own bucket.
SELECT_OWN_STANDING = f"""
    SELECT own.points, (
        SELECT coalesce(sum(score_count), 0) FROM score_buckets
        WHERE event_id = own.event_id AND board = own.board AND points >= own.points
          AND (points > own.points OR bucket_index < own.arrival_index / {SCORE_BUCKET_SIZE})
    ) + (
        SELECT count(*) FROM scores
        WHERE event_id = own.event_id AND board = own.board AND points = own.points
          AND arrival_index BETWEEN
              own.arrival_index - mod(own.arrival_index, {SCORE_BUCKET_SIZE}) AND own.arrival_index
          AND (arrival_index < own.arrival_index OR id <= own.id)
    ) AS rank
    FROM scores AS own WHERE user_id = :user_id AND event_id = event.id AND board = :board
"""
# The distance in time is negative for the running event.
SELECT_NEAREST_EVENT = """
    SELECT id, json_build_object('startsAt', starts_at, 'endsAt', ends_at) AS period
    FROM ranking_events
    ORDER BY greatest(starts_at - :current_time, :current_time - ends_at), starts_at DESC LIMIT 1
"""
# One statement, so that the leaders and the user's own rank come from one snapshot.
SELECT_RANKING_JSON = text(f"""
    SELECT json_build_object(
        'event', event.period,
        'leaders',
        (SELECT coalesce(json_agg(leader ORDER BY rank), '[]') FROM ({SELECT_LEADERS}) AS leader),
        'ownStanding', (SELECT to_json(standing) FROM ({SELECT_OWN_STANDING}) AS standing),
        'dailyLimit', settings.daily_limit
    )::text
    FROM (SELECT CAST(:daily_limit AS integer) AS daily_limit) AS settings
    LEFT JOIN ({SELECT_NEAREST_EVENT}) AS event ON true
""")


def get_ranking_json(
    session: Session, board: Board, user_id: uuid.UUID, current_time: datetime
) -> str:
    """Return a serialised `Ranking`. PostgreSQL builds it, which saves a model for each leader."""
    parameters = {
        "board": board.value,
        "user_id": user_id,
        "current_time": current_time,
        "daily_limit": DAILY_LIMITS[board],
    }
    return str(session.connection().scalar(SELECT_RANKING_JSON, parameters))
