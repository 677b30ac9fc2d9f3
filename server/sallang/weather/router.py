import asyncio
from collections.abc import Callable
from typing import Annotated, TypeVar

from fastapi import APIRouter, Depends, Query, Request, Response
from sqlalchemy.orm import Session
from starlette.concurrency import run_in_threadpool

from sallang.accounts.authentication import (
    AuthenticatedUser,
    BearerAuthorization,
    authenticate_user,
)
from sallang.context import AppContext, Context
from sallang.core.geography import Coordinate
from sallang.weather import service
from sallang.weather.grid import GridCell, require_grid_cell
from sallang.weather.schemas import ForecastResponse
from sallang.weather.storage import StoredFeed, load_feeds

POLL_INTERVAL_SECONDS = 0.05

Result = TypeVar("Result")

router = APIRouter(tags=["weather"])


async def _run_query(context: AppContext, query: Callable[[Session], Result]) -> Result:
    """Hold a database slot for one query. `DatabaseSession` would hold it while the route waits."""

    def run_in_session() -> Result:
        with context.database.create_read_session() as session:
            return query(session)

    async with context.database.request_semaphore:
        return await run_in_threadpool(run_in_session)


async def _wait_for_feeds(context: AppContext, cell: GridCell) -> list[StoredFeed]:
    """Poll the database, since the fetch may be running in another process."""
    get_current_time = context.services.clock.get_current_time
    while True:
        stored_feeds = await _run_query(
            context, lambda session: load_feeds(session, cell, get_current_time())
        )
        if not service.is_awaiting_fetch(stored_feeds, get_current_time()):
            return stored_feeds
        await asyncio.sleep(POLL_INTERVAL_SECONDS)


async def _authenticate_in_own_session(
    authorization: BearerAuthorization, request: Request
) -> AuthenticatedUser:
    return await _run_query(
        request.app.state.context,
        lambda session: authenticate_user(authorization, session, request),
    )


@router.get("/forecast", response_model=ForecastResponse)
async def get_forecast(
    coordinate: Annotated[Coordinate, Query()],
    user: Annotated[AuthenticatedUser, Depends(_authenticate_in_own_session)],
    context: Context,
) -> Response:
    """Compare five sources over 24 hours, and advise on walks."""
    current_time = context.services.clock.get_current_time()
    cell = require_grid_cell(coordinate, "query")
    stored_feeds = await _run_query(
        context, lambda session: load_feeds(session, cell, current_time)
    )
    is_refresh_needed = service.is_refresh_needed(stored_feeds, current_time)
    if is_refresh_needed:
        async with context.database.request_semaphore:
            await run_in_threadpool(
                service.request_refresh, context, cell, user.id, is_new_cell=not stored_feeds
            )
    if is_refresh_needed or service.is_awaiting_fetch(stored_feeds, current_time):
        stored_feeds = await _wait_for_feeds(context, cell)
    forecast = service.render_forecast(stored_feeds, current_time)
    return Response(forecast.json, media_type="application/json")
