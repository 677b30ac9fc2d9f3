"""The `sallang` command."""

import json
from pathlib import Path

import typer

from sallang.admin.commands import moderator_cli
from sallang.application import create_api
from sallang.imports.commands import import_cli
from sallang.ranking.commands import event_cli

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
cli.add_typer(import_cli, name="import")
cli.add_typer(moderator_cli, name="moderator")
cli.add_typer(event_cli, name="event")


@cli.callback()
def describe_cli() -> None:
    """Operate a Sallang server. Commands read DATABASE_URL."""


@cli.command()
def export_openapi(output_path: Path) -> None:
    """Write the OpenAPI document, from which the app's API types are generated."""
    document = json.dumps(create_api().openapi(), ensure_ascii=False, indent=2)
    output_path.write_text(f"{document}\n", encoding="utf-8")
