import uuid
from datetime import datetime

from sallang.core.clock import SEOUL_TIME_ZONE
from sallang.places.admission import AdmissionPolicy, Conditions
from sallang.places.enums import LocationPrecision, PlaceSource, PlaceStatus
from sallang.places.hours import MonthlyClosure, Weekday
from sallang.places.writing import ReviewTotals, set_review_aggregates
from tests.factories.places import CREATION_TIME, build_daily_hours, create_place
from tests.support import get_error

HOURS_WITH_BREAK = build_daily_hours("11:00", "21:00", break_start="15:00", break_end="17:00")


def get_detail(client, place):
    response = client.get(f"/places/{place.id}")
    assert response.status_code == 200, response.text
    return response.json()


def test_detail_names_the_region_of_the_coordinate(client, session):
    detail = get_detail(client, create_place(session))

    assert [detail[f"region{level}"] for level in (1, 2, 3)] == [
        "서울특별시",
        "성동구",
        "성수동1가",
    ]
    assert detail["regionLabel"] == "서울 성동구 성수동1가"


def test_district_level_place_names_no_neighborhood(client, session):
    place = create_place(session, location_precision=LocationPrecision.DISTRICT)

    assert get_detail(client, place)["regionLabel"] == "서울 성동구"


def test_unstated_facts_are_unknown(client, session):
    detail = get_detail(client, create_place(session))

    assert (detail["businessStatus"], detail["todayHours"], detail["parking"]) == ("unknown",) * 3
    assert (detail["allowsSmall"], detail["indoor"], detail["rating"]) == (None,) * 3


def test_break_is_reported_with_its_end(client, session, clock):
    place = create_place(session, hours=HOURS_WITH_BREAK)
    clock.set_current_time(datetime(2027, 1, 13, 16, 0, tzinfo=SEOUL_TIME_ZONE))

    detail = get_detail(client, place)

    assert detail["businessStatus"] == "break"
    assert detail["nextStatusChange"] == {"at": "2027-01-13T17:00:00+09:00", "status": "open"}


def test_today_hours_are_those_of_the_weekday(client, session):
    detail = get_detail(client, create_place(session, hours=HOURS_WITH_BREAK))

    assert detail["todayHours"] == detail["hours"]["wed"]
    assert detail["todayHours"]["breakStart"] == "15:00"


def test_today_hours_follow_closure_rules(client, session):
    second_wednesday = MonthlyClosure(weekday=Weekday.WEDNESDAY, week=2)
    place = create_place(session, hours=HOURS_WITH_BREAK, closure_rules=[second_wednesday])

    assert get_detail(client, place)["todayHours"] == "closed"


def test_reviews_supply_the_rating_and_unknown_conditions(client, session):
    place = create_place(session, admission_policy=AdmissionPolicy(allows_large=False))
    conditions = Conditions(allows_large=True, indoor=True)
    set_review_aggregates(
        session, place.id, place.admission_policy, ReviewTotals(3, 14, 0), conditions
    )
    session.commit()

    detail = get_detail(client, place)

    assert (detail["rating"], detail["reviewCount"]) == (4.7, 3)
    assert (detail["allowsLarge"], detail["indoor"]) == (False, True)
    assert detail["conditionsFromReviews"] == ["indoor"]


def test_place_that_left_the_official_list_has_no_badge(client, session):
    place = create_place(session, source=PlaceSource.OFFICIAL, left_official_list_at=CREATION_TIME)

    assert get_detail(client, place)["sourceBadge"] is None


def test_only_the_verified_owner_is_marked_as_owner(client, other_client, session):
    place = create_place(session, verified_owner_id=client.user.id)

    own_view, other_view = get_detail(client, place), get_detail(other_client, place)

    assert (own_view["isOwnerVerified"], own_view["isOwner"]) == (True, True)
    assert (other_view["isOwnerVerified"], other_view["isOwner"]) == (True, False)


def test_only_the_creator_sees_a_rejected_place(client, other_client, session):
    place = create_place(session, status=PlaceStatus.REJECTED, created_by=client.user.id)

    assert get_detail(client, place)["status"] == "rejected"
    assert get_error(other_client.get(f"/places/{place.id}")) == (404, "place_not_found")


def test_unknown_id_is_not_found(client):
    assert get_error(client.get(f"/places/{uuid.uuid4()}")) == (404, "place_not_found")


def test_place_that_closed_down_is_never_open(client, session):
    place = create_place(session, status=PlaceStatus.CLOSED, hours=HOURS_WITH_BREAK)

    detail = get_detail(client, place)

    assert (detail["businessStatus"], detail["todayHours"]) == ("closed", "closed")
    assert (detail["nextStatusChange"], detail["statusChanges"]) == (None, [])
