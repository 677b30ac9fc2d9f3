"""The production entry: `uvicorn sallang.main:app`."""

import logging

from pydantic import ValidationError

from sallang.application import create_app
from sallang.core.clock import SystemClock
from sallang.core.log_configuration import configure_logging
from sallang.core.settings import Settings, describe_settings_error
from sallang.imports.mfds.list_client import MfdsClient
from sallang.imports.mfds.permit_client import create_permit_register
from sallang.live_status.sender import GatewayLiveStatusSender
from sallang.lost_reports.public_router import FLYER_FONT_NOT_CONFIGURED
from sallang.push.gateways import GatewayPushSender, create_push_gateways
from sallang.services import Services
from sallang.tiles.bundle import verify_bundle
from sallang.weather.clients import create_kma_client, create_open_meteo_client

try:
    settings = Settings()
except ValidationError as error:
    raise SystemExit(describe_settings_error(error)) from None
if settings.tile_bundle_path:
    verify_bundle(settings.tile_bundle_path)

configure_logging()
if settings.flyer_font_file is None:
    logging.getLogger(__name__).warning(FLYER_FONT_NOT_CONFIGURED)
clock = SystemClock()
push_gateways = create_push_gateways(settings, clock)
app = create_app(
    settings,
    Services(
        clock=clock,
        push_sender=GatewayPushSender(push_gateways),
        live_status_sender=GatewayLiveStatusSender(push_gateways),
        official_list_source=MfdsClient(),
        permit_register=create_permit_register(settings.data_portal_service_key),
        kma_provider=create_kma_client(settings),
        global_model_provider=create_open_meteo_client(settings),
    ),
)
