"""The /dev routes of the fake push sender."""

from http import HTTPStatus

from fastapi import APIRouter

from dev.push_sender import RecordedPush
from dev.services import StandIns
from sallang.core.pagination import Page
from sallang.core.schemas import ApiModel

router = APIRouter()


class PushFailureUpdate(ApiModel):
    is_failing: bool


@router.get("/push-messages")
def list_push_messages(stand_ins: StandIns, token: str | None = None) -> Page[RecordedPush]:
    """List the recorded messages, oldest first, optionally only those sent to `token`."""
    messages = stand_ins.push_sender.messages
    items = [message for message in messages if token in (None, message.token)]
    return Page(items=items, next_cursor=None)


@router.put("/push-failure", status_code=HTTPStatus.NO_CONTENT)
def set_push_failure(body: PushFailureUpdate, stand_ins: StandIns) -> None:
    stand_ins.push_sender.is_failing = body.is_failing
