import pytest

from sallang.lost_reports.jobs import process_open_reports
from tests.factories.dogs import create_dog
from tests.factories.lost_reports import file_report
from tests.factories.notifications import deliver_pushes, register_phone
from tests.factories.places import SEONGSU, create_regions


@pytest.fixture
def dog(session, client, other_client):
    """A dog that `client` owns, with `other_client` as a carer."""
    create_regions(session)
    return create_dog(session, client.user, carers=[other_client.user])


@pytest.fixture
def report(client, dog):
    return file_report(client, dog)


@pytest.fixture
def neighbor(sign_in):
    neighbor = sign_in(nickname="두부아빠", home_area=SEONGSU)
    register_phone(neighbor)
    return neighbor


@pytest.fixture
def run_workers(context):
    """Return a function that runs the queue workers and returns all recorded pushes."""

    def run_queue_workers():
        process_open_reports(context)
        return deliver_pushes(context)

    return run_queue_workers
