"""The rules that every import shares: one at a time, atomic, guarded and recorded."""

from collections.abc import Callable, Sequence
from dataclasses import asdict, dataclass, field
from datetime import datetime

from rich.progress import Progress
from sqlalchemy import func, select, text, update
from sqlalchemy.orm import Session

from sallang.core.clock import Clock
from sallang.core.database import Database
from sallang.imports.errors import ImportFailedError
from sallang.imports.models import ImportKind, ImportRun, ImportStatus

MAX_REMOVED_SHARE = 0.3
MAX_WARNING_COUNT = 20
_LOCK_NAME = "sallang.imports"
# Autovacuum would take up to a minute to notice a first load.
_UPDATE_PLANNER_STATISTICS = text("ANALYZE regions, stations, places, place_cell_counts")


@dataclass
class ImportResult:
    record_count: int = 0
    created_count: int = 0
    updated_count: int = 0
    removed_count: int = 0
    skipped_count: int = 0
    warnings: list[str] = field(default_factory=list)

    def skip_record(self, reason: str) -> None:
        self.skipped_count += 1
        if len(self.warnings) < MAX_WARNING_COUNT:
            self.warnings.append(reason)


@dataclass(frozen=True)
class ImportContext:
    session: Session
    current_time: datetime
    progress: Progress
    result: ImportResult


@dataclass(frozen=True)
class ImportRunner:
    database: Database
    clock: Clock
    progress: Progress = field(default_factory=lambda: Progress(disable=True))

    def run_import(
        self, kind: ImportKind, input_name: str, import_records: Callable[[ImportContext], None]
    ) -> ImportRun:
        """Run `import_records` in one transaction and return the record of the run.

        An `ImportFailedError` is recorded and returned. Any other is recorded and raised.
        """
        run = ImportRun(
            kind=kind,
            input_name=input_name,
            status=ImportStatus.RUNNING,
            created_at=self.clock.get_current_time(),
        )
        with self.database.begin_transaction() as session:
            session.add(run)
        try:
            with self.database.begin_transaction() as session:
                session.execute(select(func.pg_advisory_xact_lock(func.hashtext(_LOCK_NAME))))
                result = ImportResult()
                import_records(ImportContext(session, run.created_at, self.progress, result))
                if result.created_count:
                    session.execute(_UPDATE_PLANNER_STATISTICS)
                _fail_interrupted_runs(session, run)
                return self._finish_run(session, run, ImportStatus.SUCCEEDED, result)
        except ImportFailedError as error:
            return self._record_failure(run, str(error))
        except (Exception, KeyboardInterrupt) as error:
            self._record_failure(run, f"stopped by {type(error).__name__}")
            raise

    def _record_failure(self, run: ImportRun, message: str) -> ImportRun:
        with self.database.begin_transaction() as session:
            return self._finish_run(session, run, ImportStatus.FAILED, ImportResult(), message)

    def _finish_run(
        self,
        session: Session,
        run: ImportRun,
        status: ImportStatus,
        result: ImportResult,
        error_message: str | None = None,
    ) -> ImportRun:
        statement = (
            update(ImportRun)
            .where(ImportRun.id == run.id)
            .values(
                status=status,
                finished_at=self.clock.get_current_time(),
                error_message=error_message,
                **asdict(result),
            )
            .returning(ImportRun)
        )
        return session.scalars(statement).one()


def _fail_interrupted_runs(session: Session, current_run: ImportRun) -> None:
    """An earlier run that is still running while we hold the lock has lost its process."""
    session.execute(
        update(ImportRun)
        .where(
            ImportRun.status == ImportStatus.RUNNING,
            ImportRun.created_at < current_run.created_at,
        )
        .values(status=ImportStatus.FAILED, error_message="the process was interrupted")
    )


def require_records(record_count: int, warnings: Sequence[str] = ()) -> None:
    """A failed run stores no warnings, so the error quotes the first."""
    if record_count == 0:
        raise ImportFailedError(": ".join(["the input has no usable record", *warnings[:1]]))


def check_removal_limit(removed_count: int, existing_count: int) -> None:
    if removed_count > existing_count * MAX_REMOVED_SHARE:
        raise ImportFailedError(
            f"the input would remove {removed_count} of {existing_count} records, "
            f"over the limit of {MAX_REMOVED_SHARE:.0%}"
        )
