"""The outside world, as interfaces. Each entry point passes its own implementations."""

from dataclasses import dataclass

from sallang.core.clock import Clock
from sallang.imports.sources import OfficialListSource, PermitRegister
from sallang.live_status.sender import LiveStatusSender
from sallang.push.sender import PushSender
from sallang.weather.providers import GlobalModelProvider, KmaProvider


@dataclass(frozen=True)
class Services:
    clock: Clock
    push_sender: PushSender
    live_status_sender: LiveStatusSender
    official_list_source: OfficialListSource
    # None without DATA_PORTAL_SERVICE_KEY.
    permit_register: PermitRegister | None
    kma_provider: KmaProvider
    global_model_provider: GlobalModelProvider
