"""Who provides each feed, when it is fetched and how long it stays usable."""

from dataclasses import dataclass
from datetime import datetime

from sallang.services import Services
from sallang.weather import publication
from sallang.weather.grid import GridCell, get_cell_center
from sallang.weather.models import Feed, Provider
from sallang.weather.readings import HOUR, ForecastSource, Series

SOURCE_BY_MODEL_FEED = {
    Feed.ECMWF: ForecastSource.ECMWF,
    Feed.GFS: ForecastSource.GFS,
    Feed.ICON: ForecastSource.ICON,
    Feed.JMA: ForecastSource.JMA,
}


@dataclass(frozen=True)
class FeedPolicy:
    provider: Provider
    schedule: publication.PublicationSchedule

    def is_stale(self, fetched_at: datetime, current_time: datetime) -> bool:
        """Data outlives one failed refresh, and is stale from the second."""
        return abs(current_time - fetched_at) > 2 * self.schedule.interval + HOUR / 2


FEED_POLICIES = {
    Feed.KMA_FORECAST: FeedPolicy(Provider.KMA, publication.KMA_FORECAST_SCHEDULE),
    Feed.KMA_OBSERVATION: FeedPolicy(Provider.KMA, publication.KMA_OBSERVATION_SCHEDULE),
    Feed.KMA_NOWCAST: FeedPolicy(Provider.KMA, publication.KMA_NOWCAST_SCHEDULE),
    **dict.fromkeys(
        SOURCE_BY_MODEL_FEED, FeedPolicy(Provider.OPEN_METEO, publication.GLOBAL_MODEL_SCHEDULE)
    ),
    Feed.AIR_QUALITY: FeedPolicy(Provider.OPEN_METEO, publication.AIR_QUALITY_SCHEDULE),
}


def fetch_feed(services: Services, feed: Feed, cell: GridCell, current_time: datetime) -> Series:
    kma, global_models = services.kma_provider, services.global_model_provider
    match feed:
        case Feed.KMA_FORECAST:
            return kma.fetch_forecast(cell, current_time)
        case Feed.KMA_OBSERVATION:
            return kma.fetch_observation(cell, current_time)
        case Feed.KMA_NOWCAST:
            return kma.fetch_nowcast(cell, current_time)
        case Feed.AIR_QUALITY:
            return global_models.fetch_air_quality(get_cell_center(cell))
        case Feed.ECMWF | Feed.GFS | Feed.ICON | Feed.JMA:
            source = SOURCE_BY_MODEL_FEED[feed]
            return global_models.fetch_model_forecast(source, get_cell_center(cell))
