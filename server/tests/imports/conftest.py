import pytest

from sallang.imports.kcisa.importer import import_public_facilities
from sallang.imports.mfds.importer import import_official_file
from sallang.imports.runs import ImportRunner
from tests.factories.imports import build_facility_row, build_listing_row, write_rows
from tests.factories.places import create_regions


@pytest.fixture
def runner(database, clock):
    return ImportRunner(database, clock)


@pytest.fixture
def import_facilities(runner, session, tmp_path):
    create_regions(session)

    def import_rows(rows):
        path = write_rows(tmp_path / "kcisa.csv", rows, list(build_facility_row()))
        return import_public_facilities(runner, path)

    return import_rows


@pytest.fixture
def import_listings(runner, session, tmp_path):
    create_regions(session)

    def import_rows(rows, register=None):
        path = write_rows(tmp_path / "mfds.csv", rows, list(build_listing_row()))
        return import_official_file(runner, path, register)

    return import_rows
