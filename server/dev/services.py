"""The stand-ins that the dev entry passes in place of the real services."""

from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request

from dev.clock import AdjustableClock
from dev.live_status_sender import FakeLiveStatusSender
from dev.place_sources import StoredOfficialList, StoredPermitRegister
from dev.push_sender import FakePushSender
from dev.settings import DevSettings
from dev.weather import FakeWeatherProvider
from sallang.services import Services


@dataclass(frozen=True)
class DevServices(Services):
    clock: AdjustableClock
    kma_provider: FakeWeatherProvider
    global_model_provider: FakeWeatherProvider
    push_sender: FakePushSender
    live_status_sender: FakeLiveStatusSender


def create_dev_services(settings: DevSettings) -> DevServices:
    clock = AdjustableClock()
    return DevServices(
        clock=clock,
        push_sender=FakePushSender(),
        live_status_sender=FakeLiveStatusSender(),
        official_list_source=StoredOfficialList(settings.data_directory),
        permit_register=StoredPermitRegister(settings.data_directory),
        kma_provider=FakeWeatherProvider(clock),
        global_model_provider=FakeWeatherProvider(clock),
    )


async def get_dev_services(request: Request) -> DevServices:
    services: DevServices = request.app.state.context.services
    return services


StandIns = Annotated[DevServices, Depends(get_dev_services)]
