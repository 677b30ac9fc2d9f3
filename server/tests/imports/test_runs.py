from datetime import timedelta

import pytest
from sqlalchemy import select

from sallang.imports import place_batches
from sallang.imports.mfds.importer import import_official_file
from sallang.imports.models import ImportKind, ImportRun, ImportStatus
from tests.factories.imports import (
    build_facility_rows,
    build_listing_rows,
    get_counts,
    get_row_versions,
    list_places,
    write_rows,
)
from tests.factories.places import create_regions
from tests.support import run_concurrently


@pytest.fixture(params=["kcisa", "mfds"])
def import_row_count(request, import_facilities, import_listings):
    if request.param == "kcisa":
        return lambda row_count: import_facilities(build_facility_rows(row_count))
    return lambda row_count: import_listings(build_listing_rows(row_count))


def test_run_is_recorded(import_row_count, session):
    import_row_count(3)

    run = session.scalars(select(ImportRun)).one()
    assert (run.status, run.record_count, get_counts(run)) == ("succeeded", 3, (3, 0, 0))
    assert run.finished_at >= run.created_at


def test_removal_of_exactly_30_percent_is_applied(import_row_count):
    import_row_count(10)

    assert get_counts(import_row_count(7)) == (0, 0, 3)


@pytest.mark.parametrize(
    ("row_count", "message"), [(6, "would remove 4 of 10 records"), (0, "no usable record")]
)
def test_shrunken_input_fails_and_changes_nothing(import_row_count, session, row_count, message):
    import_row_count(10)
    row_versions = get_row_versions(session)

    run = import_row_count(row_count)

    assert run.status == "failed"
    assert message in run.error_message
    assert get_row_versions(session) == row_versions


def test_crash_after_the_first_batch_leaves_no_place(import_row_count, session, monkeypatch):
    insert_places = place_batches.insert_places

    def insert_then_crash(*arguments):
        insert_places(*arguments)
        raise MemoryError

    monkeypatch.setattr(place_batches, "insert_places", insert_then_crash)

    with pytest.raises(MemoryError):
        import_row_count(3)

    assert list_places(session) == []
    assert session.scalars(select(ImportRun.error_message)).one() == "stopped by MemoryError"


def test_run_of_a_killed_process_is_marked_failed_later(import_listings, session, clock):
    killed_run = ImportRun(
        kind=ImportKind.OFFICIAL_LIST,
        input_name="download",
        status=ImportStatus.RUNNING,
        created_at=clock.get_current_time() - timedelta(days=1),
    )
    session.add(killed_run)
    session.commit()

    import_listings(build_listing_rows(1))

    session.refresh(killed_run)
    assert killed_run.status == "failed"


@pytest.mark.commits
def test_concurrent_imports_take_turns(runner, session, tmp_path):
    create_regions(session)
    rows = build_listing_rows(20)
    path = write_rows(tmp_path / "mfds.csv", rows, list(rows[0]))

    runs = run_concurrently([lambda: import_official_file(runner, path, None)] * 2)

    assert sorted(run.created_count for run in runs) == [0, 20]
