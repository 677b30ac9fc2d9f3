"""What a domain declares for each kind of notification."""

import uuid
from collections.abc import Callable, Collection, Mapping
from dataclasses import dataclass

from sqlalchemy.orm import Session

from sallang.accounts.models import Language
from sallang.notifications.models import NotificationGroup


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
