"""Keyset pagination on a timestamp and an id."""

import uuid
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import lru_cache
from typing import Annotated, Any, Generic, TypeVar, cast

from fastapi import Depends, Query
from sqlalchemy import Select, SQLColumnExpression, tuple_

from sallang.core.schemas import ApiModel
from sallang.core.sql_parameters import inline_integer

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MICROSECOND = timedelta(microseconds=1)
CURSOR_PATTERN = r"^[0-9]{1,16}_[0-9a-f]{32}$"

ItemT = TypeVar("ItemT")
SelectT = TypeVar("SelectT", bound=Select[*tuple[Any, ...]])
SortKey = tuple[datetime, uuid.UUID]


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class PageRequest:
    limit: int = DEFAULT_PAGE_SIZE
    last_sort_key: SortKey | None = None


def encode_cursor(sort_key: SortKey) -> str:
    timestamp, row_id = sort_key
    return f"{(timestamp - EPOCH) // MICROSECOND}_{row_id.hex}"


def decode_cursor(cursor: str) -> SortKey:
    microseconds, row_id = cursor.split("_")
    return EPOCH + int(microseconds) * MICROSECOND, uuid.UUID(row_id)


async def get_page_request(
    cursor: Annotated[str | None, Query(pattern=CURSOR_PATTERN)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    return PageRequest(limit, decode_cursor(cursor) if cursor else None)


Pagination = Annotated[PageRequest, Depends(get_page_request)]


# SQLAlchemy analyses each new statement object, which takes longer than running most of ours.
@lru_cache(maxsize=256)
def order_and_limit(
    statement: Select[*tuple[Any, ...]],
    timestamp_column: SQLColumnExpression[datetime],
    id_column: SQLColumnExpression[uuid.UUID],
    page_size: int,
    is_oldest_first: bool,
) -> Select[*tuple[Any, ...]]:
    # With LIMIT as a parameter, PostgreSQL plans the statement again on every execution.
    statement = statement.limit(inline_integer(page_size + 1))
    if is_oldest_first:
        return statement.order_by(timestamp_column, id_column)
    return statement.order_by(timestamp_column.desc(), id_column.desc())


def paginate_statement(
    statement: SelectT,
    page_request: PageRequest,
    timestamp_column: SQLColumnExpression[datetime],
    id_column: SQLColumnExpression[uuid.UUID],
    *,
    is_oldest_first: bool = False,
) -> SelectT:
    """Order and limit `statement`. It selects one extra row, which `create_page` consumes."""
    page_statement = cast(
        SelectT,
        order_and_limit(
            statement, timestamp_column, id_column, page_request.limit, is_oldest_first
        ),
    )
    if page_request.last_sort_key is None:
        return page_statement
    sort_key, last_sort_key = tuple_(timestamp_column, id_column), page_request.last_sort_key
    return page_statement.where(
        sort_key > last_sort_key if is_oldest_first else sort_key < last_sort_key
    )


def create_page(
    items: Sequence[ItemT], page_request: PageRequest, get_sort_key: Callable[[ItemT], SortKey]
) -> Page[ItemT]:
    page_items = list(items[: page_request.limit])
    has_next_page = len(items) > page_request.limit
    next_cursor = encode_cursor(get_sort_key(page_items[-1])) if has_next_page else None
    return Page(items=page_items, next_cursor=next_cursor)
