from datetime import datetime

from pydantic import Field

from sallang.core.schemas import ApiModel
from sallang.weather.readings import ForecastSource
from sallang.weather.situations import Situation, WalkRating, WeatherCondition


class HourlyForecast(ApiModel):
    time: datetime
    temperature: float | None
    precipitation_probability: int | None


class SourceForecast(ApiModel):
    source: ForecastSource
    is_available: bool
    hourly_forecasts: list[HourlyForecast] = Field(
        description="24 hours from `startTime`, or none if the source is unavailable."
    )


class Observation(ApiModel):
    temperature: float
    observed_at: datetime


class WalkWindow(ApiModel):
    start_time: str = Field(description="HH:MM in Asia/Seoul.")
    end_time: str


class WalkAdvice(ApiModel):
    time: datetime
    source: ForecastSource = Field(description="The source of `temperature`.")
    temperature: float
    precipitation_probability: int | None
    condition: WeatherCondition
    situation: Situation
    rating: WalkRating
    has_asphalt_warning: bool
    recommended_window: WalkWindow | None = Field(description="Null suggests indoor play.")
    is_window_tomorrow: bool


class SourceAgreement(ApiModel):
    source_count: int
    max_temperature_spread: float
    precipitation_time: datetime | None = Field(
        description="The first hour at which most sources give a probability of 50% or more."
    )
    precipitation_source_count: int = Field(description="How many do so at that hour.")
    probability_source_count: int = Field(description="How many sources give a probability.")


class ForecastResponse(ApiModel):
    start_time: datetime = Field(description="The start of the current hour.")
    sources: list[SourceForecast]
    agreement: SourceAgreement | None = Field(description="Null with fewer than two sources.")
    observation: Observation | None
    walk_advice: WalkAdvice | None = Field(description="Null without a current forecast.")
    hourly_advice: list[WalkAdvice] = Field(description="The advice of each of the 24 hours.")
    is_pending: bool = Field(description="A source is still being fetched, so ask again shortly.")
