from datetime import timedelta
from unittest.mock import patch

import pytest

from sallang.core.errors import FieldError
from sallang.media import storage
from sallang.media.access import READ_RULES
from sallang.media.models import MediaPurpose
from sallang.media.service import (
    attach_media,
    delete_unused_media,
    release_media,
    release_personal_media,
)
from tests.factories.media import upload_photo


def count_files(settings):
    return len(list(settings.media_directory.rglob("*.jpg")))


def test_public_photo_needs_no_token(client, anonymous_client):
    response = anonymous_client.get(upload_photo(client))

    assert (response.status_code, response.headers["content-type"]) == (200, "image/jpeg")


def test_upload_of_another_user_cannot_be_attached(client, other_client, session):
    with pytest.raises(FieldError):
        attach_media(session, client.user.id, [upload_photo(other_client)])


def test_private_upload_cannot_be_attached_to_public_content(client, session):
    with pytest.raises(FieldError):
        attach_media(session, client.user.id, [upload_photo(client, "log_photo")])


def test_upload_attaches_to_one_piece_of_content(client, session):
    url = upload_photo(client)
    attach_media(session, client.user.id, [url])

    with pytest.raises(FieldError):
        attach_media(session, client.user.id, [url])


def test_edit_keeps_remaining_photos_and_releases_removed_ones(client, session):
    urls = [upload_photo(client), upload_photo(client)]
    attach_media(session, client.user.id, urls)

    attach_media(session, client.user.id, urls[:1], previous_urls=urls)

    assert [client.get(url).status_code for url in urls] == [200, 404]


def test_files_of_released_photo_are_deleted(client, session, context, settings):
    release_media(session, [upload_photo(client)])

    delete_unused_media(context)

    assert count_files(settings) == 0


@pytest.mark.parametrize(("age_hours", "expected_file_count"), [(23, 2), (25, 0)])
def test_unattached_upload_is_deleted_after_a_day(
    client, clock, context, settings, age_hours, expected_file_count
):
    upload_photo(client)
    clock.set_current_time(clock.get_current_time() + timedelta(hours=age_hours))

    delete_unused_media(context)

    assert count_files(settings) == expected_file_count


def test_attached_photo_does_not_expire(client, session, clock, context):
    url = upload_photo(client)
    attach_media(session, client.user.id, [url])
    clock.set_current_time(clock.get_current_time() + timedelta(days=30))

    delete_unused_media(context)

    assert client.get(url).status_code == 200


def test_personal_media_excludes_attached_public_photos(client, session):
    public_url, unattached_url = upload_photo(client), upload_photo(client)
    log_url = upload_photo(client, "log_photo")
    attach_media(session, client.user.id, [public_url])
    attach_media(session, client.user.id, [log_url], purpose=MediaPurpose.LOG_PHOTO)

    assert set(release_personal_media(session, client.user.id)) == {unattached_url, log_url}


def test_attached_private_photo_follows_its_read_rule(client, other_client, session, monkeypatch):
    def is_other_user(session, url, user_id):
        return user_id == other_client.user.id

    monkeypatch.setitem(READ_RULES, MediaPurpose.LOG_PHOTO, is_other_user)
    url = upload_photo(client, "log_photo")
    attach_media(session, client.user.id, [url], purpose=MediaPurpose.LOG_PHOTO)

    assert [reader.get(url).status_code for reader in (client, other_client)] == [404, 200]


def test_private_photo_is_not_served_on_the_public_path(client):
    url = upload_photo(client, "log_photo")

    assert client.get(url.replace("/private", "")).status_code == 404


def test_claim_document_is_not_served_by_the_api(client):
    assert client.get(upload_photo(client, "claim_document")).status_code == 404


def test_files_of_an_interrupted_upload_are_deleted(client, context, settings, clock):
    with (
        patch.object(storage.os, "fsync", side_effect=OSError("disk full")),
        pytest.raises(OSError, match="disk full"),
    ):
        upload_photo(client)
    assert count_files(settings) == 1
    clock.set_current_time(clock.get_current_time() + timedelta(days=1))

    delete_unused_media(context)

    assert count_files(settings) == 0
