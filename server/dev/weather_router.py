from http import HTTPStatus

from fastapi import APIRouter
from sqlalchemy import delete

from dev.services import StandIns
from dev.weather import WeatherScenario
from sallang.core.database import DatabaseSession
from sallang.weather.models import CellFeed, ProviderUsage

router = APIRouter()


@router.put("/weather", status_code=HTTPStatus.NO_CONTENT)
def set_weather(scenario: WeatherScenario, stand_ins: StandIns, session: DatabaseSession) -> None:
    stand_ins.kma_provider.scenario = scenario
    stand_ins.global_model_provider.scenario = scenario
    session.execute(delete(CellFeed))
    session.execute(delete(ProviderUsage))
