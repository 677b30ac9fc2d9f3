from dataclasses import replace
from datetime import timedelta

import pytest
from sqlalchemy import select

from sallang.imports.errors import ImportFailedError
from sallang.imports.jobs import import_official_list
from sallang.imports.models import ImportRun
from sallang.places.enums import LocationPrecision
from sallang.places.precedence import Authority
from sallang.places.writing import update_place
from tests.factories.imports import (
    build_facility_row,
    build_listing_row,
    build_listing_rows,
    get_counts,
    get_place,
    get_row_versions,
    list_places,
)
from tests.factories.places import GANGNAM, SEONGSU, create_regions

OTHER_ROWS = build_listing_rows(4)


def test_row_becomes_an_official_place_with_unknown_policy(import_listings, session):
    import_listings([build_listing_row()])

    place = get_place(session)
    assert (place.source, place.status, place.region3) == ("official", "active", "성수동1가")
    assert place.hours is None
    assert place.admission_policy.model_dump(exclude_none=True) == {}


@pytest.mark.parametrize(
    ("name", "business_type", "expected_category"),
    [
        ("마루", "일반음식점", "restaurant"),
        ("마루 Cafe", "일반음식점", "cafe"),
        ("마루", "휴게음식점", "cafe"),
        ("마루", "제과점영업", "cafe"),
    ],
)
def test_category(import_listings, session, name, business_type, expected_category):
    import_listings([build_listing_row(name, business_type=business_type)])

    assert get_place(session, name).category == expected_category


def test_venue_with_two_permits_is_one_place_in_any_order(import_listings, session):
    rows = [build_listing_row(business_type="일반음식점"), build_listing_row()]
    import_listings(rows)

    run = import_listings(rows[::-1])

    assert (len(list_places(session)), get_counts(run)) == (1, (0, 0, 0))


@pytest.mark.parametrize(
    "columns",
    [{"업종": "단란주점"}, {"업소주소": "마루로 10"}, {"업소주소": "경기도 없는시 마루로 10"}],
)
def test_odd_row_is_skipped_with_a_warning(import_listings, columns):
    run = import_listings([*OTHER_ROWS, build_listing_row() | columns])

    assert (run.created_count, run.skipped_count) == (4, 1)
    assert next(iter(columns.values())) in run.warnings[0]


@pytest.mark.parametrize("column", ["업소명", "업종", "업소주소"])
def test_row_with_an_empty_cell_is_skipped_with_a_warning(import_listings, column):
    run = import_listings([*OTHER_ROWS, build_listing_row() | {column: ""}])

    assert (run.created_count, run.skipped_count) == (4, 1)
    assert column in run.warnings[0]


def test_list_of_only_odd_rows_fails_with_the_first_cause(import_listings):
    run = import_listings([build_listing_row() | {"업소명": ""}])

    assert run.error_message.endswith("업소명 is empty")


def test_same_list_on_the_next_day_changes_no_row(import_listings, session, clock):
    import_listings(OTHER_ROWS)
    row_versions = get_row_versions(session)
    clock.set_current_time(clock.get_current_time() + timedelta(days=1))

    import_listings(OTHER_ROWS)

    assert get_row_versions(session) == row_versions


def test_row_that_leaves_loses_the_badge_and_awaits_a_moderator(import_listings, session):
    import_listings([*OTHER_ROWS, build_listing_row()])

    import_listings(OTHER_ROWS)

    place = get_place(session)
    assert (place.source, place.status) == ("public", "active")
    assert place.left_official_list_at is not None


def test_row_that_left_is_not_queued_again_after_a_decision(import_listings, session):
    import_listings([*OTHER_ROWS, build_listing_row()])
    import_listings(OTHER_ROWS)
    get_place(session).left_official_list_at = None
    session.commit()

    import_listings(OTHER_ROWS)

    assert get_place(session).left_official_list_at is None


def test_row_that_returns_regains_the_badge(import_listings, session):
    import_listings([*OTHER_ROWS, build_listing_row()])
    import_listings(OTHER_ROWS)

    import_listings([*OTHER_ROWS, build_listing_row()])

    place = get_place(session)
    assert (place.source, place.left_official_list_at) == ("official", None)


@pytest.mark.parametrize(
    ("new_name", "expected_counts"), [("카페 마루 성수점", (0, 1, 0)), ("루비", (1, 0, 1))]
)
def test_only_a_similar_name_at_one_address_is_a_rename(import_listings, new_name, expected_counts):
    import_listings([*OTHER_ROWS, build_listing_row()])

    run = import_listings([*OTHER_ROWS, build_listing_row(new_name)])

    assert get_counts(run) == expected_counts


def test_corrected_pin_survives(import_listings, session, clock):
    import_listings([build_listing_row()])
    pin = {"lat": GANGNAM.lat, "lon": GANGNAM.lon, "location_precision": LocationPrecision.EXACT}
    update_place(session, get_place(session), pin, Authority.ERROR_REPORT, clock.get_current_time())
    session.commit()

    import_listings([build_listing_row()])

    assert get_place(session).lat == GANGNAM.lat


@pytest.mark.parametrize("order", [("kcisa", "mfds"), ("mfds", "kcisa")])
def test_venue_in_both_sources_is_one_place(import_facilities, import_listings, session, order):
    imports = {
        "kcisa": lambda: import_facilities([build_facility_row("마루 애견카페")]),
        "mfds": lambda: import_listings([build_listing_row("카페마루")]),
    }

    for source in order:
        imports[source]()

    [place] = list_places(session)
    assert (place.name, place.source) == ("카페마루", "official")
    assert (place.lat, place.location_precision) == (SEONGSU.lat, "exact")
    assert place.hours["mon"].open == "11:00"


def test_sources_do_not_overwrite_each_other(import_facilities, import_listings, session):
    import_facilities([build_facility_row("마루 애견카페")])
    import_listings([build_listing_row("카페마루")])
    row_versions = get_row_versions(session)

    import_facilities([build_facility_row("마루 애견카페")])
    import_listings([build_listing_row("카페마루")])

    assert get_row_versions(session) == row_versions


def test_other_trade_in_the_building_is_another_place(import_facilities, import_listings, session):
    import_facilities([build_facility_row("마루 펜션", columns={"카테고리3": "펜션"})])

    import_listings([build_listing_row("마루 카페")])

    assert len(list_places(session)) == 2


def test_daily_job_records_a_failed_download(context, session):
    class UnreachableSource:
        def download_workbook(self):
            raise ImportFailedError("the MFDS answered HTTP 503")

    create_regions(session)
    services = replace(context.services, official_list_source=UnreachableSource())

    import_official_list(replace(context, services=services))

    run = session.scalars(select(ImportRun)).one()
    assert (run.status, run.error_message) == ("failed", "the MFDS answered HTTP 503")
