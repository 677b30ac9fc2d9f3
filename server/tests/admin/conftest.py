import pytest

from tests.factories.admin import ModeratorClient
from tests.factories.places import create_place


@pytest.fixture
def moderator(app, session):
    return ModeratorClient(app, session, "mina")


@pytest.fixture
def place(session):
    return create_place(session)
