import pytest

from tests.factories.feed import create_post, get_region_code


@pytest.fixture
def region_code(session):
    return get_region_code(session)


@pytest.fixture
def post(client, region_code):
    return create_post(client, region_code)


@pytest.fixture
def trade(client, region_code):
    return create_post(client, region_code, category="trade", priceKrw=18_000)
