"""Runs the migrations on the `database_url` attribute of the config, or on DATABASE_URL."""

from alembic import context
from geoalchemy2 import alembic_helpers

from sallang.core.database import create_database_engine
from sallang.core.settings import DatabaseSettings
from sallang.metadata import load_metadata

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_database_engine(database_url)

with engine.connect() as connection:
    context.configure(
        connection=connection,
        target_metadata=load_metadata(),
        include_object=alembic_helpers.include_object,
        render_item=alembic_helpers.render_item,
    )
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
