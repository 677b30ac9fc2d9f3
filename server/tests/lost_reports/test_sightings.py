import uuid

import pytest

from tests.factories.lost_reports import end_report, post_sighting
from tests.factories.notifications import deliver_pushes, register_phone
from tests.factories.places import OUTSIDE_KOREA
from tests.support import get_error, get_invalid_fields


def list_sightings(client, report):
    return client.get(f"/lost-reports/{report['id']}/sightings")


def test_care_team_sees_the_latest_sighting_first(other_client, neighbor, report):
    post_sighting(neighbor, report, seenAt="2027-01-13T11:50:00+09:00", note="later")
    post_sighting(neighbor, report, seenAt="2027-01-13T11:30:00+09:00", note="earlier")

    sightings = list_sightings(other_client, report).json()["items"]

    assert [(item["note"], item["authorNickname"]) for item in sightings] == [
        ("later", "두부아빠"),
        ("earlier", "두부아빠"),
    ]


def test_neighbor_cannot_read_sightings(neighbor, report):
    post_sighting(neighbor, report)

    assert get_error(list_sightings(neighbor, report)) == (403, "forbidden")


def test_each_team_member_gets_a_push(client, other_client, neighbor, report, context):
    tokens = [register_phone(client), register_phone(other_client)]
    post_sighting(neighbor, report)

    messages = deliver_pushes(context)

    assert sorted(message.token for message in messages) == sorted(tokens)
    assert messages[0].title == "코코 목격 제보가 왔어요"


def test_retry_adds_no_second_sighting(client, neighbor, report):
    sighting_id = str(uuid.uuid4())
    for _ in range(2):
        assert post_sighting(neighbor, report, id=sighting_id).status_code == 201

    assert len(list_sightings(client, report).json()["items"]) == 1


def test_ended_report_takes_no_sighting(client, neighbor, report):
    end_report(client, report)

    assert get_error(post_sighting(neighbor, report)) == (409, "lost_report_ended")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("location", OUTSIDE_KOREA.model_dump()),
        ("seenAt", "2027-01-14T12:00:00+09:00"),
        ("note", "가" * 201),
    ],
)
def test_invalid_field_is_named(neighbor, report, field, value):
    assert get_invalid_fields(post_sighting(neighbor, report, **{field: value})) == [field]


def test_retry_with_an_edited_note_stores_the_edit(client, neighbor, report):
    sighting_id = post_sighting(neighbor, report).json()["id"]

    post_sighting(neighbor, report, id=sighting_id, note="다리 밑")

    assert [item["note"] for item in list_sightings(client, report).json()["items"]] == ["다리 밑"]


def test_twenty_first_sighting_of_an_hour_is_refused(neighbor, report):
    for _ in range(20):
        post_sighting(neighbor, report).raise_for_status()

    assert get_error(post_sighting(neighbor, report)) == (429, "rate_limited")
