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
from sqlalchemy import bindparam, select, true
from sqlalchemy.orm import Session

from sallang.accounts.authentication import (
    BearerAuthorization,
    create_revoked_token_error,
    load_authenticated_user,
    verify_token,
)
from sallang.accounts.models import Credential
from sallang.core.database import DatabaseSession
from sallang.core.rows import AnyRow, AnySelect


@lru_cache(maxsize=64)
def add_credential_guard(statement: AnySelect) -> AnySelect:
    """The result has no row for a revoked credential, and a row of nulls for an empty match.

    A join without a condition runs as a nested loop, which keeps the order of `statement`.
    """
    rows = statement.add_columns(true().label("is_present")).subquery("guarded")
    return (
        select(rows)
        .outerjoin_from(Credential, rows, true())
        .where(Credential.id == bindparam("credential_id"))
    )


@dataclass(frozen=True)
class GuardedReader:
    session: Session
    credential_id: uuid.UUID

    def require_credential(self) -> None:
        load_authenticated_user(self.session, self.credential_id)

    def fetch_rows(self, statement: AnySelect, parameters: Mapping[str, Any]) -> Sequence[AnyRow]:
        """Run `statement`, or raise a 401. Each row has one more column than `statement`."""
        guarded_parameters = {**parameters, "credential_id": self.credential_id}
        connection = self.session.connection()
        rows = connection.execute(add_credential_guard(statement), guarded_parameters).all()
        if not rows:
            raise create_revoked_token_error()
        return rows if rows[0].is_present else []


async def create_guarded_reader(
    authorization: BearerAuthorization, session: DatabaseSession, request: Request
) -> GuardedReader:
    return GuardedReader(session, verify_token(authorization, request))


AuthenticatedReader = Annotated[GuardedReader, Depends(create_guarded_reader)]
