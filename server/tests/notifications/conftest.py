import pytest

from sallang.notifications.models import NotificationKind
from sallang.notifications.queue import notify_users
from tests.factories.places import create_place


@pytest.fixture
def notify(session, clock):
    """Return a function that sends a shop's weekly report to the clients, and returns the shop."""

    def notify_clients(*clients, shop=None, **options):
        recipient_ids = [client.user.id for client in clients]
        shop = shop or create_place(session, name="마루", verified_owner_id=recipient_ids[0])
        kind = NotificationKind.WEEKLY_REPORT
        notify_users(session, recipient_ids, kind, shop.id, clock.get_current_time(), **options)
        session.commit()
        return shop

    return notify_clients
