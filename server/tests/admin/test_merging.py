from datetime import timedelta

import pytest
from sqlalchemy import select

from sallang.admin.merging import MOVERS
from sallang.imports.kcisa.importer import import_public_facilities
from sallang.imports.runs import ImportRunner
from sallang.metadata import load_metadata
from sallang.places.enums import Category, PlaceSource
from sallang.visits.models import Visit
from tests.factories import contributions
from tests.factories.contributions import get_detail, post_price, post_review
from tests.factories.dogs import create_dog, create_visit
from tests.factories.imports import build_facility_row, build_facility_rows, list_places, write_rows
from tests.factories.owners import file_claim, list_shops, set_owner
from tests.factories.places import CREATION_TIME, create_place, create_regions


@pytest.fixture
def duplicate(session):
    return create_place(session, category=Category.PHARMACY)


@pytest.fixture
def survivor(session):
    return create_place(session, category=Category.PHARMACY)


@pytest.fixture
def merge_places(moderator, duplicate, survivor):
    return lambda: moderator.make_decision(f"places/{duplicate.id}/merge/{survivor.id}")


def test_every_table_that_refers_to_a_place_is_moved():
    referring_columns = {
        (table.name, key.parent.name)
        for table in load_metadata().tables.values()
        for key in table.foreign_keys
        if key.column.table.name == "places"
    }

    assert referring_columns == {(model.__tablename__, "place_id") for model in MOVERS}


def test_a_user_active_at_both_places_leaves_no_row_behind(
    merge_places, client, session, duplicate, survivor
):
    for place in (duplicate, survivor):
        post_review(client, place)
        post_price(client, place)
        contributions.post_one_liner(client, place)
        contributions.post_error_report(client, place, {"field": "closed"})
        file_claim(client, place)
        client.post(f"/places/{place.id}/confirm")
        client.post(f"/places/{place.id}/views")
        client.put(f"/me/saved-places/{place.id}")
        create_visit(session, place, create_dog(session, client.user), client.user, CREATION_TIME)

    merge_places()

    for model in MOVERS:
        assert set(session.scalars(select(model.place_id))) == {survivor.id}, model


def test_every_review_survives(merge_places, client, other_client, duplicate, survivor):
    own_review = post_review(client, survivor, rating=5).json()
    post_review(client, duplicate, rating=3)
    post_review(other_client, duplicate, rating=1)

    merge_places()

    detail = get_detail(client, survivor)
    assert (detail["reviewCount"], detail["rating"]) == (3, 3)
    assert detail["ownReviewId"] == own_review["id"]


def test_visits_still_count_once_a_day(merge_places, client, session, duplicate, survivor):
    dog = create_dog(session, client.user)
    for place, offset_days in ((survivor, 0), (duplicate, 0), (duplicate, 1)):
        create_visit(session, place, dog, client.user, CREATION_TIME + timedelta(days=offset_days))

    merge_places()

    assert session.scalars(select(Visit.place_id)).all() == [survivor.id] * 2


def test_the_newer_of_a_users_prices_stays(merge_places, client, duplicate, survivor):
    post_price(client, survivor, priceKrw=10_000)
    post_price(client, duplicate, priceKrw=12_000)

    merge_places()

    [group] = get_detail(client, survivor)["medicinePrices"]
    assert (group["median"], group["n"]) == (12_000, 1)


def test_the_owner_follows_the_merge(merge_places, client, session, duplicate, survivor):
    set_owner(session, duplicate, client.user)
    file_claim(client, survivor)

    merge_places()

    [shop] = list_shops(client)
    assert (shop["place"]["id"], shop["claim"]["status"]) == (str(survivor.id), "approved")
    assert shop["place"]["isOwnerVerified"]


def test_the_owners_review_of_the_duplicate_stays_out_of_the_rating(
    merge_places, client, other_client, session, duplicate, survivor
):
    post_review(client, duplicate, rating=5).raise_for_status()
    set_owner(session, survivor, client.user)

    merge_places()

    assert get_detail(other_client, survivor)["reviewCount"] == 0


def test_a_delisted_survivor_takes_the_duplicates_official_row(moderator, session):
    duplicate = create_place(session, source=PlaceSource.OFFICIAL, official_external_id="new")
    survivor = create_place(
        session,
        source=PlaceSource.PUBLIC,
        official_external_id="old",
        left_official_list_at=CREATION_TIME,
    )

    moderator.make_decision(f"places/{duplicate.id}/merge/{survivor.id}")

    session.refresh(survivor)
    assert (survivor.source, survivor.official_external_id) == (PlaceSource.OFFICIAL, "new")
    assert survivor.left_official_list_at is None


def test_places_with_different_owners_are_not_merged(
    moderator, client, other_client, session, duplicate, survivor
):
    set_owner(session, duplicate, client.user)
    set_owner(session, survivor, other_client.user)

    assert moderator.submit_form(f"places/{duplicate.id}/merge/{survivor.id}").status_code == 409


def test_a_place_is_not_merged_into_itself(moderator, place):
    assert moderator.submit_form(f"places/{place.id}/merge/{place.id}").status_code == 409


def test_an_import_does_not_bring_the_duplicate_back(moderator, database, clock, session, tmp_path):
    create_regions(session)
    path = write_rows(tmp_path / "kcisa.csv", build_facility_rows(2), list(build_facility_row()))
    import_public_facilities(ImportRunner(database, clock), path)
    duplicate, survivor = list_places(session)
    session.commit()
    moderator.make_decision(f"places/{duplicate.id}/merge/{survivor.id}")

    import_public_facilities(ImportRunner(database, clock), path)

    assert [place.status for place in list_places(session)] == ["rejected", "active"]
