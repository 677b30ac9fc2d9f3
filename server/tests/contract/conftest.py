import shutil
import sqlite3
from concurrent.futures import Executor
from contextlib import closing, contextmanager

import pytest

from dev.services import create_dev_services
from dev.settings import DevSettings
from sallang.context import AppContext
from sallang.core.database import Database
from sallang.weather.refresh import FETCH_EXECUTORS
from tests.conftest import INITIAL_TIME
from tests.contract.dataset import Dataset


class SynchronousExecutor(Executor):
    def submit(self, function, *arguments):
        function(*arguments)


def create_tile_bundle(path):
    with closing(sqlite3.connect(path)) as connection:
        connection.executescript("""
            CREATE TABLE metadata (name, value);
            INSERT INTO metadata VALUES ('format', 'webp');
            CREATE TABLE tiles (zoom_level, tile_column, tile_row, tile_data);
            INSERT INTO tiles VALUES (6, 54, 39, x'01');
        """)
    return path


@pytest.fixture(scope="module")
def connection(engine):
    with engine.connect() as connection, connection.begin() as transaction:
        yield connection
        transaction.rollback()


@pytest.fixture(scope="module")
def shared_dataset(shared_app, connection, database_url, tmp_path_factory):
    directory = tmp_path_factory.mktemp("contract")
    settings = DevSettings(
        database_url=database_url,
        media_directory=directory / "media",
        tile_bundle_path=create_tile_bundle(directory / "tiles.mbtiles"),
    )
    services = create_dev_services(settings)
    services.clock.set_current_time(INITIAL_TIME)
    database = Database(connection, connection)
    shared_app.state.context = AppContext(settings, database, services)
    with database.create_write_session() as session, pytest.MonkeyPatch.context() as monkeypatch:
        # Background threads cannot share the one connection.
        for feed in FETCH_EXECUTORS:
            monkeypatch.setitem(FETCH_EXECUTORS, feed, SynchronousExecutor())
        dataset = Dataset(shared_app, session)
        dataset.populate()
        session.commit()
        yield dataset


@pytest.fixture(scope="module")
def discard_changes(connection):
    """Return a context manager that rolls back what its block writes."""

    @contextmanager
    def open_savepoint():
        connection.exec_driver_sql("SAVEPOINT discarded")
        try:
            yield
        finally:
            # `begin_nested` does not release after a rollback, so each use would keep a lock.
            connection.exec_driver_sql("ROLLBACK TO discarded; RELEASE discarded")

    return open_savepoint


@pytest.fixture
def dataset(shared_dataset, discard_changes, monkeypatch, tmp_path):
    # A rollback does not restore deleted files.
    settings = shared_dataset.app.state.context.settings
    media_directory = shutil.copytree(settings.media_directory, tmp_path / "media")
    monkeypatch.setattr(settings, "media_directory", media_directory)
    with discard_changes():
        yield shared_dataset
