"""Reads and writes that bypass the ORM, whose entities cost more than most of our statements."""

import uuid
from collections.abc import Mapping
from functools import cache
from operator import attrgetter
from typing import Any, TypeVar

from sqlalchemy import Row, Select, Update, bindparam, update
from sqlalchemy.orm import Session

from sallang.core.models import Entity
from sallang.core.pagination import Page, PageRequest, create_page, paginate_statement
from sallang.core.schemas import ApiModel

AnyRow = Row[*tuple[Any, ...]]
AnySelect = Select[*tuple[Any, ...]]
ItemT = TypeVar("ItemT", bound=ApiModel)


def read_page(
    session: Session,
    statement: AnySelect,
    parameters: Mapping[str, Any],
    page_request: PageRequest,
    item_type: type[ItemT],
    *,
    timestamp_key: str = "created_at",
    is_oldest_first: bool = False,
) -> Page[ItemT]:
    """Return one page of `statement`, whose columns have the names of `item_type`'s fields."""
    columns = statement.selected_columns
    page_statement = paginate_statement(
        statement, page_request, columns[timestamp_key], columns.id, is_oldest_first=is_oldest_first
    )
    result = session.connection().execute(page_statement, parameters)
    keys = list(result.keys())
    items = [item_type.model_validate(dict(zip(keys, row, strict=True))) for row in result.all()]
    return create_page(items, page_request, attrgetter(timestamp_key, "id"))


@cache
def build_update(model: type[Entity]) -> Update:
    return update(model).where(model.id == bindparam("row_id"))


def update_row(
    session: Session, model: type[Entity], row_id: uuid.UUID, values: Mapping[str, Any]
) -> None:
    """Store `values` by column name. An instance that `session` has loaded keeps its old ones."""
    session.connection().execute(build_update(model), {**values, "row_id": row_id})


def is_different(row: AnyRow, values: Mapping[str, Any]) -> bool:
    return any(getattr(row, name) != value for name, value in values.items())
