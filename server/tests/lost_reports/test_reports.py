import uuid

import pytest
from sqlalchemy import delete, update

from sallang.dogs.models import CareMember
from sallang.dogs.service import delete_dog
from sallang.lost_reports.models import LostReport
from tests.factories.clock import advance_clock
from tests.factories.dogs import create_dog
from tests.factories.lost_reports import end_report, file_report, post_report
from tests.factories.media import upload_photo
from tests.factories.places import GANGNAM, OUTSIDE_KOREA, SEONGSU
from tests.support import get_error, get_invalid_fields, run_concurrently


def get_report(client, report):
    return client.get(f"/lost-reports/{report['id']}")


def list_report_ids(client):
    return [report["id"] for report in client.get("/lost-reports").json()["items"]]


def file_three_reports(client, session):
    dogs = [create_dog(session, client.user) for _ in range(3)]
    for dog in dogs:
        file_report(client, dog)
    return dogs


def test_report_names_its_region(report):
    assert report["regionLabel"] == "서울 성동구 성수동1가"


def test_carer_can_report(other_client, dog):
    assert post_report(other_client, dog).status_code == 201


def test_stranger_cannot_report_the_dog(neighbor, dog):
    assert get_error(post_report(neighbor, dog)) == (404, "dog_not_found")


def test_dog_has_one_open_report(other_client, dog, report):
    assert get_error(post_report(other_client, dog)) == (409, "lost_report_exists")


@pytest.mark.commits
def test_concurrent_reports_of_one_dog_create_one(client, other_client, dog):
    responses = run_concurrently(
        [lambda: post_report(client, dog), lambda: post_report(other_client, dog)]
    )

    assert sorted(response.status_code for response in responses) == [201, 409]


def test_retry_returns_the_stored_report(client, dog):
    report_id = str(uuid.uuid4())

    assert file_report(client, dog, id=report_id) == file_report(client, dog, id=report_id)


def test_retry_with_a_corrected_contact_stores_the_correction(client, dog, report):
    retried_report = file_report(client, dog, id=report["id"], contact="02-000-1234")

    assert retried_report["contact"] == "02-000-1234"


def test_retry_does_not_restore_the_contact_of_an_ended_report(client, dog, report):
    end_report(client, report)

    assert file_report(client, dog, id=report["id"])["contact"] == ""


def test_retry_for_another_dog_is_refused(client, session, report):
    other_dog = create_dog(session, client.user)

    assert get_error(post_report(client, other_dog, id=report["id"])) == (409, "conflict")


def test_dog_can_be_reported_again_after_a_report_ends(client, dog, report):
    end_report(client, report)

    assert post_report(client, dog).status_code == 201


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("lastSeen", OUTSIDE_KOREA.model_dump()),
        ("lastSeenAt", "2027-01-13T13:00:00+09:00"),
        ("contact", "  "),
        ("contact", "가" * 81),
        ("landmark", "가" * 41),
        ("description", "가" * 1001),
    ],
)
def test_invalid_field_is_named(client, dog, field, value):
    assert get_invalid_fields(post_report(client, dog, **{field: value})) == [field]


def test_photo_becomes_the_dogs_photo(client, dog):
    photo_url = upload_photo(client)

    assert file_report(client, dog, photoUrl=photo_url)["dog"]["photoUrl"] == photo_url


def test_fourth_report_of_a_day_is_refused(client, dog, session):
    file_three_reports(client, session)

    assert get_error(post_report(client, dog)) == (429, "lost_report_limit_reached")
    assert len(list_report_ids(client)) == 3


def test_deleting_dogs_does_not_reset_the_daily_limit(client, dog, session):
    for reported_dog in file_three_reports(client, session):
        delete_dog(session, reported_dog.id)
    session.commit()

    assert post_report(client, dog).status_code == 429


def test_daily_limit_resets_at_midnight_in_seoul(client, dog, session, clock):
    file_three_reports(client, session)
    advance_clock(clock, hours=12)

    assert post_report(client, dog).status_code == 201


def test_only_the_care_team_sees_the_exact_point(other_client, neighbor, report):
    assert get_report(other_client, report).json()["lastSeen"] == SEONGSU.model_dump()
    assert get_report(neighbor, report).json()["lastSeen"] == {"lat": 37.544, "lon": 127.037}


def test_list_has_the_open_reports_near_the_home_area(sign_in, neighbor, report):
    assert list_report_ids(neighbor) == [report["id"]]
    assert list_report_ids(sign_in(home_area=GANGNAM)) == []


def test_list_starts_with_the_users_own_dog_wherever_it_was_lost(neighbor, client, dog, session):
    own_dog = create_dog(session, neighbor.user)
    own_report = file_report(neighbor, own_dog, lastSeen=GANGNAM.model_dump())
    newer_report = file_report(client, dog)

    assert list_report_ids(neighbor) == [own_report["id"], newer_report["id"]]


def test_ended_report_leaves_the_list(client, neighbor, report):
    end_report(client, report)

    assert list_report_ids(neighbor) == []


def test_hidden_report_is_visible_only_to_its_care_team(client, neighbor, report, session):
    session.execute(update(LostReport).values(is_hidden=True))

    assert get_report(neighbor, report).status_code == 404
    assert get_report(client, report).json()["isHidden"]


def test_carer_can_correct_the_contact(other_client, neighbor, report):
    other_client.put(f"/lost-reports/{report['id']}/texts", json={"contact": "02-000-1234"})

    assert get_report(neighbor, report).json()["phoneNumber"] == "020001234"


def test_stranger_cannot_edit_a_report(neighbor, report):
    response = neighbor.put(f"/lost-reports/{report['id']}/texts", json={"contact": "x"})

    assert response.status_code == 404


def test_stranger_cannot_end_a_report(neighbor, report):
    assert end_report(neighbor, report).status_code == 404


def test_reporter_who_left_the_care_team_can_close_the_report(other_client, dog, session):
    report = file_report(other_client, dog)
    session.execute(delete(CareMember).filter_by(user_id=other_client.user.id))

    assert end_report(other_client, report, "closed").json()["status"] == "closed"


def test_ended_report_cannot_be_edited(client, report):
    end_report(client, report)

    response = client.put(f"/lost-reports/{report['id']}/texts", json={"contact": "x"})

    assert get_error(response) == (409, "lost_report_ended")


@pytest.mark.parametrize("status", ["found", "closed"])
def test_ending_erases_the_texts_and_the_flyer(client, report, status):
    ended_report = end_report(client, report, status).json()

    expected_fields = {"status": status, "contact": "", "description": "", "flyerUrl": None}
    assert ended_report.items() >= expected_fields.items()


def test_found_report_stays_found(client, other_client, report):
    end_report(client, report, "found")

    assert end_report(other_client, report, "closed").json()["status"] == "found"


@pytest.mark.parametrize(("age_days", "expected_status"), [(29, "open"), (30, "closed")])
def test_report_closes_after_30_days(client, report, clock, run_workers, age_days, expected_status):
    advance_clock(clock, days=age_days)

    run_workers()

    assert get_report(client, report).json()["status"] == expected_status
