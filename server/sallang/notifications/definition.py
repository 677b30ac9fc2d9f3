"""What a domain declares for each kind of notification."""

import uuid
from collections.abc import Callable, Collection, Mapping
from dataclasses import dataclass
from typing import Any

from sqlalchemy import ColumnElement, Executable, Result, SQLColumnExpression, Uuid
from sqlalchemy.orm import Session

from sallang.accounts.models import Language
from sallang.core.sql_parameters import build_membership_condition
from sallang.notifications.models import NotificationGroup

EXCERPT_LENGTH = 60


@dataclass(frozen=True)
class NotificationText:
    title: str
    body: str


@dataclass(frozen=True)
class NotificationContent:
    # The app's deep link without its scheme, such as "lost-reports/<id>".
    path: str
    korean: NotificationText
    english: NotificationText
    # An outdated notification stays in the inbox and is no longer pushed.
    is_outdated: bool = False

    def get_text(self, language: Language) -> NotificationText:
        return self.korean if language is Language.KOREAN else self.english


@dataclass(frozen=True)
class NotificationDefinition:
    group: NotificationGroup
    # Maps subject ids to their current content. A subject that is left out, because it was
    # deleted or hidden, is neither listed nor pushed.
    load_contents: Callable[
        [Session, Collection[uuid.UUID]], Mapping[uuid.UUID, NotificationContent]
    ]


def is_requested_subject(id_column: SQLColumnExpression[uuid.UUID]) -> ColumnElement[bool]:
    """Match the ids given to `execute_for_subjects`. An IN list is planned anew for each length."""
    return build_membership_condition(id_column, "subject_ids", Uuid())


def execute_for_subjects(
    session: Session, statement: Executable, subject_ids: Collection[uuid.UUID]
) -> Result[*tuple[Any, ...]]:
    return session.connection().execute(statement, {"subject_ids": list(subject_ids)})
