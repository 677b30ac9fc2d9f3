import pytest

from tests.factories.places import create_place


@pytest.fixture
def place(session):
    return create_place(session)
