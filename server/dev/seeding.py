"""Runs each seed once per database, so that a new seed also reaches an existing database."""

from sqlalchemy import text

from dev.seeds.accounts import seed_accounts
from dev.seeds.activity import seed_activity
from dev.seeds.care import seed_care
from dev.seeds.context import Seed, SeedContext
from dev.seeds.contributions import seed_contributions
from dev.seeds.feed import seed_feed
from dev.seeds.imports import seed_real_data
from dev.seeds.lost_reports import seed_lost_reports
from dev.seeds.owners import seed_admin_queues, seed_owners
from dev.seeds.places import seed_demo_places, seed_sample_places
from dev.seeds.ranking import seed_ranking
from dev.settings import DevSettings
from sallang.context import AppContext

SEEDS: list[Seed] = [
    seed_real_data,
    seed_sample_places,
    seed_accounts,
    seed_demo_places,
    seed_care,
    seed_feed,
    seed_lost_reports,
    seed_contributions,
    seed_owners,
    seed_admin_queues,
    seed_ranking,
    seed_activity,
]

# In a schema of its own, which the migrations do not compare.
CREATE_SEED_TABLE = text(
    "CREATE SCHEMA IF NOT EXISTS dev;"
    "CREATE TABLE IF NOT EXISTS dev.completed_seeds (name text PRIMARY KEY)"
)
CLAIM_SEED = text(
    "INSERT INTO dev.completed_seeds VALUES (:name) ON CONFLICT DO NOTHING RETURNING name"
)


def run_pending_seeds(context: AppContext, settings: DevSettings) -> None:
    with context.database.begin_transaction() as session:
        session.execute(CREATE_SEED_TABLE)
    for seed in SEEDS:
        with context.database.begin_transaction() as session:
            if session.scalar(CLAIM_SEED, {"name": seed.__name__}):
                current_time = context.services.clock.get_current_time()
                seed(SeedContext(session, settings, context, current_time))
