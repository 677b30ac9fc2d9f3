"""The /dev routes, which answer loopback clients only."""

import ipaddress
from http import HTTPStatus

from fastapi import APIRouter, Depends, Request

from dev.push_router import router as push_router
from dev.seeds.accounts import DemoAccount, restore_demo_credentials
from dev.services import StandIns
from dev.weather_router import router as weather_router
from sallang.context import Context
from sallang.core.clock import CurrentTime
from sallang.core.errors import ForbiddenError, NotFoundError
from sallang.core.pagination import Page
from sallang.core.schemas import ApiModel, RequestTime
from sallang.scheduler import JOBS


def is_loopback_client(request: Request) -> bool:
    return request.client is not None and ipaddress.ip_address(request.client.host).is_loopback


async def require_loopback_client(request: Request) -> None:
    if not is_loopback_client(request):
        raise ForbiddenError("loopback_only", "The /dev routes answer loopback clients only.")


router = APIRouter(prefix="/dev", dependencies=[Depends(require_loopback_client)])
router.include_router(push_router)
router.include_router(weather_router)


class ClockUpdate(ApiModel):
    current_time: RequestTime | None


@router.put("/clock", status_code=HTTPStatus.NO_CONTENT)
def set_clock(body: ClockUpdate, stand_ins: StandIns) -> None:
    stand_ins.clock.set_current_time(body.current_time)


@router.get("/accounts")
def list_demo_accounts(context: Context, current_time: CurrentTime) -> Page[DemoAccount]:
    """List the demo logins, after making each secret open its account again."""
    with context.database.begin_transaction() as session:
        return Page(items=restore_demo_credentials(session, current_time), next_cursor=None)


@router.post("/jobs/{job_name}", status_code=HTTPStatus.NO_CONTENT)
def run_job(job_name: str, context: Context) -> None:
    jobs_by_name = {job.name: job for job in JOBS}
    if job_name not in jobs_by_name:
        raise NotFoundError("job_not_found", f"job_name must be one of {sorted(jobs_by_name)}.")
    jobs_by_name[job_name].run(context)
