"""Points, which count only inside an event. Scores therefore freeze when it ends."""

import uuid
from datetime import datetime

from sqlalchemy import delete, text
from sqlalchemy.orm import Session

from sallang.core.clock import to_seoul_date
from sallang.ranking.models import Board, RankingEvent, Score

DAILY_LIMITS = {Board.FOOTPRINTS: 20, Board.INVITES: None}

ADD_POINT = text("""
    INSERT INTO scores (user_id, event_id, board, points, arrival_index, day, day_points)
    SELECT :user_id, events.id, CAST(:board AS varchar), 1,
           (SELECT coalesce(max(arrival_index), 0) + 1 FROM scores
            WHERE event_id = events.id AND board = CAST(:board AS varchar) AND points = 1),
           :day, 1
    FROM ranking_events AS events
    WHERE starts_at <= :scored_at AND :scored_at < ends_at
    ON CONFLICT (user_id, event_id, board) DO UPDATE SET
        points = scores.points + 1,
        arrival_index = (
            SELECT coalesce(max(tied.arrival_index), 0) + 1 FROM scores AS tied
            WHERE tied.event_id = scores.event_id AND tied.board = scores.board
              AND tied.points = scores.points + 1
        ),
        day = excluded.day,
        day_points = CASE WHEN scores.day = excluded.day THEN scores.day_points + 1 ELSE 1 END
    WHERE scores.day <> excluded.day
       OR coalesce(scores.day_points < CAST(:daily_limit AS integer), true)
""")


def add_point(session: Session, board: Board, user_id: uuid.UUID, scored_at: datetime) -> None:
    """Add one point, unless no event runs at `scored_at` or the daily limit is reached."""
    parameters = {
        "user_id": user_id,
        "board": board.value,
        "scored_at": scored_at,
        "day": to_seoul_date(scored_at),
        "daily_limit": DAILY_LIMITS[board],
    }
    session.connection().execute(ADD_POINT, parameters)


def withdraw_from_events(session: Session, user_id: uuid.UUID, current_time: datetime) -> None:
    """Delete the user's scores, except those of ended events, whose ranks are final."""
    session.execute(
        delete(Score).where(
            Score.user_id == user_id,
            Score.event_id == RankingEvent.id,
            RankingEvent.ends_at > current_time,
        )
    )
