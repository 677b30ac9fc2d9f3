"""The `sallang import` commands."""

from collections.abc import Callable
from pathlib import Path
from typing import Annotated

import typer

from sallang.core.clock import SystemClock
from sallang.core.command_line import open_database
from sallang.core.settings import DataPortalSettings
from sallang.imports.files import DEFAULT_ENCODING
from sallang.imports.kcisa.importer import import_public_facilities
from sallang.imports.mfds.importer import import_official_download, import_official_file
from sallang.imports.mfds.list_client import MfdsClient
from sallang.imports.mfds.permit_client import create_permit_register
from sallang.imports.models import ImportRun, ImportStatus
from sallang.imports.progress import create_progress_display, describe_run
from sallang.imports.region_import import import_regions, import_stations
from sallang.imports.runs import ImportRunner

import_cli = typer.Typer(no_args_is_help=True, help="Load regions, stations and places.")

InputPath = Annotated[Path, typer.Argument(exists=True, dir_okay=False)]
Encoding = Annotated[str, typer.Option(help="The encoding of a CSV file, such as cp949.")]


@import_cli.command("regions")
def load_regions(path: InputPath) -> None:
    """Replace the regions from a GeoJSON file. Run this first."""
    _run_command(lambda runner: import_regions(runner, path))


@import_cli.command("stations")
def load_stations(path: InputPath, encoding: Encoding = DEFAULT_ENCODING) -> None:
    """Replace the railway stations from a CSV or xlsx file."""
    _run_command(lambda runner: import_stations(runner, path, encoding))


@import_cli.command("kcisa")
def load_public_facilities(path: InputPath, encoding: Encoding = DEFAULT_ENCODING) -> None:
    """Import the KCISA facility file (CSV or xlsx)."""
    _run_command(lambda runner: import_public_facilities(runner, path, encoding))


@import_cli.command("mfds")
def load_official_list(
    path: Annotated[Path | None, typer.Argument(exists=True, dir_okay=False)] = None,
    encoding: Encoding = DEFAULT_ENCODING,
) -> None:
    """Import the official MFDS list from a file (xlsx or CSV), or download it without a path."""
    register = create_permit_register(DataPortalSettings().data_portal_service_key)
    if path is None:
        _run_command(lambda runner: import_official_download(runner, MfdsClient(), register))
    else:
        _run_command(lambda runner: import_official_file(runner, path, register, encoding))


def _run_command(run_import: Callable[[ImportRunner], ImportRun]) -> None:
    with open_database() as database, create_progress_display() as progress:
        run = run_import(ImportRunner(database, SystemClock(), progress))
    has_failed = run.status is ImportStatus.FAILED
    typer.echo(describe_run(run), err=has_failed)
    if has_failed:
        raise typer.Exit(1)
