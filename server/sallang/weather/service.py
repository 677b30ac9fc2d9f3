"""Reading of a cell's forecast."""

import uuid
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import lru_cache

from sallang.context import AppContext
from sallang.core.rate_limits import RateLimit, enforce_rate_limit
from sallang.weather.forecast import build_forecast
from sallang.weather.grid import GridCell
from sallang.weather.models import Feed
from sallang.weather.readings import decode_series, get_start_of_hour
from sallang.weather.refresh import start_cell_refresh
from sallang.weather.schemas import ForecastResponse
from sallang.weather.storage import StoredFeed, load_feeds

# Each new cell spends the providers' quotas, which all users share.
NEW_CELL_LIMIT = RateLimit("new forecast cells", 20, timedelta(hours=1))
USE_RECORDING_INTERVAL = timedelta(minutes=30)
MAX_FETCH_WAIT = timedelta(seconds=1.5)
MAX_CACHED_FORECASTS = 256


@dataclass(frozen=True)
class RenderedForecast:
    response: ForecastResponse
    json: str


def is_refresh_needed(stored_feeds: list[StoredFeed], current_time: datetime) -> bool:
    return not stored_feeds or any(
        feed.is_due or current_time - feed.requested_at > USE_RECORDING_INTERVAL
        for feed in stored_feeds
    )


def request_refresh(
    context: AppContext, cell: GridCell, user_id: uuid.UUID, *, is_new_cell: bool
) -> None:
    if is_new_cell:
        current_time = context.services.clock.get_current_time()
        with context.database.create_write_session() as session:
            enforce_rate_limit(
                session, context.settings, NEW_CELL_LIMIT, str(user_id), current_time
            )
    start_cell_refresh(context, cell)


def is_awaiting_fetch(stored_feeds: list[StoredFeed], current_time: datetime) -> bool:
    """The wait counts from the start of the fetch, so a slow one delays only the first requests."""
    return any(
        feed.is_fetching and not feed.payload and current_time - feed.attempted_at < MAX_FETCH_WAIT
        for feed in stored_feeds
    )


@lru_cache(maxsize=MAX_CACHED_FORECASTS)
def _render_payloads(
    payloads: tuple[tuple[Feed, bytes], ...], current_hour: datetime, is_pending: bool
) -> RenderedForecast:
    series_by_feed = {feed: decode_series(payload) for feed, payload in payloads}
    response = build_forecast(series_by_feed, current_hour, is_pending=is_pending)
    return RenderedForecast(response, response.model_dump_json())


def render_forecast(stored_feeds: list[StoredFeed], current_time: datetime) -> RenderedForecast:
    return _render_payloads(
        tuple((feed.feed, feed.payload) for feed in stored_feeds if feed.payload),
        get_start_of_hour(current_time),
        any(feed.is_fetching for feed in stored_feeds),
    )


def get_stored_forecast(context: AppContext, cell: GridCell) -> ForecastResponse:
    """Return what is stored without waiting. A cell that a user has requested stays in use."""
    current_time = context.services.clock.get_current_time()
    with context.database.create_read_session() as session:
        stored_feeds = load_feeds(session, cell, current_time)
    if stored_feeds and is_refresh_needed(stored_feeds, current_time):
        start_cell_refresh(context, cell)
    return render_forecast(stored_feeds, current_time).response
