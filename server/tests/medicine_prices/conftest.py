import pytest

from sallang.places.enums import Category
from tests.factories.places import create_place


@pytest.fixture
def pharmacy(session):
    return create_place(session, name="콩콩 약국", category=Category.PHARMACY)
