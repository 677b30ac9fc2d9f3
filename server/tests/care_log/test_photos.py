import pytest

from tests.factories.media import upload_photo
from tests.support import get_invalid_fields


@pytest.fixture
def entry(other_client, post_entry):
    photo_url = upload_photo(other_client, "log_photo")
    return post_entry(other_client, type="photo", photoUrl=photo_url).json()


def test_teammate_reads_the_photo(client, entry):
    assert client.get(entry["photoUrl"]).status_code == 200


def test_non_member_cannot_read_the_photo(sign_in, anonymous_client, entry):
    assert sign_in().get(entry["photoUrl"]).status_code == 404
    assert anonymous_client.get(entry["photoUrl"]).status_code == 401


def test_removed_author_cannot_read_the_photo(client, other_client, dog, entry):
    client.delete(f"/dogs/{dog.id}/members/{other_client.user.id}")

    assert other_client.get(entry["photoUrl"]).status_code == 404


def test_retry_with_the_attached_photo_succeeds(other_client, entry, post_entry):
    response = post_entry(other_client, id=entry["id"], type="photo", photoUrl=entry["photoUrl"])

    assert response.status_code == 201


def test_public_upload_is_rejected(client, post_entry):
    response = post_entry(client, type="photo", photoUrl=upload_photo(client))

    assert get_invalid_fields(response) == ["photoUrl"]


def test_photo_entry_needs_a_photo(client, post_entry):
    assert get_invalid_fields(post_entry(client, type="photo")) == ["photoUrl"]


def test_deleting_the_entry_withdraws_the_photo(other_client, entry):
    other_client.delete(f"/log/{entry['id']}")

    assert other_client.get(entry["photoUrl"]).status_code == 404
