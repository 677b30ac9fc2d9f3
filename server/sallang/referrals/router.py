from fastapi import APIRouter

from sallang.accounts.authentication import CurrentUser
from sallang.core.database import DatabaseSession
from sallang.core.pagination import Page, Pagination
from sallang.core.routing import BlockingRoute
from sallang.referrals import service
from sallang.referrals.schemas import ReferralResponse

router = APIRouter(tags=["referrals"], route_class=BlockingRoute)


@router.get("/me/referrals")
def list_referrals(
    user: CurrentUser, session: DatabaseSession, page_request: Pagination
) -> Page[ReferralResponse]:
    """List the users who signed up with this user's code, newest first."""
    return service.list_referrals(session, user.id, page_request)
