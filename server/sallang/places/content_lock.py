"""Locks a place before a row that belongs to it, the order of a merge and of a claim's approval."""

import uuid
from collections.abc import Mapping
from typing import Any

from sqlalchemy import CTE, Executable, bindparam, select
from sqlalchemy.orm import InstrumentedAttribute, Session

from sallang.core.rows import AnyRow
from sallang.places.models import Place


def build_place_lock(place_id_column: InstrumentedAttribute[uuid.UUID]) -> CTE:
    """Return the locked place of the row whose id is the `content_id` parameter."""
    place_id = select(place_id_column).filter_by(id=bindparam("content_id")).scalar_subquery()
    place = select(Place.id, Place.verified_owner_id).where(Place.id == place_id)
    return place.with_for_update(key_share=True).cte("locked_place")


def execute_under_place_lock(
    session: Session, statement: Executable, parameters: Mapping[str, Any]
) -> AnyRow | None:
    """Return the row of `statement`, which joins it to a `build_place_lock` on its place id.

    A merge can move the row while the statement waits for the lock. The second execution finds it.
    """
    connection = session.connection()
    return (
        connection.execute(statement, parameters).first()
        or connection.execute(statement, parameters).first()
    )
