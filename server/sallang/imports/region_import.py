"""Imports that replace the regions or the stations."""

from collections.abc import Callable, Set
from pathlib import Path

from sqlalchemy import select

from sallang.imports.files import DEFAULT_ENCODING
from sallang.imports.models import ImportKind, ImportRun
from sallang.imports.region_files import read_regions, read_stations
from sallang.imports.runs import ImportContext, ImportRunner, check_removal_limit, require_records
from sallang.places.writing import rederive_all_places
from sallang.regions.models import Region, Station
from sallang.regions.writing import replace_regions, replace_stations


def import_regions(runner: ImportRunner, path: Path) -> ImportRun:
    def import_records(context: ImportContext) -> None:
        records = read_regions(path)
        _replace_table(
            context,
            "Saving regions",
            stored_keys=set(context.session.scalars(select(Region.code))),
            new_keys={record.code for record in records},
            replace_rows=lambda: replace_regions(context.session, records),
        )

    return runner.run_import(ImportKind.REGIONS, path.name, import_records)


def import_stations(
    runner: ImportRunner, path: Path, encoding: str = DEFAULT_ENCODING
) -> ImportRun:
    def import_records(context: ImportContext) -> None:
        records = read_stations(path, encoding)
        stored_rows = context.session.execute(select(Station.name, Station.lat, Station.lon))
        _replace_table(
            context,
            "Saving stations",
            stored_keys=set(map(tuple, stored_rows)),
            new_keys={(record.name, record.lat, record.lon) for record in records},
            replace_rows=lambda: replace_stations(context.session, records),
        )

    return runner.run_import(ImportKind.STATIONS, path.name, import_records)


def _replace_table(
    context: ImportContext,
    description: str,
    stored_keys: Set[object],
    new_keys: Set[object],
    replace_rows: Callable[[], int],
) -> None:
    require_records(len(new_keys))
    # Another edition of a file may change most keys, so the limit applies to the net loss.
    check_removal_limit(len(stored_keys) - len(new_keys), len(stored_keys))

    task_id = context.progress.add_task(description, total=None)
    changed_row_count = replace_rows()
    if changed_row_count:
        rederive_all_places(context.session)
    context.progress.update(task_id, total=len(new_keys), completed=len(new_keys))

    result = context.result
    result.record_count = len(new_keys)
    result.created_count = len(new_keys - stored_keys)
    result.removed_count = len(stored_keys - new_keys)
    result.updated_count = changed_row_count - result.created_count - result.removed_count
