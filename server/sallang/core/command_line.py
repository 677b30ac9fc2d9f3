"""What the CLI commands of every domain share."""

from collections.abc import Iterator
from contextlib import contextmanager

from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from sallang.core.database import Database, connect_database
from sallang.core.settings import DatabaseSettings, describe_settings_error


@contextmanager
def open_database() -> Iterator[Database]:
    """Yield the database at DATABASE_URL, or exit with a message that names the cause."""
    try:
        settings = DatabaseSettings()
    except ValidationError as error:
        raise SystemExit(describe_settings_error(error)) from None
    try:
        yield connect_database(settings.database_url)
    except OperationalError as error:
        raise SystemExit(f"The database at DATABASE_URL is unavailable: {error.orig}") from None
