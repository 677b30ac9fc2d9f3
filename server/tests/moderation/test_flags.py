import uuid

import pytest
from sqlalchemy import select

from sallang.moderation.content import CONTENT_MODELS
from sallang.moderation.models import ContentType, Flag, FlagStatus
from tests.factories.feed import create_post, get_region_code
from tests.support import get_error


@pytest.fixture
def post_id(client, session):
    return create_post(client, get_region_code(session))["id"]


def flag_post(client, post_id):
    body = {"contentType": "post", "contentId": post_id, "reason": "spam"}
    return client.post("/flags", json=body)


def test_every_content_type_can_be_flagged():
    assert set(CONTENT_MODELS) == set(ContentType)


def test_flag_waits_for_a_moderator(other_client, session, post_id):
    flag_post(other_client, post_id)

    assert session.scalars(select(Flag.status)).all() == [FlagStatus.PENDING]


def test_repeated_flag_counts_once(other_client, post_id):
    first_flag = flag_post(other_client, post_id).json()

    assert flag_post(other_client, post_id).json()["id"] == first_flag["id"]


def test_own_content_cannot_be_flagged(client, post_id):
    assert get_error(flag_post(client, post_id)) == (409, "own_content")


def test_unknown_content_cannot_be_flagged(client):
    assert flag_post(client, str(uuid.uuid4())).status_code == 404
