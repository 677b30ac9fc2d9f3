"""What a domain declares for each kind of notification."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass
from typing import Any

from sallang.accounts.models import Language
from sallang.core.rows import AnySelect
from sallang.notifications.models import NotificationGroup

EXCERPT_LENGTH = 60

# A row of a `subject_statement` as JSON, so its ids, enums and times are strings.
Subject = Mapping[str, Any]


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
    # Selects the row of `Notification.subject_id`. A subject without one, because it was deleted
    # or hidden, is neither listed nor pushed.
    subject_statement: AnySelect
    build_content: Callable[[Subject], NotificationContent]
