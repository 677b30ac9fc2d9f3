from datetime import UTC, datetime, timedelta

import pytest

from sallang.core.job_locks import claim_job_run
from sallang.scheduler import JOBS, Job, create_trigger, run_job_once
from tests.support import run_concurrently

FIRING_TIME = datetime(2027, 1, 1, tzinfo=UTC)
HOUR = timedelta(hours=1)


@pytest.mark.commits
def test_concurrent_firings_run_a_job_once(context):
    runs = []
    job = Job(runs.append, create_trigger(year=2099))

    run_concurrently([lambda: run_job_once(job, context)] * 4)

    assert len(runs) == 1


def test_finished_firing_is_not_claimed_again(session):
    claim_job_run(session, "job", FIRING_TIME, FIRING_TIME + HOUR)

    assert not claim_job_run(session, "job", FIRING_TIME + HOUR / 2, FIRING_TIME + HOUR)


def test_next_firing_is_claimed(session):
    claim_job_run(session, "job", FIRING_TIME, FIRING_TIME + HOUR)

    assert claim_job_run(session, "job", FIRING_TIME + HOUR, FIRING_TIME + 2 * HOUR)


def test_job_names_are_unique():
    assert len({job.name for job in JOBS}) == len(JOBS)
