import uuid
from typing import Protocol


class Author(Protocol):
    """The user who publishes content, with the nickname that its response shows."""

    @property
    def id(self) -> uuid.UUID: ...

    @property
    def nickname(self) -> str | None: ...
