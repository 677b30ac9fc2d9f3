from fastapi import APIRouter, Response

from sallang.accounts.authentication import CurrentUser
from sallang.core.clock import CurrentTime
from sallang.core.database import DatabaseSession
from sallang.core.routing import BlockingRoute
from sallang.ranking import leaderboard
from sallang.ranking.models import Board
from sallang.ranking.schemas import Ranking

router = APIRouter(tags=["ranking"], route_class=BlockingRoute)


@router.get("/ranking", response_model=Ranking)
def get_ranking(
    user: CurrentUser,
    session: DatabaseSession,
    current_time: CurrentTime,
    board: Board = Board.FOOTPRINTS,
) -> Response:
    """Return the top 50 of one board, and the user's own rank."""
    body = leaderboard.get_ranking_json(session, board, user.id, current_time)
    return Response(body, media_type="application/json")
