import os

import pytest
from alembic import command

from dev.database import (
    create_alembic_config,
    create_database_if_missing,
    drop_database,
    replace_database_name,
)
from sallang.core.database import create_database_engine


@pytest.fixture
def migration_url(database_url):
    url = replace_database_name(database_url, f"sallang_migration_{os.getpid()}")
    create_database_if_missing(url)
    yield url
    drop_database(url)


@pytest.fixture
def upgrade_database(migration_url):
    return lambda revision: command.upgrade(create_alembic_config(migration_url), revision)


@pytest.fixture
def connection(migration_url):
    """An autocommitting connection to a database that starts with no revision."""
    engine = create_database_engine(migration_url)
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        yield connection
    engine.dispose()
