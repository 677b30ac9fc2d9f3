"""Every router of the API."""

from sallang.accounts.router import router as accounts_router

ROUTERS = [
    accounts_router,
]
