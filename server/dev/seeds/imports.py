"""Loads the real files of DATA_DIR through the production imports."""

from collections.abc import Iterator
from pathlib import Path

from dev.place_sources import find_newest_file
from dev.seeds.context import SeedContext
from sallang.context import AppContext
from sallang.imports.kcisa.importer import import_public_facilities
from sallang.imports.mfds.importer import import_official_download
from sallang.imports.models import ImportRun, ImportStatus
from sallang.imports.progress import create_progress_display, describe_run
from sallang.imports.region_import import import_regions, import_stations
from sallang.imports.runs import ImportRunner


def seed_real_data(context: SeedContext) -> None:
    directory = context.settings.data_directory
    if directory is None:
        return
    app_context = context.app_context
    with create_progress_display() as progress:
        progress.console.out(
            f"Loading the data in {directory}. This happens once.", highlight=False
        )
        runner = ImportRunner(app_context.database, app_context.services.clock, progress)
        for run in _run_imports(runner, app_context, directory):
            if run.status is ImportStatus.FAILED:
                raise SystemExit(describe_run(run))
            progress.console.out(describe_run(run), highlight=False)


def _run_imports(runner: ImportRunner, context: AppContext, directory: Path) -> Iterator[ImportRun]:
    """Run the import of each file that exists. Only the regions are required."""
    regions_path = find_newest_file(directory, "regions.geojson*")
    yield import_regions(runner, regions_path or directory / "regions.geojson.gz")
    if path := find_newest_file(directory, "stations.csv"):
        yield import_stations(runner, path)
    if path := find_newest_file(directory, "places/kcisa_*"):
        yield import_public_facilities(runner, path)
    if find_newest_file(directory, "places/mfds_*.xlsx"):
        services = context.services
        yield import_official_download(
            runner, services.official_list_source, services.permit_register
        )
