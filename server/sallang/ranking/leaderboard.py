"""Reading a board: its leaders, and one user's rank at any depth."""

import uuid
from datetime import datetime

from sqlalchemy import text
from sqlalchemy.orm import Session

from sallang.ranking.models import SCORE_BUCKET_SIZE, Board
from sallang.ranking.schemas import Ranking
from sallang.ranking.scoring import DAILY_LIMITS

LEADER_COUNT = 50

# One statement, so that the leaders and the user's own rank come from one snapshot.
SELECT_RANKING = text(f"""
    SELECT
        json_build_object('starts_at', starts_at, 'ends_at', ends_at) AS event,
        (
            SELECT coalesce(json_agg(leaders ORDER BY rank), '[]') FROM (
                SELECT row_number() OVER (ORDER BY points DESC, arrival_index, user_id) AS rank,
                       points,
                       (SELECT nickname FROM users WHERE id = user_id AND suspended_at IS NULL)
                FROM scores WHERE event_id = event.id AND board = :board
                ORDER BY points DESC, arrival_index, user_id LIMIT {LEADER_COUNT}
            ) AS leaders
        ) AS leaders,
        (
            SELECT json_build_object('points', own.points, 'rank', (
                SELECT coalesce(sum(score_count), 0) FROM score_buckets
                WHERE event_id = own.event_id AND board = own.board AND points >= own.points
                  AND (points > own.points
                       OR bucket_index < own.arrival_index / {SCORE_BUCKET_SIZE})
            ) + (
                SELECT count(*) FROM scores
                WHERE event_id = own.event_id AND board = own.board AND points = own.points
                  AND arrival_index BETWEEN
                      own.arrival_index - mod(own.arrival_index, {SCORE_BUCKET_SIZE})
                      AND own.arrival_index
                  AND (arrival_index < own.arrival_index OR user_id <= own.user_id)
            ))
            FROM scores AS own
            WHERE user_id = :user_id AND event_id = event.id AND board = :board
        ) AS own_standing
    FROM (
        -- The distance in time is negative for the running event.
        SELECT * FROM ranking_events
        ORDER BY greatest(starts_at - :current_time, :current_time - ends_at), starts_at DESC
        LIMIT 1
    ) AS event
""")


def get_ranking(
    session: Session, board: Board, user_id: uuid.UUID, current_time: datetime
) -> Ranking:
    parameters = {"board": board.value, "user_id": user_id, "current_time": current_time}
    row = session.connection().execute(SELECT_RANKING, parameters).mappings().first()
    if row is None:
        return Ranking(event=None, leaders=[], own_standing=None, daily_limit=DAILY_LIMITS[board])
    return Ranking.model_validate({**row, "daily_limit": DAILY_LIMITS[board]})
