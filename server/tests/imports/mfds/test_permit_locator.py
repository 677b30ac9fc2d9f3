from dataclasses import replace

import pytest

from sallang.core.data_portal import DataPortalError
from sallang.imports.mfds import permit_locator
from sallang.imports.sources import Permit
from tests.factories.imports import build_listing_row, build_listing_rows, get_place

ROW = build_listing_row() | {"업소주소": "대전광역시 중구 마루로 59(1층 은행동)"}
PERMIT = Permit(
    name="마루",
    road_address="대전광역시 중구 마루로 59, 1층 (은행동)",
    is_open=True,
    phone="0420000000",
    projected_point=(238603.0015, 314521.8339),
)


class FakeRegister:
    def __init__(self, *permits, error=None):
        self.permits = permits
        self.error = error
        self.queries = []

    def search_permits(self, business_type, street_address):
        self.queries.append(street_address)
        if self.error:
            raise self.error
        return [permit for permit in self.permits if street_address in permit.road_address]


def test_permit_gives_an_exact_location(import_listings, session):
    import_listings([ROW], FakeRegister(PERMIT))

    place = get_place(session)
    assert (place.lat, place.lon) == pytest.approx((36.33072, 127.43074), abs=1e-5)
    assert place.location_precision == "exact"


@pytest.mark.parametrize(
    ("changes", "expected_phone"),
    [({}, PERMIT.phone), ({"name": "루비"}, None), ({"is_open": False}, None)],
)
def test_phone_comes_only_from_the_own_open_permit(
    import_listings, session, changes, expected_phone
):
    import_listings([ROW], FakeRegister(replace(PERMIT, **changes)))

    place = get_place(session)
    assert (place.location_precision, place.phone) == ("exact", expected_phone)


@pytest.mark.parametrize(
    "changes",
    [
        {"road_address": "대전광역시 중구 마루로 590 (은행동)"},
        {"road_address": "대구광역시 중구 마루로 59 (삼덕동)"},
        {"projected_point": None},
        {"projected_point": (0.0, 0.0)},
        {"projected_point": (1e300, 1e300)},
    ],
)
def test_unusable_permit_leaves_the_fallback(import_listings, session, changes):
    import_listings([ROW], FakeRegister(replace(PERMIT, **changes)))

    assert get_place(session).location_precision == "approximate"


def test_later_run_improves_an_approximate_location(import_listings, session):
    import_listings([ROW])

    import_listings([ROW], FakeRegister(PERMIT))

    assert get_place(session).location_precision == "exact"


def test_exact_location_is_not_searched_again(import_listings, session):
    import_listings([ROW], FakeRegister(PERMIT))
    register = FakeRegister()

    import_listings([ROW], register)

    assert (register.queries, get_place(session).location_precision) == ([], "exact")


@pytest.mark.parametrize("is_retryable", [True, False])
def test_failing_register_is_abandoned_with_a_warning(import_listings, is_retryable):
    register = FakeRegister(error=DataPortalError("error 22", is_retryable=is_retryable))

    run = import_listings(build_listing_rows(50), register)

    assert (run.created_count, run.warnings) == (50, ["some permits were not searched: error 22"])
    assert len(register.queries) < 20


def test_search_stops_at_the_time_limit(import_listings, monkeypatch):
    monkeypatch.setattr(permit_locator, "TIME_LIMIT_SECONDS", -1)
    register = FakeRegister(PERMIT)

    run = import_listings([ROW], register)

    assert register.queries == []
    assert "time limit" in run.warnings[0]
