"""The forms' targets. Each makes one decision and redirects to the page that it came from."""

import uuid
from http import HTTPStatus
from typing import Annotated, Literal

from fastapi import APIRouter, BackgroundTasks, Depends, Form, Response
from fastapi.responses import RedirectResponse

from sallang.admin import merging
from sallang.admin.audit import DecisionContext
from sallang.admin.authentication import (
    ADMIN_PATH,
    CurrentModerator,
    authenticate_moderator,
    verify_csrf_token,
)
from sallang.admin.decisions import claims, content, places, users
from sallang.admin.models import AuditAction
from sallang.admin.queues import Queue
from sallang.admin.rendering import MAX_REASON_LENGTH
from sallang.context import Context
from sallang.core.clock import CurrentTime
from sallang.core.database import DatabaseSession
from sallang.core.text import limit_text
from sallang.media.service import delete_unused_media
from sallang.moderation.models import ContentType


async def create_decision_context(
    moderator: CurrentModerator, session: DatabaseSession, current_time: CurrentTime
) -> DecisionContext:
    return DecisionContext(session, moderator.id, current_time)


async def delete_released_files(background_tasks: BackgroundTasks, context: Context) -> None:
    """Delete a decided claim's document right after the commit, ahead of the scheduled job."""
    background_tasks.add_task(delete_unused_media, context)


Decision = Annotated[DecisionContext, Depends(create_decision_context)]
Reason = Annotated[str, limit_text(1, MAX_REASON_LENGTH, is_multiline=True), Form()]
KeepableQueue = Literal["suspect-places", "delisted-places"]
ReturnPath = Annotated[str, Form(pattern=rf"^{ADMIN_PATH}/[a-z0-9/-]*$")]

router = APIRouter(dependencies=[Depends(authenticate_moderator), Depends(verify_csrf_token)])


def create_redirect(return_path: str, action: AuditAction) -> Response:
    return RedirectResponse(f"{return_path}?done={action}", HTTPStatus.SEE_OTHER)


@router.post("/places/{place_id}/approve")
def approve_place(place_id: uuid.UUID, context: Decision, return_path: ReturnPath) -> Response:
    places.approve_place(context, place_id)
    return create_redirect(return_path, AuditAction.APPROVE_PLACE)


@router.post("/places/{place_id}/reject", dependencies=[Depends(delete_released_files)])
def reject_place(
    place_id: uuid.UUID, context: Decision, reason: Reason, return_path: ReturnPath
) -> Response:
    places.reject_place(context, place_id, reason)
    return create_redirect(return_path, AuditAction.REJECT_PLACE)


@router.post("/places/{place_id}/keep")
def keep_place(
    place_id: uuid.UUID, queue: KeepableQueue, context: Decision, return_path: ReturnPath
) -> Response:
    places.keep_place(context, place_id, Queue(queue))
    return create_redirect(return_path, AuditAction.KEEP_PLACE)


@router.post("/places/{place_id}/close")
def close_place(
    place_id: uuid.UUID,
    context: Decision,
    reason: Reason,
    return_path: ReturnPath,
    queue: Queue | None = None,
) -> Response:
    places.close_place(context, place_id, reason, queue)
    return create_redirect(return_path, AuditAction.CLOSE_PLACE)


@router.post("/places/{place_id}/reopen")
def reopen_place(place_id: uuid.UUID, context: Decision, return_path: ReturnPath) -> Response:
    places.reopen_place(context, place_id)
    return create_redirect(return_path, AuditAction.REOPEN_PLACE)


@router.post("/places/{duplicate_id}/merge/{survivor_id}")
def merge_places(duplicate_id: uuid.UUID, survivor_id: uuid.UUID, context: Decision) -> Response:
    merging.merge_places(context, duplicate_id, survivor_id)
    return create_redirect(f"{ADMIN_PATH}/places/{survivor_id}", AuditAction.MERGE_PLACE)


@router.post("/error-reports/{report_id}/accept")
def accept_report(report_id: uuid.UUID, context: Decision, return_path: ReturnPath) -> Response:
    places.accept_error_report(context, report_id)
    return create_redirect(return_path, AuditAction.ACCEPT_ERROR_REPORT)


@router.post("/error-reports/{report_id}/reject")
def reject_report(
    report_id: uuid.UUID, context: Decision, reason: Reason, return_path: ReturnPath
) -> Response:
    places.reject_error_report(context, report_id, reason)
    return create_redirect(return_path, AuditAction.REJECT_ERROR_REPORT)


@router.post("/claims/{claim_id}/approve", dependencies=[Depends(delete_released_files)])
def approve_claim(claim_id: uuid.UUID, context: Decision, return_path: ReturnPath) -> Response:
    claims.approve_claim(context, claim_id)
    return create_redirect(return_path, AuditAction.APPROVE_CLAIM)


@router.post("/claims/{claim_id}/reject", dependencies=[Depends(delete_released_files)])
def reject_claim(
    claim_id: uuid.UUID, context: Decision, reason: Reason, return_path: ReturnPath
) -> Response:
    claims.reject_claim(context, claim_id, reason)
    return create_redirect(return_path, AuditAction.REJECT_CLAIM)


@router.post("/claims/{claim_id}/revoke")
def revoke_owner(
    claim_id: uuid.UUID, context: Decision, reason: Reason, return_path: ReturnPath
) -> Response:
    claims.revoke_owner(context, claim_id, reason)
    return create_redirect(return_path, AuditAction.REVOKE_OWNER)


@router.post("/content/{content_type}/{content_id}/hide")
def hide_content(
    content_type: ContentType,
    content_id: uuid.UUID,
    context: Decision,
    reason: Reason,
    return_path: ReturnPath,
    queue: Queue | None = None,
) -> Response:
    content.hide_content(context, content_type, content_id, reason, queue)
    return create_redirect(return_path, AuditAction.HIDE_CONTENT)


@router.post("/content/{content_type}/{content_id}/restore")
def restore_content(
    content_type: ContentType, content_id: uuid.UUID, context: Decision, return_path: ReturnPath
) -> Response:
    content.restore_content(context, content_type, content_id)
    return create_redirect(return_path, AuditAction.RESTORE_CONTENT)


@router.post("/content/{content_type}/{content_id}/dismiss")
def dismiss_flags(
    content_type: ContentType, content_id: uuid.UUID, context: Decision, return_path: ReturnPath
) -> Response:
    content.dismiss_flags(context, content_type, content_id)
    return create_redirect(return_path, AuditAction.DISMISS_FLAGS)


@router.post("/content/review/{review_id}/remove-reply")
def remove_reply(
    review_id: uuid.UUID, context: Decision, reason: Reason, return_path: ReturnPath
) -> Response:
    content.remove_reply(context, review_id, reason)
    return create_redirect(return_path, AuditAction.REMOVE_REPLY)


@router.post("/users/{user_id}/suspend")
def suspend_user(
    user_id: uuid.UUID, context: Decision, reason: Reason, return_path: ReturnPath
) -> Response:
    users.suspend_user(context, user_id, reason)
    return create_redirect(return_path, AuditAction.SUSPEND_USER)


@router.post("/users/{user_id}/reinstate")
def reinstate_user(user_id: uuid.UUID, context: Decision, return_path: ReturnPath) -> Response:
    users.reinstate_user(context, user_id)
    return create_redirect(return_path, AuditAction.REINSTATE_USER)
