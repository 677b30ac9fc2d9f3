"""Insertion of new places with COPY. A flush would build and parse a megabyte of SQL per batch."""

from collections.abc import Sequence
from typing import Any, cast

import psycopg
from sqlalchemy import Column, ColumnDefault, inspect
from sqlalchemy.orm import Session

from sallang.places.models import Place

# By attribute name. The database fills the identity and generated columns.
_COLUMNS = {
    name: column for name, column in inspect(Place).columns.items() if column.server_default is None
}
_COPY_SQL = f"COPY places ({', '.join(column.name for column in _COLUMNS.values())}) FROM STDIN"


def _list_values(places: Sequence[Place], name: str) -> list[Any]:
    """Return one attribute of each place, or the column's default where it is unset."""
    values = [vars(place).get(name) for place in places]
    default = _COLUMNS[name].default
    if not isinstance(default, ColumnDefault):
        return values
    create_default = default.arg if default.is_callable else lambda _context: default.arg
    return [create_default(None) if value is None else value for value in values]


def _convert_values(session: Session, column: Column[Any], values: list[Any]) -> list[Any]:
    dialect = session.get_bind().dialect
    convert_value = column.type.dialect_impl(dialect).bind_processor(dialect)
    return list(map(convert_value, values)) if convert_value else values


def insert_places(session: Session, places: Sequence[Place]) -> None:
    """Store `places`, whose derived columns are set. The instances do not join the session."""
    value_lists = [
        _convert_values(session, column, _list_values(places, name))
        for name, column in _COLUMNS.items()
    ]
    connection = cast(psycopg.Connection[Any], session.connection().connection.driver_connection)
    with connection.cursor() as cursor, cursor.copy(_COPY_SQL) as copy:
        for row in zip(*value_lists, strict=True):
            copy.write_row(row)
