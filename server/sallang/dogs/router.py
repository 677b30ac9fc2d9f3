import uuid
from datetime import timedelta
from http import HTTPStatus

from fastapi import APIRouter, Request

from sallang.accounts.authentication import CurrentUser
from sallang.context import Context
from sallang.core.clock import CurrentTime
from sallang.core.database import DatabaseSession
from sallang.core.pagination import Page, Pagination
from sallang.core.rate_limits import (
    RateLimit,
    consume_rate_limit,
    enforce_rate_limit,
    get_client_network,
)
from sallang.core.routing import BlockingRoute
from sallang.dogs import care_team, invites, service
from sallang.dogs.schemas import (
    DogCreation,
    DogFields,
    DogIdFilter,
    DogResponse,
    InviteAcceptance,
    InviteCreation,
    InviteResponse,
    MemberResponse,
    OwnershipTransfer,
)

INVITE_CREATION_LIMIT = RateLimit("invite_creation", 30, timedelta(days=1))
INVITE_GUESS_USER_LIMIT = RateLimit("invite_guess_per_user", 10, timedelta(hours=1))
INVITE_GUESS_ADDRESS_LIMIT = RateLimit("invite_guess_per_address", 60, timedelta(hours=1))


router = APIRouter(tags=["dogs"], route_class=BlockingRoute)


@router.get("/dogs")
def list_dogs(user: CurrentUser, session: DatabaseSession) -> Page[DogResponse]:
    """List every dog whose care team the user is in, on one page."""
    return Page(items=service.list_dogs(session, user.id), next_cursor=None)


@router.post("/dogs", status_code=HTTPStatus.CREATED)
def create_dog(
    body: DogCreation, user: CurrentUser, session: DatabaseSession, current_time: CurrentTime
) -> DogResponse:
    return service.create_dog(session, user.id, body, current_time)


@router.put("/dogs/{dog_id}")
def update_dog(
    dog_id: uuid.UUID,
    body: DogFields,
    user: CurrentUser,
    session: DatabaseSession,
    current_time: CurrentTime,
) -> DogResponse:
    return service.update_dog(session, dog_id, user.id, body, current_time)


@router.delete("/dogs/{dog_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_dog(dog_id: uuid.UUID, user: CurrentUser, session: DatabaseSession) -> None:
    """Delete the dog with its log, medications and visits, for the whole team."""
    service.delete_owned_dog(session, dog_id, user.id)


@router.get("/dogs/{dog_id}/members")
def list_members(
    dog_id: uuid.UUID, user: CurrentUser, session: DatabaseSession
) -> Page[MemberResponse]:
    return Page(items=care_team.list_members(session, dog_id, user.id), next_cursor=None)


@router.delete("/dogs/{dog_id}/members/{member_id}", status_code=HTTPStatus.NO_CONTENT)
def remove_member(
    dog_id: uuid.UUID,
    member_id: uuid.UUID,
    user: CurrentUser,
    session: DatabaseSession,
) -> None:
    """Remove a carer, or leave the team when `member_id` is the requesting user."""
    care_team.remove_member(session, dog_id, user.id, member_id)


@router.put("/dogs/{dog_id}/owner", status_code=HTTPStatus.NO_CONTENT)
def transfer_ownership(
    dog_id: uuid.UUID, body: OwnershipTransfer, user: CurrentUser, session: DatabaseSession
) -> None:
    """Pass the dog to another member, which revokes its unused codes."""
    care_team.transfer_ownership(session, dog_id, user.id, body.user_id)


@router.get("/invites")
def list_sent_invites(
    user: CurrentUser,
    session: DatabaseSession,
    page_request: Pagination,
    current_time: CurrentTime,
    dog_id: DogIdFilter = None,
) -> Page[InviteResponse]:
    return invites.list_sent_invites(session, user.id, dog_id, page_request, current_time)


@router.post("/invites", status_code=HTTPStatus.CREATED)
def create_invite(
    body: InviteCreation,
    user: CurrentUser,
    session: DatabaseSession,
    context: Context,
    current_time: CurrentTime,
) -> InviteResponse:
    consume_rate_limit(session, context.settings, INVITE_CREATION_LIMIT, str(user.id), current_time)
    return invites.create_invite(session, user.id, body, current_time)


@router.post("/invites/accept")
def accept_invite(
    body: InviteAcceptance,
    user: CurrentUser,
    request: Request,
    session: DatabaseSession,
    context: Context,
    current_time: CurrentTime,
) -> DogResponse:
    settings, network = context.settings, get_client_network(request)
    consume_rate_limit(session, settings, INVITE_GUESS_USER_LIMIT, str(user.id), current_time)
    # This commits both counts, so that a wrong code counts too.
    enforce_rate_limit(session, settings, INVITE_GUESS_ADDRESS_LIMIT, network, current_time)
    dog_id = invites.accept_invite(session, user.id, body.code, current_time)
    return service.get_dog(session, dog_id, user.id)


@router.delete("/invites/{invite_id}", status_code=HTTPStatus.NO_CONTENT)
def revoke_invite(
    invite_id: uuid.UUID,
    user: CurrentUser,
    session: DatabaseSession,
) -> None:
    invites.revoke_invite(session, invite_id, user.id)
