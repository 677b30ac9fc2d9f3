"""The scheduled jobs of the weekly report."""

from datetime import timedelta

from sqlalchemy import delete, select

from sallang.context import AppContext
from sallang.core.clock import to_seoul_date
from sallang.notifications.models import NotificationKind
from sallang.notifications.queue import notify_users
from sallang.owners.models import PlaceViewCount
from sallang.places.models import IS_LISTED, Place

VIEW_COUNT_LIFETIME = timedelta(weeks=13)


def announce_weekly_reports(context: AppContext) -> None:
    """Notify the owner of each listed shop, once per calendar week."""
    current_time = context.services.clock.get_current_time()
    week_key = f"{to_seoul_date(current_time):%G-W%V}"
    shops = select(Place.id, Place.verified_owner_id).where(
        Place.verified_owner_id.is_not(None), IS_LISTED
    )
    with context.database.begin_transaction() as session:
        for shop in session.execute(shops).all():
            notify_users(
                session,
                [shop.verified_owner_id],
                NotificationKind.WEEKLY_REPORT,
                shop.id,
                current_time,
                occurrence_key=week_key,
            )


def prune_view_counts(context: AppContext) -> None:
    today = to_seoul_date(context.services.clock.get_current_time())
    is_expired = PlaceViewCount.day < today - VIEW_COUNT_LIFETIME
    with context.database.begin_transaction() as session:
        session.execute(delete(PlaceViewCount).where(is_expired))
