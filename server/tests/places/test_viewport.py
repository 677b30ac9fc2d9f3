from datetime import datetime
from random import Random

import pytest

from dev.sample.places import build_sample_places
from sallang.core.clock import SEOUL_TIME_ZONE
from sallang.core.geography import Coordinate
from sallang.places.admission import AdmissionPolicy, Conditions, WeightLimit
from sallang.places.enums import Category, LocationPrecision, PlaceStatus
from sallang.places.precedence import Authority
from sallang.places.viewport import MAX_UNCLUSTERED_PLACES
from sallang.places.writing import ReviewTotals, set_review_aggregates, update_place
from tests.factories.places import (
    BUSAN_JUNG_GU,
    CREATION_TIME,
    SEONGSU,
    build_daily_hours,
    build_place,
    create_place,
    create_places,
)
from tests.support import get_invalid_fields

NEIGHBORHOOD = "127.02,37.53,127.06,37.56"
SEOUL = "126.8,37.4,127.2,37.7"
COUNTRY = "124.5,33,131,38.9"

each_zoom = pytest.mark.parametrize("bbox", [NEIGHBORHOOD, COUNTRY])


def get_view(client, bbox, **filters):
    response = client.get("/places", params={"bbox": bbox, **filters})
    assert response.status_code == 200, response.text
    return response.json()


def get_names(client, bbox, **filters):
    view = get_view(client, bbox, **filters)
    assert view["clusters"] == []
    return sorted(place["name"] for place in view["places"])


def count_matches(view):
    return len(view["places"]) + sum(cluster["placeCount"] for cluster in view["clusters"])


def scatter_places(count):
    random = Random(0)
    return [
        build_place(Coordinate(lat=random.uniform(37.47, 37.61), lon=random.uniform(126.9, 127.1)))
        for _ in range(count)
    ]


def test_view_omits_places_outside_the_box(client, session):
    create_place(session, SEONGSU, name="안")
    create_place(session, BUSAN_JUNG_GU, name="밖")

    assert get_names(client, NEIGHBORHOOD) == ["안"]


def test_5000_places_give_bounded_clusters_that_add_up(client, session):
    create_places(session, scatter_places(5000))

    for bbox in (SEOUL, COUNTRY):
        view = get_view(client, bbox)
        assert len(view["places"]) + len(view["clusters"]) <= 200
        assert count_matches(view) == 5000


def test_fullest_unclustered_view_takes_at_most_15_kilobytes(client, session):
    create_places(session, scatter_places(MAX_UNCLUSTERED_PLACES))

    response = client.get("/places", params={"bbox": SEOUL})

    assert len(response.json()["places"]) == MAX_UNCLUSTERED_PLACES
    assert response.num_bytes_downloaded <= 15_000


def test_few_places_on_one_spot_are_returned_individually(client, session):
    create_places(session, [build_place(name="1층"), build_place(name="2층")])

    assert get_names(client, NEIGHBORHOOD) == ["1층", "2층"]


def test_bbox_of_a_cluster_lists_its_places(client, session):
    create_places(session, scatter_places(MAX_UNCLUSTERED_PLACES + 1))
    cluster = get_view(client, SEOUL)["clusters"][0]

    parameters = {"bbox": ",".join(map(str, cluster["bbox"])), "limit": 100}
    page = client.get("/places/nearest", params=parameters).json()

    assert len(page["items"]) == cluster["placeCount"]


@each_zoom
@pytest.mark.parametrize(
    "columns",
    [
        {"status": PlaceStatus.CLOSED},
        {"status": PlaceStatus.REJECTED},
        {"location_precision": LocationPrecision.DISTRICT},
    ],
)
def test_place_has_no_marker(client, session, bbox, columns):
    create_place(session, **columns)

    assert get_names(client, bbox) == []


@each_zoom
def test_pending_place_has_a_marker(client, session, bbox):
    create_place(session, status=PlaceStatus.PENDING)

    assert get_view(client, bbox)["places"][0]["status"] == "pending"


@each_zoom
def test_category_filter_takes_several_values(client, session, bbox):
    create_places(session, [build_place(category=category) for category in Category])

    assert count_matches(get_view(client, bbox, category=["park", "lodging"])) == 2


