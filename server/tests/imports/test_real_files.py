"""The imports on the government's files in DATA_DIR, which are loaded once for this module."""

import pytest
from sqlalchemy import func, select

from dev.place_sources import StoredOfficialList, StoredPermitRegister
from sallang.core.clock import SystemClock
from sallang.core.database import Database
from sallang.core.geography import Coordinate
from sallang.imports.kcisa.importer import import_public_facilities
from sallang.imports.mfds.importer import import_official_download, import_official_file
from sallang.imports.mfds.reader import COLUMNS, read_listings
from sallang.imports.region_import import import_regions, import_stations
from sallang.imports.runs import ImportResult, ImportRunner
from sallang.imports.sources import BusinessType
from sallang.imports.tables import read_table
from sallang.places.models import Place
from sallang.regions.service import find_region
from tests.factories.imports import get_row_versions


def import_all_files(database, directory):
    runner = ImportRunner(database, SystemClock())
    runs = [
        import_regions(runner, directory / "regions.geojson.gz"),
        import_stations(runner, directory / "stations.csv"),
        import_public_facilities(
            runner, directory / "places/kcisa_pet_facilities_2025-03-24.csv.gz"
        ),
        import_official_download(
            runner, StoredOfficialList(directory), StoredPermitRegister(directory)
        ),
    ]
    assert [(run.error_message, run.warnings) for run in runs] == [(None, [])] * len(runs)


@pytest.fixture(scope="module")
def loaded_connection(engine, data_directory):
    with engine.connect() as connection, connection.begin() as transaction:
        import_all_files(Database(connection, connection), data_directory)
        yield connection
        transaction.rollback()


@pytest.fixture
def database(loaded_connection):
    with loaded_connection.begin_nested() as savepoint:
        yield Database(loaded_connection, loaded_connection)
        savepoint.rollback()


def count_places(session, *conditions):
    return session.scalar(select(func.count()).select_from(Place).where(*conditions))


@pytest.mark.parametrize(
    ("lat", "lon", "expected_address"),
    [
        (37.5665, 126.9780, "서울특별시 중구 태평로1가"),
        (37.5444, 127.0374, "서울특별시 성동구 성수동1가"),
        (35.1601, 126.8514, "전남광주통합특별시 서구 치평동"),
        (36.5040, 127.2650, "세종특별자치시 어진동"),
    ],
)
def test_reverse_geocoding(session, lat, lon, expected_address):
    assert find_region(session, Coordinate(lat=lat, lon=lon)).address == expected_address


def test_both_sources_are_loaded(session):
    assert count_places(session, Place.public_external_id.is_not(None)) == pytest.approx(
        15_000, abs=100
    )
    assert count_places(session, Place.source == "official") == pytest.approx(2_900, abs=20)


def test_venues_in_both_sources_are_merged(session):
    is_merged = Place.public_external_id.is_not(None), Place.official_external_id.is_not(None)

    assert count_places(session, *is_merged) == pytest.approx(42, abs=5)


def test_at_least_96_percent_of_stated_hours_parse(session):
    is_parsed = Place.hours_json.is_not(None) | Place.check_in_time.is_not(None)
    is_stated = is_parsed | Place.hours_text.is_not(None)

    assert count_places(session, is_parsed) / count_places(session, is_stated) >= 0.96


def test_permits_locate_the_rest_cafes_and_bakeries_of_daejeon(session, data_directory):
    rows = read_table(StoredOfficialList(data_directory).path, COLUMNS)
    # The permit sample has no restaurants.
    external_ids = [
        external_id
        for external_id, listing in read_listings(rows, ImportResult()).items()
        if listing.address.startswith("대전") and listing.business_type != BusinessType.RESTAURANT
    ]

    exact_count = count_places(
        session, Place.official_external_id.in_(external_ids), Place.location_precision == "exact"
    )

    assert exact_count / len(external_ids) >= 0.9


def test_second_run_changes_no_row(database, session, data_directory):
    row_versions = get_row_versions(session)

    import_all_files(database, data_directory)

    assert get_row_versions(session) == row_versions


def test_four_days_of_the_official_list_are_a_small_difference(runner, data_directory):
    snapshots = sorted(data_directory.glob("places/mfds_*.csv"))

    *_, run = [import_official_file(runner, path, None) for path in snapshots]

    assert 10 <= run.created_count <= 17
    assert 7 <= run.removed_count <= 14
