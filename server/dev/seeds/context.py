from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy.orm import Session

from dev.settings import DevSettings
from sallang.context import AppContext


@dataclass(frozen=True)
class SeedContext:
    session: Session
    settings: DevSettings
    app_context: AppContext
    current_time: datetime


Seed = Callable[[SeedContext], None]
