"""Creation that a client can retry: a repeated `id` returns the stored row and adds nothing."""

import uuid
from typing import Any, TypeVar

from pydantic import Field
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from sallang.core.errors import ConflictError
from sallang.core.models import Entity
from sallang.core.schemas import ApiModel

EntityT = TypeVar("EntityT", bound=Entity)


class CreationRequest(ApiModel):
    id: uuid.UUID = Field(default_factory=uuid.uuid4)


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
    statement = insert(model).on_conflict_do_nothing().returning(model)
    if created_row := session.scalar(statement.values(values)):
        return created_row, True
    stored_row = session.get(model, values["id"])
    if stored_row is None or getattr(stored_row, owner_column) != values[owner_column]:
        raise ConflictError(conflict_code, f"The {model.__name__} conflicts with a stored one.")
    return stored_row, False
