from fastapi import APIRouter

from sallang.accounts.authentication import CurrentUser
from sallang.core.clock import CurrentTime
from sallang.core.database import DatabaseSession
from sallang.ranking import leaderboard
from sallang.ranking.models import Board
from sallang.ranking.schemas import Ranking

router = APIRouter(tags=["ranking"])


@router.get("/ranking")
def get_ranking(
    user: CurrentUser,
    session: DatabaseSession,
    current_time: CurrentTime,
    board: Board = Board.FOOTPRINTS,
) -> Ranking:
    """Return the top 50 of one board, and the user's own rank."""
    return leaderboard.get_ranking(session, board, user.id, current_time)
