import pytest

from tests.factories.owners import set_owner
from tests.factories.places import create_place


@pytest.fixture
def place(session):
    return create_place(session)


@pytest.fixture
def owner_client(sign_in, session, place):
    """The client of the verified owner of `place`."""
    client = sign_in(nickname="마루사장")
    set_owner(session, place, client.user)
    return client
