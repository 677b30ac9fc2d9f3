"""Fetching of feeds, on first use and on schedule. No transaction is open during a fetch."""

import logging
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from functools import partial

from sqlalchemy import delete

from sallang.context import AppContext
from sallang.core.clock import to_seoul_date
from sallang.weather import quota, storage
from sallang.weather.feeds import FEED_POLICIES, fetch_feed
from sallang.weather.grid import GridCell
from sallang.weather.models import CellFeed, Feed, Provider, ProviderUsage
from sallang.weather.providers import WeatherProviderError

logger = logging.getLogger(__name__)

RECENT_USE_PERIOD = timedelta(hours=3)
RETENTION_PERIOD = timedelta(days=2)
# With a run every two minutes, this stays under Open-Meteo's 5,000 calls an hour.
MAX_CELLS_PER_RUN = 30
# A slow feed stops in time for the next run, which also refreshes the other feeds.
MAX_RUN_DURATION = timedelta(seconds=90)
# The rest of a quota is kept for guardians who are waiting for an answer.
SCHEDULED_QUOTA_SHARE = 0.8

# A pool per feed, so that a slow provider occupies only its own threads. Open-Meteo's free hosts
# refuse more than five pending requests per address, which is one for each of its feeds.
FETCH_EXECUTORS = {
    feed: ThreadPoolExecutor(2 if policy.provider is Provider.KMA else 1, feed)
    for feed, policy in FEED_POLICIES.items()
}


def refresh_claimed_feed(
    context: AppContext, cell: GridCell, feed: Feed, quota_share: float = 1
) -> bool:
    """Fetch and store one feed, and return whether that succeeded."""
    provider = FEED_POLICIES[feed].provider
    current_time = context.services.clock.get_current_time()
    call_limit = int(quota.get_daily_call_limit(context.settings, provider) * quota_share)
    with context.database.begin_transaction() as session:
        if not quota.reserve_call(session, provider, call_limit, current_time):
            logger.warning("%s was not fetched: %d daily calls are used.", feed, call_limit)
            storage.store_failure(session, cell, feed, current_time)
            return False
    try:
        series = fetch_feed(context.services, feed, cell, current_time)
    except WeatherProviderError as error:
        logger.warning("Fetching %s failed: %s", feed, error)
        with context.database.begin_transaction() as session:
            if error.is_daily_quota_exceeded:
                quota.exhaust_quota(session, context.settings, provider, current_time)
            storage.store_failure(session, cell, feed, current_time)
        return False
    with context.database.begin_transaction() as session:
        storage.store_success(session, cell, feed, series, current_time)
    return True


def _refresh_and_log_errors(context: AppContext, cell: GridCell, feed: Feed) -> None:
    try:
        refresh_claimed_feed(context, cell, feed)
    except Exception:
        # Nothing reads the future, so the executor would discard the exception.
        logger.exception("Refreshing %s failed.", feed)


def start_cell_refresh(context: AppContext, cell: GridCell) -> None:
    """Record the cell's use and start fetching its due feeds in the background."""
    current_time = context.services.clock.get_current_time()
    with context.database.begin_transaction() as session:
        storage.record_cell_use(session, cell, current_time)
        feeds = [feed for feed in Feed if storage.claim_feed(session, cell, feed, current_time)]
    for feed in feeds:
        FETCH_EXECUTORS[feed].submit(_refresh_and_log_errors, context, cell, feed)


def _refresh_due_cells(context: AppContext, feed: Feed) -> None:
    clock = context.services.clock
    start_time = clock.get_current_time()
    with context.database.begin_transaction() as session:
        cells = storage.list_due_cells(
            session, feed, start_time - RECENT_USE_PERIOD, MAX_CELLS_PER_RUN, start_time
        )
    for cell in cells:
        with context.database.begin_transaction() as session:
            is_claimed = storage.claim_feed(session, cell, feed, clock.get_current_time())
        if not is_claimed:
            continue
        refresh = FETCH_EXECUTORS[feed].submit(
            refresh_claimed_feed, context, cell, feed, SCHEDULED_QUOTA_SHARE
        )
        # After a failure the feed is not requested again until the next run.
        if not refresh.result() or clock.get_current_time() - start_time > MAX_RUN_DURATION:
            return


def refresh_forecasts(context: AppContext) -> None:
    """Refresh the due feeds of the cells in recent use, each feed in its own thread."""
    with ThreadPoolExecutor(len(Feed)) as executor:
        list(executor.map(partial(_refresh_due_cells, context), Feed))


def prune_forecasts(context: AppContext) -> None:
    cutoff_time = context.services.clock.get_current_time() - RETENTION_PERIOD
    with context.database.begin_transaction() as session:
        session.execute(delete(CellFeed).where(CellFeed.requested_at < cutoff_time))
        session.execute(delete(ProviderUsage).where(ProviderUsage.day < to_seoul_date(cutoff_time)))
