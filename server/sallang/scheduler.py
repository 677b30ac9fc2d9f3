"""The table of scheduled jobs. Every API process schedules them, and one runs each firing."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import UTC, datetime

from apscheduler.schedulers.background import BackgroundScheduler
from apscheduler.triggers.cron import CronTrigger

from sallang.context import AppContext
from sallang.core.clock import SEOUL_TIME_ZONE
from sallang.core.job_locks import claim_job_run
from sallang.core.rate_limits import delete_expired_counters
from sallang.imports.jobs import import_official_list
from sallang.live_status.status_updates import push_live_statuses
from sallang.live_status.widget_refreshes import push_widget_refreshes
from sallang.lost_reports.jobs import process_open_reports, remind_expiring_reports
from sallang.media.service import delete_unused_media
from sallang.notifications.delivery import deliver_notifications, prune_notifications
from sallang.owners.jobs import announce_weekly_reports, prune_view_counts
from sallang.weather.refresh import prune_forecasts, refresh_forecasts

# Each running job holds the connection of its claim besides the one that it works on.
MAX_CONCURRENT_JOBS = 4
QUEUE_POLL_INTERVAL_SECONDS = 0.5


@dataclass(frozen=True)
class Job:
    run: Callable[[AppContext], None]
    trigger: CronTrigger

    @property
    def name(self) -> str:
        return self.run.__name__


def create_trigger(**cron_fields: int | str) -> CronTrigger:
    return CronTrigger(timezone=SEOUL_TIME_ZONE, **cron_fields)


def prune_rate_limit_counters(context: AppContext) -> None:
    with context.database.begin_transaction() as session:
        delete_expired_counters(session, context.services.clock.get_current_time())


JOBS = [
    Job(import_official_list, create_trigger(hour=4, minute=30)),
    Job(prune_rate_limit_counters, create_trigger(minute=17)),
    Job(delete_unused_media, create_trigger(minute="*/5")),
    Job(prune_notifications, create_trigger(hour=4, minute=40)),
    Job(refresh_forecasts, create_trigger(minute="*/2")),
    Job(prune_forecasts, create_trigger(hour=3, minute=41)),
    Job(push_live_statuses, create_trigger(second="*/10")),
    Job(push_widget_refreshes, create_trigger(minute="*/5")),
    Job(announce_weekly_reports, create_trigger(day_of_week="mon", hour=9, minute=0)),
    Job(prune_view_counts, create_trigger(hour=4, minute=50)),
    Job(remind_expiring_reports, create_trigger(hour="9-20", minute=0)),
]

# These run in every process at once, and share their work through row locks.
QUEUE_WORKERS = [process_open_reports, deliver_notifications]


def run_job_once(job: Job, context: AppContext) -> None:
    # APScheduler fires on system time, so the claim does not use the injected clock.
    system_time = datetime.now(UTC)
    next_run_at = job.trigger.get_next_fire_time(None, system_time)
    with context.database.begin_transaction() as session:
        if claim_job_run(session, job.name, system_time, next_run_at):
            job.run(context)


def create_scheduler(context: AppContext) -> BackgroundScheduler:
    scheduler = BackgroundScheduler(
        timezone=SEOUL_TIME_ZONE,
        executors={
            "default": {"type": "threadpool", "max_workers": MAX_CONCURRENT_JOBS},
            "queues": {"type": "threadpool", "max_workers": len(QUEUE_WORKERS)},
        },
        job_defaults={"coalesce": True, "misfire_grace_time": None},
    )
    for job in JOBS:
        scheduler.add_job(run_job_once, job.trigger, args=(job, context), name=job.name)
    for worker in QUEUE_WORKERS:
        scheduler.add_job(
            worker,
            "interval",
            seconds=QUEUE_POLL_INTERVAL_SECONDS,
            args=(context,),
            executor="queues",
        )
    return scheduler
