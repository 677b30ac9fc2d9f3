"""Connection pools and the session of a request."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import AbstractContextManager
from typing import Annotated, Any

import psycopg
from fastapi import Depends, Request
from sqlalchemy import URL, Connection, Engine, create_engine, event, make_url
from sqlalchemy.orm import Session, sessionmaker
from starlette.concurrency import run_in_threadpool

MAX_CONCURRENT_REQUEST_SESSIONS = 16
MAX_BACKGROUND_CONNECTIONS = 8
CONNECT_TIMEOUT_SECONDS = 5
# The API has more write statements than psycopg's default of 100, so they would evict each other.
MAX_PREPARED_STATEMENTS = 500
READ_METHODS = frozenset({"GET", "HEAD"})

# JIT compilation takes longer than any of our queries.
CONNECTION_OPTIONS = "-c timezone=UTC -c jit=off"


def to_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def _enlarge_statement_cache(connection: psycopg.Connection[Any], _record: object) -> None:
    connection.prepared_max = MAX_PREPARED_STATEMENTS


def create_database_engine(database_url: str, *, is_read_only: bool = False) -> Engine:
    """Create a pool. A read-only pool autocommits, which saves BEGIN and ROLLBACK round trips."""
    engine = create_engine(
        to_driver_url(database_url),
        isolation_level="AUTOCOMMIT" if is_read_only else "READ COMMITTED",
        pool_size=MAX_CONCURRENT_REQUEST_SESSIONS,
        max_overflow=MAX_BACKGROUND_CONNECTIONS,
        pool_use_lifo=True,
        skip_autocommit_rollback=True,
        hide_parameters=True,
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "options": f"{CONNECTION_OPTIONS} -c default_transaction_read_only={is_read_only}",
        },
    )
    event.listen(engine, "connect", _enlarge_statement_cache)
    return engine


class Database:
    def __init__(self, write_bind: Engine | Connection, read_bind: Engine | Connection) -> None:
        # The join mode applies only to a `Connection` that is already in a transaction.
        self.create_write_session = sessionmaker(
            write_bind, expire_on_commit=False, join_transaction_mode="create_savepoint"
        )
        self.create_read_session = sessionmaker(read_bind, join_transaction_mode="create_savepoint")
        # Requests queue here and not in the pool, where they would occupy the worker threads
        # that the requests holding a connection need in order to finish.
        self.request_semaphore = asyncio.Semaphore(MAX_CONCURRENT_REQUEST_SESSIONS)

    def begin_transaction(self) -> AbstractContextManager[Session]:
        """Open a session that commits on exit, or rolls back on an exception."""
        return self.create_write_session.begin()


def connect_database(database_url: str) -> Database:
    return Database(
        write_bind=create_database_engine(database_url),
        read_bind=create_database_engine(database_url, is_read_only=True),
    )


async def get_session(request: Request) -> AsyncIterator[Session]:
    """Yield a read-only session for GET and HEAD, and one transaction for any other method.

    Dependencies without blocking I/O are `async`, which spares FastAPI a thread switch each.
    """
    database: Database = request.app.state.context.database
    async with database.request_semaphore:
        if request.method in READ_METHODS:
            with database.create_read_session() as session:
                yield session
            return
        session = database.create_write_session()
        try:
            yield session
            await run_in_threadpool(session.commit)
        except BaseException:
            await run_in_threadpool(session.close)
            raise


# The "function" scope ends the dependency, and so commits, before the response is sent.
DatabaseSession = Annotated[Session, Depends(get_session, scope="function")]
