import pytest

from tests.factories.dogs import create_dog


@pytest.fixture
def dog(session, client, other_client):
    return create_dog(session, client.user, [other_client.user])


@pytest.fixture
def post_entry(dog, clock):
    def send_request(client, **fields):
        body = {"dogId": str(dog.id), "type": "pee", "at": clock.get_current_time().isoformat()}
        return client.post("/log", json=body | fields)

    return send_request
