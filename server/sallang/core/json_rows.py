"""Nested rows as JSON, so that one statement reads a whole response."""

from typing import Any

from sqlalchemy import ScalarSelect, func, literal_column, select

from sallang.core.rows import AnySelect


def aggregate_rows(statement: AnySelect) -> ScalarSelect[Any]:
    """Return a subquery whose value is the rows of `statement`, in order, as a list of dicts."""
    rows = statement.subquery()
    json_array = func.coalesce(func.json_agg(rows.table_valued()), literal_column("'[]'"))
    return select(json_array).scalar_subquery()
