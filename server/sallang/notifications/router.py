from http import HTTPStatus

from fastapi import APIRouter

from sallang.accounts.authentication import CurrentUser
from sallang.core.database import DatabaseSession
from sallang.core.pagination import Page, Pagination
from sallang.core.routing import BlockingRoute
from sallang.notifications import inbox, preferences
from sallang.notifications.models import NotificationGroup
from sallang.notifications.schemas import (
    InboxItem,
    NotificationSetting,
    NotificationSettingUpdate,
    PushTokenRequest,
    UnreadCount,
)

router = APIRouter(tags=["notifications"], route_class=BlockingRoute)


@router.put("/me/push-token", status_code=HTTPStatus.NO_CONTENT)
def register_push_token(
    body: PushTokenRequest, user: CurrentUser, session: DatabaseSession
) -> None:
    preferences.register_push_token(session, user.credential_id, body)


@router.get("/notifications")
def list_notifications(
    user: CurrentUser, session: DatabaseSession, page_request: Pagination
) -> Page[InboxItem]:
    """List the inbox, newest first, in the user's language."""
    return inbox.list_inbox(session, user.id, page_request)


@router.get("/notifications/unread-count")
def count_unread_notifications(user: CurrentUser, session: DatabaseSession) -> UnreadCount:
    return UnreadCount(unread_count=inbox.count_unread(session, user.id))


@router.post("/notifications/read", status_code=HTTPStatus.NO_CONTENT)
def mark_notifications_read(user: CurrentUser, session: DatabaseSession) -> None:
    inbox.mark_inbox_read(session, user.id)


@router.get("/me/notification-settings")
def list_notification_settings(
    user: CurrentUser, session: DatabaseSession
) -> Page[NotificationSetting]:
    return Page(items=preferences.list_settings(session, user.id), next_cursor=None)


@router.put("/me/notification-settings/{group}", status_code=HTTPStatus.NO_CONTENT)
def update_notification_setting(
    group: NotificationGroup,
    body: NotificationSettingUpdate,
    user: CurrentUser,
    session: DatabaseSession,
) -> None:
    """Turn a group's pushes on or off. Its notifications reach the inbox either way."""
    preferences.set_group_enabled(session, user.id, group, is_enabled=body.is_enabled)
