import pytest

from tests.factories.dogs import create_dog


@pytest.fixture
def dog(session, client, other_client):
    return create_dog(session, client.user, [other_client.user])
