"""Bound parameters that keep a prepared statement from being planned on every execution."""

from typing import Any

from sqlalchemy import (
    ColumnElement,
    Integer,
    SQLColumnExpression,
    any_,
    bindparam,
    cast,
    literal_column,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.types import TypeEngine


def bind_opaque_parameter(name: str, value_type: TypeEngine[Any]) -> ColumnElement[Any]:
    """Hide the value from the planner, in a subquery.

    PostgreSQL replans for as long as a plan for the actual values looks cheaper than the generic
    one. Use this where one plan suits every value and planning takes longer than execution.
    """
    return select(bindparam(name, type_=value_type).label("value")).scalar_subquery()


def build_range_condition(
    column: SQLColumnExpression[Any], min_name: str, max_name: str, value_type: TypeEngine[Any]
) -> ColumnElement[bool]:
    return column.between(
        bind_opaque_parameter(min_name, value_type), bind_opaque_parameter(max_name, value_type)
    )


def build_membership_condition(
    column: SQLColumnExpression[Any], name: str, item_type: TypeEngine[Any]
) -> ColumnElement[bool]:
    # Without the cast, ANY compares with the subquery's rows and not with the array's items.
    array_type = ARRAY(item_type)
    return column == any_(cast(bind_opaque_parameter(name, array_type), array_type))


def inline_integer(value: int) -> ColumnElement[int]:
    """Write a constant into the SQL. As a parameter, it would be converted for every row."""
    return literal_column(str(value), Integer)
