from datetime import timedelta
from http import HTTPStatus

from fastapi import APIRouter, Request

from sallang.accounts import credentials, service
from sallang.accounts.authentication import CurrentUser
from sallang.accounts.schemas import (
    NicknameRequest,
    Profile,
    ProfileUpdate,
    RecoveryCodeResponse,
    RecoveryRequest,
    RecoveryResponse,
    SessionRequest,
    SessionResponse,
)
from sallang.accounts.tokens import issue_token
from sallang.context import Context
from sallang.core.clock import CurrentTime
from sallang.core.database import DatabaseSession
from sallang.core.rate_limits import (
    RateLimit,
    consume_rate_limit,
    get_client_network,
    limit_per_address,
)
from sallang.core.routing import BlockingRoute
from sallang.referrals.service import apply_referral_code

ACCOUNT_CREATION_LIMIT = RateLimit("account_creation", 20, timedelta(hours=1))
ACCOUNT_RECOVERY_LIMIT = RateLimit("account_recovery", 10, timedelta(hours=1))

router = APIRouter(tags=["accounts"], route_class=BlockingRoute)


@router.post("/auth/session")
def create_session(
    body: SessionRequest,
    request: Request,
    session: DatabaseSession,
    context: Context,
    current_time: CurrentTime,
) -> SessionResponse:
    """Sign in. An unknown device secret creates an account."""
    credential = credentials.find_credential(session, body.device_secret)
    if credential is None:
        client_network = get_client_network(request)
        consume_rate_limit(
            session, context.settings, ACCOUNT_CREATION_LIMIT, client_network, current_time
        )
        credential = credentials.create_account(session, body.device_secret, current_time)
    return SessionResponse(token=issue_token(credential.id, context.settings.secret_key))


@router.delete("/auth/session", status_code=HTTPStatus.NO_CONTENT)
def delete_session(user: CurrentUser, session: DatabaseSession) -> None:
    """Sign out, which revokes this phone's device secret and its tokens."""
    credentials.revoke_credential(session, user.credential_id)


@router.post("/auth/recovery", dependencies=[limit_per_address(ACCOUNT_RECOVERY_LIMIT)])
def recover_account(
    body: RecoveryRequest, session: DatabaseSession, context: Context, current_time: CurrentTime
) -> RecoveryResponse:
    """Move the account to this phone, and revoke its other phones."""
    credential, recovery_code = credentials.recover_account(
        session, body.recovery_code, body.device_secret, current_time
    )
    token = issue_token(credential.id, context.settings.secret_key)
    return RecoveryResponse(token=token, recovery_code=recovery_code)


@router.post("/me/recovery-code", status_code=HTTPStatus.CREATED)
def create_recovery_code(user: CurrentUser, session: DatabaseSession) -> RecoveryCodeResponse:
    """Issue a recovery code, which invalidates the previous one."""
    return RecoveryCodeResponse(recovery_code=credentials.replace_recovery_code(session, user.id))


@router.get("/me")
def get_profile(user: CurrentUser, session: DatabaseSession) -> Profile:
    return Profile.model_validate(service.load_user(session, user.id))


@router.patch("/me")
def update_profile(body: ProfileUpdate, user: CurrentUser, session: DatabaseSession) -> Profile:
    return Profile.model_validate(service.update_profile(session, user.id, body))


@router.post("/me/nickname")
def set_nickname(
    body: NicknameRequest, user: CurrentUser, session: DatabaseSession, current_time: CurrentTime
) -> Profile:
    """Set the nickname. Only a user's first nickname can come with a `referralCode`."""
    if body.referral_code:
        apply_referral_code(session, user.id, body.referral_code, current_time)
    return Profile.model_validate(service.set_nickname(session, user.id, body.nickname))