@each_zoom
def test_size_filter_keeps_only_places_known_to_admit(client, session, bbox):
    partial_limit = AdmissionPolicy(weight_limit=WeightLimit(kg=15, is_inclusive=True))
    create_place(session, name="가능", admission_policy=AdmissionPolicy(allows_medium=True))
    create_place(session, name="불가", admission_policy=AdmissionPolicy(allows_medium=False))
    create_place(session, name="일부", admission_policy=partial_limit)
    create_place(session, name="모름")

    assert get_names(client, bbox, dogSize="medium") == ["가능"]


@each_zoom
def test_reviews_feed_the_indoor_filter(client, session, bbox):
    create_place(session, name="모름")
    place = create_place(session, name="후기")
    set_review_aggregates(
        session, place.id, place.admission_policy, ReviewTotals(1, 5, 0), Conditions(indoor=True)
    )
    session.commit()

    assert get_names(client, bbox, indoor=True) == ["후기"]


@each_zoom
def test_open_now_hides_a_break_and_unknown_hours(client, session, clock, bbox):
    hours_with_break = build_daily_hours("11:00", "21:00", break_start="15:00", break_end="17:00")
    create_place(session, name="쉬는 중", hours=hours_with_break)
    create_place(session, name="영업 중", hours=build_daily_hours("11:00", "21:00"))
    create_place(session, name="모름")
    clock.set_current_time(datetime(2027, 1, 13, 16, 0, tzinfo=SEOUL_TIME_ZONE))

    assert get_names(client, bbox, openNow=True) == ["영업 중"]


def test_country_view_follows_a_moved_place(client, session):
    place = create_place(session)
    changes = {"lat": BUSAN_JUNG_GU.lat, "lon": BUSAN_JUNG_GU.lon}
    update_place(session, place, changes, Authority.OWNER, CREATION_TIME)
    session.commit()

    assert get_names(client, "124,36,131,39") == []
    assert get_names(client, "124,33,131,36") == [place.name]


def test_country_view_drops_closed_and_deleted_places(client, session):
    closed_place, deleted_place, _ = (create_place(session, name=name) for name in "가나다")
    closed_place.status = PlaceStatus.CLOSED
    session.delete(deleted_place)
    session.commit()

    assert get_names(client, COUNTRY) == ["다"]


def test_counts_add_up_in_random_views(client, session):
    places = create_places(session, build_sample_places())
    random = Random(0)

    for _ in range(40):
        center, radius = random.choice(places), 2 ** random.uniform(-6, 2)
        bounds = [
            center.lon - radius,
            center.lat - radius,
            center.lon + radius,
            center.lat + radius,
        ]
        expected_count = sum(
            abs(place.lat - center.lat) <= radius and abs(place.lon - center.lon) <= radius
            for place in places
        )
        assert count_matches(get_view(client, ",".join(map(str, bounds)))) == expected_count


@pytest.mark.parametrize("bbox", ["-180,-90,180,90", "127.0374,37.5444,127.0374,37.5444"])
def test_largest_and_smallest_boxes_work(client, session, bbox):
    place = create_place(session)

    assert get_names(client, bbox) == [place.name]


def test_box_outside_korea_is_empty(client, session):
    create_place(session)

    assert get_names(client, "-0.2,51.4,0.1,51.6") == []


@pytest.mark.parametrize(
    "bbox", ["", "1,2,3", "a,b,c,d", "128,37,127,38", "127,38,128,37", "nan,37,128,38", "0,0,1,91"]
)
def test_invalid_box_is_refused(client, bbox):
    assert get_invalid_fields(client.get("/places", params={"bbox": bbox})) == ["bbox"]


@pytest.mark.parametrize(("hour", "expected_count"), [(10, 1), (11, 2), (15, 1), (17, 2), (21, 0)])
def test_country_view_counts_open_places_through_the_day(
    client, session, clock, hour, expected_count
):
    hours_with_break = build_daily_hours("11:00", "21:00", break_start="15:00", break_end="17:00")
    create_place(session, hours=hours_with_break)
    create_place(session, hours=build_daily_hours("09:00", "18:00"))
    clock.set_current_time(datetime(2027, 1, 13, hour, tzinfo=SEOUL_TIME_ZONE))

    assert count_matches(get_view(client, COUNTRY, openNow=True)) == expected_count


def test_country_view_follows_edited_hours(client, session):
    place = create_place(session, hours=build_daily_hours("09:00", "18:00"))
    changes = {"hours": build_daily_hours("14:00", "18:00")}
    update_place(session, place, changes, Authority.OWNER, CREATION_TIME)
    session.commit()

    assert get_names(client, COUNTRY, openNow=True) == []
