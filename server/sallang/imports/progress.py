"""Terminal output of imports."""

from rich.console import Console
from rich.progress import BarColumn, MofNCompleteColumn, Progress, TimeElapsedColumn

from sallang.imports.models import ImportRun, ImportStatus


def create_progress_display() -> Progress:
    return Progress(
        "{task.description}",
        BarColumn(),
        MofNCompleteColumn(),
        TimeElapsedColumn(),
        console=Console(stderr=True),
    )


def describe_run(run: ImportRun) -> str:
    if run.status is ImportStatus.FAILED:
        return f"Import of {run.input_name} failed and changed nothing: {run.error_message}"
    summary = (
        f"Imported {run.input_name}: {run.record_count} records, {run.created_count} created, "
        f"{run.updated_count} updated, {run.removed_count} removed, {run.skipped_count} skipped"
    )
    return "\n".join([summary, *(f"Warning: {warning}" for warning in run.warnings)])
