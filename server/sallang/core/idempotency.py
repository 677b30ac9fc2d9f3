"""Creation that a client can retry: a repeated `id` adds no row.

A user whose response was lost may edit the form before the retry. The creation of a form's content
therefore applies a repeated request to the stored row, with `upsert_once` or its update function.
"""

import uuid
from functools import cache
from typing import Any, TypeVar

from pydantic import Field
from sqlalchemy import Executable
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from sallang.core.errors import ConflictError
from sallang.core.models import Entity
from sallang.core.schemas import ApiModel

EntityT = TypeVar("EntityT", bound=Entity)


class CreationRequest(ApiModel):
    id: uuid.UUID = Field(default_factory=uuid.uuid4)


@cache
def build_insert(model: type[Entity]) -> Executable:
    statement = insert(model).on_conflict_do_nothing().returning(model)
    # The default strategy for separate parameters is the slower one for bulk inserts.
    return statement.execution_options(dml_strategy="orm")


def insert_once(
    session: Session,
    model: type[EntityT],
    values: dict[str, Any],
    *,
    owner_column: str,
    conflict_code: str = "conflict",
) -> tuple[EntityT, bool]:
    """Insert `values` and return the row, and whether this call created it.

    Raises `ConflictError(conflict_code)` if another unique constraint rejects the row, or if the
    stored row with that `id` has a different value in `owner_column`.
    """
    parameters = {model.__mapper__.columns[name].name: value for name, value in values.items()}
    created_row: EntityT | None = session.scalar(build_insert(model), parameters)
    if created_row is not None:
        return created_row, True
    stored_row = session.get(model, values["id"])
    if stored_row is None or getattr(stored_row, owner_column) != values[owner_column]:
        raise ConflictError(conflict_code, f"The {model.__name__} conflicts with a stored one.")
    return stored_row, False


def overwrite_row(session: Session, row: Entity, values: dict[str, Any]) -> None:
    """Assign `values` except `created_at`. Raises `ConflictError` if a foreign key would change."""
    for name, value in values.items():
        if row.__mapper__.columns[name].foreign_keys and getattr(row, name) != value:
            raise ConflictError("conflict", f"The row with the id {row.id} has another {name}.")
        if name != "created_at":
            setattr(row, name, value)
    session.flush()


def upsert_once(
    session: Session,
    model: type[EntityT],
    values: dict[str, Any],
    *,
    owner_column: str,
    conflict_code: str = "conflict",
) -> tuple[EntityT, bool]:
    """Like `insert_once`, but a repeated `id` overwrites the stored row with `values`."""
    row, is_created = insert_once(
        session, model, values, owner_column=owner_column, conflict_code=conflict_code
    )
    if not is_created:
        overwrite_row(session, row, values)
    return row, is_created
