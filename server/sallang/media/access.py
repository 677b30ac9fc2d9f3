"""Who may read an upload."""

import uuid
from collections.abc import Callable

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from sallang.care_log.reading import can_read_log_photo
from sallang.media.models import Media, MediaPurpose, MediaStatus

# Takes the session, the media URL and the user's id.
ReadRule = Callable[[Session, str, uuid.UUID], bool]

# The API serves a private purpose only through its rule. Claim documents have none, since only
# the admin view serves them.
READ_RULES: dict[MediaPurpose, ReadRule] = {MediaPurpose.LOG_PHOTO: can_read_log_photo}

SELECT_SERVED_MEDIA = select(Media.purpose, Media.status, Media.uploader_id).where(
    Media.url == bindparam("url"), Media.status != MediaStatus.RELEASED
)


def can_read_media(session: Session, url: str, user_id: uuid.UUID | None = None) -> bool:
    media = session.connection().execute(SELECT_SERVED_MEDIA, {"url": url}).first()
    if media is None:
        return False
    if media.purpose is MediaPurpose.PUBLIC:
        return True
    read_rule = READ_RULES.get(media.purpose)
    if read_rule is None or user_id is None:
        return False
    if media.status is MediaStatus.UPLOADED:
        return bool(media.uploader_id == user_id)
    return read_rule(session, url, user_id)
