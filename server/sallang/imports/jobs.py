import logging

from sallang.context import AppContext
from sallang.imports.mfds.importer import import_official_download
from sallang.imports.models import ImportStatus
from sallang.imports.progress import describe_run
from sallang.imports.runs import ImportRunner

logger = logging.getLogger(__name__)


def import_official_list(context: AppContext) -> None:
    services = context.services
    runner = ImportRunner(context.database, services.clock)
    run = import_official_download(runner, services.official_list_source, services.permit_register)
    level = logging.ERROR if run.status is ImportStatus.FAILED else logging.INFO
    logger.log(level, "%s", describe_run(run))
