"""Terminal output of imports."""

from collections.abc import Iterable, Iterator

from rich.console import Console
from rich.progress import BarColumn, MofNCompleteColumn, Progress, TimeElapsedColumn

from sallang.imports.models import ImportRun, ImportStatus
from sallang.imports.tables import TableRow


def create_progress_display() -> Progress:
    return Progress(
        "{task.description}",
        BarColumn(),
        MofNCompleteColumn(),
        TimeElapsedColumn(),
        console=Console(stderr=True),
    )


def track_rows(
    progress: Progress, rows: Iterable[TableRow], description: str
) -> Iterator[TableRow]:
    """Count rows whose total is known only at the end."""
    task_id = progress.add_task(description, total=None)
    row_count = 0
    for row in progress.track(rows, task_id=task_id):
        row_count += 1
        yield row
    progress.update(task_id, total=row_count, completed=row_count)


def describe_run(run: ImportRun) -> str:
    if run.status is ImportStatus.FAILED:
        return f"Import of {run.input_name} failed and changed nothing: {run.error_message}"
    summary = (
        f"Imported {run.input_name}: {run.record_count} records, {run.created_count} created, "
        f"{run.updated_count} updated, {run.removed_count} removed, {run.skipped_count} skipped"
    )
    return "\n".join([summary, *(f"Warning: {warning}" for warning in run.warnings)])
