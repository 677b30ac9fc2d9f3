"""The life cycle of an upload: uploaded, attached to content, released, deleted."""

import secrets
import uuid
from collections.abc import Iterable
from datetime import datetime, timedelta

from sqlalchemy import Text, bindparam, delete, insert, or_, update
from sqlalchemy.orm import Session

from sallang.context import AppContext
from sallang.core.errors import FieldError
from sallang.core.sql_parameters import build_membership_condition
from sallang.media.models import Media, MediaPurpose, MediaStatus
from sallang.media.storage import delete_files

PUBLIC_URL_PREFIX = "/media/"
PRIVATE_URL_PREFIX = "/media/private/"
UNATTACHED_MEDIA_LIFETIME = timedelta(days=1)

INSERT_MEDIA = insert(Media)
HAS_REQUESTED_URL = build_membership_condition(Media.url, "urls", Text())
ATTACH_MEDIA = (
    update(Media)
    .where(
        HAS_REQUESTED_URL,
        Media.uploader_id == bindparam("user_id"),
        Media.purpose == bindparam("required_purpose"),
        Media.status == MediaStatus.UPLOADED,
    )
    .values(status=MediaStatus.ATTACHED)
    .returning(Media.url)
)
RELEASE_MEDIA = update(Media).where(HAS_REQUESTED_URL).values(status=MediaStatus.RELEASED)


def register_media(
    session: Session, uploader_id: uuid.UUID, purpose: MediaPurpose, current_time: datetime
) -> str:
    """Add the row of an upload and return its URL. The caller writes the files."""
    prefix = PUBLIC_URL_PREFIX if purpose is MediaPurpose.PUBLIC else PRIVATE_URL_PREFIX
    url = f"{prefix}{secrets.token_hex(16)}.jpg"
    values = {"url": url, "uploader_id": uploader_id, "purpose": purpose}
    session.connection().execute(INSERT_MEDIA, values | {"created_at": current_time})
    return url


def attach_media(
    session: Session,
    user_id: uuid.UUID,
    urls: Iterable[str | None],
    *,
    previous_urls: Iterable[str | None] = (),
    purpose: MediaPurpose = MediaPurpose.PUBLIC,
    field: str = "photoUrls",
) -> None:
    """Make `urls` the photos of one piece of content, and release the other `previous_urls`.

    Raises a 422 on `field` unless each added URL is an unattached upload of `user_id` with
    `purpose`. None stands for an empty optional photo and is ignored.
    """
    current_url_set = set(filter(None, urls))
    previous_url_set = set(filter(None, previous_urls))
    if added_urls := current_url_set - previous_url_set:
        parameters = {"urls": list(added_urls), "user_id": user_id, "required_purpose": purpose}
        attached_urls = session.connection().scalars(ATTACH_MEDIA, parameters)
        if invalid_urls := added_urls - set(attached_urls):
            message = f"{min(invalid_urls)} is not your unattached upload with purpose {purpose}."
            raise FieldError(field, "invalid_photo", message)
    release_media(session, previous_url_set - current_url_set)


def release_media(session: Session, urls: Iterable[str | None]) -> None:
    """Stop serving the photos of deleted content. `delete_unused_media` deletes their files."""
    if released_urls := list(filter(None, urls)):
        session.connection().execute(RELEASE_MEDIA, {"urls": released_urls})


def release_personal_media(session: Session, user_id: uuid.UUID) -> list[str]:
    """Release the private and the unattached uploads of an account, and return their URLs."""
    is_personal = or_(Media.purpose != MediaPurpose.PUBLIC, Media.status == MediaStatus.UPLOADED)
    statement = (
        update(Media)
        .where(Media.uploader_id == user_id, is_personal)
        .values(status=MediaStatus.RELEASED)
        .returning(Media.url)
    )
    return list(session.scalars(statement))


def delete_unused_media(context: AppContext) -> None:
    """Delete released uploads, and those that were not attached within a day."""
    expiry_time = context.services.clock.get_current_time() - UNATTACHED_MEDIA_LIFETIME
    statement = delete(Media).where(
        Media.status != MediaStatus.ATTACHED,
        or_(Media.status == MediaStatus.RELEASED, Media.created_at <= expiry_time),
    )
    # The rows are committed last, so that an interrupted run leaves no file without a row.
    with context.database.begin_transaction() as session:
        for url in session.scalars(statement.returning(Media.url)):
            delete_files(context.settings.media_directory, url)
