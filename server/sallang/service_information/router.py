from fastapi import APIRouter

from sallang.context import Context
from sallang.core.schemas import ApiModel

router = APIRouter(tags=["service information"])


class Operator(ApiModel):
    """A field is null when its setting is absent."""

    name: str | None
    contact_email: str | None


@router.get("/operator")
async def get_operator(context: Context) -> Operator:
    """Name who runs this server. The legal texts show it before sign-in, so it needs no token."""
    settings = context.settings
    return Operator(name=settings.operator_name, contact_email=settings.contact_email)
