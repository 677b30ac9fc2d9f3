"""Creation and migration of the dev, test and benchmark databases."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from psycopg.rows import TupleRow
from sqlalchemy import make_url

from sallang.core.database import CONNECT_TIMEOUT_SECONDS

ALEMBIC_CONFIG_PATH = Path(__file__).resolve().parents[1] / "alembic.ini"


class DatabaseSetupError(Exception):
    """The message is one sentence that says what to do."""


def get_database_name(database_url: str) -> str:
    database_name = make_url(database_url).database
    if not database_name:
        raise DatabaseSetupError("DATABASE_URL must end with a database name.")
    return database_name


def replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


@contextmanager
def connect_to_server(database_url: str) -> Iterator[psycopg.Connection[TupleRow]]:
    try:
        connection = psycopg.connect(
            database_url,
            dbname="postgres",
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
        )
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0].rpartition(": ")[2].strip()
        raise DatabaseSetupError(
            f"Cannot connect to PostgreSQL at {make_url(database_url)} ({cause}): "
            "start the server, or set DATABASE_URL."
        ) from error
    with connection:
        yield connection


def create_database_if_missing(database_url: str) -> None:
    database_name = get_database_name(database_url)
    with connect_to_server(database_url) as connection:
        postgis_query = "SELECT 1 FROM pg_available_extensions WHERE name = 'postgis'"
        if not connection.execute(postgis_query).fetchone():
            raise DatabaseSetupError(
                f"PostgreSQL at {make_url(database_url)} has no PostGIS: "
                "install the PostGIS package for that server."
            )
        database_query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if not connection.execute(database_query, [database_name]).fetchone():
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(database_name)))


def drop_database(database_url: str) -> None:
    with connect_to_server(database_url) as connection:
        statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
        connection.execute(statement.format(sql.Identifier(get_database_name(database_url))))


def create_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


def prepare_database(database_url: str) -> None:
    try:
        create_database_if_missing(database_url)
    except psycopg.errors.InsufficientPrivilege as error:
        raise DatabaseSetupError(
            "The role in DATABASE_URL cannot create a database: use a superuser role."
        ) from error
    command.upgrade(create_alembic_config(database_url), "head")
