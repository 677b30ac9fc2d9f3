"""Fixtures of every test: a migrated database, the application and signed-in clients."""

import os
from datetime import datetime

import pytest
from fastapi.testclient import TestClient
from hypothesis import settings as hypothesis_settings
from sqlalchemy import text

from dev.application import create_dev_app
from dev.database import drop_database, prepare_database, replace_database_name
from dev.services import create_dev_services
from dev.settings import DevSettings
from sallang.context import AppContext
from sallang.core.clock import SEOUL_TIME_ZONE
from sallang.core.database import Database, create_database_engine
from sallang.metadata import load_metadata
from tests.factories.accounts import UserClient, create_user

# A Wednesday that is not a public holiday.
INITIAL_TIME = datetime(2027, 1, 13, 12, 0, tzinfo=SEOUL_TIME_ZONE)

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    url = replace_database_name(DevSettings().database_url, f"sallang_test_{os.getpid()}")
    prepare_database(url)
    yield url
    drop_database(url)


@pytest.fixture(scope="session")
def engine(database_url):
    engine = create_database_engine(database_url)
    yield engine
    engine.dispose()


@pytest.fixture(scope="session")
def read_only_engine(database_url):
    engine = create_database_engine(database_url, is_read_only=True)
    yield engine
    engine.dispose()


@pytest.fixture
def database(request, engine, read_only_engine):
    """One transaction that is rolled back, or the real pools for a test marked `commits`."""
    if request.node.get_closest_marker("commits"):
        yield Database(engine, read_only_engine)
        with engine.begin() as connection:
            connection.execute(text(f"TRUNCATE {', '.join(load_metadata().tables)}"))
    else:
        with engine.connect() as connection, connection.begin() as transaction:
            yield Database(connection, connection)
            transaction.rollback()


@pytest.fixture
def session(database):
    with database.create_write_session() as session:
        yield session


@pytest.fixture(scope="session")
def data_directory():
    directory = DevSettings().data_directory
    if directory is None:
        pytest.skip("DATA_DIR does not exist, and this test reads the real files.")
    return directory


@pytest.fixture
def settings(database_url, tmp_path):
    return DevSettings(
        database_url=database_url,
        public_url="http://testserver",
        media_directory=tmp_path / "media",
        rate_limit_multiplier=1,
    )


@pytest.fixture
def services(settings):
    services = create_dev_services(settings)
    services.clock.set_current_time(INITIAL_TIME)
    return services


@pytest.fixture
def clock(services):
    return services.clock


@pytest.fixture
def context(settings, database, services):
    return AppContext(settings, database, services)


@pytest.fixture(scope="session")
def shared_app(database_url):
    return create_dev_app(DevSettings(database_url=database_url))


@pytest.fixture
def app(shared_app, context):
    shared_app.state.context = context
    return shared_app


@pytest.fixture
def anonymous_client(app):
    return TestClient(app, client=("127.0.0.1", 50000))


@pytest.fixture
def sign_in(app, session, settings):
    """Return a function that creates a user and returns a client with their token."""

    def create_client(**user_fields):
        client = UserClient(app, session, settings, create_user(session, **user_fields))
        session.commit()
        return client

    return create_client


@pytest.fixture
def client(sign_in):
    return sign_in(nickname="코코엄마")


@pytest.fixture
def other_client(sign_in):
    return sign_in(nickname="루비언니")
