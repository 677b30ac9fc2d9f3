"""Coordination that makes a scheduled job run in one API process at a time, once per firing."""

from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, Session, mapped_column

from sallang.core.models import Base


class JobSchedule(Base):
    __tablename__ = "job_schedules"

    job_name: Mapped[str] = mapped_column(primary_key=True)
    next_run_at: Mapped[datetime]


def claim_job_run(
    session: Session, job_name: str, current_time: datetime, next_run_at: datetime
) -> bool:
    """Return whether the caller runs the job. The claim holds until `session` ends.

    The advisory lock excludes a run in progress, and `next_run_at` excludes a firing that another
    process has already finished.
    """
    if not session.scalar(select(func.pg_try_advisory_xact_lock(func.hashtext(job_name)))):
        return False
    statement = (
        insert(JobSchedule)
        .values(job_name=job_name, next_run_at=next_run_at)
        .on_conflict_do_update(
            index_elements=[JobSchedule.job_name],
            set_={"next_run_at": next_run_at},
            where=JobSchedule.next_run_at <= current_time,
        )
        .returning(JobSchedule.job_name)
    )
    return session.scalar(statement) is not None
