"""What each feed costs, when it is fetched and how long it stays usable."""

from dataclasses import dataclass
from datetime import datetime

from sallang.services import Services
from sallang.weather import publication
from sallang.weather.grid import GridCell, get_cell_center
from sallang.weather.models import Feed, Provider
from sallang.weather.readings import AIR_QUALITY_SERIES, HOUR, FeedData, ForecastSource


@dataclass(frozen=True)
class FeedPolicy:
    provider: Provider
    # What one fetch counts against the provider's daily quota.
    call_count: int
    schedule: publication.PublicationSchedule

    def is_stale(self, fetched_at: datetime, current_time: datetime) -> bool:
        """Data outlives one failed refresh, and is stale from the second."""
        return abs(current_time - fetched_at) > 2 * self.schedule.interval + HOUR / 2


FEED_POLICIES = {
    Feed.KMA_FORECAST: FeedPolicy(Provider.KMA, 1, publication.KMA_FORECAST_SCHEDULE),
    Feed.KMA_OBSERVATION: FeedPolicy(Provider.KMA, 1, publication.KMA_OBSERVATION_SCHEDULE),
    Feed.KMA_NOWCAST: FeedPolicy(Provider.KMA, 1, publication.KMA_NOWCAST_SCHEDULE),
    # Open-Meteo counts one call per ten columns, and this request has 28.
    Feed.GLOBAL_MODELS: FeedPolicy(Provider.OPEN_METEO, 3, publication.GLOBAL_MODEL_SCHEDULE),
    Feed.AIR_QUALITY: FeedPolicy(Provider.OPEN_METEO, 1, publication.AIR_QUALITY_SCHEDULE),
}


def fetch_feed(services: Services, feed: Feed, cell: GridCell, current_time: datetime) -> FeedData:
    kma, global_models = services.kma_provider, services.global_model_provider
    match feed:
        case Feed.KMA_FORECAST:
            return {ForecastSource.KMA: kma.fetch_forecast(cell, current_time)}
        case Feed.KMA_OBSERVATION:
            return {ForecastSource.KMA: kma.fetch_observation(cell, current_time)}
        case Feed.KMA_NOWCAST:
            return {ForecastSource.KMA: kma.fetch_nowcast(cell, current_time)}
        case Feed.GLOBAL_MODELS:
            return global_models.fetch_forecasts(get_cell_center(cell))
        case Feed.AIR_QUALITY:
            return {AIR_QUALITY_SERIES: global_models.fetch_air_quality(get_cell_center(cell))}
