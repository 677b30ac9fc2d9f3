import uuid
from datetime import datetime
from typing import Annotated

from pydantic import StringConstraints

from sallang.core.schemas import ApiModel
from sallang.notifications.models import NotificationGroup, NotificationKind
from sallang.push.sender import PushEnvironment, PushPlatform

# Printable ASCII. APNs tokens are hexadecimal, and FCM tokens have about 160 characters.
PushTokenValue = Annotated[str, StringConstraints(pattern=r"^[!-~]+$", max_length=1024)]


class PushTokenRequest(ApiModel):
    token: PushTokenValue
    platform: PushPlatform
    environment: PushEnvironment = PushEnvironment.PRODUCTION


class InboxItem(ApiModel):
    id: uuid.UUID
    kind: NotificationKind
    group: NotificationGroup
    title: str
    body: str
    path: str
    is_read: bool
    is_outdated: bool
    created_at: datetime


class UnreadCount(ApiModel):
    unread_count: int


class NotificationSettingUpdate(ApiModel):
    is_enabled: bool


class NotificationSetting(NotificationSettingUpdate):
    group: NotificationGroup
