"""Runs `alembic check` on a temporary database, after a full downgrade and upgrade."""

import os

from alembic import command

from dev.database import (
    create_alembic_config,
    drop_database,
    prepare_database,
    replace_database_name,
)
from dev.settings import DevSettings

database_url = replace_database_name(DevSettings().database_url, f"sallang_check_{os.getpid()}")
config = create_alembic_config(database_url)
prepare_database(database_url)
try:
    command.downgrade(config, "base")
    command.upgrade(config, "head")
    command.check(config)
finally:
    drop_database(database_url)
