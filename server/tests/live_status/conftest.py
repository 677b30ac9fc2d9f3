import pytest

from tests.factories.dogs import create_dog


@pytest.fixture
def dog(session, client, other_client):
    return create_dog(session, client.user, carers=[other_client.user])


@pytest.fixture
def sender(services):
    return services.live_status_sender


@pytest.fixture
def add_entry(dog, clock):
    def post_entry(author, entry_type="pee"):
        body = {"dogId": str(dog.id), "type": entry_type, "at": str(clock.get_current_time())}
        return author.post("/log", json=body).raise_for_status().json()

    return post_entry
