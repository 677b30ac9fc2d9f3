"""Creating ranking events."""

from datetime import datetime

from sqlalchemy import select, text
from sqlalchemy.orm import Session

from sallang.ranking.models import Board, RankingEvent
from sallang.ranking.scoring import add_point
from sallang.referrals.models import Referral
from sallang.visits.models import Visit

# The user who scores and the time of the point, for each board.
POINT_COLUMNS = {
    Board.FOOTPRINTS: (Visit.user_id, Visit.visited_at),
    Board.INVITES: (Referral.referrer_id, Referral.created_at),
}
# Serialises event creation, and defers new points until the event is visible to them.
LOCK_POINT_TABLES = text("LOCK TABLE visits, referrals IN SHARE ROW EXCLUSIVE MODE")


class InvalidPeriodError(ValueError):
    pass


def create_event(
    session: Session, starts_at: datetime, ends_at: datetime, current_time: datetime
) -> RankingEvent:
    """Create an event, and score the visits and referrals that already lie inside it."""
    if ends_at <= starts_at:
        raise InvalidPeriodError(f"ends_at {ends_at} must be after starts_at {starts_at}.")
    session.execute(LOCK_POINT_TABLES)
    overlapping_event = session.scalar(
        select(RankingEvent).where(
            RankingEvent.starts_at < ends_at, RankingEvent.ends_at > starts_at
        )
    )
    if overlapping_event:
        raise InvalidPeriodError(f"The period overlaps event {overlapping_event.id}.")
    event = RankingEvent(starts_at=starts_at, ends_at=ends_at, created_at=current_time)
    session.add(event)
    session.flush()
    for board, (user_column, time_column) in POINT_COLUMNS.items():
        points = select(user_column, time_column).where(
            time_column >= starts_at, time_column < ends_at
        )
        for user_id, scored_at in session.execute(points.order_by(time_column)).all():
            add_point(session, board, user_id, scored_at)
    return event
