"""Reads that check the token's revocation inside their own statement.

`CurrentUser` costs a query. The map and the search run on every pan and keystroke and need no user,
so they take an `AuthenticatedReader` instead.
"""

import uuid
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from functools import lru_cache
from typing import Annotated, Any

from fastapi import Depends, Request
from sqlalchemy import Row, Select, bindparam, exists
from sqlalchemy.orm import Session

from sallang.accounts.authentication import (
    BearerAuthorization,
    load_authenticated_user,
    verify_token,
)
from sallang.accounts.models import Credential
from sallang.core.database import DatabaseSession

AnySelect = Select[*tuple[Any, ...]]


@lru_cache(maxsize=64)
def add_credential_guard(statement: AnySelect) -> AnySelect:
    return statement.where(exists().where(Credential.id == bindparam("credential_id")))


@dataclass(frozen=True)
class GuardedReader:
    session: Session
    credential_id: uuid.UUID

    def require_credential(self) -> None:
        load_authenticated_user(self.session, self.credential_id)

    def fetch_rows(
        self, statement: AnySelect, parameters: Mapping[str, Any]
    ) -> Sequence[Row[*tuple[Any, ...]]]:
        """Run `statement`, or raise a 401. A false WHERE clause must leave it without rows."""
        guarded_parameters = {**parameters, "credential_id": self.credential_id}
        connection = self.session.connection()
        rows = connection.execute(add_credential_guard(statement), guarded_parameters).all()
        if not rows:
            self.require_credential()
        return rows


async def create_guarded_reader(
    authorization: BearerAuthorization, session: DatabaseSession, request: Request
) -> GuardedReader:
    return GuardedReader(session, verify_token(authorization, request))


AuthenticatedReader = Annotated[GuardedReader, Depends(create_guarded_reader)]
