from itertools import product

import pytest
from sqlalchemy import delete

from sallang.core.errors import FieldError
from sallang.places.enums import LocationPrecision
from sallang.places.precedence import Authority, apply_changes, release_owner_fields
from sallang.places.writing import rederive_all_places, update_place
from sallang.regions.models import Station
from sallang.search.service import search_places
from tests.factories.accounts import create_reader
from tests.factories.places import (
    BUSAN_JUNG_GU,
    CREATION_TIME,
    GANGNAM,
    OUTSIDE_KOREA,
    SEONGSU,
    build_daily_hours,
    build_place,
    create_place,
)

ASCENDING_AUTHORITIES = [Authority.IMPORT, Authority.ERROR_REPORT, Authority.OWNER]


def count_results(session, query):
    return len(search_places(create_reader(session), query, None, CREATION_TIME))


@pytest.mark.parametrize(("first_rank", "second_rank"), list(product(range(3), repeat=2)))
def test_field_yields_only_to_an_equal_or_higher_authority(first_rank, second_rank):
    place = build_place()
    apply_changes(place, {"phone": "first"}, ASCENDING_AUTHORITIES[first_rank])

    apply_changes(place, {"phone": "second"}, ASCENDING_AUTHORITIES[second_rank])

    assert place.phone == ("second" if second_rank >= first_rank else "first")


def test_import_still_updates_the_other_fields():
    place = build_place()
    apply_changes(place, {"name": "사장님 이름"}, Authority.OWNER)

    apply_changes(place, {"name": "공공 이름", "phone": "02-000-0000"}, Authority.IMPORT)

    assert (place.name, place.phone) == ("사장님 이름", "02-000-0000")


def test_corrected_pin_also_protects_its_precision():
    place = build_place(location_precision=LocationPrecision.EXACT)
    apply_changes(place, {"lat": 37.55, "lon": 127.04}, Authority.ERROR_REPORT)

    apply_changes(place, {"location_precision": LocationPrecision.DISTRICT}, Authority.IMPORT)

    assert place.location_precision == LocationPrecision.EXACT


def test_new_hours_replace_the_unparsed_text_and_keep_holiday_hours():
    place = build_place(hours_text="일출~일몰", holiday_hours="closed")

    apply_changes(place, {"hours": build_daily_hours("09:00", "18:00")}, Authority.OWNER)

    assert (place.hours_text, place.holiday_hours) == (None, "closed")


def test_import_regains_the_fields_of_a_former_owner():
    place = build_place()
    apply_changes(place, {"name": "사장님 이름"}, Authority.OWNER)

    release_owner_fields(place)
    apply_changes(place, {"name": "공공 이름"}, Authority.IMPORT)

    assert place.name == "공공 이름"


def test_equal_values_are_not_a_change(session):
    hours = build_daily_hours("09:00", "18:00")
    place = create_place(session, hours=hours)

    assert not apply_changes(place, {"name": place.name, "hours": hours}, Authority.IMPORT)


def test_renamed_place_is_found_under_its_new_name_only(session):
    place = create_place(session, name="솔방울정원")

    update_place(session, place, {"name": "한낮식탁"}, Authority.OWNER, CREATION_TIME)

    assert (count_results(session, "한낮식탁"), count_results(session, "솔방울정원")) == (1, 0)


def test_moved_place_takes_its_new_region(session):
    place = create_place(session, SEONGSU)

    update_place(session, place, dict(BUSAN_JUNG_GU), Authority.OWNER, CREATION_TIME)

    assert place.region_label == "부산 중구 남포동"


def test_place_outside_korea_is_refused(session):
    with pytest.raises(FieldError) as error_info:
        create_place(session, OUTSIDE_KOREA)

    assert error_info.value.errors()[0]["type"] == "outside_korea"


def test_rederiving_forgets_a_removed_station(session):
    create_place(session, GANGNAM)
    session.execute(delete(Station))

    rederive_all_places(session)

    assert count_results(session, "강남역") == 0
