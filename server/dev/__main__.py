"""The dev entry: creates, migrates and seeds the database, then serves the API."""

import uvicorn
from pydantic import ValidationError

from dev.application import create_dev_app
from dev.database import DatabaseSetupError, prepare_database
from dev.seeding import run_pending_seeds
from dev.settings import load_dev_settings
from sallang.core.log_configuration import configure_logging
from sallang.core.settings import describe_settings_error

try:
    settings = load_dev_settings()
    prepare_database(settings.database_url)
except ValidationError as error:
    raise SystemExit(describe_settings_error(error)) from None
except DatabaseSetupError as error:
    raise SystemExit(str(error)) from None

configure_logging()
app = create_dev_app(settings)
run_pending_seeds(app.state.context, settings)
uvicorn.run(app, host=settings.host, port=settings.port, access_log=False)
