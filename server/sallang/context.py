"""What routes and scheduled jobs receive from the entry point."""

from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request

from sallang.core.database import Database
from sallang.core.settings import Settings
from sallang.services import Services


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    database: Database
    services: Services


async def get_context(request: Request) -> AppContext:
    context: AppContext = request.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]
