import uuid

import pytest
from sqlalchemy import select

from sallang.core.errors import ConflictError
from sallang.place_reports.error_reports import accept_error_report, reject_error_report
from sallang.place_reports.models import ErrorReport
from sallang.places.enums import LocationPrecision
from sallang.places.precedence import Authority
from sallang.places.writing import update_place
from tests.factories.contributions import get_detail, post_error_report
from tests.factories.places import CREATION_TIME, GANGNAM, OUTSIDE_KOREA, create_place
from tests.support import get_invalid_fields

CLOSED = {"field": "closed"}
NEW_NAME = {"field": "name", "name": "새 이름"}


def file_report(client, place, proposal):
    response = post_error_report(client, place, proposal)
    assert response.status_code == 201, response.text
    return uuid.UUID(response.json()["id"])


def accept_report(session, report_id):
    accept_error_report(session, report_id, CREATION_TIME)
    session.commit()


def is_suspect(session, place):
    session.refresh(place)
    return place.suspect_since is not None


@pytest.mark.parametrize(("reporter_count", "expected_value"), [(2, False), (3, True)])
def test_three_closed_reports_mark_the_place_suspect(
    sign_in, session, place, reporter_count, expected_value
):
    for _ in range(reporter_count):
        file_report(sign_in(), place, CLOSED)

    assert is_suspect(session, place) is expected_value


def test_closed_reports_of_one_user_count_once(client, session, place):
    for _ in range(3):
        file_report(client, place, CLOSED)

    assert not is_suspect(session, place)


def test_rejection_clears_the_suspect_mark(sign_in, session, place):
    report_ids = [file_report(sign_in(), place, CLOSED) for _ in range(3)]

    reject_error_report(session, report_ids[0], CREATION_TIME)
    session.commit()

    assert not is_suspect(session, place)


def test_pending_report_does_not_change_the_place(client, place):
    file_report(client, place, NEW_NAME)

    assert get_detail(client, place)["name"] == "마루 카페"


def test_retry_creates_one_report(client, place):
    report_id = str(uuid.uuid4())

    reports = [post_error_report(client, place, NEW_NAME, id=report_id).json() for _ in range(2)]

    assert reports[0] == reports[1]


def test_pin_outside_korea_is_refused(client, place):
    proposal = {"field": "location", **OUTSIDE_KOREA.model_dump()}

    assert get_invalid_fields(post_error_report(client, place, proposal)) == ["lat"]


def test_proposal_without_its_value_is_refused(client, place):
    assert get_invalid_fields(post_error_report(client, place, {"field": "parking"})) == ["parking"]


@pytest.mark.parametrize(
    ("proposal", "expected_fields"),
    [
        (NEW_NAME, {"name": "새 이름"}),
        ({"field": "category", "category": "park"}, {"category": "park"}),
        ({"field": "address", "address": "새 주소"}, {"address": "새 주소"}),
        ({"field": "phone", "phone": "02-000-0000"}, {"phone": "02-000-0000"}),
        ({"field": "parking", "parking": "paid"}, {"parking": "paid"}),
        (
            {"field": "pet_policy", "admissionPolicy": {"indoor": False}, "petPolicy": "테라스만"},
            {"indoor": False, "petPolicy": "테라스만"},
        ),
        (
            {
                "field": "hours",
                "hours": {"wed": {"open": "09:00", "close": "18:00"}},
                "holidayHours": "closed",
                "closureRules": [],
            },
            {"businessStatus": "open", "holidayHours": "closed"},
        ),
        (CLOSED, {"status": "closed"}),
        ({"field": "no_dogs"}, {"allowsSmall": False, "allowsLarge": False, "status": "active"}),
    ],
    ids=lambda value: value.get("field", ""),
)
def test_accepted_report_changes_the_place(client, session, place, proposal, expected_fields):
    accept_report(session, file_report(client, place, proposal))

    assert get_detail(client, place).items() >= expected_fields.items()


def test_accepted_pin_makes_the_location_exact(client, session):
    place = create_place(session, location_precision=LocationPrecision.DISTRICT)

    accept_report(session, file_report(client, place, {"field": "location", **dict(GANGNAM)}))

    detail = get_detail(client, place)
    assert (detail["locationPrecision"], detail["region2"]) == ("exact", "강남구")


def test_acceptance_settles_the_reports_that_agree(sign_in, session, place):
    report_ids = [file_report(sign_in(), place, NEW_NAME) for _ in range(2)]
    file_report(sign_in(), place, {"field": "name", "name": "다른 이름"})

    accept_report(session, report_ids[0])

    accepted_ids = session.scalars(select(ErrorReport.id).where(ErrorReport.status == "accepted"))
    assert set(accepted_ids) == set(report_ids)


def test_field_that_the_owner_set_is_kept(client, session, place):
    update_place(session, place, {"name": "사장님 이름"}, Authority.OWNER, CREATION_TIME)
    session.commit()
    report_id = file_report(client, place, NEW_NAME)

    with pytest.raises(ConflictError, match="owner"):
        accept_report(session, report_id)


def test_report_is_decided_once(client, session, place):
    report_id = file_report(client, place, NEW_NAME)
    accept_report(session, report_id)

    with pytest.raises(ConflictError, match="accepted"):
        reject_error_report(session, report_id, CREATION_TIME)
