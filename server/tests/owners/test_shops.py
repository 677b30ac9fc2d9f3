import pytest

from sallang.imports.kcisa.importer import import_public_facilities
from sallang.imports.runs import ImportRunner
from tests.factories.contributions import get_detail
from tests.factories.imports import build_facility_row, get_place, write_rows
from tests.factories.media import upload_photo
from tests.factories.owners import file_claim, put_shop, set_owner
from tests.factories.places import OUTSIDE_KOREA, create_regions
from tests.support import get_error, get_invalid_fields


@pytest.fixture
def import_facility(database, clock, session, tmp_path):
    create_regions(session)

    def import_row(columns=None):
        row = build_facility_row(columns=columns)
        path = write_rows(tmp_path / "kcisa.csv", [row], list(row))
        import_public_facilities(ImportRunner(database, clock), path)

    return import_row


def test_an_edit_is_visible_to_everyone(owner_client, client, place):
    hours = {"mon": {"open": "10:00", "close": "20:00"}}
    photo_url = upload_photo(owner_client)

    put_shop(owner_client, place, hours=hours, parking="free", photoUrls=[photo_url])

    detail = get_detail(client, place)
    assert detail["hours"]["mon"]["open"] == "10:00"
    assert (detail["parking"], detail["photoUrls"]) == ("free", [photo_url])


def test_a_pending_claim_does_not_permit_an_edit(client, place):
    file_claim(client, place)

    assert get_error(put_shop(client, place, parking="free")) == (403, "not_shop_owner")


def test_a_shop_that_no_longer_admits_dogs_refuses_every_size(owner_client, place):
    detail = put_shop(owner_client, place, admitsDogs=False).json()

    assert [detail[size] for size in ("allowsSmall", "allowsMedium", "allowsLarge")] == [False] * 3


def test_a_shop_that_no_longer_admits_dogs_drops_its_policy_text(owner_client, place):
    detail = put_shop(owner_client, place, admitsDogs=False, petPolicy="소형견 환영").json()

    assert detail["petPolicy"] is None


def test_a_point_outside_korea_is_refused(owner_client, place):
    response = put_shop(owner_client, place, **OUTSIDE_KOREA.model_dump())

    assert get_invalid_fields(response) == ["lat"]


def test_an_edit_survives_the_next_import(import_facility, client, session):
    import_facility()
    place = get_place(session)
    set_owner(session, place, client.user)
    put_shop(client, place, name="마루네", phone="02-000-1111", admitsDogs=False).raise_for_status()

    import_facility({"전화번호": "02-000-2222"})

    detail = get_detail(client, place)
    assert (detail["name"], detail["phone"]) == ("마루네", "02-000-1111")
    assert detail["allowsSmall"] is False


def test_an_import_still_maintains_the_fields_that_the_owner_left(import_facility, client, session):
    import_facility()
    place = get_place(session)
    set_owner(session, place, client.user)
    put_shop(client, place, parking="paid").raise_for_status()

    import_facility({"전화번호": "02-000-2222"})

    assert get_detail(client, place)["phone"] == "02-000-2222"
